"""Development settings: production settings with local stand-ins handed in."""

from pathlib import Path

import environ

REPOSITORY_DIRECTORY = Path(__file__).resolve().parents[2]

# The first definition of a variable wins: the environment, then .env, then .env.example.
environ.Env.read_env(REPOSITORY_DIRECTORY / ".env")
environ.Env.read_env(REPOSITORY_DIRECTORY / ".env.example")

from config.environment import env
from config.settings import *
from config.settings import INSTALLED_APPS, LOGGING, MIDDLEWARE

INSTALLED_APPS = [*INSTALLED_APPS, "corsheaders", "dev"]
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
ROOT_URLCONF = "dev.urls"
LOGGING["formatters"]["default"] = {"format": "{levelname} {name}: {message}", "style": "{"}

SECURE_SSL_REDIRECT = False
CSRF_COOKIE_SECURE = False
# The browser preview is served from another port, and shows PDFs in a frame.
CORS_ALLOWED_ORIGIN_REGEXES = [r"^http://(localhost|127\.0\.0\.1):\d+$"]
MIDDLEWARE.remove("django.middleware.clickjacking.XFrameOptionsMiddleware")

DEV_DATA_DIRECTORY = REPOSITORY_DIRECTORY / env.str("DEV_DATA_DIRECTORY")
STORAGES = {
    "default": {
        "BACKEND": "dev.storage.SignedLinkStorage",
        "OPTIONS": {"location": DEV_DATA_DIRECTORY / "files"},
    }
}

"""A copy of the server as it is shipped, with no dev/ or tests/, and its environment."""

import os
import secrets
import shutil
import subprocess
import sys

from cryptography.fernet import Fernet

from tests.processes import SERVER_DIRECTORY

RELEASE_DIRECTORIES = ["config", "duly"]
RELEASE_FILES = ["manage.py", "gunicorn.conf.py"]


class Release:
    def __init__(self, directory):
        self.directory = directory
        for name in RELEASE_DIRECTORIES:
            shutil.copytree(SERVER_DIRECTORY / name, directory / name)
        for name in RELEASE_FILES:
            shutil.copy(SERVER_DIRECTORY / name, directory)
        # The addresses are under .invalid: a test that starts a service replaces its variable.
        self.environment = {
            "PATH": os.environ["PATH"],
            "ALLOWED_HOSTS": "127.0.0.1",
            "DATABASE_URL": "postgres://postgres.invalid/duly",
            "EMAIL_FROM": "Duly <sign-in@duly.example>",
            "EMAIL_URL": "smtp://smtp.invalid",
            "FIELD_ENCRYPTION_KEYS": Fernet.generate_key().decode(),
            "GORUSH_TOKEN": secrets.token_hex(),
            "GORUSH_URL": "https://gorush.invalid",
            "IOS_BUNDLE_ID": "uk.duly.app",
            "PUSH_SENDER": "duly.notifications.gorush.GorushPushSender",
            "REDIS_URL": "redis://redis.invalid",
            "REGISTER_API_KEY": secrets.token_hex(),
            "REGISTER_API_URL": "https://register.invalid",
            "REGISTER_DOCUMENT_URL": "https://register.invalid",
            "SECRET_KEY": secrets.token_urlsafe(50),
            "STORAGE_BUCKET": "duly",
            "TRUSTED_PROXY_COUNT": "1",
        }

    def run_command(self, *arguments, **variables):
        return subprocess.run(
            [sys.executable, "manage.py", *arguments],
            cwd=self.directory,
            env=self.environment | variables,
            capture_output=True,
            text=True,
        )

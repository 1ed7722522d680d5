"""Django itself, its backing services and transport security."""

from config.environment import env, get_required_variable

SECRET_KEY = get_required_variable("SECRET_KEY")
ALLOWED_HOSTS = [host.strip() for host in get_required_variable("ALLOWED_HOSTS").split(",")]
DEBUG = False

INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.postgres",
    "rest_framework",
    "knox",
    "drf_spectacular",
    "duly.core",
    "duly.accounts",
    "duly.register",
    "duly.companies",
    "duly.notifications",
    "duly.monitoring",
    "duly.payments",
    "duly.formation",
    "duly.chat",
    "duly.privacy",
    "duly.operations",
]
MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "duly.core.middleware.forbid_caching",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]
TEMPLATES = [{"BACKEND": "django.template.backends.django.DjangoTemplates", "APP_DIRS": True}]
ROOT_URLCONF = "config.urls"
APPEND_SLASH = False
AUTH_USER_MODEL = "accounts.User"
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

LANGUAGE_CODE = "en-gb"
USE_I18N = False
# Legal dates (ages, deadlines) are UK dates.
TIME_ZONE = "Europe/London"

DATABASES = {"default": env.db_url_config(get_required_variable("DATABASE_URL"))}
DATABASES["default"]["CONN_HEALTH_CHECKS"] = True
DATABASES["default"].setdefault("OPTIONS", {})["pool"] = {
    "min_size": 1,
    "max_size": env.int("DATABASE_POOL_SIZE", default=10),
    "timeout": 5,
}

REDIS_URL = get_required_variable("REDIS_URL")
CHANNEL_LAYERS = {
    "default": {
        "BACKEND": "channels_redis.core.RedisChannelLayer",
        "CONFIG": {
            "hosts": [{"address": REDIS_URL, "socket_connect_timeout": 1}],
            # The sockets of one process share one queue, which drops events past this length.
            "capacity": 5000,
        },
    }
}

SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
SECURE_SSL_REDIRECT = True
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
CSRF_COOKIE_SECURE = True

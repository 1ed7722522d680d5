"""Structured logs on standard error."""

from typing import Any

LOGGING: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "default": {
            "()": "duly.core.log_formatter.RedactingJsonFormatter",
            "format": "{asctime}{levelname}{name}{message}",
            "style": "{",
        }
    },
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "default"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    "loggers": {
        "duly": {"level": "INFO"},
        "django": {"level": "ERROR", "handlers": []},
    },
}

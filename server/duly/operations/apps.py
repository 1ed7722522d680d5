from cryptography.fernet import Fernet
from django.apps import AppConfig
from django.conf import settings
from django.core.exceptions import ImproperlyConfigured
from django.utils.module_loading import import_string


class OperationsConfig(AppConfig):
    name = "duly.operations"

    def ready(self) -> None:
        """Stop start-up on a setting that would otherwise fail at its first use."""
        check_adapter("PUSH_SENDER")
        if settings.PAYMENT_GATEWAY:
            check_adapter("PAYMENT_GATEWAY")
        check_encryption_keys()


def check_adapter(setting_name: str) -> None:
    try:
        import_string(getattr(settings, setting_name))
    except ImportError as error:
        raise ImproperlyConfigured(f"{setting_name} cannot be imported: {error}") from error


def check_encryption_keys() -> None:
    try:
        for key in settings.FIELD_ENCRYPTION_KEYS:
            Fernet(key)
    except ValueError as error:
        raise ImproperlyConfigured(f"FIELD_ENCRYPTION_KEYS is invalid: {error}") from error

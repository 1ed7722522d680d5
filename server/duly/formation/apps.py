from django.apps import AppConfig
from django.core.exceptions import ImproperlyConfigured

from duly.formation.encryption import build_cipher


class FormationConfig(AppConfig):
    name = "duly.formation"

    def ready(self) -> None:
        try:
            build_cipher()
        except ValueError as error:
            raise ImproperlyConfigured(f"FIELD_ENCRYPTION_KEYS is invalid: {error}") from error

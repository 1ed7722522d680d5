import pytest
from cryptography.fernet import Fernet
from django.apps import apps
from django.core.exceptions import ImproperlyConfigured

from duly.formation.encryption import decrypt_text, encrypt_text


def test_text_stays_readable_after_a_key_is_added(settings):
    token = encrypt_text("A1B2H3D4E5F")

    settings.FIELD_ENCRYPTION_KEYS = [Fernet.generate_key(), *settings.FIELD_ENCRYPTION_KEYS]

    assert decrypt_text(token) == "A1B2H3D4E5F"


def test_malformed_encryption_key_stops_start_up(settings):
    settings.FIELD_ENCRYPTION_KEYS = ["short"]

    with pytest.raises(ImproperlyConfigured, match="FIELD_ENCRYPTION_KEYS"):
        apps.get_app_config("formation").ready()


def test_unknown_gateway_stops_start_up(settings):
    settings.PAYMENT_GATEWAY = "duly.payments.gateway.MissingGateway"

    with pytest.raises(ImportError, match="MissingGateway"):
        apps.get_app_config("payments").ready()

from cryptography.fernet import Fernet

from duly.formation.encryption import decrypt_text, encrypt_text


def test_text_stays_readable_after_a_key_is_added(settings):
    token = encrypt_text("A1B2H3D4E5F")

    settings.FIELD_ENCRYPTION_KEYS = [Fernet.generate_key(), *settings.FIELD_ENCRYPTION_KEYS]

    assert decrypt_text(token) == "A1B2H3D4E5F"

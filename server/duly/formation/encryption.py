from cryptography.fernet import Fernet, MultiFernet
from django.conf import settings


def build_cipher() -> MultiFernet:
    return MultiFernet(Fernet(key) for key in settings.FIELD_ENCRYPTION_KEYS)


def encrypt_text(text: str) -> str:
    return build_cipher().encrypt(text.encode()).decode()


def decrypt_text(token: str) -> str:
    return build_cipher().decrypt(token).decode()

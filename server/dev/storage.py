"""Disk storage whose links are signed and expire, as those of the production storage do."""

from urllib.parse import urlencode

from django.conf import settings
from django.core import signing
from django.core.files.storage import FileSystemStorage
from django.urls import reverse

SIGNING_SALT = "dev.storage"


class SignedLinkStorage(FileSystemStorage):
    def url(self, name: str | None) -> str:
        query = urlencode({"signature": signing.dumps(name, salt=SIGNING_SALT)})
        return f"{reverse('dev-file', args=[name])}?{query}"


def is_signature_valid(path: str, signature: str) -> bool:
    try:
        signed_path: str = signing.loads(
            signature, salt=SIGNING_SALT, max_age=settings.SIGNED_URL_LIFETIME_SECONDS
        )
    except signing.BadSignature:
        return False
    return signed_path == path

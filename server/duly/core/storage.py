"""Private files: stored under generated names and reached only by signed, expiring links."""

import logging
import uuid
from collections.abc import Iterable

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.http import HttpRequest
from rest_framework.request import Request

from duly.core.background import enqueue_on_commit
from duly.core.errors import ServiceUnavailableError
from duly.core.models import FileDeletion
from duly.core.tasks import STORAGE_ERRORS, delete_pending_files

logger = logging.getLogger(__name__)


class StorageUnavailableError(ServiceUnavailableError):
    code = "storage_unavailable"
    message = "We can't save files at the moment. Try again shortly."


def save_file(content: bytes, *, directory: str, extension: str) -> str:
    """Store `content` under a generated name in `directory` and return its path."""
    path = f"{directory}/{uuid.uuid4().hex}.{extension}"
    try:
        return default_storage.save(path, ContentFile(content))
    except STORAGE_ERRORS as error:
        logger.error("file not saved", extra={"error": type(error).__name__})
        raise StorageUnavailableError(f"cannot save {path}") from error


def build_signed_url(request: Request | HttpRequest, path: str) -> str:
    """Return an absolute link to `path` that expires after `SIGNED_URL_LIFETIME_SECONDS`."""
    return request.build_absolute_uri(default_storage.url(path))


def delete_files(paths: Iterable[str | None]) -> None:
    """Delete the non-empty `paths` once the transaction commits, however long storage is down."""
    deletions = [FileDeletion(path=path) for path in paths if path]
    if deletions:
        FileDeletion.objects.bulk_create(deletions, ignore_conflicts=True)
        enqueue_on_commit(delete_pending_files)

import logging

from botocore.exceptions import BotoCoreError, ClientError
from celery import shared_task
from django.core.files.storage import default_storage

from duly.core.models import FileDeletion

logger = logging.getLogger(__name__)

STORAGE_ERRORS = (BotoCoreError, ClientError, OSError)
DELETION_BATCH_SIZE = 500


@shared_task
def delete_pending_files() -> None:
    """Delete files that have a `FileDeletion` row. Rows outlive a failure for the next run."""
    for deletion in FileDeletion.objects.all()[:DELETION_BATCH_SIZE]:
        try:
            default_storage.delete(deletion.path)
        except STORAGE_ERRORS as error:
            logger.warning("file deletion postponed", extra={"error": type(error).__name__})
            return
        deletion.delete()

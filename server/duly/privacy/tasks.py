from celery import shared_task

from duly.privacy import retention


@shared_task
def purge_expired_records() -> None:
    retention.purge_expired_records()

from celery import shared_task

from duly.notifications import outbox


@shared_task
def send_pending_pushes() -> None:
    outbox.send_due_pushes()


@shared_task
def purge_expired_pushes() -> None:
    outbox.purge_expired_pushes()

from celery import shared_task

from duly.notifications import outbox
from duly.notifications.models import QueuedPush


@shared_task
def send_pending_pushes() -> None:
    outbox.send_due_pushes(QueuedPush.objects.all())


@shared_task
def purge_expired_pushes() -> None:
    outbox.purge_expired_pushes()

from collections.abc import Iterable
from uuid import UUID

from duly.core.background import enqueue_on_commit
from duly.notifications.models import PushStatus, QueuedPush
from duly.notifications.sender import PushData
from duly.notifications.tasks import send_pending_pushes


def queue_push(
    *, user_ids: Iterable[UUID], title: str, body: str, data: PushData, collapse_id: str
) -> None:
    """Store a push for each user in the current transaction, and send it after the commit.

    It supersedes a user's pending push with the same `collapse_id`, whose retry would otherwise
    replace the newer notification on the device.
    """
    recipient_ids = set(user_ids)
    QueuedPush.objects.filter(
        user_id__in=recipient_ids, collapse_id=collapse_id, push_status=PushStatus.PENDING
    ).delete()
    QueuedPush.objects.bulk_create(
        QueuedPush(
            user_id=user_id, title=title, body=body, data=dict(data), collapse_id=collapse_id
        )
        for user_id in recipient_ids
    )
    enqueue_on_commit(send_pending_pushes)

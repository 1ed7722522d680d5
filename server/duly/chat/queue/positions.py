"""The queue's sort order, and the cursor that resumes it."""

from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from django.core import signing

from duly.core.errors import InvalidInputError
from duly.formation.choices import Package

PACKAGES_BY_PRIORITY: list[str] = [Package.PRO, Package.STANDARD]
CURSOR_SALT = "duly.chat.queue"


class QueuePosition(NamedTuple):
    """Ascends from the front of the queue."""

    package_index: int
    waiting_since: datetime
    order_id: UUID


def encode_cursor(position: QueuePosition) -> str:
    return signing.dumps([str(value) for value in position], salt=CURSOR_SALT)


def decode_cursor(cursor: str) -> QueuePosition:
    try:
        package_index, waiting_since, order_id = signing.loads(cursor, salt=CURSOR_SALT)
    except signing.BadSignature as error:
        raise InvalidInputError(
            "cursor has an invalid signature", message="This list has changed. Refresh it."
        ) from error
    return QueuePosition(int(package_index), datetime.fromisoformat(waiting_since), UUID(order_id))

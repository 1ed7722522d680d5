import json
from dataclasses import asdict, dataclass
from datetime import datetime
from typing import cast

from django.utils import timezone

from duly.core.redis import get_redis
from duly.notifications.sender import DeviceToken, InvalidDeviceTokenError, PushData, PushError

PUSHES_KEY = "fake-push:pushes"
FAILING_KEY = "fake-push:failing"
INVALID_TOKENS_KEY = "fake-push:invalid-tokens"
MAX_RECORDED_PUSHES = 50_000


@dataclass(frozen=True)
class RecordedPush:
    platform: str
    token: str
    title: str
    body: str
    data: dict[str, str]
    collapse_id: str
    sent_at: datetime


class FakePushSender:
    """Records pushes instead of sending them. Its state is in Redis, shared by all processes."""

    def send(
        self,
        device_token: DeviceToken,
        title: str,
        body: str,
        data: PushData,
        *,
        collapse_id: str,
    ) -> None:
        if self.is_failing():
            raise PushError("FakePushSender is set to fail")
        if get_redis().sismember(INVALID_TOKENS_KEY, device_token.value):
            raise InvalidDeviceTokenError("FakePushSender has invalidated device_token")
        push = RecordedPush(
            platform=device_token.platform,
            token=device_token.value,
            title=title,
            body=body,
            data=dict(data),
            collapse_id=collapse_id,
            sent_at=timezone.now(),
        )
        pipeline = get_redis().pipeline()
        pipeline.rpush(PUSHES_KEY, json.dumps(asdict(push), default=datetime.isoformat))
        pipeline.ltrim(PUSHES_KEY, -MAX_RECORDED_PUSHES, -1)
        pipeline.execute()

    def get_pushes(self) -> list[RecordedPush]:
        """Return the accepted pushes, oldest first."""
        entries = cast(list[bytes], get_redis().lrange(PUSHES_KEY, 0, -1))
        return [parse_push(entry) for entry in entries]

    def is_failing(self) -> bool:
        return get_redis().get(FAILING_KEY) == b"1"

    def set_failing(self, is_failing: bool = True) -> None:
        get_redis().set(FAILING_KEY, int(is_failing))

    def invalidate_token(self, token: str) -> None:
        """Reject `token` from now on, as a provider does after the app is uninstalled."""
        get_redis().sadd(INVALID_TOKENS_KEY, token)


def parse_push(entry: bytes) -> RecordedPush:
    fields = json.loads(entry)
    fields["sent_at"] = datetime.fromisoformat(fields["sent_at"])
    return RecordedPush(**fields)

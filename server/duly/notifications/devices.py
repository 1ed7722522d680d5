from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone
from knox.models import AuthToken

from duly.notifications.models import Device


@transaction.atomic
def register_device(*, auth_token: AuthToken, platform: str, push_token: str) -> None:
    """Make `push_token` the session's only token, and take it from any other session."""
    # The row lock serialises the registrations of one session, and finds a concurrent sign-out.
    if not AuthToken.objects.select_for_update().filter(pk=auth_token.pk).exists():
        return
    Device.objects.filter(auth_token=auth_token).exclude(push_token=push_token).delete()
    device = Device(
        user_id=auth_token.user_id, auth_token=auth_token, platform=platform, push_token=push_token
    )
    Device.objects.bulk_create(
        [device],
        update_conflicts=True,
        unique_fields=["push_token"],
        update_fields=["user", "auth_token", "platform", "last_seen"],
    )


def unregister_device(*, auth_token: AuthToken) -> None:
    Device.objects.filter(auth_token=auth_token).delete()


def select_active_devices(user_id: UUID) -> QuerySet[Device]:
    """Return the user's devices whose session has not expired."""
    return Device.objects.filter(user_id=user_id).exclude(auth_token__expiry__lte=timezone.now())

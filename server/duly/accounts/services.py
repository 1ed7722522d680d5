from collections.abc import Mapping
from typing import Any

from knox.models import AuthToken

from duly.accounts.models import Role, User
from duly.core.events import revalidate_sockets


def revoke_token(*, token: AuthToken) -> None:
    token.delete()
    revalidate_sockets(user_id=token.user_id)


def update_preferences(*, user: User, preferences: Mapping[str, Any]) -> None:
    """Write only the fields in `preferences`, so that two devices keep each other's changes."""
    for field_name, value in preferences.items():
        setattr(user, field_name, value)
    User.objects.filter(pk=user.pk).update(**preferences)


def set_role(*, user: User, role: Role) -> None:
    user.role = role
    user.save(update_fields=["role"])
    revalidate_sockets(user_id=user.id)

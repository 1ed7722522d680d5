"""The identity of an open socket, which must be checked again as long as the socket lives."""

from dataclasses import dataclass

from django.utils import timezone
from knox.models import AuthToken
from rest_framework.exceptions import AuthenticationFailed

from duly.accounts.authentication import BearerTokenAuthentication
from duly.accounts.models import User


class RoleChangedError(Exception):
    """The user's role differs from the one that the socket was authenticated with."""


@dataclass(frozen=True)
class SocketSession:
    user: User
    token_digest: str


def create_session(token: str) -> SocketSession:
    """Return the session of the bearer `token`, or raise `AuthenticationFailed`."""
    user, auth_token = BearerTokenAuthentication().authenticate_credentials(token.encode())
    return SocketSession(user, auth_token.digest)


def check_session(session: SocketSession) -> None:
    """Raise unless the token is still valid and the role is unchanged."""
    tokens = AuthToken.objects.values_list("expiry", "user__role")
    try:
        expiry, role = tokens.get(digest=session.token_digest)
    except AuthToken.DoesNotExist as error:
        raise AuthenticationFailed("token is revoked") from error
    if expiry is not None and expiry < timezone.now():
        raise AuthenticationFailed("token is expired")
    if role != session.user.role:
        raise RoleChangedError(f"user {session.user.id} now has role {role}")

from typing import cast

from knox.models import AuthToken
from rest_framework.permissions import BasePermission
from rest_framework.request import Request
from rest_framework.views import APIView

from duly.accounts.models import User


class IsAgent(BasePermission):
    def has_permission(self, request: Request, view: APIView) -> bool:
        return isinstance(request.user, User) and request.user.is_agent


def get_user(request: Request) -> User:
    """Return the user of a request that passed `IsAuthenticated`."""
    return cast(User, request.user)


def get_token(request: Request) -> AuthToken:
    """Return the token of a request that passed `IsAuthenticated`."""
    return cast(AuthToken, request.auth)

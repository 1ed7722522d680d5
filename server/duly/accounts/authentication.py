from drf_spectacular.contrib.knox_auth_token import KnoxTokenScheme
from knox.auth import TokenAuthentication
from knox.models import AuthToken
from rest_framework.exceptions import AuthenticationFailed

from duly.accounts.models import User


class BearerTokenAuthentication(TokenAuthentication):
    """knox's authentication, which by itself raises `UnicodeDecodeError` on a malformed token."""

    def authenticate_credentials(self, token: bytes) -> tuple[User, AuthToken]:
        if not token.isalnum():
            raise AuthenticationFailed("token is not ASCII alphanumeric")
        credentials: tuple[User, AuthToken] = super().authenticate_credentials(token)
        return credentials


class BearerTokenScheme(KnoxTokenScheme):
    target_class = "duly.accounts.authentication.BearerTokenAuthentication"

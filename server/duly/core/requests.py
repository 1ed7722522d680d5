from typing import Any

from rest_framework.request import Request
from rest_framework.serializers import Serializer
from rest_framework.throttling import BaseThrottle


def get_client_address(request: Request) -> str:
    """Return the client's IP address, trusting `TRUSTED_PROXY_COUNT` forwarding entries only."""
    return BaseThrottle().get_ident(request)


def validate_input(
    serializer_class: type[Serializer[Any]], data: Any, *, partial: bool = False
) -> dict[str, Any]:
    """Return `data` as validated by `serializer_class`, or raise its field errors."""
    serializer = serializer_class(data=data, partial=partial)
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)

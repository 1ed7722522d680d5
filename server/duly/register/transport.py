"""Sends requests to the register within the quota, and turns failures into `RegisterError`."""

import logging
import time
from collections.abc import Mapping
from functools import cache
from http import HTTPStatus

import httpx
from django.conf import settings

from duly.core.database import release_connection
from duly.register.errors import RegisterBusyError, RegisterUnavailableError
from duly.register.quota import Priority, acquire_quota, synchronize_quota

logger = logging.getLogger(__name__)


@cache
def get_http_client() -> httpx.Client:
    # The quota and the thread limit bound concurrency, so the connection pool does not.
    return httpx.Client(limits=httpx.Limits(max_connections=None, max_keepalive_connections=20))


def send_get(
    url: str,
    *,
    params: Mapping[str, str | int] | None = None,
    headers: Mapping[str, str] | None = None,
    auth: tuple[str, str] | None = None,
    stream: bool = False,
) -> httpx.Response:
    client = get_http_client()
    request = client.build_request(
        "GET", url, params=params, headers=headers, timeout=settings.REGISTER_TIMEOUT_SECONDS
    )
    try:
        return client.send(request, auth=auth, stream=stream)
    except httpx.HTTPError as error:
        logger.warning("register request failed", extra={"error": type(error).__name__})
        raise RegisterUnavailableError(f"GET {request.url.path}: {type(error).__name__}") from error


def send_authenticated_get(
    url: str,
    *,
    priority: Priority,
    client_address: str | None,
    params: Mapping[str, str | int] | None = None,
    headers: Mapping[str, str] | None = None,
    stream: bool = False,
) -> httpx.Response:
    """Send a GET with the API key, retrying a 429 after each of `REGISTER_RETRY_DELAYS_SECONDS`."""
    release_connection()
    auth = (settings.REGISTER_API_KEY, "")
    for delay_seconds in (0, *settings.REGISTER_RETRY_DELAYS_SECONDS):
        time.sleep(delay_seconds)
        acquire_quota(priority, client_address)
        response = send_get(url, params=params, headers=headers, auth=auth, stream=stream)
        synchronize_quota(priority, response.headers)
        if response.status_code != HTTPStatus.TOO_MANY_REQUESTS:
            return response
        response.close()
    logger.warning("register answered 429 to every attempt")
    raise RegisterBusyError(f"GET {response.url.path} answered 429", retry_after_seconds=5)


def require_success(response: httpx.Response) -> None:
    if response.status_code != HTTPStatus.OK:
        response.close()
        logger.warning("register answered with an error", extra={"status": response.status_code})
        raise RegisterUnavailableError(f"GET {response.url.path} answered {response.status_code}")

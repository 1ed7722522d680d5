"""The API's one error shape: `{code, message, field_errors}`."""

import logging
from collections.abc import Iterator, Mapping
from typing import Any

from django.core.exceptions import RequestDataTooBig
from django.db import InterfaceError, OperationalError
from django.http import Http404, HttpRequest, JsonResponse
from redis import RedisError
from rest_framework import exceptions
from rest_framework.response import Response
from rest_framework.settings import api_settings

logger = logging.getLogger(__name__)


class ApplicationError(Exception):
    """An expected failure. `str(error)` is for logs; `message` and `field_errors` are for users."""

    status_code = 400
    code = "bad_request"
    message = "We couldn't understand that request."

    def __init__(
        self,
        description: str = "",
        *,
        message: str | None = None,
        field_errors: Mapping[str, str] | None = None,
        retry_after_seconds: int | None = None,
    ) -> None:
        super().__init__(description or self.code)
        self.message = message or self.message
        self.field_errors = dict(field_errors or {})
        self.retry_after_seconds = retry_after_seconds

    def serialize(self) -> dict[str, Any]:
        return {"code": self.code, "message": self.message, "field_errors": self.field_errors}


class InvalidInputError(ApplicationError):
    code = "invalid"
    message = "Check the details you entered."


class NotAuthenticatedError(ApplicationError):
    status_code = 401
    code = "not_authenticated"
    message = "Sign in to continue."


class ForbiddenError(ApplicationError):
    status_code = 403
    code = "forbidden"
    message = "Your account can't do that."


class NotFoundError(ApplicationError):
    status_code = 404
    code = "not_found"
    message = "We couldn't find that."


class ConflictError(ApplicationError):
    status_code = 409
    code = "conflict"
    message = "This has just changed. Check it and try again."


class PayloadTooLargeError(ApplicationError):
    status_code = 413
    code = "too_large"
    message = "That's too much to send at once. The limit is 64 KB."


class RateLimitedError(ApplicationError):
    status_code = 429
    code = "rate_limited"
    message = "Busy, try again"


class ServerError(ApplicationError):
    status_code = 500
    code = "server_error"
    message = "Something went wrong on our side. Try again."


class ServiceUnavailableError(ApplicationError):
    status_code = 503
    code = "unavailable"
    message = "Duly is unavailable for a moment. Try again shortly."


def flatten_field_errors(detail: Any, path: str = "") -> Iterator[tuple[str, str]]:
    """Yield `(dotted_path, message)` for each message in a serializer's nested errors."""
    if isinstance(detail, dict):
        for key, value in detail.items():
            is_field = key != api_settings.NON_FIELD_ERRORS_KEY
            yield from flatten_field_errors(value, f"{path}.{key}" if is_field else path)
    elif isinstance(detail, list):
        for index, value in enumerate(detail):
            is_message = isinstance(value, str)
            yield from flatten_field_errors(value, path if is_message else f"{path}.{index}")
    else:
        yield path.removeprefix("."), str(detail)


def convert_validation_error(error: exceptions.ValidationError) -> InvalidInputError:
    field_errors: dict[str, str] = {}
    for path, message in flatten_field_errors(error.detail):
        field_errors.setdefault(path, message)
    summary = field_errors.pop("", None)
    if summary is None and len(field_errors) == 1:
        summary = next(iter(field_errors.values()))
    return InvalidInputError(message=summary, field_errors=field_errors)


def convert_exception(exception: Exception) -> ApplicationError | None:
    """Return the `ApplicationError` for `exception`, or None if it is unexpected."""
    match exception:
        case ApplicationError():
            return exception
        case exceptions.ValidationError():
            return convert_validation_error(exception)
        case exceptions.NotAuthenticated() | exceptions.AuthenticationFailed():
            return NotAuthenticatedError()
        case exceptions.PermissionDenied():
            return ForbiddenError()
        case exceptions.NotFound() | Http404():
            return NotFoundError()
        case RequestDataTooBig():
            return PayloadTooLargeError()
        case exceptions.APIException():
            error = ApplicationError()
            error.status_code = exception.status_code
            return error
        case OperationalError() | InterfaceError() | RedisError():
            logger.error("backing service failed", extra={"error": type(exception).__name__})
            return ServiceUnavailableError()
    return None


def handle_exception(exception: Exception, context: Mapping[str, Any]) -> Response | None:
    error = convert_exception(exception)
    if error is None:
        return None
    response = Response(error.serialize(), status=error.status_code)
    if error.retry_after_seconds is not None:
        response["Retry-After"] = str(error.retry_after_seconds)
    if isinstance(error, NotAuthenticatedError):
        response["WWW-Authenticate"] = "Bearer"
    return response


def render_error(error: ApplicationError) -> JsonResponse:
    return JsonResponse(error.serialize(), status=error.status_code)


def render_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return render_error(ApplicationError())


def render_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return render_error(NotFoundError())


def render_server_error(request: HttpRequest) -> JsonResponse:
    return render_error(ServerError())

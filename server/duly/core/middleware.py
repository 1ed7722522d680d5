from collections.abc import Callable

from django.http import HttpRequest
from django.http.response import HttpResponseBase

Handler = Callable[[HttpRequest], HttpResponseBase]


def forbid_caching(get_response: Handler) -> Handler:
    """Mark every response `no-store`: a phone's HTTP cache is unencrypted and outlives sign-out."""

    def handle_request(request: HttpRequest) -> HttpResponseBase:
        response = get_response(request)
        response["Cache-Control"] = "no-store"
        return response

    return handle_request

import io
from collections.abc import Mapping
from typing import IO, Any

from django.conf import settings
from rest_framework.exceptions import ParseError
from rest_framework.parsers import JSONParser

from duly.core.errors import PayloadTooLargeError


class BoundedJSONParser(JSONParser):
    """Parses JSON bodies of at most `MAX_JSON_BYTES`."""

    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> Any:
        body = stream.read(settings.MAX_JSON_BYTES + 1)
        if len(body) > settings.MAX_JSON_BYTES:
            raise PayloadTooLargeError(f"JSON body exceeds {settings.MAX_JSON_BYTES} bytes")
        try:
            return super().parse(io.BytesIO(body), media_type, parser_context)
        except RecursionError as error:
            raise ParseError("JSON body is nested too deeply") from error

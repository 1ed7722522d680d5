import json
from collections.abc import Iterator
from dataclasses import dataclass, field


@dataclass
class Request:
    path: str
    query: dict
    # Header names are in lower case.
    headers: dict
    # "api" or "storage", the second host that document content redirects to.
    host: str = "api"


@dataclass
class Response:
    status: int = 200
    body: bytes = b""
    headers: dict = field(default_factory=dict)
    # When set, the body is these chunks, sent as they are produced.
    chunks: Iterator[bytes] | None = None


def build_json_response(data, status=200):
    return Response(status, json.dumps(data).encode(), {"Content-Type": "application/json"})

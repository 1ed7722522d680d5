"""Client of the register's Streaming API."""

import json
import logging
import re
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from datetime import UTC, date, datetime
from enum import StrEnum

import httpx
from django.conf import settings

from duly.register.parsers.fields import read_date

logger = logging.getLogger(__name__)

CONNECT_TIMEOUT_SECONDS = 10
COMPANY_URI_PATTERN = re.compile(r"/?company/(?P<number>[A-Za-z0-9]{8})(/|$)")


class Stream(StrEnum):
    """The streams that are read. The register allows an account two connections."""

    COMPANIES = "companies"
    FILINGS = "filings"


class StreamError(Exception):
    """The connection was refused, lost or has stalled."""


class StreamRateLimitedError(StreamError):
    pass


class TimepointExpiredError(StreamError):
    """The register no longer holds the events at the requested timepoint."""


@dataclass(frozen=True)
class StreamEvent:
    company_number: str
    resource_id: str
    timepoint: int
    published_at: datetime
    is_deletion: bool
    # Set on the companies stream.
    status: str = ""
    status_detail: str = ""
    # Set on the filings stream.
    filing_date: date | None = None


@dataclass(frozen=True)
class Heartbeat:
    pass


def read_stream(stream: Stream, *, timepoint: int | None) -> Iterator[StreamEvent | Heartbeat]:
    """Yield messages from `timepoint`, or new ones if it is None, until the connection ends."""
    try:
        with httpx.stream(
            "GET",
            f"{settings.REGISTER_STREAM_URL.rstrip('/')}/{stream}",
            params={} if timepoint is None else {"timepoint": timepoint},
            auth=(settings.REGISTER_STREAM_KEY, ""),
            timeout=httpx.Timeout(
                CONNECT_TIMEOUT_SECONDS, read=settings.STREAM_READ_TIMEOUT_SECONDS
            ),
        ) as response:
            check_status_code(stream, response.status_code)
            yield from parse_messages(response.iter_bytes())
    except httpx.HTTPError as error:
        raise StreamError(f"stream {stream} failed: {type(error).__name__}") from error


def check_status_code(stream: Stream, status_code: int) -> None:
    description = f"stream {stream} answered {status_code}"
    if status_code == httpx.codes.REQUESTED_RANGE_NOT_SATISFIABLE:
        raise TimepointExpiredError(description)
    if status_code == httpx.codes.TOO_MANY_REQUESTS:
        raise StreamRateLimitedError(description)
    if status_code != httpx.codes.OK:
        raise StreamError(description)


def parse_messages(chunks: Iterable[bytes]) -> Iterator[StreamEvent | Heartbeat]:
    """Yield one message for each complete line. A malformed line is logged and skipped."""
    # httpx's `iter_lines` also splits at U+2028 and U+0085, which JSON strings may contain.
    remainder = b""
    for chunk in chunks:
        *lines, remainder = (remainder + chunk).split(b"\n")
        for line in lines:
            try:
                message = parse_event(line) if line.strip() else Heartbeat()
            except (AttributeError, KeyError, TypeError, ValueError) as error:
                logger.warning("malformed stream event skipped", extra={"error": repr(error)})
            else:
                yield message


def parse_event(line: bytes) -> StreamEvent:
    body = json.loads(line.decode(errors="replace"))
    match = COMPANY_URI_PATTERN.match(body["resource_uri"])
    if match is None:
        raise ValueError(f"resource_uri {body['resource_uri']!r} names no company")
    published_at = datetime.fromisoformat(body["event"]["published_at"])
    data = body.get("data") or {}
    return StreamEvent(
        company_number=match["number"].upper(),
        resource_id=body["resource_id"],
        timepoint=int(body["event"]["timepoint"]),
        published_at=published_at.replace(tzinfo=published_at.tzinfo or UTC),
        is_deletion=body["event"].get("type") == "deleted",
        status=data.get("company_status") or "",
        status_detail=data.get("company_status_detail") or "",
        filing_date=read_date(data, "date"),
    )

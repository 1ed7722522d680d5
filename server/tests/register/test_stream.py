import json
from datetime import UTC, date, datetime
from itertools import pairwise

import pytest
from hypothesis import given
from hypothesis import strategies as st

from duly.register.stream import (
    Heartbeat,
    Stream,
    StreamError,
    StreamRateLimitedError,
    TimepointExpiredError,
    parse_messages,
    read_stream,
)


def build_line(uri="/company/13980021", published_at="2027-01-08T09:30:00", **fields):
    body = {
        "resource_uri": uri,
        "resource_id": uri.rsplit("/", 1)[-1],
        "event": {"timepoint": 42, "published_at": published_at, "type": "changed"},
    }
    return json.dumps(body | fields, ensure_ascii=False).encode() + b"\n"


@pytest.fixture(autouse=True)
def set_stream_key(settings):
    settings.REGISTER_STREAM_KEY = "test-stream-key"


def test_company_event_carries_the_status():
    data = {"company_status": "active", "company_status_detail": "active-proposal-to-strike-off"}

    [event] = parse_messages([build_line(data=data)])

    assert (event.status, event.status_detail) == ("active", "active-proposal-to-strike-off")


@pytest.mark.parametrize("prefix", ["/", ""])
def test_filing_event_names_its_company_and_filing(prefix):
    uri = f"{prefix}company/SC512044/filing-history/tx-1"

    [event] = parse_messages([build_line(uri, data={"date": "2027-01-07"})])

    assert (event.company_number, event.resource_id) == ("SC512044", "tx-1")
    assert event.filing_date == date(2027, 1, 7)


def test_filing_event_with_an_unreadable_date_is_kept():
    [event] = parse_messages([build_line(data={"date": "Unknown"})])

    assert event.filing_date is None


def test_deletion_needs_no_data():
    details = {"timepoint": 1, "published_at": "2027-01-08T09:30:00", "type": "deleted"}

    [event] = parse_messages([build_line(event=details)])

    assert event.is_deletion


@pytest.mark.parametrize("text", ["2027-07-08T09:30:00", "2027-07-08T09:30:00.000Z"])
def test_publication_time_is_utc_with_or_without_a_zone(text):
    [event] = parse_messages([build_line(published_at=text)])

    assert event.published_at == datetime(2027, 7, 8, 9, 30, tzinfo=UTC)


@pytest.mark.parametrize("line", [b"<html>\n", b"[]\n", b"{}\n", build_line("/officers/1")])
def test_malformed_line_is_skipped(line):
    assert [event.timepoint for event in parse_messages([line, build_line()])] == [42]


def test_unfinished_last_line_is_dropped():
    assert list(parse_messages([b"\n", build_line()[:-10]])) == [Heartbeat()]


@given(st.lists(st.integers(0, 500)))
def test_chunk_boundaries_do_not_change_the_messages(offsets):
    line = build_line(data={"company_name": "CAFÉ\u2028NOIR LTD"})
    content = line + b"\r\n" + line
    boundaries = pairwise([0, *sorted(offsets), None])

    messages = list(parse_messages(content[start:end] for start, end in boundaries))

    assert [isinstance(message, Heartbeat) for message in messages] == [False, True, False]


def test_stream_resumes_at_the_timepoint_with_the_stream_key(register):
    register.publish_filing_event("13980021")
    timepoint = register.publish_filing_event("06120954")

    event = next(read_stream(Stream.FILINGS, timepoint=timepoint))

    assert event.company_number == "06120954"
    assert register.get_requests("/filings")[0]["api_key"] == "test-stream-key"


@pytest.mark.parametrize(
    ("status", "error_class"),
    [(416, TimepointExpiredError), (429, StreamRateLimitedError), (502, StreamError)],
)
def test_refusal_raises_its_error(register, status, error_class):
    register.fail_requests("/companies", status)

    with pytest.raises(error_class, match=str(status)):
        next(read_stream(Stream.COMPANIES, timepoint=None))


def test_stalled_connection_times_out(register, settings):
    settings.STREAM_READ_TIMEOUT_SECONDS = 0.1
    register.stall_streams()

    with pytest.raises(StreamError, match="ReadTimeout"):
        next(read_stream(Stream.COMPANIES, timepoint=None))

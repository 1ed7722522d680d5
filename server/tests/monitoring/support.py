from datetime import timedelta

from django.db import connection
from django.test.utils import CaptureQueriesContext
from django.utils import timezone

from duly.monitoring.job import poll_companies
from duly.monitoring.models import ChangeEvent, StreamCheckpoint, WatchedCompany
from duly.monitoring.watches import follow_company
from duly.register.client import RegisterClient
from duly.register.quota import Priority
from duly.register.stream import Stream

BAKERY = "13980021"
JOINERY = "08412207"
OPTICS = "06120954"
IN_LIQUIDATION = "SC512044"
WITH_MANY_FILINGS = "00731552"
WITH_MANY_OFFICERS = "OC304519"
WITH_MARKUP_NAME = "13377001"
UNISSUED = "99999999"

CLIENT = RegisterClient(Priority.USER)


def follow(user, *numbers):
    for number in numbers:
        follow_company(user=user, number=number, client=CLIENT)


def run_due_polls():
    """Poll what is already due. Unlike the periodic task, this never starts a run."""
    list(poll_companies(periodic_priority=Priority.MONITORING))


def get_company(number=BAKERY):
    return WatchedCompany.objects.get(pk=number)


def get_event_kinds():
    return list(ChangeEvent.objects.order_by("detected_at").values_list("kind", flat=True))


def get_polled_numbers(register):
    paths = [request["path"] for request in register.get_requests("/company/*/officers")]
    return [path.split("/")[2] for path in paths]


def create_checkpoints(*, start_age=timedelta(days=30), lag=timedelta(0)):
    now = timezone.now()
    for stream in Stream:
        StreamCheckpoint.objects.create(
            stream=stream,
            timepoint=1,
            covered_from=now - start_age,
            covered_until=now - lag,
            last_event_at=now - lag,
        )


def count_queries(client, path):
    # A token's first use can extend its expiry, which is one more query.
    client.get(path)
    with CaptureQueriesContext(connection) as queries:
        assert client.get(path).status_code == 200
    return len(queries)

"""A watchlist for the founder, with the alerts that its companies' records would have raised."""

import uuid
from contextlib import suppress
from dataclasses import replace
from datetime import date, datetime, time, timedelta

from django.utils import timezone

from dev.seed.accounts import FOUNDER_EMAIL
from duly.accounts.models import User
from duly.monitoring import changes
from duly.monitoring.alerts import build_event, deliver_events
from duly.monitoring.models import Watch
from duly.monitoring.observations import Observation, fetch_observation
from duly.monitoring.watches import follow_company
from duly.notifications.models import PushStatus
from duly.register.client import RegisterClient
from duly.register.errors import CompanyNotFoundError
from duly.register.quota import Priority

DAYS_FOLLOWED_BY_NUMBER = {
    "SC512044": 200,
    "04471930": 120,
    "11245809": 90,
    "08412207": 180,
    "09677402": 150,
    "10967713": 75,
    "13980021": 160,
    "06120954": 9,
    "OC401877": 140,
}
UNREAD_PERIOD = timedelta(days=7)


def seed_monitoring() -> None:
    founder = User.objects.get(email=FOUNDER_EMAIL)
    if founder.watches.exists() or founder.alerts.exists():
        return
    client = RegisterClient(Priority.MONITORING)
    for number, day_count in DAYS_FOLLOWED_BY_NUMBER.items():
        # The real register does not list every number of the fake one.
        with suppress(CompanyNotFoundError):
            watch = follow_company(user=founder, number=number, client=client)
            watch.added_at = timezone.now() - timedelta(days=day_count)
            watch.save()
            seed_alerts(watch, fetch_observation(client, number, None))
    founder.alerts.update(push_status=PushStatus.SKIPPED)
    now = timezone.now()
    founder.alerts.filter(detected_at__lt=now - UNREAD_PERIOD).update(read_at=now)


def seed_alerts(watch: Watch, observation: Observation) -> None:
    company = watch.company
    events = []
    for index, change in enumerate(list_past_changes(observation)):
        if change.occurred_on and change.occurred_on > watch.added_at.date():
            event = build_event(company, change)
            event.detected_at = get_detection_time(change.occurred_on, index)
            event.save()
            events.append(event)
    deliver_events(events=events, watches=Watch.objects.filter(pk=watch.pk))
    company.last_changed_at = max((event.detected_at for event in events), default=None)
    # These events use up the current snapshot version as their unique key.
    company.snapshot_version = uuid.uuid4()
    company.save(update_fields=["last_changed_at", "snapshot_version"])


def list_past_changes(observation: Observation) -> list[changes.Change]:
    officers = observation.officers
    filings = [filing for filing in observation.filings if filing.category.key != "officers"]
    past_changes = [
        *(changes.describe_filing(filing) for filing in filings),
        *(changes.describe_appointment(officer) for officer in officers),
        *(changes.describe_resignation(officer) for officer in officers if officer.resigned_on),
    ]
    if serious_filing := next((filing for filing in filings if filing.is_serious), None):
        status = (observation.profile.status_key, observation.profile.status_detail_key)
        status_change = changes.describe_status_change(("active", ""), status)
        past_changes.append(replace(status_change, occurred_on=serious_filing.date))
    return past_changes


def get_detection_time(day: date, index: int) -> datetime:
    """Return a time in the working hours of `day` that grows with `index`."""
    opening_time = datetime.combine(day, time(8, 15), timezone.get_default_timezone())
    return min(opening_time + timedelta(minutes=day.day * 13 + index), timezone.now())

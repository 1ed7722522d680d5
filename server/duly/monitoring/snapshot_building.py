"""Builds a company's next snapshot from an observation."""

from datetime import date, timedelta

from django.utils import timezone

from duly.monitoring.observations import Observation
from duly.monitoring.snapshots import Snapshot

# A list that was empty at the baseline may have been missing, not empty. Of the records that
# appear in it later, those older than this are past history.
RECENT_PERIOD = timedelta(days=60)


def get_recent_cutoff() -> date:
    return timezone.localdate() - RECENT_PERIOD


def get_baseline_cutoff(observation: Observation) -> date | None:
    if not observation.filings:
        return get_recent_cutoff()
    return observation.filings[-1].date if observation.has_older_filings else None


def build_snapshot(observation: Observation, previous: Snapshot | None) -> Snapshot:
    """Return `previous` with `observation` merged in, or a baseline if `previous` is None."""
    status, status_detail = observation.profile.status_key, observation.profile.status_detail_key
    filing_ids = {filing.id for filing in observation.filings}
    appointment_ids = {officer.appointment_id for officer in observation.officers}
    resigned_ids = {
        officer.appointment_id for officer in observation.officers if officer.resigned_on
    }
    if previous:
        filing_ids |= previous.filing_ids
        appointment_ids |= previous.appointment_ids
        resigned_ids |= previous.resigned_appointment_ids
        if not status:
            status, status_detail = previous.status, previous.status_detail
    return Snapshot(
        status=status,
        status_detail=status_detail,
        filing_ids=frozenset(filing_ids),
        filing_cutoff=previous.filing_cutoff if previous else get_baseline_cutoff(observation),
        appointment_ids=frozenset(appointment_ids),
        resigned_appointment_ids=frozenset(resigned_ids),
        officer_counts=observation.officer_counts,
        officers_scanned_at=observation.officers_scanned_at,
    )

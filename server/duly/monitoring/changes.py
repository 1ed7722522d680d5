"""Compares an observation with a snapshot, and words the differences."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date

from duly.monitoring.models import ChangeKind, ProfileSection, Severity
from duly.monitoring.observations import Observation
from duly.monitoring.snapshot_building import get_recent_cutoff
from duly.monitoring.snapshots import Snapshot
from duly.register.formatting import humanize_key
from duly.register.records import CompanyProfile, Filing, Officer
from duly.register.statuses import (
    CLOSED_STATUSES,
    DETAIL_LABELS,
    INSOLVENCY_STATUSES,
    describe_status,
    is_serious_status,
)


@dataclass(frozen=True)
class Change:
    kind: ChangeKind
    subject_id: str
    summary: str
    severity: Severity
    section: ProfileSection
    # None when the register gives no date.
    occurred_on: date | None


def detect_changes(snapshot: Snapshot, observation: Observation) -> list[Change]:
    """Return each difference once, in the order of storage: the feed shows the last on top."""
    changes = [
        *detect_new_filings(snapshot, observation.filings),
        *detect_officer_changes(snapshot, observation.officers),
        *detect_status_change(snapshot, observation.profile),
    ]
    # A list that shifts between two requests repeats an item on both pages.
    return list({(change.kind, change.subject_id): change for change in changes}.values())


def detect_new_filings(snapshot: Snapshot, filings: list[Filing]) -> Iterator[Change]:
    for filing in reversed(filings):
        if snapshot.is_new_filing(filing.id, filing.date):
            yield describe_filing(filing)


def detect_officer_changes(snapshot: Snapshot, officers: list[Officer]) -> Iterator[Change]:
    for officer in officers:
        if officer.appointment_id not in snapshot.appointment_ids:
            if is_past_appointment(snapshot, officer):
                continue
            yield describe_appointment(officer)
        if officer.resigned_on and officer.appointment_id not in snapshot.resigned_appointment_ids:
            yield describe_resignation(officer)


def is_past_appointment(snapshot: Snapshot, officer: Officer) -> bool:
    """Return whether an unknown `officer` is an old record that earlier responses left out."""
    cutoff = get_recent_cutoff()
    if officer.resigned_on and officer.resigned_on <= cutoff:
        return True
    return not snapshot.appointment_ids and (officer.appointed_on or date.min) <= cutoff


def detect_status_change(snapshot: Snapshot, profile: CompanyProfile) -> Iterator[Change]:
    previous = (snapshot.status, snapshot.status_detail)
    current = (profile.status_key, profile.status_detail_key)
    # A missing status is unknown, so the first known one is reported only if it is serious.
    is_comparable = profile.status_key and (snapshot.status or is_serious_status(*current))
    if is_comparable and format_status(*previous) != format_status(*current):
        yield describe_status_change(previous, current)


def format_status(status: str, detail: str) -> str:
    """Return the badge's label, followed by `detail` if that says something more."""
    badge = describe_status(status, detail)
    if detail in ("", status, badge.key) or status in CLOSED_STATUSES:
        return badge.label
    return f"{badge.label} ({DETAIL_LABELS.get(detail) or humanize_key(detail)})"


def describe_status_change(previous: tuple[str, str], current: tuple[str, str]) -> Change:
    """Each argument is a status and its detail."""
    is_insolvency = current[0] in INSOLVENCY_STATUSES
    return Change(
        kind=ChangeKind.STATUS_CHANGE,
        subject_id="",
        summary=f"Status changed from {format_status(*previous)} to {format_status(*current)}",
        severity=Severity.CRITICAL if is_serious_status(*current) else Severity.INFO,
        section=ProfileSection.INSOLVENCY if is_insolvency else ProfileSection.OVERVIEW,
        occurred_on=None,
    )


def describe_filing(filing: Filing) -> Change:
    return Change(
        kind=ChangeKind.NEW_FILING,
        subject_id=filing.id,
        summary=f"New filing: {filing.description}",
        severity=Severity.CRITICAL if filing.is_serious else Severity.INFO,
        section=ProfileSection.FILINGS,
        occurred_on=filing.date,
    )


def describe_appointment(officer: Officer) -> Change:
    return Change(
        kind=ChangeKind.OFFICER_APPOINTED,
        subject_id=officer.appointment_id,
        summary=f"{officer.name} appointed as {format_role(officer)}",
        severity=Severity.INFO,
        section=ProfileSection.OFFICERS,
        occurred_on=officer.appointed_on,
    )


def describe_resignation(officer: Officer) -> Change:
    return Change(
        kind=ChangeKind.OFFICER_RESIGNED,
        subject_id=officer.appointment_id,
        summary=f"{officer.name} resigned as {format_role(officer)}",
        severity=Severity.WARNING,
        section=ProfileSection.OFFICERS,
        occurred_on=officer.resigned_on,
    )


def format_role(officer: Officer) -> str:
    """Return the role for the middle of a sentence. Acronyms such as CIC keep their case."""
    words = officer.role.label.split()
    return " ".join(word if word.isupper() else word.lower() for word in words)

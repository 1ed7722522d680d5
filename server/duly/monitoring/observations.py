"""Reads a company from the register in as few requests as its snapshot allows."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from django.utils import timezone

from duly.monitoring.snapshots import OfficerCounts, Snapshot
from duly.register.client import RegisterClient
from duly.register.errors import RegisterUnavailableError
from duly.register.records import CompanyProfile, Filing, Officer

# The profile, the first page of officers and the first page of filings.
MIN_REQUESTS_PER_POLL = 3
MAX_FILING_PAGES = 10
OFFICER_SCAN_INTERVAL = timedelta(days=1)


@dataclass(frozen=True)
class Observation:
    profile: CompanyProfile
    filings: list[Filing]
    has_older_filings: bool
    officers: list[Officer]
    officer_counts: OfficerCounts
    officers_scanned_at: datetime


def fetch_observation(
    client: RegisterClient, number: str, snapshot: Snapshot | None
) -> Observation:
    profile = client.fetch_profile(number)
    officers, officer_counts, officers_scanned_at = fetch_officers(client, number, snapshot)
    filings, has_older_filings = fetch_latest_filings(client, number, snapshot)
    return Observation(
        profile=profile,
        filings=filings,
        has_older_filings=has_older_filings,
        officers=officers,
        officer_counts=officer_counts,
        officers_scanned_at=officers_scanned_at,
    )


def fetch_officers(
    client: RegisterClient, number: str, snapshot: Snapshot | None
) -> tuple[list[Officer], OfficerCounts, datetime]:
    """Return officers, their counts and the time of the last full scan.

    Pages after the first are read only when the counts have changed, and once a day.
    """
    now = timezone.now()
    page = client.fetch_officers(number)
    counts = OfficerCounts(total=page.total_count, resigned=page.resigned_count)
    if (
        snapshot
        and snapshot.officer_counts == counts
        and now - snapshot.officers_scanned_at < OFFICER_SCAN_INTERVAL
    ):
        return page.items, counts, snapshot.officers_scanned_at
    officers = list(page.items)
    while page.next_page:
        page = client.fetch_officers(number, page.next_page)
        if page.total_count != counts.total:
            # Officers that a baseline skipped would later pass for new appointments.
            raise RegisterUnavailableError(
                f"officer total of company {number} changed from {counts.total} "
                f"to {page.total_count} between pages"
            )
        officers += page.items
    return officers, counts, now


def fetch_latest_filings(
    client: RegisterClient, number: str, snapshot: Snapshot | None
) -> tuple[list[Filing], bool]:
    """Return filings, newest first, and whether the register holds older ones."""
    filings: list[Filing] = []
    for page_number in range(1, MAX_FILING_PAGES + 1):
        page = client.fetch_filings(number, page_number)
        filings += page.items
        if page.next_page is None or not needs_older_filings(filings, snapshot):
            break
    return filings, page.next_page is not None


def needs_older_filings(filings: list[Filing], snapshot: Snapshot | None) -> bool:
    oldest = filings[-1]
    if snapshot is None:
        # The oldest date becomes the cutoff, which must not hide filings of the newest date.
        return oldest.date == filings[0].date
    return snapshot.is_new_filing(oldest.id, oldest.date)

"""Indicators that need a section. A section of None failed to load."""

import datetime
from collections.abc import Iterator

from duly.companies.risk.profile_rules import is_within_last_year
from duly.companies.risk.records import LOAD_FAILED, RiskIndicator, build_not_checked
from duly.register.formatting import format_count, format_date
from duly.register.records import ChargePage, CompanyProfile, ControlPage, FilingPage, OfficerPage
from duly.register.statuses import CLOSED_STATUSES

LIST_TOO_LONG = "The list is too long to check in full."
RESIGNATION_THRESHOLD = 3
# Partnerships, overseas entities and other bodies need no director.
TYPES_WITH_DIRECTORS = ("ltd", "plc", "old-public-company", "private-")
STRIKE_OFF_NOTICE_FORM = "GAZ1"
# Part of each form that suspends a strike-off and leaves its notice standing.
STRIKE_OFF_SUSPENSION_FORM = "SOAS"


def build_strike_off(filings: FilingPage | None) -> RiskIndicator:
    """`filings` is the first page of the insolvency category, which holds strike-off notices."""
    items = filings.items if filings else []
    latest = next(
        (item for item in items if STRIKE_OFF_SUSPENSION_FORM not in (item.form_type or "")), None
    )
    is_notice = latest and (latest.form_type or "").startswith(STRIKE_OFF_NOTICE_FORM)
    notified_on = latest.date if latest and is_notice else None
    notice = f"Notice given {format_date(notified_on)}. " if notified_on else ""
    return RiskIndicator(
        key="strike_off_proposed",
        severity="critical",
        title="Proposal to strike off",
        detail=f"{notice}It may soon be dissolved",
        section="filings",
        date=notified_on,
        filing_category="insolvency",
    )


def check_directors(
    profile: CompanyProfile, officers: OfficerPage | None
) -> Iterator[RiskIndicator]:
    needs_director = profile.type.key.startswith(TYPES_WITH_DIRECTORS)
    if not needs_director or profile.status_key in CLOSED_STATUSES:
        return
    if officers is None:
        yield build_not_checked("no_director", "Directors", "officers", LOAD_FAILED)
        return
    if not officers.items:
        # Every company has had a director, so the list is missing.
        yield build_not_checked("no_director", "Directors", "officers", "No officers are listed.")
        return
    directors = [officer for officer in officers.items if officer.role.key.endswith("director")]
    if any(director.is_current for director in directors):
        return
    if sum(officer.is_current for officer in officers.items) < officers.current_count:
        yield build_not_checked("no_director", "Directors", "officers", LIST_TOO_LONG)
        return
    resignation_dates = [director.resigned_on for director in directors if director.resigned_on]
    last_date = max(resignation_dates, default=None) if officers.next_page is None else None
    yield RiskIndicator(
        key="no_director",
        severity="critical",
        title="No current director",
        detail=f"The last resigned {format_date(last_date)}" if last_date else "None on record",
        section="officers",
        date=last_date,
    )


def check_resignations(
    officers: OfficerPage | None, today: datetime.date
) -> Iterator[RiskIndicator]:
    """`officers` holds every resignation, or is ordered by resignation date, newest first."""
    if officers is None:
        yield build_not_checked("resignations", "Resignations", "officers", LOAD_FAILED)
        return
    dates = [officer.resigned_on for officer in officers.items if officer.resigned_on]
    recent_dates = [date for date in dates if is_within_last_year(date, today)]
    is_complete = len(dates) >= officers.resigned_count or len(recent_dates) < len(dates)
    if len(recent_dates) >= RESIGNATION_THRESHOLD:
        count = f"{len(recent_dates)}" if is_complete else f"At least {len(recent_dates)}"
        yield RiskIndicator(
            key="resignations",
            severity="warning",
            title=f"{count} resignations in the last year",
            detail=f"Latest {format_date(max(recent_dates))}",
            section="officers",
            date=max(recent_dates),
        )
    elif not is_complete:
        yield build_not_checked("resignations", "Resignations", "officers", LIST_TOO_LONG)


def check_charges(charges: ChargePage | None) -> Iterator[RiskIndicator]:
    if charges is None:
        yield build_not_checked("outstanding_charges", "Charges", "charges", LOAD_FAILED)
    elif charges.outstanding_count:
        # Charges are listed newest first, so the first page holds the latest if it holds any.
        outstanding = [charge for charge in charges.items if charge.status.key != "satisfied"]
        latest = max((item.created_on for item in outstanding if item.created_on), default=None)
        yield RiskIndicator(
            key="outstanding_charges",
            severity="warning",
            title=format_count(charges.outstanding_count, "outstanding charge"),
            detail=f"Latest created {format_date(latest)}" if latest else "Secured on its assets",
            section="charges",
            date=latest,
        )


def check_sanctions(pages: list[ControlPage] | None) -> Iterator[RiskIndicator]:
    if pages is None:
        yield build_not_checked("sanctioned_owner", "Owners", "overview", LOAD_FAILED)
        return
    owners = [person for page in pages for person in page.items]
    sanctioned = [owner for owner in owners if owner.is_current and owner.is_sanctioned]
    if sanctioned:
        names = ", ".join(owner.name for owner in sanctioned)
        since = min((owner.notified_on for owner in sanctioned if owner.notified_on), default=None)
        yield RiskIndicator(
            key="sanctioned_owner",
            severity="critical",
            title="An owner is under sanctions",
            detail=f"{names}, an owner since {format_date(since)}" if since else names,
            section="overview",
            date=since,
        )
    elif pages[-1].next_page is not None:
        yield build_not_checked("sanctioned_owner", "Owners", "overview", LIST_TOO_LONG)

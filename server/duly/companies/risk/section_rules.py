"""Indicators that need a section. A section of None failed to load."""

import datetime
from collections.abc import Iterator

from duly.companies.risk.profile_rules import is_within_last_year
from duly.companies.risk.records import RiskIndicator, build_not_checked
from duly.register.formatting import format_count, format_date
from duly.register.records import (
    ChargePage,
    CompanyProfile,
    ControlPage,
    InsolvencyCase,
    InsolvencyPage,
    OfficerPage,
)
from duly.register.statuses import CLOSED_STATUSES, INSOLVENCY_STATUSES

LOAD_FAILED = "The register didn’t answer. Refresh to try again."
LIST_TOO_LONG = "The list is too long to check in full."
RESIGNATION_THRESHOLD = 3
# Partnerships, overseas entities and other bodies need no director.
TYPES_WITH_DIRECTORS = ("ltd", "plc", "old-public-company", "private-")
PROCEDURE_TITLES = {
    "voluntary-arrangement": "In a voluntary arrangement with creditors",
    "insolvency-proceedings": "In insolvency proceedings",
}


def get_start_date(case: InsolvencyCase) -> datetime.date | None:
    return case.dates[0].date if case.dates else None


def describe_case(case: InsolvencyCase) -> str:
    started_on = get_start_date(case)
    return case.type.label + (f", from {format_date(started_on)}" if started_on else "")


def build_procedure(status_key: str, cases: list[InsolvencyCase]) -> RiskIndicator:
    liquidations = [case for case in cases if case.type.key.endswith("-liquidation")]
    # A members' liquidation that runs out of money gains a second, creditors' case.
    insolvent_liquidations = [case for case in liquidations if not case.is_solvent]
    if status_key == "liquidation" and liquidations and not insolvent_liquidations:
        return RiskIndicator(
            key="solvent_liquidation",
            severity="warning",
            title="Closing down while solvent",
            detail=describe_case(liquidations[0]),
            section="insolvency",
            date=get_start_date(liquidations[0]),
        )
    evidence = (insolvent_liquidations if status_key == "liquidation" else []) or cases
    return RiskIndicator(
        key="insolvency_procedure",
        severity="critical",
        title=PROCEDURE_TITLES.get(status_key, f"In {status_key}"),
        detail=describe_case(evidence[0]) if evidence else "No case details are available",
        section="insolvency",
        date=get_start_date(evidence[0]) if evidence else None,
    )


def build_history(cases: list[InsolvencyCase]) -> RiskIndicator:
    if not cases:
        title = "No insolvency history"
        return RiskIndicator("insolvency_history", "clear", title, "None on record", "insolvency")
    case = next((case for case in cases if not case.is_solvent), cases[0])
    return RiskIndicator(
        key="insolvency_history",
        severity="notice" if case.is_solvent else "warning",
        title="Past solvent liquidation" if case.is_solvent else "Has an insolvency history",
        detail=describe_case(case),
        section="insolvency",
        date=get_start_date(case),
    )


def check_insolvency(
    profile: CompanyProfile, insolvency: InsolvencyPage | None
) -> Iterator[RiskIndicator]:
    if insolvency is None:
        yield build_not_checked("insolvency_history", "Insolvency cases", "insolvency", LOAD_FAILED)
    if profile.status_key in INSOLVENCY_STATUSES:
        yield build_procedure(profile.status_key, insolvency.items if insolvency else [])
    elif insolvency and (insolvency.items or not profile.has_partial_data):
        yield build_history(insolvency.items)


def check_directors(
    profile: CompanyProfile, officers: OfficerPage | None
) -> Iterator[RiskIndicator]:
    needs_director = profile.type.key.startswith(TYPES_WITH_DIRECTORS)
    if not needs_director or profile.status_key in CLOSED_STATUSES:
        return
    if officers is None:
        yield build_not_checked("no_director", "Directors", "officers", LOAD_FAILED)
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

"""Indicators of current and past insolvency."""

import datetime
from collections.abc import Iterator

from duly.companies.risk.records import LOAD_FAILED, RiskIndicator, Severity, build_not_checked
from duly.register.formatting import format_date
from duly.register.records import CompanyProfile, InsolvencyCase, InsolvencyPage
from duly.register.statuses import INSOLVENCY_STATUSES

HISTORY_KEY = "insolvency_history"
HISTORY_TITLE = "Has an insolvency history"
PROCEDURE_TITLES = {
    "voluntary-arrangement": "In a voluntary arrangement with creditors",
    "insolvency-proceedings": "In insolvency proceedings",
}
# The endings of the case types that give a company each status. Any case fits another status.
CASE_TYPE_SUFFIXES = {
    "administration": ("in-administration", "administration-order"),
    "liquidation": ("-liquidation",),
    "receivership": ("-receiver", "receiver-manager"),
    "voluntary-arrangement": ("-voluntary-arrangement",),
}
END_DATE_SUFFIXES = ("-ended-on", "-discharged-on", "dissolved-on", "concluded-winding-up-on")


def get_start_date(case: InsolvencyCase) -> datetime.date | None:
    dates = (entry.date for entry in case.dates if not entry.key.endswith(END_DATE_SUFFIXES))
    return min(dates, default=None)


def build_case_indicator(
    key: str, severity: Severity, title: str, case: InsolvencyCase | None
) -> RiskIndicator:
    if case is None:
        return RiskIndicator(key, severity, title, "No case details are available", "insolvency")
    started_on = get_start_date(case)
    detail = case.type.label + (f", from {format_date(started_on)}" if started_on else "")
    return RiskIndicator(key, severity, title, detail, "insolvency", started_on)


def find_worst_case(cases: list[InsolvencyCase]) -> InsolvencyCase | None:
    """Return the latest insolvent case, or else the latest solvent one."""
    return min(cases, key=lambda case: case.is_solvent, default=None)


def check_procedure(status_key: str, cases: list[InsolvencyCase]) -> Iterator[RiskIndicator]:
    suffixes = CASE_TYPE_SUFFIXES.get(status_key, "")
    # A members' liquidation that runs out of money gains a second, creditors' case.
    case = find_worst_case([case for case in cases if case.type.key.endswith(suffixes)])
    if status_key == "liquidation" and case and case.is_solvent:
        title = "Closing down while solvent"
        yield build_case_indicator("solvent_liquidation", "warning", title, case)
        if (worst_case := find_worst_case(cases)) and not worst_case.is_solvent:
            yield build_case_indicator(HISTORY_KEY, "warning", HISTORY_TITLE, worst_case)
    else:
        title = PROCEDURE_TITLES.get(status_key, f"In {status_key}")
        yield build_case_indicator("insolvency_procedure", "critical", title, case)


def check_history(profile: CompanyProfile, cases: list[InsolvencyCase]) -> Iterator[RiskIndicator]:
    case = find_worst_case(cases)
    if case and case.is_solvent:
        yield build_case_indicator(HISTORY_KEY, "notice", "Past solvent liquidation", case)
    elif case or profile.has_insolvency_history:
        yield build_case_indicator(HISTORY_KEY, "warning", HISTORY_TITLE, case)
    elif not profile.has_partial_data:
        title = "No insolvency history"
        yield RiskIndicator(HISTORY_KEY, "clear", title, "None on record", "insolvency")


def check_insolvency(
    profile: CompanyProfile, insolvency: InsolvencyPage | None
) -> Iterator[RiskIndicator]:
    """`insolvency` is None if it failed to load."""
    if insolvency is None:
        yield build_not_checked(HISTORY_KEY, "Insolvency cases", "insolvency", LOAD_FAILED)
    if profile.status_key in INSOLVENCY_STATUSES:
        yield from check_procedure(profile.status_key, insolvency.items if insolvency else [])
    elif insolvency:
        yield from check_history(profile, insolvency.items)

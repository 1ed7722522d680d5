"""Loads what the rules need and ranks their findings."""

from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from functools import partial
from typing import Any, TypeVar, get_args

from django.utils import timezone

from duly.companies.cache import Retrieved, wrap_record
from duly.companies.reader import CompanyReader
from duly.companies.risk import section_rules
from duly.companies.risk.insolvency_rules import check_insolvency
from duly.companies.risk.profile_rules import check_profile, is_facing_strike_off
from duly.companies.risk.records import RiskIndicator, RiskReport, Severity, build_not_checked
from duly.core.database import release_connection
from duly.register.errors import RegisterError
from duly.register.records import ControlPage, OfficerPage

RecordT = TypeVar("RecordT")

MAX_CONTROL_PAGES = 5
NOTHING_FOUND = "Nothing was found on the register."
COVERAGE_NOTE = "Court judgments and credit history are not covered."
PARTIAL_DATA = build_not_checked(
    "partial_data", "Most records", "overview", "Another registrar keeps this body’s records."
)


class SectionLoader:
    """Loads sections for one report. A section that fails to load is returned as None."""

    def __init__(self, reader: CompanyReader, number: str) -> None:
        self.reader = reader
        self.number = number
        self.sources: list[Retrieved[Any]] = []

    def load(self, read: Callable[[str], Retrieved[RecordT]]) -> RecordT | None:
        try:
            retrieved = read(self.number)
        except RegisterError:
            return None
        finally:
            # This runs in a worker thread, whose connection no request cycle closes.
            release_connection()
        self.sources.append(retrieved)
        return retrieved.record

    def load_officers(self) -> tuple[OfficerPage | None, OfficerPage | None]:
        """Return the first page of officers, and a page that holds the latest resignations."""
        officers = self.load(self.reader.get_officers)
        if officers and officers.next_page and officers.resigned_count:
            return officers, self.load(self.reader.get_latest_resignations)
        return officers, officers

    def load_control_pages(self, page: int = 1) -> list[ControlPage] | None:
        """Return the pages from `page` to the last, or to `MAX_CONTROL_PAGES`."""
        loaded = self.load(lambda number: self.reader.get_controlling_persons(number, page))
        if loaded is None:
            return None
        if loaded.next_page is None or page == MAX_CONTROL_PAGES:
            return [loaded]
        return [loaded, *(self.load_control_pages(loaded.next_page) or [])]


def build_report(indicators: list[RiskIndicator]) -> RiskReport:
    items = sorted(indicators, key=lambda item: get_args(Severity).index(item.severity))
    is_clear = all(item.severity == "clear" for item in items)
    return RiskReport(items, NOTHING_FOUND if is_clear else None, COVERAGE_NOTE)


def get_risk_report(reader: CompanyReader, number: str) -> Retrieved[RiskReport]:
    """Return the company's indicators, dated by the oldest data that they rest on."""
    retrieved_profile = reader.get_profile(number)
    profile, today = retrieved_profile.record, timezone.localdate()
    release_connection()
    loader = SectionLoader(reader, number)
    with ThreadPoolExecutor() as executor:
        insolvency = executor.submit(loader.load, reader.get_insolvency)
        charges = executor.submit(loader.load, reader.get_charges)
        control_pages = executor.submit(loader.load_control_pages)
        officers, resignations = loader.load_officers()

    strike_off = []
    if is_facing_strike_off(profile):
        notices = loader.load(partial(reader.get_filings, category="insolvency"))
        strike_off.append(section_rules.build_strike_off(notices))
    indicators = [
        *section_rules.check_sanctions(control_pages.result()),
        *check_insolvency(profile, insolvency.result()),
        *strike_off,
        *check_profile(profile, today),
        *section_rules.check_directors(profile, officers),
        *section_rules.check_resignations(resignations, today),
        *section_rules.check_charges(charges.result()),
        *([PARTIAL_DATA] if profile.has_partial_data else []),
    ]
    sources = [retrieved_profile, *loader.sources]
    return wrap_record(
        build_report(indicators),
        retrieved_at=min(source.retrieved_at for source in sources),
        is_stale=any(source.is_stale for source in sources),
    )

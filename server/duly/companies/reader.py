"""Cached reads of a company and its sections."""

import datetime
from collections.abc import Callable
from dataclasses import dataclass
from typing import Protocol, TypeVar

from django.conf import settings
from django.utils import timezone

from duly.companies.cache import Retrieved, find_entry, get_default_ttl, load_record
from duly.companies.cache_keys import get_company_prefix, get_officer_prefix
from duly.companies.filing_categories import REGISTER_CATEGORIES, FilingCategory
from duly.companies.record_json import decode_record
from duly.companies.services import expire_entries
from duly.register.client import RegisterClient
from duly.register.errors import DocumentNotAvailableError
from duly.register.records import (
    AppointmentPage,
    ChargePage,
    CompanyProfile,
    ControlPage,
    Filing,
    FilingPage,
    InsolvencyPage,
    OfficerPage,
)

# The register can list a filing some days before it attaches the document.
DOCUMENT_DELAY = datetime.timedelta(days=14)
PENDING_DOCUMENT_TTL = datetime.timedelta(minutes=5)


class Page(Protocol):
    @property
    def total_count(self) -> int: ...


PageT = TypeVar("PageT", bound=Page)


def get_filings_ttl(page: FilingPage) -> datetime.timedelta:
    earliest_pending_date = timezone.localdate() - DOCUMENT_DELAY
    has_pending_document = any(
        filing.document_id is None and filing.date >= earliest_pending_date for filing in page.items
    )
    return PENDING_DOCUMENT_TTL if has_pending_document else settings.COMPANY_CACHE_TTL


@dataclass(frozen=True)
class CompanyReader:
    """Reads through the cache. With `refresh`, each read goes to the register.

    The register returns empty sections for a number that was never issued, so callers read the
    profile before they trust an empty section.
    """

    client: RegisterClient
    refresh: bool = False

    def get_profile(self, number: str) -> Retrieved[CompanyProfile]:
        return load_record(
            f"{get_company_prefix(number)}profile",
            CompanyProfile,
            lambda: self.client.fetch_profile(number),
            refresh=self.refresh,
        )

    def get_officers(self, number: str, page: int = 1) -> Retrieved[OfficerPage]:
        return self._load_page(
            f"{get_company_prefix(number)}officers/",
            page,
            OfficerPage,
            lambda: self.client.fetch_officers(number, page),
        )

    def get_latest_resignations(self, number: str) -> Retrieved[OfficerPage]:
        """Return the first page of officers, ordered by resignation date, newest first."""
        return load_record(
            f"{get_company_prefix(number)}resignations",
            OfficerPage,
            lambda: self.client.fetch_officers(number, order_by="resigned_on"),
            refresh=self.refresh,
        )

    def get_filings(
        self, number: str, page: int = 1, category: FilingCategory | None = None
    ) -> Retrieved[FilingPage]:
        register_category = REGISTER_CATEGORIES[category] if category else None
        return self._load_page(
            f"{get_company_prefix(number)}filings/{category or 'all'}/",
            page,
            FilingPage,
            lambda: self.client.fetch_filings(number, page, category=register_category),
            get_filings_ttl,
        )

    def get_document_id(self, number: str, filing_id: str) -> str:
        """Return the ID of the filing's document. Its absence is raised, and so never cached."""

        def fetch_filing_with_document() -> Filing:
            filing = self.client.fetch_filing(number, filing_id)
            if filing.document_id is None:
                raise DocumentNotAvailableError(f"filing {filing_id} has no document link")
            return filing

        key = f"{get_company_prefix(number)}filing/{filing_id}"
        filing = load_record(key, Filing, fetch_filing_with_document, refresh=self.refresh)
        return str(filing.record.document_id)

    def get_charges(self, number: str, page: int = 1) -> Retrieved[ChargePage]:
        return self._load_page(
            f"{get_company_prefix(number)}charges/",
            page,
            ChargePage,
            lambda: self.client.fetch_charges(number, page),
        )

    def get_insolvency(self, number: str) -> Retrieved[InsolvencyPage]:
        return load_record(
            f"{get_company_prefix(number)}insolvency",
            InsolvencyPage,
            lambda: self.client.fetch_insolvency(number),
            refresh=self.refresh,
        )

    def get_controlling_persons(self, number: str, page: int = 1) -> Retrieved[ControlPage]:
        return self._load_page(
            f"{get_company_prefix(number)}control/",
            page,
            ControlPage,
            lambda: self.client.fetch_controlling_persons(number, page),
        )

    def get_appointments(self, officer_id: str, page: int = 1) -> Retrieved[AppointmentPage]:
        return self._load_page(
            get_officer_prefix(officer_id),
            page,
            AppointmentPage,
            lambda: self.client.fetch_appointments(officer_id, page),
        )

    def _load_page(
        self,
        prefix: str,
        page: int,
        page_type: type[PageT],
        fetch: Callable[[], PageT],
        get_ttl: Callable[[PageT], datetime.timedelta] = get_default_ttl,
    ) -> Retrieved[PageT]:
        """Load one page of the list at `prefix`.

        Pages from different versions of a list skip or repeat rows, so the other pages expire when
        the first is fetched again, or when a later one reports a different total.
        """

        def has_total_changed(fetched: PageT) -> bool:
            first_page = find_entry(f"{prefix}1")
            if first_page is None:
                return False
            return decode_record(page_type, first_page.body).total_count != fetched.total_count

        def fetch_and_expire_others() -> PageT:
            fetched = fetch()
            if page == 1 or self.refresh or has_total_changed(fetched):
                expire_entries(prefix=prefix)
            return fetched

        return load_record(
            f"{prefix}{page}",
            page_type,
            fetch_and_expire_others,
            refresh=self.refresh,
            get_ttl=get_ttl,
        )

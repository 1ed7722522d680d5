"""Uncached reads of the register's public data API."""

import logging
from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from dataclasses import dataclass
from http import HTTPStatus
from urllib.parse import quote

import httpx
from django.conf import settings

from duly.register.errors import (
    CompanyNotFoundError,
    DocumentNotAvailableError,
    OfficerNotFoundError,
    RegisterUnavailableError,
)
from duly.register.parsers.charges import parse_charge_page
from duly.register.parsers.companies import parse_company_summary, parse_profile
from duly.register.parsers.control import parse_control_page
from duly.register.parsers.fields import Json
from duly.register.parsers.filings import parse_filing, parse_filing_page
from duly.register.parsers.insolvency import parse_insolvency
from duly.register.parsers.officers import parse_appointment_page, parse_officer_page
from duly.register.quota import Priority
from duly.register.records import (
    AppointmentPage,
    ChargePage,
    CompanyProfile,
    CompanySummary,
    ControlPage,
    Filing,
    FilingPage,
    InsolvencyPage,
    OfficerPage,
    SearchResults,
)
from duly.register.transport import require_success, send_authenticated_get

logger = logging.getLogger(__name__)

PAGE_SIZE = 100
APPOINTMENT_PAGE_SIZE = 50
NAME_MATCH_COUNT = 20
EQUIVALENT_NAME_RESTRICTIONS = "active-companies legally-equivalent-company-name"

Params = Mapping[str, str | int]


@contextmanager
def reject_malformed_response() -> Iterator[None]:
    """Report a body that is not the documented JSON as a register failure."""
    try:
        yield
    except (AttributeError, KeyError, TypeError, ValueError) as error:
        logger.exception("register response is malformed")
        raise RegisterUnavailableError(f"malformed register response: {error!r}") from error


def read_body(response: httpx.Response) -> Json | None:
    """Return the JSON object of a 200 `response`, or None for a 404."""
    if response.status_code == HTTPStatus.NOT_FOUND:
        return None
    require_success(response)
    return {**response.json()}


def build_path(*segments: str) -> str:
    return "".join(f"/{quote(segment, safe='')}" for segment in segments)


@dataclass(frozen=True)
class RegisterClient:
    """Spends `priority`'s share of the quota, and `client_address`'s limit if one is given.

    Company numbers are normalized, and pages count from 1. Every method can raise a
    `RegisterError`. A section that the register answers with 404 is empty.
    """

    priority: Priority
    client_address: str | None = None

    @reject_malformed_response()
    def fetch_profile(self, number: str) -> CompanyProfile:
        body = read_body(self._send(build_path("company", number)))
        if body is None:
            raise CompanyNotFoundError(f"company {number} is not on the register")
        return parse_profile(body)

    @reject_malformed_response()
    def fetch_officers(
        self, number: str, page: int = 1, *, order_by: str | None = None
    ) -> OfficerPage:
        """Fetch officers by role, or newest first by `order_by` (appointed_on, resigned_on)."""
        path = build_path("company", number, "officers")
        params = {"order_by": order_by} if order_by else {}
        return parse_officer_page(*self._fetch_page(path, page, params))

    @reject_malformed_response()
    def fetch_appointments(self, officer_id: str, page: int = 1) -> AppointmentPage:
        path = build_path("officers", officer_id, "appointments")
        body, next_page = self._fetch_page(path, page, {}, APPOINTMENT_PAGE_SIZE)
        if page == 1 and not body["items"] and not body.get("name"):
            raise OfficerNotFoundError(f"officer {officer_id} is not on the register")
        return parse_appointment_page(body, next_page)

    @reject_malformed_response()
    def fetch_filings(
        self, number: str, page: int = 1, *, category: str | None = None
    ) -> FilingPage:
        """Fetch filings, newest first. `category` is a comma-separated list of category keys."""
        path = build_path("company", number, "filing-history")
        params = {"category": category} if category else {}
        return parse_filing_page(*self._fetch_page(path, page, params))

    @reject_malformed_response()
    def fetch_filing(self, number: str, filing_id: str) -> Filing:
        body = read_body(self._send(build_path("company", number, "filing-history", filing_id)))
        if body is None:
            raise DocumentNotAvailableError(f"company {number} has no filing {filing_id}")
        return parse_filing(body)

    @reject_malformed_response()
    def fetch_charges(self, number: str, page: int = 1) -> ChargePage:
        path = build_path("company", number, "charges")
        return parse_charge_page(*self._fetch_page(path, page, {}))

    @reject_malformed_response()
    def fetch_insolvency(self, number: str) -> InsolvencyPage:
        body = read_body(self._send(build_path("company", number, "insolvency")))
        return parse_insolvency(body or {})

    @reject_malformed_response()
    def fetch_controlling_persons(self, number: str, page: int = 1) -> ControlPage:
        """Fetch persons with significant control. Page 1 costs a second request, for statements."""
        path = build_path("company", number, "persons-with-significant-control")
        body, next_page = self._fetch_page(path, page, {})
        statements = self._fetch_page(f"{path}-statements", 1, {})[0]["items"] if page == 1 else []
        return parse_control_page(body, next_page, statements)

    @reject_malformed_response()
    def search_companies(self, query: str, page: int = 1) -> SearchResults:
        start_index = (page - 1) * PAGE_SIZE
        params: Params = {"q": query, "start_index": start_index, "items_per_page": PAGE_SIZE}
        response = self._send("/search/companies", params)
        if response.status_code == HTTPStatus.REQUESTED_RANGE_NOT_SATISFIABLE:
            return SearchResults(items=[], total_count=start_index, is_beyond_depth=True)
        body = read_body(response) or {}
        items = [parse_company_summary(item) for item in body.get("items") or []]
        return SearchResults(items=items, total_count=body.get("total_results", len(items)))

    def search_equivalent_names(self, name: str) -> list[CompanySummary]:
        """Return the live companies whose names the register treats as the same as `name`."""
        params: Params = {
            "q": name,
            "restrictions": EQUIVALENT_NAME_RESTRICTIONS,
            "items_per_page": NAME_MATCH_COUNT,
        }
        return self._fetch_summaries("/search/companies", params)

    def search_alphabetically(self, name: str) -> list[CompanySummary]:
        """Return the companies of any status that sort next to `name` in the register's index."""
        params: Params = {"q": name, "size": NAME_MATCH_COUNT}
        return self._fetch_summaries("/alphabetical-search/companies", params)

    def _send(self, path: str, params: Params | None = None) -> httpx.Response:
        return send_authenticated_get(
            settings.REGISTER_API_URL.rstrip("/") + path,
            priority=self.priority,
            client_address=self.client_address,
            params=params,
        )

    @reject_malformed_response()
    def _fetch_summaries(self, path: str, params: Params) -> list[CompanySummary]:
        body = read_body(self._send(path, params)) or {}
        return [parse_company_summary(item) for item in body.get("items") or []]

    def _fetch_page(
        self, path: str, page: int, params: Params, page_size: int = PAGE_SIZE
    ) -> tuple[Json, int | None]:
        """Return the body, with uniform `items` and `total_count`, and the next page's number.

        The register silently caps `items_per_page`, so a short page is filled by further requests.
        """
        start_index = (page - 1) * page_size

        def fetch_from(offset: int) -> Json:
            paging = {"start_index": start_index + offset, "items_per_page": page_size - offset}
            return read_body(self._send(path, {**params, **paging})) or {}

        body = fetch_from(0)
        items = list(body.get("items") or [])
        total_count = body.get("total_results", body.get("total_count", len(items)))
        expected_count = min(page_size, total_count - start_index)
        while 0 < len(items) < expected_count:
            batch = fetch_from(len(items)).get("items") or []
            new_items = [item for item in batch if item not in items]
            if not new_items:
                break
            items += new_items
        has_more = bool(items) and start_index + page_size < total_count
        return {**body, "items": items, "total_count": total_count}, page + 1 if has_more else None

"""Search by company number or name."""

from contextlib import suppress
from dataclasses import dataclass

from django.conf import settings

from duly.companies.cache import Retrieved, load_record, wrap_record
from duly.companies.cache_keys import get_search_prefix
from duly.companies.reader import CompanyReader
from duly.register import client
from duly.register.company_numbers import normalize_company_number
from duly.register.errors import CompanyNotFoundError
from duly.register.records import CompanySummary, SearchResults

PAGE_SIZE = 20
# The register refuses to go deeper, whatever total it reports.
MAX_RESULT_COUNT = 1000
MAX_PAGE = MAX_RESULT_COUNT // PAGE_SIZE


@dataclass(frozen=True)
class SearchPage:
    items: list[CompanySummary]
    total_count: int
    next_page: int | None
    # This is the last page, and the register has more matches than it serves.
    is_truncated: bool


def search_by_number(reader: CompanyReader, number: str) -> Retrieved[SearchPage]:
    retrieved = reader.get_profile(number)
    profile = retrieved.record
    summary = CompanySummary(
        number=profile.number,
        name=profile.name,
        status=profile.status,
        incorporated_on=profile.incorporated_on,
        town=profile.registered_office.town if profile.registered_office else None,
    )
    page = SearchPage(items=[summary], total_count=1, next_page=None, is_truncated=False)
    return wrap_record(page, retrieved_at=retrieved.retrieved_at, is_stale=retrieved.is_stale)


def search_by_name(reader: CompanyReader, query: str, page: int) -> Retrieved[SearchPage]:
    """Return one page, cut from a larger register page so that five cost one request."""
    register_page_index, offset = divmod((page - 1) * PAGE_SIZE, client.PAGE_SIZE)
    retrieved = load_record(
        f"{get_search_prefix(query)}{register_page_index + 1}",
        SearchResults,
        lambda: reader.client.search_companies(query, register_page_index + 1),
        refresh=reader.refresh,
        get_ttl=lambda _: settings.SEARCH_CACHE_TTL,
    )
    results = retrieved.record
    items = results.items[offset : offset + PAGE_SIZE]
    has_more_matches = results.total_count > page * PAGE_SIZE
    has_next_page = has_more_matches and len(items) == PAGE_SIZE and page < MAX_PAGE
    search_page = SearchPage(
        items=items,
        total_count=results.total_count,
        next_page=page + 1 if has_next_page else None,
        is_truncated=results.is_beyond_depth or (has_more_matches and not has_next_page),
    )
    return wrap_record(
        search_page, retrieved_at=retrieved.retrieved_at, is_stale=retrieved.is_stale
    )


def search_companies(reader: CompanyReader, query: str, page: int) -> Retrieved[SearchPage]:
    """Return the company whose number is `query`, or else the companies that match it by name."""
    number = normalize_company_number(query)
    if number and page == 1:
        with suppress(CompanyNotFoundError):
            return search_by_number(reader, number)
    return search_by_name(reader, query, page)

import datetime

from duly.register.filing_text import describe_filing, describe_filing_details, is_serious_filing
from duly.register.labels import FILING_CATEGORIES, describe_term
from duly.register.parsers.fields import Json, read_link_id
from duly.register.records import Filing, FilingPage


def parse_filing(item: Json) -> Filing:
    return Filing(
        id=item["transaction_id"],
        date=datetime.date.fromisoformat(item["date"]),
        description=describe_filing(item),
        details=describe_filing_details(item),
        category=describe_term(item.get("category") or "other", FILING_CATEGORIES),
        form_type=item.get("type"),
        page_count=item.get("pages"),
        # The link's host varies, so only its ID is used, with the configured host.
        document_id=read_link_id(item, "document_metadata"),
        is_serious=is_serious_filing(item),
    )


def parse_filing_page(body: Json, next_page: int | None) -> FilingPage:
    return FilingPage(
        items=[parse_filing(item) for item in body["items"]],
        total_count=body["total_count"],
        next_page=next_page,
        is_history_available="not-available" not in body.get("filing_history_status", ""),
    )

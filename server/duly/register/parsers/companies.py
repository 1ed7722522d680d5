import datetime

from duly.register.formatting import format_address
from duly.register.labels import ACCOUNT_TYPES, COMPANY_TYPES, describe_term
from duly.register.parsers.fields import Json, read_date, read_object
from duly.register.records import (
    CompanyProfile,
    CompanySummary,
    Deadline,
    LastAccounts,
    PreviousName,
    RegisteredOffice,
    SicCode,
)
from duly.register.sic_codes import get_sic_title
from duly.register.statuses import CLOSED_STATUSES, describe_status

DEFAULT_ADDRESS_MARKER = "companies house default address"
UNSPECIFIED_ACCOUNT_TYPES = (None, "null", "no-accounts-type-available")
# Societies, investment companies, chartered bodies, charities and protected cells.
PARTIAL_DATA_PREFIXES = tuple("IP SP NP NO RS IC SI NV RC SR NR CE CS PC".split())  # noqa: SIM905


def parse_company_summary(item: Json) -> CompanySummary:
    """Parse a search item. The alphabetical search names two of its fields differently."""
    address = item.get("address") or read_object(item, "registered_office_address")
    return CompanySummary(
        number=item["company_number"],
        name=item.get("title") or item["company_name"],
        status=describe_status(item.get("company_status") or ""),
        incorporated_on=read_date(item, "date_of_creation"),
        town=address.get("locality"),
    )


def parse_registered_office(body: Json) -> RegisteredOffice | None:
    fields = read_object(body, "registered_office_address")
    address = format_address(fields)
    if not address:
        return None
    return RegisteredOffice(
        address=address,
        town=fields.get("locality"),
        is_default=DEFAULT_ADDRESS_MARKER in address.lower(),
        is_disputed=bool(body.get("registered_office_is_in_dispute")),
        is_undeliverable=bool(body.get("undeliverable_registered_office_address")),
    )


def parse_last_accounts(body: Json) -> LastAccounts | None:
    accounts = read_object(body, "accounts", "last_accounts")
    key = accounts.get("type")
    made_up_to = read_date(accounts, "period_end_on") or read_date(accounts, "made_up_to")
    if key in UNSPECIFIED_ACCOUNT_TYPES:
        return LastAccounts(type=None, made_up_to=made_up_to) if made_up_to else None
    return LastAccounts(type=describe_term(accounts["type"], ACCOUNT_TYPES), made_up_to=made_up_to)


def parse_accounts_deadline(body: Json, last_accounts: LastAccounts | None) -> Deadline | None:
    accounts = read_object(body, "accounts")
    next_accounts = read_object(accounts, "next_accounts")
    due_on = read_date(next_accounts, "due_on") or read_date(accounts, "next_due")
    if due_on is None:
        return None
    is_overdue = bool(next_accounts.get("overdue") or accounts.get("overdue"))
    return Deadline(due_on, is_overdue, last_accounts.made_up_to if last_accounts else None)


def parse_statement_deadline(body: Json) -> Deadline | None:
    statement = read_object(body, "confirmation_statement")
    due_on = read_date(statement, "next_due")
    if due_on is None:
        return None
    return Deadline(due_on, bool(statement.get("overdue")), read_date(statement, "last_made_up_to"))


def parse_previous_names(body: Json) -> list[PreviousName]:
    names = [
        PreviousName(item["name"], read_date(item, "effective_from"), read_date(item, "ceased_on"))
        for item in body.get("previous_company_names") or []
    ]
    return sorted(names, key=lambda name: name.ceased_on or datetime.date.min, reverse=True)


def parse_profile(body: Json) -> CompanyProfile:
    number = body["company_number"]
    status_key = body.get("company_status") or ""
    detail_key = body.get("company_status_detail") or ""
    last_accounts = parse_last_accounts(body)
    # The register keeps the last deadlines of a closed company, which no longer apply.
    is_closed = status_key in CLOSED_STATUSES
    return CompanyProfile(
        number=number,
        name=body["company_name"],
        status=describe_status(status_key, detail_key),
        status_key=status_key,
        status_detail_key=detail_key,
        type=describe_term(body.get("type") or "other", COMPANY_TYPES),
        incorporated_on=read_date(body, "date_of_creation"),
        ceased_on=read_date(body, "date_of_cessation"),
        registered_office=parse_registered_office(body),
        sic_codes=[SicCode(code, get_sic_title(code)) for code in body.get("sic_codes") or []],
        previous_names=parse_previous_names(body),
        accounts_deadline=None if is_closed else parse_accounts_deadline(body, last_accounts),
        confirmation_statement_deadline=None if is_closed else parse_statement_deadline(body),
        last_accounts=last_accounts,
        has_insolvency_history=bool(body.get("has_insolvency_history")),
        has_partial_data=(
            "partial_data_available" in body or number.startswith(PARTIAL_DATA_PREFIXES)
        ),
    )

import re

from duly.register.company_numbers import normalize_company_number
from duly.register.control_text import describe_control_statement, describe_nature_of_control
from duly.register.parsers.fields import Json, read_date, read_link_id, read_object
from duly.register.records import ControllingPerson, ControlPage, ControlStatement

UK_LOCATION = re.compile(
    r"\b(united kingdom|u\.?k|gb|great britain|england|(?<!south )wales|scotland"
    r"|northern ireland|companies house)\b",
    re.IGNORECASE,
)
# These issue numbers of the same form, and filers often name the UK beside them.
OTHER_REGISTER = re.compile(
    r"charit|mutual|\bfca\b|financial conduct|gibraltar|guernsey|jersey|isle of man",
    re.IGNORECASE,
)
# A number without a prefix is English or Welsh, so a bare Scottish one names another company.
JURISDICTION_PREFIXES = {"scotland": "SC", "northern ireland": "NI"}
# The full name of the state contains "Northern Ireland".
UNPREFIXED_JURISDICTION = re.compile(r"england|wales|great britain and")


def get_jurisdiction_prefix(location: str) -> str | None:
    location = location.lower()
    if UNPREFIXED_JURISDICTION.search(location):
        return None
    return next(
        (prefix for name, prefix in JURISDICTION_PREFIXES.items() if name in location), None
    )


def read_uk_company_number(identification: Json) -> str | None:
    """Return the owner's number if it is on the UK register. The fields are filers' free text."""
    country = identification.get("country_registered") or ""
    register_name = identification.get("place_registered") or ""
    location = f"{country} {register_name}"
    number = normalize_company_number(identification.get("registration_number") or "")
    is_uk = UK_LOCATION.search(country or register_name) and not OTHER_REGISTER.search(location)
    if not (number and is_uk):
        return None
    prefix = get_jurisdiction_prefix(location)
    if prefix and number.isdigit():
        return prefix + number[2:] if number.startswith("00") else None
    return number


def parse_controlling_person(item: Json) -> ControllingPerson:
    # A court can protect a person's identity, and the register then omits the name.
    name = item.get("name") or "Protected person"
    return ControllingPerson(
        id=read_link_id(item, "self") or name,
        name=name,
        is_corporate=item["kind"].startswith(("corporate-entity", "legal-person")),
        natures_of_control=[
            describe_nature_of_control(key) for key in item.get("natures_of_control") or []
        ],
        notified_on=read_date(item, "notified_on"),
        ceased_on=read_date(item, "ceased_on"),
        is_current=not (item.get("ceased_on") or item.get("ceased")),
        is_sanctioned=bool(item.get("is_sanctioned")),
        company_number=read_uk_company_number(read_object(item, "identification")),
    )


def parse_control_statement(item: Json) -> ControlStatement:
    return ControlStatement(
        text=describe_control_statement(item["statement"]),
        notified_on=read_date(item, "notified_on"),
        ceased_on=read_date(item, "ceased_on"),
    )


def parse_control_page(body: Json, next_page: int | None, statements: list[Json]) -> ControlPage:
    return ControlPage(
        items=[parse_controlling_person(item) for item in body["items"]],
        total_count=body["total_count"],
        next_page=next_page,
        statements=[parse_control_statement(item) for item in statements],
        has_exemptions="exemptions" in read_object(body, "links"),
    )

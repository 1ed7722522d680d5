import datetime

from duly.register.formatting import format_address, humanize_key
from duly.register.labels import describe_case_date, describe_case_type
from duly.register.parsers.fields import Json, read_date, read_object
from duly.register.records import CaseDate, InsolvencyCase, InsolvencyPage, Practitioner

SOLVENT_CASE_TYPE = "members-voluntary-liquidation"


def parse_practitioner(item: Json) -> Practitioner:
    return Practitioner(
        name=item["name"],
        role=humanize_key(item.get("role") or "practitioner"),
        address=format_address(read_object(item, "address")) or None,
        appointed_on=read_date(item, "appointed_on"),
        ceased_on=read_date(item, "ceased_to_act_on"),
    )


def parse_case(item: Json, index: int) -> InsolvencyCase:
    dates = [
        CaseDate(entry["type"], describe_case_date(entry["type"]), date)
        for entry in item.get("dates") or []
        if (date := read_date(entry, "date"))
    ]
    return InsolvencyCase(
        id=str(item.get("number") or index + 1),
        type=describe_case_type(item["type"]),
        is_solvent=item["type"] == SOLVENT_CASE_TYPE,
        dates=sorted(dates, key=lambda entry: entry.date),
        practitioners=[parse_practitioner(entry) for entry in item.get("practitioners") or []],
    )


def parse_insolvency(body: Json) -> InsolvencyPage:
    """Return every case, the most recently started first. The register's order is arbitrary."""
    cases = [parse_case(item, index) for index, item in enumerate(body.get("cases") or [])]
    cases.sort(
        key=lambda case: case.dates[0].date if case.dates else datetime.date.min, reverse=True
    )
    return InsolvencyPage(items=cases, total_count=len(cases), next_page=None)

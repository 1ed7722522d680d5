from duly.register.parsers.fields import Json, read_date, read_link_id, read_object
from duly.register.records import Charge, ChargePage
from duly.register.statuses import describe_charge_status

# Every charge created since April 2013 has this classification.
GENERIC_CLASSIFICATION = "A registered charge"


def get_charge_title(item: Json) -> str:
    classification: str | None = read_object(item, "classification").get("description")
    if classification and classification != GENERIC_CLASSIFICATION:
        return classification
    return f"Charge {item.get('charge_number', '')}".strip()


def parse_charge(item: Json) -> Charge:
    return Charge(
        id=read_link_id(item, "self") or str(item["charge_number"]),
        title=get_charge_title(item),
        status=describe_charge_status(item["status"]),
        created_on=read_date(item, "created_on"),
        delivered_on=read_date(item, "delivered_on"),
        satisfied_on=read_date(item, "satisfied_on"),
        persons_entitled=[person["name"] for person in item.get("persons_entitled") or []],
        particulars=read_object(item, "particulars").get("description"),
    )


def parse_charge_page(body: Json, next_page: int | None) -> ChargePage:
    items = [parse_charge(item) for item in body["items"]]
    satisfied_count = body.get(
        "satisfied_count", sum(item.status.key == "satisfied" for item in items)
    )
    return ChargePage(
        items=items,
        total_count=body["total_count"],
        next_page=next_page,
        outstanding_count=body["total_count"] - satisfied_count,
        satisfied_count=satisfied_count,
    )

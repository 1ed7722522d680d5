import hashlib
import re

from duly.register.formatting import format_person_name
from duly.register.labels import OFFICER_ROLES, describe_term
from duly.register.parsers.fields import Json, read_date, read_link_id, read_object
from duly.register.records import Appointment, AppointmentPage, Officer, OfficerPage
from duly.register.statuses import CLOSED_STATUSES, describe_status

APPOINTMENTS_LINK = re.compile(r"/officers/([^/]+)/appointments")


def read_appointment_id(item: Json) -> str:
    """Return the appointment's ID, or a stable digest for old records that have none."""
    identity = f"{item['name']}|{item['officer_role']}|{item.get('appointed_on')}"
    return read_link_id(item, "self") or hashlib.sha256(identity.encode()).hexdigest()[:27]


def parse_officer(item: Json, *, is_company_closed: bool) -> Officer:
    is_corporate = item["officer_role"].startswith("corporate-")
    link = APPOINTMENTS_LINK.search(read_object(item, "links", "officer").get("appointments", ""))
    return Officer(
        appointment_id=read_appointment_id(item),
        officer_id=link[1] if link else None,
        name=item["name"] if is_corporate else format_person_name(item["name"]),
        role=describe_term(item["officer_role"], OFFICER_ROLES),
        is_corporate=is_corporate,
        is_current=not item.get("resigned_on") and not is_company_closed,
        appointed_on=read_date(item, "appointed_on"),
        appointed_before=read_date(item, "appointed_before"),
        resigned_on=read_date(item, "resigned_on"),
        nationality=item.get("nationality"),
        occupation=item.get("occupation"),
    )


def parse_officer_page(body: Json, next_page: int | None) -> OfficerPage:
    # The register counts the officers who never resigned from a closed company as inactive.
    is_company_closed = bool(body.get("inactive_count")) and not body.get("active_count")
    items = [parse_officer(item, is_company_closed=is_company_closed) for item in body["items"]]
    return OfficerPage(
        items=items,
        total_count=body["total_count"],
        next_page=next_page,
        current_count=body.get("active_count", sum(item.is_current for item in items)),
        resigned_count=body.get("resigned_count", sum(bool(item.resigned_on) for item in items)),
    )


def parse_appointment(item: Json) -> Appointment:
    company = item["appointed_to"]
    status_key = company.get("company_status") or ""
    return Appointment(
        company_number=company["company_number"],
        company_name=company.get("company_name") or company["company_number"],
        company_status=describe_status(status_key),
        role=describe_term(item["officer_role"], OFFICER_ROLES),
        is_current=not item.get("resigned_on") and status_key not in CLOSED_STATUSES,
        appointed_on=read_date(item, "appointed_on"),
        appointed_before=read_date(item, "appointed_before"),
        resigned_on=read_date(item, "resigned_on"),
    )


def parse_appointment_page(body: Json, next_page: int | None) -> AppointmentPage:
    name = body.get("name") or ""
    return AppointmentPage(
        items=[parse_appointment(item) for item in body["items"]],
        total_count=body["total_count"],
        next_page=next_page,
        officer_name=name if body.get("is_corporate_officer") else format_person_name(name),
    )

"""What an agent does with a paid order."""

from datetime import date
from typing import Any
from uuid import UUID

from django.core.files import File
from django.db import transaction
from django.utils import timezone

from duly.accounts.models import User
from duly.core.errors import InvalidInputError
from duly.core.uploads import store_pdf
from duly.formation.application.compliance import CheckStatus, ComplianceCheck, list_warnings
from duly.formation.choices import IdStatus, NameStatus, OrderState, Step
from duly.formation.errors import StaleVersionError, UnverifiedPeopleError
from duly.formation.lookups.availability import check_name_availability
from duly.formation.models import FormationOrder, OrderPerson
from duly.formation.selectors import get_person, lock_order
from duly.formation.services.changes import save_and_publish
from duly.formation.services.files import discard_file_on_error, get_order_directory
from duly.formation.services.lifecycle import refund_order
from duly.formation.state_machine import (
    REVIEW_STATES,
    Action,
    apply_transition,
    is_everyone_verified,
    require_action,
)
from duly.monitoring.watches import follow_new_company

NAME_WARNINGS = {
    NameStatus.TAKEN: ("The name has been taken since payment", "Ask the founder for another."),
    NameStatus.NOT_CHECKED: ("The name couldn't be rechecked", "Check it before you file."),
}


def record_photo_access(*, order: FormationOrder, person_id: UUID, agent: User) -> OrderPerson:
    person = get_person(order, person_id)
    order.photo_accesses.create(person_id=person.id, agent_id=agent.id)
    return person


@transaction.atomic
def decide_identity(
    *, order_id: UUID, person_id: UUID, agent: User, version: int, id_status: str, reason: str = ""
) -> None:
    """Approve or reject a person, provided that the agent saw the person's current `version`."""
    order = lock_order(order_id)
    require_action(order, Action.DECIDE_IDENTITY)
    person = get_person(order, person_id)
    if person.version != version:
        cause = (
            f"{person.full_name}'s details or photos have changed since you opened them."
            if person.id_status == IdStatus.PENDING
            else f"An agent has already made a decision on {person.full_name}."
        )
        raise StaleVersionError(
            f"person {person.id} has version {person.version}, not {version}",
            message=f"{cause} Check again before you decide.",
        )
    if order.state == OrderState.PAID:
        apply_transition(order, Action.START_REVIEW, actor=agent)
    person.id_status = id_status
    person.id_failure_reason = reason if id_status == IdStatus.FAILED else ""
    person.version += 1
    person.save()
    order.identity_decisions.create(
        person_id=person.id,
        full_name=person.full_name,
        dob=person.dob,
        id_doc_path=person.id_doc_path,
        selfie_path=person.selfie_path,
        id_status=id_status,
        reason=reason,
        agent=agent,
    )
    save_and_publish(order)


@transaction.atomic
def request_changes(*, order_id: UUID, agent: User, version: int, reason: str) -> None:
    order = lock_current_order(order_id, Action.REQUEST_CHANGES, version)
    apply_transition(order, Action.REQUEST_CHANGES, actor=agent, reason=reason)


@transaction.atomic
def mark_filed(*, order_id: UUID, agent: User, version: int) -> None:
    order = lock_current_order(order_id, Action.MARK_FILED, version)
    if not is_everyone_verified(order):
        raise UnverifiedPeopleError(f"order {order.id} has a person who is not verified")
    apply_transition(order, Action.MARK_FILED, actor=agent)


def lock_current_order(order_id: UUID, action: Action, version: int) -> FormationOrder:
    """Lock the order for `action`, unless it was resubmitted after the agent saw `version`."""
    order = lock_order(order_id)
    require_action(order, action)
    if order.version != version:
        raise StaleVersionError(
            f"order {order.id} has version {order.version}, not {version}",
            message="This application has changed since you opened it. Check it again.",
        )
    return order


@transaction.atomic
def record_rejection(*, order_id: UUID, agent: User, reason: str) -> None:
    order = lock_order(order_id)
    apply_transition(order, Action.RECORD_REJECTION, actor=agent, reason=reason)
    refund_order(order)


def upload_certificate(
    *,
    order_id: UUID,
    agent: User,
    upload: "File[Any]",
    company_number: str,
    incorporated_on: date | None = None,
) -> None:
    path = store_pdf(upload, directory=get_order_directory(order_id))
    with discard_file_on_error(path), transaction.atomic():
        order = lock_order(order_id)
        require_action(order, Action.UPLOAD_CERTIFICATE)
        order.certificate_path = path
        order.company_number = company_number
        order.incorporated_on = incorporated_on or timezone.localdate()
        validate_incorporation(order, order.incorporated_on)
        apply_transition(order, Action.UPLOAD_CERTIFICATE, actor=agent)
        if order.user is not None:
            follow_new_company(user=order.user, number=company_number, name=order.proposed_name)


def validate_incorporation(order: FormationOrder, incorporated_on: date) -> None:
    field_errors = {}
    if FormationOrder.objects.filter(company_number=order.company_number).exists():
        field_errors["company_number"] = "Another application already has this company number."
    if not timezone.localdate(order.paid_at) <= incorporated_on <= timezone.localdate():
        field_errors["incorporated_on"] = "Enter a date between the payment and today."
    if field_errors:
        raise InvalidInputError(
            f"order {order.id} has invalid {', '.join(field_errors)}",
            message=" ".join(field_errors.values()),
            field_errors=field_errors,
        )


def list_filing_warnings(*, order: FormationOrder, agent: User) -> list[ComplianceCheck]:
    """Return the warnings of an order under review, with its name checked again."""
    if order.state not in REVIEW_STATES:
        return []
    availability = check_name_availability(order.proposed_name, client_id=str(agent.id))
    warnings = list_warnings(order)
    if texts := NAME_WARNINGS.get(availability.status):
        warnings.insert(0, ComplianceCheck(Step.NAME, CheckStatus.WARNING, *texts))
    return warnings

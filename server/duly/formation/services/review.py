"""What an agent does with a paid order."""

from datetime import date
from typing import Any
from uuid import UUID

from django.core.files import File
from django.db import IntegrityError, transaction
from django.utils import timezone

from duly.accounts.models import User
from duly.core.uploads import store_pdf
from duly.formation.application.incorporation import find_incorporation_errors
from duly.formation.choices import IdStatus, OrderState
from duly.formation.errors import InvalidFieldsError, StaleVersionError, UnverifiedPeopleError
from duly.formation.models import FormationOrder, OrderPerson
from duly.formation.selectors import get_person, lock_order
from duly.formation.services.changes import save_and_publish_order
from duly.formation.services.files import discard_file_on_error, get_order_directory
from duly.formation.services.lifecycle import refund_order
from duly.formation.state_machine import (
    Action,
    apply_transition,
    is_everyone_verified,
    require_action,
)
from duly.monitoring.watches import follow_new_company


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
    save_and_publish_order(order)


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
    """Lock the order for `action`, unless it changed after the agent saw `version`."""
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
    incorporated_on = incorporated_on or timezone.localdate()
    path = store_pdf(upload, directory=get_order_directory(order_id))
    with discard_file_on_error(order_id, path), transaction.atomic():
        order = lock_order(order_id)
        require_action(order, Action.UPLOAD_CERTIFICATE)
        errors = find_incorporation_errors(
            order, company_number=company_number, incorporated_on=incorporated_on
        )
        if field_errors := dict(errors):
            raise InvalidFieldsError(field_errors)
        order.certificate_path = path
        order.company_number = company_number
        order.incorporated_on = incorporated_on
        try:
            apply_transition(order, Action.UPLOAD_CERTIFICATE, actor=agent)
        except IntegrityError as error:
            message = "Another application already has this company number."
            raise InvalidFieldsError({"company_number": message}) from error
        if order.user is not None:
            follow_new_company(user=order.user, number=company_number, name=order.proposed_name)

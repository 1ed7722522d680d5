"""Builds a sample order in any state through the real services, without calling the register."""

import uuid
from collections.abc import Mapping, Sequence
from datetime import date
from typing import Any

from django.db import transaction
from django.utils import timezone

from dev.seed.specimens import draw_certificate, draw_id_document, draw_selfie
from duly.accounts.models import User
from duly.formation.application.statements import STATEMENT_TEXTS
from duly.formation.choices import IdStatus, NameStatus, OrderState, Package, PhotoKind
from duly.formation.models import FormationOrder
from duly.formation.services import drafts, lifecycle, payment, people, review
from duly.formation.state_machine import Action, apply_transition
from duly.payments.attempts import record_result
from duly.payments.charges import request_charge
from tests.fakes.payment_gateway import FakePaymentGateway, Outcome

CHANGE_REASON = "Please retake the ID photo so that all four corners show."
REJECTION_REASON = "The register found that the name implies a link with a public authority."
FIRST_COMPANY_NUMBER = 16_950_001


def build_address(line_1: str, town: str, postcode: str) -> dict[str, str]:
    return {
        "line_1": line_1,
        "line_2": "",
        "town": town,
        "postcode": postcode,
        "country": "United Kingdom",
    }


OFFICE = build_address("2 Kiln Yard", "Stoke-on-Trent", "ST1 4AB")
FIRST_DIRECTOR = {
    "roles": ["director", "shareholder"],
    "forenames": "Sam",
    "surname": "Okafor",
    "dob": date(1988, 9, 17),
    "nationality": "British",
    "country_of_residence": "England",
    "home_address": build_address("14 Albion Road", "Stone", "ST15 8QW"),
    "shares_held": 70,
}
SECOND_DIRECTOR = {
    **FIRST_DIRECTOR,
    "forenames": "Jo",
    "surname": "Lindqvist",
    "dob": date(1991, 5, 4),
    "nationality": "Swedish",
    "home_address": build_address("3 Mill Lane", "Leek", "ST13 5RT"),
    "shares_held": 20,
}
SHAREHOLDER = {"roles": ["shareholder"], "forenames": "Rhys", "surname": "Bevan", "shares_held": 10}


def create_sample_draft(
    *,
    user: User,
    order_id: uuid.UUID | None = None,
    package: str = Package.STANDARD,
    proposed_name: str = "Larkfield Ceramics Ltd",
    sic_codes: Sequence[str] = ("23410",),
    members: Sequence[Mapping[str, Any]] = (FIRST_DIRECTOR,),
) -> FormationOrder:
    """Return a draft that is ready to pay for."""
    order = drafts.create_draft(user=user, order_id=order_id or uuid.uuid4(), package=package)
    drafts.update_order(
        order_id=order.id,
        proposed_name=proposed_name,
        office=OFFICE,
        sic_codes=list(sic_codes),
        people=[{**member, "id": uuid.uuid4()} for member in members],
    )
    for person in order.people.filter(roles__contains=["director"]):
        assert person.dob is not None
        photos = {
            PhotoKind.ID_DOCUMENT: draw_id_document(
                person.full_name, person.dob, person.nationality
            ),
            PhotoKind.SELFIE: draw_selfie(person.full_name),
        }
        for kind, photo in photos.items():
            people.save_photo(order_id=order.id, person_id=person.id, kind=kind, upload=photo)
    drafts.confirm_statements(order_id=order.id, user=user, keys=list(STATEMENT_TEXTS))
    FormationOrder.objects.filter(id=order.id).update(name_status=NameStatus.AVAILABLE)
    order.refresh_from_db()
    return order


def advance_draft(order: FormationOrder, state: str, *, agent: User) -> None:
    """Take a complete draft to `state`, and reload it."""
    assert order.user is not None
    if state != OrderState.DRAFT:
        pay_for_draft(order)
    if state not in (OrderState.DRAFT, OrderState.PAID):
        apply_transition(order, Action.START_REVIEW, actor=None)
    match state:
        case OrderState.CHANGES_REQUESTED:
            review.request_changes(
                order_id=order.id, agent=agent, version=order.version, reason=CHANGE_REASON
            )
        case OrderState.CANCELLED:
            lifecycle.cancel_order(order_id=order.id, actor=order.user)
        case OrderState.AWAITING_REGISTER:
            file_order(order, agent)
        case OrderState.REJECTED:
            file_order(order, agent)
            review.record_rejection(order_id=order.id, agent=agent, reason=REJECTION_REASON)
        case OrderState.INCORPORATED:
            file_order(order, agent)
            incorporate_order(order, agent)
    order.refresh_from_db()


def pay_for_draft(order: FormationOrder) -> None:
    """Stop at `paid`, which a real payment passes through within one transaction."""
    gateway = FakePaymentGateway()
    gateway.set_outcome(order.id, Outcome.SUCCEED)
    attempt = payment.start_payment(
        order_id=order.id, client_key=uuid.uuid4(), amount_pence=order.amount_pence
    )
    result = request_charge(attempt, return_url=payment.get_return_url(order.id))
    with transaction.atomic():
        paid_attempt = record_result(attempt_id=attempt.id, result=result)
        assert paid_attempt is not None
        payment.mark_paid(order, paid_attempt)


def verify_people(order: FormationOrder, agent: User) -> None:
    for person in order.people.all():
        review.decide_identity(
            order_id=order.id,
            person_id=person.id,
            agent=agent,
            version=person.version,
            id_status=IdStatus.VERIFIED,
        )


def file_order(order: FormationOrder, agent: User) -> None:
    verify_people(order, agent)
    review.mark_filed(order_id=order.id, agent=agent, version=order.version)


def incorporate_order(order: FormationOrder, agent: User) -> None:
    incorporated_count = FormationOrder.objects.filter(state=OrderState.INCORPORATED).count()
    company_number = str(FIRST_COMPANY_NUMBER + incorporated_count)
    certificate = draw_certificate(order.proposed_name, company_number, timezone.localdate())
    review.upload_certificate(
        order_id=order.id, agent=agent, upload=certificate, company_number=company_number
    )

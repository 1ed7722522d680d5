"""Connects payment attempts and refunds to orders. Call these outside a transaction."""

from uuid import UUID

from django.conf import settings
from django.db import transaction
from django.utils import timezone

from duly.formation.choices import FINAL_STATES
from duly.formation.errors import PaymentUnsettledError, PriceChangedError
from duly.formation.models import FormationOrder
from duly.formation.notifications import notify_refund, publish_order_update
from duly.formation.packages import apply_package
from duly.formation.selectors import lock_order
from duly.formation.services.changes import save_and_publish_order
from duly.formation.services.readiness import require_complete_application, update_name_status
from duly.formation.state_machine import Action, apply_transition, require_action
from duly.payments.attempts import create_attempt, record_result
from duly.payments.charges import fetch_result, request_cancellation, request_charge
from duly.payments.gateway import ChargeResult
from duly.payments.models import PaymentAttempt, PaymentStatus, Refund
from duly.payments.refunds import mark_refunded, send_refund
from duly.payments.selectors import find_repeated_attempt, get_open_attempt


def get_return_url(order_id: UUID) -> str:
    return settings.PAYMENT_RETURN_URL.format(order_id=order_id)


def pay_order(*, order: FormationOrder, idempotency_key: UUID, amount_pence: int) -> None:
    """Charge for `order` at most once. `amount_pence` is the total that the founder was shown."""
    if order.state in FINAL_STATES:
        require_action(order, Action.PAY)
    # A repeat skips validation, so that a busy register cannot hide a completed charge.
    attempt = find_repeated_attempt(order_id=order.id, client_key=idempotency_key)
    if attempt is None:
        require_action(order, Action.PAY)
        update_name_status(order, refresh=True)
        attempt = start_payment(
            order_id=order.id, client_key=idempotency_key, amount_pence=amount_pence
        )
    if attempt.is_open:
        apply_charge_result(attempt, request_charge(attempt, return_url=get_return_url(order.id)))


@transaction.atomic
def start_payment(*, order_id: UUID, client_key: UUID, amount_pence: int) -> PaymentAttempt:
    """Commit the attempt, and so the gateway's idempotency key, before anything is charged."""
    order = lock_order(order_id)
    if concurrent_attempt := find_repeated_attempt(order_id=order_id, client_key=client_key):
        return concurrent_attempt
    require_action(order, Action.PAY)
    apply_package(order, order.package)
    require_complete_application(order)
    if order.amount_pence != amount_pence:
        raise PriceChangedError(f"price is {order.amount_pence}, not {amount_pence}")
    save_and_publish_order(order)
    return create_attempt(order_id=order_id, client_key=client_key, amount_pence=order.amount_pence)


def settle_attempt(attempt: PaymentAttempt) -> None:
    apply_charge_result(attempt, fetch_result(attempt))


def refresh_open_payment(*, order_id: UUID) -> None:
    if attempt := get_open_attempt(order_id):
        settle_attempt(attempt)


def cancel_open_payment(*, order_id: UUID) -> None:
    """Close the open attempt, if any. One that had already been charged pays for the order."""
    if attempt := get_open_attempt(order_id):
        apply_charge_result(attempt, request_cancellation(attempt))
    require_no_open_payment(order_id)


def require_no_open_payment(order_id: UUID) -> None:
    if get_open_attempt(order_id) is not None:
        raise PaymentUnsettledError(f"order {order_id} has an attempt with an unknown result")


@transaction.atomic
def apply_charge_result(attempt: PaymentAttempt, result: ChargeResult | None) -> None:
    # The draft of a cancelled attempt may have been deleted.
    order = FormationOrder.objects.select_for_update().filter(id=attempt.order_id).first()
    changed_attempt = record_result(attempt_id=attempt.id, result=result)
    if order is None or changed_attempt is None:
        return
    if changed_attempt.status == PaymentStatus.SUCCEEDED:
        mark_paid(order, changed_attempt)
        apply_transition(order, Action.START_REVIEW, actor=None)
    else:
        publish_order_update(order)


def mark_paid(order: FormationOrder, attempt: PaymentAttempt) -> None:
    order.payment_id = attempt.payment_id
    order.paid_at = timezone.now()
    apply_transition(order, Action.PAY, actor=order.user)


def process_refund(refund: Refund) -> None:
    if not send_refund(refund):
        return
    with transaction.atomic():
        mark_refunded(refund)
        if order := FormationOrder.objects.filter(id=refund.attempt.order_id).first():
            notify_refund(order, refund.attempt.amount_pence)

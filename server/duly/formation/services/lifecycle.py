"""The founder's resubmission and cancellation."""

from uuid import UUID

from django.db import transaction

from duly.accounts.models import User
from duly.core.background import enqueue_on_commit
from duly.formation.choices import IdStatus
from duly.formation.models import FormationOrder
from duly.formation.selectors import lock_order
from duly.formation.services.payment import cancel_open_payment, require_no_open_payment
from duly.formation.services.people import reset_verification
from duly.formation.services.readiness import require_complete_application, update_name_status
from duly.formation.state_machine import Action, apply_transition, require_action
from duly.formation.tasks import retry_pending_refunds
from duly.payments.refunds import queue_refund
from duly.payments.selectors import get_succeeded_attempt


def resubmit_order(*, order: FormationOrder) -> None:
    require_action(order, Action.RESUBMIT)
    update_name_status(order, refresh=True)
    with transaction.atomic():
        order = lock_order(order.id)
        require_action(order, Action.RESUBMIT)
        require_complete_application(order)
        for person in order.people.filter(id_status=IdStatus.FAILED):
            reset_verification(person)
        apply_transition(order, Action.RESUBMIT, actor=order.user)


def cancel_order(*, order_id: UUID, actor: User, reason: str = "") -> None:
    """Settle any open payment, cancel the order, and refund it if it was paid."""
    cancel_open_payment(order_id=order_id)
    with transaction.atomic():
        order = lock_order(order_id)
        require_no_open_payment(order_id)
        apply_transition(order, Action.CANCEL, actor=actor, reason=reason)
        refund_order(order)


def refund_order(order: FormationOrder) -> None:
    """Queue the refund of the row-locked `order`, if it was paid."""
    if attempt := get_succeeded_attempt(order.id):
        queue_refund(attempt)
        enqueue_on_commit(retry_pending_refunds)

"""Deletes an account, and decides what becomes of each of its orders."""

from django.db import models, transaction

from duly.accounts.models import SignInCode, User
from duly.chat.services import delete_conversations
from duly.core.events import revalidate_sockets
from duly.formation.choices import FINAL_STATES, ActorRole, OrderState
from duly.formation.models import FormationOrder, OrderPerson, OrderTransition
from duly.formation.services.drafts import delete_unpaid_order
from duly.formation.services.lifecycle import cancel_order
from duly.formation.services.payment import cancel_open_payment, require_no_open_payment
from duly.formation.state_machine import has_open_payment


class OrderOutcome(models.TextChoices):
    DELETE = "delete"
    # Becomes `delete` or `cancel_and_refund`, once the gateway says whether it charged.
    SETTLE_PAYMENT = "settle_payment"
    CANCEL_AND_REFUND = "cancel_and_refund"
    COMPLETE = "complete"
    RETAIN = "retain"


def get_order_outcome(order: FormationOrder) -> OrderOutcome:
    if order.paid_at is None:
        return OrderOutcome.SETTLE_PAYMENT if has_open_payment(order) else OrderOutcome.DELETE
    if order.state in FINAL_STATES:
        return OrderOutcome.RETAIN
    if order.state == OrderState.AWAITING_REGISTER:
        return OrderOutcome.COMPLETE
    return OrderOutcome.CANCEL_AND_REFUND


def delete_account(*, user: User) -> None:
    """Delete `user`, or raise `PaymentUnsettledError` with nothing removed.

    Call it outside a transaction: settling an open payment calls the gateway.
    """
    for order in user.orders.all():
        cancel_open_payment(order_id=order.id)

    with transaction.atomic():
        for order in lock_account(user):
            close_order(order, user)
        delete_conversations(founder=user)
        anonymize_orders(user)
        SignInCode.objects.filter(email=user.email).delete()
        revalidate_sockets(user_id=user.id)
        # Tokens, devices, pushes, watches and alerts cascade; the remaining orders are detached.
        User.objects.filter(id=user.id).delete()


def lock_account(user: User) -> list[FormationOrder]:
    """Lock the user's row, which blocks new rows that refer to it, and return the locked orders."""
    orders = user.orders.select_for_update().order_by("id")
    # Agents' actions lock an order before its user, so the reverse sequence could deadlock.
    list(orders.values_list("id"))
    User.objects.select_for_update().filter(id=user.id).first()
    return list(orders)


def close_order(order: FormationOrder, user: User) -> None:
    # Another device may have started a payment since the settlement.
    require_no_open_payment(order.id)
    match get_order_outcome(order):
        case OrderOutcome.DELETE:
            delete_unpaid_order(order_id=order.id)
        case OrderOutcome.CANCEL_AND_REFUND:
            cancel_order(order_id=order.id, actor=user)


def anonymize_orders(user: User) -> None:
    """Erase what identity checks and accounts do not need: contact details, codes and remarks."""
    user.orders.update(registered_email="")
    OrderPerson.objects.filter(order__user=user).update(encrypted_personal_code="")
    OrderTransition.objects.filter(order__user=user, actor_role=ActorRole.FOUNDER).update(reason="")

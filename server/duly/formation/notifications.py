"""Tells founders and agents that an order changed. Call these inside the change's transaction."""

from duly.core.events import AGENTS_GROUP, get_user_group, publish_event
from duly.formation.application.amounts import format_pence
from duly.formation.choices import OrderState
from duly.formation.models import FormationOrder
from duly.notifications.services import queue_push

# An agent's reason is left out: it can name people, and a push shows on the lock screen.
STATE_MESSAGES: dict[str, str] = {
    OrderState.IDENTITY_REVIEW: "Your application is with an agent for review.",
    OrderState.CHANGES_REQUESTED: "Your agent has asked for a change.",
    OrderState.AWAITING_REGISTER: "We've filed your application with the register.",
    OrderState.INCORPORATED: "Your company is incorporated, and your certificate is ready.",
    OrderState.REJECTED: "The register rejected your application. We're refunding you in full.",
    OrderState.CANCELLED: "Your application is cancelled. We're refunding you in full.",
}


def publish_order_update(order: FormationOrder) -> None:
    event = {"type": "order.updated", "order_id": str(order.id)}
    if order.user_id is not None:
        publish_event(group=get_user_group(order.user_id), event=event)
    if order.paid_at is not None:
        publish_event(group=AGENTS_GROUP, event=event)


def notify_state_change(order: FormationOrder) -> None:
    publish_order_update(order)
    if order.paid_at is not None and order.state in STATE_MESSAGES:
        push_to_founder(order, STATE_MESSAGES[order.state])


def notify_refund(order: FormationOrder, amount_pence: int) -> None:
    publish_order_update(order)
    push_to_founder(order, f"We've refunded {format_pence(amount_pence)} to your card.")


def push_to_founder(order: FormationOrder, body: str) -> None:
    if order.user_id is None:
        return
    queue_push(
        user_ids=[order.user_id],
        title=order.proposed_name or "Your application",
        body=body,
        data={"type": "order", "order_id": str(order.id)},
        collapse_id=f"order.{order.id}",
    )

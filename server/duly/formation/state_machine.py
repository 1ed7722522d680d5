"""Which action is allowed in which state, and where it leads."""

from dataclasses import dataclass
from enum import StrEnum

from django.utils import timezone

from duly.accounts.models import User
from duly.formation.choices import FINAL_STATES, ActorRole, IdStatus, OrderState
from duly.formation.errors import InvalidTransitionError, PaymentInProgressError
from duly.formation.models import FormationOrder, OrderTransition
from duly.formation.notifications import notify_state_change
from duly.payments.selectors import get_open_attempt


class Action(StrEnum):
    EDIT = "edit"
    ADD_PERSONAL_CODE = "add_personal_code"
    DELETE = "delete"
    PAY = "pay"
    RESUBMIT = "resubmit"
    CANCEL = "cancel"
    VIEW_CERTIFICATE = "view_certificate"
    START_REVIEW = "start_review"
    DECIDE_IDENTITY = "decide_identity"
    REQUEST_CHANGES = "request_changes"
    MARK_FILED = "mark_filed"
    RECORD_REJECTION = "record_rejection"
    UPLOAD_CERTIFICATE = "upload_certificate"


@dataclass(frozen=True)
class ActionRule:
    actor_role: ActorRole
    # Completes "…, so it can't be ___."
    participle: str
    source_states: tuple[OrderState, ...]
    target_state: OrderState | None = None


EDITABLE_STATES = (OrderState.DRAFT, OrderState.CHANGES_REQUESTED)
REVIEW_STATES = (OrderState.PAID, OrderState.IDENTITY_REVIEW)
UNFILED_STATES = (*EDITABLE_STATES, *REVIEW_STATES)

RULES = {
    Action.EDIT: ActionRule(ActorRole.FOUNDER, "changed", EDITABLE_STATES),
    Action.ADD_PERSONAL_CODE: ActionRule(ActorRole.FOUNDER, "changed", UNFILED_STATES),
    Action.DELETE: ActionRule(
        ActorRole.FOUNDER, "deleted", (OrderState.DRAFT, OrderState.CANCELLED)
    ),
    Action.PAY: ActionRule(ActorRole.FOUNDER, "paid for", (OrderState.DRAFT,), OrderState.PAID),
    Action.RESUBMIT: ActionRule(
        ActorRole.FOUNDER,
        "resubmitted",
        (OrderState.CHANGES_REQUESTED,),
        OrderState.IDENTITY_REVIEW,
    ),
    Action.CANCEL: ActionRule(ActorRole.FOUNDER, "cancelled", UNFILED_STATES, OrderState.CANCELLED),
    Action.VIEW_CERTIFICATE: ActionRule(
        ActorRole.FOUNDER, "shown with a certificate", (OrderState.INCORPORATED,)
    ),
    Action.START_REVIEW: ActionRule(
        ActorRole.SYSTEM, "sent for review", (OrderState.PAID,), OrderState.IDENTITY_REVIEW
    ),
    Action.DECIDE_IDENTITY: ActionRule(ActorRole.AGENT, "reviewed", REVIEW_STATES),
    Action.REQUEST_CHANGES: ActionRule(
        ActorRole.AGENT, "sent back for changes", REVIEW_STATES, OrderState.CHANGES_REQUESTED
    ),
    Action.MARK_FILED: ActionRule(
        ActorRole.AGENT,
        "marked as filed",
        (OrderState.IDENTITY_REVIEW,),
        OrderState.AWAITING_REGISTER,
    ),
    Action.RECORD_REJECTION: ActionRule(
        ActorRole.AGENT, "marked as rejected", (OrderState.AWAITING_REGISTER,), OrderState.REJECTED
    ),
    Action.UPLOAD_CERTIFICATE: ActionRule(
        ActorRole.AGENT,
        "given a certificate",
        (OrderState.AWAITING_REGISTER,),
        OrderState.INCORPORATED,
    ),
}
BLOCKED_BY_OPEN_PAYMENT = (Action.EDIT, Action.ADD_PERSONAL_CODE, Action.DELETE)

# Completes "This application ___".
STATE_DESCRIPTIONS: dict[str, str] = {
    OrderState.DRAFT: "is still a draft",
    OrderState.PAID: "is waiting for review",
    OrderState.IDENTITY_REVIEW: "is being reviewed",
    OrderState.CHANGES_REQUESTED: "is waiting for changes",
    OrderState.AWAITING_REGISTER: "is already with the register",
    OrderState.INCORPORATED: "is complete",
    OrderState.REJECTED: "was rejected by the register",
    OrderState.CANCELLED: "was cancelled",
}


def is_allowed_by_state(order: FormationOrder, action: Action) -> bool:
    # A paid order is a legal record, whatever became of it.
    if action == Action.DELETE and order.paid_at is not None:
        return False
    return order.state in RULES[action].source_states


def has_open_payment(order: FormationOrder) -> bool:
    return order.state == OrderState.DRAFT and get_open_attempt(order.id) is not None


def is_everyone_verified(order: FormationOrder) -> bool:
    return all(person.id_status == IdStatus.VERIFIED for person in order.people.all())


def list_role_actions(actor_role: ActorRole) -> list[Action]:
    return [action for action, rule in RULES.items() if rule.actor_role == actor_role]


def list_allowed_actions(order: FormationOrder, actor_role: ActorRole) -> list[Action]:
    blocked_actions = list(BLOCKED_BY_OPEN_PAYMENT) if has_open_payment(order) else []
    if not is_everyone_verified(order):
        blocked_actions.append(Action.MARK_FILED)
    return [
        action
        for action in list_role_actions(actor_role)
        if is_allowed_by_state(order, action) and action not in blocked_actions
    ]


def require_action(order: FormationOrder, action: Action) -> None:
    if not is_allowed_by_state(order, action):
        raise InvalidTransitionError(
            f"cannot {action} order {order.id}: state is {order.state}",
            message=f"This application {STATE_DESCRIPTIONS[order.state]}, "
            f"so it can't be {RULES[action].participle}.",
        )
    if action in BLOCKED_BY_OPEN_PAYMENT and has_open_payment(order):
        raise PaymentInProgressError(f"cannot {action} order {order.id}: an attempt is open")


def apply_transition(
    order: FormationOrder, action: Action, *, actor: User | None, reason: str = ""
) -> None:
    """Move the row-locked `order` to the target state of `action`, save it and notify."""
    require_action(order, action)
    rule = RULES[action]
    if rule.target_state is None:
        raise ValueError(f"action {action} has no target state")
    now = timezone.now()
    OrderTransition.objects.create(
        order=order,
        from_state=order.state,
        to_state=rule.target_state,
        actor=actor,
        actor_role=rule.actor_role,
        reason=reason,
        occurred_at=now,
    )
    order.state = rule.target_state
    order.state_changed_at = now
    order.version += 1
    order.save()
    if order.state in FINAL_STATES:
        # Personal codes are needed only for filing.
        order.people.update(encrypted_personal_code="")
    notify_state_change(order)

"""Creating, editing and deleting an application."""

from collections.abc import Mapping, Sequence
from contextlib import suppress
from typing import Any
from uuid import UUID

from django.db import IntegrityError, transaction

from duly.accounts.models import User
from duly.formation.application.statements import list_statements
from duly.formation.choices import NameStatus
from duly.formation.errors import InvalidFieldsError, LimitReachedError, OrderNotFoundError
from duly.formation.models import FormationOrder
from duly.formation.notifications import publish_order_update
from duly.formation.packages import apply_package
from duly.formation.rules.postcodes import InvalidPostcodeError, get_jurisdictions
from duly.formation.selectors import lock_order, select_own_orders
from duly.formation.services.changes import assign_fields, save_and_publish_order
from duly.formation.services.files import delete_order_with_files
from duly.formation.services.people import save_people
from duly.formation.state_machine import Action, require_action
from duly.payments.selectors import get_succeeded_attempt

MAX_DRAFT_COUNT = 20


@transaction.atomic
def create_draft(*, user: User, order_id: UUID, package: str) -> FormationOrder:
    """Create the draft `order_id`, or return it unchanged if `user` already has."""
    # The user's row lock makes the draft count exact under concurrent requests.
    User.objects.select_for_update(no_key=True).get(id=user.id)
    orders = select_own_orders(user)
    if existing_order := orders.filter(id=order_id).first():
        return existing_order
    if orders.filter(paid_at=None).count() >= MAX_DRAFT_COUNT:
        raise LimitReachedError(
            f"user {user.id} has {MAX_DRAFT_COUNT} unpaid orders",
            message=f"You can keep up to {MAX_DRAFT_COUNT} drafts. Delete one to start another.",
        )
    # A payment outlives its purged order, and a new order with that ID could refund it.
    if get_succeeded_attempt(order_id):
        raise OrderNotFoundError(f"order {order_id} was paid for and purged")
    order = FormationOrder(id=order_id, user=user, registered_email=user.email)
    apply_package(order, package)
    try:
        order.save(force_insert=True)
    except IntegrityError as error:
        raise OrderNotFoundError(f"order {order_id} belongs to another user") from error
    publish_order_update(order)
    return order


@transaction.atomic
def update_order(
    *, order_id: UUID, people: Sequence[Mapping[str, Any]] = (), **values: Any
) -> None:
    """Set the order's fields in `values`, and create or update each of `people` by its `id`."""
    order = lock_order(order_id)
    require_action(order, Action.EDIT)
    if values.get("package", order.package) != order.package:
        change_package(order, values["package"])
    if values.get("proposed_name", order.proposed_name) != order.proposed_name:
        order.name_status = NameStatus.NOT_CHECKED
    has_changed = assign_fields(order, values)
    if "office" in values and not values.get("jurisdiction"):
        prefill_jurisdiction(order)
    has_changed |= save_people(order, people)
    if has_changed:
        # The statements were confirmed for the previous answers.
        order.confirmations.all().delete()
    save_and_publish_order(order)


def change_package(order: FormationOrder, package: str) -> None:
    if order.paid_at is not None:
        raise InvalidFieldsError({"package": "The package can't be changed after payment."})
    apply_package(order, package)


def prefill_jurisdiction(order: FormationOrder) -> None:
    with suppress(InvalidPostcodeError):
        allowed = get_jurisdictions(order.office["postcode"])
        if order.jurisdiction not in allowed:
            order.jurisdiction = allowed[0]


@transaction.atomic
def confirm_statements(*, order_id: UUID, user: User, keys: Sequence[str]) -> None:
    """Make `keys` the confirmed statements. One confirmed earlier keeps its time."""
    order = lock_order(order_id)
    require_action(order, Action.EDIT)
    order.confirmations.exclude(key__in=keys).delete()
    for statement in list_statements(order):
        if statement.key in keys and statement.confirmed_at is None:
            order.confirmations.create(key=statement.key, text=statement.text, confirmed_by=user)
    save_and_publish_order(order)


@transaction.atomic
def delete_unpaid_order(*, order_id: UUID) -> None:
    order = lock_order(order_id)
    require_action(order, Action.DELETE)
    publish_order_update(order)
    delete_order_with_files(order=order)

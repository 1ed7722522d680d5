from uuid import UUID

from django.db.models import QuerySet

from duly.accounts.models import User
from duly.formation.errors import OrderNotFoundError, PersonNotFoundError
from duly.formation.models import FormationOrder, OrderPerson


def select_own_orders(user: User) -> QuerySet[FormationOrder]:
    return FormationOrder.objects.filter(user=user)


def select_agent_orders(agent: User) -> QuerySet[FormationOrder]:
    """Return the orders that `agent` may see: those that were paid, except the agent's own."""
    return FormationOrder.objects.filter(paid_at__isnull=False).exclude(user=agent)


def get_own_order(*, user: User, order_id: UUID) -> FormationOrder:
    return get_order(select_own_orders(user), order_id)


def get_agent_order(*, agent: User, order_id: UUID) -> FormationOrder:
    return get_order(select_agent_orders(agent), order_id)


def lock_order(order_id: UUID) -> FormationOrder:
    """Return the order under its row lock, which also guards its people and payment attempts."""
    return get_order(FormationOrder.objects.select_for_update(), order_id)


def get_order_detail(order_id: UUID) -> FormationOrder:
    orders = FormationOrder.objects.prefetch_related("people", "confirmations", "transitions")
    return get_order(orders, order_id)


def get_order(orders: QuerySet[FormationOrder], order_id: UUID) -> FormationOrder:
    order = orders.filter(id=order_id).first()
    if order is None:
        raise OrderNotFoundError(f"order {order_id} is not visible")
    return order


def get_person(order: FormationOrder, person_id: UUID) -> OrderPerson:
    person = order.people.filter(id=person_id).first()
    if person is None:
        raise PersonNotFoundError(f"order {order.id} has no person {person_id}")
    return person

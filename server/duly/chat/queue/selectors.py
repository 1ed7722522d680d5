"""The agents' work queue, which combines orders with their unread messages."""

from collections import Counter
from dataclasses import dataclass
from datetime import datetime
from typing import Any, Final
from uuid import UUID

from django.db import models
from django.db.models import Count, Min, Q, QuerySet

from duly.accounts.models import User
from duly.chat.models import ChatRole
from duly.chat.queue.positions import (
    PACKAGES_BY_PRIORITY,
    QueuePosition,
    decode_cursor,
    encode_cursor,
)
from duly.chat.selectors import count_by_order, select_unread_messages
from duly.formation.choices import OrderState, PersonRole
from duly.formation.models import FormationOrder, OrderPerson, OrderTransition
from duly.formation.rules.sensitive_words import find_sensitive_words
from duly.formation.selectors import select_agent_orders

PAGE_SIZE = 30
ORDER_COLUMNS: Final = ("id", "proposed_name", "package", "state")


class QueueSegment(models.TextChoices):
    TO_REVIEW = "to_review"
    WITH_REGISTER = "with_register"
    WITH_FOUNDER = "with_founder"


REVIEW_STATES = [OrderState.PAID, OrderState.IDENTITY_REVIEW]
SEGMENT_STATES = {
    QueueSegment.TO_REVIEW: REVIEW_STATES,
    QueueSegment.WITH_REGISTER: [OrderState.AWAITING_REGISTER],
    QueueSegment.WITH_FOUNDER: [OrderState.CHANGES_REQUESTED],
}


@dataclass(frozen=True)
class QueuedOrder:
    """The `ORDER_COLUMNS` of one order, and the start of its wait."""

    id: UUID
    proposed_name: str
    package: str
    state: str
    waiting_since: datetime

    @property
    def position(self) -> QueuePosition:
        return QueuePosition(PACKAGES_BY_PRIORITY.index(self.package), self.waiting_since, self.id)


@dataclass(frozen=True)
class QueueEntry:
    order: QueuedOrder
    director_count: int
    unread_count: int
    is_resubmitted: bool
    has_sensitive_word: bool


@dataclass(frozen=True)
class QueuePage:
    items: list[QueueEntry]
    next_cursor: str | None
    counts: dict[str, int]


def get_queue_page(agent: User, segment: QueueSegment, cursor: str | None) -> QueuePage:
    after = decode_cursor(cursor) if cursor else None
    surfaced = list_surfaced_orders(agent)
    orders = list_range_starts(agent, SEGMENT_STATES[segment], after)
    if segment == QueueSegment.TO_REVIEW:
        orders += [order for order in surfaced if after is None or order.position > after]
    orders.sort(key=lambda order: order.position)
    page = orders[:PAGE_SIZE]

    counts = count_segments(agent)
    counts[QueueSegment.TO_REVIEW] += len(surfaced)
    next_cursor = encode_cursor(page[-1].position) if len(orders) > PAGE_SIZE else None
    return QueuePage(build_entries(page), next_cursor, counts)


def list_surfaced_orders(agent: User) -> list[QueuedOrder]:
    """Return the orders that are to review only because a message from the founder is unread."""
    unread = select_unread_messages(ChatRole.AGENT)
    first_unread_times = dict(unread.values_list("order_id").annotate(Min("sent_at")))
    orders = select_agent_orders(agent).filter(id__in=list(first_unread_times))
    rows = orders.exclude(state__in=REVIEW_STATES).values_list(*ORDER_COLUMNS)
    return [
        QueuedOrder(order_id, name, package, state, first_unread_times[order_id])
        for order_id, name, package, state in rows
    ]


def list_range_starts(
    agent: User, states: list[OrderState], after: QueuePosition | None
) -> list[QueuedOrder]:
    """Return the first `PAGE_SIZE + 1` orders past `after` for each state and package.

    Each is one range of an index, so the cost does not grow with the queue, as that of one
    sorted query would.
    """
    first_range, *other_ranges = [
        select_range(select_agent_orders(agent).filter(state=state), package_index, after)
        for state in states
        for package_index in range(after.package_index if after else 0, len(PACKAGES_BY_PRIORITY))
    ]
    rows = first_range.union(*other_ranges, all=True) if other_ranges else first_range
    return [QueuedOrder(*row) for row in rows]


def select_range(
    orders: QuerySet[FormationOrder], package_index: int, after: QueuePosition | None
) -> QuerySet[Any]:
    orders = orders.filter(package=PACKAGES_BY_PRIORITY[package_index])
    if after and after.package_index == package_index:
        orders = orders.filter(
            Q(state_changed_at__gt=after.waiting_since) | Q(id__gt=after.order_id),
            state_changed_at__gte=after.waiting_since,
        )
    rows = orders.order_by("state_changed_at", "id").values_list(*ORDER_COLUMNS, "state_changed_at")
    return rows[: PAGE_SIZE + 1]


def build_entries(orders: list[QueuedOrder]) -> list[QueueEntry]:
    order_ids = [order.id for order in orders]
    unread = select_unread_messages(ChatRole.AGENT).filter(order_id__in=order_ids)
    unread_counts = count_by_order(unread)
    directors = OrderPerson.objects.filter(
        order_id__in=order_ids, roles__contains=[PersonRole.DIRECTOR]
    )
    director_counts = count_by_order(directors)
    resubmissions = OrderTransition.objects.filter(
        order_id__in=order_ids,
        from_state=OrderState.CHANGES_REQUESTED,
        to_state=OrderState.IDENTITY_REVIEW,
    )
    resubmitted_ids = set(resubmissions.values_list("order_id", flat=True))
    return [
        QueueEntry(
            order=order,
            director_count=director_counts.get(order.id, 0),
            unread_count=unread_counts.get(order.id, 0),
            is_resubmitted=order.state in REVIEW_STATES and order.id in resubmitted_ids,
            has_sensitive_word=bool(find_sensitive_words(order.proposed_name)),
        )
        for order in orders
    ]


def count_by_state(orders: QuerySet[FormationOrder]) -> Counter[str]:
    queued_states = [state for states in SEGMENT_STATES.values() for state in states]
    rows = orders.filter(state__in=queued_states).values_list("state").annotate(count=Count("*"))
    return Counter(dict(rows))


def count_segments(agent: User) -> dict[str, int]:
    # Subtracting the agent's own orders lets the large count read the state index alone.
    orders = FormationOrder.objects.all()
    state_counts = count_by_state(orders) - count_by_state(orders.filter(user=agent))
    return {
        segment.value: sum(state_counts[state] for state in states)
        for segment, states in SEGMENT_STATES.items()
    }

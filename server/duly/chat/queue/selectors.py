"""The agents' work queue, which combines orders with their unread messages."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from django.db import models
from django.db.models import Case, Count, F, OuterRef, Q, QuerySet, Subquery, When
from django.db.models.functions import Coalesce

from duly.accounts.models import User
from duly.chat.models import ChatRole
from duly.chat.selectors import count_by_order, select_unread_messages
from duly.formation.choices import OrderState, Package, PersonRole
from duly.formation.models import FormationOrder, OrderPerson, OrderTransition
from duly.formation.rules.sensitive_words import find_sensitive_words
from duly.formation.selectors import select_agent_orders

REVIEW_STATES = [OrderState.PAID, OrderState.IDENTITY_REVIEW]
# Longer than any wait, so that subtracting it sorts every Pro order before every Standard one.
PRIORITY_OFFSET = timedelta(days=36_500)


class QueueSegment(models.TextChoices):
    TO_REVIEW = "to_review"
    WITH_REGISTER = "with_register"
    WITH_FOUNDER = "with_founder"


@dataclass(frozen=True)
class QueueEntry:
    order: FormationOrder
    waiting_since: datetime
    director_count: int
    unread_count: int
    is_resubmitted: bool
    has_sensitive_word: bool


class AgentQueue:
    """The queue of one agent during one request."""

    def __init__(self, agent: User) -> None:
        self.orders = select_agent_orders(agent)
        self.unread_counts = count_by_order(select_unread_messages(ChatRole.AGENT))
        # An order in any state needs an agent while a message from its founder is unread.
        self.filters = {
            QueueSegment.TO_REVIEW: Q(state__in=REVIEW_STATES) | Q(id__in=list(self.unread_counts)),
            QueueSegment.WITH_REGISTER: Q(state=OrderState.AWAITING_REGISTER),
            QueueSegment.WITH_FOUNDER: Q(state=OrderState.CHANGES_REQUESTED),
        }

    def count_segments(self) -> dict[str, int]:
        return self.orders.filter(Q(*self.filters.values(), _connector=Q.OR)).aggregate(
            **{segment.value: Count("id", filter=query) for segment, query in self.filters.items()}
        )

    def select_segment(self, segment: QueueSegment) -> QuerySet[Any]:
        """Return the segment's orders. `sort_key` ascends from Pro and the longest wait."""
        return (
            self.orders.filter(self.filters[segment])
            .only("proposed_name", "package", "state")
            .annotate(waiting_since=build_waiting_since(segment))
            .annotate(
                sort_key=Case(
                    When(package=Package.PRO, then=F("waiting_since") - PRIORITY_OFFSET),
                    default=F("waiting_since"),
                    output_field=models.DateTimeField(),
                )
            )
        )

    def build_entries(self, orders: Sequence[Any]) -> list[QueueEntry]:
        """Describe one page of `select_segment` with a fixed number of queries."""
        director_counts = count_directors(orders)
        resubmitted_ids = get_resubmitted_ids(orders)
        return [
            QueueEntry(
                order=order,
                waiting_since=order.waiting_since,
                director_count=director_counts.get(order.id, 0),
                unread_count=self.unread_counts.get(order.id, 0),
                is_resubmitted=order.state in REVIEW_STATES and order.id in resubmitted_ids,
                has_sensitive_word=bool(find_sensitive_words(order.proposed_name)),
            )
            for order in orders
        ]


def build_waiting_since(segment: QueueSegment) -> F | Case:
    """An order that is to review only for an unread message has waited since that message."""
    if segment != QueueSegment.TO_REVIEW:
        return F("state_changed_at")
    unread = select_unread_messages(ChatRole.AGENT).filter(order=OuterRef("id")).order_by("number")
    return Case(
        When(state__in=REVIEW_STATES, then=F("state_changed_at")),
        # The message may have been read since `unread_counts` was queried.
        default=Coalesce(Subquery(unread.values("sent_at")[:1]), F("state_changed_at")),
    )


def count_directors(orders: Sequence[FormationOrder]) -> dict[UUID, int]:
    directors = OrderPerson.objects.filter(order__in=orders, roles__contains=[PersonRole.DIRECTOR])
    return dict(directors.values_list("order_id").annotate(Count("id")).order_by())


def get_resubmitted_ids(orders: Sequence[FormationOrder]) -> set[UUID]:
    resubmissions = OrderTransition.objects.filter(
        order__in=orders,
        from_state=OrderState.CHANGES_REQUESTED,
        to_state=OrderState.IDENTITY_REVIEW,
    )
    return set(resubmissions.values_list("order_id", flat=True))

from datetime import datetime, timedelta
from itertools import cycle

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext
from django.utils import timezone

from duly.chat.models import ChatRole
from duly.chat.queue import selectors
from duly.formation.choices import ActorRole, OrderState, Package, PersonRole
from tests.chat.factories import MessageFactory
from tests.formation.factories import OrderFactory, PersonFactory


def create_waiting_order(minutes, state=OrderState.IDENTITY_REVIEW, **fields):
    state_changed_at = timezone.now() - timedelta(minutes=minutes)
    return OrderFactory(state=state, state_changed_at=state_changed_at, **fields)


def get_queue(client, **query):
    return client.get("/agent/orders", query).json()


def get_all_ids(client, **query):
    page = get_queue(client, **query)
    ids = [item["id"] for item in page["items"]]
    if page["next_cursor"]:
        ids += get_all_ids(client, **query | {"cursor": page["next_cursor"]})
    return ids


def test_queue_requires_the_agent_role(user_client):
    assert user_client.get("/agent/orders").status_code == 403


@pytest.mark.parametrize(
    ("segment", "expected_states"),
    [
        ("to_review", {"paid", "identity_review"}),
        ("with_register", {"awaiting_register"}),
        ("with_founder", {"changes_requested"}),
    ],
)
def test_segment_lists_its_states(agent_client, segment, expected_states):
    for state in OrderState:
        OrderFactory(state=state)

    page = get_queue(agent_client, segment=segment)

    assert {item["state"] for item in page["items"]} == expected_states
    assert page["counts"] == {"to_review": 2, "with_register": 1, "with_founder": 1}


def test_queue_omits_the_own_order_of_the_agent(agent_client, agent):
    MessageFactory(order=OrderFactory(user=agent, state=OrderState.IDENTITY_REVIEW))

    page = get_queue(agent_client)

    assert (page["items"], page["counts"]["to_review"]) == ([], 0)


@pytest.mark.parametrize("segment", ["to_review", "with_register"])
def test_pages_run_from_pro_and_the_longest_wait(agent_client, monkeypatch, segment):
    monkeypatch.setattr(selectors, "PAGE_SIZE", 2)
    states = cycle(selectors.SEGMENT_STATES[segment])
    expected_ids = [
        str(create_waiting_order(minutes, next(states), package=package).id)
        for package, waits in [(Package.PRO, [30, 20, 10]), (Package.STANDARD, [9000, 500, 15, 2])]
        for minutes in waits
    ]

    assert get_all_ids(agent_client, segment=segment) == expected_ids


def test_pages_list_orders_with_equal_waits_once(agent_client, monkeypatch):
    monkeypatch.setattr(selectors, "PAGE_SIZE", 2)
    time = timezone.now()
    orders = OrderFactory.create_batch(3, state=OrderState.PAID, state_changed_at=time)
    for order in OrderFactory.create_batch(3, state=OrderState.INCORPORATED):
        MessageFactory.create_batch(2, order=order, sent_at=time)
        orders.append(order)

    assert get_all_ids(agent_client) == sorted(str(order.id) for order in orders)
    assert get_queue(agent_client)["counts"]["to_review"] == 6


@pytest.mark.parametrize("state", [OrderState.CHANGES_REQUESTED, OrderState.INCORPORATED])
def test_order_surfaces_from_the_time_that_the_founder_writes(agent_client, state):
    message = MessageFactory(order=create_waiting_order(9000, state))

    [entry] = get_queue(agent_client)["items"]

    assert datetime.fromisoformat(entry["waiting_since"]) == message.sent_at


def test_read_message_does_not_surface_an_order(agent_client):
    MessageFactory(order=OrderFactory(state=OrderState.CHANGES_REQUESTED), read_at=timezone.now())

    assert get_queue(agent_client)["items"] == []


def test_entry_summarises_the_order(agent_client):
    order = create_waiting_order(25, package=Package.PRO, proposed_name="Ridgeway Trust Ltd")
    PersonFactory.create_batch(2, order=order, roles=[PersonRole.DIRECTOR])
    PersonFactory(order=order, roles=[PersonRole.SHAREHOLDER])
    MessageFactory.create_batch(3, order=order)
    MessageFactory(order=order, sender_role=ChatRole.AGENT)
    order.transitions.create(
        from_state=OrderState.CHANGES_REQUESTED,
        to_state=OrderState.IDENTITY_REVIEW,
        actor_role=ActorRole.FOUNDER,
    )

    [entry] = get_queue(agent_client)["items"]

    assert datetime.fromisoformat(entry.pop("waiting_since")) == order.state_changed_at
    assert entry == {
        "id": str(order.id),
        "proposed_name": "Ridgeway Trust Ltd",
        "package": "pro",
        "state": "identity_review",
        "director_count": 2,
        "unread_count": 3,
        "is_resubmitted": True,
        "has_sensitive_word": True,
    }


def test_query_count_does_not_grow_with_the_queue(agent_client):
    def count_queries_after_adding(order_count):
        for order in OrderFactory.create_batch(order_count, state=OrderState.PAID):
            MessageFactory(order=order)
        with CaptureQueriesContext(connection) as queries:
            get_queue(agent_client)
        return len(queries)

    assert count_queries_after_adding(1) == count_queries_after_adding(20)


def test_invalid_cursor_is_refused(agent_client):
    assert agent_client.get("/agent/orders", {"cursor": "x"}).status_code == 400

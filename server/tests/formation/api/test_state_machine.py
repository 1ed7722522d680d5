import threading
from concurrent.futures import ThreadPoolExecutor

import pytest
from django.db import connection

from dev.seed.sample_orders import verify_people
from duly.formation import state_machine
from duly.formation.choices import OrderState
from tests.formation.api.client import AgentApi, FounderApi
from tests.support import wait_until

UNFILED_STATES = ["draft", "paid", "identity_review", "changes_requested"]

# Action: {state in which it is allowed: state afterwards}. Every other pair is refused.
FOUNDER_ACTIONS = {
    "edit": {"draft": "draft", "changes_requested": "changes_requested"},
    "add_personal_code": {state: state for state in UNFILED_STATES},
    "pay": {"draft": "identity_review"},
    "resubmit": {"changes_requested": "identity_review"},
    "cancel": dict.fromkeys(UNFILED_STATES, "cancelled"),
    "delete": {"draft": None},
    "view_certificate": {"incorporated": "incorporated"},
}
AGENT_ACTIONS = {
    "decide_identity": {"paid": "identity_review", "identity_review": "identity_review"},
    "request_changes": {"paid": "changes_requested", "identity_review": "changes_requested"},
    "mark_filed": {"identity_review": "awaiting_register"},
    "record_rejection": {"awaiting_register": "rejected"},
    "upload_certificate": {"awaiting_register": "incorporated"},
}
ACTIONS = FOUNDER_ACTIONS | AGENT_ACTIONS
ALLOWED_PAIRS = [(state, action) for action, targets in ACTIONS.items() for state in targets]
# A repeated Pay reports the payment that was made, and is tested on its own.
REPEATED_PAY_PAIRS = [(state, "pay") for state in [*UNFILED_STATES[1:], "awaiting_register"]]
REFUSED_PAIRS = [
    (state, action)
    for state in OrderState.values
    for action in ACTIONS
    if (state, action) not in ALLOWED_PAIRS + REPEATED_PAY_PAIRS
]


@pytest.fixture
def create_verified_order(create_order, agent):
    def create(state):
        order = create_order(state)
        if state == "identity_review":
            verify_people(order, agent)
        return order

    return create


@pytest.fixture
def perform_action(user_client, agent_client):
    def perform(order, action):
        is_founder_action = action in FOUNDER_ACTIONS
        api = FounderApi(user_client, order) if is_founder_action else AgentApi(agent_client, order)
        return getattr(api, action)()

    return perform


def get_state(order):
    return type(order).objects.filter(id=order.id).values_list("state", flat=True).first()


def count_blocked_sessions():
    with connection.cursor() as cursor:
        cursor.execute(
            "SELECT count(*) FROM pg_stat_activity"
            " WHERE wait_event_type = 'Lock' AND datname = current_database()"
        )
        return cursor.fetchone()[0]


@pytest.mark.parametrize(("state", "action"), ALLOWED_PAIRS)
def test_allowed_action_reaches_its_state(create_verified_order, perform_action, state, action):
    order = create_verified_order(state)

    response = perform_action(order, action)

    assert response.status_code in (200, 204)
    assert get_state(order) == ACTIONS[action][state]


@pytest.mark.parametrize(("state", "action"), REFUSED_PAIRS)
def test_refused_action_keeps_the_state(create_verified_order, perform_action, state, action):
    order = create_verified_order(state)
    is_hidden = state == "draft" and action in AGENT_ACTIONS

    response = perform_action(order, action)

    assert response.json()["code"] == ("not_found" if is_hidden else "invalid_transition")
    assert get_state(order) == state


@pytest.mark.parametrize(("state", "action"), REPEATED_PAY_PAIRS)
def test_paying_again_changes_nothing(create_order, perform_action, gateway, state, action):
    order = create_order(state)

    assert perform_action(order, action).json()["state"] == state
    assert len(gateway.get_charges(order.id)) == 1


@pytest.mark.parametrize("state", OrderState.values)
def test_orders_list_their_allowed_actions(create_verified_order, user_client, agent_client, state):
    order = create_verified_order(state)

    founder_actions = FounderApi(user_client, order).get_order()["allowed_actions"]
    agent_actions = AgentApi(agent_client, order).get_order().json().get("allowed_actions", [])

    expected_actions = {action for action, targets in ACTIONS.items() if state in targets}
    assert {*founder_actions, *agent_actions} == expected_actions


def test_refusal_explains_the_state(create_order, perform_action):
    response = perform_action(create_order("awaiting_register"), "cancel")

    assert response.json()["message"] == (
        "This application is already with the register, so it can't be cancelled."
    )


def test_transition_records_who_and_why(create_order, agent_client, agent):
    order = create_order("identity_review")

    AgentApi(agent_client, order).request_changes("Retake the selfie.")

    transition = order.transitions.last()
    assert (transition.from_state, transition.actor, transition.reason) == (
        "identity_review",
        agent,
        "Retake the selfie.",
    )


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize(
    ("first_action", "second_action", "expected_state", "refund_count"),
    [("cancel", "mark_filed", "cancelled", 1), ("mark_filed", "cancel", "awaiting_register", 0)],
)
def test_cancel_racing_with_mark_filed_has_one_winner(
    create_verified_order,
    perform_action,
    gateway,
    monkeypatch,
    first_action,
    second_action,
    expected_state,
    refund_count,
):
    order = create_verified_order("identity_review")
    is_paused, may_commit = threading.Event(), threading.Event()

    def pause_before_commit(changed_order):
        is_paused.set()
        may_commit.wait(timeout=30)

    def perform_in_thread(action):
        try:
            return perform_action(order, action).status_code
        finally:
            connection.close()

    monkeypatch.setattr(state_machine, "notify_state_change", pause_before_commit)

    with ThreadPoolExecutor(2) as executor:
        first_status = executor.submit(perform_in_thread, first_action)
        wait_until(is_paused.is_set)
        second_status = executor.submit(perform_in_thread, second_action)
        wait_until(lambda: count_blocked_sessions() == 1)
        may_commit.set()

    assert (first_status.result(), second_status.result()) == (200, 409)
    assert (get_state(order), len(gateway.get_refunds(order.id))) == (expected_state, refund_count)

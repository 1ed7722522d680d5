import pytest

from duly.core import events
from duly.core.events import AGENTS_GROUP, get_user_group
from duly.formation.tasks import retry_pending_refunds
from duly.notifications.tasks import send_pending_pushes
from tests.formation.api.client import AgentApi
from tests.notifications.factories import DeviceFactory


@pytest.fixture
def get_last_push(user, push_sender):
    DeviceFactory(user=user)

    def get_push():
        send_pending_pushes()
        return push_sender.get_pushes()[-1]

    return get_push


@pytest.fixture
def published_events(monkeypatch):
    """Collect `(group, event)` for each WebSocket event."""
    published = []
    monkeypatch.setattr(
        events, "send_on_commit", lambda group, message: published.append((group, message["event"]))
    )
    return published


@pytest.mark.parametrize(
    ("state", "expected_text"),
    [
        ("identity_review", "with an agent"),
        ("changes_requested", "asked for a change"),
        ("awaiting_register", "filed your application"),
        ("incorporated", "certificate is ready"),
        ("rejected", "register rejected"),
        ("cancelled", "is cancelled"),
    ],
)
def test_state_change_is_pushed_to_the_founder(get_last_push, create_order, state, expected_text):
    order = create_order(state)

    push = get_last_push()

    assert expected_text in push.body
    assert push.data == {"type": "order", "order_id": str(order.id)}


def test_refund_is_pushed_to_the_founder(get_last_push, create_order):
    create_order("cancelled")

    retry_pending_refunds()

    assert get_last_push().body == "We've refunded £118.00 to your card."


def test_agents_decision_is_published_to_founder_and_agents(
    create_order, agent_client, user, published_events
):
    order = create_order("identity_review")
    published_events.clear()

    AgentApi(agent_client, order).decide_identity()

    event = {"type": "order.updated", "order_id": str(order.id)}
    assert published_events == [(get_user_group(user.id), event), (AGENTS_GROUP, event)]


def test_draft_edit_is_published_to_the_founder_only(founder, user, published_events):
    founder.edit(nominal_value="2")

    assert [group for group, _ in published_events] == [get_user_group(user.id)]

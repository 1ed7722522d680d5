import uuid

import pytest
from django.utils import timezone

from duly.chat.models import ChatMessage, ChatRole
from duly.core.tasks import delete_pending_files
from duly.formation.choices import OrderState
from tests.accounts.factories import UserFactory
from tests.chat.factories import MessageFactory
from tests.core.files import create_upload, encode_image
from tests.formation.factories import OrderFactory
from tests.support import create_client


def post_image(client, order, content=None, **fields):
    form = {"id": uuid.uuid4(), "image": create_upload(content or encode_image()), **fields}
    return client.post(f"/orders/{order.id}/messages", form, format="multipart")


@pytest.mark.parametrize(
    ("query", "expected_numbers"),
    [
        ({}, [5, 6, 7]),
        ({"before": 5}, [2, 3, 4]),
        ({"before": 2}, [1]),
        ({"after": 0}, [1, 2, 3]),
        ({"after": 5}, [6, 7]),
        ({"after": 7}, []),
    ],
    ids=str,
)
def test_history_is_paged_by_number(user_client, order, settings, query, expected_numbers):
    settings.CHAT_PAGE_SIZE = 3
    MessageFactory.create_batch(7, order=order)

    items = user_client.get(f"/orders/{order.id}/messages", query).json()["items"]

    assert [item["number"] for item in items] == expected_numbers


@pytest.mark.parametrize("value", ["x", -1, 2**63])
def test_history_rejects_an_invalid_number(user_client, order, value):
    assert user_client.get(f"/orders/{order.id}/messages", {"after": value}).status_code == 400


def test_history_describes_the_conversation(agent_client, order):
    MessageFactory(order=order, read_at=timezone.now())
    MessageFactory(order=order)

    assert agent_client.get(f"/orders/{order.id}/messages").json()["conversation"] == {
        "order_id": str(order.id),
        "company_name": "Larkfield Ceramics Ltd",
        "role": "agent",
        "is_closed": False,
        "last_number": 2,
        "founder_read_number": 2,
        "agent_read_number": 1,
    }


def test_history_query_count_is_constant(user_client, order, django_assert_max_num_queries):
    MessageFactory.create_batch(50, order=order)

    with django_assert_max_num_queries(6):
        assert len(user_client.get(f"/orders/{order.id}/messages").json()["items"]) == 50


def test_another_user_cannot_reach_the_chat(user_client, order):
    message_id = post_image(user_client, order).json()["id"]
    client = create_client(UserFactory())

    responses = [
        client.get(f"/orders/{order.id}/messages"),
        client.get(f"/orders/{order.id}/messages/{message_id}/image"),
        post_image(client, order),
    ]

    assert [response.status_code for response in responses] == [404, 404, 404]


def test_agent_cannot_read_an_unpaid_draft(agent_client):
    draft = OrderFactory(state=OrderState.DRAFT)

    assert agent_client.get(f"/orders/{draft.id}/messages").status_code == 404


def test_image_message_has_its_caption_and_dimensions(user_client, order):
    message = post_image(user_client, order, body="Like this?").json()

    assert (message["body"], message["image"]) == ("Like this?", {"width": 40, "height": 30})


def test_image_is_served_to_the_other_side_by_a_signed_link(
    user_client, agent_client, anonymous_client, order
):
    message_id = post_image(user_client, order).json()["id"]

    url = agent_client.get(f"/orders/{order.id}/messages/{message_id}/image").json()["url"]

    assert anonymous_client.get(url).getvalue().startswith(b"\xff\xd8")


def test_image_of_another_chat_is_not_reachable_through_an_own_order(user_client, order):
    other_order = OrderFactory(state=OrderState.PAID)
    message = MessageFactory(order=other_order, image_path="chat/other.jpg")

    assert user_client.get(f"/orders/{order.id}/messages/{message.id}/image").status_code == 404


def test_resent_image_leaves_one_message_and_one_file(user_client, order, storage_directory):
    message_id = uuid.uuid4()

    responses = [post_image(user_client, order, id=message_id).json() for _ in range(2)]
    delete_pending_files()

    assert responses[0] == responses[1]
    stored_paths = [
        path.relative_to(storage_directory) for path in storage_directory.rglob("*.jpg")
    ]
    assert [str(path) for path in stored_paths] == [ChatMessage.objects.get().image_path]


def test_file_that_is_not_an_image_is_rejected(user_client, order):
    assert post_image(user_client, order, b"text").json()["code"] == "invalid_image"
    assert not ChatMessage.objects.exists()


def test_unread_counts_of_a_founder_cover_agent_messages_on_own_orders(user_client, order):
    MessageFactory(order=order, sender_role=ChatRole.AGENT, read_at=timezone.now())
    MessageFactory.create_batch(2, order=order, sender_role=ChatRole.AGENT)
    MessageFactory(order=order)
    MessageFactory(order=OrderFactory(state=OrderState.PAID), sender_role=ChatRole.AGENT)

    assert user_client.get("/unread-counts").json() == [
        {"order_id": str(order.id), "unread_count": 2}
    ]


def test_unread_counts_of_an_agent_cover_founder_messages_of_others(agent_client, agent, order):
    MessageFactory(order=order)
    MessageFactory(order=order, sender_role=ChatRole.AGENT)
    MessageFactory(order=OrderFactory(user=agent, state=OrderState.PAID))

    assert agent_client.get("/unread-counts").json() == [
        {"order_id": str(order.id), "unread_count": 1}
    ]

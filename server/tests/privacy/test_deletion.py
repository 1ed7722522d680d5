import uuid

import pytest
from django.apps import apps
from django.utils import timezone

from dev.seed.sample_orders import incorporate_order
from duly.accounts.models import User
from duly.accounts.sign_in import create_session
from duly.chat.models import ChatMessage, ChatRole
from duly.core.storage import save_file
from duly.formation.models import FormationOrder
from duly.formation.services.payment import get_return_url, start_payment
from duly.formation.tasks import retry_pending_refunds
from duly.monitoring.models import AlertDelivery, ChangeEvent, Watch, WatchedCompany
from duly.notifications.models import Device
from duly.payments.charges import request_charge
from tests.accounts.support import post_code_request
from tests.chat.factories import MessageFactory
from tests.formation.factories import create_complete_draft, create_order_in_state
from tests.notifications.factories import DeviceFactory
from tests.privacy.support import list_stored_files
from tests.support import create_client, run_concurrently

# Refunds and file deletions run after the commit.
pytestmark = pytest.mark.django_db(transaction=True)


def create_order_with_open_payment(user, gateway, outcome):
    order = create_complete_draft(user)
    gateway.set_outcome(order.id, outcome)
    attempt = start_payment(order_id=order.id, client_key=uuid.uuid4(), amount_pence=11_800)
    request_charge(attempt, return_url=get_return_url(order.id))
    return order


def create_watch_with_alert(user):
    company, _ = WatchedCompany.objects.get_or_create(number="08412207")
    Watch.objects.create(user=user, company=company)
    event = ChangeEvent.objects.create(snapshot_version=uuid.uuid4(), occurred_at=timezone.now())
    AlertDelivery.objects.create(
        user=user, event=event, detected_at=event.detected_at, push_due_at=event.detected_at
    )


def dump_database():
    return str([list(model.objects.values()) for model in apps.get_models()])


def test_deletion_revokes_every_token(user, user_client):
    other_device = create_client(user)

    assert user_client.delete("/me").status_code == 204
    assert user_client.get("/me").status_code == 401
    assert other_device.get("/me").status_code == 401


def test_deletion_removes_only_own_watches_alerts_and_devices(user, agent, user_client):
    for owner in (user, agent):
        create_watch_with_alert(owner)
        DeviceFactory(user=owner)

    user_client.delete("/me")

    assert [model.objects.get().user for model in (Watch, AlertDelivery, Device)] == [agent] * 3


def test_deletion_removes_unpaid_draft_with_its_photos(user, user_client, storage_directory):
    create_complete_draft(user)
    assert len(list_stored_files(storage_directory)) == 2

    user_client.delete("/me")

    assert not FormationOrder.objects.exists()
    assert list_stored_files(storage_directory) == set()


def test_deletion_removes_chat_with_its_images(user, user_client, storage_directory):
    order = create_order_in_state("incorporated", user)
    image_path = save_file(b"image", directory="chat", extension="jpg")
    MessageFactory(order=order, image_path=image_path)
    MessageFactory(order=order, sender_role=ChatRole.AGENT)

    user_client.delete("/me")

    assert not ChatMessage.objects.exists()
    assert image_path not in list_stored_files(storage_directory)


@pytest.mark.parametrize(
    ("state", "expected_outcome", "expected_state", "expected_refund_count"),
    [
        ("paid", "cancel_and_refund", "cancelled", 1),
        ("identity_review", "cancel_and_refund", "cancelled", 1),
        ("changes_requested", "cancel_and_refund", "cancelled", 1),
        ("awaiting_register", "complete", "awaiting_register", 0),
        ("incorporated", "retain", "incorporated", 0),
        ("rejected", "retain", "rejected", 1),
        ("cancelled", "retain", "cancelled", 1),
    ],
)
def test_paid_order_is_detached_as_the_preview_says(
    user, user_client, gateway, state, expected_outcome, expected_state, expected_refund_count
):
    order = create_order_in_state(state, user)
    [previewed_order] = user_client.get("/me/deletion-preview").json()["orders"]

    user_client.delete("/me")

    order.refresh_from_db()
    assert previewed_order["outcome"] == expected_outcome
    assert (order.state, order.user) == (expected_state, None)
    assert len(gateway.get_refunds(order.id)) == expected_refund_count


def test_preview_lists_only_own_orders(user, user_client, gateway):
    create_complete_draft()
    create_complete_draft(user)
    create_order_with_open_payment(user, gateway, "require_action")

    preview = user_client.get("/me/deletion-preview").json()

    assert [order["outcome"] for order in preview["orders"]] == ["settle_payment", "delete"]
    assert preview["record_retention_years"] == 7


def test_identity_evidence_and_certificate_are_kept(user, user_client, storage_directory):
    order = create_order_in_state("incorporated", user)
    files_before = list_stored_files(storage_directory)

    user_client.delete("/me")

    assert len(files_before) == 3
    assert list_stored_files(storage_directory) == files_before
    assert order.identity_decisions.get().full_name == "Sam Okafor"


def test_no_row_holds_the_email_or_user_id_afterwards(user, user_client):
    post_code_request(user.email)
    create_order_in_state("identity_review", user)
    create_order_in_state("awaiting_register", user)

    user_client.delete("/me")

    assert user.email not in dump_database()
    assert str(user.id) not in dump_database()


def test_personal_codes_and_founder_remarks_are_erased(user, user_client):
    order = create_order_in_state("awaiting_register", user)
    order.people.update(encrypted_personal_code="ciphertext")
    order.transitions.filter(actor_role="founder").update(reason="Call me on 07700 900123")

    user_client.delete("/me")

    assert order.people.get().encrypted_personal_code == ""
    assert "07700" not in dump_database()


def test_agent_completes_filed_order_after_deletion(user, user_client, agent):
    order = create_order_in_state("awaiting_register", user)
    user_client.delete("/me")

    incorporate_order(order, agent)

    order.refresh_from_db()
    assert order.state == "incorporated"


def test_open_payment_that_charged_is_refunded(user, user_client, gateway):
    order = create_order_with_open_payment(user, gateway, "timeout_after_charge")

    user_client.delete("/me")

    order.refresh_from_db()
    assert (order.state, len(gateway.get_refunds(order.id))) == ("cancelled", 1)


def test_open_payment_that_did_not_charge_is_deleted_as_a_draft(user, user_client, gateway):
    order = create_order_with_open_payment(user, gateway, "require_action")

    user_client.delete("/me")

    assert not FormationOrder.objects.exists()
    assert gateway.get_charges(order.id) == []


def test_nothing_is_removed_while_a_payment_cannot_be_settled(user, user_client, gateway):
    create_order_in_state("identity_review", user)
    create_order_with_open_payment(user, gateway, "timeout_after_charge")
    gateway.set_unreachable(True)

    response = user_client.delete("/me")

    assert (response.status_code, response.json()["code"]) == (409, "payment_unsettled")
    assert sorted(user.orders.values_list("state", flat=True)) == ["draft", "identity_review"]


def test_refund_that_fails_is_retried_after_deletion(user, user_client, gateway, time_machine):
    order = create_order_in_state("identity_review", user)
    gateway.set_unreachable(True)
    assert user_client.delete("/me").status_code == 204
    assert gateway.get_refunds(order.id) == []
    gateway.set_unreachable(False)
    time_machine.move_to(timezone.now().timestamp() + 3600)

    retry_pending_refunds()

    assert len(gateway.get_refunds(order.id)) == 1


def test_parallel_deletions_refund_once(user, gateway):
    order = create_order_in_state("identity_review", user)
    clients = [create_client(user), create_client(user)]

    responses = run_concurrently([lambda client=client: client.delete("/me") for client in clients])

    assert {response.status_code for response in responses} <= {204, 401}
    assert not User.objects.filter(id=user.id).exists()
    assert len(gateway.get_refunds(order.id)) == 1


def test_signing_up_again_shows_none_of_the_old_data(user, user_client):
    order = create_order_in_state("incorporated", user)
    user_client.delete("/me")

    new_client = create_client(create_session(user.email).user)

    assert new_client.get("/orders").json()["items"] == []
    assert new_client.get(f"/orders/{order.id}").status_code == 404
    assert new_client.get("/watches").json()["items"] == []


def test_deleting_an_agent_keeps_founders_orders_and_chat(agent, agent_client):
    order = create_order_in_state("awaiting_register", agent=agent)
    MessageFactory(order=order, sender_role=ChatRole.AGENT, sender=agent)

    agent_client.delete("/me")

    assert order.messages.get().sender is None
    assert order.identity_decisions.get().id_status == "verified"

import uuid

import pytest

from duly.payments.gateway import ChargeStatus
from duly.payments.models import PaymentAttempt
from tests.fakes.payment_gateway import FakePaymentGateway
from tests.formation.api.client import FounderApi, get_payment_result
from tests.support import create_client, run_concurrently


def test_successful_payment_moves_the_order_through_paid_to_identity_review(founder):
    order = founder.pay().json()

    assert get_payment_result(order) == ("identity_review", "succeeded")
    assert [entry["state"] for entry in order["timeline"]] == ["paid", "identity_review"]


def test_payment_charges_the_servers_price(founder, draft, gateway):
    founder.pay()

    assert [charge["amount_pence"] for charge in gateway.get_charges(draft.id)] == [11_800]


def test_total_that_differs_from_the_price_is_not_charged(founder, draft, gateway):
    assert founder.pay(amount_pence=1).json()["code"] == "price_changed"
    assert gateway.get_charges(draft.id) == []


def test_incomplete_application_is_refused_with_its_step(founder, draft):
    draft.people.update(selfie_path="")

    assert founder.pay().json() == {
        "code": "incomplete_application",
        "message": "Sam Okafor: Add a selfie.",
        "field_errors": {"identity": "Add a selfie."},
    }


def test_unconfirmed_statement_blocks_payment(founder):
    founder.confirm_statements(["lawful_purpose"])

    assert list(founder.pay().json()["field_errors"]) == ["review"]


def test_name_taken_since_the_last_check_blocks_payment(founder, register):
    founder.check_name()
    register.add_company("16000001", "LARKFIELD CERAMICS LIMITED")

    assert list(founder.pay().json()["field_errors"]) == ["name"]


def test_name_that_cannot_be_checked_blocks_payment(founder, register):
    register.stop()

    assert founder.pay().json()["code"] == "name_not_checked"


def test_attempt_is_stored_before_the_charge(founder, monkeypatch):
    stored_keys = []
    charge = FakePaymentGateway.charge

    def record_stored_keys(self, **arguments):
        stored_keys.extend(PaymentAttempt.objects.filter(id=arguments["idempotency_key"]))
        return charge(self, **arguments)

    monkeypatch.setattr(FakePaymentGateway, "charge", record_stored_keys)

    founder.pay()

    assert len(stored_keys) == 1


def test_decline_leaves_an_editable_draft(founder, draft, gateway):
    gateway.set_outcome(draft.id, "decline")

    order = founder.pay().json()

    assert get_payment_result(order) == ("draft", "declined")
    assert "edit" in order["allowed_actions"]


@pytest.mark.parametrize(("is_same_key", "status"), [(True, "declined"), (False, "succeeded")])
def test_only_a_new_key_pays_after_a_decline(founder, draft, gateway, is_same_key, status):
    key = uuid.uuid4()
    gateway.set_outcome(draft.id, "decline")
    founder.pay(key)
    gateway.set_outcome(draft.id, "succeed")

    order = founder.pay(key if is_same_key else uuid.uuid4()).json()

    assert order["payment"]["status"] == status


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize("is_same_key", [True, False])
def test_ten_concurrent_requests_charge_once(user, draft, gateway, is_same_key):
    key = uuid.uuid4() if is_same_key else None
    founders = [FounderApi(create_client(user), draft) for _ in range(10)]

    run_concurrently([lambda founder=founder: founder.pay(key) for founder in founders])

    assert len(gateway.get_charges(draft.id)) == 1
    assert [item.to_state for item in draft.transitions.all()] == ["paid", "identity_review"]


@pytest.mark.parametrize("outcome", ["timeout_before_charge", "timeout_after_charge"])
@pytest.mark.parametrize("is_same_key", [True, False])
def test_timeout_then_retry_charges_once(founder, draft, gateway, outcome, is_same_key):
    key = uuid.uuid4()
    gateway.set_outcome(draft.id, outcome)
    assert get_payment_result(founder.pay(key).json()) == ("draft", "pending")
    gateway.set_outcome(draft.id, "succeed")

    order = founder.pay(key if is_same_key else uuid.uuid4()).json()

    assert get_payment_result(order) == ("identity_review", "succeeded")
    assert len(gateway.get_charges(draft.id)) == 1


def test_retry_finds_a_completed_charge_while_the_register_is_down(founder, gateway, register):
    gateway.set_default_outcome("timeout_after_charge")
    founder.pay()
    register.stop()

    assert founder.pay().json()["state"] == "identity_review"


@pytest.mark.parametrize(
    "action",
    [
        "edit",
        "save_person",
        "remove_person",
        "upload_photo",
        "add_personal_code",
        "confirm_statements",
        "delete",
    ],
)
def test_open_attempt_locks_the_draft(founder, gateway, action):
    gateway.set_default_outcome("require_action")
    founder.pay()

    assert getattr(founder, action)().json()["code"] == "payment_in_progress"


@pytest.mark.parametrize(
    ("decision", "expected_result"),
    [("approve", ("identity_review", "succeeded")), ("decline", ("draft", "declined"))],
)
def test_checkout_page_decides_a_payment(founder, gateway, client, decision, expected_result):
    gateway.set_default_outcome("require_action")
    payment = founder.pay().json()["payment"]

    page = client.post(payment["action_url"], {"decision": decision})

    assert payment["return_url"] in page.content.decode()
    assert get_payment_result(founder.refresh_payment().json()) == expected_result


def test_cancelled_payment_cannot_be_approved_afterwards(founder, draft, gateway, client):
    gateway.set_default_outcome("require_action")
    action_url = founder.pay().json()["payment"]["action_url"]

    assert get_payment_result(founder.cancel_payment().json()) == ("draft", "cancelled")
    client.post(action_url, {"decision": "approve"})

    assert gateway.get_charges(draft.id) == []


def test_cancelling_a_payment_that_succeeded_pays_for_the_order(founder, gateway):
    gateway.set_default_outcome("require_action")
    founder.pay()
    gateway.finish_charge(PaymentAttempt.objects.get().id, ChargeStatus.SUCCEEDED)

    assert get_payment_result(founder.cancel_payment().json()) == ("identity_review", "succeeded")


def test_order_with_an_unknown_payment_result_cannot_be_cancelled(founder, gateway):
    gateway.set_default_outcome("timeout_after_charge")
    founder.pay()
    gateway.set_unreachable(True)

    assert founder.cancel().json()["code"] == "payment_unsettled"

from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone

from duly.formation.tasks import retry_pending_refunds
from duly.payments.models import Refund
from tests.fakes.payment_gateway import FakePaymentGateway
from tests.formation.api.client import AgentApi, FounderApi
from tests.support import create_client, run_concurrently


def get_refunded_amounts(gateway, order):
    return [refund["amount_pence"] for refund in gateway.get_refunds(order.id)]


def test_cancelling_a_paid_order_refunds_it_on_commit(
    founder, draft, gateway, django_capture_on_commit_callbacks
):
    founder.pay()

    with django_capture_on_commit_callbacks(execute=True):
        founder.cancel()

    assert get_refunded_amounts(gateway, draft) == [11_800]
    assert founder.get_order()["payment"]["refund"]["status"] == "succeeded"


def test_cancelling_an_unpaid_draft_refunds_nothing(founder, draft, gateway):
    assert founder.cancel().json()["state"] == "cancelled"

    retry_pending_refunds()

    assert get_refunded_amounts(gateway, draft) == []


def test_cancelling_during_an_unnoticed_charge_refunds_it(founder, draft, gateway):
    gateway.set_outcome(draft.id, "timeout_after_charge")
    founder.pay()

    founder.cancel()
    retry_pending_refunds()

    assert get_refunded_amounts(gateway, draft) == [11_800]


def test_rejection_refunds_in_full(agent_client, create_order, gateway):
    order = create_order("awaiting_register", package="pro")

    AgentApi(agent_client, order).record_rejection()
    retry_pending_refunds()

    assert get_refunded_amounts(gateway, order) == [14_800]


@pytest.mark.parametrize("outcome", ["timeout_before_refund", "timeout_after_refund"])
def test_failed_refund_is_pending_until_a_retry_makes_it_once(founder, draft, gateway, outcome):
    founder.pay()
    gateway.set_refund_outcome(draft.id, outcome)
    founder.cancel()
    retry_pending_refunds()
    assert founder.get_order()["payment"]["refund"]["status"] == "pending"
    gateway.set_refund_outcome(draft.id, "succeed")

    with time_machine.travel(timezone.now() + timedelta(minutes=2)):
        retry_pending_refunds()

    assert founder.get_order()["payment"]["refund"]["status"] == "succeeded"
    assert get_refunded_amounts(gateway, draft) == [11_800]


@pytest.mark.django_db(transaction=True)
def test_concurrent_cancellations_refund_once(user, create_order, gateway):
    order = create_order("identity_review")
    founders = [FounderApi(create_client(user), order) for _ in range(5)]

    responses = run_concurrently([founder.cancel for founder in founders])

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409, 409]
    assert get_refunded_amounts(gateway, order) == [11_800]


def test_run_stops_early_when_the_gateway_is_slow(create_order, monkeypatch):
    create_order("cancelled")
    create_order("cancelled")

    with time_machine.travel(timezone.now() + timedelta(seconds=1)) as clock:
        monkeypatch.setattr(FakePaymentGateway, "refund", lambda *args, **kwargs: clock.shift(30))
        retry_pending_refunds()

    assert sorted(Refund.objects.values_list("status", flat=True)) == ["pending", "succeeded"]

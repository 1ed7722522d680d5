"""The periodic task that finds out what became of a charge."""

from contextlib import suppress
from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone

from duly.formation.tasks import retry_pending_refunds, settle_open_payments
from duly.payments.gateway import ChargeStatus
from duly.payments.models import PaymentAttempt
from tests.fakes.payment_gateway import FakePaymentGateway
from tests.formation.api.client import FounderApi, get_payment_result


def run_tasks_after(**duration):
    with time_machine.travel(timezone.now() + timedelta(**duration)):
        settle_open_payments()
        retry_pending_refunds()


@pytest.fixture
def deliver_late_charge(founder, draft, gateway):
    """Cancel a payment that timed out, and return a function that makes its request arrive."""
    gateway.set_outcome(draft.id, "timeout_before_charge")
    founder.pay()
    founder.cancel_payment()

    def deliver(outcome):
        key = PaymentAttempt.objects.get().id
        gateway.set_outcome(draft.id, outcome)
        gateway.charge(idempotency_key=key, order_id=draft.id, amount_pence=11_800, return_url="")
        return key

    return deliver


def test_task_settles_a_charge_when_the_founder_never_returns(founder, gateway):
    gateway.set_default_outcome("timeout_after_charge")
    founder.pay()

    run_tasks_after(minutes=1)

    assert get_payment_result(founder.get_order()) == ("identity_review", "succeeded")


def test_task_never_charges(founder, draft, gateway):
    gateway.set_outcome(draft.id, "timeout_before_charge")
    founder.pay()
    gateway.set_outcome(draft.id, "succeed")

    run_tasks_after(minutes=1)

    assert gateway.get_charges(draft.id) == []


@pytest.mark.parametrize("outcome", ["require_action", "timeout_before_charge"])
@pytest.mark.parametrize(("minutes", "is_editable"), [(29, False), (31, True)])
def test_abandoned_attempt_expires_after_30_minutes(
    founder, gateway, outcome, minutes, is_editable
):
    gateway.set_default_outcome(outcome)
    founder.pay()

    run_tasks_after(minutes=minutes)

    assert ("edit" in founder.get_order()["allowed_actions"]) == is_editable


def test_attempt_does_not_expire_while_its_result_is_unknown(founder, gateway):
    gateway.set_default_outcome("timeout_after_charge")
    founder.pay()
    gateway.set_unreachable(True)

    run_tasks_after(hours=5)

    assert get_payment_result(founder.get_order()) == ("draft", "pending")


def test_attempt_that_raises_does_not_block_later_ones(founder, create_order, gateway, monkeypatch):
    gateway.set_default_outcome("timeout_after_charge")
    FounderApi(founder.client, create_order("draft")).pay()
    failing_key = PaymentAttempt.objects.get().id
    founder.pay()
    get_status = FakePaymentGateway.get_status

    def fail_for_one_key(self, *, idempotency_key):
        if idempotency_key == failing_key:
            raise KeyError("status")
        return get_status(self, idempotency_key=idempotency_key)

    monkeypatch.setattr(FakePaymentGateway, "get_status", fail_for_one_key)

    for minutes in (1, 2):
        with suppress(KeyError):
            run_tasks_after(minutes=minutes)

    assert founder.get_order()["state"] == "identity_review"


def test_charge_that_arrives_after_its_draft_is_deleted_is_refunded(
    deliver_late_charge, founder, draft, gateway
):
    founder.delete()
    deliver_late_charge("succeed")

    run_tasks_after(minutes=11)
    run_tasks_after(minutes=22)

    assert [refund["amount_pence"] for refund in gateway.get_refunds(draft.id)] == [11_800]


def test_late_charge_is_refunded_after_an_outage_longer_than_the_window(
    deliver_late_charge, draft, gateway
):
    deliver_late_charge("succeed")
    gateway.set_unreachable(True)
    run_tasks_after(hours=4)
    gateway.set_unreachable(False)

    run_tasks_after(hours=5)
    run_tasks_after(hours=6)

    assert [refund["amount_pence"] for refund in gateway.get_refunds(draft.id)] == [11_800]


def test_late_charge_that_is_unfinished_is_cancelled(deliver_late_charge, gateway):
    key = deliver_late_charge("require_action")

    run_tasks_after(minutes=11)

    assert gateway.get_charge(key)["status"] == ChargeStatus.CANCELLED

import uuid
from datetime import timedelta

import pytest
import time_machine
from django.db import IntegrityError
from django.utils import timezone

from duly.payments.attempts import create_attempt, record_result
from duly.payments.charges import acquire_charge_lease, request_cancellation, request_charge
from duly.payments.gateway import ChargeResult, ChargeStatus
from duly.payments.models import PaymentAttempt, Refund
from duly.payments.selectors import list_due_attempts

pytestmark = pytest.mark.django_db

ORDER_ID = uuid.UUID(int=1)


def open_attempt():
    return create_attempt(order_id=ORDER_ID, client_key=uuid.uuid4(), amount_pence=11_800)


def record_status(attempt, status):
    record_result(attempt_id=attempt.id, result=ChargeResult(status, payment_id="payment-1"))
    attempt.refresh_from_db()


@pytest.mark.parametrize("status", [ChargeStatus.ACTION_REQUIRED, ChargeStatus.SUCCEEDED])
def test_database_allows_one_open_or_succeeded_attempt_for_an_order(status):
    record_status(open_attempt(), status)

    with pytest.raises(IntegrityError):
        open_attempt()


def test_stale_result_does_not_reopen_a_succeeded_attempt():
    attempt = open_attempt()
    record_status(attempt, ChargeStatus.SUCCEEDED)

    record_status(attempt, ChargeStatus.ACTION_REQUIRED)

    assert attempt.status == "succeeded"


def test_repeated_success_is_not_refunded():
    attempt = open_attempt()

    record_status(attempt, ChargeStatus.SUCCEEDED)
    record_status(attempt, ChargeStatus.SUCCEEDED)

    assert not Refund.objects.exists()


def test_success_after_cancellation_queues_a_refund():
    attempt = open_attempt()
    record_status(attempt, ChargeStatus.CANCELLED)

    record_status(attempt, ChargeStatus.SUCCEEDED)

    assert (attempt.status, attempt.refund.status) == ("cancelled", "pending")


def test_cancelled_attempt_is_no_longer_checked_after_the_late_charge_window():
    attempt = open_attempt()
    record_status(attempt, ChargeStatus.CANCELLED)

    with time_machine.travel(timezone.now() + timedelta(hours=4)):
        assert list_due_attempts() == [attempt]
        record_status(attempt, ChargeStatus.NOT_FOUND)

    assert attempt.check_due_at is None


def test_request_that_read_the_attempt_before_another_charged_it_does_not_charge(gateway):
    attempt = open_attempt()
    stale_copy = PaymentAttempt.objects.get()

    request_charge(attempt, return_url="")
    request_charge(stale_copy, return_url="")

    assert len(gateway.get_charges(ORDER_ID)) == 1


def test_attempt_cannot_be_cancelled_during_its_charge():
    acquire_charge_lease(open_attempt())

    assert request_cancellation(PaymentAttempt.objects.get()) is None


def test_lease_of_a_crashed_request_expires():
    acquire_charge_lease(open_attempt())

    with time_machine.travel(timezone.now() + timedelta(minutes=2)):
        result = request_charge(PaymentAttempt.objects.get(), return_url="")

    assert result.status == ChargeStatus.SUCCEEDED


def test_expired_key_is_never_charged():
    attempt = open_attempt()

    with time_machine.travel(timezone.now() + timedelta(minutes=31)):
        result = request_charge(attempt, return_url="")

    assert result.status == ChargeStatus.CANCELLED

import uuid

import pytest
from django.utils import timezone

from duly.payments.attempts import create_attempt
from duly.payments.models import Refund
from duly.payments.refunds import claim_refund, queue_refund


@pytest.fixture
def attempt(db):
    return create_attempt(order_id=uuid.uuid4(), client_key=uuid.uuid4(), amount_pence=11_800)


def test_attempt_has_one_refund(attempt):
    queue_refund(attempt)
    queue_refund(attempt)

    assert Refund.objects.count() == 1


def test_one_of_two_workers_claims_a_refund(attempt):
    queue_refund(attempt)
    copies = [Refund.objects.get(), Refund.objects.get()]

    assert [claim_refund(refund) for refund in copies] == [True, False]


def test_retry_delay_grows_to_an_hour(attempt):
    queue_refund(attempt)
    delay_minutes = []

    for _ in range(6):
        claim_refund(Refund.objects.get())
        delay = Refund.objects.get().retry_due_at - timezone.now()
        delay_minutes.append(round(delay.total_seconds() / 60))

    assert delay_minutes == [1, 2, 5, 15, 60, 60]

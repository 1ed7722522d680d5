import threading
from datetime import timedelta

import pytest
from django.utils import timezone

from duly.formation.services.files import delete_order_with_files
from duly.formation.state_machine import apply_transition
from duly.monitoring.models import Watch
from tests.accounts.factories import AgentFactory
from tests.core.files import PDF_CONTENT, create_upload
from tests.formation.api.client import AgentApi, FounderApi
from tests.support import create_client, run_concurrently


@pytest.fixture
def order(create_order):
    return create_order("awaiting_register")


@pytest.fixture
def reviewer(agent_client, order):
    return AgentApi(agent_client, order)


def test_uploaded_certificate_incorporates_the_order_and_opens(
    reviewer, user_client, order, client
):
    founder = FounderApi(user_client, order)

    reviewer.upload_certificate(company_number="1690 4412")

    body = founder.get_order()
    assert (body["state"], body["company_number"]) == ("incorporated", "16904412")
    assert client.get(founder.view_certificate().json()["url"]).getvalue() == PDF_CONTENT


def test_incorporated_order_lists_the_first_deadlines(user_client, create_order):
    deadlines = FounderApi(user_client, create_order("incorporated")).get_order()["deadlines"]

    assert [item["due_on"] is not None for item in deadlines] == [False, True, True]


def test_founder_follows_the_new_company(reviewer, user):
    reviewer.upload_certificate(company_number="16904412")

    assert Watch.objects.get(user=user).company_id == "16904412"


def test_order_without_an_account_can_be_completed(reviewer, user):
    user.delete()

    assert reviewer.upload_certificate().json()["state"] == "incorporated"


def test_file_that_is_not_a_pdf_is_refused(reviewer):
    assert reviewer.upload_certificate(file=create_upload(b"text")).json()["code"] == "invalid_pdf"


@pytest.mark.parametrize("number", ["Larkfield", "1690441", "SC904412", "OC904412"])
def test_number_that_a_new_english_company_cannot_have_is_refused(reviewer, number):
    response = reviewer.upload_certificate(company_number=number)

    assert list(response.json()["field_errors"]) == ["company_number"]


@pytest.mark.parametrize(
    ("jurisdiction", "number"),
    [("wales", "16904412"), ("scotland", "SC904412"), ("northern-ireland", "NI704412")],
)
def test_number_of_the_orders_jurisdiction_is_accepted(reviewer, order, jurisdiction, number):
    order.jurisdiction = jurisdiction
    order.save()

    response = reviewer.upload_certificate(company_number=number.lower())

    assert response.json()["company_number"] == number


@pytest.mark.django_db(transaction=True)
def test_number_given_to_two_orders_at_once_is_refused_for_one(create_order, monkeypatch):
    orders = [create_order("awaiting_register") for _ in range(2)]
    reviewers = [AgentApi(create_client(AgentFactory()), order) for order in orders]
    barrier = threading.Barrier(2, timeout=15)

    def apply_together(*args, **kwargs):
        barrier.wait()
        apply_transition(*args, **kwargs)

    monkeypatch.setattr("duly.formation.services.review.apply_transition", apply_together)

    responses = run_concurrently([reviewer.upload_certificate for reviewer in reviewers])

    assert sorted(response.status_code for response in responses) == [200, 400]


def test_company_number_of_another_order_is_refused(reviewer, create_order):
    other_order = create_order("incorporated")

    response = reviewer.upload_certificate(company_number=other_order.company_number)

    assert list(response.json()["field_errors"]) == ["company_number"]


@pytest.mark.parametrize("day_offset", [-2, 2])
def test_date_before_payment_or_in_the_future_is_refused(reviewer, day_offset):
    incorporated_on = timezone.localdate() + timedelta(days=day_offset)

    response = reviewer.upload_certificate(incorporated_on=incorporated_on)

    assert list(response.json()["field_errors"]) == ["incorporated_on"]


def test_refused_certificate_is_not_kept(reviewer, list_stored_paths):
    reviewer.record_rejection()
    previous_paths = list_stored_paths()

    assert reviewer.upload_certificate().status_code == 409
    assert list_stored_paths() == previous_paths


def test_deleting_an_order_deletes_its_certificate_and_evidence(create_order, list_stored_paths):
    order = create_order("incorporated")
    assert len(list_stored_paths()) == 3

    delete_order_with_files(order=order)

    assert list_stored_paths() == set()

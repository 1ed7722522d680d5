import pytest

from dev.seed.sample_orders import FIRST_DIRECTOR, SHAREHOLDER
from duly.formation.models import PhotoAccess
from tests.accounts.factories import AgentFactory
from tests.formation.api.client import AgentApi, FounderApi, get_first_person
from tests.support import create_client, run_concurrently


@pytest.fixture
def order(create_order):
    return create_order("identity_review")


@pytest.fixture
def founder(user_client, order):
    return FounderApi(user_client, order)


@pytest.fixture
def reviewer(agent_client, order):
    return AgentApi(agent_client, order)


def test_photo_access_is_logged(reviewer, agent):
    reviewer.get_photos()

    access = PhotoAccess.objects.get()
    assert (access.agent_id, access.person_id) == (agent.id, reviewer.person.id)


def test_photo_link_opens_the_image(reviewer, client):
    response = client.get(reviewer.get_photos().json()["selfie_url"])

    assert response["Content-Type"] == "image/jpeg"


def test_order_detail_holds_no_photo_link(reviewer):
    assert reviewer.person.selfie_path not in reviewer.get_order().content.decode()


def test_rejecting_a_person_needs_a_reason(reviewer):
    response = reviewer.decide_identity("failed", reason=" ")

    assert response.json()["field_errors"] == {"reason": "Give a reason."}


def test_founder_sees_why_a_person_was_rejected(reviewer, founder):
    reviewer.decide_identity("failed", reason="The photo is blurred.")

    person = founder.get_order()["people"][0]
    assert (person["id_status"], person["id_failure_reason"]) == ("failed", "The photo is blurred.")


@pytest.mark.django_db(transaction=True)
def test_second_of_two_concurrent_decisions_is_a_conflict(order):
    reviewers = [AgentApi(create_client(AgentFactory()), order) for _ in range(2)]

    responses = run_concurrently([reviewer.decide_identity for reviewer in reviewers])

    accepted, refused = sorted(responses, key=lambda response: response.status_code)
    assert accepted.status_code == 200
    assert "already made a decision on Sam Okafor" in refused.json()["message"]


def test_approval_of_a_replaced_photo_is_a_conflict(reviewer, founder):
    reviewer.request_changes()
    founder.upload_photo()
    founder.resubmit()

    assert "details or photos have changed" in reviewer.decide_identity().json()["message"]


def test_filing_from_before_a_resubmission_is_a_conflict(reviewer, founder):
    reviewer.decide_identity()
    reviewer.request_changes()
    founder.resubmit()

    assert reviewer.mark_filed().json()["code"] == "stale_version"


def test_filing_needs_shareholders_to_be_verified_too(agent_client, create_order):
    order = create_order("identity_review", members=[FIRST_DIRECTOR, SHAREHOLDER])
    reviewer = AgentApi(agent_client, order)

    assert "mark_filed" not in reviewer.decide_identity().json()["allowed_actions"]
    assert reviewer.mark_filed().json()["code"] == "unverified_people"


@pytest.mark.parametrize(
    ("change", "expected_status"),
    [
        (lambda founder: founder.upload_photo(), "pending"),
        (lambda founder: founder.save_person(surname="Okafor-Hale"), "pending"),
        (lambda founder: founder.save_person(surname="Okafor"), "verified"),
        (lambda founder: founder.add_personal_code(), "verified"),
        (lambda founder: founder.edit(proposed_name="Larkfield Pottery Ltd"), "verified"),
    ],
    ids=["photo", "details", "same_details", "personal_code", "company_name"],
)
def test_only_changed_details_or_photos_reset_verification(
    reviewer, founder, change, expected_status
):
    reviewer.decide_identity()
    reviewer.request_changes()

    assert change(founder).json()["people"][0]["id_status"] == expected_status


def test_rejected_photo_is_kept_as_evidence(reviewer, founder, list_stored_paths):
    reviewer.decide_identity("failed", reason="The photo is blurred.")
    reviewer.request_changes()

    founder.upload_photo()
    founder.remove_person()

    assert list_stored_paths() == {reviewer.person.id_doc_path, reviewer.person.selfie_path}


def test_agent_request_is_open_until_resubmission(reviewer, founder):
    reviewer.request_changes("Retake the selfie.")

    request = founder.get_order()["agent_requests"][0]
    assert (request["reason"], request["is_open"]) == ("Retake the selfie.", True)
    assert founder.resubmit().json()["agent_requests"][0]["is_open"] is False


def test_resubmission_revalidates(reviewer, founder):
    reviewer.request_changes()
    founder.edit(proposed_name="Acme Joinery Ltd")
    founder.confirm_statements()

    assert list(founder.resubmit().json()["field_errors"]) == ["name"]


def test_resubmission_puts_a_rejected_person_up_for_review(reviewer, founder, order):
    reviewer.decide_identity("failed", reason="The name differs from the passport.")
    reviewer.request_changes()

    founder.resubmit()

    assert get_first_person(order).id_status == "pending"


def test_approval_of_a_person_who_was_replaced_under_the_same_id_is_a_conflict(reviewer, founder):
    reviewer.request_changes()
    founder.remove_person()
    founder.save_person(reviewer.person.id, **{**FIRST_DIRECTOR, "surname": "Hale"})
    founder.upload_photo(kind="id_document")
    founder.upload_photo(kind="selfie")
    founder.confirm_statements()
    founder.resubmit()

    assert reviewer.decide_identity().json()["code"] == "stale_version"


def test_filing_with_a_personal_code_that_has_been_replaced_is_a_conflict(reviewer, founder):
    founder.add_personal_code(code="A1B-2H3D-4E5F")
    reviewer.decide_identity()

    founder.add_personal_code(code="Z9Y-2H3D-4E5F")

    assert reviewer.mark_filed().json()["code"] == "stale_version"


def test_repeating_a_personal_code_does_not_block_filing(reviewer, founder):
    reviewer.decide_identity()

    founder.add_personal_code()
    founder.add_personal_code()

    assert reviewer.mark_filed().json()["state"] == "awaiting_register"

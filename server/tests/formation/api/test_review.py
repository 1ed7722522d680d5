import pytest

from dev.seed.sample_orders import FIRST_DIRECTOR, SECOND_DIRECTOR, SHAREHOLDER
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


def get_sheet_values(reviewer, title):
    sections = reviewer.get_filing_sheet().json()["sections"]
    entries = next(section["entries"] for section in sections if section["title"] == title)
    return {entry["label"]: entry["value"] for entry in entries}


def get_warning_titles(reviewer):
    return [warning["title"] for warning in reviewer.get_filing_sheet().json()["warnings"]]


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


def test_filing_sheet_has_a_directors_fields(reviewer, founder):
    founder.add_personal_code()

    assert get_sheet_values(reviewer, "Sam Okafor") == {
        "Roles": "Director, Shareholder, Person with significant control",
        "Forenames": "Sam",
        "Surname": "Okafor",
        "Service address line 1": "2 Kiln Yard",
        "Service address town": "Stoke-on-Trent",
        "Service address postcode": "ST1 4AB",
        "Service address country": "United Kingdom",
        "Date of birth": "17/09/1988",
        "Nationality": "British",
        "Country of residence": "England",
        "Home address line 1": "14 Albion Road",
        "Home address town": "Stone",
        "Home address postcode": "ST15 8QW",
        "Home address country": "United Kingdom",
        "Personal code": "A1B2H3D4E5F",
        "Nature of control": "Owns 75% or more of the shares; Holds 75% or more of the votes",
        "Shares": "70",
        "Paid on each share": "£1.00",
        "Unpaid on each share": "£0.00",
    }


def test_filing_sheet_is_not_cached(reviewer):
    assert reviewer.get_filing_sheet()["Cache-Control"] == "no-store"


def test_filing_sheet_warns_of_a_sensitive_word_and_a_missing_code(agent_client, create_order):
    order = create_order("identity_review", proposed_name="Ridgeway Trust Ltd")

    sensitive_word, missing_code = get_warning_titles(AgentApi(agent_client, order))

    assert sensitive_word.lower() == "“trust” is a sensitive word"
    assert missing_code == "Personal code needed before filing"


def test_filing_sheet_warns_that_the_name_has_been_taken(reviewer, register):
    register.add_company("16000001", "LARKFIELD CERAMICS LIMITED")

    assert "The name has been taken since payment" in get_warning_titles(reviewer)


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


def test_filing_sheet_warns_of_a_code_given_for_two_people(user_client, agent_client, create_order):
    order = create_order("identity_review", members=[FIRST_DIRECTOR, SECOND_DIRECTOR])
    for person in order.people.all():
        FounderApi(user_client, order).add_personal_code(person.id)

    titles = get_warning_titles(AgentApi(agent_client, order))

    assert titles == ["Each person needs their own personal code"]


def test_repeating_a_personal_code_does_not_block_filing(reviewer, founder):
    reviewer.decide_identity()

    founder.add_personal_code()
    founder.add_personal_code()

    assert reviewer.mark_filed().json()["state"] == "awaiting_register"

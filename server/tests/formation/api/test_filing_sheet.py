import pytest

from dev.seed.sample_orders import FIRST_DIRECTOR, SECOND_DIRECTOR
from tests.formation.api.client import AgentApi, FounderApi


@pytest.fixture
def reviewer(agent_client, create_order):
    return AgentApi(agent_client, create_order("identity_review"))


def get_sheet_values(reviewer, title):
    sections = reviewer.get_filing_sheet().json()["sections"]
    entries = next(section["entries"] for section in sections if section["title"] == title)
    return {entry["label"]: entry["value"] for entry in entries}


def get_warning_titles(reviewer):
    return [warning["title"] for warning in reviewer.get_filing_sheet().json()["warnings"]]


def test_filing_sheet_has_a_directors_fields(reviewer, user_client):
    FounderApi(user_client, reviewer.order).add_personal_code()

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


def test_filing_sheet_warns_of_a_code_given_for_two_people(user_client, agent_client, create_order):
    order = create_order("identity_review", members=[FIRST_DIRECTOR, SECOND_DIRECTOR])
    for person in order.people.all():
        FounderApi(user_client, order).add_personal_code(person.id)

    titles = get_warning_titles(AgentApi(agent_client, order))

    assert titles == ["Each person needs their own personal code"]

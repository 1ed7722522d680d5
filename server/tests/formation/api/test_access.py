import uuid

import pytest

from tests.accounts.factories import UserFactory
from tests.formation.api.client import AgentApi, FounderApi, get_first_person
from tests.formation.factories import create_complete_draft, create_order_in_state
from tests.support import create_client

FOUNDER_CALLS = [
    "edit",
    "save_person",
    "remove_person",
    "upload_photo",
    "add_personal_code",
    "confirm_statements",
    "check_name",
    "pay",
    "refresh_payment",
    "cancel_payment",
    "resubmit",
    "cancel",
    "delete",
    "view_certificate",
]
AGENT_CALLS = [
    "get_order",
    "get_photos",
    "get_filing_sheet",
    "decide_identity",
    "request_changes",
    "mark_filed",
    "record_rejection",
    "upload_certificate",
]


@pytest.fixture
def other_client(db):
    return create_client(UserFactory())


def get_status_codes(api, calls):
    return {call: getattr(api, call)().status_code for call in calls}


def test_another_user_cannot_act_on_an_order(other_client, draft):
    status_codes = get_status_codes(FounderApi(other_client, draft), FOUNDER_CALLS)

    assert status_codes == dict.fromkeys(FOUNDER_CALLS, 404)


def test_agent_cannot_act_as_the_founder(agent_client, create_order):
    founder = FounderApi(agent_client, create_order("changes_requested"))

    assert get_status_codes(founder, FOUNDER_CALLS) == dict.fromkeys(FOUNDER_CALLS, 404)


def test_another_users_order_looks_like_a_missing_one(other_client, draft):
    missing_response = other_client.get(f"/orders/{uuid.uuid4()}")

    assert other_client.get(f"/orders/{draft.id}").json() == missing_response.json()


def test_order_list_omits_other_users_orders(other_client, draft):
    assert other_client.get("/orders").json()["items"] == []


def test_creating_with_another_users_id_reveals_and_changes_nothing(other_client, draft, user):
    response = other_client.post("/orders", {"id": draft.id, "package": "pro"})

    draft.refresh_from_db()
    assert response.json() == other_client.get(f"/orders/{uuid.uuid4()}").json()
    assert (draft.user, draft.package) == (user, "standard")


@pytest.mark.parametrize(
    "call", ["save_person", "remove_person", "upload_photo", "add_personal_code"]
)
def test_another_users_person_is_out_of_reach_through_an_own_order(founder, call):
    other_order = create_complete_draft()
    previous_rows = list(other_order.people.values())
    person_id = get_first_person(other_order).id

    response = getattr(founder, call)(person_id)

    assert str(person_id) not in response.content.decode()
    assert list(other_order.people.values()) == previous_rows


def test_founder_cannot_set_what_the_server_decides(founder):
    founder.edit(state="incorporated", amount_pence=1, name_status="taken")

    order = founder.save_person(id_status="verified", selfie_path="other/file.jpg").json()

    assert (order["state"], order["name_status"]) == ("draft", "available")
    assert order["people"][0]["id_status"] == "pending"
    assert "other/file.jpg" not in order["people"][0]["selfie_url"]


def test_agent_calls_need_the_agent_role(user_client, create_order):
    api = AgentApi(user_client, create_order("identity_review"))

    assert get_status_codes(api, AGENT_CALLS) == dict.fromkeys(AGENT_CALLS, 403)


def test_agent_cannot_review_their_own_order(agent, agent_client):
    api = AgentApi(agent_client, create_order_in_state("identity_review", agent))

    assert get_status_codes(api, AGENT_CALLS) == dict.fromkeys(AGENT_CALLS, 404)


def test_agent_cannot_see_a_draft_even_after_it_is_cancelled(agent_client, founder, draft):
    founder.cancel()

    status_codes = get_status_codes(AgentApi(agent_client, draft), AGENT_CALLS)

    assert status_codes == dict.fromkeys(AGENT_CALLS, 404)

import uuid

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from duly.formation.models import FormationOrder
from duly.formation.services.drafts import MAX_DRAFT_COUNT
from duly.formation.services.files import delete_order_with_files
from tests.accounts.factories import UserFactory
from tests.formation.api.client import FounderApi
from tests.formation.factories import OrderFactory, PersonFactory
from tests.support import create_client, run_concurrently

OFFICE = {"line_1": "2 Kiln Yard", "town": "Stoke-on-Trent", "postcode": "ST1 4AB"}


def create_draft(client, order_id=None):
    return client.post("/orders", {"id": order_id or uuid.uuid4(), "package": "standard"})


def count_queries(function):
    with CaptureQueriesContext(connection) as context:
        function()
    return len(context)


def test_new_draft_starts_at_the_name_step(user_client):
    order = create_draft(user_client).json()

    assert (order["state"], order["first_incomplete_step"]) == ("draft", "name")


def test_new_draft_has_the_account_email(user_client, user):
    assert create_draft(user_client).json()["registered_email"] == user.email


@pytest.mark.django_db(transaction=True)
def test_concurrent_creation_with_one_id_makes_one_draft(user):
    order_id = uuid.uuid4()
    clients = [create_client(user) for _ in range(5)]

    responses = run_concurrently([lambda c=client: create_draft(c, order_id) for client in clients])

    assert {response.json()["id"] for response in responses} == {str(order_id)}
    assert FormationOrder.objects.count() == 1


def test_draft_at_the_limit_is_accepted(user_client, user):
    OrderFactory.create_batch(MAX_DRAFT_COUNT - 1, user=user)

    assert create_draft(user_client).status_code == 200


@pytest.mark.parametrize("state", ["draft", "cancelled"])
def test_draft_past_the_limit_of_unpaid_orders_is_refused(user_client, user, state):
    OrderFactory.create_batch(MAX_DRAFT_COUNT, user=user, state=state, paid_at=None)

    assert "up to 20 drafts" in create_draft(user_client).json()["message"]


def test_invalid_name_is_stored_and_reported(founder):
    order = founder.edit(proposed_name="  Larkfield   Ceramics ").json()

    assert order["proposed_name"] == "Larkfield Ceramics"
    assert founder.get_problems("name") == {"proposed_name": "The name must end in Limited or Ltd."}


def test_name_check_marks_a_legally_identical_name_as_taken(founder):
    founder.edit(proposed_name="The Acme Joinery Ltd")

    order = founder.check_name().json()

    assert (order["name_status"], order["first_incomplete_step"]) == ("taken", "name")


def test_changed_name_is_a_warning_until_it_is_checked(founder):
    order = founder.edit(proposed_name="Larkfield Pottery Ltd").json()

    assert order["compliance_checks"][0]["status"] == "warning"
    assert founder.check_name().json()["compliance_checks"][0]["status"] == "passed"


def test_sensitive_word_warns_without_blocking(founder):
    order = founder.edit(proposed_name="Larkfield Royal Ceramics Ltd").json()

    assert "sensitive word" in order["warnings"][0]["title"]
    assert founder.get_problems("name") == {}


def test_postcode_is_normalized_and_sets_the_jurisdiction(founder):
    order = founder.edit(office={**OFFICE, "postcode": "eh1-1yz"}).json()

    assert (order["office"]["postcode"], order["jurisdiction"]) == ("EH1 1YZ", "scotland")


def test_chosen_jurisdiction_survives_an_address_edit(founder):
    founder.edit(office={**OFFICE, "postcode": "CF10 1AA"}, jurisdiction="wales")

    order = founder.edit(office={**OFFICE, "postcode": "CF10 2AB"}).json()

    assert order["jurisdiction"] == "wales"


@pytest.mark.parametrize(
    ("values", "expected_field"),
    [
        ({"office": {**OFFICE, "line_1": "P.O. Box 12"}}, "office.line_1"),
        ({"office": {**OFFICE, "line_2": "PO Box 12"}}, "office.line_2"),
        ({"office": {**OFFICE, "town": " "}}, "office.town"),
        ({"office": {**OFFICE, "postcode": "JE2 3AB"}}, "office.postcode"),
        ({"office": {**OFFICE, "postcode": ""}}, "office.postcode"),
        ({"office": {**OFFICE, "country": "France"}}, "office.country"),
        ({"office": {**OFFICE, "town": "Stoke 🙂"}}, "office.town"),
        ({"registered_email": "sam@localhost"}, "registered_email"),
        ({"jurisdiction": "scotland"}, "jurisdiction"),
        ({"registered_email": "sam@"}, "registered_email"),
    ],
)
def test_office_fault_is_reported_on_its_field(founder, values, expected_field):
    founder.edit(**values)

    assert list(founder.get_problems("office")) == [expected_field]


@pytest.mark.parametrize("codes", [["00000"], ["23410", "62012", "62020", "70229", "74100"]])
def test_unknown_or_excess_sic_codes_are_refused(founder, codes):
    assert list(founder.edit(sic_codes=codes).json()["field_errors"]) == ["sic_codes"]


def test_refused_edit_changes_nothing(founder):
    response = founder.edit(proposed_name="Other Ltd", nominal_value="a pound")

    assert list(response.json()["field_errors"]) == ["nominal_value"]
    assert founder.get_order()["proposed_name"] == "Larkfield Ceramics Ltd"


def test_failed_check_names_its_step_and_person(founder, draft):
    draft.people.update(selfie_path="")

    failures = [c for c in founder.get_order()["compliance_checks"] if c["status"] == "failed"]

    assert [(check["step"], check["detail"]) for check in failures] == [("identity", "Sam Okafor")]


def test_statement_is_stored_with_its_wording_and_who_confirmed_it(founder, draft, user):
    founder.confirm_statements([])

    founder.confirm_statements(["lawful_purpose"])

    confirmation = draft.confirmations.get()
    assert (confirmation.confirmed_by, confirmation.text) == (
        user,
        "The company is being formed for a lawful purpose.",
    )


def test_edit_withdraws_the_confirmed_statements(founder):
    assert founder.edit(nominal_value="2").json()["first_incomplete_step"] == "review"


def test_saving_the_same_answers_keeps_the_confirmed_statements(founder):
    founder.edit(nominal_value="£1.00", office=OFFICE)
    founder.save_person(roles=["shareholder", "director"], shares_held="70")

    assert founder.get_order()["first_incomplete_step"] == "payment"


def test_deleting_a_draft_deletes_its_photos(founder, list_stored_paths):
    assert len(list_stored_paths()) == 2

    founder.delete()

    assert list_stored_paths() == set()


def test_cancelled_draft_can_be_deleted(founder):
    founder.cancel()

    assert founder.delete().status_code == 204


def test_order_list_has_a_constant_query_count(user_client, user):
    PersonFactory(order__user=user)
    query_count = count_queries(lambda: user_client.get("/orders"))

    PersonFactory.create_batch(10, order__user=user)

    assert count_queries(lambda: user_client.get("/orders")) == query_count


def test_order_detail_has_a_constant_query_count(user_client, user):
    founder = FounderApi(user_client, PersonFactory(order__user=user).order)
    query_count = count_queries(founder.get_order)

    PersonFactory.create_batch(10, order=founder.order)

    assert count_queries(founder.get_order) == query_count


def test_id_of_a_purged_paid_order_cannot_be_reused(create_order):
    order = create_order("incorporated")
    order_id = order.id
    delete_order_with_files(order=order)

    assert create_draft(create_client(UserFactory()), order_id).status_code == 404


def test_pasted_email_loses_its_invisible_characters(founder):
    order = founder.edit(registered_email="\u202asam@example.com\u202c").json()

    assert order["registered_email"] == "sam@example.com"

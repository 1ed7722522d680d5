import uuid
from datetime import date, datetime

import pytest
import time_machine
from django.utils import timezone

from dev.seed.sample_orders import FIRST_DIRECTOR
from duly.formation.services.people import MAX_PERSON_COUNT
from tests.formation.api.client import FounderApi
from tests.formation.factories import PersonFactory
from tests.support import create_client

HOME = FIRST_DIRECTOR["home_address"]
INFLUENCE = "significant-influence-or-control"


def build_shareholder(shares_held):
    return {"id": uuid.uuid4(), "forenames": "Jo", "surname": "Bevan", "shares_held": shares_held}


def get_statement_keys(order):
    return {statement["key"] for statement in order["statements"]}


def test_repeated_save_creates_one_person(founder):
    person_id = uuid.uuid4()

    founder.save_person(person_id, forenames="Jo")
    order = founder.save_person(person_id, surname="Bevan").json()

    assert [person["full_name"] for person in order["people"]] == ["Sam Okafor", "Jo Bevan"]


def test_person_at_the_limit_is_accepted(founder, draft):
    PersonFactory.create_batch(MAX_PERSON_COUNT - 2, order=draft)

    assert founder.save_person(uuid.uuid4()).status_code == 200


def test_person_past_the_limit_is_refused(founder, draft):
    PersonFactory.create_batch(MAX_PERSON_COUNT - 1, order=draft)

    assert "up to 20 people" in founder.save_person(uuid.uuid4()).json()["message"]


@pytest.mark.parametrize(
    ("now", "dob", "expected_fields"),
    [
        ("2027-01-10T12:00Z", "2011-01-10", []),
        ("2027-01-10T12:00Z", "2011-01-11", ["dob"]),
        # In British Summer Time the UK's date changes at 23:00 UTC.
        ("2027-06-30T22:59Z", "2011-07-01", ["dob"]),
        ("2027-06-30T23:00Z", "2011-07-01", []),
        ("2028-02-28T12:00Z", "2012-02-29", ["dob"]),
        ("2028-02-29T12:00Z", "2012-02-29", []),
        ("2027-01-10T12:00Z", "2030-01-01", ["dob"]),
        ("2027-01-10T12:00Z", "0088-09-17", ["dob"]),
    ],
)
def test_director_must_be_16_on_the_uk_date(user, draft, now, dob, expected_fields):
    with time_machine.travel(datetime.fromisoformat(now), tick=False):
        founder = FounderApi(create_client(user), draft)

        founder.save_person(dob=dob)

        assert list(founder.get_problems("directors")) == expected_fields


@pytest.mark.parametrize("dob", ["1991-05-04T00:00:00+14:00", "1991-05-03T23:00:00Z"])
def test_birth_date_with_a_time_zone_is_refused_not_shifted(founder, dob):
    assert list(founder.save_person(dob=dob).json()["field_errors"]) == ["dob"]


def test_new_director_is_told_each_missing_field(founder):
    founder.save_person(uuid.uuid4(), roles=["director"], forenames="Jo")

    assert list(founder.get_problems("directors")) == [
        "surname",
        "dob",
        "nationality",
        "country_of_residence",
        "home_address.line_1",
        "home_address.town",
        "home_address.postcode",
    ]


def test_home_abroad_needs_no_postcode(founder):
    founder.save_person(home_address={"line_1": "4 Quay St", "town": "Cork", "country": "Ireland"})

    assert founder.get_problems("directors") == {}


def test_service_address_follows_the_registered_office(founder):
    order = founder.edit(office={"line_1": "9 New Road"}).json()

    assert order["people"][0]["resolved_service_address"]["line_1"] == "9 New Road"


@pytest.mark.parametrize(
    ("package", "expected_fields"), [("pro", []), ("standard", ["service_address_source"])]
)
def test_our_service_address_needs_pro(founder, package, expected_fields):
    founder.save_person(service_address_source="package")

    founder.edit(package=package)

    assert list(founder.get_problems("directors")) == expected_fields


@pytest.mark.parametrize("step", ["directors", "shareholders"])
def test_application_needs_a_director_and_a_shareholder(founder, step):
    founder.remove_person()

    assert list(founder.get_problems(step)) == ["people"]


def test_shareholder_needs_a_share(founder):
    founder.save_person(shares_held="0")

    assert list(founder.get_problems("shareholders")) == ["shares_held"]


def test_total_shares_are_limited(founder):
    founder.edit(people=[build_shareholder("1,000,000,000")])

    assert "1,000,000,000 shares in total" in founder.get_problems("shareholders")["people"]


def test_one_request_saves_the_share_step(founder):
    order = founder.edit(nominal_value="50p", people=[build_shareholder("1,330")]).json()

    assert order["share_capital"] == {"shares": 1400, "nominal_pence": 50, "total_text": "£700.00"}
    assert [person["share_percent"] for person in order["people"]] == [5, 95]


def test_unparsable_holding_is_reported_by_its_index(founder):
    response = founder.edit(people=[build_shareholder("1"), build_shareholder("1.5")])

    assert list(response.json()["field_errors"]) == ["people.1.shares_held"]


def test_dropping_the_shareholder_role_drops_the_shares(founder):
    person = founder.save_person(roles=["director", "psc"]).json()["people"][0]

    assert (person["roles"], person["shares_held"]) == (["director"], 0)


def test_dilution_to_exactly_25_percent_ends_significant_control(founder):
    diluted, majority = founder.edit(people=[build_shareholder("210")]).json()["people"]

    assert (diluted["roles"], diluted["control_nature"]) == (["director", "shareholder"], [])
    assert majority["control_nature"] == [
        "ownership-of-shares-75-to-100-percent",
        "voting-rights-75-to-100-percent",
    ]


def test_removing_a_shareholder_restores_significant_control(founder):
    shareholder = build_shareholder("210")
    founder.edit(people=[shareholder])

    order = founder.remove_person(shareholder["id"]).json()

    assert "psc" in order["people"][0]["roles"]


@pytest.mark.parametrize(("shares_held", "needs_dob"), [("23", False), ("24", True)])
def test_shareholder_gives_personal_details_only_as_a_psc(founder, shares_held, needs_dob):
    founder.edit(people=[build_shareholder(shares_held)])

    assert ("dob" in founder.get_problems("control")) == needs_dob


def test_declared_control_makes_a_psc_without_shares(founder):
    control = ["right-to-appoint-and-remove-directors"]

    person = founder.save_person(uuid.uuid4(), declared_control=control).json()["people"][1]

    assert (person["roles"], person["control_nature"]) == (["psc"], control)


def test_four_equal_holders_need_the_no_psc_statement(founder):
    order = founder.edit(people=[build_shareholder("70") for _ in range(3)]).json()

    assert get_statement_keys(order) & {"no_psc", "psc_consent"} == {"no_psc"}


def test_person_without_a_role_is_a_problem(founder):
    founder.save_person(uuid.uuid4(), forenames="Jo")

    assert list(founder.get_problems("control")) == ["roles"]


def test_oversized_people_list_is_refused_with_the_limit(founder):
    people = [build_shareholder("1") for _ in range(MAX_PERSON_COUNT + 1)]

    assert "up to 20 people" in founder.edit(people=people).json()["field_errors"]["people"]


@pytest.mark.parametrize(
    ("values", "expected_field"),
    [
        ({"forenames": "Sam 🙂"}, "forenames"),
        ({"forenames": "\u200b"}, "forenames"),
        ({"surname": "Nguyễn"}, "surname"),
        ({"former_names": "李明"}, "former_names"),
        ({"nationality": "🇬🇧"}, "nationality"),
        ({"dob": date(timezone.localdate().year - 110, 1, 1)}, "dob"),
        ({"home_address": {**HOME, "line_2": "PO Box 4"}}, "home_address.line_2"),
        ({"home_address": {**HOME, "line_1": "Hauptstraße 1"}}, "home_address.line_1"),
    ],
)
def test_detail_that_the_register_refuses_is_reported_on_its_field(founder, values, expected_field):
    founder.save_person(**values)

    assert list(founder.get_problems("directors")) == [expected_field]


@pytest.mark.parametrize("surname", ["O’Néill-Łęcka", "Bronte\u0308", "Smith\u2013Jones"])
def test_name_in_the_registers_alphabet_is_accepted(founder, surname):
    founder.save_person(surname=surname)

    assert founder.get_problems("directors") == {}


@pytest.mark.parametrize("country", ["U.K.", "England, UK", "N. Ireland", "the United Kingdom"])
def test_uk_as_people_write_it_needs_a_postcode(founder, country):
    founder.save_person(home_address={**HOME, "postcode": "", "country": country})

    assert list(founder.get_problems("directors")) == ["home_address.postcode"]


def test_director_entered_twice_is_a_problem(founder):
    founder.save_person(uuid.uuid4(), **{**FIRST_DIRECTOR, "forenames": "SAM"})

    assert "entered twice" in founder.get_problems("directors")["surname"]


@pytest.mark.parametrize(
    ("values", "is_filed"),
    [
        ({"shares_held": "23", "declared_control": [INFLUENCE]}, True),
        ({"shares_held": "24", "declared_control": [INFLUENCE]}, False),
        ({"declared_control": ["right-to-appoint-and-remove-directors", INFLUENCE]}, False),
    ],
    ids=["alone", "with_shares", "with_appointment"],
)
def test_significant_influence_is_filed_only_without_direct_control(founder, values, is_filed):
    person = founder.save_person(uuid.uuid4(), **values).json()["people"][1]

    assert (INFLUENCE in person["control_nature"]) == is_filed


def test_share_count_far_past_the_limit_is_refused(founder):
    assert founder.edit(people=[build_shareholder("9" * 50_000)]).status_code == 400


def test_nominal_value_far_past_the_limit_is_refused(founder):
    assert founder.edit(nominal_value="9" * 50_000).status_code == 400

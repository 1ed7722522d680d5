"""Views send records directly, so these tests hold the records to the declared serializers."""

import pytest

from duly.companies import serializers
from tests.companies.response_schema import assert_matches_serializer

pytestmark = pytest.mark.django_db(transaction=True)

SERIALIZERS = {
    "": serializers.CompanyProfileSerializer,
    "/officers": serializers.OfficerPageSerializer,
    "/filings": serializers.FilingPageSerializer,
    "/charges": serializers.ChargePageSerializer,
    "/insolvency": serializers.InsolvencyPageSerializer,
    "/persons-with-significant-control": serializers.ControlPageSerializer,
    "/risk-indicators": serializers.RiskReportSerializer,
}


@pytest.mark.parametrize("number", ["08412207", "02210458", "10967713", "OE021765", "CE019204"])
def test_company_responses_match_their_serializers(get_json, number):
    for suffix, serializer_class in SERIALIZERS.items():
        assert_matches_serializer(serializer_class, get_json(f"/companies/{number}{suffix}"))


def test_search_response_matches_its_serializer(get_json):
    assert_matches_serializer(serializers.SearchPageSerializer, get_json("/companies", q="acme"))


def test_appointments_response_matches_its_serializer(get_json):
    officer_id = get_json("/companies/08412207/officers")["items"][0]["officer_id"]

    body = get_json(f"/officers/{officer_id}/appointments")

    assert_matches_serializer(serializers.AppointmentPageSerializer, body)

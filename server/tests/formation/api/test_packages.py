import uuid

import pytest

from tests.formation.api.client import FounderApi


def get_offers(client):
    return {item["package"]: item for item in client.get("/packages").json()["items"]}


@pytest.mark.parametrize(
    ("package", "service_pence", "vat_pence", "amount_pence"),
    [("standard", 1500, 300, 11_800), ("pro", 4000, 800, 14_800)],
)
def test_price_is_itemised(anonymous_client, package, service_pence, vat_pence, amount_pence):
    assert get_offers(anonymous_client)[package]["price"] == {
        "fee_pence": 10_000,
        "service_pence": service_pence,
        "vat_pence": vat_pence,
        "amount_pence": amount_pence,
    }


def test_formation_is_unavailable_without_a_gateway(anonymous_client, settings):
    settings.PAYMENT_GATEWAY = ""

    assert anonymous_client.get("/packages").json()["is_available"] is False


def test_only_pro_is_unavailable_without_a_service_address(anonymous_client, settings):
    settings.SERVICE_ADDRESS = {}

    offers = get_offers(anonymous_client)

    assert (offers["standard"]["is_available"], offers["pro"]["is_available"]) == (True, False)


def test_unavailable_package_creates_no_draft(user_client, settings):
    settings.SERVICE_ADDRESS = {}

    response = user_client.post("/orders", {"id": uuid.uuid4(), "package": "pro"})

    assert response.json()["code"] == "package_unavailable"


def test_draft_can_change_its_package(founder):
    assert founder.edit(package="pro").json()["price"]["amount_pence"] == 14_800


def test_paid_order_cannot_change_its_package(user_client, create_order):
    response = FounderApi(user_client, create_order("changes_requested")).edit(package="pro")

    assert list(response.json()["field_errors"]) == ["package"]


def test_draft_shows_the_current_price(founder, settings):
    settings.REGISTER_FEE_PENCE = 12_000

    assert founder.get_order()["price"]["amount_pence"] == 13_800


def test_paid_order_keeps_its_price(founder, settings):
    founder.pay()

    settings.REGISTER_FEE_PENCE = 12_000

    assert founder.get_order()["price"]["amount_pence"] == 11_800

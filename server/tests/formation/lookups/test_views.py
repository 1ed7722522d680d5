import pytest


def test_name_availability_returns_the_conflicting_company(user_client, register):
    body = user_client.get("/name-availability", {"name": " acme  joinery ltd"}).json()
    assert body["name"] == "acme joinery ltd"
    assert body["error"] == "The register treats this as the same as an existing name."
    assert (body["status"], body["conflict"]["name"]) == ("taken", "ACME JOINERY LIMITED")


def test_name_availability_does_not_look_up_an_invalid_name(user_client, register):
    body = user_client.get("/name-availability", {"name": "Acme Joinery"}).json()
    assert (body["status"], body["error"]) == (
        "not_checked",
        "The name must end in Limited or Ltd.",
    )
    assert register.get_call_count() == 0


def test_name_availability_reports_a_sensitive_word_without_an_error(user_client, register):
    body = user_client.get("/name-availability", {"name": "Royal Larkfield Ltd"}).json()
    assert (body["error"], body["sensitive_words"]) == (None, ["Royal"])


def test_name_availability_has_no_error_when_the_register_fails(user_client, register):
    register.fail_requests("*")
    body = user_client.get("/name-availability", {"name": "Larkfield Ltd"}).json()
    assert (body["status"], body["error"]) == ("not_checked", None)


def test_sic_codes_returns_codes_with_titles(user_client):
    first_result = user_client.get("/sic-codes", {"q": "roofer"}).json()[0]
    assert first_result == {"code": "43910", "title": "Roofing activities"}


def test_jurisdictions_returns_the_normalized_postcode(user_client):
    body = user_client.get("/jurisdictions", {"postcode": "eh11yz"}).json()
    assert body == {"postcode": "EH1 1YZ", "jurisdictions": ["scotland"]}


def test_jurisdictions_explains_an_invalid_postcode(user_client):
    response = user_client.get("/jurisdictions", {"postcode": "GY1 1AA"})
    assert response.status_code == 400
    assert "Guernsey" in response.json()["message"]


@pytest.mark.parametrize("path", ["/name-availability", "/sic-codes", "/jurisdictions"])
def test_lookup_requires_sign_in(anonymous_client, path):
    assert anonymous_client.get(path).status_code == 401

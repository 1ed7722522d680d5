import json

import httpx
import pytest

from tests.fakes.register import (
    FakeRegisterClient,
    FakeRegisterCommandError,
    get_numbered_company_number,
)
from tests.fakes.register.catalogue import LONGEST_NAME


@pytest.fixture
def http_client(register):
    with httpx.Client(base_url=register.url, auth=("key", "")) as client:
        yield client


def test_rejects_request_without_key(register):
    assert httpx.get(f"{register.url}/company/08412207").status_code == 401


def test_search_for_acme_fills_more_than_one_page(http_client):
    page = http_client.get("/search/companies", params={"q": "acme"}).json()
    assert len(page["items"]) == 20 < page["total_results"]


def test_longest_name_is_at_the_legal_limit():
    assert len(LONGEST_NAME) == 160


def test_caps_page_size_silently(http_client):
    page = http_client.get("/company/00731552/filing-history?items_per_page=500").json()
    assert (len(page["items"]), page["total_count"]) == (100, 8371)


def test_name_restriction_finds_equivalent_name(http_client):
    restrictions = "active-companies legally-equivalent-company-name"
    query = {"q": "The Acme-Joinery (UK) Ltd", "restrictions": restrictions}
    items = http_client.get("/search/companies", params=query).json()["items"]
    assert [item["company_number"] for item in items] == ["08412207"]


def test_storage_host_serves_pdf_only_without_authorization(register, http_client):
    register.add_filing("08412207", document_id="doc-9")
    location = http_client.get("/document/doc-9/content").headers["Location"]
    assert http_client.get(location).status_code == 400
    assert httpx.get(location).content.startswith(b"%PDF")


def test_enforced_quota_answers_429(register, http_client):
    register.enforce_quota(remaining=1)
    statuses = [http_client.get("/company/08412207").status_code for _ in range(2)]
    assert statuses == [200, 429]


def test_stream_resumes_from_timepoint(register, http_client):
    register.add_filing("08412207")
    transaction_id = register.add_filing(get_numbered_company_number(99_999))
    with http_client.stream("GET", "/filings?timepoint=2") as response:
        assert json.loads(next(response.iter_lines()))["resource_id"] == transaction_id


def test_stream_rejects_expired_timepoint(register, http_client):
    register.add_filing("08412207")
    register.expire_timepoints()
    assert http_client.get("/filings?timepoint=1").status_code == 416


def test_keeps_records_across_restart(register, http_client):
    register.set_status("08412207", "liquidation")
    register.stop()
    with pytest.raises(httpx.TransportError):
        http_client.get("/company/08412207")
    register.start()
    assert http_client.get("/company/08412207").json()["company_status"] == "liquidation"


def test_reset_restores_catalogue(register):
    register.add_officer("08412207")
    register.reset()
    assert len(register.get_company("08412207")["officers"]) == 5


def test_client_runs_command_over_http(register):
    FakeRegisterClient(register.url).add_officer("08412207", name="VANE, Ada")
    assert register.get_company("08412207")["officers"][-1]["name"] == "VANE, Ada"


def test_client_reports_unknown_company(register):
    with pytest.raises(FakeRegisterCommandError, match="99999999"):
        FakeRegisterClient(register.url).add_officer("99999999")

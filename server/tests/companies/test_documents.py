import time

import pytest
import time_machine

from duly.register import documents

NUMBER = "08412207"
DOCUMENT = f"/companies/{NUMBER}/filings/tx-1/document"


@pytest.fixture
def open_pdf(db, register, anonymous_client):
    register.add_filing(NUMBER, transaction_id="tx-1", document_id="doc-9")
    return lambda: anonymous_client.get(DOCUMENT, HTTP_ACCEPT="application/pdf")


def test_document_is_a_pdf_of_the_stated_length(open_pdf):
    response = open_pdf()

    content = response.getvalue()
    assert content.startswith(b"%PDF")
    assert response["Content-Type"] == "application/pdf"
    assert response["Content-Length"] == str(len(content))


def test_document_is_relayed_in_chunks(open_pdf, monkeypatch):
    monkeypatch.setattr(documents, "CHUNK_BYTES", 100)

    chunks = list(open_pdf().streaming_content)

    assert len(chunks) > 1
    assert max(map(len, chunks)) == 100


def test_document_id_is_requested_from_the_configured_host(open_pdf, register):
    open_pdf().getvalue()

    assert register.get_call_count("/document/doc-9/content") == 1


def test_storage_host_does_not_receive_the_key(open_pdf, register):
    open_pdf().getvalue()

    has_key_by_host = {
        (request["host"], "authorization" in request["headers"])
        for request in register.get_requests()
    }
    assert has_key_by_host == {("api", True), ("storage", False)}


def test_document_opens_as_soon_as_the_register_links_it(open_pdf, register):
    register.add_filing(NUMBER, transaction_id="tx-1", has_document=False)
    assert open_pdf().json()["message"] == "Document not available"

    register.add_filing(NUMBER, transaction_id="tx-1")

    assert open_pdf().getvalue().startswith(b"%PDF")


def test_filing_list_shows_a_late_document_within_minutes(get_json, register):
    register.add_filing(NUMBER, transaction_id="tx-1", has_document=False)
    get_json(f"/companies/{NUMBER}/filings")
    register.add_filing(NUMBER, transaction_id="tx-1", document_id="doc-9")

    with time_machine.travel(time.time() + 301):
        filing = get_json(f"/companies/{NUMBER}/filings")["items"][0]

    assert filing["document_id"] == "doc-9"


@pytest.mark.parametrize(
    ("path", "status", "expected_code"),
    [
        ("*/filing-history/*", 404, "document_not_available"),
        ("/document/*", 404, "document_not_available"),
        ("/document/*", 406, "document_not_available"),
        ("/document/*", 502, "register_unavailable"),
        ("/storage/*", 403, "register_unavailable"),
    ],
)
def test_document_failure_names_its_cause(open_pdf, register, path, status, expected_code):
    register.fail_requests(path, status=status)

    assert open_pdf().json()["code"] == expected_code


def test_finished_and_failed_downloads_release_their_thread(open_pdf, register, settings):
    settings.REGISTER_MAX_WAITING_THREADS = 1
    open_pdf().getvalue()
    register.fail_requests("/storage/*", count=1)
    open_pdf()

    assert open_pdf().getvalue().startswith(b"%PDF")

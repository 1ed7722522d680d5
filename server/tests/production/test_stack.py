"""Takes one order from sign-in to certificate through nginx, then inspects the stack."""

import uuid
from types import SimpleNamespace

import httpx
import pytest

from tests.core.files import PDF_CONTENT
from tests.production.client import PERSONAL_CODE, ApiClient, receive_frame, send_message
from tests.production.services import find_missing_programs
from tests.production.stack import run_production_stack
from tests.support import wait_until

MISSING_PROGRAMS = find_missing_programs()
pytestmark = pytest.mark.skipif(bool(MISSING_PROGRAMS), reason=f"needs {MISSING_PROGRAMS}")

FOUNDER_EMAIL = "sam.okafor@example.com"
AGENT_EMAIL = "reviewer@example.com"


@pytest.fixture(scope="module")
def stack():
    with run_production_stack() as running_stack:
        yield running_stack


@pytest.fixture(scope="module")
def journey(stack):
    founder, agent = ApiClient(stack), ApiClient(stack)
    founder.sign_in(FOUNDER_EMAIL)
    agent.sign_in(AGENT_EMAIL)
    stack.run_command("set_role", AGENT_EMAIL, "agent")
    founder.call_api("GET", "/name-availability", params={"name": "Larkfield Ceramics Ltd"})
    order = founder.pay_order(founder.complete_draft("Larkfield Ceramics Ltd"))
    incorporate_order(agent, order["id"])
    return SimpleNamespace(founder=founder, agent=agent, order_id=order["id"])


def incorporate_order(agent, order_id):
    path = f"/agent/orders/{order_id}"
    person = agent.call_api("GET", path)["people"][0]
    decision = {"version": person["version"], "id_status": "verified"}
    order = agent.call_api("POST", f"{path}/people/{person['id']}/decision", json=decision)
    agent.call_api("POST", f"{path}/mark-filed", json={"version": order["version"]})
    files = {"file": ("certificate.pdf", PDF_CONTENT)}
    agent.call_api("POST", f"{path}/certificate", data={"company_number": "16904412"}, files=files)


def test_founder_downloads_certificate(journey):
    link = journey.founder.call_api("GET", f"/orders/{journey.order_id}/certificate")

    assert httpx.get(link["url"]).content == PDF_CONTENT


def test_order_is_charged_once(stack, journey):
    assert [(entry["kind"], entry["order_id"]) for entry in stack.read_ledger()] == [
        ("charge", journey.order_id)
    ]


def test_chat_message_crosses_proxy(journey):
    with journey.founder.open_socket() as sender, journey.agent.open_socket() as recipient:
        send_message(sender, order_id=journey.order_id, message_id=str(uuid.uuid4()), body="Thanks")

        assert receive_frame(recipient, "message.new")["message"]["body"] == "Thanks"


def test_stream_event_becomes_push(stack, journey):
    journey.founder.call_api("PUT", "/watches/08412207")
    wait_until(lambda: stack.register.get_stream_connection_count() == 2, 60)

    stack.register.add_officer("08412207", "HOLT, Maya", "director")

    def get_push_messages():
        return [push["message"] for push in stack.gorush.notifications]

    wait_until(lambda: any("Maya Holt" in message for message in get_push_messages()), 60)
    assert "Maya Holt appointed as director" in get_push_messages()


def test_health_reports_services(journey):
    health = journey.founder.call_api("GET", "/health")

    assert (health["is_database_up"], health["is_redis_up"]) == (True, True)


def test_proxy_refuses_upload_far_past_limit(journey):
    files = {"file": ("certificate.pdf", bytes(30_000_000))}

    response = journey.agent.send_request(
        "POST", f"/agent/orders/{journey.order_id}/certificate", files=files
    )

    assert (response.status_code, response.json()["code"]) == (413, "too_large")


def test_logs_hold_no_secret_or_personal_data(stack, journey):
    environment = stack.release.environment
    private_values = [
        journey.founder.token,
        journey.agent.token,
        environment["REGISTER_API_KEY"],
        environment["REGISTER_STREAM_KEY"],
        environment["GORUSH_TOKEN"],
        FOUNDER_EMAIL,
        PERSONAL_CODE,
        "Okafor",
        "Larkfield",
    ]

    logs = stack.read_logs()

    assert "/auth/verify" in logs
    assert [value for value in private_values if value in logs] == []

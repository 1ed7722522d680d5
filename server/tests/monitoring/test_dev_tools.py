import pytest

from dev.seed.accounts import FOUNDER_EMAIL, seed_accounts
from dev.seed.monitoring import DAYS_FOLLOWED_BY_NUMBER, seed_monitoring
from duly.accounts.models import User
from duly.monitoring.job import run_monitoring_pass
from tests.monitoring.support import BAKERY, IN_LIQUIDATION, UNISSUED, get_event_kinds


@pytest.fixture
def founder(db, register):
    seed_accounts()
    seed_monitoring()
    return User.objects.get(email=FOUNDER_EMAIL)


def test_seed_is_idempotent(founder):
    alert_count = founder.alerts.count()

    seed_monitoring()

    assert founder.watches.count() == len(DAYS_FOLLOWED_BY_NUMBER)
    assert founder.alerts.count() == alert_count > 0


def test_seed_agrees_with_the_register(founder):
    assert run_monitoring_pass().changed_count == 0


def test_seeded_company_can_change_again(founder, register):
    register.set_status(IN_LIQUIDATION, "dissolved")

    assert run_monitoring_pass().changed_count == 1


@pytest.mark.parametrize(
    ("change", "kind"),
    [
        ("officer", "officer_appointed"),
        ("resignation", "officer_resigned"),
        ("filing", "new_filing"),
        ("status", "status_change"),
    ],
)
def test_json_routes_change_run_and_list(follower, anonymous_client, change, kind):
    anonymous_client.post("/dev/monitoring/change", {"company_number": BAKERY, "change": change})
    anonymous_client.post("/dev/monitoring/run")

    assert get_event_kinds() == [kind]
    assert len(anonymous_client.get("/dev/monitoring/pushes").json()["items"]) == 1


def test_page_lists_the_push_of_a_change(follower, client):
    client.post("/dev/monitoring", {"company_number": BAKERY, "change": "officer"})

    response = client.post("/dev/monitoring", {"run": ""}, follow=True)

    assert "Maya Holt appointed as director" in response.text


def test_page_reports_a_refused_change(follower, client):
    form = {"company_number": UNISSUED, "change": "filing"}

    assert "made no change" in client.post("/dev/monitoring", form, follow=True).text

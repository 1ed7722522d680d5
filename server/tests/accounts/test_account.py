import pytest
from django.core.management import CommandError, call_command

from duly.accounts.models import User
from duly.accounts.services import update_preferences
from tests.support import create_client

pytestmark = pytest.mark.django_db


def test_new_account_has_every_alert_on_and_system_theme(user_client):
    account = user_client.get("/me").json()

    assert account["alert_prefs"] == {"status": True, "filings": True, "officers": True}
    assert (account["theme"], account["biometric_lock"]) == ("system", False)


def test_preferences_reach_another_device(user, user_client):
    changes = {"theme": "dark", "biometric_lock": True, "alert_prefs": {"filings": False}}

    updated_account = user_client.patch("/me", changes).json()

    assert create_client(user).get("/me").json() == updated_account
    assert (updated_account["theme"], updated_account["biometric_lock"]) == ("dark", True)
    assert updated_account["alert_prefs"] == {"status": True, "filings": False, "officers": True}


def test_update_from_stale_row_keeps_other_changes(user):
    User.objects.update(alert_on_status=False)

    update_preferences(user=user, preferences={"theme": "dark"})

    assert User.objects.values_list("theme", "alert_on_status").get() == ("dark", False)


@pytest.mark.parametrize(
    ("changes", "expected_field"),
    [
        ({"theme": "sepia"}, "theme"),
        ({"alert_prefs": {"status": "maybe"}}, "alert_prefs.status"),
        ({"alert_prefs": None}, "alert_prefs"),
        ({"alert_prefs": []}, "alert_prefs"),
    ],
)
def test_invalid_preference_is_refused_and_changes_nothing(user_client, changes, expected_field):
    response = user_client.patch("/me", {"biometric_lock": True, **changes})

    assert list(response.json()["field_errors"]) == [expected_field]
    assert User.objects.get().biometric_lock is False


def test_client_cannot_set_role_or_email(user, user_client):
    user_client.patch("/me", {"role": "agent", "email": "other@example.com"})

    assert User.objects.values_list("role", "email").get() == ("user", user.email)


def test_set_role_command_grants_agent_role(user, user_client):
    call_command("set_role", user.email.upper(), "agent")

    assert user_client.get("/me").json()["role"] == "agent"


def test_set_role_command_revokes_agent_role(agent, agent_client):
    call_command("set_role", agent.email, "user")

    assert agent_client.get("/me").json()["role"] == "user"


def test_set_role_command_refuses_unknown_address():
    with pytest.raises(CommandError, match="no account has email"):
        call_command("set_role", "nobody@example.com", "agent")

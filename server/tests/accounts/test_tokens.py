from datetime import timedelta

import pytest
from django.utils import timezone
from knox.models import AuthToken

from duly.accounts.models import SignInCode
from duly.accounts.tasks import purge_expired_credentials
from tests.support import create_client, create_token

pytestmark = pytest.mark.django_db


@pytest.fixture(autouse=True)
def freeze_time(time_machine):
    time_machine.move_to(timezone.now(), tick=False)


def test_token_is_stored_hashed(user):
    token = create_token(user)

    assert token not in str(AuthToken.objects.values_list().get())


def test_sign_out_revokes_only_that_device(user, user_client):
    other_device = create_client(user)

    assert user_client.post("/auth/sign-out").status_code == 204
    assert user_client.get("/me").status_code == 401
    assert other_device.get("/me").status_code == 200


def test_token_expires_after_ninety_days_unused(user_client, time_machine):
    time_machine.shift(timedelta(days=90, seconds=1))

    assert user_client.get("/me").status_code == 401


def test_use_extends_token(user_client, time_machine):
    time_machine.shift(timedelta(days=60))
    user_client.get("/me")
    time_machine.shift(timedelta(days=60))

    assert user_client.get("/me").status_code == 200


def test_authentication_costs_two_reads_and_no_write(
    user_client, time_machine, django_assert_num_queries
):
    time_machine.shift(timedelta(hours=23))

    with django_assert_num_queries(2):
        user_client.get("/me")


@pytest.mark.parametrize("header", ["", "Bearer", "Bearer a b", f"Bearer {'0' * 64}", "Bearer é"])
def test_invalid_authorization_header_gets_401(anonymous_client, header):
    assert anonymous_client.get("/me", HTTP_AUTHORIZATION=header).status_code == 401


def test_purge_deletes_only_expired_tokens(user, agent, time_machine):
    create_token(user)
    time_machine.shift(timedelta(days=91))
    create_token(agent)

    purge_expired_credentials()

    assert AuthToken.objects.get().user == agent


def test_purge_keeps_code_requests_that_limits_still_count(request_code, time_machine):
    request_code("old@example.com")
    time_machine.shift(timedelta(hours=1))
    request_code("recent@example.com")
    time_machine.shift(timedelta(hours=23))

    purge_expired_credentials()

    assert SignInCode.objects.get().email == "recent@example.com"

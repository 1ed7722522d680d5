import hashlib
from collections import Counter
from datetime import timedelta

import pytest
from django.utils import timezone
from knox.models import AuthToken

from duly.accounts.models import SignInCode, User
from tests.accounts.factories import UserFactory
from tests.accounts.support import EMAIL, get_wrong_code, post_code_request, post_verification
from tests.support import run_concurrently

pytestmark = pytest.mark.django_db


def test_correct_code_creates_account_and_returns_working_token(request_code, anonymous_client):
    session = post_verification(request_code()).json()

    response = anonymous_client.get("/me", HTTP_AUTHORIZATION=f"Bearer {session['token']}")

    assert response.json() == session["user"]
    assert (session["user"]["email"], session["user"]["role"]) == (EMAIL, "user")


def test_request_does_not_create_account(request_code):
    request_code()

    assert not User.objects.exists()


def test_address_matches_regardless_of_case_and_spaces(request_code):
    user = UserFactory(email=EMAIL)

    session = post_verification(request_code("  Sam@Example.com "), "SAM@example.COM\n").json()

    assert session["user"]["id"] == str(user.id)


def test_request_reply_does_not_depend_on_account_existence():
    reply_without_account = post_code_request()
    UserFactory(email=EMAIL)
    reply_with_account = post_code_request()

    assert reply_with_account.status_code == reply_without_account.status_code == 200
    assert reply_with_account.content == reply_without_account.content


@pytest.mark.parametrize("template", ["{} {}", "{}-{}", " {}{}\n", "{}\u00a0{}"])
def test_pasted_code_is_accepted(request_code, template):
    code = request_code()

    assert post_verification(template.format(code[:3], code[3:])).status_code == 200


def test_code_keeps_leading_zeros(request_code, monkeypatch):
    monkeypatch.setattr("secrets.randbelow", lambda limit: 42)

    assert request_code() == "000042"
    assert post_verification("000042").status_code == 200


@pytest.mark.parametrize("code", ["", "12345", "1234567", "12345x", "١٢٣٤٥٦", None, ["123456"]])
def test_malformed_code_gets_field_error_and_uses_no_attempt(request_code, code):
    request_code()

    response = post_verification(code)

    assert response.json()["field_errors"] == {"code": "Enter the 6-digit code from the email."}
    assert SignInCode.objects.get().attempt_count == 0


def test_wrong_codes_count_down_remaining_attempts(request_code):
    wrong_code = get_wrong_code(request_code())

    messages = [post_verification(wrong_code).json()["message"] for _ in range(5)]

    assert messages == [
        "That code isn't right. 4 attempts left.",
        "That code isn't right. 3 attempts left.",
        "That code isn't right. 2 attempts left.",
        "That code isn't right. 1 attempt left.",
        "Too many wrong attempts. Send a new code.",
    ]


@pytest.mark.parametrize(("wrong_count", "expected_status"), [(4, 200), (5, 400)])
def test_correct_code_works_only_within_five_attempts(request_code, wrong_count, expected_status):
    code = request_code()
    for _ in range(wrong_count):
        post_verification(get_wrong_code(code))

    assert post_verification(code).status_code == expected_status


@pytest.mark.parametrize(("age_seconds", "expected_error"), [(599, None), (600, "code_expired")])
def test_code_expires_after_ten_minutes(request_code, time_machine, age_seconds, expected_error):
    time_machine.move_to(timezone.now(), tick=False)
    code = request_code()
    time_machine.shift(timedelta(seconds=age_seconds))

    assert post_verification(code).json().get("code") == expected_error


def test_code_works_once(request_code):
    code = request_code()
    post_verification(code)

    assert post_verification(code).json()["code"] == "code_expired"


def test_new_code_cancels_previous_code(request_code):
    previous_code = request_code()
    new_code = request_code()

    assert post_verification(previous_code).json()["code"] == "wrong_code"
    assert post_verification(new_code).status_code == 200
    assert post_verification(previous_code).json()["code"] == "code_expired"


def test_code_does_not_work_for_another_address(request_code):
    code = request_code()
    request_code("alex@example.com")

    assert post_verification(code, "alex@example.com").json()["code"] == "wrong_code"


def test_code_and_client_address_are_stored_only_as_keyed_hashes(request_code):
    code = request_code()

    stored_values = {str(value) for value in SignInCode.objects.values_list().get()}

    assert stored_values.isdisjoint({code, hashlib.sha256(code.encode()).hexdigest(), "127.0.0.1"})


def test_verification_cannot_set_role(request_code, anonymous_client):
    anonymous_client.post("/auth/verify", {"email": EMAIL, "code": request_code(), "role": "agent"})

    assert User.objects.get().role == "user"


@pytest.mark.django_db(transaction=True)
def test_twenty_parallel_wrong_guesses_use_five_attempts(request_code):
    wrong_code = get_wrong_code(request_code())

    responses = run_concurrently([lambda: post_verification(wrong_code)] * 20)

    assert SignInCode.objects.get().attempt_count == 5
    assert Counter(response.json()["code"] for response in responses) == {
        "wrong_code": 4,
        "attempts_exhausted": 16,
    }


@pytest.mark.django_db(transaction=True)
def test_two_parallel_correct_guesses_issue_one_token(request_code):
    code = request_code()

    responses = run_concurrently([lambda: post_verification(code)] * 2)

    assert sorted(response.status_code for response in responses) == [200, 400]
    assert AuthToken.objects.count() == 1

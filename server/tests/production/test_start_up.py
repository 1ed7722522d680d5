import pytest

from tests.production.release import Release


@pytest.fixture(scope="module")
def release(tmp_path_factory):
    return Release(tmp_path_factory.mktemp("release"))


def test_deployment_checks_pass_without_payment_gateway(release):
    result = release.run_command("check", "--deploy", "--fail-level", "WARNING")

    assert result.returncode == 0, result.stderr


@pytest.mark.parametrize(
    "name",
    [
        "SECRET_KEY",
        "FIELD_ENCRYPTION_KEYS",
        "REGISTER_API_KEY",
        "STORAGE_BUCKET",
        "PUSH_SENDER",
        "EMAIL_URL",
    ],
)
def test_missing_variable_stops_start_up_with_its_name(release, name):
    result = release.run_command("check", **{name: ""})

    assert result.returncode != 0
    assert f"{name} is required" in result.stderr


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("PUSH_SENDER", "dev.push.FakePushSender"),
        ("PAYMENT_GATEWAY", "tests.fakes.payment_gateway.FakePaymentGateway"),
        ("FIELD_ENCRYPTION_KEYS", "not-a-key"),
    ],
)
def test_unusable_variable_stops_start_up_with_its_name(release, name, value):
    result = release.run_command("check", **{name: value})

    assert result.returncode != 0
    assert name in result.stderr.splitlines()[-1]

import httpx
import pytest

from duly.notifications.gorush import GorushPushSender
from duly.notifications.sender import DeviceToken, InvalidDeviceTokenError, PushError
from tests.fakes.gorush import FakeGorush

IOS_TOKEN = DeviceToken("ios", "ab" * 32)
ANDROID_TOKEN = DeviceToken("android", "installation:APA91b-token")
DATA = {"type": "order", "order_id": "42"}


@pytest.fixture
def gorush(settings):
    server = FakeGorush()
    server.start()
    settings.GORUSH_URL = server.url
    settings.GORUSH_TOKEN = server.token
    settings.IOS_BUNDLE_ID = "uk.duly.app"
    yield server
    server.stop()


def send_push(device_token, title="ACME LTD"):
    GorushPushSender().send(device_token, title, "Accounts filed", DATA, collapse_id="order-42")


def test_ios_push_has_topic_collapse_id_and_data_under_body(gorush):
    send_push(IOS_TOKEN)

    assert gorush.notifications == [
        {
            "platform": 1,
            "tokens": [IOS_TOKEN.value],
            "title": "ACME LTD",
            "message": "Accounts filed",
            "priority": "high",
            "sound": "default",
            "topic": "uk.duly.app",
            "push_type": "alert",
            "collapse_id": "order-42",
            "data": {"body": DATA},
        }
    ]


def test_android_push_has_channel_tags_and_no_topic(gorush):
    send_push(ANDROID_TOKEN)

    assert gorush.notifications == [
        {
            "platform": 2,
            "tokens": [ANDROID_TOKEN.value],
            "title": "ACME LTD",
            "message": "Accounts filed",
            "priority": "high",
            "android": {
                "notification": {"channel_id": "updates", "sound": "default", "tag": "order-42"}
            },
            "data": {"body": DATA, "tag": "order-42"},
        }
    ]


def test_markup_reaches_relay_as_literal_text(gorush):
    send_push(IOS_TOKEN, title='"><B>OAK</B> & ASH LTD')

    [notification] = httpx.get(f"{gorush.url}/_pushes").json()["notifications"]
    assert notification["title"] == '"><B>OAK</B> & ASH LTD'


@pytest.mark.parametrize(
    ("device_token", "provider_error"),
    [
        (IOS_TOKEN, "Unregistered"),
        (IOS_TOKEN, "BadDeviceToken"),
        (ANDROID_TOKEN, "NotRegistered"),
        (ANDROID_TOKEN, "Requested entity was not found."),
    ],
)
def test_rejected_token_raises_invalid_token_error(gorush, device_token, provider_error):
    gorush.provider_errors[device_token.value] = provider_error

    with pytest.raises(InvalidDeviceTokenError):
        send_push(device_token)


@pytest.mark.parametrize("provider_error", ["TooManyRequests", "DeviceTokenNotForTopic"])
def test_other_provider_error_does_not_invalidate_token(gorush, provider_error):
    gorush.provider_errors[IOS_TOKEN.value] = provider_error

    with pytest.raises(PushError, match=provider_error) as raised:
        send_push(IOS_TOKEN)

    assert raised.type is PushError


def test_error_text_omits_device_token(gorush):
    gorush.provider_errors[IOS_TOKEN.value] = (
        f'Post "https://apns.example/3/device/{IOS_TOKEN.value}": i/o timeout'
    )

    with pytest.raises(PushError, match="i/o timeout") as raised:
        send_push(IOS_TOKEN)

    assert IOS_TOKEN.value not in str(raised.value)


def test_disabled_platform_raises(gorush):
    gorush.enabled_platforms = {1}

    with pytest.raises(PushError, match="platform is disabled"):
        send_push(ANDROID_TOKEN)


def test_wrong_relay_token_raises(gorush, settings):
    settings.GORUSH_TOKEN = "another-token"

    with pytest.raises(PushError, match="status 401"):
        send_push(IOS_TOKEN)


@pytest.mark.parametrize("body", ["ok", {}, {"counts": 1, "logs": None}])
def test_malformed_response_raises(gorush, body):
    gorush.fixed_response = (200, body)

    with pytest.raises(PushError, match="no valid counts and logs"):
        send_push(IOS_TOKEN)


def test_stopped_relay_raises(gorush):
    gorush.stop()

    with pytest.raises(PushError, match="ConnectError"):
        send_push(IOS_TOKEN)

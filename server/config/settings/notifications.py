"""Push notifications."""

from datetime import timedelta

from config.environment import get_required_variable

GORUSH_SENDER = "duly.notifications.gorush.GorushPushSender"

# The dotted path of a class that implements duly.notifications.sender.PushSender.
PUSH_SENDER = get_required_variable("PUSH_SENDER")

if PUSH_SENDER == GORUSH_SENDER:
    GORUSH_URL = get_required_variable("GORUSH_URL")
    # One of the relay's `api.auth.tokens`. Gorush 1.23 has no authentication of its own.
    GORUSH_TOKEN = get_required_variable("GORUSH_TOKEN")
    IOS_BUNDLE_ID = get_required_variable("IOS_BUNDLE_ID")

PUSH_TIMEOUT_SECONDS = 10.0
# A push is marked failed when the attempt after the last delay fails.
PUSH_RETRY_DELAYS_SECONDS = (10, 60, 300, 900)
# A push that a dead worker had claimed becomes due again after this time.
PUSH_LEASE = timedelta(minutes=1)
PUSH_RETENTION = timedelta(days=1)

# knox's own default. Django resolves a migration's foreign key to the token model through it.
KNOX_TOKEN_MODEL = "knox.AuthToken"

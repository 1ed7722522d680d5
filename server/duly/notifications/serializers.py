from typing import Any

from rest_framework import serializers

from duly.notifications.models import MAX_PUSH_TOKEN_LENGTH, Platform


class DeviceSerializer(serializers.Serializer[Any]):
    platform = serializers.ChoiceField(Platform.choices)
    # A relay puts an APNs token in a URL path, so only the two providers' characters are allowed.
    push_token = serializers.RegexField(
        r"^[A-Za-z0-9_:-]+$",
        max_length=MAX_PUSH_TOKEN_LENGTH,
        allow_null=True,
        help_text="The APNs or FCM token. Null reports that notifications are not allowed.",
        error_messages={"invalid": "That isn't a notification token."},
    )

import re
from typing import Any

from rest_framework import serializers

from duly.accounts.email_addresses import normalize_email
from duly.accounts.models import Role, Theme, User
from duly.accounts.sign_in import CODE_LENGTH, Session

EMAIL_MESSAGE = "Enter an email address like name@example.com."
CODE_MESSAGE = f"Enter the {CODE_LENGTH}-digit code from the email."
MISSING_OR_INVALID = ("required", "null", "blank", "invalid")


class EmailAddressField(serializers.CharField):
    default_error_messages = dict.fromkeys(MISSING_OR_INVALID, EMAIL_MESSAGE)

    def to_internal_value(self, data: Any) -> str:
        email = normalize_email(super().to_internal_value(data))
        if email is None:
            self.fail("invalid")
        return email


class CodeField(serializers.CharField):
    default_error_messages = dict.fromkeys(MISSING_OR_INVALID, CODE_MESSAGE)

    def to_internal_value(self, data: Any) -> str:
        code = re.sub(r"[\s-]", "", super().to_internal_value(data))
        if not re.fullmatch(f"[0-9]{{{CODE_LENGTH}}}", code):
            self.fail("invalid")
        return code


class CodeRecipientSerializer(serializers.Serializer[Any]):
    email = EmailAddressField()


class CodeVerificationSerializer(CodeRecipientSerializer):
    code = CodeField(help_text="Spaces and hyphens are ignored.")


class AlertPreferencesSerializer(serializers.Serializer[User]):
    status = serializers.BooleanField(source="alert_on_status")
    filings = serializers.BooleanField(source="alert_on_filings")
    officers = serializers.BooleanField(source="alert_on_officers")


class AlertPreferenceChangesSerializer(serializers.Serializer[User]):
    status = serializers.BooleanField(source="alert_on_status", required=False)
    filings = serializers.BooleanField(source="alert_on_filings", required=False)
    officers = serializers.BooleanField(source="alert_on_officers", required=False)


class PreferencesSerializer(serializers.Serializer[User]):
    theme = serializers.ChoiceField(Theme.choices)
    biometric_lock = serializers.BooleanField()
    alert_prefs = AlertPreferenceChangesSerializer(source="*")


class AccountSerializer(serializers.Serializer[User]):
    id = serializers.UUIDField()
    email = serializers.CharField()
    role = serializers.ChoiceField(Role.choices)
    theme = serializers.ChoiceField(Theme.choices)
    biometric_lock = serializers.BooleanField()
    alert_prefs = AlertPreferencesSerializer(source="*")
    created_at = serializers.DateTimeField()


class SessionSerializer(serializers.Serializer[Session]):
    token = serializers.CharField(help_text="Sent as `Authorization: Bearer <token>`.")
    user = AccountSerializer()

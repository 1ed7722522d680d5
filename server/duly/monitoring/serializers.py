from typing import Any

from rest_framework import serializers

from duly.companies.serializers import StatusSerializer
from duly.monitoring.models import (
    AlertDelivery,
    ChangeKind,
    ProfileSection,
    Severity,
    Watch,
)
from duly.monitoring.selectors import MAX_UNREAD_COUNT, Watchlist, WatchlistSummary
from duly.notifications.models import PushStatus

MAX_READ_IDS = 200


class WatchSerializer(serializers.Serializer[Watch]):
    company_number = serializers.CharField(source="company_id")
    company_name = serializers.CharField(source="company.display_name")
    status = StatusSerializer(source="company.status_badge", allow_null=True)
    needs_attention = serializers.BooleanField(source="company.needs_attention")
    added_at = serializers.DateTimeField()
    last_changed_at = serializers.DateTimeField(
        allow_null=True, help_text="Null if nothing has changed since `added_at`."
    )


class WatchlistSummarySerializer(serializers.Serializer[WatchlistSummary]):
    week_change_count = serializers.IntegerField()
    week_company_count = serializers.IntegerField()
    attention_count = serializers.IntegerField()
    last_checked_at = serializers.DateTimeField(
        allow_null=True, help_text="The check time of the least recently checked company."
    )
    is_behind = serializers.BooleanField(help_text="Recent changes may not have been found yet.")


class WatchlistSerializer(serializers.Serializer[Watchlist]):
    items = WatchSerializer(many=True)
    follow_limit = serializers.IntegerField()
    summary = WatchlistSummarySerializer()


class AlertSerializer(serializers.Serializer[AlertDelivery]):
    id = serializers.UUIDField()
    company_number = serializers.CharField(source="event.company_number")
    company_name = serializers.CharField(source="event.company_name")
    kind = serializers.ChoiceField(ChangeKind.choices, source="event.kind")
    severity = serializers.ChoiceField(Severity.choices, source="event.severity")
    section = serializers.ChoiceField(ProfileSection.choices, source="event.section")
    summary = serializers.CharField(source="event.summary")
    occurred_at = serializers.DateTimeField(source="event.occurred_at")
    detected_at = serializers.DateTimeField()
    read_at = serializers.DateTimeField(allow_null=True)
    push_status = serializers.ChoiceField(PushStatus.choices)


class UnreadCountSerializer(serializers.Serializer[Any]):
    unread_count = serializers.IntegerField(help_text=f"Counts up to {MAX_UNREAD_COUNT}.")


class AlertPageSerializer(UnreadCountSerializer):
    items = AlertSerializer(many=True)
    next_cursor = serializers.CharField(allow_null=True)


class ReadAlertsSerializer(serializers.Serializer[Any]):
    ids = serializers.ListField(
        child=serializers.UUIDField(), required=False, max_length=MAX_READ_IDS
    )
    until = serializers.DateTimeField(
        required=False, help_text="Marks every alert whose `detected_at` is no later than this."
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if len(attrs) != 1:
            raise serializers.ValidationError("Send either ids or until.")
        return attrs

from typing import Any

from rest_framework import serializers

from duly.chat.queue.selectors import QueueEntry, QueueSegment
from duly.formation.choices import OrderState, Package


class QueueQuerySerializer(serializers.Serializer[Any]):
    segment = serializers.ChoiceField(QueueSegment.choices, default=QueueSegment.TO_REVIEW)
    cursor = serializers.CharField(required=False, help_text="`next_cursor` of the previous page.")


class QueueEntrySerializer(serializers.Serializer[QueueEntry]):
    id = serializers.UUIDField(source="order.id")
    proposed_name = serializers.CharField(source="order.proposed_name", allow_blank=True)
    package = serializers.ChoiceField(Package.choices, source="order.package")
    state = serializers.ChoiceField(OrderState.choices, source="order.state")
    waiting_since = serializers.DateTimeField(source="order.waiting_since")
    director_count = serializers.IntegerField()
    unread_count = serializers.IntegerField()
    is_resubmitted = serializers.BooleanField()
    has_sensitive_word = serializers.BooleanField()


class QueueCountsSerializer(serializers.Serializer[Any]):
    to_review = serializers.IntegerField()
    with_register = serializers.IntegerField()
    with_founder = serializers.IntegerField()


class QueuePageSerializer(serializers.Serializer[Any]):
    items = QueueEntrySerializer(many=True)
    next_cursor = serializers.CharField(allow_null=True)
    counts = QueueCountsSerializer()

from rest_framework import serializers

from duly.operations.selectors import Health


class HealthSerializer(serializers.Serializer[Health]):
    is_database_up = serializers.BooleanField()
    is_redis_up = serializers.BooleanField()
    monitoring_run_age_seconds = serializers.FloatField(allow_null=True)
    stream_event_age_seconds = serializers.FloatField(allow_null=True)

from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from duly.formation.models import FormationOrder
from duly.privacy.deletion import OrderOutcome, get_order_outcome


class RetentionPolicySerializer(serializers.Serializer[Any]):
    record_retention_years = serializers.IntegerField()


class AffectedOrderSerializer(serializers.Serializer[FormationOrder]):
    id = serializers.UUIDField()
    proposed_name = serializers.CharField()
    amount_pence = serializers.IntegerField()
    outcome = serializers.SerializerMethodField()

    @extend_schema_field(serializers.ChoiceField(OrderOutcome.choices))
    def get_outcome(self, order: FormationOrder) -> str:
        return get_order_outcome(order)


class DeletionPreviewSerializer(RetentionPolicySerializer):
    orders = AffectedOrderSerializer(many=True)

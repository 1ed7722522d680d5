"""Prices, packages, and an order's payment."""

from typing import Any

from rest_framework import serializers

from duly.formation.choices import (
    Package,
)
from duly.formation.services.payment import get_return_url
from duly.payments.models import PaymentAttempt, PaymentStatus, RefundStatus


class PriceSerializer(serializers.Serializer[Any]):
    fee_pence = serializers.IntegerField(help_text="The Companies House fee, which has no VAT.")
    service_pence = serializers.IntegerField()
    vat_pence = serializers.IntegerField()
    amount_pence = serializers.IntegerField(help_text="The total.")


class PackageOfferSerializer(serializers.Serializer[Any]):
    package = serializers.ChoiceField(Package.choices)
    name = serializers.CharField()
    features = serializers.ListField(child=serializers.CharField())
    price = PriceSerializer()
    is_available = serializers.BooleanField()


class PackageListSerializer(serializers.Serializer[Any]):
    is_available = serializers.BooleanField(help_text="False if no package can be bought.")
    items = PackageOfferSerializer(many=True)


class RefundSerializer(serializers.Serializer[Any]):
    status = serializers.ChoiceField(RefundStatus.choices)
    refunded_at = serializers.DateTimeField(allow_null=True)


class PaymentSerializer(serializers.Serializer[PaymentAttempt]):
    status = serializers.ChoiceField(
        PaymentStatus.choices, help_text="`pending` means that the result is not yet known."
    )
    amount_pence = serializers.IntegerField()
    action_url = serializers.SerializerMethodField()
    return_url = serializers.SerializerMethodField()
    decline_reason = serializers.CharField()
    refund = RefundSerializer(allow_null=True)

    def get_action_url(self, attempt: PaymentAttempt) -> str | None:
        if attempt.status != PaymentStatus.ACTION_REQUIRED:
            return None
        return str(self.context["request"].build_absolute_uri(attempt.action_url))

    def get_return_url(self, attempt: PaymentAttempt) -> str:
        return get_return_url(attempt.order_id)

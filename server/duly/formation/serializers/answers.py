"""The founder's answers in an order response."""

from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from duly.core.storage import build_signed_url
from duly.formation.application.addresses import ADDRESS_FIELDS, resolve_service_address
from duly.formation.application.control import describe_control, get_share_capital
from duly.formation.choices import (
    DeclaredControl,
    IdStatus,
    PersonRole,
    ServiceAddressSource,
)
from duly.formation.models import OrderPerson
from duly.formation.state_machine import EDITABLE_STATES


class OrderAddressSerializer(serializers.Serializer[Any]):
    line_1 = serializers.CharField()
    line_2 = serializers.CharField()
    town = serializers.CharField()
    postcode = serializers.CharField()
    country = serializers.CharField()

    def to_representation(self, instance: dict[str, str]) -> dict[str, str]:
        return {field: instance.get(field, "") for field in ADDRESS_FIELDS}


class ShareCapitalSerializer(serializers.Serializer[Any]):
    shares = serializers.IntegerField()
    nominal_pence = serializers.IntegerField(allow_null=True)
    total_text = serializers.CharField(help_text="The total nominal value, such as £100.00.")


class PersonSerializer(serializers.Serializer[OrderPerson]):
    id = serializers.UUIDField()
    version = serializers.IntegerField()
    roles = serializers.ListField(child=serializers.ChoiceField(PersonRole.choices))
    full_name = serializers.CharField()
    forenames = serializers.CharField()
    surname = serializers.CharField()
    former_names = serializers.CharField()
    dob = serializers.DateField(allow_null=True)
    nationality = serializers.CharField()
    country_of_residence = serializers.CharField()
    home_address = OrderAddressSerializer()
    service_address_source = serializers.ChoiceField(ServiceAddressSource.choices)
    service_address = OrderAddressSerializer(help_text="As entered for the source `other`.")
    resolved_service_address = serializers.SerializerMethodField()
    shares_held = serializers.IntegerField()
    share_percent = serializers.SerializerMethodField()
    declared_control = serializers.ListField(child=serializers.ChoiceField(DeclaredControl.choices))
    control_nature = serializers.ListField(child=serializers.CharField())
    control_descriptions = serializers.SerializerMethodField()
    id_status = serializers.ChoiceField(IdStatus.choices)
    id_failure_reason = serializers.CharField()
    has_id_document = serializers.SerializerMethodField()
    has_selfie = serializers.SerializerMethodField()
    has_personal_code = serializers.SerializerMethodField()

    @extend_schema_field(OrderAddressSerializer)
    def get_resolved_service_address(self, person: OrderPerson) -> Any:
        return OrderAddressSerializer(resolve_service_address(person.order, person)).data

    def get_share_percent(self, person: OrderPerson) -> float:
        share_count = get_share_capital(person.order).shares
        return round(100 * person.shares_held / share_count, 2) if share_count else 0

    def get_control_descriptions(self, person: OrderPerson) -> list[str]:
        return describe_control(person)

    def get_has_id_document(self, person: OrderPerson) -> bool:
        return bool(person.id_doc_path)

    def get_has_selfie(self, person: OrderPerson) -> bool:
        return bool(person.selfie_path)

    def get_has_personal_code(self, person: OrderPerson) -> bool:
        return bool(person.encrypted_personal_code)


class PhotoLinksSerializer(serializers.Serializer[OrderPerson]):
    version = serializers.IntegerField()
    id_document_url = serializers.SerializerMethodField()
    selfie_url = serializers.SerializerMethodField()

    def get_id_document_url(self, person: OrderPerson) -> str | None:
        return self.build_photo_url(person, person.id_doc_path)

    def get_selfie_url(self, person: OrderPerson) -> str | None:
        return self.build_photo_url(person, person.selfie_path)

    def build_photo_url(self, person: OrderPerson, path: str) -> str | None:
        return build_signed_url(self.context["request"], path) if path else None


class OrderPersonSerializer(PersonSerializer, PhotoLinksSerializer):
    """A person as the founder sees them. Photo links are given while the order is editable."""

    def build_photo_url(self, person: OrderPerson, path: str) -> str | None:
        is_editable = person.order.state in EDITABLE_STATES
        return super().build_photo_url(person, path) if is_editable else None

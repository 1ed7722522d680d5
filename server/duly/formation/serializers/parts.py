"""The parts of the order responses."""

from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from duly.core.storage import build_signed_url
from duly.formation.application.addresses import ADDRESS_FIELDS, resolve_service_address
from duly.formation.application.compliance import CheckStatus
from duly.formation.application.control import describe_control, get_share_capital
from duly.formation.application.dates import DEADLINE_KEYS
from duly.formation.application.statements import STATEMENT_TEXTS
from duly.formation.choices import (
    ActorRole,
    DeclaredControl,
    IdStatus,
    OrderState,
    Package,
    PersonRole,
    ServiceAddressSource,
    Step,
)
from duly.formation.models import OrderPerson
from duly.formation.services.payment import get_return_url
from duly.formation.state_machine import EDITABLE_STATES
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


class StepProblemSerializer(serializers.Serializer[Any]):
    person_id = serializers.UUIDField(allow_null=True)
    field = serializers.CharField(help_text="A dotted request field, such as office.postcode.")
    message = serializers.CharField()


class StepResultSerializer(serializers.Serializer[Any]):
    step = serializers.ChoiceField(Step.choices)
    is_complete = serializers.BooleanField()
    problems = StepProblemSerializer(many=True)


class ComplianceCheckSerializer(serializers.Serializer[Any]):
    step = serializers.ChoiceField(Step.choices)
    status = serializers.ChoiceField([status.value for status in CheckStatus])
    title = serializers.CharField()
    detail = serializers.CharField()
    person_id = serializers.UUIDField(allow_null=True)


class LegalStatementSerializer(serializers.Serializer[Any]):
    key = serializers.ChoiceField(list(STATEMENT_TEXTS))
    text = serializers.CharField()
    confirmed_at = serializers.DateTimeField(allow_null=True)


class TimelineEntrySerializer(serializers.Serializer[Any]):
    state = serializers.ChoiceField(OrderState.choices, source="to_state")
    actor_role = serializers.ChoiceField(ActorRole.choices)
    reason = serializers.CharField()
    occurred_at = serializers.DateTimeField()


class AgentRequestSerializer(serializers.Serializer[Any]):
    reason = serializers.CharField()
    requested_at = serializers.DateTimeField()
    is_open = serializers.BooleanField()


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


class FirstDeadlineSerializer(serializers.Serializer[Any]):
    key = serializers.ChoiceField(DEADLINE_KEYS)
    title = serializers.CharField()
    description = serializers.CharField()
    due_on = serializers.DateField(allow_null=True)


class CertificateLinkSerializer(serializers.Serializer[Any]):
    url = serializers.CharField(help_text="A signed link that expires in minutes.")
    file_name = serializers.CharField()


class FilingEntrySerializer(serializers.Serializer[Any]):
    label = serializers.CharField()  # type: ignore[assignment]
    value = serializers.CharField()


class FilingSectionSerializer(serializers.Serializer[Any]):
    title = serializers.CharField()
    entries = FilingEntrySerializer(many=True)


class FilingSheetSerializer(serializers.Serializer[Any]):
    version = serializers.IntegerField()
    warnings = ComplianceCheckSerializer(many=True)
    sections = FilingSectionSerializer(many=True)

"""Request bodies. They refuse only what cannot be stored; the rest is a step's problem."""

from typing import Any

from rest_framework import serializers

from duly.formation.application.addresses import normalize_address
from duly.formation.application.amounts import parse_nominal_pence, parse_share_count
from duly.formation.application.personal_codes import parse_personal_code
from duly.formation.application.statements import STATEMENT_TEXTS
from duly.formation.choices import (
    DeclaredControl,
    IdStatus,
    Package,
    PersonRole,
    PhotoKind,
    ServiceAddressSource,
)
from duly.formation.rules.postcodes import Jurisdiction
from duly.formation.rules.sic_search import get_sic_code
from duly.formation.serializers.fields import TextField, build_reason_field
from duly.formation.services.people import MAX_PERSON_COUNT, PERSON_LIMIT_MESSAGE
from duly.register.company_numbers import normalize_company_number

MAX_SIC_CODE_COUNT = 4


class CreateOrderSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    package = serializers.ChoiceField(Package.choices)


class AddressInputSerializer(serializers.Serializer[Any]):
    """Replaces the whole address. A blank country is the United Kingdom."""

    line_1 = TextField(max_length=50)
    line_2 = TextField(max_length=50)
    town = TextField(max_length=50)
    postcode = TextField(max_length=20)
    country = TextField(max_length=60)

    def validate(self, attrs: dict[str, str]) -> dict[str, str]:
        return normalize_address(attrs)


class PersonInputSerializer(serializers.Serializer[Any]):
    """An omitted field keeps its value."""

    roles = serializers.ListField(
        child=serializers.ChoiceField(PersonRole.choices),
        required=False,
        help_text="`psc` is derived, and ignored here.",
    )
    forenames = TextField(max_length=50)
    surname = TextField(max_length=160)
    former_names = TextField(max_length=160)
    dob = serializers.DateField(
        required=False,
        allow_null=True,
        input_formats=["%Y-%m-%d"],
        error_messages={"invalid": "Enter a real date of birth."},
    )
    nationality = TextField(max_length=50)
    country_of_residence = TextField(max_length=60)
    home_address = AddressInputSerializer(required=False)
    service_address_source = serializers.ChoiceField(ServiceAddressSource.choices, required=False)
    service_address = AddressInputSerializer(required=False)
    shares_held = TextField(max_length=20, parse=parse_share_count, help_text="As typed: 1,000.")
    declared_control = serializers.ListField(
        child=serializers.ChoiceField(DeclaredControl.choices), required=False
    )

    def validate_declared_control(self, keys: list[str]) -> list[str]:
        return [key for key in DeclaredControl.values if key in keys]


class PersonChangeSerializer(PersonInputSerializer):
    id = serializers.UUIDField()


class OrderInputSerializer(serializers.Serializer[Any]):
    """An omitted field keeps its value."""

    package = serializers.ChoiceField(Package.choices, required=False)
    proposed_name = TextField(max_length=500)
    office = AddressInputSerializer(required=False)
    jurisdiction = serializers.ChoiceField(
        Jurisdiction.choices, required=False, help_text="If omitted, it follows the postcode."
    )
    registered_email = TextField(max_length=254)
    nominal_value = TextField(
        source="nominal_pence",
        max_length=20,
        parse=parse_nominal_pence,
        help_text="As typed: £1, 1.00 or 50p.",
    )
    sic_codes = serializers.ListField(
        child=serializers.CharField(),
        required=False,
        max_length=MAX_SIC_CODE_COUNT,
        error_messages={"max_length": "Choose up to {max_length} activities."},
    )
    people = serializers.ListSerializer[Any](
        child=PersonChangeSerializer(),
        required=False,
        max_length=MAX_PERSON_COUNT,
        help_text="Creates or updates these people and keeps the others.",
        error_messages={"max_length": PERSON_LIMIT_MESSAGE},
    )

    def validate_sic_codes(self, codes: list[str]) -> list[str]:
        if any(get_sic_code(code) is None for code in codes):
            raise serializers.ValidationError("Choose activities from the list.")
        return list(dict.fromkeys(codes))


class ConfirmStatementsSerializer(serializers.Serializer[Any]):
    keys = serializers.ListField(child=serializers.ChoiceField(list(STATEMENT_TEXTS)))


class PhotoUploadSerializer(serializers.Serializer[Any]):
    kind = serializers.ChoiceField(PhotoKind.choices)
    file = serializers.FileField(source="upload", allow_empty_file=True)


class PersonalCodeSerializer(serializers.Serializer[Any]):
    personal_code = TextField(required=True, parse=parse_personal_code)


class PayOrderSerializer(serializers.Serializer[Any]):
    idempotency_key = serializers.UUIDField(
        help_text="Repeat it to retry; use a new one after a declined or cancelled payment."
    )
    amount_pence = serializers.IntegerField(
        help_text="The total on screen. Nothing is charged if the price differs."
    )


class OrderVersionSerializer(serializers.Serializer[Any]):
    version = serializers.IntegerField(help_text="The order's `version` on screen.")


class RequestChangesSerializer(OrderVersionSerializer):
    reason = build_reason_field()


class RejectionSerializer(serializers.Serializer[Any]):
    reason = build_reason_field()


class IdentityDecisionSerializer(serializers.Serializer[Any]):
    version = serializers.IntegerField(help_text="The person's `version` on screen.")
    id_status = serializers.ChoiceField([IdStatus.VERIFIED.value, IdStatus.FAILED.value])
    reason = build_reason_field(required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["id_status"] == IdStatus.FAILED and not attrs.get("reason"):
            raise serializers.ValidationError({"reason": "Give a reason."})
        return attrs


class CertificateUploadSerializer(serializers.Serializer[Any]):
    file = serializers.FileField(source="upload", allow_empty_file=True)
    company_number = TextField(required=True)
    incorporated_on = serializers.DateField(
        required=False,
        help_text="Today if omitted.",
        error_messages={"invalid": "Enter the date on the certificate."},
    )

    def validate_company_number(self, text: str) -> str:
        number = normalize_company_number(text)
        if number is None:
            raise serializers.ValidationError("Enter the company number, such as 16904412.")
        return number

from typing import Any

from rest_framework import serializers

from duly.companies.serializers import CompanySummarySerializer
from duly.formation.choices import NameStatus
from duly.formation.rules.postcodes import Jurisdiction

# Above the name limit, so that a name that is too long gets its requirement's message.
MAX_QUERY_LENGTH = 500


def create_query_field() -> serializers.CharField:
    return serializers.CharField(
        allow_blank=True,
        max_length=MAX_QUERY_LENGTH,
        error_messages={"max_length": f"Enter at most {MAX_QUERY_LENGTH} characters."},
    )


class NameQuerySerializer(serializers.Serializer[Any]):
    name = create_query_field()


class SicQuerySerializer(serializers.Serializer[Any]):
    q = create_query_field()


class PostcodeQuerySerializer(serializers.Serializer[Any]):
    postcode = create_query_field()


class NameRequirementSerializer(serializers.Serializer[Any]):
    code = serializers.CharField()
    description = serializers.CharField()
    error = serializers.CharField(allow_null=True)


class NameCheckSerializer(serializers.Serializer[Any]):
    name = serializers.CharField()
    error = serializers.CharField(allow_null=True)
    requirements = NameRequirementSerializer(many=True)
    status = serializers.ChoiceField(NameStatus.choices)
    conflict = CompanySummarySerializer(allow_null=True)
    sensitive_words = serializers.ListField(child=serializers.CharField())


class SicCodeSerializer(serializers.Serializer[Any]):
    code = serializers.CharField()
    title = serializers.CharField()


class PostcodeLocationSerializer(serializers.Serializer[Any]):
    postcode = serializers.CharField()
    jurisdictions = serializers.ListField(
        child=serializers.ChoiceField(Jurisdiction.choices),
        help_text="Those that an office at the postcode can be in, the default first.",
    )

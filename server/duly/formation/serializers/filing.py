"""The filing sheet, and what incorporation produces."""

from typing import Any

from rest_framework import serializers

from duly.formation.application.dates import DEADLINE_KEYS
from duly.formation.serializers.progress import ComplianceCheckSerializer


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


class CertificateLinkSerializer(serializers.Serializer[Any]):
    url = serializers.CharField(help_text="A signed link that expires in minutes.")
    file_name = serializers.CharField()


class FirstDeadlineSerializer(serializers.Serializer[Any]):
    key = serializers.ChoiceField(DEADLINE_KEYS)
    title = serializers.CharField()
    description = serializers.CharField()
    due_on = serializers.DateField(allow_null=True)

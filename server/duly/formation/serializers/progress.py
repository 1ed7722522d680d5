"""What an order still needs, and what has happened to it."""

from typing import Any

from rest_framework import serializers

from duly.formation.application.compliance import CheckStatus
from duly.formation.application.statements import STATEMENT_TEXTS
from duly.formation.choices import (
    ActorRole,
    OrderState,
    Step,
)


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

"""An order as its founder and an agent see it."""

from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from duly.formation.application.compliance import list_compliance_checks, list_warnings
from duly.formation.application.control import get_share_capital
from duly.formation.application.dates import list_first_deadlines
from duly.formation.application.statements import list_statements
from duly.formation.application.validation import find_first_incomplete_step, validate_steps
from duly.formation.choices import ActorRole, NameStatus, OrderState, Package, Step
from duly.formation.lookups.serializers import SicCodeSerializer
from duly.formation.models import FormationOrder
from duly.formation.packages import get_order_price
from duly.formation.rules.postcodes import Jurisdiction
from duly.formation.rules.sic_search import get_sic_code
from duly.formation.serializers.answers import (
    OrderAddressSerializer,
    OrderPersonSerializer,
    PersonSerializer,
    ShareCapitalSerializer,
)
from duly.formation.serializers.filing import FirstDeadlineSerializer
from duly.formation.serializers.payment import PaymentSerializer, PriceSerializer
from duly.formation.serializers.progress import (
    AgentRequestSerializer,
    ComplianceCheckSerializer,
    LegalStatementSerializer,
    StepResultSerializer,
    TimelineEntrySerializer,
)
from duly.formation.state_machine import (
    EDITABLE_STATES,
    UNFILED_STATES,
    list_allowed_actions,
    list_role_actions,
)
from duly.payments.selectors import get_latest_attempt


def build_actions_field(actor_role: ActorRole) -> serializers.ListField:
    choices = [action.value for action in list_role_actions(actor_role)]
    return serializers.ListField(child=serializers.ChoiceField(choices))


class OrderSummarySerializer(serializers.Serializer[FormationOrder]):
    id = serializers.UUIDField()
    package = serializers.ChoiceField(Package.choices)
    state = serializers.ChoiceField(OrderState.choices)
    proposed_name = serializers.CharField()
    company_number = serializers.SerializerMethodField()
    first_incomplete_step = serializers.SerializerMethodField()
    created_at = serializers.DateTimeField()
    updated_at = serializers.DateTimeField()
    state_changed_at = serializers.DateTimeField()
    paid_at = serializers.DateTimeField(allow_null=True)

    def get_company_number(self, order: FormationOrder) -> str | None:
        return order.company_number or None

    @extend_schema_field(serializers.ChoiceField(Step.choices, allow_null=True))
    def get_first_incomplete_step(self, order: FormationOrder) -> str | None:
        result = find_first_incomplete_step(order) if order.state in EDITABLE_STATES else None
        return result.step if result else None


class ApplicationSerializer(OrderSummarySerializer):
    """What founder and agent both see."""

    version = serializers.IntegerField()
    office = OrderAddressSerializer()
    jurisdiction = serializers.SerializerMethodField()
    registered_email = serializers.CharField()
    share_capital = serializers.SerializerMethodField()
    sic_codes = serializers.SerializerMethodField()
    statements = serializers.SerializerMethodField()
    warnings = serializers.SerializerMethodField()
    price = serializers.SerializerMethodField()
    payment = serializers.SerializerMethodField()
    timeline = TimelineEntrySerializer(many=True, source="transitions")
    agent_requests = serializers.SerializerMethodField()
    incorporated_on = serializers.DateField(allow_null=True)

    @extend_schema_field(serializers.ChoiceField(Jurisdiction.choices, allow_null=True))
    def get_jurisdiction(self, order: FormationOrder) -> str | None:
        return order.jurisdiction or None

    @extend_schema_field(ShareCapitalSerializer)
    def get_share_capital(self, order: FormationOrder) -> Any:
        return ShareCapitalSerializer(get_share_capital(order)).data

    @extend_schema_field(SicCodeSerializer(many=True))
    def get_sic_codes(self, order: FormationOrder) -> Any:
        return [SicCodeSerializer(get_sic_code(code)).data for code in order.sic_codes]

    @extend_schema_field(LegalStatementSerializer(many=True))
    def get_statements(self, order: FormationOrder) -> Any:
        return LegalStatementSerializer(list_statements(order), many=True).data

    @extend_schema_field(ComplianceCheckSerializer(many=True))
    def get_warnings(self, order: FormationOrder) -> Any:
        warnings = list_warnings(order) if order.state in UNFILED_STATES else []
        return ComplianceCheckSerializer(warnings, many=True).data

    @extend_schema_field(PriceSerializer)
    def get_price(self, order: FormationOrder) -> Any:
        return PriceSerializer(get_order_price(order)).data

    @extend_schema_field(PaymentSerializer(allow_null=True))
    def get_payment(self, order: FormationOrder) -> Any:
        attempt = get_latest_attempt(order.id)
        return PaymentSerializer(attempt, context=self.context).data if attempt else None

    @extend_schema_field(AgentRequestSerializer(many=True))
    def get_agent_requests(self, order: FormationOrder) -> Any:
        transitions = list(order.transitions.all())
        requests = [
            {
                "reason": transition.reason,
                "requested_at": transition.occurred_at,
                "is_open": transition == transitions[-1],
            }
            for transition in transitions
            if transition.to_state == OrderState.CHANGES_REQUESTED
        ]
        return AgentRequestSerializer(requests, many=True).data


class OrderSerializer(ApplicationSerializer):
    name_status = serializers.ChoiceField(NameStatus.choices)
    package_service_address = serializers.SerializerMethodField()
    people = OrderPersonSerializer(many=True)
    steps = serializers.SerializerMethodField()
    compliance_checks = serializers.SerializerMethodField()
    deadlines = serializers.SerializerMethodField()
    allowed_actions = serializers.SerializerMethodField()

    @extend_schema_field(OrderAddressSerializer(allow_null=True))
    def get_package_service_address(self, order: FormationOrder) -> Any:
        address = order.package_service_address
        return OrderAddressSerializer(address).data if address else None

    @extend_schema_field(StepResultSerializer(many=True))
    def get_steps(self, order: FormationOrder) -> Any:
        return StepResultSerializer(validate_steps(order), many=True).data

    @extend_schema_field(ComplianceCheckSerializer(many=True))
    def get_compliance_checks(self, order: FormationOrder) -> Any:
        checks = list_compliance_checks(order) if order.state in UNFILED_STATES else []
        return ComplianceCheckSerializer(checks, many=True).data

    @extend_schema_field(FirstDeadlineSerializer(many=True))
    def get_deadlines(self, order: FormationOrder) -> Any:
        deadlines = list_first_deadlines(order.incorporated_on) if order.incorporated_on else []
        return FirstDeadlineSerializer(deadlines, many=True).data

    @extend_schema_field(build_actions_field(ActorRole.FOUNDER))
    def get_allowed_actions(self, order: FormationOrder) -> Any:
        return list_allowed_actions(order, ActorRole.FOUNDER)


class AgentOrderSerializer(ApplicationSerializer):
    has_founder_account = serializers.SerializerMethodField()
    people = PersonSerializer(many=True)
    allowed_actions = serializers.SerializerMethodField()

    def get_has_founder_account(self, order: FormationOrder) -> bool:
        return order.user_id is not None

    @extend_schema_field(build_actions_field(ActorRole.AGENT))
    def get_allowed_actions(self, order: FormationOrder) -> Any:
        return list_allowed_actions(order, ActorRole.AGENT)

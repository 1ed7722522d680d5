"""Declares the responses for OpenAPI. Views send records as cached, without serializing again."""

from typing import Any, get_args

from rest_framework import serializers
from rest_framework.serializers import BooleanField, CharField, DateField, IntegerField, ListField

from duly.companies.filing_categories import REGISTER_CATEGORIES
from duly.companies.risk.records import Section, Severity
from duly.register.records import Tone


class TermSerializer(serializers.Serializer[Any]):
    key = CharField()
    label = CharField()  # type: ignore[assignment]


class StatusSerializer(TermSerializer):
    tone = serializers.ChoiceField(choices=get_args(Tone))


class RetrievedSerializer(serializers.Serializer[Any]):
    retrieved_at = serializers.DateTimeField()
    is_stale = BooleanField(help_text="The register gave no answer, so this is an earlier copy.")


class PageSerializer(RetrievedSerializer):
    total_count = IntegerField()
    next_page = IntegerField(allow_null=True)


class CompanySummarySerializer(serializers.Serializer[Any]):
    number = CharField()
    name = CharField()
    status = StatusSerializer()
    incorporated_on = DateField(allow_null=True)
    town = CharField(allow_null=True)


class SearchPageSerializer(PageSerializer):
    items = CompanySummarySerializer(many=True)
    is_truncated = BooleanField(help_text="The list ends here although more companies match.")


class CompanySicCodeSerializer(serializers.Serializer[Any]):
    code = CharField()
    title = CharField(allow_null=True)


class PreviousNameSerializer(serializers.Serializer[Any]):
    name = CharField()
    effective_from = DateField(allow_null=True)
    ceased_on = DateField(allow_null=True)


class DeadlineSerializer(serializers.Serializer[Any]):
    due_on = DateField()
    is_overdue = BooleanField()
    last_made_up_to = DateField(allow_null=True)


class RegisteredOfficeSerializer(serializers.Serializer[Any]):
    address = CharField(help_text="The whole address on one line.")
    town = CharField(allow_null=True)
    is_default = BooleanField()
    is_disputed = BooleanField()
    is_undeliverable = BooleanField()


class LastAccountsSerializer(serializers.Serializer[Any]):
    type = TermSerializer(allow_null=True)
    made_up_to = DateField(allow_null=True)


class CompanyProfileSerializer(RetrievedSerializer):
    number = CharField()
    name = CharField()
    status = StatusSerializer()
    status_key = CharField(allow_blank=True)
    status_detail_key = CharField(allow_blank=True)
    type = TermSerializer()
    incorporated_on = DateField(allow_null=True)
    ceased_on = DateField(allow_null=True)
    registered_office = RegisteredOfficeSerializer(allow_null=True)
    sic_codes = CompanySicCodeSerializer(many=True)
    previous_names = PreviousNameSerializer(many=True)
    accounts_deadline = DeadlineSerializer(allow_null=True)
    confirmation_statement_deadline = DeadlineSerializer(allow_null=True)
    last_accounts = LastAccountsSerializer(allow_null=True)
    has_insolvency_history = BooleanField()
    has_partial_data = BooleanField(help_text="Another registrar keeps this body's records.")


class TenureSerializer(serializers.Serializer[Any]):
    role = TermSerializer()
    is_current = BooleanField(help_text="False after a resignation, or if the company is closed.")
    appointed_on = DateField(allow_null=True)
    appointed_before = DateField(allow_null=True, help_text="Given for pre-1992 appointments.")
    resigned_on = DateField(allow_null=True)


class OfficerSerializer(TenureSerializer):
    appointment_id = CharField()
    officer_id = CharField(allow_null=True)
    name = CharField()
    is_corporate = BooleanField()
    nationality = CharField(allow_null=True)
    occupation = CharField(allow_null=True)


class OfficerPageSerializer(PageSerializer):
    items = OfficerSerializer(many=True)
    current_count = IntegerField()
    resigned_count = IntegerField()


class AppointmentSerializer(TenureSerializer):
    company_number = CharField()
    company_name = CharField()
    company_status = StatusSerializer()


class AppointmentPageSerializer(PageSerializer):
    items = AppointmentSerializer(many=True)
    officer_name = CharField()


class FilingSerializer(serializers.Serializer[Any]):
    id = CharField()
    date = DateField()
    description = CharField()
    details = ListField(child=CharField(), help_text="Share capital, resolutions and annotations.")
    category = TermSerializer()
    form_type = CharField(allow_null=True)
    page_count = IntegerField(allow_null=True)
    document_id = CharField(allow_null=True, help_text="Null if the filing has no document yet.")
    is_serious = BooleanField(help_text="The filing concerns insolvency or striking off.")


class FilingPageSerializer(PageSerializer):
    items = FilingSerializer(many=True)
    is_history_available = BooleanField(help_text="False if the register serves no history for it.")


class ChargeSerializer(serializers.Serializer[Any]):
    id = CharField()
    title = CharField()
    status = StatusSerializer()
    created_on = DateField(allow_null=True)
    delivered_on = DateField(allow_null=True)
    satisfied_on = DateField(allow_null=True)
    persons_entitled = ListField(child=CharField())
    particulars = CharField(allow_null=True)


class ChargePageSerializer(PageSerializer):
    items = ChargeSerializer(many=True)
    outstanding_count = IntegerField(help_text="Includes partly satisfied charges.")
    satisfied_count = IntegerField()


class CaseDateSerializer(TermSerializer):
    date = DateField()


class PractitionerSerializer(serializers.Serializer[Any]):
    name = CharField()
    role = CharField()
    address = CharField(allow_null=True)
    appointed_on = DateField(allow_null=True)
    ceased_on = DateField(allow_null=True)


class InsolvencyCaseSerializer(serializers.Serializer[Any]):
    id = CharField()
    type = TermSerializer()
    is_solvent = BooleanField()
    dates = CaseDateSerializer(many=True)
    practitioners = PractitionerSerializer(many=True)


class InsolvencyPageSerializer(PageSerializer):
    items = InsolvencyCaseSerializer(many=True)


class ControllingPersonSerializer(serializers.Serializer[Any]):
    id = CharField()
    name = CharField()
    is_corporate = BooleanField()
    natures_of_control = ListField(child=CharField())
    notified_on = DateField(allow_null=True)
    ceased_on = DateField(allow_null=True)
    is_current = BooleanField()
    is_sanctioned = BooleanField()
    company_number = CharField(allow_null=True, help_text="Set for an owner on the UK register.")


class ControlStatementSerializer(serializers.Serializer[Any]):
    text = CharField()
    notified_on = DateField(allow_null=True)
    ceased_on = DateField(allow_null=True)


class ControlPageSerializer(PageSerializer):
    items = ControllingPersonSerializer(many=True)
    statements = ControlStatementSerializer(many=True, help_text="On the first page only.")
    has_exemptions = BooleanField(help_text="It has claimed an exemption, as listed companies do.")


class RiskIndicatorSerializer(serializers.Serializer[Any]):
    key = CharField(help_text="Unique within the report.")
    severity = serializers.ChoiceField(choices=get_args(Severity))
    title = CharField()
    detail = CharField()
    date = DateField(allow_null=True)
    section = serializers.ChoiceField(choices=get_args(Section), help_text="Holds the evidence.")
    filing_category = serializers.ChoiceField(choices=list(REGISTER_CATEGORIES), allow_null=True)


class RiskReportSerializer(RetrievedSerializer):
    items = RiskIndicatorSerializer(many=True, help_text="Worst first.")
    summary = CharField(allow_null=True, help_text="Set when every check ran and found nothing.")
    coverage_note = CharField()

from typing import Any

from django.http import HttpResponse, StreamingHttpResponse
from django.http.response import HttpResponseBase
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.permissions import AllowAny
from rest_framework.renderers import BaseRenderer, JSONRenderer
from rest_framework.request import Request
from rest_framework.views import APIView

from duly.companies import serializers
from duly.companies.cache import Retrieved
from duly.companies.query_serializers import (
    FilingQuerySerializer,
    PageQuerySerializer,
    RefreshQuerySerializer,
    SearchQuerySerializer,
)
from duly.companies.reader import CompanyReader
from duly.companies.risk.report import get_risk_report
from duly.companies.search import search_companies
from duly.core.requests import get_client_address, validate_input
from duly.register.client import RegisterClient
from duly.register.company_numbers import parse_company_number
from duly.register.documents import open_document
from duly.register.quota import Priority


def build_reader(request: Request, *, refresh: bool = False) -> CompanyReader:
    return CompanyReader(RegisterClient(Priority.USER, get_client_address(request)), refresh)


def require_company(request: Request, text: str) -> str:
    """Return the normalized number once its profile has proved that the company exists."""
    number = parse_company_number(text)
    build_reader(request).get_profile(number)
    return number


def render_retrieved(retrieved: Retrieved[Any]) -> HttpResponse:
    """Append the retrieval fields to the record's JSON object, which is not parsed again."""
    fields = retrieved.body.removesuffix("}")
    retrieved_at = retrieved.retrieved_at.isoformat(timespec="milliseconds")
    is_stale = "true" if retrieved.is_stale else "false"
    return HttpResponse(
        f'{fields},"retrieved_at":"{retrieved_at}","is_stale":{is_stale}}}',
        content_type="application/json",
    )


class PublicView(APIView):
    authentication_classes = []
    permission_classes = [AllowAny]


class SearchView(PublicView):
    @extend_schema(
        operation_id="search_companies",
        parameters=[SearchQuerySerializer],
        responses=serializers.SearchPageSerializer,
    )
    def get(self, request: Request) -> HttpResponse:
        query = validate_input(SearchQuerySerializer, request.query_params)
        reader = build_reader(request, refresh=query["refresh"])
        return render_retrieved(search_companies(reader, query["q"], query["page"]))


class ProfileView(PublicView):
    @extend_schema(
        operation_id="get_company_profile",
        parameters=[RefreshQuerySerializer],
        responses=serializers.CompanyProfileSerializer,
    )
    def get(self, request: Request, number: str) -> HttpResponse:
        query = validate_input(RefreshQuerySerializer, request.query_params)
        reader = build_reader(request, refresh=query["refresh"])
        return render_retrieved(reader.get_profile(parse_company_number(number)))


class OfficersView(PublicView):
    @extend_schema(
        operation_id="list_company_officers",
        parameters=[PageQuerySerializer],
        responses=serializers.OfficerPageSerializer,
    )
    def get(self, request: Request, number: str) -> HttpResponse:
        query = validate_input(PageQuerySerializer, request.query_params)
        reader = build_reader(request, refresh=query["refresh"])
        number = require_company(request, number)
        return render_retrieved(reader.get_officers(number, query["page"]))


class FilingsView(PublicView):
    @extend_schema(
        operation_id="list_company_filings",
        parameters=[FilingQuerySerializer],
        responses=serializers.FilingPageSerializer,
    )
    def get(self, request: Request, number: str) -> HttpResponse:
        query = validate_input(FilingQuerySerializer, request.query_params)
        reader = build_reader(request, refresh=query["refresh"])
        number = require_company(request, number)
        return render_retrieved(reader.get_filings(number, query["page"], query.get("category")))


class ChargesView(PublicView):
    @extend_schema(
        operation_id="list_company_charges",
        parameters=[PageQuerySerializer],
        responses=serializers.ChargePageSerializer,
    )
    def get(self, request: Request, number: str) -> HttpResponse:
        query = validate_input(PageQuerySerializer, request.query_params)
        reader = build_reader(request, refresh=query["refresh"])
        number = require_company(request, number)
        return render_retrieved(reader.get_charges(number, query["page"]))


class InsolvencyView(PublicView):
    @extend_schema(
        operation_id="list_company_insolvency_cases",
        parameters=[RefreshQuerySerializer],
        responses=serializers.InsolvencyPageSerializer,
    )
    def get(self, request: Request, number: str) -> HttpResponse:
        query = validate_input(RefreshQuerySerializer, request.query_params)
        reader = build_reader(request, refresh=query["refresh"])
        return render_retrieved(reader.get_insolvency(require_company(request, number)))


class ControllingPersonsView(PublicView):
    @extend_schema(
        operation_id="list_persons_with_significant_control",
        parameters=[PageQuerySerializer],
        responses=serializers.ControlPageSerializer,
    )
    def get(self, request: Request, number: str) -> HttpResponse:
        query = validate_input(PageQuerySerializer, request.query_params)
        reader = build_reader(request, refresh=query["refresh"])
        number = require_company(request, number)
        return render_retrieved(reader.get_controlling_persons(number, query["page"]))


class RiskIndicatorsView(PublicView):
    @extend_schema(
        operation_id="get_risk_indicators",
        parameters=[RefreshQuerySerializer],
        responses=serializers.RiskReportSerializer,
    )
    def get(self, request: Request, number: str) -> HttpResponse:
        query = validate_input(RefreshQuerySerializer, request.query_params)
        reader = build_reader(request, refresh=query["refresh"])
        return render_retrieved(get_risk_report(reader, parse_company_number(number)))


class AppointmentsView(PublicView):
    @extend_schema(
        operation_id="list_officer_appointments",
        parameters=[PageQuerySerializer],
        responses=serializers.AppointmentPageSerializer,
    )
    def get(self, request: Request, officer_id: str) -> HttpResponse:
        query = validate_input(PageQuerySerializer, request.query_params)
        reader = build_reader(request, refresh=query["refresh"])
        return render_retrieved(reader.get_appointments(officer_id, query["page"]))


class DocumentView(PublicView):
    def perform_content_negotiation(
        self, request: Request, force: bool = False
    ) -> tuple[BaseRenderer, str]:
        """Render errors as JSON even for `Accept: application/pdf`, instead of answering 406."""
        return JSONRenderer(), JSONRenderer.media_type

    @extend_schema(
        operation_id="get_filing_document",
        responses={(200, "application/pdf"): OpenApiTypes.BINARY},
    )
    def get(self, request: Request, number: str, filing_id: str) -> HttpResponseBase:
        reader = build_reader(request)
        document_id = reader.get_document_id(parse_company_number(number), filing_id)
        document = open_document(document_id, client_address=reader.client.client_address)
        # The response closes `document` when it ends, also if the client disconnects.
        response = StreamingHttpResponse(document, content_type="application/pdf")
        if document.content_length:
            response["Content-Length"] = document.content_length
        return response

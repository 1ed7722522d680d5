from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from duly.accounts.permissions import get_user
from duly.core.requests import validate_input
from duly.formation.lookups.name_check import check_name
from duly.formation.lookups.serializers import (
    NameCheckSerializer,
    NameQuerySerializer,
    PostcodeLocationSerializer,
    PostcodeQuerySerializer,
    SicCodeSerializer,
    SicQuerySerializer,
)
from duly.formation.rules.postcodes import get_jurisdictions, normalize_postcode
from duly.formation.rules.sic_search import search_sic_codes


class NameAvailabilityView(APIView):
    @extend_schema(
        operation_id="check_company_name",
        parameters=[NameQuerySerializer],
        responses=NameCheckSerializer,
    )
    def get(self, request: Request) -> Response:
        name = validate_input(NameQuerySerializer, request.query_params)["name"]
        result = check_name(name, client_id=str(get_user(request).pk))
        return Response(NameCheckSerializer(result).data)


class SicCodesView(APIView):
    @extend_schema(
        operation_id="search_sic_codes",
        parameters=[SicQuerySerializer],
        responses=SicCodeSerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        query = validate_input(SicQuerySerializer, request.query_params)["q"]
        return Response(SicCodeSerializer(search_sic_codes(query), many=True).data)


class JurisdictionsView(APIView):
    @extend_schema(
        operation_id="locate_postcode",
        parameters=[PostcodeQuerySerializer],
        responses=PostcodeLocationSerializer,
    )
    def get(self, request: Request) -> Response:
        text = validate_input(PostcodeQuerySerializer, request.query_params)["postcode"]
        postcode = normalize_postcode(text)
        location = {"postcode": postcode, "jurisdictions": get_jurisdictions(postcode)}
        return Response(PostcodeLocationSerializer(location).data)

from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from duly.accounts.permissions import get_user
from duly.core.pagination import CursorPagination
from duly.core.requests import get_client_address, validate_input
from duly.monitoring.alerts import mark_alerts_read
from duly.monitoring.selectors import count_unread_alerts, get_alerts, get_watchlist
from duly.monitoring.serializers import (
    AlertPageSerializer,
    ReadAlertsSerializer,
    UnreadCountSerializer,
    WatchlistSerializer,
    WatchSerializer,
)
from duly.monitoring.watches import follow_company, unfollow_company
from duly.register.client import RegisterClient
from duly.register.company_numbers import parse_company_number
from duly.register.quota import Priority


class AlertPagination(CursorPagination):
    ordering = ("-detected_at", "-id")


class WatchlistView(APIView):
    @extend_schema(operation_id="list_watches", responses=WatchlistSerializer)
    def get(self, request: Request) -> Response:
        return Response(WatchlistSerializer(get_watchlist(get_user(request))).data)


class WatchView(APIView):
    @extend_schema(operation_id="follow_company", request=None, responses=WatchSerializer)
    def put(self, request: Request, number: str) -> Response:
        """Follow a company. Soon after a removal, this restores the removed watch."""
        watch = follow_company(
            user=get_user(request),
            number=parse_company_number(number),
            client=RegisterClient(Priority.USER, get_client_address(request)),
        )
        return Response(WatchSerializer(watch).data)

    @extend_schema(operation_id="unfollow_company", responses={204: None})
    def delete(self, request: Request, number: str) -> Response:
        unfollow_company(user=get_user(request), number=parse_company_number(number))
        return Response(status=status.HTTP_204_NO_CONTENT)


class AlertListView(APIView):
    @extend_schema(
        operation_id="list_alerts",
        parameters=[OpenApiParameter("cursor", str)],
        responses=AlertPageSerializer,
    )
    def get(self, request: Request) -> Response:
        user = get_user(request)
        paginator = AlertPagination()
        page = {
            "items": paginator.paginate_queryset(get_alerts(user), request),
            "next_cursor": paginator.get_next_cursor(),
            "unread_count": count_unread_alerts(user),
        }
        return Response(AlertPageSerializer(page).data)


class ReadAlertsView(APIView):
    @extend_schema(
        operation_id="mark_alerts_read",
        request=ReadAlertsSerializer,
        responses=UnreadCountSerializer,
    )
    def post(self, request: Request) -> Response:
        user = get_user(request)
        mark_alerts_read(user=user, **validate_input(ReadAlertsSerializer, request.data))
        return Response(UnreadCountSerializer({"unread_count": count_unread_alerts(user)}).data)

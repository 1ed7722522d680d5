from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.generics import ListAPIView
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from duly.accounts.permissions import get_user
from duly.core.pagination import CursorPagination
from duly.core.requests import validate_input
from duly.core.storage import build_signed_url
from duly.formation.models import FormationOrder
from duly.formation.packages import list_package_offers
from duly.formation.selectors import select_own_orders
from duly.formation.serializers.filing import CertificateLinkSerializer
from duly.formation.serializers.inputs import (
    ConfirmStatementsSerializer,
    CreateOrderSerializer,
    OrderInputSerializer,
)
from duly.formation.serializers.orders import OrderSerializer, OrderSummarySerializer
from duly.formation.serializers.payment import PackageListSerializer
from duly.formation.services import drafts, lifecycle
from duly.formation.services.readiness import update_name_status
from duly.formation.state_machine import Action, require_action
from duly.formation.views.base import OwnOrderView, render_own_order


class PackageListView(APIView):
    authentication_classes = []
    permission_classes = [AllowAny]

    @extend_schema(operation_id="list_packages", responses=PackageListSerializer)
    def get(self, request: Request) -> Response:
        offers = list_package_offers()
        is_available = any(offer.is_available for offer in offers)
        return Response(PackageListSerializer({"is_available": is_available, "items": offers}).data)


class OrderPagination(CursorPagination):
    ordering = "-created_at"


@extend_schema_view(get=extend_schema(operation_id="list_orders"))
class OrderListView(ListAPIView[FormationOrder]):
    serializer_class = OrderSummarySerializer
    pagination_class = OrderPagination

    def get_queryset(self) -> QuerySet[FormationOrder]:
        return select_own_orders(get_user(self.request)).prefetch_related("people", "confirmations")

    @extend_schema(
        operation_id="create_order", request=CreateOrderSerializer, responses=OrderSerializer
    )
    def post(self, request: Request) -> Response:
        values = validate_input(CreateOrderSerializer, request.data)
        order = drafts.create_draft(
            user=get_user(request), order_id=values["id"], package=values["package"]
        )
        return render_own_order(request, order.id)


class OrderDetailView(OwnOrderView):
    @extend_schema(operation_id="get_order", responses=OrderSerializer)
    def get(self, request: Request, order_id: UUID) -> Response:
        return self.render_order()

    @extend_schema(
        operation_id="update_order", request=OrderInputSerializer, responses=OrderSerializer
    )
    def patch(self, request: Request, order_id: UUID) -> Response:
        drafts.update_order(order_id=order_id, **validate_input(OrderInputSerializer, request.data))
        return self.render_order()

    @extend_schema(operation_id="delete_order", responses={204: None})
    def delete(self, request: Request, order_id: UUID) -> Response:
        drafts.delete_unpaid_order(order_id=order_id)
        return Response(status=204)


class NameCheckView(OwnOrderView):
    @extend_schema(operation_id="check_order_name", request=None, responses=OrderSerializer)
    def post(self, request: Request, order_id: UUID) -> Response:
        require_action(self.order, Action.EDIT)
        update_name_status(self.order, refresh=False)
        return self.render_order()


class StatementsView(OwnOrderView):
    @extend_schema(
        operation_id="confirm_statements",
        request=ConfirmStatementsSerializer,
        responses=OrderSerializer,
    )
    def put(self, request: Request, order_id: UUID) -> Response:
        values = validate_input(ConfirmStatementsSerializer, request.data)
        drafts.confirm_statements(order_id=order_id, user=get_user(request), **values)
        return self.render_order()


class ResubmitView(OwnOrderView):
    @extend_schema(operation_id="resubmit_order", request=None, responses=OrderSerializer)
    def post(self, request: Request, order_id: UUID) -> Response:
        lifecycle.resubmit_order(order=self.order)
        return self.render_order()


class CancelView(OwnOrderView):
    @extend_schema(operation_id="cancel_order", request=None, responses=OrderSerializer)
    def post(self, request: Request, order_id: UUID) -> Response:
        lifecycle.cancel_order(order_id=order_id, actor=get_user(request))
        return self.render_order()


class CertificateView(OwnOrderView):
    @extend_schema(operation_id="get_certificate", responses=CertificateLinkSerializer)
    def get(self, request: Request, order_id: UUID) -> Response:
        require_action(self.order, Action.VIEW_CERTIFICATE)
        link = {
            "url": build_signed_url(request, self.order.certificate_path),
            "file_name": f"certificate-of-incorporation-{self.order.company_number}.pdf",
        }
        return Response(CertificateLinkSerializer(link).data)

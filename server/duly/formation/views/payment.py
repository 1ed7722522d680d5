from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from duly.core.requests import validate_input
from duly.formation.serializers.inputs import PayOrderSerializer
from duly.formation.serializers.orders import OrderSerializer
from duly.formation.services import payment
from duly.formation.views.base import OwnOrderView


class PayView(OwnOrderView):
    @extend_schema(operation_id="pay_order", request=PayOrderSerializer, responses=OrderSerializer)
    def post(self, request: Request, order_id: UUID) -> Response:
        """Charge for the order. `payment.status` holds the result, a decline included."""
        payment.pay_order(order=self.order, **validate_input(PayOrderSerializer, request.data))
        return self.render_order()


class RefreshPaymentView(OwnOrderView):
    @extend_schema(operation_id="refresh_payment", request=None, responses=OrderSerializer)
    def post(self, request: Request, order_id: UUID) -> Response:
        """Ask the gateway for the open payment's result. This never charges."""
        payment.refresh_open_payment(order_id=order_id)
        return self.render_order()


class CancelPaymentView(OwnOrderView):
    @extend_schema(operation_id="cancel_payment", request=None, responses=OrderSerializer)
    def post(self, request: Request, order_id: UUID) -> Response:
        """Abandon the open payment. If it had already succeeded, the order is paid instead."""
        payment.cancel_open_payment(order_id=order_id)
        return self.render_order()

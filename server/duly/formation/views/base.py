"""Base views that load the order in the URL, or answer 404, before any handler runs."""

from typing import Any
from uuid import UUID

from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from duly.accounts.models import User
from duly.accounts.permissions import IsAgent, get_user
from duly.formation.models import FormationOrder
from duly.formation.selectors import get_agent_order, get_order_detail, get_own_order
from duly.formation.serializers.orders import AgentOrderSerializer, OrderSerializer


def render_own_order(request: Request, order_id: UUID) -> Response:
    return Response(OrderSerializer(get_order_detail(order_id), context={"request": request}).data)


class OwnOrderView(APIView):
    order: FormationOrder

    def initial(self, request: Request, *args: Any, **kwargs: Any) -> None:
        super().initial(request, *args, **kwargs)
        self.order = get_own_order(user=get_user(request), order_id=kwargs["order_id"])

    def render_order(self) -> Response:
        return render_own_order(self.request, self.order.id)


class AgentOrderView(APIView):
    permission_classes = [IsAgent]
    agent: User
    order: FormationOrder

    def initial(self, request: Request, *args: Any, **kwargs: Any) -> None:
        super().initial(request, *args, **kwargs)
        self.agent = get_user(request)
        self.order = get_agent_order(agent=self.agent, order_id=kwargs["order_id"])

    def render_order(self) -> Response:
        order = get_order_detail(self.order.id)
        return Response(AgentOrderSerializer(order, context={"request": self.request}).data)

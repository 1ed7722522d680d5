from drf_spectacular.utils import extend_schema
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from duly.accounts.permissions import IsAgent, get_user
from duly.chat.queue.selectors import get_queue_page
from duly.chat.queue.serializers import QueuePageSerializer, QueueQuerySerializer
from duly.core.requests import validate_input


class AgentQueueView(APIView):
    permission_classes = [IsAuthenticated, IsAgent]

    @extend_schema(
        operation_id="list_agent_orders",
        parameters=[QueueQuerySerializer],
        responses=QueuePageSerializer,
    )
    def get(self, request: Request) -> Response:
        """One page of a segment of the queue: Pro first, then the longest waiting."""
        query = validate_input(QueueQuerySerializer, request.query_params)
        page = get_queue_page(get_user(request), query["segment"], query.get("cursor"))
        return Response(QueuePageSerializer(page).data)

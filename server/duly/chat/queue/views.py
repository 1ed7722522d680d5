from drf_spectacular.utils import extend_schema
from rest_framework.fields import DateTimeField
from rest_framework.pagination import Cursor
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from duly.accounts.permissions import IsAgent, get_user
from duly.chat.queue.selectors import AgentQueue
from duly.chat.queue.serializers import QueuePageSerializer, QueueQuerySerializer
from duly.core.pagination import CursorPagination
from duly.core.requests import validate_input


class QueuePagination(CursorPagination):
    ordering = ("sort_key", "id")

    def decode_cursor(self, request: Request) -> Cursor | None:
        """Refuse a position that is not a timestamp, which would fail inside the query."""
        cursor = super().decode_cursor(request)
        if cursor and cursor.position is not None:
            DateTimeField().run_validation(cursor.position)
        return cursor


class AgentQueueView(APIView):
    permission_classes = [IsAuthenticated, IsAgent]

    @extend_schema(
        operation_id="list_agent_orders",
        parameters=[QueueQuerySerializer],
        responses=QueuePageSerializer,
    )
    def get(self, request: Request) -> Response:
        """One page of a segment of the queue: Pro first, then the longest waiting."""
        segment = validate_input(QueueQuerySerializer, request.query_params)["segment"]
        queue = AgentQueue(get_user(request))
        paginator = QueuePagination()
        orders = paginator.paginate_queryset(queue.select_segment(segment), request) or []
        page = {
            "items": queue.build_entries(orders),
            "next_cursor": paginator.get_next_cursor(),
            "counts": queue.count_segments(),
        }
        return Response(QueuePageSerializer(page).data)

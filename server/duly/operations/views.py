from drf_spectacular.utils import extend_schema
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from duly.operations.selectors import get_health
from duly.operations.serializers import HealthSerializer


class HealthView(APIView):
    authentication_classes = []
    permission_classes = [AllowAny]

    @extend_schema(
        operation_id="get_health", responses={200: HealthSerializer, 503: HealthSerializer}
    )
    def get(self, request: Request) -> Response:
        health = get_health()
        is_healthy = health.is_database_up and health.is_redis_up
        return Response(HealthSerializer(health).data, status=200 if is_healthy else 503)

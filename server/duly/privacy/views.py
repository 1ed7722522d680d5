from django.conf import settings
from drf_spectacular.utils import extend_schema
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from duly.accounts.permissions import get_user
from duly.accounts.views import AccountView
from duly.privacy.deletion import delete_account
from duly.privacy.serializers import DeletionPreviewSerializer, RetentionPolicySerializer


class DeletableAccountView(AccountView):
    """The signed-in user's account."""

    @extend_schema(operation_id="delete_account", responses={204: None})
    def delete(self, request: Request) -> Response:
        delete_account(user=get_user(request))
        return Response(status=204)


class DeletionPreviewView(APIView):
    @extend_schema(operation_id="get_deletion_preview", responses=DeletionPreviewSerializer)
    def get(self, request: Request) -> Response:
        preview = {
            "orders": get_user(request).orders.order_by("-created_at"),
            "record_retention_years": settings.RECORD_RETENTION_YEARS,
        }
        return Response(DeletionPreviewSerializer(preview).data)


class RetentionPolicyView(APIView):
    authentication_classes = []
    permission_classes = [AllowAny]

    @extend_schema(operation_id="get_retention_policy", responses=RetentionPolicySerializer)
    def get(self, request: Request) -> Response:
        policy = {"record_retention_years": settings.RECORD_RETENTION_YEARS}
        return Response(RetentionPolicySerializer(policy).data)

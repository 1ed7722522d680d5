from drf_spectacular.utils import extend_schema
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from duly.accounts.permissions import get_token, get_user
from duly.accounts.serializers import (
    AccountSerializer,
    CodeRecipientSerializer,
    CodeVerificationSerializer,
    PreferencesSerializer,
    SessionSerializer,
)
from duly.accounts.services import revoke_token, update_preferences
from duly.accounts.sign_in import request_code, verify_code
from duly.core.requests import get_client_address, validate_input


class RequestCodeView(APIView):
    authentication_classes = []
    permission_classes = [AllowAny]

    @extend_schema(
        operation_id="request_sign_in_code",
        request=CodeRecipientSerializer,
        responses=CodeRecipientSerializer,
    )
    def post(self, request: Request) -> Response:
        recipient = validate_input(CodeRecipientSerializer, request.data)
        request_code(email=recipient["email"], client_address=get_client_address(request))
        return Response(CodeRecipientSerializer(recipient).data)


class VerifyCodeView(APIView):
    authentication_classes = []
    permission_classes = [AllowAny]

    @extend_schema(
        operation_id="verify_sign_in_code",
        request=CodeVerificationSerializer,
        responses=SessionSerializer,
    )
    def post(self, request: Request) -> Response:
        session = verify_code(**validate_input(CodeVerificationSerializer, request.data))
        return Response(SessionSerializer(session).data)


class SignOutView(APIView):
    @extend_schema(operation_id="revoke_session", request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        revoke_token(token=get_token(request))
        return Response(status=204)


class AccountView(APIView):
    """Reads and updates `/me`. `duly.privacy` adds DELETE and mounts the path."""

    @extend_schema(operation_id="get_account", responses=AccountSerializer)
    def get(self, request: Request) -> Response:
        return Response(AccountSerializer(get_user(request)).data)

    @extend_schema(
        operation_id="update_preferences",
        request=PreferencesSerializer,
        responses=AccountSerializer,
    )
    def patch(self, request: Request) -> Response:
        user = get_user(request)
        preferences = validate_input(PreferencesSerializer, request.data, partial=True)
        update_preferences(user=user, preferences=preferences)
        return Response(AccountSerializer(user).data)

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from duly.accounts.permissions import get_token
from duly.core.requests import validate_input
from duly.notifications.devices import register_device, unregister_device
from duly.notifications.serializers import DeviceSerializer


class DeviceView(APIView):
    @extend_schema(operation_id="register_device", request=DeviceSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Set or clear the push token of this session's device."""
        device = validate_input(DeviceSerializer, request.data)
        if device["push_token"] is None:
            unregister_device(auth_token=get_token(request))
        else:
            register_device(auth_token=get_token(request), **device)
        return Response(status=status.HTTP_204_NO_CONTENT)

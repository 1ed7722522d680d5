from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from duly.accounts.permissions import get_user
from duly.chat import selectors, services
from duly.chat.serializers import (
    ChatMessageSerializer,
    ImageLinkSerializer,
    ImageMessageSerializer,
    MessagePageSerializer,
    MessageQuerySerializer,
    UnreadMessageCountSerializer,
)
from duly.core.requests import validate_input
from duly.core.storage import build_signed_url
from duly.core.uploads import UploadParser


class MessageListView(APIView):
    parser_classes = [UploadParser]

    @extend_schema(
        operation_id="list_messages",
        parameters=[MessageQuerySerializer],
        responses=MessagePageSerializer,
    )
    def get(self, request: Request, order_id: UUID) -> Response:
        """One page of the order's chat, oldest first. By default it is the newest page."""
        query = validate_input(MessageQuerySerializer, request.query_params)
        conversation = selectors.get_conversation(user=get_user(request), order_id=order_id)
        page = {
            "items": selectors.list_messages(conversation.order, **query),
            "conversation": selectors.get_conversation_status(conversation),
        }
        return Response(MessagePageSerializer(page).data)

    @extend_schema(
        operation_id="send_image_message",
        request=ImageMessageSerializer,
        responses=ChatMessageSerializer,
    )
    def post(self, request: Request, order_id: UUID) -> Response:
        """Send a message with an image. Text alone is sent over the WebSocket."""
        fields = validate_input(ImageMessageSerializer, request.data)
        message = services.send_image_message(
            sender=get_user(request),
            order_id=order_id,
            message_id=fields["id"],
            body=fields["body"],
            upload=fields["image"],
        )
        return Response(ChatMessageSerializer(message).data)


class MessageImageView(APIView):
    @extend_schema(operation_id="get_message_image", responses=ImageLinkSerializer)
    def get(self, request: Request, order_id: UUID, message_id: UUID) -> Response:
        conversation = selectors.get_conversation(user=get_user(request), order_id=order_id)
        path = selectors.get_image_path(conversation.order, message_id)
        return Response(ImageLinkSerializer({"url": build_signed_url(request, path)}).data)


class UnreadCountListView(APIView):
    @extend_schema(
        operation_id="list_unread_counts", responses=UnreadMessageCountSerializer(many=True)
    )
    def get(self, request: Request) -> Response:
        """The caller's chats that have unread messages."""
        counts = selectors.get_unread_counts(get_user(request))
        items = [{"order_id": key, "unread_count": count} for key, count in counts.items()]
        return Response(UnreadMessageCountSerializer(items, many=True).data)

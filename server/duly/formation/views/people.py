from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from duly.core.requests import validate_input
from duly.core.uploads import UploadParser
from duly.formation.serializers.inputs import (
    PersonalCodeSerializer,
    PersonInputSerializer,
    PhotoUploadSerializer,
)
from duly.formation.serializers.orders import OrderSerializer
from duly.formation.services import drafts, people
from duly.formation.views.base import OwnOrderView


class PersonView(OwnOrderView):
    @extend_schema(
        operation_id="save_person", request=PersonInputSerializer, responses=OrderSerializer
    )
    def put(self, request: Request, order_id: UUID, person_id: UUID) -> Response:
        values = validate_input(PersonInputSerializer, request.data)
        drafts.update_order(order_id=order_id, people=[{**values, "id": person_id}])
        return self.render_order()

    @extend_schema(operation_id="remove_person", responses={200: OrderSerializer})
    def delete(self, request: Request, order_id: UUID, person_id: UUID) -> Response:
        people.remove_person(order_id=order_id, person_id=person_id)
        return self.render_order()


class PhotoView(OwnOrderView):
    parser_classes = [UploadParser]

    @extend_schema(
        operation_id="upload_person_photo", request=PhotoUploadSerializer, responses=OrderSerializer
    )
    def post(self, request: Request, order_id: UUID, person_id: UUID) -> Response:
        values = validate_input(PhotoUploadSerializer, request.data)
        people.save_photo(order_id=order_id, person_id=person_id, **values)
        return self.render_order()


class PersonalCodeView(OwnOrderView):
    @extend_schema(
        operation_id="save_personal_code", request=PersonalCodeSerializer, responses=OrderSerializer
    )
    def put(self, request: Request, order_id: UUID, person_id: UUID) -> Response:
        values = validate_input(PersonalCodeSerializer, request.data)
        people.save_personal_code(order_id=order_id, person_id=person_id, **values)
        return self.render_order()

from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from duly.core.requests import validate_input
from duly.core.uploads import UploadParser
from duly.formation.application.filing_sheet import build_filing_sections
from duly.formation.selectors import get_order_detail
from duly.formation.serializers.answers import PhotoLinksSerializer
from duly.formation.serializers.filing import FilingSheetSerializer
from duly.formation.serializers.inputs import (
    CertificateUploadSerializer,
    IdentityDecisionSerializer,
    OrderVersionSerializer,
    RejectionSerializer,
    RequestChangesSerializer,
)
from duly.formation.serializers.orders import AgentOrderSerializer
from duly.formation.services import review
from duly.formation.services.filing_warnings import list_filing_warnings
from duly.formation.views.base import AgentOrderView


class OrderDetailView(AgentOrderView):
    @extend_schema(operation_id="get_agent_order", responses=AgentOrderSerializer)
    def get(self, request: Request, order_id: UUID) -> Response:
        return self.render_order()


class PhotosView(AgentOrderView):
    @extend_schema(operation_id="get_identity_photos", responses=PhotoLinksSerializer)
    def get(self, request: Request, order_id: UUID, person_id: UUID) -> Response:
        """Return signed links to the person's photos, and log the access."""
        person = review.record_photo_access(order=self.order, person_id=person_id, agent=self.agent)
        return Response(PhotoLinksSerializer(person, context={"request": request}).data)


class DecisionView(AgentOrderView):
    @extend_schema(
        operation_id="decide_identity",
        request=IdentityDecisionSerializer,
        responses=AgentOrderSerializer,
    )
    def post(self, request: Request, order_id: UUID, person_id: UUID) -> Response:
        values = validate_input(IdentityDecisionSerializer, request.data)
        review.decide_identity(order_id=order_id, person_id=person_id, agent=self.agent, **values)
        return self.render_order()


class RequestChangesView(AgentOrderView):
    @extend_schema(
        operation_id="request_changes",
        request=RequestChangesSerializer,
        responses=AgentOrderSerializer,
    )
    def post(self, request: Request, order_id: UUID) -> Response:
        values = validate_input(RequestChangesSerializer, request.data)
        review.request_changes(order_id=order_id, agent=self.agent, **values)
        return self.render_order()


class FilingSheetView(AgentOrderView):
    @extend_schema(operation_id="get_filing_sheet", responses=FilingSheetSerializer)
    def get(self, request: Request, order_id: UUID) -> Response:
        order = get_order_detail(order_id)
        sheet = {
            "version": order.version,
            "warnings": list_filing_warnings(order=order, agent=self.agent),
            "sections": build_filing_sections(order),
        }
        return Response(FilingSheetSerializer(sheet).data)


class MarkFiledView(AgentOrderView):
    @extend_schema(
        operation_id="mark_filed", request=OrderVersionSerializer, responses=AgentOrderSerializer
    )
    def post(self, request: Request, order_id: UUID) -> Response:
        values = validate_input(OrderVersionSerializer, request.data)
        review.mark_filed(order_id=order_id, agent=self.agent, **values)
        return self.render_order()


class RejectionView(AgentOrderView):
    @extend_schema(
        operation_id="record_rejection", request=RejectionSerializer, responses=AgentOrderSerializer
    )
    def post(self, request: Request, order_id: UUID) -> Response:
        values = validate_input(RejectionSerializer, request.data)
        review.record_rejection(order_id=order_id, agent=self.agent, **values)
        return self.render_order()


class CertificateView(AgentOrderView):
    parser_classes = [UploadParser]

    @extend_schema(
        operation_id="upload_certificate",
        request=CertificateUploadSerializer,
        responses=AgentOrderSerializer,
    )
    def post(self, request: Request, order_id: UUID) -> Response:
        values = validate_input(CertificateUploadSerializer, request.data)
        review.upload_certificate(order_id=order_id, agent=self.agent, **values)
        return self.render_order()

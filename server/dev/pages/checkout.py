"""The fake gateway's checkout page, and the endpoint that steers it for one order."""

import json
from uuid import UUID

from django.http import Http404, HttpRequest, HttpResponse, JsonResponse
from django.shortcuts import render
from django.urls import path
from django.views.decorators.csrf import csrf_exempt

from duly.formation.application.amounts import format_pence
from duly.payments.gateway import ChargeStatus
from tests.fakes.payment_gateway import FakePaymentGateway

DECISION_STATUSES = {"approve": ChargeStatus.SUCCEEDED, "decline": ChargeStatus.DECLINED}


@csrf_exempt
def show_checkout(request: HttpRequest, idempotency_key: UUID) -> HttpResponse:
    gateway = FakePaymentGateway()
    if status := DECISION_STATUSES.get(request.POST.get("decision", "")):
        gateway.finish_charge(idempotency_key, status)
    charge = gateway.get_charge(idempotency_key)
    if charge is None:
        raise Http404(f"no charge has key {idempotency_key}")
    context = {"charge": charge, "amount": format_pence(charge["amount_pence"])}
    response = render(request, "dev/checkout.html", context)
    # Django's default policy would detach this window from the browser preview that opened it.
    response["Cross-Origin-Opener-Policy"] = "unsafe-none"
    return response


@csrf_exempt
def steer_gateway(request: HttpRequest, order_id: UUID) -> JsonResponse:
    """POST sets `outcome` and `refund_outcome`. Either method returns the money that moved."""
    gateway = FakePaymentGateway()
    body = json.loads(request.body) if request.method == "POST" else {}
    if "outcome" in body:
        gateway.set_outcome(order_id, body["outcome"])
    if "refund_outcome" in body:
        gateway.set_refund_outcome(order_id, body["refund_outcome"])
    return JsonResponse(
        {"charges": gateway.get_charges(order_id), "refunds": gateway.get_refunds(order_id)}
    )


urlpatterns = [
    path("checkout/<uuid:idempotency_key>", show_checkout),
    path("payments/<uuid:order_id>", steer_gateway),
]

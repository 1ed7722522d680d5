"""Creates an order in any state, so that a browser journey can start from it."""

import json

from django.http import HttpRequest, JsonResponse
from django.urls import path
from django.views.decorators.csrf import csrf_exempt
from django.views.decorators.http import require_POST

from dev.seed.accounts import AGENT_EMAIL
from dev.seed.orders import THREE_FOUNDERS
from dev.seed.sample_orders import advance_draft, create_sample_draft
from duly.accounts.models import User
from duly.formation.choices import OrderState, Package


@csrf_exempt
@require_POST
def create_order(request: HttpRequest) -> JsonResponse:
    body = json.loads(request.body)
    order = create_sample_draft(
        user=User.objects.get(email=body["email"]),
        package=body.get("package", Package.STANDARD),
        proposed_name=body["proposed_name"],
        members=THREE_FOUNDERS[: body.get("person_count", 1)],
    )
    advance_draft(order, OrderState(body["state"]), agent=User.objects.get(email=AGENT_EMAIL))
    return JsonResponse({"id": order.id})


urlpatterns = [path("orders", create_order)]

"""Changes the fake register, runs the monitoring job and lists the pushes sent."""

import json
from dataclasses import asdict
from typing import Any
from urllib.parse import urlencode

import httpx
from django import forms
from django.conf import settings
from django.http import HttpRequest, HttpResponse, JsonResponse
from django.shortcuts import redirect, render
from django.urls import path
from django.views.decorators.csrf import csrf_exempt
from django.views.decorators.http import require_POST

from dev.push import FakePushSender, RecordedPush
from duly.core.errors import ApplicationError, render_error
from duly.monitoring.job import run_monitoring_pass
from duly.monitoring.schedule import get_followed_companies
from duly.register.statuses import STRIKE_OFF_DETAIL
from tests.fakes.register import FakeRegisterClient, FakeRegisterCommandError

MAX_ROW_COUNT = 200
STATUS_LABELS = {
    "liquidation": "Liquidation",
    "administration": "Administration",
    STRIKE_OFF_DETAIL: "Strike-off proposed",
    "dissolved": "Dissolved",
    "active": "Active",
}


class ChangeForm(forms.Form):
    company_number = forms.CharField()
    change = forms.ChoiceField(
        choices={change: change for change in ("officer", "resignation", "filing", "status")}
    )
    name = forms.CharField(required=False, empty_value="HOLT, Maya")
    status = forms.ChoiceField(choices=STATUS_LABELS, required=False)
    publish = forms.BooleanField(required=False)


def change_register(form: ChangeForm) -> None:
    """Apply `form` to the fake register, or raise an `ApplicationError` that says why not."""
    if not form.is_valid():
        raise ApplicationError(message=f"Check these fields: {', '.join(form.errors)}.")
    try:
        send_change(**form.cleaned_data)
    except (FakeRegisterCommandError, httpx.HTTPError, ValueError) as error:
        raise ApplicationError(message=f"The fake register made no change: {error}") from error


def send_change(*, company_number: str, change: str, name: str, status: str, publish: bool) -> None:
    register = FakeRegisterClient(settings.REGISTER_API_URL)
    if change == "officer":
        register.add_officer(company_number, name, publish=publish)
    elif change == "resignation":
        register.resign_officer(company_number, publish=publish)
    elif change == "filing":
        register.add_filing(company_number, publish=publish)
    elif status == STRIKE_OFF_DETAIL:
        register.set_status(company_number, "active", status, publish=publish)
    else:
        register.set_status(company_number, status or "liquidation", publish=publish)


def get_latest_pushes() -> list[RecordedPush]:
    return FakePushSender().get_pushes()[::-1][:MAX_ROW_COUNT]


def submit_page(request: HttpRequest) -> str:
    """Do what the pressed button asks, and return a notice of the result."""
    if "run" in request.POST:
        return run_monitoring_pass().describe()
    try:
        change_register(ChangeForm(request.POST))
    except ApplicationError as error:
        return error.message
    return "The register has changed."


@csrf_exempt
def show_page(request: HttpRequest) -> HttpResponse:
    if request.method == "POST":
        query = {"notice": submit_page(request), "number": request.POST.get("company_number", "")}
        return redirect(f"{request.path}?{urlencode(query)}")
    context: dict[str, Any] = {
        "notice": request.GET.get("notice"),
        "selected_number": request.GET.get("number"),
        "companies": get_followed_companies().order_by("name")[:MAX_ROW_COUNT],
        "statuses": STATUS_LABELS,
        "pushes": get_latest_pushes(),
    }
    return render(request, "dev/monitoring.html", context)


@csrf_exempt
@require_POST
def post_change(request: HttpRequest) -> JsonResponse:
    try:
        change_register(ChangeForm({"publish": True, **json.loads(request.body)}))
    except ApplicationError as error:
        return render_error(error)
    return JsonResponse({})


@csrf_exempt
@require_POST
def post_run(request: HttpRequest) -> JsonResponse:
    return JsonResponse(asdict(run_monitoring_pass()))


def list_pushes(request: HttpRequest) -> JsonResponse:
    return JsonResponse({"items": [asdict(push) for push in get_latest_pushes()]})


urlpatterns = [
    path("monitoring", show_page),
    path("monitoring/change", post_change),
    path("monitoring/run", post_run),
    path("monitoring/pushes", list_pushes),
]

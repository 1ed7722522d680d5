"""Lists the sign-in codes that the mail sink has received."""

from datetime import datetime

from django.http import HttpRequest, HttpResponse, JsonResponse
from django.shortcuts import render
from django.urls import path

from dev.mail_sink import list_messages


def show_messages(request: HttpRequest) -> HttpResponse:
    messages = [
        {**message, "received_at": datetime.fromisoformat(message["received_at"])}
        for message in list_messages()
    ]
    return render(request, "dev/mail.html", {"messages": messages})


def get_messages(request: HttpRequest) -> JsonResponse:
    recipient = request.GET.get("to", "").strip().lower()
    messages = [message for message in list_messages() if recipient in ("", message["to"])]
    return JsonResponse({"messages": messages})


urlpatterns = [path("mail", show_messages), path("mail.json", get_messages)]

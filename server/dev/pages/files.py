"""Serves the links of `SignedLinkStorage`."""

from django.core.files.storage import default_storage
from django.http import FileResponse, Http404, HttpRequest, HttpResponseForbidden
from django.http.response import HttpResponseBase
from django.urls import path
from django.views.decorators.http import require_safe

from dev.storage import is_signature_valid


@require_safe
def serve_file(request: HttpRequest, file_path: str) -> HttpResponseBase:
    if not is_signature_valid(file_path, request.GET.get("signature", "")):
        return HttpResponseForbidden("The signature is invalid or has expired.")
    if not default_storage.exists(file_path):
        raise Http404(f"no file at {file_path}")
    return FileResponse(default_storage.open(file_path))


urlpatterns = [path("files/<path:file_path>", serve_file, name="dev-file")]

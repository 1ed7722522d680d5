"""Serves a directory of recorded responses, laid out as <resource>/<name>.json."""

import re
from pathlib import Path

from .messages import Response

RESOURCE_DIRECTORIES = {
    "": "company-profile",
    "/officers": "officers",
    "/filing-history": "filing-history",
    "/charges": "charges",
    "/insolvency": "insolvency",
    "/persons-with-significant-control": "psc",
    "/persons-with-significant-control-statements": "psc-statements",
}


def get_recording_name(request):
    if request.path == "/search/companies":
        return "search-companies", request.query.get("q", "")
    if match := re.fullmatch(r"/officers/([^/]+)/appointments", request.path):
        return "officer-appointments", match[1]
    if match := re.fullmatch(r"/company/([^/]+)(.*)", request.path):
        return RESOURCE_DIRECTORIES.get(match[2]), match[1]
    return None, ""


def find_recording(directory, request):
    """Return the recording for `request`, or None. A recording is only ever the first page."""
    resource, name = get_recording_name(request)
    if not resource or not re.fullmatch(r"[\w-]+", name):
        return None
    path = Path(directory, resource, f"{name}.json")
    if not path.exists() or int(request.query.get("start_index", 0)) > 0:
        return None
    return Response(200, path.read_bytes(), {"Content-Type": "application/json"})

"""Answers one request: authentication, quota, injected faults, then routing."""

import base64
import re
import threading
import time
from collections import Counter, deque
from dataclasses import asdict, dataclass
from fnmatch import fnmatchcase

from . import documents, resources, search
from .messages import Response, build_json_response
from .quota import Quota
from .recordings import find_recording
from .store import CompanyStore
from .streams import EventStream

RECORDED_REQUEST_LIMIT = 20_000

COMPANY_PATH = r"/company/([^/]+)"
ROUTES = {
    r"/search/companies": search.search_companies,
    r"/alphabetical-search/companies": search.search_alphabetically,
    r"/officers/([^/]+)/appointments": resources.list_appointments,
    COMPANY_PATH: resources.get_profile,
    rf"{COMPANY_PATH}/officers": resources.list_officers,
    rf"{COMPANY_PATH}/filing-history": resources.list_filings,
    rf"{COMPANY_PATH}/filing-history/([^/]+)": resources.get_filing,
    rf"{COMPANY_PATH}/charges": resources.list_charges,
    rf"{COMPANY_PATH}/insolvency": resources.get_insolvency,
    rf"{COMPANY_PATH}/persons-with-significant-control": resources.list_controllers,
    rf"{COMPANY_PATH}/persons-with-significant-control-statements": resources.list_statements,
}


@dataclass
class Override:
    path_pattern: str
    response: Response
    # None means every matching request.
    remaining_count: int | None


def get_api_key(request):
    """Return the Basic user name, or "" unless the credentials have an empty password."""
    scheme, _, credentials = request.headers.get("authorization", "").partition(" ")
    if scheme != "Basic":
        return ""
    key, separator, password = base64.b64decode(credentials).decode().partition(":")
    return key if separator and not password else ""


class RegisterService:
    def __init__(self):
        self.lock = threading.RLock()
        self.store = CompanyStore()
        self.streams = {"filings": EventStream(), "companies": EventStream()}
        self.data_quota = Quota()
        self.document_quota = Quota()
        self.required_api_key = None
        self.recordings_directory = None
        self.overrides = []
        self.latencies = {}
        self.requests = deque(maxlen=RECORDED_REQUEST_LIMIT)
        self.call_counts = Counter()
        self.status_counts = Counter()

    def handle_request(self, request, storage_url):
        with self.lock:
            response = self.build_response(request, storage_url)
            self.requests.append(
                {**asdict(request), "api_key": get_api_key(request), "status": response.status}
            )
            self.call_counts[request.path] += 1
            self.status_counts[response.status] += 1
            latency_seconds = sum(
                seconds
                for pattern, seconds in self.latencies.items()
                if fnmatchcase(request.path, pattern)
            )
        # The response is already built, so a slow reply holds the data of its arrival time.
        time.sleep(latency_seconds)
        return response

    def build_response(self, request, storage_url):
        if request.host == "storage":
            return self.take_override(request) or documents.get_stored_content(self.store, request)
        api_key = get_api_key(request)
        if not api_key or self.required_api_key not in (None, api_key):
            return build_json_response(
                {"error": "Invalid Authorization", "type": "ch:service"}, 401
            )
        if stream := self.streams.get(request.path[1:]):
            return self.take_override(request) or stream.open_connection(request.query)
        is_document_api = request.path.startswith("/document/")
        quota = self.document_quota if is_document_api else self.data_quota
        if quota.consume_request():
            response = self.take_override(request) or self.route_request(request, storage_url)
        else:
            response = Response(429)
        headers = quota.build_headers(is_document_api=is_document_api) | response.headers
        return Response(response.status, response.body, headers)

    def take_override(self, request):
        for override in reversed(self.overrides):
            if override.remaining_count != 0 and fnmatchcase(request.path, override.path_pattern):
                if override.remaining_count is not None:
                    override.remaining_count -= 1
                return override.response
        return None

    def route_request(self, request, storage_url):
        if self.recordings_directory and (
            recording := find_recording(self.recordings_directory, request)
        ):
            return recording
        if match := re.fullmatch(r"/document/([^/]+)", request.path):
            return documents.get_metadata(self.store, match[1])
        if match := re.fullmatch(r"/document/([^/]+)/content", request.path):
            return documents.redirect_to_content(self.store, request, match[1], storage_url)
        for pattern, handler in ROUTES.items():
            if match := re.fullmatch(pattern, request.path):
                return handler(self.store, request.query, *match.groups())
        return Response(404)

"""Filing PDFs from the register's document service."""

from collections.abc import Iterator
from contextlib import ExitStack
from http import HTTPStatus
from urllib.parse import quote

import httpx
from django.conf import settings

from duly.register.errors import DocumentNotAvailableError
from duly.register.quota import Priority
from duly.register.thread_limit import limit_waiting_threads
from duly.register.transport import require_success, send_authenticated_get, send_get

CHUNK_BYTES = 64 * 1024
# Without a content encoding, Content-Length is the size of the PDF itself.
PDF_HEADERS = {"Accept": "application/pdf", "Accept-Encoding": "identity"}
# 406: the document exists only in another format.
MISSING_STATUSES = (HTTPStatus.NOT_FOUND, HTTPStatus.NOT_ACCEPTABLE, HTTPStatus.GONE)


class DocumentStream:
    """The chunks of a PDF, read from the register as they are consumed. The caller closes it."""

    def __init__(self, response: httpx.Response, resources: ExitStack) -> None:
        self.response = response
        self.resources = resources
        self.content_length: str | None = response.headers.get("Content-Length")

    def __iter__(self) -> Iterator[bytes]:
        return self.response.iter_raw(CHUNK_BYTES)

    def close(self) -> None:
        self.resources.close()


def open_document(document_id: str, *, client_address: str | None = None) -> DocumentStream:
    base_url = settings.REGISTER_DOCUMENT_URL.rstrip("/")
    with ExitStack() as resources:
        resources.enter_context(limit_waiting_threads())
        response = send_authenticated_get(
            f"{base_url}/document/{quote(document_id, safe='')}/content",
            priority=Priority.DOCUMENT,
            client_address=client_address,
            headers=PDF_HEADERS,
            stream=True,
        )
        resources.callback(response.close)
        if response.next_request is not None:
            # The redirect is a signed storage link, whose host must not receive the key.
            response = send_get(str(response.next_request.url), headers=PDF_HEADERS, stream=True)
            resources.callback(response.close)
        if response.status_code in MISSING_STATUSES:
            raise DocumentNotAvailableError(f"document {document_id}: {response.status_code}")
        require_success(response)
        return DocumentStream(response, resources.pop_all())

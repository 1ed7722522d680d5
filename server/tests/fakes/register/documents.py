"""The Document API, and the storage host that it redirects to."""

from .messages import Response, build_json_response

PDF_TYPE = "application/pdf"


def find_document(store, document_id):
    """Return the company and filing that link to `document_id`, or None."""
    # Generated IDs start with the company number; a test may choose any other ID.
    owner = store.find_company(document_id[:8])
    for company in [owner] if owner else store.list_companies():
        for filing in company.filings:
            if filing["links"].get("document_metadata", "").endswith(f"/{document_id}"):
                return company, filing
    return None


def draw_text(text, *, size, top):
    escaped = text.replace("\\", "\\\\").replace("(", "\\(").replace(")", "\\)")
    return f"BT /F1 {size} Tf 56 {842 - top} Td ({escaped}) Tj ET"


def draw_page(company, filing, page_number):
    details = {
        "Company name": company.name[:60],
        "Company number": company.number,
        "Received for filing": filing["date"],
        **{
            key.replace("_", " ").capitalize(): value
            for key, value in filing.get("description_values", {}).items()
            if isinstance(value, str)
        },
    }
    commands = [
        draw_text(filing["type"], size=30, top=84),
        draw_text(filing["category"].replace("-", " ").capitalize(), size=15, top=110),
        "56 714 483 1.5 re f",
    ]
    for index, (label, value) in enumerate(details.items()):
        commands.append(draw_text(label, size=9, top=166 + index * 48))
        commands.append(draw_text(value, size=13, top=184 + index * 48))
    footer = f"Invented sample document. Page {page_number} of {filing['pages']}"
    return "\n".join([*commands, draw_text(footer, size=9, top=800)])


def build_pdf(company, filing):
    page_count = filing["pages"]
    page_references = " ".join(f"{4 + index * 2} 0 R" for index in range(page_count))
    objects = [
        "<< /Type /Catalog /Pages 2 0 R >>",
        f"<< /Type /Pages /Kids [{page_references}] /Count {page_count} >>",
        "<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica /Encoding /WinAnsiEncoding >>",
    ]
    for index in range(page_count):
        content = draw_page(company, filing, index + 1)
        objects.append(
            "<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] "
            f"/Resources << /Font << /F1 3 0 R >> >> /Contents {5 + index * 2} 0 R >>"
        )
        objects.append(f"<< /Length {len(content)} >>\nstream\n{content}\nendstream")
    # The encoding has one byte for each character, so string lengths are byte offsets.
    text = "%PDF-1.4\n"
    cross_references = "0000000000 65535 f \n"
    for object_number, body in enumerate(objects, 1):
        cross_references += f"{len(text):010} 00000 n \n"
        text += f"{object_number} 0 obj\n{body}\nendobj\n"
    entry_count = len(objects) + 1
    text += (
        f"xref\n0 {entry_count}\n{cross_references}"
        f"trailer\n<< /Size {entry_count} /Root 1 0 R >>\nstartxref\n{len(text)}\n%%EOF\n"
    )
    return text.encode("cp1252", "replace")


def get_metadata(store, document_id):
    document = find_document(store, document_id)
    if document is None:
        return Response(404)
    company, filing = document
    return build_json_response(
        {
            "company_number": company.number,
            "pages": filing["pages"],
            "resources": {PDF_TYPE: {"content_length": len(build_pdf(company, filing))}},
        }
    )


def redirect_to_content(store, request, document_id, storage_url):
    if find_document(store, document_id) is None:
        return Response(404)
    if request.headers.get("accept", "*/*") not in (PDF_TYPE, "*/*"):
        return Response(406)
    return Response(302, headers={"Location": f"{storage_url}/storage/{document_id}?signature=1"})


def get_stored_content(store, request):
    if "authorization" in request.headers:
        return Response(400, b"Only one auth mechanism allowed")
    document = find_document(store, request.path.removeprefix("/storage/"))
    if document is None:
        return Response(404)
    return Response(200, build_pdf(*document), {"Content-Type": PDF_TYPE})

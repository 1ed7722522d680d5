"""Calls the order API as the app does."""

import uuid

from tests.formation.factories import build_image_upload, build_pdf_upload


class FounderApi:
    def __init__(self, client, order):
        self.client = client
        self.order = order
        self.url = f"/orders/{order.id}"

    def get_order(self):
        return self.client.get(self.url).json()

    def get_problems(self, step):
        """Return the step's problems as `{field: message}`."""
        result = next(item for item in self.get_order()["steps"] if item["step"] == step)
        return {problem["field"]: problem["message"] for problem in result["problems"]}

    def get_person_url(self, person_id=None):
        return f"{self.url}/people/{person_id or get_first_person(self.order).id}"

    def edit(self, **values):
        return self.client.patch(self.url, values)

    def save_person(self, person_id=None, **values):
        return self.client.put(self.get_person_url(person_id), values)

    def remove_person(self, person_id=None):
        return self.client.delete(self.get_person_url(person_id))

    def upload_photo(self, person_id=None, kind="selfie", file=None):
        body = {"kind": kind, "file": file or build_image_upload()}
        return self.client.post(f"{self.get_person_url(person_id)}/photos", body, "multipart")

    def add_personal_code(self, person_id=None, code="A1B-2H3D-4E5F"):
        url = f"{self.get_person_url(person_id)}/personal-code"
        return self.client.put(url, {"personal_code": code})

    def confirm_statements(self, keys=None):
        if keys is None:
            keys = [statement["key"] for statement in self.get_order().get("statements", [])]
        return self.client.put(f"{self.url}/statements", {"keys": keys})

    def check_name(self):
        return self.client.post(f"{self.url}/name-check")

    def pay(self, key=None, amount_pence=None):
        body = {
            "idempotency_key": key or uuid.uuid4(),
            "amount_pence": amount_pence or self.order.amount_pence,
        }
        return self.client.post(f"{self.url}/pay", body)

    def refresh_payment(self):
        return self.client.post(f"{self.url}/payment/refresh")

    def cancel_payment(self):
        return self.client.post(f"{self.url}/payment/cancel")

    def resubmit(self):
        return self.client.post(f"{self.url}/resubmit")

    def cancel(self):
        return self.client.post(f"{self.url}/cancel")

    def delete(self):
        return self.client.delete(self.url)

    def view_certificate(self):
        return self.client.get(f"{self.url}/certificate")


class AgentApi:
    """A `version` defaults to the one that the order had when this object was created."""

    def __init__(self, client, order):
        self.client = client
        self.order = order
        self.person = get_first_person(order)
        self.url = f"/agent/orders/{order.id}"

    def get_order(self):
        return self.client.get(self.url)

    def get_photos(self):
        return self.client.get(f"{self.url}/people/{self.person.id}/photos")

    def get_filing_sheet(self):
        return self.client.get(f"{self.url}/filing-sheet")

    def decide_identity(self, id_status="verified", **values):
        body = {"version": self.person.version, "id_status": id_status, **values}
        return self.client.post(f"{self.url}/people/{self.person.id}/decision", body)

    def request_changes(self, reason="Retake the selfie."):
        body = {"version": self.order.version, "reason": reason}
        return self.client.post(f"{self.url}/request-changes", body)

    def mark_filed(self):
        return self.client.post(f"{self.url}/mark-filed", {"version": self.order.version})

    def record_rejection(self, reason="The name is not allowed."):
        return self.client.post(f"{self.url}/rejection", {"reason": reason})

    def upload_certificate(self, **values):
        body = {"file": build_pdf_upload(), "company_number": "16904412", **values}
        return self.client.post(f"{self.url}/certificate", body, "multipart")


def get_first_person(order):
    return order.people.all()[0]


def get_payment_result(body):
    return body["state"], body["payment"]["status"]

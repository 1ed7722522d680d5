"""Calls every operation in the OpenAPI file as each kind of caller."""

import uuid

import pytest
from rest_framework.test import APIClient

from tests.accounts.factories import UserFactory
from tests.api.specification import load_operations
from tests.formation.factories import build_image_upload, build_pdf_upload
from tests.support import create_client

ADMITTED = "admitted"
CALLERS = ["anonymous", "other_user", "owner", "agent"]

# The expected outcome for each of CALLERS. Another user's order is 404, which reveals nothing.
PUBLIC = (ADMITTED, ADMITTED, ADMITTED, ADMITTED)
SIGNED_IN = (401, ADMITTED, ADMITTED, ADMITTED)
OWNER = (401, 404, ADMITTED, 404)
OWNER_OR_AGENT = (401, 404, ADMITTED, ADMITTED)
AGENT = (401, 403, 403, ADMITTED)

OPERATIONS_BY_ACCESS = {
    PUBLIC: """
        get_company_profile get_filing_document get_health get_retention_policy
        get_risk_indicators list_company_charges list_company_filings
        list_company_insolvency_cases list_company_officers list_officer_appointments
        list_packages list_persons_with_significant_control request_sign_in_code
        search_companies verify_sign_in_code
    """,
    SIGNED_IN: """
        check_company_name create_order delete_account follow_company get_account
        get_deletion_preview list_alerts list_orders list_unread_counts list_watches
        locate_postcode mark_alerts_read register_device revoke_session search_sic_codes
        unfollow_company update_preferences
    """,
    OWNER: """
        cancel_order cancel_payment check_order_name confirm_statements delete_order
        get_certificate get_order pay_order refresh_payment remove_person resubmit_order
        save_person save_personal_code update_order upload_person_photo
    """,
    OWNER_OR_AGENT: "get_message_image list_messages send_image_message",
    AGENT: """
        decide_identity get_agent_order get_filing_sheet get_identity_photos list_agent_orders
        mark_filed record_rejection request_changes upload_certificate
    """,
}
ACCESS = {
    operation_id: access
    for access, operation_ids in OPERATIONS_BY_ACCESS.items()
    for operation_id in operation_ids.split()
}
OPERATIONS = load_operations()


def build_request_options(operation_id):
    """Return a valid body where an invalid one could be refused before access is checked."""
    uploads = {
        "send_image_message": {"id": uuid.uuid4(), "image": build_image_upload()},
        "upload_certificate": {"company_number": "16904412", "file": build_pdf_upload()},
        "upload_person_photo": {"kind": "selfie", "file": build_image_upload()},
    }
    if operation_id in uploads:
        return {"data": uploads[operation_id], "format": "multipart"}
    bodies = {
        "confirm_statements": {"keys": []},
        "pay_order": {"idempotency_key": uuid.uuid4(), "amount_pence": 11_800},
        "save_personal_code": {"personal_code": "A1B2H3D4E5F"},
    }
    return {"data": bodies.get(operation_id, {})}


def test_every_operation_has_known_access():
    assert sorted(OPERATIONS) == sorted(ACCESS)


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize("operation_id", ACCESS)
def test_operation_admits_only_its_callers(operation_id, path_values, user, agent):
    method, path = OPERATIONS[operation_id]
    clients = [APIClient(), *map(create_client, [UserFactory(), user, agent])]

    def get_outcome(client):
        options = build_request_options(operation_id)
        status = getattr(client, method)(path.format(**path_values), **options).status_code
        # An admitted request may still be invalid, or wrong for the order's state.
        return ADMITTED if status < 300 or status in (400, 409) else status

    outcomes = dict(zip(CALLERS, map(get_outcome, clients), strict=True))

    assert outcomes == dict(zip(CALLERS, ACCESS[operation_id], strict=True))

"""Sends generated valid and invalid requests to every operation, with a fixed seed."""

import hypothesis
import pytest
import schemathesis
from django.core.wsgi import get_wsgi_application
from hypothesis import strategies
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from duly.formation.choices import OrderState
from duly.formation.models import FormationOrder
from tests.api.specification import OPENAPI_PATH, load_operations
from tests.support import create_token

EXAMPLE_COUNT = 20
CHECKS = [status_code_conformance, content_type_conformance, response_schema_conformance]
DRAFT_OPERATIONS = {
    "check_order_name",
    "confirm_statements",
    "pay_order",
    "remove_person",
    "save_person",
    "update_order",
    "upload_person_photo",
}
OPERATIONS = load_operations()


@pytest.fixture(scope="module")
def schema():
    return schemathesis.openapi.from_path(OPENAPI_PATH)


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize("operation_id", OPERATIONS)
def test_replies_conform_to_schema(schema, operation_id, path_values, user, agent):
    method, path = OPERATIONS[operation_id]
    operation = schema[path][method]
    headers = {"Authorization": f"Bearer {create_token(agent if '/agent/' in path else user)}"}
    application = get_wsgi_application()
    if operation_id in DRAFT_OPERATIONS:
        FormationOrder.objects.update(state=OrderState.DRAFT, paid_at=None)

    @hypothesis.settings(
        max_examples=EXAMPLE_COUNT,
        suppress_health_check=list(hypothesis.HealthCheck),
        phases=[hypothesis.Phase.generate],
    )
    @hypothesis.given(
        case=strategies.one_of(
            operation.as_strategy(generation_mode=mode) for mode in schemathesis.GenerationMode
        ),
        # Generated IDs match no row, so most requests are aimed at existing rows instead.
        is_aimed=strategies.sampled_from([True, True, False]),
    )
    def check_reply(case, is_aimed):
        if is_aimed:
            case.path_parameters = {name: path_values[name] for name in case.path_parameters or {}}

        response = case.call(app=application, headers=headers)

        assert response.status_code < 500
        case.validate_response(response, checks=CHECKS)

    check_reply()

"""The gate that payment and resubmission share."""

from duly.formation.application.compliance import get_display_name
from duly.formation.application.validation import find_first_incomplete_step
from duly.formation.choices import NameStatus, Step
from duly.formation.errors import IncompleteApplicationError, NameNotCheckedError
from duly.formation.lookups.availability import check_name_availability
from duly.formation.models import FormationOrder
from duly.formation.rules.names import get_name_error
from duly.formation.state_machine import EDITABLE_STATES


def update_name_status(order: FormationOrder, *, refresh: bool) -> None:
    """Ask the register about the name, outside a transaction, and store its answer.

    The answer is dropped if the name or the state changed meanwhile.
    """
    if get_name_error(order.proposed_name):
        return
    availability = check_name_availability(
        order.proposed_name, client_id=str(order.user_id), refresh=refresh
    )
    FormationOrder.objects.filter(
        id=order.id, proposed_name=order.proposed_name, state__in=EDITABLE_STATES
    ).update(name_status=availability.status)


def require_complete_application(order: FormationOrder) -> None:
    result = find_first_incomplete_step(order)
    if result is not None and result.step != Step.PAYMENT:
        problem = result.problems[0]
        prefix = f"{get_display_name(problem.person)}: " if problem.person else ""
        raise IncompleteApplicationError(
            f"order {order.id} fails step {result.step} at {problem.field}",
            message=prefix + problem.message,
            field_errors={result.step.value: problem.message},
        )
    if order.name_status != NameStatus.AVAILABLE:
        raise NameNotCheckedError(f"order {order.id} has name_status {order.name_status}")

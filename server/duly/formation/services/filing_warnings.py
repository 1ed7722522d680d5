"""What an agent must resolve before filing."""

from collections import defaultdict

from duly.accounts.models import User
from duly.formation.application.compliance import CheckStatus, ComplianceCheck, list_warnings
from duly.formation.application.personal_codes import get_personal_code
from duly.formation.choices import NameStatus, Step
from duly.formation.lookups.availability import check_name_availability
from duly.formation.models import FormationOrder
from duly.formation.state_machine import REVIEW_STATES

NAME_WARNINGS = {
    NameStatus.TAKEN: ("The name has been taken since payment", "Ask the founder for another."),
    NameStatus.NOT_CHECKED: ("The name couldn't be rechecked", "Check it before you file."),
}


def list_filing_warnings(*, order: FormationOrder, agent: User) -> list[ComplianceCheck]:
    """Return the warnings of an order under review, with its name checked again."""
    if order.state not in REVIEW_STATES:
        return []
    return [*recheck_name(order, agent), *list_warnings(order), *list_shared_code_warnings(order)]


def recheck_name(order: FormationOrder, agent: User) -> list[ComplianceCheck]:
    status = check_name_availability(order.proposed_name, client_id=str(agent.id)).status
    if status == NameStatus.AVAILABLE:
        return []
    title, detail = NAME_WARNINGS[status]
    return [ComplianceCheck(Step.NAME, CheckStatus.WARNING, title, detail)]


def list_shared_code_warnings(order: FormationOrder) -> list[ComplianceCheck]:
    names_by_code = defaultdict(list)
    for person in order.people.all():
        if code := get_personal_code(person):
            names_by_code[code].append(person.full_name)
    title = "Each person needs their own personal code"
    return [
        ComplianceCheck(Step.IDENTITY, CheckStatus.WARNING, title, ", ".join(names))
        for names in names_by_code.values()
        if len(names) > 1
    ]

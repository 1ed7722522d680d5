"""The review step's checks. A failure blocks payment; a warning does not."""

from dataclasses import dataclass
from enum import StrEnum
from uuid import UUID

from duly.formation.application.validation import STEP_VALIDATORS, Problem
from duly.formation.choices import NameStatus, Step
from duly.formation.models import FormationOrder, OrderPerson
from duly.formation.rules.sensitive_words import find_sensitive_words

PASSED_TITLES = {
    Step.NAME: "Name is available",
    Step.OFFICE: "Registered office is a UK address",
    Step.DIRECTORS: "Directors are 16 or over",
    Step.SHAREHOLDERS: "Shares are allotted",
    Step.CONTROL: "Significant control is declared",
    Step.SIC: "Business activity is chosen",
    Step.IDENTITY: "Each director has an ID photo and a selfie",
}


class CheckStatus(StrEnum):
    PASSED = "passed"
    WARNING = "warning"
    FAILED = "failed"


@dataclass(frozen=True)
class ComplianceCheck:
    step: Step
    status: CheckStatus
    title: str
    detail: str = ""
    person_id: UUID | None = None


def list_compliance_checks(order: FormationOrder) -> list[ComplianceCheck]:
    checks = [check for step in PASSED_TITLES for check in check_step(order, step)]
    return [*checks, *list_warnings(order)]


def check_step(order: FormationOrder, step: Step) -> list[ComplianceCheck]:
    if problems := list(STEP_VALIDATORS[step](order)):
        return [describe_problem(step, problem) for problem in problems]
    if step == Step.NAME and order.name_status == NameStatus.NOT_CHECKED:
        detail = "We'll check it with the register before your application is sent."
        return [ComplianceCheck(step, CheckStatus.WARNING, "Name not checked yet", detail)]
    return [ComplianceCheck(step, CheckStatus.PASSED, PASSED_TITLES[step])]


def describe_problem(step: Step, problem: Problem) -> ComplianceCheck:
    detail = get_display_name(problem.person) if problem.person else ""
    title = problem.message.removesuffix(".")
    return ComplianceCheck(step, CheckStatus.FAILED, title, detail, problem.person_id)


def list_warnings(order: FormationOrder) -> list[ComplianceCheck]:
    """Return what founder and agent must resolve between payment and filing."""
    warnings = [
        ComplianceCheck(
            Step.NAME,
            CheckStatus.WARNING,
            f"“{word}” is a sensitive word",
            "The register may need proof of permission to use it.",
        )
        for word in find_sensitive_words(order.proposed_name)
    ]
    warnings += [
        ComplianceCheck(
            Step.IDENTITY,
            CheckStatus.WARNING,
            "Personal code needed before filing",
            get_display_name(person),
            person.id,
        )
        for person in order.people.all()
        if person.is_director and not person.encrypted_personal_code
    ]
    return warnings


def get_display_name(person: OrderPerson) -> str:
    return person.full_name or "Unnamed person"

"""Everything that the name step reports about a name as it is typed."""

from dataclasses import dataclass

from duly.formation.choices import NameStatus
from duly.formation.lookups.availability import NameAvailability, check_name_availability
from duly.formation.rules.names import NameRequirement, check_name_requirements, get_name_error
from duly.formation.rules.sensitive_words import find_sensitive_words
from duly.formation.rules.text import normalize_text
from duly.register.records import CompanySummary

NAME_TAKEN_MESSAGE = "The register treats this as the same as an existing name."


@dataclass(frozen=True)
class NameCheck:
    """`error` is set if the name is invalid or taken. An invalid name is not looked up."""

    name: str
    error: str | None
    requirements: list[NameRequirement]
    status: NameStatus
    conflict: CompanySummary | None
    sensitive_words: list[str]


def check_name(text: str, *, client_id: str) -> NameCheck:
    name = normalize_text(text)
    error = get_name_error(name)
    availability = (
        NameAvailability(NameStatus.NOT_CHECKED)
        if error
        else check_name_availability(name, client_id=client_id)
    )
    return NameCheck(
        name=name,
        error=NAME_TAKEN_MESSAGE if availability.conflict else error,
        requirements=check_name_requirements(name),
        status=availability.status,
        conflict=availability.conflict,
        sensitive_words=find_sensitive_words(name),
    )

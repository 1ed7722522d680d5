"""Finds what stops an application from being filed, step by step."""

from collections.abc import Callable, Iterator
from dataclasses import dataclass
from uuid import UUID

from django.core.exceptions import ValidationError
from django.core.validators import EmailValidator
from django.utils import timezone

from duly.formation.application.addresses import Address, find_address_errors, is_in_uk
from duly.formation.application.amounts import MAX_SHARE_COUNT
from duly.formation.application.characters import find_character_errors
from duly.formation.application.control import get_share_capital
from duly.formation.application.dates import MAXIMUM_AGE, MINIMUM_DIRECTOR_AGE, calculate_age
from duly.formation.application.statements import list_statements
from duly.formation.choices import NameStatus, ServiceAddressSource, Step
from duly.formation.lookups.name_check import NAME_TAKEN_MESSAGE
from duly.formation.models import FormationOrder, OrderPerson
from duly.formation.rules.names import get_name_error
from duly.formation.rules.postcodes import Jurisdiction, get_jurisdictions


@dataclass(frozen=True)
class Problem:
    """A fault in the dotted `field` of `person`, or of the order if `person` is None."""

    field: str
    message: str
    person: OrderPerson | None = None

    @property
    def person_id(self) -> UUID | None:
        return self.person.id if self.person else None


@dataclass(frozen=True)
class StepResult:
    step: Step
    problems: list[Problem]

    @property
    def is_complete(self) -> bool:
        return not self.problems


def validate_name(order: FormationOrder) -> Iterator[Problem]:
    if error := get_name_error(order.proposed_name):
        yield Problem("proposed_name", error)
    elif order.name_status == NameStatus.TAKEN:
        yield Problem("proposed_name", NAME_TAKEN_MESSAGE)


def validate_office(order: FormationOrder) -> Iterator[Problem]:
    if not is_in_uk(order.office):
        yield Problem("office.country", "The registered office must be in the UK.")
    elif address_problems := list(validate_address(order.office, "office")):
        yield from address_problems
    else:
        yield from validate_jurisdiction(order)
    try:
        EmailValidator(allowlist=[])(order.registered_email)
    except ValidationError:
        yield Problem("registered_email", "Enter an email address, such as name@example.com.")


def validate_jurisdiction(order: FormationOrder) -> Iterator[Problem]:
    allowed = get_jurisdictions(order.office["postcode"])
    if order.jurisdiction not in allowed:
        labels = " or ".join(Jurisdiction(item).label for item in allowed)
        yield Problem("jurisdiction", f"An office at this postcode is registered in {labels}.")


def validate_directors(order: FormationOrder) -> Iterator[Problem]:
    directors = [person for person in order.people.all() if person.is_director]
    if not directors:
        yield Problem("people", "Add at least one director.")
    for director in directors:
        yield from validate_public_details(order, director)
        yield from validate_personal_details(order, director)
        yield from validate_characters(director, "former_names")


def validate_shareholders(order: FormationOrder) -> Iterator[Problem]:
    shareholders = [person for person in order.people.all() if person.is_shareholder]
    if not shareholders:
        yield Problem("people", "Add at least one shareholder.")
    if order.nominal_pence is None:
        yield Problem("nominal_value", "Enter the value of each share.")
    if get_share_capital(order).shares > MAX_SHARE_COUNT:
        yield Problem("people", f"The limit is {MAX_SHARE_COUNT:,} shares in total.")
    for shareholder in shareholders:
        if shareholder.shares_held == 0:
            yield Problem("shares_held", "Each shareholder needs at least one share.", shareholder)
        if not shareholder.is_director:
            yield from validate_public_details(order, shareholder)


def validate_control(order: FormationOrder) -> Iterator[Problem]:
    """Validate what the directors' and shareholders' steps have not already covered."""
    for person in order.people.all():
        if not person.roles:
            yield Problem("roles", "Give this person a role, or remove them.", person)
        if person.is_psc and not person.is_director:
            if not person.is_shareholder:
                yield from validate_public_details(order, person)
            yield from validate_personal_details(order, person)


def validate_sic_codes(order: FormationOrder) -> Iterator[Problem]:
    if not order.sic_codes:
        yield Problem("sic_codes", "Choose at least one business activity.")


def validate_identity(order: FormationOrder) -> Iterator[Problem]:
    for person in order.people.all():
        if person.is_director and not person.id_doc_path:
            yield Problem("id_document", "Add a photo of a passport or driving licence.", person)
        if person.is_director and not person.selfie_path:
            yield Problem("selfie", "Add a selfie.", person)


def validate_statements(order: FormationOrder) -> Iterator[Problem]:
    if any(statement.confirmed_at is None for statement in list_statements(order)):
        yield Problem("statements", "Confirm each legal statement.")


def validate_payment(order: FormationOrder) -> Iterator[Problem]:
    if order.paid_at is None:
        yield Problem("payment", "Pay to send your application.")


def validate_public_details(order: FormationOrder, person: OrderPerson) -> Iterator[Problem]:
    """Validate the name and service address, which every role needs."""
    if not person.forenames:
        yield Problem("forenames", "Enter the first and any middle names.", person)
    if not person.surname:
        yield Problem("surname", "Enter the last name.", person)
    yield from validate_characters(person, "forenames", "surname")
    match person.service_address_source:
        case ServiceAddressSource.OTHER:
            yield from validate_address(person.service_address, "service_address", person)
        case ServiceAddressSource.HOME if not (person.is_director or person.is_psc):
            yield from validate_address(person.home_address, "home_address", person)
        case ServiceAddressSource.PACKAGE if not order.package_service_address:
            message = "Our service address comes with Pro. Choose another address."
            yield Problem("service_address_source", message, person)


def validate_personal_details(order: FormationOrder, person: OrderPerson) -> Iterator[Problem]:
    """Validate what directors and people with significant control give in addition."""
    if error := get_dob_error(person):
        yield Problem("dob", error, person)
    if not person.nationality:
        yield Problem("nationality", "Enter the nationality.", person)
    if not person.country_of_residence:
        yield Problem("country_of_residence", "Enter the country of residence.", person)
    yield from validate_characters(person, "nationality", "country_of_residence")
    yield from validate_address(person.home_address, "home_address", person)
    if is_duplicate(order, person):
        message = "This person is entered twice. Remove one entry and give the other their roles."
        yield Problem("surname", message, person)


def is_duplicate(order: FormationOrder, person: OrderPerson) -> bool:
    """Return whether a person added earlier has the same name and date of birth."""
    return person.dob is not None and any(
        other.created_at < person.created_at
        and other.dob == person.dob
        and other.full_name.casefold() == person.full_name.casefold()
        for other in order.people.all()
    )


def validate_characters(person: OrderPerson, *fields: str) -> Iterator[Problem]:
    for field, message in find_character_errors({name: getattr(person, name) for name in fields}):
        yield Problem(field, message, person)


def get_dob_error(person: OrderPerson) -> str | None:
    if person.dob is None:
        return "Enter the date of birth."
    age = calculate_age(person.dob, today=timezone.localdate())
    if age < 0:
        return "The date of birth must be in the past."
    if age > MAXIMUM_AGE:
        return "Check the year of birth."
    if person.is_director and age < MINIMUM_DIRECTOR_AGE:
        return f"A director must be {MINIMUM_DIRECTOR_AGE} or over."
    return None


def validate_address(
    address: Address, field: str, person: OrderPerson | None = None
) -> Iterator[Problem]:
    for address_field, message in find_address_errors(address):
        yield Problem(f"{field}.{address_field}", message, person)


STEP_VALIDATORS: dict[Step, Callable[[FormationOrder], Iterator[Problem]]] = {
    Step.NAME: validate_name,
    Step.OFFICE: validate_office,
    Step.DIRECTORS: validate_directors,
    Step.SHAREHOLDERS: validate_shareholders,
    Step.CONTROL: validate_control,
    Step.SIC: validate_sic_codes,
    Step.IDENTITY: validate_identity,
    Step.REVIEW: validate_statements,
    Step.PAYMENT: validate_payment,
}


def validate_steps(order: FormationOrder) -> list[StepResult]:
    return [StepResult(step, list(validate(order))) for step, validate in STEP_VALIDATORS.items()]


def find_first_incomplete_step(order: FormationOrder) -> StepResult | None:
    return next((result for result in validate_steps(order) if not result.is_complete), None)

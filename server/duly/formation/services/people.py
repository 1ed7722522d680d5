"""The people of an application, with their photos and personal codes."""

import secrets
from collections.abc import Mapping, Sequence
from typing import Any
from uuid import UUID

from django.core.files import File
from django.db import IntegrityError, transaction

from duly.core.uploads import store_image
from duly.formation.application.control import derive_control_nature, get_share_capital
from duly.formation.application.personal_codes import get_personal_code
from duly.formation.choices import IdStatus, PersonRole, PhotoKind
from duly.formation.encryption import encrypt_text
from duly.formation.errors import LimitReachedError, PersonNotFoundError
from duly.formation.models import FormationOrder, OrderPerson
from duly.formation.selectors import get_person, lock_order
from duly.formation.services.changes import assign_fields, save_and_publish_order
from duly.formation.services.files import (
    delete_unreviewed_photos,
    discard_file_on_error,
    get_order_directory,
)
from duly.formation.state_machine import Action, require_action

MAX_PERSON_COUNT = 20
PERSON_LIMIT_MESSAGE = f"An application can have up to {MAX_PERSON_COUNT} people."
# A random first version keeps a person who is removed, then added under the same ID, from reaching
# a version that an agent has already seen.
FIRST_VERSION_LIMIT = 2**30
PHOTO_FIELDS: dict[str, str] = {
    PhotoKind.ID_DOCUMENT: "id_doc_path",
    PhotoKind.SELFIE: "selfie_path",
}


def save_people(order: FormationOrder, people: Sequence[Mapping[str, Any]]) -> bool:
    """Create or update `people` in the row-locked `order`; return whether anything changed."""
    changed_count = sum(save_person(order, values) for values in people)
    if changed_count:
        update_control(order)
    return changed_count > 0


def save_person(order: FormationOrder, values: Mapping[str, Any]) -> bool:
    existing_person = order.people.filter(id=values["id"]).first()
    person = existing_person or create_person(order, values["id"])
    has_changed = assign_fields(person, {**values, **reconcile_roles(person, values)})
    if has_changed:
        reset_verification(person)
    return has_changed or existing_person is None


def create_person(order: FormationOrder, person_id: UUID) -> OrderPerson:
    if order.people.count() >= MAX_PERSON_COUNT:
        raise LimitReachedError(
            f"order {order.id} has {MAX_PERSON_COUNT} people", message=PERSON_LIMIT_MESSAGE
        )
    try:
        return order.people.create(id=person_id, version=secrets.randbelow(FIRST_VERSION_LIMIT))
    except IntegrityError as error:
        raise PersonNotFoundError(f"person {person_id} belongs to another order") from error


def reconcile_roles(person: OrderPerson, values: Mapping[str, Any]) -> dict[str, Any]:
    """Return `roles` and `shares_held` in agreement. Given roles win; otherwise shares do."""
    roles = set(values.get("roles", person.roles)) - {PersonRole.PSC}
    shares_held = values.get("shares_held", person.shares_held)
    if shares_held > 0 and "roles" not in values:
        roles.add(PersonRole.SHAREHOLDER)
    if person.is_psc:
        roles.add(PersonRole.PSC)
    return {
        "roles": [role for role in PersonRole.values if role in roles],
        "shares_held": shares_held if PersonRole.SHAREHOLDER in roles else 0,
    }


def update_control(order: FormationOrder) -> None:
    """Derive everyone's `control_nature` and `psc` role: one holding changes every percentage."""
    share_count = get_share_capital(order).shares
    people = list(order.people.all())
    for person in people:
        person.control_nature = derive_control_nature(person, share_count=share_count)
        person.roles = [role for role in person.roles if role != PersonRole.PSC]
        if person.control_nature:
            person.roles.append(PersonRole.PSC)
    OrderPerson.objects.bulk_update(people, ["roles", "control_nature"])


def reset_verification(person: OrderPerson) -> None:
    """Save `person` as awaiting an agent's decision."""
    person.id_status = IdStatus.PENDING
    person.id_failure_reason = ""
    person.version += 1
    person.save()


@transaction.atomic
def remove_person(*, order_id: UUID, person_id: UUID) -> None:
    order = lock_order(order_id)
    require_action(order, Action.EDIT)
    person = order.people.filter(id=person_id).first()
    if person is None:
        return
    delete_unreviewed_photos(order, [person.id_doc_path, person.selfie_path])
    person.delete()
    update_control(order)
    order.confirmations.all().delete()
    save_and_publish_order(order)


def save_photo(*, order_id: UUID, person_id: UUID, kind: str, upload: "File[Any]") -> None:
    path = store_image(upload, directory=get_order_directory(order_id))
    with discard_file_on_error(order_id, path), transaction.atomic():
        order = lock_order(order_id)
        require_action(order, Action.EDIT)
        person = get_person(order, person_id)
        delete_unreviewed_photos(order, [getattr(person, PHOTO_FIELDS[kind])])
        setattr(person, PHOTO_FIELDS[kind], path)
        reset_verification(person)
        save_and_publish_order(order)


@transaction.atomic
def save_personal_code(*, order_id: UUID, person_id: UUID, personal_code: str) -> None:
    order = lock_order(order_id)
    require_action(order, Action.ADD_PERSONAL_CODE)
    person = get_person(order, person_id)
    if get_personal_code(person) not in ("", personal_code):
        # An agent may already have copied the previous code from the filing sheet.
        order.version += 1
    person.encrypted_personal_code = encrypt_text(personal_code)
    person.save()
    save_and_publish_order(order)

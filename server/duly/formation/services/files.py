"""The files of an order. A photo that an agent's decision rests on is kept as evidence."""

from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from itertools import chain
from uuid import UUID

from django.db import transaction

from duly.core.storage import delete_files
from duly.formation.models import FormationOrder


def get_order_directory(order_id: UUID) -> str:
    return f"orders/{order_id}"


@contextmanager
def discard_file_on_error(order_id: UUID, path: str) -> Iterator[None]:
    """Delete the stored file `path` if the block raises before the order refers to it.

    An error does not imply a rollback: it can come from a callback that runs after the commit.
    """
    try:
        yield
    except Exception:
        order = FormationOrder.objects.filter(id=order_id).first()
        if order is None or path not in list_file_paths(order):
            delete_files([path])
        raise


def list_file_paths(order: FormationOrder) -> set[str]:
    photo_paths = chain.from_iterable(order.people.values_list("id_doc_path", "selfie_path"))
    return {order.certificate_path, *photo_paths, *list_evidence_paths(order)}


def list_evidence_paths(order: FormationOrder) -> set[str]:
    pairs = order.identity_decisions.values_list("id_doc_path", "selfie_path")
    return set(chain.from_iterable(pairs))


def delete_unreviewed_photos(order: FormationOrder, paths: Iterable[str]) -> None:
    delete_files(set(paths) - list_evidence_paths(order))


@transaction.atomic
def delete_order_with_files(*, order: FormationOrder) -> None:
    delete_files(list_file_paths(order))
    order.delete()

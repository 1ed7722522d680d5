"""The files of an order. A photo that an agent's decision rests on is kept as evidence."""

from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from uuid import UUID

from django.db import transaction

from duly.core.storage import delete_files
from duly.formation.models import FormationOrder


def get_order_directory(order_id: UUID) -> str:
    return f"orders/{order_id}"


@contextmanager
def discard_file_on_error(path: str) -> Iterator[None]:
    """Delete the stored file `path` if the block that would refer to it raises."""
    try:
        yield
    except Exception:
        delete_files([path])
        raise


def list_evidence_paths(order: FormationOrder) -> set[str]:
    pairs = order.identity_decisions.values_list("id_doc_path", "selfie_path")
    return {path for pair in pairs for path in pair}


def delete_unreviewed_photos(order: FormationOrder, paths: Iterable[str]) -> None:
    delete_files(set(paths) - list_evidence_paths(order))


@transaction.atomic
def delete_order_with_files(*, order: FormationOrder) -> None:
    pairs = order.people.values_list("id_doc_path", "selfie_path")
    photo_paths = {path for pair in pairs for path in pair}
    delete_files({order.certificate_path, *photo_paths, *list_evidence_paths(order)})
    order.delete()

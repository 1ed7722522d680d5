"""Erases the records of orders that ended more than `RECORD_RETENTION_YEARS` ago."""

from dateutil.relativedelta import relativedelta
from django.conf import settings
from django.db import transaction
from django.utils import timezone

from duly.core.storage import delete_files
from duly.formation.choices import FINAL_STATES
from duly.formation.models import FormationOrder
from duly.formation.services.files import delete_order_with_files, list_file_paths


def purge_expired_records() -> None:
    """Delete each expired order that is detached, and the identity records of the others."""
    cutoff = timezone.now() - relativedelta(years=settings.RECORD_RETENTION_YEARS)
    orders = FormationOrder.objects.filter(state__in=FINAL_STATES, state_changed_at__lte=cutoff)
    for order in orders.filter(user=None):
        delete_order_with_files(order=order)
    for order in orders.filter(people__isnull=False).distinct():
        erase_identity_records(order)


@transaction.atomic
def erase_identity_records(order: FormationOrder) -> None:
    """Delete the people, photos and checks of `order`. Its owner keeps it and its certificate."""
    delete_files(list_file_paths(order) - {order.certificate_path})
    order.people.all().delete()
    order.identity_decisions.all().delete()
    order.photo_accesses.all().delete()

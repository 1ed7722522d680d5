from celery import shared_task
from dateutil.relativedelta import relativedelta
from django.conf import settings
from django.utils import timezone

from duly.formation.choices import FINAL_STATES
from duly.formation.models import FormationOrder
from duly.formation.services.files import delete_order_with_files


@shared_task
def purge_expired_records() -> None:
    """Delete detached orders and their files `RECORD_RETENTION_YEARS` after they ended."""
    cutoff = timezone.now() - relativedelta(years=settings.RECORD_RETENTION_YEARS)
    expired_orders = FormationOrder.objects.filter(
        user=None, state__in=FINAL_STATES, state_changed_at__lte=cutoff
    )
    for order in expired_orders:
        delete_order_with_files(order=order)

from celery import shared_task

from duly.formation.services.payment import process_refund, settle_attempt
from duly.payments.selectors import list_due_attempts, list_due_refunds


@shared_task
def settle_open_payments() -> None:
    for attempt in list_due_attempts():
        settle_attempt(attempt)


@shared_task
def retry_pending_refunds() -> None:
    for refund in list_due_refunds():
        process_refund(refund)

from celery import shared_task

from duly.companies.services import delete_expired_entries


@shared_task
def purge_expired_cache() -> None:
    delete_expired_entries()

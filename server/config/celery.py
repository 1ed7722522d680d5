import os
from typing import Any

from celery import Celery
from celery.signals import worker_init

from duly.register.sic_codes import get_sic_titles

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

app = Celery("duly")
app.config_from_object("django.conf:settings", namespace="CELERY")
app.autodiscover_tasks()


@worker_init.connect
def load_sic_titles(**kwargs: Any) -> None:
    """Spend the seconds that loading takes at start-up, and not in the first poll."""
    get_sic_titles()

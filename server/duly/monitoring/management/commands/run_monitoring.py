from typing import Any

from django.core.management.base import BaseCommand

from duly.monitoring.job import run_monitoring_pass


class Command(BaseCommand):
    help = "Poll the watched companies while the quota lasts, and send the pushes."

    def handle(self, *args: Any, **options: Any) -> None:
        self.stdout.write(run_monitoring_pass().describe())

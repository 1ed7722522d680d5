from importlib import import_module
from importlib.util import find_spec
from typing import Any

from django.core.management.base import BaseCommand


class Command(BaseCommand):
    help = "Creates the development accounts and their sample data. Existing data is kept."

    def handle(self, *args: Any, **options: Any) -> None:
        for area in ["accounts", "monitoring", "orders", "chat"]:
            if find_spec(f"dev.seed.{area}"):
                try:
                    getattr(import_module(f"dev.seed.{area}"), f"seed_{area}")()
                except Exception as error:
                    self.stderr.write(f"seed_{area} failed: {error!r}")

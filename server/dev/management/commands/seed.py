from typing import Any

from django.core.management.base import BaseCommand

from dev.seed.accounts import seed_accounts
from dev.seed.chat import seed_chat
from dev.seed.monitoring import seed_monitoring
from dev.seed.orders import seed_orders


class Command(BaseCommand):
    help = "Creates the development accounts and their sample data. Existing data is kept."

    def handle(self, *args: Any, **options: Any) -> None:
        seed_accounts()
        seed_monitoring()
        seed_orders()
        seed_chat()

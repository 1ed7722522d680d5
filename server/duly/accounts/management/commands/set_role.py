from argparse import ArgumentParser
from typing import Any

from django.core.management.base import BaseCommand, CommandError

from duly.accounts.email_addresses import normalize_email
from duly.accounts.models import Role, User
from duly.accounts.services import set_role


class Command(BaseCommand):
    help = "Grant the agent role to an existing account, or revoke it by setting the role to user."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("email")
        parser.add_argument("role", choices=Role.values)

    def handle(self, *args: Any, email: str, role: str, **options: Any) -> None:
        user = User.objects.filter(email=normalize_email(email) or "").first()
        if user is None:
            raise CommandError(f"no account has email {email!r}; it is created at first sign-in")
        set_role(user=user, role=Role(role))
        self.stdout.write(f"{user.email} has role {role}")

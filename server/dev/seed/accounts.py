from duly.accounts.models import Role, User

FOUNDER_EMAIL = "founder@example.com"
AGENT_EMAIL = "agent@example.com"


def seed_accounts() -> None:
    """Create the two development accounts. They sign in with an emailed code like any other."""
    User.objects.get_or_create(email=FOUNDER_EMAIL)
    User.objects.update_or_create(email=AGENT_EMAIL, defaults={"role": Role.AGENT})

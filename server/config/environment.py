import environ
from django.core.exceptions import ImproperlyConfigured

env = environ.Env()


def get_required_variable(name: str) -> str:
    """Return environment variable `name`, and stop start-up if it is unset or blank."""
    value: str = env.str(name, default="").strip()
    if not value:
        raise ImproperlyConfigured(f"environment variable {name} is required")
    return value

from collections.abc import Mapping
from typing import Any

from django.db.models import Model

from duly.formation.models import FormationOrder
from duly.formation.notifications import publish_order_update


def assign_fields(instance: Model, values: Mapping[str, Any]) -> bool:
    """Set `values` on `instance` without saving it, and return whether any differed."""
    has_changed = any(getattr(instance, field) != value for field, value in values.items())
    for field, value in values.items():
        setattr(instance, field, value)
    return has_changed


def save_and_publish_order(order: FormationOrder) -> None:
    order.save()
    publish_order_update(order)

from collections.abc import Callable
from typing import Any

from rest_framework import serializers

from duly.core.errors import InvalidInputError
from duly.formation.rules.text import normalize_text


class TextField(serializers.CharField):
    """One line of optional text. `parse` converts it, and its `InvalidInputError` is shown."""

    default_error_messages = {"max_length": "Use {max_length} characters or fewer."}

    def __init__(self, *, parse: Callable[[str], Any] = str, **kwargs: Any) -> None:
        self.parse = parse
        super().__init__(**{"required": False, "allow_blank": True, **kwargs})

    def run_validation(self, data: Any = serializers.empty) -> Any:
        text = normalize_text(super().run_validation(data))
        try:
            return self.parse(text)
        except InvalidInputError as error:
            raise serializers.ValidationError(error.message) from error


def build_reason_field(*, required: bool = True) -> serializers.CharField:
    return serializers.CharField(
        max_length=1000,
        required=required,
        allow_blank=not required,
        error_messages={
            "required": "Give a reason.",
            "blank": "Give a reason.",
            "max_length": "Use {max_length} characters or fewer.",
        },
    )

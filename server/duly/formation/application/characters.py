"""The register accepts the same characters in people's details and addresses as in a name."""

from collections.abc import Iterator, Mapping

from duly.formation.rules.names import PERMITTED_CHARACTERS


def find_character_errors(values: Mapping[str, str]) -> Iterator[tuple[str, str]]:
    """Yield `(field, message)` for the first forbidden character in each of `values`."""
    for field, text in values.items():
        if char := next((char for char in text if char.upper() not in PERMITTED_CHARACTERS), None):
            yield field, f"The register doesn't accept “{char}”. Use the letters A to Z instead."

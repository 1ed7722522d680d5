"""Converts records (frozen dataclasses) to and from JSON text."""

import datetime
import json
from functools import cache
from types import UnionType
from typing import Any, TypeVar, get_args, get_origin, get_type_hints

RecordT = TypeVar("RecordT")

get_field_types = cache(get_type_hints)


def encode_value(value: object) -> object:
    """Return a date as text, or a record as its fields."""
    return value.isoformat() if isinstance(value, datetime.date) else vars(value)


def encode_record(record: object) -> str:
    # `dataclasses.asdict` would copy every value first, which takes several times as long.
    return json.dumps(record, default=encode_value, separators=(",", ":"))


def convert_value(annotation: Any, value: Any) -> Any:
    """Return the JSON `value` as `annotation`: a record, date, list, `X | None` or plain type."""
    if value is None:
        return None
    if annotation is datetime.date:
        return datetime.date.fromisoformat(value)
    if isinstance(annotation, UnionType):
        return convert_value(get_args(annotation)[0], value)
    if get_origin(annotation) is list:
        return [convert_value(get_args(annotation)[0], item) for item in value]
    if isinstance(value, dict):
        types = get_field_types(annotation)
        return annotation(**{name: convert_value(types[name], value[name]) for name in types})
    return value


def decode_record(record_type: type[RecordT], text: str) -> RecordT:
    record: RecordT = convert_value(record_type, json.loads(text))
    return record

import datetime
from collections.abc import Mapping
from typing import Any

Json = Mapping[str, Any]


def read_date(source: Json, name: str) -> datetime.date | None:
    """Return the date in field `name`, or None if it is absent or not a date ("Unknown")."""
    try:
        return datetime.date.fromisoformat(source[name])
    except (KeyError, TypeError, ValueError):
        return None


def read_object(source: Json, *path: str) -> Json:
    """Return the nested object at `path`, or an empty one if any part is absent or null."""
    for name in path:
        source = source.get(name) or {}
    return source


def read_link_id(source: Json, name: str) -> str | None:
    """Return the last path segment of the link `name`."""
    link: str = read_object(source, "links").get(name) or ""
    return link.rstrip("/").rpartition("/")[2] or None

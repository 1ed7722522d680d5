from dataclasses import dataclass

from django.db import InterfaceError, OperationalError
from redis import RedisError

from duly.core.redis import get_redis
from duly.monitoring.selectors import MonitoringAges, get_monitoring_ages


@dataclass(frozen=True)
class Health:
    is_database_up: bool
    is_redis_up: bool
    monitoring_run_age_seconds: float | None
    stream_event_age_seconds: float | None


def get_health() -> Health:
    ages = read_monitoring_ages()
    return Health(
        is_database_up=ages is not None,
        is_redis_up=ping_redis(),
        monitoring_run_age_seconds=ages.last_run_seconds if ages else None,
        stream_event_age_seconds=ages.last_stream_event_seconds if ages else None,
    )


def read_monitoring_ages() -> MonitoringAges | None:
    """Return None if the database is unreachable."""
    try:
        return get_monitoring_ages()
    except (OperationalError, InterfaceError):
        return None


def ping_redis() -> bool:
    try:
        return bool(get_redis().ping())
    except RedisError:
        return False

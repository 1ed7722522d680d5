"""The key's request quota, counted in Redis for all processes and divided into shares."""

import logging
import time
from collections.abc import Mapping
from enum import StrEnum

from django.conf import settings
from redis import RedisError

from duly.core.redis import get_redis
from duly.register.errors import ClientLimitError, RegisterBusyError, RegisterUnavailableError

logger = logging.getLogger(__name__)


class Priority(StrEnum):
    USER = "user"
    MONITORING = "monitoring"
    # Periodic polling while a healthy stream reports changes. It is part of MONITORING's share.
    PACED_MONITORING = "paced_monitoring"
    NAME_CHECK = "name_check"
    # The document service counts its requests separately.
    DOCUMENT = "document"


# A request increments every counter of its priority, and needs room in all of them.
COUNTER_PERCENTAGES: dict[Priority, dict[str, int]] = {
    Priority.USER: {"user": 75, "shared": 95, "total": 100},
    Priority.MONITORING: {"monitoring": 70, "shared": 95, "total": 100},
    Priority.PACED_MONITORING: {"paced": 20, "monitoring": 70, "shared": 95, "total": 100},
    Priority.NAME_CHECK: {"total": 100},
    Priority.DOCUMENT: {"total": 100},
}
# The register's reset time is in whole seconds, and its clock may differ from ours.
RESET_MARGIN_SECONDS = 1

# KEYS: the window, then optionally the client's counter.
# ARGV: now, window seconds, client limit, then pairs of counter name and limit.
ACQUIRE_SCRIPT = """
local now, window = tonumber(ARGV[1]), tonumber(ARGV[2])
local reset_at = tonumber(redis.call('HGET', KEYS[1], 'reset_at') or 0)
if now >= reset_at then
  reset_at = now + window
  redis.call('DEL', KEYS[1])
  redis.call('HSET', KEYS[1], 'reset_at', reset_at)
end
if KEYS[2] and tonumber(redis.call('GET', KEYS[2]) or 0) >= tonumber(ARGV[3]) then
  return {'client', redis.call('TTL', KEYS[2])}
end
for index = 4, #ARGV, 2 do
  if tonumber(redis.call('HGET', KEYS[1], ARGV[index]) or 0) >= tonumber(ARGV[index + 1]) then
    return {ARGV[index], math.ceil(reset_at - now)}
  end
end
for index = 4, #ARGV, 2 do
  redis.call('HINCRBY', KEYS[1], ARGV[index], 1)
end
if KEYS[2] and redis.call('INCR', KEYS[2]) == 1 then
  redis.call('EXPIRE', KEYS[2], window)
end
return nil
"""

# KEYS: the window. ARGV: the register's reset time, and its count of used requests.
# A reported reset time later than the last reported one means that a new window has begun.
SYNCHRONIZE_SCRIPT = """
local reset_at, used = tonumber(ARGV[1]), tonumber(ARGV[2])
local reported_reset_at = tonumber(redis.call('HGET', KEYS[1], 'reported_reset_at') or reset_at)
if reset_at > reported_reset_at + 5 then
  redis.call('DEL', KEYS[1])
end
local total = math.max(used, tonumber(redis.call('HGET', KEYS[1], 'total') or 0))
redis.call('HSET', KEYS[1], 'reset_at', reset_at, 'reported_reset_at', reset_at, 'total', total)
"""


def get_window_key(priority: Priority) -> str:
    return "register:quota:documents" if priority is Priority.DOCUMENT else "register:quota:data"


def get_counter_limits(priority: Priority) -> dict[str, int]:
    return {
        counter: settings.REGISTER_RATE_LIMIT * percentage // 100
        for counter, percentage in COUNTER_PERCENTAGES[priority].items()
    }


def get_share_size(priority: Priority) -> int:
    """Return how many requests `priority` may make in one window when nothing else runs."""
    return min(get_counter_limits(priority).values())


def acquire_quota(priority: Priority, client_address: str | None = None) -> None:
    """Count one request against `priority` and `client_address`, or raise a `RegisterError`."""
    keys = [get_window_key(priority)]
    if client_address:
        keys.append(f"register:client:{client_address}")
    client_limit = settings.REGISTER_CLIENT_RATE_LIMIT
    arguments = [time.time(), settings.REGISTER_RATE_WINDOW_SECONDS, client_limit]
    for counter_and_limit in get_counter_limits(priority).items():
        arguments += counter_and_limit
    try:
        refusal = get_redis().register_script(ACQUIRE_SCRIPT)(keys, arguments)
    except RedisError as error:
        raise RegisterUnavailableError("quota not acquired: Redis is unreachable") from error
    if refusal is None:
        return
    counter, retry_after_seconds = refusal[0].decode(), refusal[1]
    if counter == "client":
        raise ClientLimitError(
            f"client exceeded {client_limit} register requests in the window",
            message=f"Busy, try again. The limit is {client_limit} new look-ups in 5 minutes.",
            retry_after_seconds=retry_after_seconds,
        )
    raise RegisterBusyError(
        f"quota counter {counter} is spent for priority {priority}",
        retry_after_seconds=retry_after_seconds,
    )


def synchronize_quota(priority: Priority, headers: Mapping[str, str]) -> None:
    """Align the window and its total with the rate `headers` of a register response."""
    remaining = headers.get("X-Ratelimit-Remain") or headers.get("X-Ratelimit-Remaining", "")
    reset = headers.get("X-Ratelimit-Reset", "")
    if not (remaining.isdecimal() and reset.isdecimal()):
        return
    reset_at = int(reset) + RESET_MARGIN_SECONDS
    if reset_at <= time.time():
        return
    used_count = settings.REGISTER_RATE_LIMIT - int(remaining)
    try:
        script = get_redis().register_script(SYNCHRONIZE_SCRIPT)
        script([get_window_key(priority)], [reset_at, used_count])
    except RedisError:
        logger.warning("rate headers not recorded: Redis unreachable")


def read_window(priority: Priority) -> dict[str, float]:
    """Return the current window's counters and `reset_at`, or nothing if it has ended."""
    try:
        fields: dict[bytes, bytes] = get_redis().hgetall(get_window_key(priority))  # type: ignore[assignment]
    except RedisError as error:
        raise RegisterUnavailableError("quota not read: Redis is unreachable") from error
    window = {name.decode(): float(value) for name, value in fields.items()}
    return window if window.get("reset_at", 0) > time.time() else {}


def get_remaining_quota(priority: Priority) -> int:
    """Return how many more requests `priority` may make in the current window."""
    window = read_window(priority)
    limits = get_counter_limits(priority)
    return max(0, min(limit - int(window.get(counter, 0)) for counter, limit in limits.items()))

import time

import pytest
import time_machine

from duly.register.errors import ClientLimitError, RegisterBusyError
from duly.register.quota import (
    Priority,
    acquire_quota,
    get_remaining_quota,
    synchronize_quota,
)
from tests.support import run_concurrently


@pytest.fixture(autouse=True)
def small_quota(settings):
    settings.REGISTER_RATE_LIMIT = 100
    settings.REGISTER_CLIENT_RATE_LIMIT = 25


def spend_quota(priority, client_address=None):
    """Acquire until refused, and return the number of requests allowed."""
    for granted_count in range(1000):
        try:
            acquire_quota(priority, client_address)
        except RegisterBusyError:
            return granted_count
    raise AssertionError("the quota was never exhausted")


def build_headers(remaining, reset_after_seconds):
    reset = int(time.time() + reset_after_seconds)
    return {"X-Ratelimit-Remain": str(remaining), "X-Ratelimit-Reset": str(reset)}


@pytest.mark.parametrize(
    ("priorities", "expected_counts"),
    [
        ([Priority.USER, Priority.MONITORING, Priority.NAME_CHECK], [75, 20, 5]),
        ([Priority.MONITORING, Priority.USER, Priority.NAME_CHECK], [70, 25, 5]),
        ([Priority.PACED_MONITORING, Priority.MONITORING], [20, 50]),
        ([Priority.NAME_CHECK, Priority.USER, Priority.DOCUMENT], [100, 0, 100]),
    ],
)
def test_priorities_share_the_window(priorities, expected_counts):
    assert [spend_quota(priority) for priority in priorities] == expected_counts


def test_concurrent_requests_never_exceed_the_share():
    assert sum(run_concurrently([lambda: spend_quota(Priority.USER)] * 10)) == 75


def test_remaining_quota_is_the_smallest_of_the_shares():
    spend_quota(Priority.USER)

    assert get_remaining_quota(Priority.MONITORING) == 20


def test_shares_are_restored_when_the_window_ends():
    spend_quota(Priority.USER)

    with time_machine.travel(time.time() + 301):
        assert get_remaining_quota(Priority.USER) == 75
        assert spend_quota(Priority.USER) == 75


def test_one_client_cannot_spend_the_share_of_others():
    assert [spend_quota(Priority.USER, address) for address in ("10.0.0.1", "10.0.0.2")] == [25, 25]


def test_client_limit_error_names_the_limit():
    spend_quota(Priority.USER, "10.0.0.1")

    with pytest.raises(ClientLimitError) as raised:
        acquire_quota(Priority.USER, "10.0.0.1")

    assert "25 new look-ups" in raised.value.message
    assert 0 < raised.value.retry_after_seconds <= 300


def test_rate_headers_reduce_what_remains():
    synchronize_quota(Priority.USER, build_headers(remaining=3, reset_after_seconds=120))

    assert spend_quota(Priority.USER) == 3


def test_refusal_names_the_time_until_the_reported_reset():
    synchronize_quota(Priority.USER, build_headers(remaining=0, reset_after_seconds=120))

    with pytest.raises(RegisterBusyError) as raised:
        acquire_quota(Priority.USER)

    assert raised.value.retry_after_seconds == pytest.approx(120, abs=5)


def test_rate_headers_never_forget_requests_in_flight():
    spend_quota(Priority.NAME_CHECK)

    synchronize_quota(Priority.USER, build_headers(remaining=50, reset_after_seconds=120))

    assert get_remaining_quota(Priority.NAME_CHECK) == 0


def test_a_later_reset_time_starts_a_new_window():
    synchronize_quota(Priority.USER, build_headers(remaining=100, reset_after_seconds=30))
    spend_quota(Priority.USER)

    synchronize_quota(Priority.USER, build_headers(remaining=99, reset_after_seconds=330))

    assert get_remaining_quota(Priority.USER) == 75


def test_headers_of_an_ended_window_are_ignored():
    synchronize_quota(Priority.USER, build_headers(remaining=0, reset_after_seconds=-10))

    assert get_remaining_quota(Priority.USER) == 75

"""Stops and restarts each service of a production stack under load, then checks the outcome.

It takes minutes, so `npm test` leaves it out. Run it with `npm run faults`.
"""

import threading
import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress

from tests.production import workloads
from tests.production.stack import run_production_stack
from tests.support import wait_until

SERVICE_NAMES = ["postgres", "redis", "worker", "storage", "smtp", "register"]
OUTAGE_SECONDS = 12
RECOVERY_SECONDS = 12
SETTLE_TIMEOUT_SECONDS = 420
STEP_INTERVAL_SECONDS = 0.2
# The whole load comes from one address.
RAISED_LIMIT = 100_000
RAISED_VARIABLES = {
    "REGISTER_RATE_LIMIT": str(RAISED_LIMIT),
    "SIGN_IN_CODES_PER_CLIENT_PER_HOUR": str(RAISED_LIMIT),
}


def repeat_workload(workload, stop_event):
    while not stop_event.wait(STEP_INTERVAL_SECONDS):
        workload.run_step()


def interrupt_service(stack, name, profiles, refusals):
    """Return whether cached profiles stayed readable, which only PostgreSQL's outage excuses."""
    profiles.failure_count = 0
    refusals.clear()
    service = getattr(stack, name)
    service.stop()
    time.sleep(OUTAGE_SECONDS)
    service.start()
    time.sleep(RECOVERY_SECONDS)
    print(
        f"{name}: {profiles.failure_count} failed profile reads; users saw {set(refusals) or '-'}"
    )
    return name == "postgres" or profiles.failure_count == 0


def check_stored_once(label, workload):
    expected = workload.count_expected()
    with suppress(TimeoutError):
        wait_until(
            lambda: workload.count_stored() == expected, SETTLE_TIMEOUT_SECONDS, interval_seconds=1
        )
    stored = workload.count_stored()
    lost_count, repeated_count = (expected - stored).total(), (stored - expected).total()
    print(f"{label}: {expected.total()} expected, {lost_count} lost, {repeated_count} repeated")
    return bool(expected) and stored == expected


def run_faults(stack):
    refusals = []
    profiles = workloads.ProfileWorkload(stack, refusals)
    counted_workloads = {
        "charges and refunds": workloads.OrderWorkload(stack, refusals),
        "messages": workloads.ChatWorkload(stack, refusals),
        "alerts": workloads.AlertWorkload(stack, refusals),
    }
    load = [profiles, workloads.SignInWorkload(stack, refusals), *counted_workloads.values()]
    wait_until(lambda: stack.register.get_stream_connection_count() == 2, 60)

    stop_event = threading.Event()
    with ThreadPoolExecutor(len(load)) as executor:
        futures = [executor.submit(repeat_workload, workload, stop_event) for workload in load]
        try:
            checks = [interrupt_service(stack, name, profiles, refusals) for name in SERVICE_NAMES]
        finally:
            stop_event.set()
    # A workload raises on any reply other than a success or a transient refusal.
    for future in futures:
        future.result()
    checks += [check_stored_once(label, workload) for label, workload in counted_workloads.items()]
    return all(checks)


def test_stack_recovers_from_each_outage():
    with run_production_stack(**RAISED_VARIABLES) as stack:
        stack.register.enforce_quota(limit=RAISED_LIMIT)

        assert run_faults(stack)

import threading
import time
from concurrent.futures import ThreadPoolExecutor

from django.db import connection
from knox.models import AuthToken
from rest_framework.test import APIClient


def create_token(user):
    return AuthToken.objects.create(user)[1]


def create_client(user):
    """Return an API client that is signed in as `user` with a token of its own."""
    client = APIClient()
    client.credentials(HTTP_AUTHORIZATION=f"Bearer {create_token(user)}")
    return client


def run_concurrently(functions):
    """Start `functions` together, one thread each, and return their results in order.

    The threads use their own connections, so the test needs `django_db(transaction=True)`.
    """
    barrier = threading.Barrier(len(functions))

    def run_function(function):
        barrier.wait()
        try:
            return function()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))


def wait_until(condition, timeout_seconds=15, interval_seconds=0.02):
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition was still false after {timeout_seconds} s")
        time.sleep(interval_seconds)

from django.db import connection


def release_connection() -> None:
    """Return this thread's connection to the pool before a slow network call."""
    if not connection.in_atomic_block:
        connection.close()

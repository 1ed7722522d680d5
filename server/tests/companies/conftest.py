import pytest

from duly.core.redis import get_redis


@pytest.fixture
def get_json(db, register, anonymous_client):
    """Return a function that requests a path, checks the status and returns the JSON body."""

    def request_json(path, status=200, **query):
        response = anonymous_client.get(path, query)
        assert response.status_code == status, response.content
        return response.json()

    return request_json


@pytest.fixture
def disconnect_redis(settings, tmp_path):
    """Return a function that points the Redis client at a socket file that does not exist."""

    def point_at_missing_socket():
        settings.REDIS_URL = f"unix://{tmp_path}/redis.sock"
        get_redis.cache_clear()

    yield point_at_missing_socket
    get_redis.cache_clear()

import hypothesis
import pytest
from django.contrib.contenttypes.management import create_contenttypes
from django.db.models.signals import post_migrate
from rest_framework.test import APIClient

from duly.core.redis import get_redis
from tests.accounts.factories import AgentFactory, UserFactory
from tests.support import create_client

pytest_plugins = ["tests.fixtures.register", "tests.fixtures.push", "tests.fixtures.payments"]

hypothesis.settings.register_profile(
    "seeded", derandomize=True, deadline=None, max_examples=100, database=None
)
hypothesis.settings.load_profile("seeded")

# Duly uses no permission or content type, which Django recreates after each transactional test.
post_migrate.disconnect(dispatch_uid="django.contrib.auth.management.create_permissions")
post_migrate.disconnect(create_contenttypes)


@pytest.fixture(autouse=True)
def flush_redis():
    get_redis().flushdb()


@pytest.fixture(autouse=True)
def storage_directory(settings, tmp_path):
    directory = tmp_path / "files"
    settings.STORAGES = {
        "default": {"BACKEND": "dev.storage.SignedLinkStorage", "OPTIONS": {"location": directory}}
    }
    return directory


@pytest.fixture
def user(db):
    return UserFactory()


@pytest.fixture
def agent(db):
    return AgentFactory()


@pytest.fixture
def anonymous_client():
    return APIClient()


@pytest.fixture
def user_client(user):
    return create_client(user)


@pytest.fixture
def agent_client(agent):
    return create_client(agent)

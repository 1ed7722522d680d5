import pytest

from duly.core.tasks import delete_pending_files
from tests.formation.api.client import FounderApi
from tests.formation.factories import create_complete_draft, create_order_in_state


@pytest.fixture(autouse=True)
def use_register(register):
    """Payment, resubmission and the filing sheet check the name."""


@pytest.fixture
def draft(user):
    return create_complete_draft(user)


@pytest.fixture
def founder(user_client, draft):
    return FounderApi(user_client, draft)


@pytest.fixture
def create_order(user):
    return lambda state, **options: create_order_in_state(state, user, **options)


@pytest.fixture
def list_stored_paths(storage_directory):
    """Return the paths in storage once pending deletions have run."""

    def list_paths():
        delete_pending_files()
        files = [path for path in storage_directory.rglob("*") if path.is_file()]
        return {str(path.relative_to(storage_directory)) for path in files}

    return list_paths

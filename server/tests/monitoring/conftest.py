import pytest
from django.utils import timezone

from tests.monitoring.support import BAKERY, follow
from tests.notifications.factories import DeviceFactory


@pytest.fixture
def follower(user, register):
    """A user who has one device and follows `BAKERY`."""
    DeviceFactory(user=user)
    follow(user, BAKERY)
    register.clear_requests()
    return user


@pytest.fixture
def clock(time_machine):
    """A running clock that `shift` moves forward."""
    time_machine.move_to(timezone.now())
    return time_machine

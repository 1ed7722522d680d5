"""Settings of a real worker process that shares the tests' database and Redis database."""

import os

from tests.settings import *  # noqa: F403
from tests.settings import DATABASES

DATABASES["default"]["NAME"] = os.environ["TEST_DATABASE_NAME"]
REGISTER_API_URL = os.environ["REGISTER_API_URL"]
PUSH_SENDER = "tests.monitoring.blocking_sender.BlockingPushSender"
CELERY_TASK_ALWAYS_EAGER = False

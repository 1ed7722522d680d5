from urllib.parse import urlsplit

from dev.settings import *
from dev.settings import CHANNEL_LAYERS, DATABASES, REDIS_URL

# Tests flush their Redis database, so it is not the one that development uses.
REDIS_URL = CELERY_BROKER_URL = urlsplit(REDIS_URL)._replace(path="/14").geturl()
CHANNEL_LAYERS["default"]["CONFIG"]["hosts"][0]["address"] = REDIS_URL
DATABASES["default"]["OPTIONS"]["pool"]["max_size"] = 25

# A real register or stand-in named in .env is never used: the `register` fixture sets the URLs.
REGISTER_API_URL = REGISTER_DOCUMENT_URL = REGISTER_STREAM_URL = ""
REGISTER_API_KEY = "test-api-key"
REGISTER_STREAM_KEY = ""
PUSH_SENDER = "dev.push.FakePushSender"
PAYMENT_GATEWAY = "tests.fakes.payment_gateway.FakePaymentGateway"

CELERY_TASK_ALWAYS_EAGER = True
CELERY_TASK_EAGER_PROPAGATES = True

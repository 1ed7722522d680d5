"""The companies register: addresses, key, quota and cache."""

from datetime import timedelta

from config.environment import env, get_required_variable

REGISTER_API_URL = get_required_variable("REGISTER_API_URL")
REGISTER_DOCUMENT_URL = get_required_variable("REGISTER_DOCUMENT_URL")
REGISTER_API_KEY = get_required_variable("REGISTER_API_KEY")
REGISTER_TIMEOUT_SECONDS = env.float("REGISTER_TIMEOUT_SECONDS", default=8)
REGISTER_RETRY_DELAYS_SECONDS = (0.25, 0.5)

# Requests that the register allows the key in each window, and that one client may cause.
REGISTER_RATE_LIMIT = env.int("REGISTER_RATE_LIMIT", default=600)
REGISTER_CLIENT_RATE_LIMIT = env.int("REGISTER_CLIENT_RATE_LIMIT", default=REGISTER_RATE_LIMIT // 4)
REGISTER_RATE_WINDOW_SECONDS = 300

# Keep this below the web server's thread count: the remaining threads serve everything else.
REGISTER_MAX_WAITING_THREADS = env.int("REGISTER_MAX_WAITING_THREADS", default=100)

COMPANY_CACHE_TTL = timedelta(hours=24)
SEARCH_CACHE_TTL = timedelta(minutes=5)
# An expired entry is kept this long, to be served while the register is busy or unreachable.
STALE_CACHE_RETENTION = timedelta(days=30)

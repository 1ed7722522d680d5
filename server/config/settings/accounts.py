"""Sign-in codes, session tokens, outgoing email and the retention of records."""

from datetime import timedelta

from config.environment import env, get_required_variable

SIGN_IN_CODE_LIFETIME = timedelta(minutes=10)
SIGN_IN_CODE_ATTEMPTS = 5
SIGN_IN_CODES_PER_EMAIL_PER_HOUR = 5
SIGN_IN_CODES_PER_EMAIL_PER_DAY = 10
SIGN_IN_CODES_PER_CLIENT_PER_HOUR = env.int("SIGN_IN_CODES_PER_CLIENT_PER_HOUR", default=30)

REST_KNOX = {
    "AUTH_HEADER_PREFIX": "Bearer",
    "TOKEN_TTL": timedelta(days=90),
    "AUTO_REFRESH": True,
    # knox writes a token's new expiry at most once in this many seconds.
    "MIN_REFRESH_INTERVAL": 24 * 60 * 60,
}

email_config = env.email_url_config(get_required_variable("EMAIL_URL"))
EMAIL_BACKEND = email_config["EMAIL_BACKEND"]
EMAIL_HOST = email_config["EMAIL_HOST"]
EMAIL_PORT = email_config["EMAIL_PORT"]
EMAIL_HOST_USER = email_config["EMAIL_HOST_USER"]
EMAIL_HOST_PASSWORD = email_config["EMAIL_HOST_PASSWORD"]
EMAIL_USE_TLS = email_config.get("EMAIL_USE_TLS", False)
EMAIL_USE_SSL = email_config.get("EMAIL_USE_SSL", False)
EMAIL_TIMEOUT = 10
DEFAULT_FROM_EMAIL = get_required_variable("EMAIL_FROM")

# Identity records, and a deleted account's paid orders, are kept this long after each order ends.
RECORD_RETENTION_YEARS = env.int("RECORD_RETENTION_YEARS", default=7)

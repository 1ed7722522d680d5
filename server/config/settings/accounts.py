"""Sign-in codes, session tokens and outgoing email."""

from datetime import timedelta

REST_KNOX = {"AUTH_HEADER_PREFIX": "Bearer", "TOKEN_TTL": timedelta(days=90), "AUTO_REFRESH": True}

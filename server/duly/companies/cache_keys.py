"""Keys of cache entries. A key that ends with a slash is the prefix of a group of entries."""

import hashlib

# Increment when a record's fields change, so that entries of the old shape are not read.
FORMAT_VERSION = "v2"


def get_company_prefix(number: str) -> str:
    return f"{FORMAT_VERSION}/company/{number}/"


def get_officer_prefix(officer_id: str) -> str:
    return f"{FORMAT_VERSION}/officer/{officer_id}/"


SEARCH_PREFIX = f"{FORMAT_VERSION}/search/"


def get_search_prefix(query: str) -> str:
    return f"{SEARCH_PREFIX}{hashlib.sha256(query.casefold().encode()).hexdigest()}/"

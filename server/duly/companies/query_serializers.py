from typing import Any

from rest_framework import serializers

from duly.companies import search
from duly.companies.filing_categories import REGISTER_CATEGORIES

MAX_SECTION_PAGE = 1000
MAX_QUERY_LENGTH = 160
MISSING_QUERY = "Enter at least 2 characters."


class RefreshQuerySerializer(serializers.Serializer[Any]):
    refresh = serializers.BooleanField(default=False, help_text="Bypass the cache.")


class PageQuerySerializer(RefreshQuerySerializer):
    page = serializers.IntegerField(default=1, min_value=1, max_value=MAX_SECTION_PAGE)


class FilingQuerySerializer(PageQuerySerializer):
    category = serializers.ChoiceField(choices=list(REGISTER_CATEGORIES), required=False)


class SearchQuerySerializer(RefreshQuerySerializer):
    q = serializers.CharField(
        min_length=2,
        max_length=MAX_QUERY_LENGTH,
        help_text="A company name or number.",
        error_messages={
            "required": MISSING_QUERY,
            "blank": MISSING_QUERY,
            "min_length": MISSING_QUERY,
            "max_length": f"A search can be at most {MAX_QUERY_LENGTH} characters.",
        },
    )
    page = serializers.IntegerField(
        default=1,
        min_value=1,
        max_value=search.MAX_PAGE,
        error_messages={
            "max_value": f"Only the first {search.MAX_RESULT_COUNT:,} matches are available."
        },
    )

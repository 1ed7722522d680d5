from django.db import models


class CacheEntry(models.Model):
    """One register resource, or one page of it, as the JSON that the API returns."""

    # A path such as "v2/company/00000123/officers/1", so that a prefix selects a section.
    key = models.CharField(primary_key=True, max_length=255)
    body = models.TextField()
    retrieved_at = models.DateTimeField()
    expires_at = models.DateTimeField(db_index=True)

    def __str__(self) -> str:
        return self.key


class CacheInvalidation(models.Model):
    """When the entries under a key prefix last changed, to catch fetches that were in flight."""

    prefix = models.CharField(primary_key=True, max_length=255)
    invalidated_at = models.DateTimeField(db_index=True)

    def __str__(self) -> str:
        return self.prefix

from django.db import models


class FileDeletion(models.Model):
    """A stored file that no record refers to any more and that storage has yet to delete."""

    path = models.CharField(max_length=255, primary_key=True)

    def __str__(self) -> str:
        return self.path

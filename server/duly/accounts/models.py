import uuid

from django.contrib.auth.base_user import AbstractBaseUser
from django.db import models


class Role(models.TextChoices):
    USER = "user"
    AGENT = "agent"


class Theme(models.TextChoices):
    SYSTEM = "system"
    LIGHT = "light"
    DARK = "dark"


class User(AbstractBaseUser):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    email = models.EmailField(unique=True)
    role = models.CharField(max_length=5, choices=Role, default=Role.USER)
    biometric_lock = models.BooleanField(default=False)
    theme = models.CharField(max_length=6, choices=Theme, default=Theme.SYSTEM)
    alert_on_status = models.BooleanField(default=True)
    alert_on_filings = models.BooleanField(default=True)
    alert_on_officers = models.BooleanField(default=True)
    created_at = models.DateTimeField(auto_now_add=True)

    USERNAME_FIELD = "email"

    def __str__(self) -> str:
        return str(self.id)

    @property
    def is_agent(self) -> bool:
        return self.role == Role.AGENT


class SignInCodeStatus(models.TextChoices):
    SENDING = "sending"
    SEND_FAILED = "send_failed"
    SENT = "sent"
    USED = "used"


class SignInCode(models.Model):
    """One request for a code. A row outlives its code, because the rate limits count rows."""

    email = models.EmailField()
    code_digest = models.CharField(max_length=64)
    client_digest = models.CharField(max_length=64)
    status = models.CharField(
        max_length=11, choices=SignInCodeStatus, default=SignInCodeStatus.SENDING
    )
    attempt_count = models.PositiveSmallIntegerField(default=0)
    created_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        indexes = [
            models.Index(fields=["email", "created_at"], name="sign_in_code_by_email"),
            models.Index(fields=["client_digest", "created_at"], name="sign_in_code_by_client"),
        ]

    def __str__(self) -> str:
        return f"sign-in code {self.pk}"

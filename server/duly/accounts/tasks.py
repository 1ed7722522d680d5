from celery import shared_task
from django.utils import timezone
from knox.models import AuthToken

from duly.accounts.models import SignInCode
from duly.accounts.rate_limits import LONGEST_WINDOW


@shared_task
def purge_expired_credentials() -> None:
    """Delete expired tokens, and code requests that no rate limit counts any more."""
    now = timezone.now()
    AuthToken.objects.filter(expiry__lt=now).delete()
    SignInCode.objects.filter(created_at__lte=now - LONGEST_WINDOW).delete()

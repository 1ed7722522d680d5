"""Following and unfollowing companies."""

import uuid
from contextlib import suppress

from django.conf import settings
from django.db import transaction
from django.db.models import Exists, OuterRef
from django.utils import timezone

from duly.accounts.models import User
from duly.companies.reader import CompanyReader
from duly.core.errors import ConflictError
from duly.monitoring import schedule
from duly.monitoring.alerts import deliver_events
from duly.monitoring.models import ChangeEvent, Watch, WatchedCompany
from duly.monitoring.polling import poll_company
from duly.register.client import RegisterClient
from duly.register.errors import RegisterBusyError, RegisterError
from duly.register.thread_limit import limit_waiting_threads


class FollowLimitError(ConflictError):
    code = "follow_limit_reached"


def follow_company(*, user: User, number: str, client: RegisterClient) -> Watch:
    """Follow company `number`. If the register cannot give a baseline now, a worker stores it."""
    watch = add_watch(user=user, new_company=build_company(number, client))
    without_baseline = WatchedCompany.objects.filter(pk=number, snapshot__isnull=True)
    with suppress(RegisterBusyError), limit_waiting_threads():
        if claimed := schedule.claim_company(without_baseline):
            poll_company(claimed=claimed, client=client)
    watch.company.refresh_from_db()
    return watch


def follow_new_company(*, user: User, number: str, name: str) -> None:
    """Follow a company that the register may not list yet, unless `user` is at the limit."""
    with suppress(FollowLimitError):
        add_watch(user=user, new_company=WatchedCompany(number=number, name=name))


def unfollow_company(*, user: User, number: str) -> None:
    Watch.objects.filter_active().filter(user=user, company=number).update(
        removed_at=timezone.now()
    )


def build_company(number: str, client: RegisterClient) -> WatchedCompany:
    """Return an unsaved row for `number`, or raise `CompanyNotFoundError`."""
    if WatchedCompany.objects.filter(pk=number).exists():
        return WatchedCompany(number=number)
    try:
        profile = CompanyReader(client).get_profile(number).record
    except RegisterError:
        return WatchedCompany(number=number)
    return WatchedCompany(
        number=number,
        name=profile.name,
        status=profile.status_key,
        status_detail=profile.status_detail_key,
    )


@transaction.atomic
def add_watch(*, user: User, new_company: WatchedCompany) -> Watch:
    """Create or restore the watch. `new_company` is saved if its number has no row yet."""
    # The user's row serializes the follows that count towards one limit.
    User.objects.select_for_update(no_key=True).get(pk=user.pk)
    other_watches = Watch.objects.filter_active().filter(user=user).exclude(company=new_company.pk)
    if other_watches.count() >= settings.FOLLOW_LIMIT:
        raise FollowLimitError(
            f"user {user.pk} already follows {settings.FOLLOW_LIMIT} companies",
            message=f"You can follow up to {settings.FOLLOW_LIMIT} companies. "
            "Remove one from your watchlist to follow another.",
        )
    company, _ = WatchedCompany.objects.select_for_update(no_key=True).get_or_create(
        number=new_company.number,
        defaults={
            "name": new_company.name,
            "status": new_company.status,
            "status_detail": new_company.status_detail,
        },
    )
    watches = Watch.objects.filter(company=company)
    watches.filter_expired().delete()
    if not watches.exists():
        request_baseline(company)
    watch, _ = Watch.objects.get_or_create(user=user, company=company)
    if watch.removed_at:
        restore_watch(watch)
    return watch


def request_baseline(company: WatchedCompany) -> None:
    """Drop any snapshot left by former watchers: the changes since then are past history."""
    company.snapshot = company.checked_at = company.polled_at = company.lease_expires_at = None
    company.snapshot_version = uuid.uuid4()
    company.expectations = []
    company.save()
    schedule.trigger_poll(company)


def restore_watch(watch: Watch) -> None:
    """Undo the removal of `watch`, and deliver the events that it missed."""
    missed_events = ChangeEvent.objects.filter(
        company_number=watch.company_id, detected_at__gte=watch.removed_at
    )
    deliver_events(events=list(missed_events), watches=Watch.objects.filter(pk=watch.pk))
    watch.removed_at = None
    watch.save(update_fields=["removed_at"])


def purge_removed_watches() -> None:
    """Delete the watches that can no longer be restored, and the companies left without one."""
    Watch.objects.filter_expired().delete()
    unwatched = WatchedCompany.objects.exclude(Exists(Watch.objects.filter(company=OuterRef("pk"))))
    with transaction.atomic():
        numbers = list(unwatched.select_for_update(skip_locked=True).values_list("pk", flat=True))
        # The second query sees any watch that was committed before the rows were locked.
        unwatched.filter(pk__in=numbers).delete()

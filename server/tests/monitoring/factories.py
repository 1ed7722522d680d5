import uuid

import factory
from django.utils import timezone

from duly.monitoring.models import AlertDelivery, ChangeEvent, Watch, WatchedCompany
from tests.accounts.factories import UserFactory
from tests.fakes.register import get_numbered_company_number


class WatchedCompanyFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = WatchedCompany

    number = factory.Sequence(get_numbered_company_number)
    name = factory.Sequence(lambda index: f"SAMPLE TRADING {index} LIMITED")
    status = "active"
    checked_at = factory.LazyFunction(timezone.now)


class WatchFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Watch

    user = factory.SubFactory(UserFactory)
    company = factory.SubFactory(WatchedCompanyFactory)


class ChangeEventFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = ChangeEvent

    company_number = "13980021"
    company_name = "TERN BAKERY LTD"
    kind = "new_filing"
    snapshot_version = factory.LazyFunction(uuid.uuid4)
    summary = "New filing: Confirmation statement"
    severity = "info"
    section = "filings"
    occurred_at = factory.LazyFunction(timezone.now)


class AlertFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = AlertDelivery

    user = factory.SubFactory(UserFactory)
    event = factory.SubFactory(ChangeEventFactory)
    detected_at = factory.SelfAttribute("event.detected_at")
    push_due_at = factory.SelfAttribute("event.detected_at")

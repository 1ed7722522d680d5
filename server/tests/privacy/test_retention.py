import pytest
from dateutil.relativedelta import relativedelta
from django.utils import timezone

from duly.formation.models import FormationOrder, IdentityDecision, OrderPerson
from duly.privacy.deletion import delete_account
from duly.privacy.tasks import purge_expired_records
from tests.formation.factories import OrderFactory, create_order_in_state
from tests.privacy.support import list_stored_files

pytestmark = pytest.mark.django_db


@pytest.mark.django_db(transaction=True)
def test_purge_deletes_expired_order_with_people_and_files(user, storage_directory, time_machine):
    create_order_in_state("incorporated", user)
    delete_account(user=user)
    time_machine.move_to(timezone.now() + relativedelta(years=7, days=1))

    purge_expired_records()

    models = (FormationOrder, OrderPerson, IdentityDecision)
    assert [model.objects.count() for model in models] == [0, 0, 0]
    assert list_stored_files(storage_directory) == set()


@pytest.mark.parametrize(
    ("age", "expected_count"),
    [(relativedelta(years=5, days=-1), 1), (relativedelta(years=5, days=1), 0)],
)
def test_purge_follows_retention_setting(settings, age, expected_count):
    settings.RECORD_RETENTION_YEARS = 5
    OrderFactory(user=None, state="cancelled", state_changed_at=timezone.now() - age)

    purge_expired_records()

    assert FormationOrder.objects.count() == expected_count


def create_ended_order(user, *, age):
    order = create_order_in_state("incorporated", user)
    FormationOrder.objects.filter(id=order.id).update(state_changed_at=timezone.now() - age)
    order.refresh_from_db()
    return order


def test_purge_erases_expired_identity_records_of_existing_account(user):
    create_ended_order(user, age=relativedelta(years=7, days=1))

    purge_expired_records()

    assert [model.objects.count() for model in (OrderPerson, IdentityDecision)] == [0, 0]


@pytest.mark.django_db(transaction=True)
def test_purge_leaves_existing_account_only_its_certificate(user, storage_directory):
    order = create_ended_order(user, age=relativedelta(years=7, days=1))

    purge_expired_records()

    assert list_stored_files(storage_directory) == {order.certificate_path}


@pytest.mark.parametrize(
    ("client_name", "path"),
    [
        ("user_client", "/orders"),
        ("user_client", "/orders/{id}"),
        ("user_client", "/orders/{id}/certificate"),
        ("agent_client", "/agent/orders/{id}"),
    ],
)
def test_order_still_opens_after_its_identity_records_are_erased(request, user, client_name, path):
    order = create_ended_order(user, age=relativedelta(years=7, days=1))

    purge_expired_records()

    assert request.getfixturevalue(client_name).get(path.format(id=order.id)).status_code == 200


def test_purge_keeps_unexpired_identity_records_of_existing_account(user):
    order = create_ended_order(user, age=relativedelta(years=7, days=-1))

    purge_expired_records()

    assert order.people.exists()


def test_purge_keeps_order_that_has_not_ended():
    filed_at = timezone.now() - relativedelta(years=8)
    OrderFactory(user=None, state="awaiting_register", state_changed_at=filed_at)

    purge_expired_records()

    assert FormationOrder.objects.exists()


def test_retention_policy_states_the_setting_without_sign_in(settings, anonymous_client):
    settings.RECORD_RETENTION_YEARS = 5

    assert anonymous_client.get("/retention-policy").json() == {"record_retention_years": 5}

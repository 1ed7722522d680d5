import pytest

from dev.seed.accounts import FOUNDER_EMAIL, seed_accounts
from dev.seed.orders import seed_orders
from duly.formation.choices import OrderState
from duly.formation.models import FormationOrder


@pytest.mark.django_db
def test_repeated_seeding_gives_the_founder_one_order_in_every_state():
    seed_accounts()

    seed_orders()
    seed_orders()

    orders = FormationOrder.objects.filter(user__email=FOUNDER_EMAIL)
    assert sorted(order.state for order in orders) == sorted(OrderState.values)

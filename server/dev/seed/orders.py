import uuid

from dev.seed.accounts import AGENT_EMAIL, FOUNDER_EMAIL
from dev.seed.sample_orders import (
    FIRST_DIRECTOR,
    SECOND_DIRECTOR,
    SHAREHOLDER,
    advance_draft,
    create_sample_draft,
)
from duly.accounts.models import User
from duly.formation.choices import OrderState, Package
from duly.formation.models import FormationOrder
from duly.formation.services.people import save_personal_code

SEED_NAMESPACE = uuid.UUID("6f1d3c1e-52b7-4c0a-9d55-0d7c8f6a1b20")
SOLE_FOUNDER = [{**FIRST_DIRECTOR, "shares_held": 100}]
THREE_FOUNDERS = [FIRST_DIRECTOR, SECOND_DIRECTOR, SHAREHOLDER]

# State: name, package, SIC code, people. The app lists the last one first.
SAMPLES = {
    OrderState.CANCELLED: ("Quillon Print Ltd", Package.STANDARD, "18129", SOLE_FOUNDER),
    OrderState.REJECTED: ("Trent Valley Permits Ltd", Package.STANDARD, "82990", SOLE_FOUNDER),
    OrderState.INCORPORATED: ("Wrenfield Studio Ltd", Package.PRO, "74100", THREE_FOUNDERS),
    OrderState.AWAITING_REGISTER: ("Fennel & Dill Ltd", Package.STANDARD, "56102", THREE_FOUNDERS),
    OrderState.PAID: ("Ridgeway Trust Ltd", Package.STANDARD, "70229", SOLE_FOUNDER),
    OrderState.IDENTITY_REVIEW: ("Northgate Vets Limited", Package.PRO, "75000", THREE_FOUNDERS),
    OrderState.CHANGES_REQUESTED: ("Larkfield Ceramics Ltd", Package.PRO, "23410", THREE_FOUNDERS),
    OrderState.DRAFT: ("Harrow Lane Cycles Ltd", Package.STANDARD, "47640", SOLE_FOUNDER),
}


def get_seed_order_id(state: str) -> uuid.UUID:
    return uuid.uuid5(SEED_NAMESPACE, state)


def seed_orders() -> None:
    """Give the founder an order in every state. One that exists is left as it is."""
    founder = User.objects.get(email=FOUNDER_EMAIL)
    agent = User.objects.get(email=AGENT_EMAIL)
    for state, (name, package, sic_code, members) in SAMPLES.items():
        order_id = get_seed_order_id(state)
        if FormationOrder.objects.filter(id=order_id).exists():
            continue
        order = create_sample_draft(
            user=founder,
            order_id=order_id,
            package=package,
            proposed_name=name,
            sic_codes=[sic_code],
            members=members,
        )
        first_director = order.people.all()[0]
        save_personal_code(
            order_id=order.id, person_id=first_director.id, personal_code="A1B2H3D4E5F"
        )
        advance_draft(order, state, agent=agent)

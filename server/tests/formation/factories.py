import factory
from django.utils import timezone

from dev.seed.sample_orders import FIRST_DIRECTOR, OFFICE, advance_draft, create_sample_draft
from duly.formation.choices import OrderState, Package
from duly.formation.models import FormationOrder, OrderPerson
from tests.accounts.factories import AgentFactory, UserFactory
from tests.core.files import PDF_CONTENT, create_upload, encode_image


class OrderFactory(factory.django.DjangoModelFactory):
    """A bare row, with no people, timeline or payment."""

    class Meta:
        model = FormationOrder

    user = factory.SubFactory(UserFactory)
    package = Package.STANDARD
    state = OrderState.DRAFT
    proposed_name = "Larkfield Ceramics Ltd"
    office = OFFICE
    fee_pence = 10_000
    service_pence = 1_500
    vat_pence = 300
    amount_pence = 11_800
    paid_at = factory.LazyAttribute(
        lambda order: None if order.state == OrderState.DRAFT else timezone.now()
    )


class PersonFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = OrderPerson

    order = factory.SubFactory(OrderFactory)
    roles = factory.LazyFunction(lambda: ["director"])
    forenames = FIRST_DIRECTOR["forenames"]
    surname = FIRST_DIRECTOR["surname"]
    dob = FIRST_DIRECTOR["dob"]


def create_complete_draft(user=None, **options):
    """Return a draft that is ready to pay for. `options` are those of `create_sample_draft`."""
    return create_sample_draft(user=user or UserFactory(), **options)


def create_order_in_state(state, user=None, agent=None, **options):
    """Return an order that reached `state` through the real services and the fake gateway."""
    order = create_complete_draft(user, **options)
    advance_draft(order, state, agent=agent or AgentFactory())
    return order


def build_image_upload():
    return create_upload(encode_image())


def build_pdf_upload():
    return create_upload(PDF_CONTENT, "certificate.pdf")

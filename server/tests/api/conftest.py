import pytest

from duly.formation.choices import OrderState
from tests.chat.factories import MessageFactory
from tests.formation.factories import create_order_in_state

COMPANY_NUMBER = "08412207"


@pytest.fixture
def path_values(register, user, agent, anonymous_client):
    """A value for each path parameter. The order is `user`'s, and is in identity review."""
    order = create_order_in_state(OrderState.IDENTITY_REVIEW, user, agent)
    person = order.people.first()
    message = MessageFactory(
        order=order, image_path=person.selfie_path, image_width=4, image_height=3
    )
    filings = anonymous_client.get(f"/companies/{COMPANY_NUMBER}/filings").json()["items"]
    officers = anonymous_client.get(f"/companies/{COMPANY_NUMBER}/officers").json()["items"]
    return {
        "number": COMPANY_NUMBER,
        "filing_id": filings[0]["id"],
        "officer_id": officers[0]["officer_id"],
        "order_id": str(order.id),
        "person_id": str(person.id),
        "message_id": str(message.id),
    }

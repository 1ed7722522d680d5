"""Share capital and significant control (SI 2016/339, Schedule 2)."""

from dataclasses import dataclass

from duly.formation.application.amounts import format_pence
from duly.formation.choices import DeclaredControl
from duly.formation.models import FormationOrder, OrderPerson

BAND_DESCRIPTIONS = {
    "25-to-50-percent": "more than 25% and up to 50%",
    "50-to-75-percent": "more than 50% and less than 75%",
    "75-to-100-percent": "75% or more",
}
CONTROL_DESCRIPTIONS = {
    **{
        f"ownership-of-shares-{band}": f"Owns {description} of the shares"
        for band, description in BAND_DESCRIPTIONS.items()
    },
    **{
        f"voting-rights-{band}": f"Holds {description} of the votes"
        for band, description in BAND_DESCRIPTIONS.items()
    },
    **dict(DeclaredControl.choices),
}


@dataclass(frozen=True)
class ShareCapital:
    shares: int
    nominal_pence: int | None

    @property
    def total_text(self) -> str:
        """The total nominal value as text, because it can exceed a JavaScript safe integer."""
        return format_pence(self.shares * (self.nominal_pence or 0))


def get_share_capital(order: FormationOrder) -> ShareCapital:
    share_count = sum(person.shares_held for person in order.people.all())
    return ShareCapital(share_count, order.nominal_pence)


def get_control_band(*, shares_held: int, share_count: int) -> str | None:
    """Return the legal band of a holding, or None for 25% or less."""
    if shares_held * 4 <= share_count:
        return None
    if shares_held * 2 <= share_count:
        return "25-to-50-percent"
    if shares_held * 4 < share_count * 3:
        return "50-to-75-percent"
    return "75-to-100-percent"


def derive_control_nature(person: OrderPerson, *, share_count: int) -> list[str]:
    """Return the register's keys for the person's control. Each share carries one vote.

    Significant influence is recorded only for a person with no other direct control.
    """
    band = get_control_band(shares_held=person.shares_held, share_count=share_count)
    from_shares = [f"ownership-of-shares-{band}", f"voting-rights-{band}"] if band else []
    keys = [*from_shares, *person.declared_control]
    if band or DeclaredControl.APPOINTS_DIRECTORS in keys:
        return [key for key in keys if key != DeclaredControl.SIGNIFICANT_INFLUENCE]
    return keys


def describe_control(person: OrderPerson) -> list[str]:
    return [CONTROL_DESCRIPTIONS[key] for key in person.control_nature]

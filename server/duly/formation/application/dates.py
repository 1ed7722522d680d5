"""Ages and first filing deadlines, in UK calendar dates."""

from dataclasses import dataclass
from datetime import date, timedelta

from dateutil.relativedelta import relativedelta

MINIMUM_DIRECTOR_AGE = 16
# The register refuses a director who is older.
MAXIMUM_AGE = 109
DEADLINE_KEYS = ("corporation_tax", "confirmation_statement", "accounts")


@dataclass(frozen=True)
class Deadline:
    key: str
    title: str
    description: str
    due_on: date | None


def calculate_age(dob: date, *, today: date) -> int:
    """Return the age in whole years. A 29 February birthday is 1 March in a common year."""
    is_before_birthday = (today.month, today.day) < (dob.month, dob.day)
    return today.year - dob.year - is_before_birthday


def list_first_deadlines(incorporated_on: date) -> list[Deadline]:
    # The first review period ends on the day before the anniversary (Companies Act 2006 s853A).
    anniversary = incorporated_on.replace(day=1) + relativedelta(
        years=1, days=incorporated_on.day - 1
    )
    review_period_end = anniversary - timedelta(days=1)
    return [
        Deadline(
            "corporation_tax",
            "Tell HMRC when you start trading",
            "Within 3 months of starting",
            None,
        ),
        Deadline(
            "confirmation_statement",
            "First confirmation statement",
            "Confirms that the register's details are right",
            review_period_end + timedelta(days=14),
        ),
        Deadline(
            "accounts",
            "First accounts",
            "Due even if the company is dormant",
            incorporated_on + relativedelta(months=21),
        ),
    ]

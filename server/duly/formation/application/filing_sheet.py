"""Every value that the agent copies into the register's application (form IN01)."""

from dataclasses import dataclass

from duly.formation.application.addresses import ADDRESS_FIELDS, Address, resolve_service_address
from duly.formation.application.amounts import format_pence
from duly.formation.application.control import describe_control, get_share_capital
from duly.formation.application.personal_codes import get_personal_code
from duly.formation.application.statements import list_statements
from duly.formation.choices import PersonRole
from duly.formation.models import FormationOrder, OrderPerson
from duly.formation.rules.postcodes import Jurisdiction

SHARE_RIGHTS = (
    "Each share carries one vote and an equal right to dividends and to capital, including on a "
    "winding up. The shares are not redeemable."
)


@dataclass(frozen=True)
class FilingEntry:
    label: str
    value: str


@dataclass(frozen=True)
class FilingSection:
    title: str
    entries: list[FilingEntry]


def build_filing_sections(order: FormationOrder) -> list[FilingSection]:
    return [
        build_section("Company", describe_company(order)),
        build_section("Share capital", describe_capital(order)),
        *(
            build_section(person.full_name, describe_person(order, person))
            for person in order.people.all()
        ),
        build_section("Statements", describe_statements(order)),
    ]


def build_section(title: str, values: dict[str, str]) -> FilingSection:
    entries = [FilingEntry(label, value) for label, value in values.items() if value]
    return FilingSection(title, entries)


def describe_company(order: FormationOrder) -> dict[str, str]:
    return {
        "Name": order.proposed_name,
        "Type": "Private company limited by shares",
        "Jurisdiction": dict(Jurisdiction.choices).get(order.jurisdiction, ""),
        **describe_address("Registered office", order.office),
        "Registered email": order.registered_email,
        **{f"SIC code {index}": code for index, code in enumerate(order.sic_codes, start=1)},
        "Articles": "Model articles",
    }


def describe_capital(order: FormationOrder) -> dict[str, str]:
    capital = get_share_capital(order)
    return {
        "Class": "Ordinary",
        "Currency": "GBP",
        "Number of shares": str(capital.shares),
        "Nominal value of each share": format_pence(capital.nominal_pence or 0),
        "Total nominal value": capital.total_text,
        "Total unpaid": format_pence(0),
        "Rights": SHARE_RIGHTS,
    }


def describe_person(order: FormationOrder, person: OrderPerson) -> dict[str, str]:
    values = {
        "Roles": ", ".join(PersonRole(role).label for role in person.roles),
        "Forenames": person.forenames,
        "Surname": person.surname,
        **describe_address("Service address", resolve_service_address(order, person)),
    }
    if person.is_director or person.is_psc:
        values |= {
            "Former names": person.former_names if person.is_director else "",
            "Date of birth": f"{person.dob:%d/%m/%Y}" if person.dob else "",
            "Nationality": person.nationality,
            "Country of residence": person.country_of_residence,
            **describe_address("Home address", person.home_address),
            "Personal code": get_personal_code(person),
            "Nature of control": "; ".join(describe_control(person)),
        }
    if person.is_shareholder:
        values |= {
            "Shares": str(person.shares_held),
            "Paid on each share": format_pence(order.nominal_pence or 0),
            "Unpaid on each share": format_pence(0),
        }
    return values


def describe_statements(order: FormationOrder) -> dict[str, str]:
    confirmed = [statement for statement in list_statements(order) if statement.confirmed_at]
    return {f"Statement {index}": item.text for index, item in enumerate(confirmed, start=1)}


def describe_address(name: str, address: Address) -> dict[str, str]:
    return {f"{name} {field.replace('_', ' ')}": address.get(field, "") for field in ADDRESS_FIELDS}

"""Builders of single records in the register's wire format."""

import base64
import hashlib
from dataclasses import dataclass, field, replace
from datetime import UTC, datetime, timedelta

# The register's links name several hosts, so a client must use its own configured one.
DOCUMENT_LINK_HOST = "https://frontend-doc-api.register.invalid"


@dataclass
class Company:
    profile: dict
    officers: list = field(default_factory=list)
    filings: list = field(default_factory=list)
    charges: list = field(default_factory=list)
    insolvency_cases: list = field(default_factory=list)
    controllers: list = field(default_factory=list)
    statements: list = field(default_factory=list)

    @property
    def number(self):
        return self.profile["company_number"]

    @property
    def name(self):
        return self.profile["company_name"]

    def copy(self):
        """Return a copy whose profile, officer list and filing list can be changed."""
        return replace(
            self, profile={**self.profile}, officers=[*self.officers], filings=[*self.filings]
        )


def get_today():
    return datetime.now(UTC).date()


def get_past_date(day_count):
    return str(get_today() - timedelta(days=day_count))


def build_id(*parts):
    digest = hashlib.sha256(repr(parts).encode()).digest()
    return base64.urlsafe_b64encode(digest).decode()[:27]


def omit_none(record):
    return {key: value for key, value in record.items() if value is not None}


def parse_address(text):
    line, locality, postal_code = text.rsplit(", ", 2)
    return {"address_line_1": line, "locality": locality, "postal_code": postal_code}


def format_officer_name(name):
    """Turn "NAIR, Priya" into "Priya NAIR"; a corporate name is unchanged."""
    return " ".join(reversed(name.split(", ", 1)))


def get_appointment_id(officer):
    return officer["links"]["self"].rsplit("/", 1)[-1]


def get_officer_id(officer):
    return officer["links"]["officer"]["appointments"].split("/")[2]


def build_officer(number, appointment_id, name, role, appointed_on, resigned_on=None):
    officer = {
        "name": name,
        "officer_role": role,
        "appointed_on": str(appointed_on),
        "resigned_on": resigned_on and str(resigned_on),
        "links": {
            "self": f"/company/{number}/appointments/{appointment_id}",
            "officer": {"appointments": f"/officers/{build_id(name)}/appointments"},
        },
    }
    if role in ("director", "llp-member", "llp-designated-member"):
        checksum = sum(name.encode())
        officer["date_of_birth"] = {"month": checksum % 12 + 1, "year": 1952 + checksum % 18}
        officer["nationality"] = "British"
        officer["country_of_residence"] = "United Kingdom"
    if role == "director":
        officer["occupation"] = "Company Director"
    return omit_none(officer)


def build_filing(
    number, transaction_id, *, date, form, category, description, values, pages, document_id
):
    links = {"self": f"/company/{number}/filing-history/{transaction_id}"}
    if document_id:
        links["document_metadata"] = f"{DOCUMENT_LINK_HOST}/document/{document_id}"
    return omit_none(
        {
            "transaction_id": transaction_id,
            "date": str(date),
            "type": form,
            "category": category,
            "description": description,
            "description_values": values or None,
            "pages": pages if document_id else None,
            "links": links,
        }
    )


def build_charge(number, charge_number, lender, created_on, satisfied_on=None, status=None):
    return omit_none(
        {
            "charge_number": charge_number,
            "charge_code": f"{number}{charge_number:04}",
            "status": status or ("fully-satisfied" if satisfied_on else "outstanding"),
            "classification": {"type": "charge-description", "description": "A registered charge"},
            "created_on": str(created_on),
            "delivered_on": str(created_on),
            "satisfied_on": satisfied_on and str(satisfied_on),
            "persons_entitled": [{"name": lender}],
            "particulars": {
                "type": "brief-description",
                "description": "The freehold land, plant and book debts of the company.",
                "contains_fixed_charge": True,
                "contains_floating_charge": True,
            },
            "links": {"self": f"/company/{number}/charges/{build_id(number, charge_number)}"},
        }
    )


def build_case(case_type, dates, practitioners=("Imogen Hartley", "Owen Pryce")):
    """Return an insolvency case; `dates` maps the register's date types to dates."""
    address = parse_address("Hartley Pryce LLP, 9 Exchange Court, Manchester, M2 7EN")
    first_date = str(min(dates.values()))
    return {
        "type": case_type,
        "dates": [{"type": key, "date": str(value)} for key, value in dates.items()],
        "practitioners": [
            {"name": name, "role": "practitioner", "address": address, "appointed_on": first_date}
            for name in practitioners
        ],
    }


def build_individual_controller(name, share_band="75-to-100", **fields):
    return {
        "kind": "individual-person-with-significant-control",
        "name": name,
        "nationality": "British",
        "country_of_residence": "United Kingdom",
        "natures_of_control": [
            f"ownership-of-shares-{share_band}-percent",
            f"voting-rights-{share_band}-percent",
        ],
        **fields,
    }


def build_corporate_controller(name, registration_number, country="England"):
    is_british = country in ("England", "Scotland")
    return {
        "kind": "corporate-entity-person-with-significant-control",
        "name": name,
        "identification": {
            "country_registered": country,
            "legal_authority": "Companies Act 2006" if is_british else f"Law of {country}",
            "legal_form": "Limited company",
            "place_registered": "Companies House" if is_british else "Chamber of Commerce",
            "registration_number": registration_number,
        },
        "natures_of_control": [
            "ownership-of-shares-75-to-100-percent",
            "right-to-appoint-and-remove-directors",
        ],
    }

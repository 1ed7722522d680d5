"""What the register holds, typed and worded for display."""

import datetime
from dataclasses import dataclass
from typing import Literal

Tone = Literal["success", "warning", "error", "neutral"]


@dataclass(frozen=True)
class Term:
    """A register enumeration value and its wording."""

    key: str
    label: str


@dataclass(frozen=True)
class Status:
    key: str
    label: str
    tone: Tone


@dataclass(frozen=True)
class CompanySummary:
    number: str
    name: str
    status: Status
    incorporated_on: datetime.date | None
    town: str | None


@dataclass(frozen=True)
class SearchResults:
    items: list[CompanySummary]
    total_count: int
    # The register refused this page because it lies beyond the depth that it serves.
    is_beyond_depth: bool = False


@dataclass(frozen=True)
class SicCode:
    code: str
    title: str | None


@dataclass(frozen=True)
class PreviousName:
    name: str
    effective_from: datetime.date | None
    ceased_on: datetime.date | None


@dataclass(frozen=True)
class Deadline:
    due_on: datetime.date
    is_overdue: bool
    last_made_up_to: datetime.date | None


@dataclass(frozen=True)
class RegisteredOffice:
    address: str
    town: str | None
    is_default: bool
    is_disputed: bool
    is_undeliverable: bool


@dataclass(frozen=True)
class LastAccounts:
    type: Term | None
    made_up_to: datetime.date | None


@dataclass(frozen=True)
class CompanyProfile:
    number: str
    name: str
    # The badge, derived from the two register values that follow ("" when absent).
    status: Status
    status_key: str
    status_detail_key: str
    type: Term
    incorporated_on: datetime.date | None
    ceased_on: datetime.date | None
    registered_office: RegisteredOffice | None
    sic_codes: list[SicCode]
    previous_names: list[PreviousName]
    accounts_deadline: Deadline | None
    confirmation_statement_deadline: Deadline | None
    last_accounts: LastAccounts | None
    # Can be true although the register serves no case.
    has_insolvency_history: bool
    # Another registrar keeps this body's records, so empty sections prove nothing.
    has_partial_data: bool


@dataclass(frozen=True)
class Officer:
    appointment_id: str
    officer_id: str | None
    name: str
    role: Term
    is_corporate: bool
    # False after a resignation, and for every officer of a closed company.
    is_current: bool
    appointed_on: datetime.date | None
    appointed_before: datetime.date | None
    resigned_on: datetime.date | None
    nationality: str | None
    occupation: str | None


@dataclass(frozen=True)
class OfficerPage:
    items: list[Officer]
    total_count: int
    next_page: int | None
    current_count: int
    resigned_count: int


@dataclass(frozen=True)
class Appointment:
    company_number: str
    company_name: str
    company_status: Status
    role: Term
    is_current: bool
    appointed_on: datetime.date | None
    appointed_before: datetime.date | None
    resigned_on: datetime.date | None


@dataclass(frozen=True)
class AppointmentPage:
    items: list[Appointment]
    total_count: int
    next_page: int | None
    officer_name: str


@dataclass(frozen=True)
class Filing:
    id: str
    date: datetime.date
    description: str
    # Further lines: share capital, resolutions and annotations.
    details: list[str]
    category: Term
    form_type: str | None
    page_count: int | None
    document_id: str | None
    # The filing concerns insolvency or striking off.
    is_serious: bool


@dataclass(frozen=True)
class FilingPage:
    items: list[Filing]
    total_count: int
    next_page: int | None
    # False when the register does not serve this body's history, which is not the same as none.
    is_history_available: bool


@dataclass(frozen=True)
class Charge:
    id: str
    title: str
    status: Status
    created_on: datetime.date | None
    delivered_on: datetime.date | None
    satisfied_on: datetime.date | None
    persons_entitled: list[str]
    particulars: str | None


@dataclass(frozen=True)
class ChargePage:
    items: list[Charge]
    total_count: int
    next_page: int | None
    # Includes partly satisfied charges.
    outstanding_count: int
    satisfied_count: int


@dataclass(frozen=True)
class CaseDate:
    key: str
    label: str
    date: datetime.date


@dataclass(frozen=True)
class Practitioner:
    name: str
    role: str
    address: str | None
    appointed_on: datetime.date | None
    ceased_on: datetime.date | None


@dataclass(frozen=True)
class InsolvencyCase:
    id: str
    type: Term
    is_solvent: bool
    dates: list[CaseDate]
    practitioners: list[Practitioner]


@dataclass(frozen=True)
class InsolvencyPage:
    items: list[InsolvencyCase]
    total_count: int
    next_page: int | None


@dataclass(frozen=True)
class ControllingPerson:
    id: str
    name: str
    is_corporate: bool
    natures_of_control: list[str]
    notified_on: datetime.date | None
    ceased_on: datetime.date | None
    is_current: bool
    is_sanctioned: bool
    # Set only for a corporate owner that is on the UK register.
    company_number: str | None


@dataclass(frozen=True)
class ControlStatement:
    text: str
    notified_on: datetime.date | None
    ceased_on: datetime.date | None


@dataclass(frozen=True)
class ControlPage:
    items: list[ControllingPerson]
    total_count: int
    next_page: int | None
    # Filled on the first page only.
    statements: list[ControlStatement]
    # The company has claimed an exemption from naming them, as listed companies do.
    has_exemptions: bool

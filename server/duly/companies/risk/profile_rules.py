"""Indicators that need only the company's profile."""

import datetime
from collections.abc import Iterator

from dateutil.relativedelta import relativedelta

from duly.companies.filing_categories import FilingCategory
from duly.companies.risk.records import RiskIndicator
from duly.register.formatting import format_count, format_date
from duly.register.records import CompanyProfile, Deadline
from duly.register.statuses import CLOSED_STATUSES, STRIKE_OFF_DETAIL

CLOSED_TITLES = {"dissolved": "Company is dissolved", "removed": "Removed from the register"}


def is_within_last_year(date: datetime.date, today: datetime.date) -> bool:
    return date > today - relativedelta(years=1)


def check_status(profile: CompanyProfile) -> Iterator[RiskIndicator]:
    if profile.status_key in CLOSED_STATUSES:
        ceased_on = profile.ceased_on
        yield RiskIndicator(
            key="closed",
            severity="critical",
            title=CLOSED_TITLES.get(profile.status_key, "Closed on the register"),
            detail=f"Since {format_date(ceased_on)}" if ceased_on else "The register gives no date",
            section="filings",
            date=ceased_on,
        )
    elif profile.status_detail_key == STRIKE_OFF_DETAIL:
        yield RiskIndicator(
            key="strike_off_proposed",
            severity="critical",
            title="Proposal to strike off",
            detail="It may soon be dissolved",
            section="filings",
            filing_category="insolvency",
        )


def build_overdue(
    key: str, title: str, category: FilingCategory, deadline: Deadline, today: datetime.date
) -> RiskIndicator:
    overdue_days = (today - deadline.due_on).days
    delay = f", {format_count(overdue_days, 'day')} ago" if overdue_days > 0 else ""
    return RiskIndicator(
        key=key,
        severity="critical" if category == "accounts" else "warning",
        title=title,
        detail=f"Due {format_date(deadline.due_on)}{delay}",
        section="filings",
        date=deadline.due_on,
        filing_category=category,
    )


def check_deadlines(profile: CompanyProfile, today: datetime.date) -> Iterator[RiskIndicator]:
    accounts, statement = profile.accounts_deadline, profile.confirmation_statement_deadline
    if accounts and accounts.is_overdue:
        yield build_overdue("accounts_overdue", "Accounts are overdue", "accounts", accounts, today)
    if statement and statement.is_overdue:
        title = "Confirmation statement is overdue"
        yield build_overdue("confirmation_overdue", title, "confirmation", statement, today)


def check_registered_office(profile: CompanyProfile) -> Iterator[RiskIndicator]:
    office = profile.registered_office
    if office is None:
        return
    findings = (
        (office.is_default, "default_office", "No address of its own"),
        (office.is_disputed, "disputed_office", "Registered office is disputed"),
        (office.is_undeliverable, "undeliverable_office", "Post can’t reach its registered office"),
    )
    for is_found, key, title in findings:
        if is_found:
            yield RiskIndicator(
                key, "warning", title, office.address, "filings", filing_category="address"
            )


def check_dormancy(profile: CompanyProfile) -> Iterator[RiskIndicator]:
    accounts = profile.last_accounts
    if accounts and accounts.type and accounts.type.key == "dormant":
        period = f"to {format_date(accounts.made_up_to)}" if accounts.made_up_to else "last filed"
        yield RiskIndicator(
            key="dormant_accounts",
            severity="notice",
            title="Latest accounts are dormant",
            detail=f"No trading in the period {period}",
            section="filings",
            date=accounts.made_up_to,
            filing_category="accounts",
        )


def check_recent_events(profile: CompanyProfile, today: datetime.date) -> Iterator[RiskIndicator]:
    previous = profile.previous_names[0] if profile.previous_names else None
    if previous and previous.ceased_on and is_within_last_year(previous.ceased_on, today):
        yield RiskIndicator(
            key="recently_renamed",
            severity="notice",
            title="Renamed in the last year",
            detail=f"Was {previous.name} until {format_date(previous.ceased_on)}",
            section="filings",
            date=previous.ceased_on,
        )
    if profile.incorporated_on and is_within_last_year(profile.incorporated_on, today):
        yield RiskIndicator(
            key="recently_incorporated",
            severity="notice",
            title="Less than a year old",
            detail=f"Incorporated {format_date(profile.incorporated_on)}",
            section="filings",
            date=profile.incorporated_on,
        )


def check_profile(profile: CompanyProfile, today: datetime.date) -> Iterator[RiskIndicator]:
    yield from check_status(profile)
    yield from check_deadlines(profile, today)
    yield from check_registered_office(profile)
    yield from check_dormancy(profile)
    yield from check_recent_events(profile, today)

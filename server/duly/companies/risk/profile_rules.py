"""Indicators that need only the company's profile."""

import datetime
from collections.abc import Iterator
from dataclasses import dataclass

from dateutil.relativedelta import relativedelta

from duly.companies.filing_categories import FilingCategory
from duly.companies.risk.records import RiskIndicator, Severity, build_not_checked
from duly.register.formatting import format_count, format_date
from duly.register.records import CompanyProfile, Deadline
from duly.register.statuses import (
    CLOSED_STATUSES,
    INSOLVENCY_STATUSES,
    LIVE_STATUSES,
    STRIKE_OFF_DETAIL,
)

CLOSED_TITLES = {"dissolved": "Company is dissolved", "removed": "Removed from the register"}


@dataclass(frozen=True)
class DeadlineRule:
    key: str
    severity: Severity
    title: str
    # For a date that has passed although the register does not mark it as overdue.
    unconfirmed_title: str
    filing_category: FilingCategory


ACCOUNTS_RULE = DeadlineRule(
    key="accounts_overdue",
    severity="critical",
    title="Accounts are overdue",
    unconfirmed_title="Accounts may be overdue",
    filing_category="accounts",
)
STATEMENT_RULE = DeadlineRule(
    key="confirmation_overdue",
    severity="warning",
    title="Confirmation statement is overdue",
    unconfirmed_title="Confirmation statement may be overdue",
    filing_category="confirmation",
)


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
    elif not (
        profile.status_key in LIVE_STATUSES | INSOLVENCY_STATUSES or profile.has_partial_data
    ):
        yield build_not_checked("status", "Status", "overview", profile.status.label)


def is_facing_strike_off(profile: CompanyProfile) -> bool:
    return (
        profile.status_key not in CLOSED_STATUSES and profile.status_detail_key == STRIKE_OFF_DETAIL
    )


def describe_delay(due_on: datetime.date, today: datetime.date) -> str:
    if due_on >= today:
        return ""
    if year_count := relativedelta(today, due_on).years:
        return f", over {format_count(year_count, 'year')} ago"
    return f", {format_count((today - due_on).days, 'day')} ago"


def check_deadline(
    rule: DeadlineRule, deadline: Deadline | None, today: datetime.date
) -> Iterator[RiskIndicator]:
    if deadline is None or not (deadline.is_overdue or deadline.due_on < today):
        return
    yield RiskIndicator(
        key=rule.key,
        severity=rule.severity if deadline.is_overdue else "warning",
        title=rule.title if deadline.is_overdue else rule.unconfirmed_title,
        detail=f"Due {format_date(deadline.due_on)}{describe_delay(deadline.due_on, today)}",
        section="filings",
        date=deadline.due_on,
        filing_category=rule.filing_category,
    )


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
    yield from check_deadline(ACCOUNTS_RULE, profile.accounts_deadline, today)
    yield from check_deadline(STATEMENT_RULE, profile.confirmation_statement_deadline, today)
    yield from check_registered_office(profile)
    yield from check_dormancy(profile)
    yield from check_recent_events(profile, today)

import datetime
from dataclasses import dataclass
from typing import Literal

from duly.companies.filing_categories import FilingCategory

# Worst first.
Severity = Literal["critical", "warning", "not_checked", "notice", "clear"]
Section = Literal["overview", "officers", "filings", "charges", "insolvency"]

LOAD_FAILED = "The register didn’t answer. Refresh to try again."


@dataclass(frozen=True)
class RiskIndicator:
    key: str
    severity: Severity
    title: str
    detail: str
    # Where the evidence is.
    section: Section
    date: datetime.date | None = None
    filing_category: FilingCategory | None = None


@dataclass(frozen=True)
class RiskReport:
    items: list[RiskIndicator]
    # Set when every check ran and found nothing.
    summary: str | None
    coverage_note: str


def build_not_checked(key: str, subject: str, section: Section, detail: str) -> RiskIndicator:
    return RiskIndicator(key, "not_checked", f"{subject} not checked", detail, section)

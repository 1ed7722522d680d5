"""Keys for changes that are announced but not yet seen.

The streams can run ahead of the REST API, and its filing history ahead of its officer list. A poll
that leaves an expectation unmet is repeated.
"""

import re
from collections.abc import Iterable

from duly.monitoring.changes import Change
from duly.monitoring.models import ChangeKind
from duly.monitoring.snapshots import Snapshot
from duly.register.records import Filing

# Forms such as AP01, TM02, LLAP01 and OSTM01, by the change that each announces.
OFFICER_FORM_PATTERNS = {
    ChangeKind.OFFICER_APPOINTED: re.compile(r"(LL|OS)?AP\d"),
    ChangeKind.OFFICER_RESIGNED: re.compile(r"(LL|OS)?TM\d"),
}


def build_filing_expectation(filing_id: str) -> str:
    return f"filing:{filing_id}"


def build_status_expectation(status: str, status_detail: str) -> str:
    return f"status:{status}:{status_detail}"


def build_officer_expectations(filings: list[Filing], changes: list[Change]) -> set[str]:
    """Return one expectation for each officer form among the new ones of `filings`."""
    changed_ids = {change.subject_id for change in changes}
    return {
        f"{kind}:{filing.id}"
        for filing in filings
        for kind, pattern in OFFICER_FORM_PATTERNS.items()
        if filing.id in changed_ids and pattern.match(filing.form_type or "")
    }


def get_unmet_expectations(
    expectations: Iterable[str], snapshot: Snapshot, changes: list[Change]
) -> list[str]:
    """A form does not identify its appointment, so an officer change meets any one of its kind."""
    unmet = set(expectations) - {
        build_status_expectation(snapshot.status, snapshot.status_detail),
        *map(build_filing_expectation, snapshot.filing_ids),
    }
    for kind in OFFICER_FORM_PATTERNS:
        announced = sorted(key for key in unmet if key.startswith(f"{kind}:"))
        change_count = sum(change.kind == kind for change in changes)
        unmet -= set(announced[:change_count])
    return sorted(unmet)

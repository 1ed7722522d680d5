"""Keys for changes that are announced but not yet seen.

The streams can run ahead of the REST API, and its filing history ahead of its officer list. A poll
that leaves an expectation unmet is repeated.
"""

import re

from duly.monitoring.changes import Change
from duly.monitoring.models import ChangeKind
from duly.monitoring.snapshots import Snapshot
from duly.register.records import Filing

OFFICER_CHANGE = "officer-change"
OFFICER_KINDS = {ChangeKind.OFFICER_APPOINTED, ChangeKind.OFFICER_RESIGNED}
# Forms that appoint or terminate an officer: AP01, TM02, LLAP01, OSTM01 and the like.
OFFICER_FORM_PATTERN = re.compile(r"(LL|OS)?(AP|TM)\d")


def build_filing_expectation(filing_id: str) -> str:
    return f"filing:{filing_id}"


def build_status_expectation(status: str, status_detail: str) -> str:
    return f"status:{status}:{status_detail}"


def get_implied_expectations(filings: list[Filing], changes: list[Change]) -> set[str]:
    """Return what the new ones among `filings` announce."""
    changed_ids = {change.subject_id for change in changes}
    new_forms = [filing.form_type or "" for filing in filings if filing.id in changed_ids]
    return {OFFICER_CHANGE for form in new_forms if OFFICER_FORM_PATTERN.match(form)}


def get_met_expectations(snapshot: Snapshot, changes: list[Change]) -> set[str]:
    return {
        build_status_expectation(snapshot.status, snapshot.status_detail),
        *(build_filing_expectation(filing_id) for filing_id in snapshot.filing_ids),
        *(OFFICER_CHANGE for change in changes if change.kind in OFFICER_KINDS),
    }

"""What a poll remembers of a company."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date, datetime
from typing import Any, NamedTuple, Self

from duly.monitoring.models import WatchedCompany


class OfficerCounts(NamedTuple):
    total: int
    resigned: int


@dataclass(frozen=True)
class Snapshot:
    """IDs and resignations only accumulate, so an incomplete response causes no false change."""

    status: str
    status_detail: str
    filing_ids: frozenset[str]
    # Unknown filings of this date or earlier predate the baseline. None if it held every filing.
    filing_cutoff: date | None
    appointment_ids: frozenset[str]
    resigned_appointment_ids: frozenset[str]
    officer_counts: OfficerCounts
    # When every page of officers was last read.
    officers_scanned_at: datetime

    def is_new_filing(self, filing_id: str, filing_date: date | None) -> bool:
        is_past_history = filing_date and self.filing_cutoff and filing_date <= self.filing_cutoff
        return filing_id not in self.filing_ids and not is_past_history

    def serialize(self) -> dict[str, Any]:
        return {
            "status": self.status,
            "status_detail": self.status_detail,
            "filing_ids": sorted(self.filing_ids),
            "filing_cutoff": self.filing_cutoff and self.filing_cutoff.isoformat(),
            "appointment_ids": sorted(self.appointment_ids),
            "resigned_appointment_ids": sorted(self.resigned_appointment_ids),
            "officer_counts": self.officer_counts._asdict(),
            "officers_scanned_at": self.officers_scanned_at.isoformat(),
        }

    @classmethod
    def deserialize(cls, body: Mapping[str, Any]) -> Self:
        return cls(
            status=body["status"],
            status_detail=body["status_detail"],
            filing_ids=frozenset(body["filing_ids"]),
            filing_cutoff=body["filing_cutoff"] and date.fromisoformat(body["filing_cutoff"]),
            appointment_ids=frozenset(body["appointment_ids"]),
            resigned_appointment_ids=frozenset(body["resigned_appointment_ids"]),
            officer_counts=OfficerCounts(**body["officer_counts"]),
            officers_scanned_at=datetime.fromisoformat(body["officers_scanned_at"]),
        )


def get_snapshot(company: WatchedCompany) -> Snapshot | None:
    return Snapshot.deserialize(company.snapshot) if company.snapshot else None

"""Wording and gravity of company and charge statuses."""

from duly.register.formatting import humanize_key
from duly.register.records import Status, Tone

STRIKE_OFF_DETAIL = "active-proposal-to-strike-off"
CLOSED_STATUSES = frozenset({"dissolved", "removed", "closed", "converted-closed"})
INSOLVENCY_STATUSES = frozenset(
    {
        "administration",
        "insolvency-proceedings",
        "liquidation",
        "receivership",
        "voluntary-arrangement",
    }
)
LIVE_STATUSES = frozenset({"active", "open", "registered"})

STATUS_LABELS = {"converted-closed": "Converted or closed", "insolvency-proceedings": "Insolvency"}
DETAIL_LABELS = {
    STRIKE_OFF_DETAIL: "Strike-off proposed",
    "petition-to-restore-dissolved": "Dissolved, restoration sought",
    "transferred-from-uk": "Moved out of the UK",
    "transformed-to-se": "Now a European company",
    "converted-to-plc": "Now a PLC",
    "converted-to-uk-societas": "Now a UK Societas",
    "converted-to-ukeig": "Now a UK grouping",
}
CHARGE_STATUSES = {
    "outstanding": Status("outstanding", "Outstanding", "warning"),
    "part-satisfied": Status("part-satisfied", "Part satisfied", "warning"),
    "fully-satisfied": Status("satisfied", "Satisfied", "neutral"),
    "satisfied": Status("satisfied", "Satisfied", "neutral"),
}


def get_status_tone(status_key: str, detail_key: str) -> Tone:
    if status_key in INSOLVENCY_STATUSES:
        return "error"
    if status_key in LIVE_STATUSES:
        return "warning" if detail_key == STRIKE_OFF_DETAIL else "success"
    return "neutral"


def describe_status(status_key: str, detail_key: str = "") -> Status:
    """Return the badge for the register's `company_status` and `company_status_detail`.

    A detail replaces a live or closed status, but never hides an insolvency procedure.
    """
    tone = get_status_tone(status_key, detail_key)
    is_outdated_detail = detail_key == STRIKE_OFF_DETAIL and status_key in CLOSED_STATUSES
    if detail_key in DETAIL_LABELS and tone != "error" and not is_outdated_detail:
        return Status(detail_key, DETAIL_LABELS[detail_key], tone)
    if not status_key:
        return Status("unknown", "No status given", tone)
    return Status(status_key, STATUS_LABELS.get(status_key) or humanize_key(status_key), tone)


def is_serious_status(status_key: str, detail_key: str = "") -> bool:
    """Return whether the company is closed, in an insolvency procedure or facing strike-off."""
    return status_key in CLOSED_STATUSES | INSOLVENCY_STATUSES or detail_key == STRIKE_OFF_DETAIL


def describe_charge_status(key: str) -> Status:
    return CHARGE_STATUSES.get(key) or Status(key, humanize_key(key), "neutral")

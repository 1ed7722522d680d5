"""Wording for the register's enumerations. A key without an entry is worded from the key."""

from collections.abc import Mapping

from duly.register.formatting import humanize_key
from duly.register.records import Term

COMPANY_TYPES = {
    "ltd": "Private limited",
    "plc": "Public limited",
    "llp": "Limited liability partnership",
    "private-unlimited-nsc": "Private unlimited, no shares",
    "private-limited-guarant-nsc": "Limited by guarantee",
    "private-limited-guarant-nsc-limited-exemption": "Limited by guarantee",
    "private-limited-shares-section-30-exemption": "Private limited",
    "oversea-company": "Overseas company",
    "registered-overseas-entity": "Overseas entity",
    "registered-society-non-jurisdictional": "Registered society",
    "northern-ireland": "Northern Ireland company",
    "northern-ireland-other": "Northern Ireland body",
    "royal-charter": "Royal charter body",
    "eeig": "European economic interest grouping",
    "eeig-establishment": "Establishment of a European grouping",
    "ukeig": "UK economic interest grouping",
    "icvc-securities": "Open-ended investment company (securities)",
    "icvc-warrant": "Open-ended investment company (warrant)",
    "icvc-umbrella": "Open-ended investment company (umbrella)",
    "european-public-limited-liability-company-se": "European company (SE)",
    "united-kingdom-societas": "UK Societas",
    "further-education-or-sixth-form-college-corporation": "College corporation",
    "other": "Other type",
}
OFFICER_ROLES = {
    "llp-member": "Member",
    "llp-designated-member": "Designated member",
    "corporate-llp-member": "Corporate member",
    "corporate-llp-designated-member": "Corporate designated member",
    "general-partner-in-a-limited-partnership": "General partner",
    "limited-partner-in-a-limited-partnership": "Limited partner",
    "corporate-general-partner-in-a-limited-partnership": "Corporate general partner",
    "corporate-limited-partner-in-a-limited-partnership": "Corporate limited partner",
    "person-authorised-to-accept": "Agent for service",
    "person-authorised-to-represent": "Representative",
    "person-authorised-to-represent-and-accept": "Representative and agent for service",
}
ACCOUNT_TYPES = {
    "small": "Small company",
    "medium": "Medium company",
    "micro-entity": "Micro company",
    "full-group": "Group",
    "total-exemption-full": "Unaudited full",
    "total-exemption-small": "Unaudited small company",
    "partial-exemption": "Partly exempt",
    "audit-exemption-subsidiary": "Unaudited subsidiary",
    "filing-exemption-subsidiary": "Exempt subsidiary",
    # The register's filing keys have these spellings.
    "audit-exemption-subsiduary": "Unaudited subsidiary",
    "filing-exemption-subsiduary": "Exempt subsidiary",
}
FILING_CATEGORIES = {
    "mortgage": "Charges",
    "confirmation-statement": "Confirmation",
    "persons-with-significant-control": "Control",
    "change-of-name": "Name",
    "capital": "Shares",
    "miscellaneous": "Other",
    "reregistration": "Re-registration",
}
INSOLVENCY_CASE_TYPES = {
    "in-administration": "Administration",
    "creditors-voluntary-liquidation": "Creditors’ voluntary liquidation",
    "members-voluntary-liquidation": "Members’ voluntary liquidation",
    "administrative-receiver": "Administrative receivership",
    "scottish-administrative-receiver": "Administrative receivership (Scotland)",
    "receiver-manager": "Receivership",
    "corporate-voluntary-arrangement": "Voluntary arrangement",
    "corporate-voluntary-arrangement-moratorium": "Moratorium for a voluntary arrangement",
    "order-of-court-restructuring-plan": "Restructuring plan",
    "foreign-insolvency": "Insolvency abroad",
}
INSOLVENCY_DATES = {
    "wound-up-on": "Winding up began",
    "petitioned-on": "Petition presented",
    "concluded-winding-up-on": "Winding up ended",
    "instrumented-on": "Instrument dated",
    "ordered-to-wind-up-on": "Winding up ordered",
    "declaration-solvent-on": "Declared solvent",
}


def describe_term(key: str, labels: Mapping[str, str]) -> Term:
    return Term(key, labels.get(key) or humanize_key(key))


def describe_case_type(key: str) -> Term:
    # The register has nine case types for the stages of one moratorium.
    if key.startswith("liquidation-moratorium-"):
        return Term(key, "Moratorium")
    return describe_term(key, INSOLVENCY_CASE_TYPES)


def describe_case_date(key: str) -> str:
    return INSOLVENCY_DATES.get(key) or humanize_key(key.removesuffix("-on"))

"""Derives a company's filing history from its other records."""

from collections import Counter
from datetime import date, timedelta

from dateutil.relativedelta import relativedelta

from .records import build_filing, build_id, format_officer_name

# The register holds no image of older filings.
FIRST_DOCUMENT_DATE = "1995-01-01"

OFFICER_FORMS = {"director": ("AP01", "TM01"), "secretary": ("AP03", "TM02")}


def describe_filing(filed_on, form, category, description, pages=1, **values):
    return {
        "date": str(filed_on),
        "form": form,
        "category": category,
        "description": description,
        "pages": pages,
        "values": values,
    }


def describe_appointment(officer):
    role = officer["officer_role"] if officer["officer_role"] in OFFICER_FORMS else "director"
    return describe_filing(
        officer["appointed_on"],
        OFFICER_FORMS[role][0],
        "officers",
        f"appoint-person-{role}-company-with-name-date",
        pages=2,
        officer_name=format_officer_name(officer["name"]).title(),
        appointment_date=officer["appointed_on"],
    )


def describe_resignation(officer):
    role = officer["officer_role"] if officer["officer_role"] in OFFICER_FORMS else "director"
    return describe_filing(
        officer["resigned_on"],
        OFFICER_FORMS[role][1],
        "officers",
        f"termination-{role}-company-with-name-termination-date",
        officer_name=format_officer_name(officer["name"]).title(),
        termination_date=officer["resigned_on"],
    )


def describe_annual_filings(profile):
    incorporated_on = date.fromisoformat(profile["date_of_creation"])
    last_accounts = profile["accounts"].get("last_accounts", {})
    last_statement_date = profile["confirmation_statement"].get("last_made_up_to", "")
    for year_count in range(1, 200):
        anniversary = incorporated_on + relativedelta(years=year_count)
        year_end = anniversary + relativedelta(day=31)
        if str(anniversary) <= last_statement_date:
            yield describe_filing(
                anniversary,
                "CS01",
                "confirmation-statement",
                "confirmation-statement-with-no-updates",
                pages=3,
                made_up_date=str(anniversary),
            )
        elif str(year_end) > last_accounts.get("made_up_to", ""):
            return
        if str(year_end) <= last_accounts.get("made_up_to", ""):
            yield describe_filing(
                year_end + timedelta(days=200),
                "AA",
                "accounts",
                f"accounts-with-accounts-type-{last_accounts['type']}",
                pages=8 + year_count % 5,
                made_up_date=str(year_end),
            )


def describe_charge_filings(charge):
    yield describe_filing(
        charge["delivered_on"],
        "MR01",
        "mortgage",
        "mortgage-create-with-deed-with-charge-number-charge-creation-date",
        pages=24,
        charge_number=charge["charge_code"],
        charge_creation_date=charge["created_on"],
    )
    if "satisfied_on" in charge:
        yield describe_filing(
            charge["satisfied_on"],
            "MR04",
            "mortgage",
            "mortgage-satisfy-charge-full",
            charge_number=charge["charge_code"],
        )


def describe_history(company):
    profile = company.profile
    incorporated_on = profile["date_of_creation"]
    yield describe_filing(incorporated_on, "NEWINC", "incorporation", "incorporation-company", 12)
    yield from describe_annual_filings(profile)
    for officer in company.officers:
        if officer["officer_role"] not in OFFICER_FORMS:
            continue
        if officer["appointed_on"] != incorporated_on:
            yield describe_appointment(officer)
        if "resigned_on" in officer:
            yield describe_resignation(officer)
    for charge in company.charges:
        yield from describe_charge_filings(charge)
    for case in company.insolvency_cases:
        started_on = case["dates"][0]["date"]
        if case["type"] == "in-administration":
            description = "liquidation-in-administration-appointment-of-administrator"
            yield describe_filing(started_on, "AM01", "insolvency", description, 4)
        elif case["type"].endswith("voluntary-liquidation"):
            description = "liquidation-voluntary-appointment-of-liquidator"
            yield describe_filing(started_on, "600", "insolvency", description, 3)
    for previous_name in profile.get("previous_company_names", []):
        description = "certificate-change-of-name-company"
        yield describe_filing(previous_name["ceased_on"], "CERTNM", "change-of-name", description)
    if "date_of_cessation" in profile:
        description = "gazette-dissolved-voluntary"
        yield describe_filing(profile["date_of_cessation"], "GAZ2(A)", "gazette", description)


def build_filings(number, descriptions):
    """Return filings newest first. An ID depends on the form and its ordinal, not on a date."""
    form_counts = Counter()
    filings = []
    for description in descriptions:
        form = description["form"]
        form_counts[form] += 1
        transaction_id = build_id(number, form, form_counts[form])
        has_document = description["date"] >= FIRST_DOCUMENT_DATE
        document_id = f"{number}{build_id(transaction_id)}" if has_document else None
        filings.append(build_filing(number, transaction_id, document_id=document_id, **description))
    return sort_filings(filings)


def sort_filings(filings):
    return sorted(filings, key=lambda filing: filing["date"], reverse=True)

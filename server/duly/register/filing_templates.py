"""Duly's own wording for the common filing keys."""

OFFICER = r"(?:person-|corporate-)?(?P<role>director|secretary|member)\b"
CONTROLLER = r"a-person-with-significant-control(?!-statement)"

# The first pattern that matches the start of the key applies. Of its templates, the first whose
# values are all present is used; the last needs none from the register.
TEMPLATES: dict[str, tuple[str, ...]] = {
    rf"appoint-{OFFICER}": ("{officer_name} appointed as a {role}", "New {role} appointed"),
    rf"termination-{OFFICER}": ("{officer_name} resigned as {role}", "A {role} resigned"),
    rf"change-{OFFICER}": ("Details changed for {officer_name}", "A {role}’s details changed"),
    r"accounts-with-accounts-type-(?P<accounts>.+)": (
        "{accounts} accounts to {made_up_date}",
        "{accounts} accounts",
    ),
    r"accounts-amended": ("Amended accounts to {made_up_date}", "Amended accounts"),
    r"accounts-with-made-up-date": ("Accounts to {made_up_date}", "Accounts"),
    r"change-account-reference-date.*-(?P<change>extended|shortened)": (
        "Accounting period {change} to {new_date}",
        "Accounting period {change}",
    ),
    r"confirmation-statement-with-no-updates": ("Confirmation statement, no changes",),
    r"confirmation-statement-with-updates": ("Confirmation statement, with changes",),
    r"annual-return-(company|limited|overseas)": (
        "Annual return to {made_up_date}",
        "Annual return",
    ),
    r"change-registered-office-address": (
        "Registered office moved to {new_address}",
        "Registered office moved",
    ),
    r"default-companies-house-registered-office-address-applied": (
        "Registered office replaced with the registrar’s default address",
    ),
    r"incorporation-(company|community-interest-company)": ("Company incorporated",),
    r"incorporation-limited-liability-partnership": ("Partnership incorporated",),
    r"certificate-change-of-name-company": ("Company name changed",),
    r"certificate-change-of-name-re-registration": ("Re-registered as another type of company",),
    r"(re-registration-)?memorandum-articles": ("Memorandum and articles",),
    r"capital-allotment-shares": ("New shares issued",),
    r"capital-cancellation-shares": ("Shares cancelled",),
    r"capital-return-purchase-own-shares": ("Company bought back its own shares",),
    r"mortgage-create": ("Charge registered",),
    r"mortgage-satisfy-charge-full": ("Charge satisfied in full",),
    r"mortgage-satisfy-charge-part": ("Charge partly satisfied",),
    rf"notification-of-{CONTROLLER}": (
        "{psc_name} gained significant control",
        "New person with significant control",
    ),
    rf"cessation-of-{CONTROLLER}": (
        "{psc_name} no longer has significant control",
        "A person no longer has significant control",
    ),
    rf"change-to-{CONTROLLER}": (
        "Control details changed for {psc_name}",
        "Control details changed",
    ),
    r"notification-of-a-person-with-significant-control-statement": (
        "Statement about who controls the company",
    ),
    r"withdrawal-of-a-person-with-significant-control-statement": (
        "Statement about who controls the company withdrawn",
    ),
    # The register spells "compulsory" in two ways.
    r"gazette-notice-compuls": ("Public notice of compulsory strike-off",),
    r"gazette-dissolved-compuls": ("Dissolved by compulsory strike-off",),
    r"gazette-notice-voluntary": ("Public notice of voluntary strike-off",),
    r"gazette-dissolved-voluntary": ("Dissolved by voluntary strike-off",),
    r"gazette-dissolved-liquidation": ("Dissolved after liquidation",),
    r"gazette-filings-brought-up-to-date|.*strike-off-discontinued": ("Strike-off stopped",),
    r"dissolution-application-strike-off": ("Applied to be struck off",),
    r"dissolution-withdrawal-application-strike-off": ("Strike-off application withdrawn",),
    r"dissol\w+-(compulsory|voluntary)-strike-off-suspended": ("Strike-off paused",),
    r"restoration-order-of-court": ("Restored to the register by a court",),
    r"liquidation-compulsory-winding-up-order": ("Court ordered the company to be wound up",),
    r"liquidation-(compulsory|voluntary)-appointment-(of-)?liquidator": ("Liquidator appointed",),
    r"liquidation-voluntary-declaration-of-solvency": ("Directors declared the company solvent",),
    r"liquidation-in-administration-appointment-of-administrator": ("Administrator appointed",),
    r"liquidation-in-administration-progress-report": ("Administrator’s progress report",),
    r"liquidation-in-administration-proposals": ("Administrator’s proposals",),
    r"liquidation-voluntary-statement-of-receipts": ("Liquidator’s progress report",),
    r"liquidation-.*return-(of-)?final-meeting": ("Liquidator’s final report",),
    r"liquidation-receiver-appointment-of-receiver": ("Receiver appointed",),
    r"administrative-restoration": ("Applied to be restored to the register",),
    r"order-of-court-restoration": ("Restored to the register by a court",),
    r"auditors-resignation": ("Auditor resigned",),
    r"statement-of-companys-objects": ("Statement of the company’s purposes",),
    r"change-of-name-notice": ("Notice of a change of name",),
    r"change-of-name-overseas": ("Company name changed",),
    r"change-sail-address": ("Address for inspecting its records changed",),
    r"move-registers-to-sail": ("Records moved to their inspection address",),
    r"capital-statement-capital": ("Statement of share capital",),
    r"capital-name-of-class-of-shares": ("Share class named or renamed",),
    r"capital-alter-shares": ("Share structure changed",),
    r"default-companies-house-service-address-applied": (
        "A person’s address replaced with the registrar’s default address",
    ),
    r"register-overseas-company": ("Registered as an overseas company",),
    r"change-company-details-by-uk-establishment": ("Overseas company’s details changed",),
    r"appointment-at-registration-of-person-authorised-to-represent": (
        "Representative appointed at registration",
    ),
}

# The register files every insolvency procedure under "liquidation-".
PROCEDURE_PREFIXES = {
    "liquidation-in-administration-": "Administration",
    "liquidation-voluntary-arrangement-": "Voluntary arrangement",
    "liquidation-cva-": "Voluntary arrangement",
    "liquidation-voluntary-": "Voluntary liquidation",
    "liquidation-compulsory-": "Compulsory liquidation",
    "liquidation-receiver-": "Receivership",
    "liquidation-moratorium-": "Moratorium",
    "liquidation-administration-": "Administration",
    "liquidation-all-": "Insolvency",
    "liquidation-": "Insolvency",
    "mortgage-charge-": "Charge",
    "mortgage-": "Charge",
    "capital-": "Shares",
    "resolution-": "Resolution",
}

# Forms from before October 2009, which the register may list with no text.
LEGACY_FORMS = {
    "287": "Registered office moved",
    "288a": "Officer appointed",
    "288b": "Officer resigned",
    "288c": "An officer’s details changed",
    "363a": "Annual return",
    "363s": "Annual return",
    "395": "Charge registered",
}

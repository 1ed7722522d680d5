from typing import Literal

FilingCategory = Literal[
    "accounts", "officers", "charges", "address", "confirmation", "control", "shares", "insolvency"
]

# The register categories that each filter covers.
REGISTER_CATEGORIES: dict[FilingCategory, str] = {
    "accounts": "accounts",
    "officers": "officers",
    "charges": "mortgage",
    "address": "address",
    "confirmation": "confirmation-statement,annual-return",
    "control": "persons-with-significant-control",
    "shares": "capital",
    "insolvency": "insolvency,liquidation,gazette,dissolution",
}

import pytest

from duly.register.control_text import describe_nature_of_control
from duly.register.filing_text import describe_filing, describe_filing_details, is_serious_filing
from duly.register.formatting import format_address, format_person_name
from duly.register.parsers.control import read_uk_company_number
from duly.register.records import Status
from duly.register.sic_codes import get_sic_title, get_sic_titles
from duly.register.statuses import STRIKE_OFF_DETAIL, describe_status, is_serious_status


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("NAIR, Priya", "Priya Nair"),
        ("Priya NAIR", "Priya Nair"),
        ("O'BRIEN-SMYTHE, Seán Paul", "Seán Paul O'Brien-Smythe"),
        ("MCALLISTER, Fiona, Dr", "Dr Fiona McAllister"),
        ("MÜLLER III, Hans", "Hans Müller III"),
        ("de la Tour, Anne", "Anne de la Tour"),
    ],
)
def test_person_name_reads_forenames_first(name, expected):
    assert format_person_name(name) == expected


@pytest.mark.parametrize(
    ("address", "expected"),
    [
        ({}, ""),
        ({"premises": "14a", "address_line_1": "Mill Lane"}, "14a Mill Lane"),
        ({"premises": "Oak House", "address_line_1": "Mill Lane"}, "Oak House, Mill Lane"),
        ({"po_box": "12", "locality": "Leeds", "region": "Leeds"}, "PO Box 12, Leeds"),
    ],
)
def test_address_is_one_line(address, expected):
    assert format_address(address) == expected


@pytest.mark.parametrize(
    ("status_key", "detail_key", "expected"),
    [
        ("active", "", Status("active", "Active", "success")),
        ("active", STRIKE_OFF_DETAIL, Status(STRIKE_OFF_DETAIL, "Strike-off proposed", "warning")),
        ("liquidation", STRIKE_OFF_DETAIL, Status("liquidation", "Liquidation", "error")),
        ("dissolved", STRIKE_OFF_DETAIL, Status("dissolved", "Dissolved", "neutral")),
        ("", "", Status("unknown", "No status given", "neutral")),
        ("newly-invented", "", Status("newly-invented", "Newly invented", "neutral")),
    ],
)
def test_status_badge(status_key, detail_key, expected):
    assert describe_status(status_key, detail_key) == expected


@pytest.mark.parametrize(
    ("status_key", "detail_key", "expected"),
    [
        ("active", "", False),
        ("active", STRIKE_OFF_DETAIL, True),
        ("administration", "", True),
        ("dissolved", "", True),
    ],
)
def test_serious_status(status_key, detail_key, expected):
    assert is_serious_status(status_key, detail_key) is expected


@pytest.mark.parametrize(
    ("key", "values", "expected"),
    [
        (
            "appoint-person-director-company-with-name-date",
            {"officer_name": "Tom ASHBY"},
            "Tom Ashby appointed as a director",
        ),
        ("appoint-person-director-company-with-name-date", {}, "New director appointed"),
        (
            "termination-secretary-company-with-name",
            {"officer_name": "{role} <B>OAK</B> & ASH"},
            "{role} <B>OAK</B> & ASH resigned as secretary",
        ),
        (
            "accounts-with-accounts-type-small",
            {"made_up_date": "2025-02-28"},
            "Small company accounts to 28 Feb 2025",
        ),
        ("legacy", {"description": "Shares issued\\100 at £1"}, "Shares issued, 100 at £1"),
        (
            "legacy",
            {"description": "Office changed from\\1 Mill Lane\\Leeds"},
            "Office changed from 1 Mill Lane, Leeds",
        ),
        ("legacy", None, "Filing"),
        ("register-overseas-company", {}, "Registered as an overseas company"),
        (
            "accounts-with-accounts-type-audit-exemption-subsiduary",
            {},
            "Unaudited subsidiary accounts",
        ),
        ("liquidation-voluntary-new-step-with-date", {}, "Voluntary liquidation: New step"),
    ],
)
def test_filing_description(key, values, expected):
    assert describe_filing({"description": key, "description_values": values}) == expected


@pytest.mark.parametrize(("form", "expected"), [("288b", "Officer resigned"), ("169", "Form 169")])
def test_old_filing_without_text_is_described_by_its_form(form, expected):
    assert describe_filing({"description": "legacy", "type": form}) == expected


def test_filing_details_list_capital_resolutions_and_annotations():
    filing = {
        "description_values": {"capital": [{"currency": "GBP", "figure": "1,000"}]},
        "resolutions": [{"description": "resolution-change-of-name"}],
        "annotations": [{"annotation": "A page is missing."}],
    }

    assert describe_filing_details(filing) == [
        "Share capital: GBP 1,000",
        "Resolution: Change of name",
        "Registrar’s note: A page is missing.",
    ]


@pytest.mark.parametrize(
    ("key", "expected"),
    [
        ("gazette-notice-compulsory", True),
        ("liquidation-compulsory-winding-up-order", True),
        ("gazette-filings-brought-up-to-date", False),
        ("confirmation-statement-with-updates", False),
    ],
)
def test_serious_filing(key, expected):
    assert is_serious_filing({"description": key}) is expected


@pytest.mark.parametrize(
    ("key", "expected"),
    [
        ("ownership-of-shares-75-to-100-percent", "Owns 75% or more of the shares"),
        (
            "voting-rights-more-than-25-percent-as-trust-registered-overseas-entity",
            "Holds over 25% of the votes, through a trust",
        ),
    ],
)
def test_nature_of_control(key, expected):
    assert describe_nature_of_control(key) == expected


@pytest.mark.parametrize(
    ("country", "number", "expected"),
    [
        ("England And Wales", "431207", "00431207"),
        ("Scotland", "Sc095000", "SC095000"),
        ("Scotland", "95000", "SC095000"),
        ("United Kingdom (Scotland)", "95000", "SC095000"),
        ("Jersey", "431207", None),
        ("Jersey, UK", "431207", None),
        ("New South Wales", "431207", None),
        ("England", "n/a", None),
        (None, "431207", None),
    ],
)
def test_only_a_uk_corporate_owner_has_a_company_number(country, number, expected):
    identification = {"country_registered": country, "registration_number": number}

    assert read_uk_company_number(identification) == expected


@pytest.mark.parametrize(
    ("country", "register_name"),
    [
        ("England", "Charity Commission"),
        ("United Kingdom", "Fca Mutuals Public Register"),
        (None, "Companies House Gibraltar"),
    ],
)
def test_number_from_another_register_is_not_a_company_number(country, register_name):
    identification = {
        "country_registered": country,
        "place_registered": register_name,
        "registration_number": "1089464",
    }

    assert read_uk_company_number(identification) is None


def test_sic_list_has_the_731_current_codes():
    assert len(get_sic_titles()) == 731


@pytest.mark.parametrize(
    ("code", "expected"), [("43320", "Joinery installation"), ("00000", None), ("43", None)]
)
def test_sic_title(code, expected):
    assert get_sic_title(code) == expected

"""Every key that the register publishes has readable wording."""

import re

import pytest

from duly.register import labels
from duly.register.control_text import describe_control_statement, describe_nature_of_control
from duly.register.filing_text import describe_filing
from duly.register.sic_codes import get_sic_title
from duly.register.statuses import describe_status
from tests.register.assertions import assert_readable
from tests.register.recordings import load_enumeration, requires_recordings

pytestmark = requires_recordings

DESCRIBERS = {
    "company_status": lambda key: describe_status(key).label,
    "company_status_detail": lambda key: describe_status("active", key).label,
    "company_type": lambda key: labels.describe_term(key, labels.COMPANY_TYPES).label,
    "officer_role": lambda key: labels.describe_term(key, labels.OFFICER_ROLES).label,
    "account_type": lambda key: labels.describe_term(key, labels.ACCOUNT_TYPES).label,
    "insolvency_case_type": lambda key: labels.describe_case_type(key).label,
    "insolvency_case_date_type": labels.describe_case_date,
}


@pytest.mark.parametrize("enumeration", DESCRIBERS)
def test_every_constant_is_readable(enumeration):
    for key in load_enumeration("constants")[enumeration]:
        assert_readable(DESCRIBERS[enumeration](key))


def test_every_sic_code_has_a_title():
    codes = load_enumeration("constants")["sic_descriptions"]

    assert [code for code in codes if not get_sic_title(code)] == []


def test_every_nature_of_control_is_readable():
    for key in load_enumeration("psc_descriptions")["description"]:
        assert_readable(describe_nature_of_control(key))


def test_every_control_statement_is_readable():
    for key in load_enumeration("psc_descriptions")["statement_description"]:
        assert_readable(describe_control_statement(key))


def test_every_filing_description_is_readable_without_values():
    for key in load_enumeration("filing_history_descriptions")["description"]:
        assert_readable(describe_filing({"description": key}))


def test_every_filing_description_is_readable_with_its_values():
    for key, template in load_enumeration("filing_history_descriptions")["description"].items():
        names = re.findall(r"\{(.+?)\}", template or "")
        values = {name: "2024-07-01" if name.endswith("date") else "Oak" for name in names}

        text = describe_filing({"description": key, "description_values": values})

        assert_readable(text)
        assert "2024-07-01" not in text

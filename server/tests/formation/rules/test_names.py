import pytest

from duly.formation.rules.names import (
    check_name_requirements,
    get_name_error,
)


@pytest.mark.parametrize(
    "name",
    [
        "Acme Ltd",
        "acme limited",
        "Acme Ltd.",
        "  Acme\u00a0 Ltd ",
        "Tŷ Gwyn & O’Brien (2027) Ltd",
        "Cafe\u0301 Ltd",
        "Smith – Jones Ltd",
        "100% Cotton Ltd",
        "LP Records Ltd",
        "Cicada Ltd",
        "A" * 156 + " Ltd",
    ],
)
def test_get_name_error_accepts_valid_name(name):
    assert get_name_error(name) is None


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        (" ", "Enter a company name."),
        ("Acme", "The name must end in Limited or Ltd."),
        ("AcmeLtd", "The name must end in Limited or Ltd."),
        ("Acme Unlimited", "The name must end in Limited or Ltd."),
        ("Acme Cyf", "The name must end in Limited or Ltd."),
        ("Ltd", "Add a name before Limited or Ltd."),
        ("!!! Ltd", "Add a name before Limited or Ltd."),
        ("A" * 157 + " Ltd", "The name has 161 characters. The limit is 160."),
        ("Acme_Tools Ltd", "A company name can't include “_”."),
        ("Acme 🚀 Ltd", "A company name can't include “🚀”."),
        ("A B + C Ltd", "“+” can't be one of the first three characters."),
        ("Acme plc Ltd", "“PLC” is for another type of organisation. Leave it out."),
        ("Acme LLP Ltd", "“LLP” is for another type of organisation. Leave it out."),
    ],
)
def test_get_name_error_names_the_cause(name, expected):
    assert get_name_error(name) == expected


def test_check_name_requirements_reports_each_failure():
    failed_codes = [result.code for result in check_name_requirements("Acme_") if result.error]
    assert failed_codes == ["ending", "characters"]

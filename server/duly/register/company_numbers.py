import re

from duly.register.errors import CompanyNotFoundError

NUMBER_LENGTH = 8
REGISTER_PREFIXES = (
    "AC|BR|CE|CS|EN|ES|FC|FE|GE|GN|GS|IC|IP|LP|NA|NC|NF|NI|NL|NO|NP|NR|NV|NZ"
    "|OC|OE|PC|RC|RS|SA|SC|SE|SF|SG|SI|SL|SO|SP|SR|SZ|ZC"
)
PADDABLE_NUMBER = re.compile(rf"([0-9]{{1,8}})|({REGISTER_PREFIXES})([0-9]{{4,5}})")
PREFIXED_NUMBER = re.compile(r"[A-Z]{2}[0-9]{6}|R[0-9]{7}")
# Societies and some partnerships have further letters (IP20417R). Requiring two consecutive
# digits keeps words such as SCAFFOLD out.
LETTERED_NUMBER = re.compile(rf"(?:{REGISTER_PREFIXES})(?=.*[0-9]{{2}})[A-Z0-9]{{6}}")


def normalize_company_number(text: str) -> str | None:
    """Return `text` as an 8-character company number, or None if it does not have that form."""
    candidate = "".join(text.split()).upper()
    if match := PADDABLE_NUMBER.fullmatch(candidate):
        prefix = match[2] or ""
        return prefix + (match[1] or match[3]).zfill(NUMBER_LENGTH - len(prefix))
    if PREFIXED_NUMBER.fullmatch(candidate) or LETTERED_NUMBER.fullmatch(candidate):
        return candidate
    return None


def parse_company_number(text: str) -> str:
    """Return `text` as a company number, or raise `CompanyNotFoundError`."""
    number = normalize_company_number(text)
    if number is None:
        raise CompanyNotFoundError("text does not have the form of a company number")
    return number

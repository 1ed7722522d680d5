"""The legal "same as" comparison of company names. Paragraphs are of SI 2015/17 Schedule 3."""

import re
from itertools import islice, product

from duly.formation.rules.text import collapse_whitespace, fold_text

# Paragraph 3.
LEGAL_ENDINGS = (
    "LIMITED",
    "UNLIMITED",
    "PUBLIC LIMITED COMPANY",
    "COMMUNITY INTEREST COMPANY",
    "COMMUNITY INTEREST PUBLIC LIMITED COMPANY",
    "COMMUNITY INTEREST PLC",
    "LIMITED PARTNERSHIP",
    "LIMITED LIABILITY PARTNERSHIP",
    "CHARITABLE INCORPORATED ORGANISATION",
    "RIGHT TO MANAGE",
    "RIGHT TO ENFRANCHISEMENT",
    "PROTECTED CELL COMPANY",
    "PCC LIMITED",
    "PCC LTD",
    "CO-OPERATIVE SOCIETY",
    "COMMUNITY BENEFIT SOCIETY",
    "INDUSTRIAL AND PROVIDENT SOCIETY",
    "INVESTMENT COMPANY WITH VARIABLE CAPITAL",
    "OPEN-ENDED INVESTMENT COMPANY",
    "EUROPEAN ECONOMIC INTEREST GROUPING",
    "UK ECONOMIC INTEREST GROUPING",
    "CYFYNGEDIG",
    "ANGHYFYNGEDIG",
    "CWMNI CYFYNGEDIG CYHOEDDUS",
    "CWMNI BUDDIANT CYMUNEDOL",
    "PARTNERIAETH CYFYNGEDIG",
    "PARTNERIAETH ATEBOLRWYDD CYFYNGEDIG",
    "SEFYDLIAD ELUSENNOL CORFFOREDIG",
)
ABBREVIATED_ENDINGS = "LTD|PLC|CIC|LP|LLP|CIO|RTM|RTE|CYF|CCC|CBC|PC|PAC|SEC"
DOTTED_ENDINGS = [r"\.?".join(ending) for ending in ABBREVIATED_ENDINGS.split("|")]
ENDING_PATTERN = re.compile(rf" (?:{'|'.join([*LEGAL_ENDINGS, *DOTTED_ENDINGS])})\.?$")

# Paragraph 4.
EQUIVALENT_WORD_GROUPS = (
    ("&", "AND"),
    ("+", "PLUS"),
    ("0", "ZERO", "O"),
    ("1", "ONE"),
    ("2", "TWO", "TO", "TOO"),
    ("3", "THREE"),
    ("4", "FOUR", "FOR"),
    ("5", "FIVE"),
    ("6", "SIX"),
    ("7", "SEVEN"),
    ("8", "EIGHT"),
    ("9", "NINE"),
    ("£", "POUND"),
    ("€", "EURO"),
    ("$", "DOLLAR"),
    ("¥", "YEN"),
    ("%", "PER CENT", "PERCENT", "PER CENTUM", "PERCENTUM"),
    ("@", "AT"),
)
EQUIVALENT_WORDS = {word: group for group in EQUIVALENT_WORD_GROUPS for word in group}
WORD_PATTERN = re.compile(r"PER CENT(?:UM)?(?= |$)|\S+")
MAX_SPELLING_COUNT = 256

# Paragraph 5. Longer expressions, such as CO.UK and ORG UK, are sequences of these.
DISREGARDED_SUFFIXES = (
    "(?:& |AND )?(?:CO|COMPANY)|(?:& |A'R )?CWMNI|BIZ|COM|EU|GB|GREAT BRITAIN|NET|NI"
    "|NORTHERN IRELAND|ORG|UK|UNITED KINGDOM|WALES|CYM|CYMRU|DU|PF|PRYDAIN FAWR|Y DEYRNAS UNEDIG"
)
SUFFIX_PATTERN = re.compile(rf"(?:[ .@][(\[{{<]?(?:{DISREGARDED_SUFFIXES})[.,]?[)\]}}>]?)+$")

PUNCTUATION_PATTERN = re.compile(r"[^A-Z0-9 &@£$€¥%+]")  # Paragraph 6.
COMPARED_LENGTH = 60  # Paragraph 8.
PREFIX_PATTERN = re.compile(r"^(?:@ ?|THE |WWW ?)+")  # Paragraph 9.


def build_spellings(stem: str) -> set[str]:
    """Return `stem` as written, and up to `MAX_SPELLING_COUNT` of its paragraph 4 spellings.

    The first spelling uses each group's first member, so two names that differ only in
    equivalent words share it however many such words they have.
    """
    alternatives = [EQUIVALENT_WORDS.get(word, (word,)) for word in WORD_PATTERN.findall(stem)]
    spellings = islice(product(*alternatives), MAX_SPELLING_COUNT)
    return {stem, *(" ".join(words) for words in spellings)}


def build_key(spelling: str) -> str:
    """Apply paragraphs 5 to 10, in that order."""
    key = SUFFIX_PATTERN.sub("", spelling)
    key = collapse_whitespace(PUNCTUATION_PATTERN.sub("", key))
    key = key.removesuffix("S")[:COMPARED_LENGTH]
    return PREFIX_PATTERN.sub("", key).replace(" ", "")


def build_name_keys(name: str) -> set[str]:
    """Return the comparison keys of `name`. Two names are the same if they share a key.

    One key would not do: ONE STOP is the same as both ONESTOP and 1STOP, which differ.
    """
    stem = ENDING_PATTERN.sub("", fold_text(name))
    return {build_key(spelling) for spelling in build_spellings(stem)}


def is_same_name(first_name: str, second_name: str) -> bool:
    return not build_name_keys(first_name).isdisjoint(build_name_keys(second_name))

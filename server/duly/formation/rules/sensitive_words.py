"""Words that need approval in a company name (SI 2014/3140)."""

import re
from functools import cache

from duly.formation.rules.data_files import read_data_lines
from duly.formation.rules.text import fold_text

WORD_SEPARATOR = r"[ -]?"


def build_word_pattern(expression: str) -> re.Pattern[str]:
    """Match `expression` as whole words, singular or plural, however it is hyphenated."""
    singular = WORD_SEPARATOR.join(re.split(r"[ -]", fold_text(expression)))
    plural = re.sub(r"Y$", "IE", singular) + "E?S"
    return re.compile(rf"\b(?:{singular}|{plural})\b")


@cache
def load_word_patterns() -> dict[str, re.Pattern[str]]:
    return {line: build_word_pattern(line) for line in read_data_lines("sensitive_words.txt")}


def find_sensitive_words(name: str) -> list[str]:
    folded_name = fold_text(name)
    return [word for word, pattern in load_word_patterns().items() if pattern.search(folded_name)]

"""Search of SIC codes by number, official title or everyday words."""

import re
from dataclasses import dataclass
from difflib import get_close_matches
from functools import cache

from duly.formation.rules.data_files import read_data_lines
from duly.formation.rules.text import fold_text
from duly.register.sic_codes import get_sic_titles

MAX_RESULT_COUNT = 30
MAX_WORD_COUNT = 16
# Offered before anything is typed: the first lines of the keyword file.
SUGGESTION_COUNT = 8
STOP_WORDS = frozenset(
    {"A", "AM", "AN", "AND", "FOR", "I", "IN", "MY", "OF", "ON", "OR", "THE", "TO", "WE", "WITH"}
    # These could describe any trade.
    | {"BUSINESS", "COMPANY", "FIRM", "FREELANCE", "MAKE", "MAKER", "MAKING", "RUN", "SMALL"}
)
SILENT_E_PATTERN = re.compile(r"(\w[AEIOU][^AEIOUSWXY])(?:ING|ERS?|ES?)")
SUFFIX_PATTERN = re.compile(r"(?<=\w{3})(?:ING|ERS?|IES|ES|[EY]|(?<!S)S)$")
MIN_SPELLING_SIMILARITY = 0.8
PHRASE_SCORE = 6
KEYWORD_SCORE = 4
TITLE_SCORE = 3
PREFIX_SCORE = 1

Stems = tuple[str, ...]


@dataclass(frozen=True)
class SicCode:
    code: str
    title: str


@dataclass(frozen=True)
class IndexEntry:
    sic_code: SicCode
    title_stems: frozenset[str]
    keyword_stems: frozenset[str]
    keyword_phrases: frozenset[Stems]
    words: frozenset[str]


def split_words(text: str) -> list[str]:
    return [word for word in re.findall(r"\w+", fold_text(text)) if word not in STOP_WORDS]


def stem_word(word: str) -> str:
    """Reduce PLUMBER, PLUMBERS and PLUMBING to PLUMB, and CARER to CARE rather than CAR."""
    if match := SILENT_E_PATTERN.fullmatch(word):
        return f"{match[1]}E"
    return SUFFIX_PATTERN.sub("", word)


def split_stems(text: str) -> Stems:
    return tuple(stem_word(word) for word in split_words(text))


@cache
def build_index() -> list[IndexEntry]:
    """Return an entry for each code: those of the keyword file in its order, then the rest."""
    titles = get_sic_titles()
    keywords = dict(line.split("\t") for line in read_data_lines("sic_keywords.tsv"))
    keywords |= {code: "" for code in sorted(titles) if code not in keywords}
    return [
        IndexEntry(
            sic_code=SicCode(code, titles[code]),
            title_stems=frozenset(split_stems(titles[code])),
            keyword_stems=frozenset(split_stems(phrases)),
            keyword_phrases=frozenset(split_stems(phrase) for phrase in phrases.split(",")),
            words=frozenset(split_words(f"{code} {titles[code]} {phrases}")),
        )
        for code, phrases in keywords.items()
    ]


def score_word(entry: IndexEntry, word: str) -> int:
    stem = stem_word(word)
    if stem in entry.keyword_stems:
        return KEYWORD_SCORE
    if stem in entry.title_stems:
        return TITLE_SCORE
    return PREFIX_SCORE if any(candidate.startswith(word) for candidate in entry.words) else 0


def score_entry(entry: IndexEntry, words: list[str]) -> tuple[int, int]:
    """Return how many of `words` match `entry`, and how closely."""
    scores = [score for word in words if (score := score_word(entry, word))]
    stems = tuple(stem_word(word) for word in words)
    is_phrase = stems in entry.keyword_phrases or set(stems) == entry.title_stems
    return len(scores), sum(scores) + (PHRASE_SCORE if is_phrase else 0)


def find_matches(words: list[str]) -> list[SicCode]:
    """Return the codes that match the most of `words`, closest first."""
    scores = {entry.sic_code: score_entry(entry, words) for entry in build_index()}
    required_count = max(1, *(match_count for match_count, _ in scores.values()))
    matches = [code for code, (match_count, _) in scores.items() if match_count == required_count]
    return sorted(matches, key=scores.__getitem__, reverse=True)[:MAX_RESULT_COUNT]


def correct_spelling(words: list[str]) -> list[str]:
    """Return the indexed word that is closest to each of `words`, where one is close enough."""
    vocabulary = {word for entry in build_index() for word in entry.words if word.isalpha()}
    return [
        match
        for word in words
        for match in get_close_matches(word, vocabulary, n=1, cutoff=MIN_SPELLING_SIMILARITY)
    ]


def search_sic_codes(query: str) -> list[SicCode]:
    # Statistical tables print 62012 as 62.01/2.
    words = split_words(re.sub(r"(?<=\d)[./ ](?=\d)", "", query))[:MAX_WORD_COUNT]
    if not words:
        return [entry.sic_code for entry in build_index()[:SUGGESTION_COUNT]]
    return find_matches(words) or find_matches(correct_spelling(words))


def get_sic_code(code: str) -> SicCode | None:
    title = get_sic_titles().get(code)
    return SicCode(code, title) if title else None

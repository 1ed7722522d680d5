import unicodedata

# Letters that Unicode decomposition does not reduce to A-Z.
UNDECOMPOSED_LETTERS = str.maketrans(
    {"Æ": "AE", "Œ": "OE", "Ø": "O", "Ð": "D", "Đ": "D", "Þ": "D"}
    | {"Ħ": "H", "Ŀ": "L", "Ł": "L", "Ŋ": "N", "Ŧ": "T", "’": "'", "‘": "'"}
)
# Phone keyboards and word processors substitute these for the hyphen.
DASHES = str.maketrans(dict.fromkeys("‐‑–—", "-"))


def collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


def normalize_text(text: str) -> str:
    """Return `text` as it would be filed: composed accents, plain hyphens, single spaces."""
    visible = "".join(char for char in text if unicodedata.category(char) != "Cf")
    return collapse_whitespace(unicodedata.normalize("NFC", visible).translate(DASHES))


def fold_text(text: str) -> str:
    """Return `text` in upper case with plain letters, straight apostrophes and single spaces."""
    decomposed = unicodedata.normalize("NFD", text.upper())
    unaccented = "".join(char for char in decomposed if not unicodedata.combining(char))
    return collapse_whitespace(unaccented.translate(UNDECOMPOSED_LETTERS))

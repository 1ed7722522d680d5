import re

# A placeholder, bold markup, a legacy separator, a raw key or Python's None.
UNREADABLE_TEXT = re.compile(r"[{}\\]|\*\*|\b[a-z]+(-[a-z]+){3}\b|\bNone\b| {2}")


def assert_readable(text):
    assert text == text.strip()
    assert text
    assert not text[0].islower(), text
    assert not UNREADABLE_TEXT.search(text), text

"""Measures and joins caption text."""

import re
import unicodedata
from collections.abc import Iterable

from couplet.languages import get_base_language

UNSPACED_LANGUAGES = {"ja", "zh", "th"}
ATTACHED_PREFIX = re.compile(r"[,.;:!?…%)،؟]|['’-]\w")
CLOSING_MARKS = "\"'”’»)」』） "
SENTENCE_END_MARKS = tuple(".!?…。！？؟।")
ABBREVIATION = re.compile(r"(?:^|\s)(?:Mrs?|Ms|Dr|Dra|Sr|Sra|Srta|St|Prof|Mme|Sig|vs|[A-HJ-Z]|\w\.\w)\.$")


def measure_width(text: str) -> int:
    """Return the width of `text` in Latin letters: 2 for a wide character and 0 for a combining mark."""
    if text.isascii():
        return len(text)
    return sum(
        2
        if unicodedata.east_asian_width(character) in {"W", "F"}
        else unicodedata.category(character) != "Mn"
        for character in text
    )


def get_separator(previous_text: str, next_text: str, lang: str) -> str:
    """Return what stands between two consecutive parts of a sentence in `lang`."""
    if not previous_text or ATTACHED_PREFIX.match(next_text):
        return ""
    if get_base_language(lang) not in UNSPACED_LANGUAGES:
        return " "
    neighbors = previous_text[-1] + next_text[:1]
    return " " if neighbors.isascii() and neighbors.isalnum() else ""


def join_texts(texts: Iterable[str], lang: str) -> str:
    joined_text = ""
    for text in texts:
        joined_text += get_separator(joined_text, text, lang) + text
    return joined_text


def has_sentence_end(text: str) -> bool:
    """Return whether `text` ends with the punctuation that ends a sentence."""
    text = text.rstrip(CLOSING_MARKS)
    return text.endswith(SENTENCE_END_MARKS) and not ABBREVIATION.search(text)


def extract_letters(text: str) -> str:
    """Return `text` without case, spaces or punctuation, for comparing two spellings of one line."""
    return re.sub(r"\W+", "", text.casefold())

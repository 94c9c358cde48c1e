"""Folds titles and queries to the form in which they are compared."""

import re
import unicodedata

# Latin, Greek and Cyrillic accents, Arabic vowel marks, hamza and tatweel. Other combining marks stay,
# because they distinguish words in Japanese and Thai.
IGNORED_MARKS = re.compile("[\u0300-\u036f\u064b-\u0655\u0670\u0640]")
LETTER_REPLACEMENTS = str.maketrans({"ı": "i", "ł": "l", "ø": "o", "œ": "oe", "æ": "ae", "’": "'"})


def fold_text(text: str) -> str:
    """Return `text` without case, accents, width variants or repeated spaces."""
    decomposed_text = unicodedata.normalize("NFKD", text).casefold()
    folded_text = unicodedata.normalize("NFC", IGNORED_MARKS.sub("", decomposed_text))
    return " ".join(folded_text.translate(LETTER_REPLACEMENTS).split())

"""Gives an end to the words of an automatic caption, for which files state only a start."""

from collections.abc import Sequence

from couplet.subtitles.captions import Caption
from couplet.subtitles.text import measure_width

WORD_BASE_DURATION_MS = 500
DURATION_PER_LETTER_MS = 70


def estimate_duration_ms(text: str) -> int:
    """Return a generous estimate of the time that it takes to say `text`."""
    return WORD_BASE_DURATION_MS + DURATION_PER_LETTER_MS * measure_width(text)


def build_word_captions(words: Sequence[tuple[int, str]]) -> list[Caption]:
    """Convert `(start_ms, text)` pairs. Cleaning later ends each caption where the next one starts."""
    return [Caption(start_ms, start_ms + estimate_duration_ms(text), text) for start_ms, text in words]

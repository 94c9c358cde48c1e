"""Cuts a run of captions into timed words, between which a cue can end."""

import re
import unicodedata
from bisect import bisect_right
from collections.abc import Iterator, Sequence
from itertools import accumulate, pairwise

from couplet.linguistics.languages import TargetLanguage
from couplet.linguistics.tokenization import tokenize_text
from couplet.subtitles.captions import Caption
from couplet.subtitles.text import get_separator

SEGMENTED_LANGUAGES: dict[str, TargetLanguage] = {
    "ja": "ja",
    "th": "th",
    "zh": "zh",
    "zh-Hans": "zh",
    "zh-Hant": "zh",
}
# French writes a space before some punctuation, which must stay with the previous word.
SPACED_WORD_START = re.compile(r"(?<=[^«] )(?![!?;:»])")


def split_into_words(captions: Sequence[Caption], lang: str) -> list[Caption]:
    """Return words whose texts concatenate to the whole text, each with its trailing punctuation and space.

    Word boundaries come from the joined text, because a recognizer can end a caption inside a word. Times
    inside a caption are interpolated by character.
    """
    separators = [get_separator(left.text, right.text, lang) for left, right in pairwise(captions)]
    parts = [caption.text + separator for caption, separator in zip(captions, [*separators, ""], strict=True)]
    text = "".join(parts)
    part_offsets = list(accumulate(map(len, parts), initial=0))

    def interpolate_time(character_offset: int, offset: int) -> int:
        index = bisect_right(part_offsets, character_offset) - 1
        caption = captions[index]
        share = (offset - part_offsets[index]) / len(parts[index])
        return caption.start_ms + round(share * (caption.end_ms - caption.start_ms))

    boundaries = sorted({0, *find_word_starts(text, lang), len(text)})
    return [
        Caption(interpolate_time(start, start), interpolate_time(end - 1, end), text[start:end])
        for start, end in pairwise(boundaries)
    ]


def find_word_starts(text: str, lang: str) -> Iterator[int]:
    yield from (match.start() for match in SPACED_WORD_START.finditer(text))
    if lang not in SEGMENTED_LANGUAGES:
        return
    search_offset = 0
    for token in tokenize_text(text, SEGMENTED_LANGUAGES[lang]):
        start = text.find(token.text, search_offset)
        if start < 0:
            continue
        search_offset = start + len(token.text)
        if start > 0 and token.pos != "particle":
            follows_opening_mark = unicodedata.category(text[start - 1]) in {"Ps", "Pi"}
            yield start - 1 if follows_opening_mark else start

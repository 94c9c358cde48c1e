"""Regroups automatic captions into sentences, and splits any cue that would not fit the line area."""

import re
from collections.abc import Callable, Iterator, Sequence
from itertools import accumulate

from couplet.linguistics.normalization import normalize_text
from couplet.subtitles.captions import Caption
from couplet.subtitles.text import has_sentence_end, measure_width
from couplet.subtitles.words import split_into_words

MAX_CUE_WIDTH = 84
MAX_MANUAL_CUE_WIDTH = 160
MAX_CUE_DURATION_MS = 12_000
SENTENCE_PAUSE_MS = 800

CLAUSE_END_MARKS = tuple(",;:、，；：،")
# Scores of a split point, in milliseconds of pause that they are worth.
SENTENCE_END_SCORE = 3000
CLAUSE_END_SCORE = 1000
IMBALANCE_PENALTY = 1500

# Automatic Japanese and Korean have almost no punctuation, but their polite verb endings end a sentence.
POLITE_ENDING = re.compile(
    r"(?:ます|ました|ません|ましょう|です|でした|でしょう|ください)[かねよ]*$"
    r"|(?:니다|[어아에예세네해]요|죠) $"
)
# Japanese connectives and endings that continue the sentence after a polite ending.
CONTINUATION = re.compile(r"(?:が|けど|けれども?|から|ので|し|と|って|でした|[かねよ]+)[、。？]?$")


def regroup_captions(captions: Sequence[Caption], lang: str) -> list[Caption]:
    """Return cues that end at a pause or at the end of a sentence, given clean automatic captions."""
    return [
        cue
        for run in split_where(captions, is_long_pause)
        for sentence in split_where(split_into_words(run, lang), is_sentence_boundary)
        for cue in fit_words(sentence)
    ]


def split_long_captions(captions: Sequence[Caption], lang: str) -> list[Caption]:
    """Keep the cues that a person timed, unless one is far too long to show."""
    cues = []
    for caption in captions:
        is_too_long = measure_width(caption.text) > MAX_MANUAL_CUE_WIDTH
        cues += fit_words(split_into_words([caption], lang)) if is_too_long else [caption]
    return cues


def split_where(
    captions: Sequence[Caption], is_boundary: Callable[[Caption, Caption], bool]
) -> Iterator[Sequence[Caption]]:
    first_index = 0
    for index in range(1, len(captions) + 1):
        if index == len(captions) or is_boundary(captions[index - 1], captions[index]):
            yield captions[first_index:index]
            first_index = index


def is_long_pause(caption: Caption, next_caption: Caption) -> bool:
    return next_caption.start_ms - caption.end_ms >= SENTENCE_PAUSE_MS


def is_sentence_boundary(word: Caption, next_word: Caption) -> bool:
    if has_sentence_end(word.text):
        return not next_word.text[0].islower()
    return bool(POLITE_ENDING.search(word.text)) and not CONTINUATION.match(next_word.text)


def fit_words(words: Sequence[Caption]) -> list[Caption]:
    """Join `words` into one cue, or split them at their best point until every part fits."""
    widths = list(accumulate(measure_width(word.text) for word in words))
    start_ms, end_ms = words[0].start_ms, words[-1].end_ms
    if len(words) == 1 or (widths[-1] <= MAX_CUE_WIDTH and end_ms - start_ms <= MAX_CUE_DURATION_MS):
        text = normalize_text("".join(word.text for word in words).strip())
        return [Caption(start_ms, end_ms, text)]

    def score_split(index: int) -> float:
        imbalance = abs(widths[index - 1] / max(widths[-1], 1) - 0.5) * 2
        return score_boundary(words[index - 1], words[index]) - IMBALANCE_PENALTY * imbalance**2

    # The margin keeps single words from being split off, and bounds the depth of the recursion.
    margin = max(len(words) // 5, 1)
    split_index = max(range(margin, len(words) - margin + 1), key=score_split)
    return fit_words(words[:split_index]) + fit_words(words[split_index:])


def score_boundary(word: Caption, next_word: Caption) -> int:
    pause_ms = next_word.start_ms - word.end_ms
    if has_sentence_end(word.text):
        return pause_ms + SENTENCE_END_SCORE
    if word.text.rstrip().endswith(CLAUSE_END_MARKS):
        return pause_ms + CLAUSE_END_SCORE
    # A word that lasts until the next one starts includes the short pause after it.
    return pause_ms + (word.end_ms - word.start_ms) // 2

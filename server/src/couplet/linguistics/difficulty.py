"""A difficulty score from 0 to 100, from speech rate, word rarity and sentence length."""

import math
import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from itertools import pairwise
from statistics import fmean
from typing import NamedTuple

from couplet.linguistics.frequency import get_zipf_frequency
from couplet.linguistics.languages import TargetLanguage
from couplet.linguistics.levels import is_vocabulary
from couplet.linguistics.tokens import Token


@dataclass(frozen=True, slots=True)
class TokenizedCue:
    """A cue, or a paragraph of an untimed text, with its tokens."""

    text: str
    tokens: Sequence[Token]
    start_ms: int | None = None
    end_ms: int | None = None


@dataclass(frozen=True, slots=True)
class _Scale:
    """A logistic curve from a measurement to 0..1, and the `weight` of the result in the score."""

    midpoint: float
    spread: float
    weight: float

    def normalize_value(self, value: float) -> float:
        return 1 / (1 + math.exp((self.midpoint - value) / self.spread))


_WORDS_PER_MINUTE_SCALE = _Scale(midpoint=115, spread=22, weight=0.45)
_WORD_RARITY_SCALE = _Scale(midpoint=0.16, spread=0.08, weight=0.3)
_SENTENCE_LENGTH_SCALE = _Scale(midpoint=12, spread=4.5, weight=0.25)


class _Calibration(NamedTuple):
    """A language's measurements divided by those of English, on translations of the same texts."""

    token_count: float = 1
    rarity: float = 1


# Thai is not calibrated, for lack of parallel text.
_CALIBRATIONS: dict[TargetLanguage, _Calibration] = {
    "ar": _Calibration(token_count=0.8, rarity=1.5),
    "de": _Calibration(token_count=0.95, rarity=1.7),
    "es": _Calibration(token_count=1, rarity=1.1),
    "fr": _Calibration(token_count=1.1, rarity=0.9),
    "it": _Calibration(token_count=0.95, rarity=1.2),
    "ja": _Calibration(token_count=1.15, rarity=1.6),
    "ko": _Calibration(token_count=0.7, rarity=2.4),
    "nl": _Calibration(token_count=1, rarity=1.3),
    "pl": _Calibration(token_count=0.8, rarity=1.65),
    "pt": _Calibration(token_count=0.95, rarity=1.05),
    "ru": _Calibration(token_count=0.8, rarity=1.6),
    "sv": _Calibration(token_count=0.95, rarity=1.25),
    "tr": _Calibration(token_count=0.75, rarity=0.95),
    "zh": _Calibration(token_count=1.1, rarity=1.7),
}

_COMMON_ZIPF_FREQUENCY = 5.0
_MAX_PAUSE_MS = 1000
_MAX_PUNCTUATED_SENTENCE_LENGTH = 60
_SENTENCE_END = re.compile(r"[.!?…؟]+(?![^\s\"'”’»)])|[。！？]+")


def compute_difficulty(cues: Sequence[TokenizedCue], lang: TargetLanguage) -> float | None:
    """Return the difficulty of `cues`, given in order, or None if they hold no vocabulary.

    Every measurement is a mean, so the score does not grow with the number of cues. Without
    timing, the score rests on word rarity and sentence length alone.
    """
    spoken_cues = [cue for cue in cues if cue.tokens]
    lemmas = [token.lemma for cue in spoken_cues for token in cue.tokens if is_vocabulary(token)]
    if not lemmas:
        return None
    calibration = _CALIBRATIONS.get(lang, _Calibration())
    word_count = sum(len(cue.tokens) for cue in spoken_cues) / calibration.token_count
    measurements = [
        (_WORD_RARITY_SCALE, _measure_rarity(lemmas, lang) / calibration.rarity),
        (_SENTENCE_LENGTH_SCALE, word_count / _count_sentences(spoken_cues, word_count)),
    ]
    speaking_time_ms = sum(_get_speaking_times_ms(spoken_cues))
    if speaking_time_ms > 0:
        measurements.append((_WORDS_PER_MINUTE_SCALE, word_count / (speaking_time_ms / 60_000)))
    score = fmean(
        [scale.normalize_value(value) for scale, value in measurements],
        weights=[scale.weight for scale, _ in measurements],
    )
    return round(100 * score, 1)


def _measure_rarity(lemmas: list[str], lang: TargetLanguage) -> float:
    """Return the mean number of Zipf units by which `lemmas` fall short of a common word."""
    rarities = {
        lemma: max(_COMMON_ZIPF_FREQUENCY - get_zipf_frequency(lemma, lang), 0) for lemma in set(lemmas)
    }
    return fmean(rarities[lemma] for lemma in lemmas)


def _count_sentences(cues: list[TokenizedCue], word_count: float) -> int:
    """Count sentences by their punctuation; in unpunctuated captions, each cue counts as one."""
    sentence_count = len(_SENTENCE_END.findall(" ".join(cue.text for cue in cues)))
    if word_count > sentence_count * _MAX_PUNCTUATED_SENTENCE_LENGTH:
        return max(sentence_count, len(cues))
    return sentence_count


def _get_speaking_times_ms(cues: list[TokenizedCue]) -> Iterator[int]:
    """Yield each timed cue's duration plus the pause after it, leaving out long silences."""
    intervals = [
        (cue.start_ms, cue.end_ms) for cue in cues if cue.start_ms is not None and cue.end_ms is not None
    ]
    for (start_ms, end_ms), (next_start_ms, _) in pairwise(intervals):
        yield min(next_start_ms, end_ms + _MAX_PAUSE_MS) - start_ms
    if intervals:
        start_ms, end_ms = intervals[-1]
        yield end_ms - start_ms

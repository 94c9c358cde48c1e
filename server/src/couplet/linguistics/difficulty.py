"""A difficulty score from 0 to 100, from speech rate, word rarity and sentence length."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from itertools import pairwise
from statistics import fmean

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
    """Maps a measurement linearly onto 0 (`easiest`) to 1 (`hardest`), with its `weight`."""

    easiest: float
    hardest: float
    weight: float

    def normalize_value(self, value: float) -> float:
        return min(max((value - self.easiest) / (self.hardest - self.easiest), 0), 1)


_SPEECH_RATE_SCALE = _Scale(easiest=70, hardest=200, weight=0.4)
_WORD_RARITY_SCALE = _Scale(easiest=0.05, hardest=0.55, weight=0.3)
_SENTENCE_LENGTH_SCALE = _Scale(easiest=3, hardest=28, weight=0.3)

# Tokens per English token in translations of the same texts.
_RELATIVE_TOKEN_COUNTS: dict[TargetLanguage, float] = {}
# Word rarity relative to English in translations of the same texts.
_RELATIVE_RARITIES: dict[TargetLanguage, float] = {}

_COMMON_ZIPF_FREQUENCY = 5.0
_MAX_PAUSE_MS = 2000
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
    word_count = sum(len(cue.tokens) for cue in spoken_cues) / _RELATIVE_TOKEN_COUNTS.get(lang, 1)
    measurements = [
        (_WORD_RARITY_SCALE, _measure_rarity(lemmas, lang) / _RELATIVE_RARITIES.get(lang, 1)),
        (_SENTENCE_LENGTH_SCALE, word_count / _count_sentences(spoken_cues, word_count)),
    ]
    if speaking_time_ms := sum(_get_speaking_times_ms(spoken_cues)):
        measurements.append((_SPEECH_RATE_SCALE, word_count / (speaking_time_ms / 60_000)))
    score = fmean(
        [scale.normalize_value(value) for scale, value in measurements],
        weights=[scale.weight for scale, _ in measurements],
    )
    return round(100 * score, 1)


def _measure_rarity(lemmas: list[str], lang: TargetLanguage) -> float:
    """Return the mean number of Zipf units by which `lemmas` fall short of a common word."""
    rarities = {
        lemma: max(_COMMON_ZIPF_FREQUENCY - get_zipf_frequency(lemma, lang), 0)
        for lemma in set(lemmas)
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
        (cue.start_ms, cue.end_ms)
        for cue in cues
        if cue.start_ms is not None and cue.end_ms is not None
    ]
    for (start_ms, end_ms), (next_start_ms, _) in pairwise(intervals):
        yield min(next_start_ms, end_ms + _MAX_PAUSE_MS) - start_ms
    if intervals:
        start_ms, end_ms = intervals[-1]
        yield end_ms - start_ms

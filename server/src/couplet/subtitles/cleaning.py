"""Makes captions single lines of NFC text, in order and without overlap."""

import re
from collections.abc import Iterable
from dataclasses import replace
from itertools import pairwise

from couplet.linguistics.normalization import normalize_text
from couplet.subtitles.captions import Caption, CaptionSet
from couplet.subtitles.word_timing import estimate_duration_ms

SOUND_LABEL = re.compile(r"\[[^\[\]]{0,40}\]|［[^［］]{0,40}］")
SPEAKER_MARK = re.compile(r"(?<!\S)>>+")
# Control characters, surrogates, the zero-width space and the direction marks, embeddings and isolates.
INVISIBLE_CHARACTERS = re.compile(
    "[\0-\x08\x0e-\x1f\x7f\ud800-\udfff\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]"
)
MIN_CUE_DURATION_MS = 300


def clean_captions(caption_set: CaptionSet) -> list[Caption]:
    captions = []
    for caption in sorted(caption_set.captions, key=lambda caption: caption.start_ms):
        if text := clean_text(caption.text, caption_set.is_automatic):
            has_duration = caption.end_ms > caption.start_ms or caption_set.is_automatic
            end_ms = caption.end_ms if has_duration else caption.start_ms + estimate_duration_ms(text)
            captions.append(Caption(caption.start_ms, max(end_ms, caption.start_ms), text))
    return clip_overlaps(captions if caption_set.is_automatic else merge_simultaneous_captions(captions))


def clean_text(text: str, is_automatic: bool) -> str:
    """Sound labels stay in manual captions, whose authors also put speech and signs in brackets."""
    text = SPEAKER_MARK.sub(" ", INVISIBLE_CHARACTERS.sub("", text))
    return normalize_text(" ".join((SOUND_LABEL.sub(" ", text) if is_automatic else text).split()))


def merge_simultaneous_captions(captions: Iterable[Caption]) -> list[Caption]:
    """Merge cues that appear together, as two speakers' do; clipping would leave the first unreadable."""
    merged: list[Caption] = []
    for caption in captions:
        if merged and caption.start_ms < min(merged[-1].start_ms + MIN_CUE_DURATION_MS, merged[-1].end_ms):
            first = merged.pop()
            text = first.text if first.text == caption.text else f"{first.text} {caption.text}"
            merged.append(Caption(first.start_ms, max(first.end_ms, caption.end_ms), text))
        else:
            merged.append(caption)
    return merged


def clip_overlaps(captions: list[Caption]) -> list[Caption]:
    clipped = [
        replace(caption, end_ms=following.start_ms) if caption.end_ms > following.start_ms else caption
        for caption, following in pairwise(captions)
    ]
    return clipped + captions[-1:]

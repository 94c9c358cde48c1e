"""Converts the cue text of WebVTT and SRT files to plain captions."""

import html
import re
from collections.abc import Iterator, Sequence
from dataclasses import replace
from itertools import pairwise

from webvtt.models import Timestamp

from couplet.subtitles.captions import Caption, CaptionSet
from couplet.subtitles.word_timing import build_word_captions

# Only the tags of the two formats are markup. Other angle brackets, as in `a < b`, are text.
TAG = re.compile(
    r"<rt>[^<]*</rt>|</?(?:[bciu]|v|lang|ruby|rt|font|span|em|strong)(?:[. ][^<>]*)?>|\{\\[^{}]*\}",
    re.IGNORECASE,
)
LINE_BREAK_TAG = re.compile(r"<br ?/?>|\\N")
TIME_TAG = re.compile(r"<((?:[0-9]{1,3}:)?[0-5][0-9]:[0-5][0-9]\.[0-9]{3})>")
CHARACTER_REFERENCE = re.compile(r"&#?\w{1,12};")
MAX_ROLLING_GAP_MS = 100
MIN_ROLLING_SHARE = 0.3


def convert_cues(cues: Sequence[Caption]) -> CaptionSet:
    """Remove markup and the lines that rolling captions repeat, and split cues at their time tags."""
    cues = [replace(cue, text=remove_tags(cue.text)) for cue in cues]
    repeated_counts = [0, *(count_repeated_lines(previous, cue) for previous, cue in pairwise(cues))]
    scroll_count = sum(
        0 < repeated_count < len(cue.text.splitlines())
        for cue, repeated_count in zip(cues, repeated_counts, strict=False)
    )
    is_rolling = scroll_count >= MIN_ROLLING_SHARE * len(cues)
    if is_rolling:
        cues = [
            replace(cue, text=" ".join(cue.text.splitlines()[repeated_count:]))
            for cue, repeated_count in zip(cues, repeated_counts, strict=False)
        ]
    has_word_times = any(TIME_TAG.search(cue.text) for cue in cues)
    captions = [
        replace(caption, text=decode_references(caption.text))
        for cue in cues
        for caption in (build_word_captions(list(split_at_time_tags(cue))) if has_word_times else [cue])
        if caption.text.strip()
    ]
    return CaptionSet(captions, is_automatic=is_rolling or has_word_times)


def remove_tags(text: str) -> str:
    lines = TAG.sub("", LINE_BREAK_TAG.sub("\n", text)).splitlines()
    return "\n".join(line.strip() for line in lines if line.strip())


def decode_references(text: str) -> str:
    return CHARACTER_REFERENCE.sub(lambda match: html.unescape(match[0]), text)


def count_repeated_lines(previous_cue: Caption, cue: Caption) -> int:
    """Return how many of the first lines of `cue` are the last lines of `previous_cue`."""
    if cue.start_ms - previous_cue.end_ms > MAX_ROLLING_GAP_MS:
        return 0
    previous_lines = TIME_TAG.sub("", previous_cue.text).splitlines()
    lines = cue.text.splitlines()
    # The last of several lines is always new, even when the speaker repeats the previous one.
    max_count = min(max(len(lines) - 1, 1), len(previous_lines))
    return next((count for count in range(max_count, 0, -1) if previous_lines[-count:] == lines[:count]), 0)


def split_at_time_tags(cue: Caption) -> Iterator[tuple[int, str]]:
    first_text, *parts = TIME_TAG.split(cue.text)
    yield cue.start_ms, first_text
    for timestamp, text in zip(parts[::2], parts[1::2], strict=True):
        yield Timestamp.from_string(timestamp).in_milliseconds(), text

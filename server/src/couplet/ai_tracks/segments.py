"""Turns a recognizer's segments into captions, without the text that it invented."""

import re
from collections.abc import Sequence
from dataclasses import replace
from itertools import pairwise

from couplet.ai_tracks.audio import Audio
from couplet.providers.speech_recognizer import RecognizedSegment, RecognizedWord
from couplet.subtitles.captions import Caption
from couplet.subtitles.text import extract_letters, get_separator

MAX_LOOP_PERIOD = 3
MIN_LOOP_REPETITIONS = 4
MIN_LOOPED_TEXT_LENGTH = 60
LOOPED_TEXT = re.compile(r"(.{1,80}?)\1{4,}")


def convert_segments(segments: Sequence[RecognizedSegment], audio: Audio, lang: str) -> list[Caption]:
    """Return the spoken words with times in the video."""
    captions = []
    for segment in remove_loops(segments):
        audible_range = audio.find_audible_range(segment.start_ms, segment.end_ms)
        if audible_range is None:
            continue
        # A recognizer often stretches a segment over the silence around it.
        first_ms, last_ms = audible_range
        for word in split_segment(segment, lang):
            start_ms = min(max(word.start_ms, first_ms), last_ms - 1)
            end_ms = max(min(word.end_ms, last_ms), start_ms + 1)
            captions.append(Caption(audio.start_ms + start_ms, audio.start_ms + end_ms, word.text))
    return captions


def remove_loops(segments: Sequence[RecognizedSegment]) -> list[RecognizedSegment]:
    """Drop each run that repeats one to MAX_LOOP_PERIOD segments, and each segment that repeats itself."""
    texts = [extract_letters(segment.text) for segment in segments]
    looped_indexes = {
        index
        for index, text in enumerate(texts)
        if any(len(match[0]) >= MIN_LOOPED_TEXT_LENGTH for match in LOOPED_TEXT.finditer(text))
    }
    for period in range(1, MAX_LOOP_PERIOD + 1):
        run_length = period * MIN_LOOP_REPETITIONS
        for start in range(len(texts) - run_length + 1):
            if texts[start : start + run_length] == texts[start : start + period] * MIN_LOOP_REPETITIONS:
                looped_indexes.update(range(start, start + run_length))
    return [segment for index, segment in enumerate(segments) if index not in looped_indexes]


def split_segment(segment: RecognizedSegment, lang: str) -> list[RecognizedWord]:
    """Cut the segment's text where its timed words begin.

    The text comes from the segment, since servers drop punctuation from words or give only parts of words.
    """
    text = segment.text.strip()
    parts: list[RecognizedWord] = []
    part_offsets: list[int] = []
    search_offset = 0
    for word in segment.words:
        spelling = word.text.strip()
        offset = text.find(spelling, search_offset)
        if offset < 0 or not spelling:
            continue
        space_offset = text.rfind(" ", search_offset, offset)
        search_offset = offset + len(spelling)
        cut_offset = offset if space_offset < 0 else space_offset + 1
        # Ingestion joins the parts again, so a cut is made only where the join restores the text.
        separator = " " if space_offset >= 0 else ""
        if not parts or separator == get_separator(text[:cut_offset].rstrip(), text[cut_offset:], lang):
            parts.append(word)
            part_offsets.append(cut_offset if part_offsets else 0)
        else:
            parts[-1] = replace(parts[-1], end_ms=word.end_ms)
    if not parts:
        return [RecognizedWord(segment.start_ms, segment.end_ms, text)]
    return [
        replace(part, text=text[start:end].strip())
        for part, (start, end) in zip(parts, pairwise([*part_offsets, len(text)]), strict=True)
    ]

"""Reads a caption file in json3, WebVTT or SRT format, which its content identifies."""

import re
from collections.abc import Sequence
from datetime import timedelta
from itertools import pairwise

import srt
import webvtt
from pydantic import ValidationError
from webvtt.errors import WebVTTError

from couplet.errors import InvalidInputError
from couplet.subtitles.captions import Caption, CaptionSet
from couplet.subtitles.json3 import parse_json3
from couplet.subtitles.markup import convert_cues
from couplet.text_files import decode_text

MAX_FILE_BYTES = 20_000_000
MAX_TIME_MS = 100 * 3_600_000
MILLISECOND = timedelta(milliseconds=1)

TIMING_LINE = re.compile(r"^[0-9][0-9:.,]+ *--> *[0-9].*$", re.MULTILINE)
PUNCTUATION = re.compile(r"[.,!?…。、，！？،؟]")
MIN_OVERLAPPING_SHARE = 0.7
MIN_CONTIGUOUS_SHARE = 0.95
MAX_PUNCTUATED_SHARE = 0.02


class UnreadableCaptionsError(InvalidInputError):
    def __init__(self, detail: str) -> None:
        super().__init__("unreadable_captions", detail)


def parse_captions(content: bytes) -> CaptionSet:
    """Return the plain captions in `content`, or raise an InvalidInputError that names the cause."""
    if len(content) > MAX_FILE_BYTES:
        raise UnreadableCaptionsError(f"The caption file is larger than {MAX_FILE_BYTES:,} bytes")
    text = "\n".join(line.strip() for line in re.split(r"\r*\n|\r", decode_text(content)))
    caption_set = parse_text(text.replace("\0", "").strip("\ufeff\x1a \n"))
    if any(max(caption.start_ms, caption.end_ms) > MAX_TIME_MS for caption in caption_set.captions):
        raise UnreadableCaptionsError(f"A caption's time is later than {MAX_TIME_MS // 3_600_000} hours")
    is_automatic = caption_set.is_automatic or has_automatic_timing(caption_set.captions)
    return CaptionSet(caption_set.captions, is_automatic)


def parse_text(text: str) -> CaptionSet:
    if text.startswith("{"):
        try:
            return parse_json3(text)
        except ValidationError as error:
            cause = error.errors()[0]
            location = ".".join(map(str, cause["loc"])) or "document"
            raise UnreadableCaptionsError(f"Invalid json3 at {location}: {cause['msg']}") from error
    if text.startswith("WEBVTT"):
        return convert_cues(read_webvtt_cues(text))
    if TIMING_LINE.search(text):
        return convert_cues(read_srt_cues(text))
    raise UnreadableCaptionsError(
        "The file is not json3, WebVTT or SRT: it has no WEBVTT header and no line like "
        "`00:00:01,000 --> 00:00:02,000`"
    )


def read_webvtt_cues(text: str) -> list[Caption]:
    # YouTube starts a cue's text with a line of one space, which editors save as an empty line.
    text = re.sub(r"(-->.*\n)(\n+)(?=.)(?!(?:.*\n)?.*-->|NOTE\b)", r"\1", text)
    try:
        document = webvtt.from_string(text)
    except WebVTTError as error:
        raise UnreadableCaptionsError(f"Invalid WebVTT: {error}") from error
    if document.parse_issues:
        issue = document.parse_issues[0]
        raise UnreadableCaptionsError(f"Invalid WebVTT at {issue.lines[0][:60]!r}: {issue.message}")
    return [
        Caption(cue.start_in_milliseconds, cue.end_in_milliseconds, cue.raw_text) for cue in document.captions
    ]


def read_srt_cues(text: str) -> list[Caption]:
    # Without cue numbers, the parser takes a last line such as `1984` for the next cue's number.
    if TIMING_LINE.match(text):
        text = TIMING_LINE.sub(r"\n0\n\g<0>", text)
    try:
        subtitles = list(srt.parse(text))
    except srt.SRTParseError as error:
        raise UnreadableCaptionsError(f"Invalid SRT at {error.unmatched_content.strip()[:60]!r}") from error
    except (OverflowError, ValueError) as error:
        raise UnreadableCaptionsError("Invalid SRT: a timestamp or a cue number is out of range") from error
    for subtitle in subtitles:
        # The parser takes a cue with a malformed timing line for more text of the previous cue.
        if timing_line := TIMING_LINE.search(subtitle.content):
            raise UnreadableCaptionsError(f"Invalid SRT timing line {timing_line[0][:60]!r}")
    return [Caption(cue.start // MILLISECOND, cue.end // MILLISECOND, cue.content) for cue in subtitles]


def has_automatic_timing(captions: Sequence[Caption]) -> bool:
    """Recognize automatic captions without word times: they overlap, or run on without punctuation."""
    gaps_ms = [caption.start_ms - previous.end_ms for previous, caption in pairwise(captions)]
    if not gaps_ms:
        return False
    is_staggered = [first.start_ms < second.start_ms < first.end_ms for first, second in pairwise(captions)]
    punctuated_count = sum(bool(PUNCTUATION.search(caption.text)) for caption in captions)
    is_unpunctuated = punctuated_count <= MAX_PUNCTUATED_SHARE * len(captions)
    is_contiguous = sum(gap_ms <= 0 for gap_ms in gaps_ms) >= MIN_CONTIGUOUS_SHARE * len(gaps_ms)
    return sum(is_staggered) >= MIN_OVERLAPPING_SHARE * len(captions) or (is_unpunctuated and is_contiguous)

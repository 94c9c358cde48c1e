"""Builds the body and the ETag of the tracks response."""

from collections import Counter
from collections.abc import Iterable
from hashlib import sha256
from operator import itemgetter
from typing import Any

import orjson
from sqlalchemy import Text, cast, literal, select
from sqlalchemy.orm import Session

from couplet.subtitles.models import Cue
from couplet.subtitles.schemas import Track, TrackSummary, VideoTracks
from couplet.subtitles.state import VideoState
from couplet.videos.schemas import VideoSummary

# The fields with few values come first, so that sorted words share long prefixes.
WORD_FIELDS = ("pos", "level", "isLevelEstimated", "lemma", "text", "reading", "lemmaReading", "ruby")
SHORT_INDEX_COUNT = 100


def build_outline(state: VideoState) -> VideoTracks:
    """Return the response without its cues. Each track's id and revision stand for them in the ETag."""
    target, native = (
        Track(**dict(TrackSummary.model_validate(track)), words=[], cues=[]) if track else None
        for track in (state.target_track, state.native_track)
    )
    return VideoTracks(
        video=VideoSummary.model_validate(state.video) if state.video else None,
        caption_state=state.get_caption_state(state.languages.target_lang),
        native_caption_state=state.get_caption_state(state.languages.native_lang),
        caption_langs=state.video.caption_langs if state.video else [],
        target=target,
        native=native,
        transcription=TrackSummary.model_validate(state.transcription) if state.transcription else None,
        translation=TrackSummary.model_validate(state.translation) if state.translation else None,
    )


def compute_etag(outline: VideoTracks) -> str:
    return f'W/"{sha256(outline.model_dump_json().encode()).hexdigest()[:32]}"'


def serialize_tracks(session: Session, outline: VideoTracks) -> bytes:
    """Return `outline` with its cues as JSON. The cues bypass pydantic, which is too slow for 2,000."""
    body = outline.model_dump(by_alias=True)
    if outline.target:
        body["target"] |= load_cues(session, outline.target, with_tokens=True)
    if outline.native:
        body["native"] |= load_cues(session, outline.native, with_tokens=False)
    return orjson.dumps(body)


def load_cues(session: Session, track: Track, with_tokens: bool) -> dict[str, Any]:
    tokens_column = cast(Cue.tokens, Text) if with_tokens else literal("[]")
    rows = session.execute(
        select(Cue.index, Cue.sentence_index, Cue.start_ms, Cue.end_ms, Cue.text, tokens_column)
        .where(Cue.track_id == track.id)
        .order_by(Cue.index)
    ).all()
    token_lists = [parse_tokens(row[-1]) for row in rows]
    words = order_words(word for tokens in token_lists for word, _ in tokens)
    word_indexes = {word: index for index, word in enumerate(words)}
    cues = [
        {
            "index": index,
            "sentenceIndex": sentence_index,
            "startMs": start_ms,
            "endMs": end_ms,
            "text": text,
            "tokens": [(word_indexes[word], start) for word, start in tokens],
        }
        for (index, sentence_index, start_ms, end_ms, text, _), tokens in zip(rows, token_lists, strict=True)
    ]
    return {"words": [orjson.Fragment(word) for word in words.values()], "cues": cues}


def parse_tokens(tokens_json: str) -> list[tuple[bytes, int]]:
    """Return the word, as JSON, and the start offset of each token.

    Parsing one cue at a time frees its dictionaries before they trigger a garbage collection.
    """
    pairs = []
    for token in orjson.loads(tokens_json):
        start = token.pop("start")
        del token["end"]
        pairs.append((orjson.dumps(token), start))
    return pairs


def sort_fields(word: bytes) -> bytes:
    fields = orjson.loads(word)
    return orjson.dumps({name: fields[name] for name in WORD_FIELDS if name in fields})


def order_words(words: Iterable[bytes]) -> dict[bytes, bytes]:
    """Map the distinct `words` to their JSON with sorted fields.

    The order suits compression: frequent words have short indexes, and similar ones are adjacent.
    """
    by_frequency = [(word, sort_fields(word)) for word, _ in Counter(words).most_common()]
    return dict(
        by_frequency[:SHORT_INDEX_COUNT] + sorted(by_frequency[SHORT_INDEX_COUNT:], key=itemgetter(1))
    )

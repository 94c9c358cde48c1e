"""Builds the body and the ETag of the tracks response."""

from hashlib import sha256
from typing import Any

import orjson
from sqlalchemy import select
from sqlalchemy.orm import Session

from couplet.subtitles.models import Cue
from couplet.subtitles.schemas import Track, TrackSummary, VideoTracks
from couplet.subtitles.state import VideoState
from couplet.videos.schemas import VideoSummary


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
    columns = [Cue.index, Cue.sentence_index, Cue.start_ms, Cue.end_ms, Cue.text]
    query = select(*columns, Cue.tokens) if with_tokens else select(*columns)
    word_indexes: dict[bytes, int] = {}

    def pack_token(token: dict[str, Any]) -> tuple[int, int]:
        start, _ = token.pop("start"), token.pop("end")
        return word_indexes.setdefault(orjson.dumps(token), len(word_indexes)), start

    cues = [
        {
            "index": row[0],
            "sentenceIndex": row.sentence_index,
            "startMs": row.start_ms,
            "endMs": row.end_ms,
            "text": row.text,
            "tokens": [pack_token(token) for token in row.tokens] if with_tokens else [],
        }
        for row in session.execute(query.where(Cue.track_id == track.id).order_by(Cue.index))
    ]
    return {"words": [orjson.Fragment(word) for word in word_indexes], "cues": cues}

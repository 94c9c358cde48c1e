"""Loads the sentence that a request refers to."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, case, select
from sqlalchemy.orm import Session, aliased

from couplet.errors import NotFoundError
from couplet.linguistics.languages import TARGET_LANGUAGES
from couplet.subtitles.models import Cue, SubtitleTrack
from couplet.subtitles.sentences import MAX_CUES_PER_SENTENCE
from couplet.subtitles.text import join_texts

RequestedCue = aliased(Cue)
SENTENCE_QUERY = (
    select(SubtitleTrack.lang, Cue.index, Cue.text, case((Cue.index == RequestedCue.index, Cue.tokens)))
    .select_from(RequestedCue)
    .join(SubtitleTrack, SubtitleTrack.id == RequestedCue.track_id)
    .join(Cue, (Cue.track_id == RequestedCue.track_id) & (Cue.sentence_index == RequestedCue.sentence_index))
    .where(RequestedCue.track_id == bindparam("track_id"), RequestedCue.index == bindparam("cue_index"))
    # This range lets the primary key bound the scan.
    .where(Cue.index.between(RequestedCue.sentence_index, RequestedCue.index + MAX_CUES_PER_SENTENCE))
    .order_by(Cue.index)
)


@dataclass(frozen=True)
class CueSentence:
    lang: str
    text: str
    first_cue_index: int
    text_before_cue: str
    cue_text: str
    cue_tokens: Sequence[dict[str, Any]]


def load_cue_sentence(session: Session, track_id: UUID, cue_index: int) -> CueSentence:
    rows = session.connection().execute(SENTENCE_QUERY, {"track_id": track_id, "cue_index": cue_index}).all()
    if not rows or rows[0].lang not in TARGET_LANGUAGES:
        raise NotFoundError("cue_not_found", f"No target-language track {track_id} has a cue {cue_index}")
    lang, first_cue_index, *_ = rows[0]
    texts = [row.text for row in rows]
    position = cue_index - first_cue_index
    *_, cue_text, cue_tokens = rows[position]
    return CueSentence(
        lang=lang,
        text=join_texts(texts, lang),
        first_cue_index=first_cue_index,
        text_before_cue=join_texts(texts[:position], lang),
        cue_text=cue_text,
        cue_tokens=cue_tokens,
    )

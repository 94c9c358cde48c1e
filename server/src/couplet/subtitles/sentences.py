"""Sentences that span several cues."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from couplet.errors import NotFoundError
from couplet.subtitles.captions import PreparedCue
from couplet.subtitles.models import Cue, SubtitleTrack
from couplet.subtitles.text import count_utf16_units, has_sentence_end, join_texts

__all__ = ["Sentence", "find_sentence_indexes", "join_texts", "load_sentence"]

MAX_CUES_PER_SENTENCE = 6
MAX_GAP_IN_SENTENCE_MS = 2000
MIN_FULL_STOP_SHARE = 0.1


@dataclass(frozen=True)
class Sentence:
    text: str
    cues: Sequence[Cue]
    cue_offset: int
    """The UTF-16 offset in `text` of the cue that was asked for."""


def find_sentence_indexes(cues: Sequence[PreparedCue]) -> list[int]:
    """Return, for each cue, the index of the first cue of its sentence.

    Cues are joined only up to a closing punctuation mark. Where the track gives no such evidence, as
    lyrics and most Japanese subtitles do not, each cue is a sentence.
    """
    indexes = list(range(len(cues)))
    if sum(cue.text.endswith((".", "。")) for cue in cues) < MIN_FULL_STOP_SHARE * len(cues):
        return indexes
    first_index = 0
    for index, cue in enumerate(cues):
        if index > 0 and cue.start_ms - cues[index - 1].end_ms > MAX_GAP_IN_SENTENCE_MS:
            first_index = index
        if has_sentence_end(cue.text) or cue.text.endswith(("]", "♪")):
            cue_count = index + 1 - first_index
            if cue_count <= MAX_CUES_PER_SENTENCE:
                indexes[first_index : index + 1] = [first_index] * cue_count
            first_index = index + 1
    return indexes


def load_sentence(session: Session, track_id: UUID, cue_index: int) -> Sentence:
    """Return the whole sentence that the cue at `cue_index` belongs to."""
    rows = session.execute(
        select(Cue, SubtitleTrack.lang)
        .join(SubtitleTrack)
        .where(
            Cue.track_id == track_id,
            Cue.index > cue_index - MAX_CUES_PER_SENTENCE,
            Cue.index <= min(cue_index + MAX_CUES_PER_SENTENCE, 2**31 - 1),
            Cue.sentence_index <= cue_index,
        )
        .order_by(Cue.index)
    ).all()
    requested_cue = next((cue for cue, _ in rows if cue.index == cue_index), None)
    if requested_cue is None:
        raise NotFoundError("cue_not_found", f"Track {track_id} has no cue at index {cue_index}")
    lang = rows[0].lang
    cues = [cue for cue, _ in rows if cue.sentence_index == requested_cue.sentence_index]
    prefix = join_texts((cue.text for cue in cues if cue.index <= cue_index), lang)
    return Sentence(
        text=join_texts((cue.text for cue in cues), lang),
        cues=cues,
        cue_offset=count_utf16_units(prefix) - count_utf16_units(requested_cue.text),
    )

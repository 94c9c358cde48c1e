"""Stores the cues of any origin as a track, and scores its video. Nothing here commits."""

from collections.abc import Mapping, Sequence
from uuid import UUID

from sqlalchemy import bindparam, delete, func, insert, select, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Session

from couplet.levels.service import apply_level_lists
from couplet.linguistics.difficulty import TokenizedCue, compute_difficulty
from couplet.linguistics.tokens import Token, deserialize_token, serialize_token
from couplet.subtitles.captions import CaptionSet, PreparedCue
from couplet.subtitles.lemma_counts import pack_lemma_counts
from couplet.subtitles.models import Cue, SubtitleTrack, VideoVocabulary
from couplet.subtitles.parsing import UnreadableCaptionsError
from couplet.subtitles.preparation import is_target_language, prepare_cues
from couplet.subtitles.selection import list_tracks, select_target_track
from couplet.subtitles.sentences import find_sentence_indexes
from couplet.videos.service import lock_video

# One statement with one parameter is several times as fast as one parameter set per cue.
_INSERT_CUES = text("INSERT INTO cues SELECT * FROM jsonb_populate_recordset(NULL::cues, :rows)").bindparams(
    bindparam("rows", type_=JSONB)
)


def ingest_captions(session: Session, video_id: str, lang: str, caption_set: CaptionSet) -> SubtitleTrack:
    """Store `caption_set` as the video's native track in `lang`, in place of an existing one."""
    return store_native_track(
        session, video_id, lang, prepare_cues(caption_set, lang), caption_set.is_automatic
    )


def store_native_track(
    session: Session, video_id: str, lang: str, cues: Sequence[PreparedCue], is_automatic: bool
) -> SubtitleTrack:
    if not cues:
        raise UnreadableCaptionsError("The file has no caption with text")
    lock_video(session, video_id)
    session.execute(delete(SubtitleTrack).filter_by(video_id=video_id, lang=lang, origin="native"))
    track = SubtitleTrack(video_id=video_id, lang=lang, origin="native", is_automatic=is_automatic)
    session.add(track)
    session.flush()
    stored_cues = append_cues(session, track, cues)
    _mark_track_ready(track)
    score_video(session, video_id, lang, {track.id: stored_cues})
    return track


def append_cues(session: Session, track: SubtitleTrack, cues: Sequence[PreparedCue]) -> list[TokenizedCue]:
    """Store `cues` after the track's last cue, with the levels of the imported lists, and return them."""
    if not cues:
        return []
    first_index = session.scalar(select(func.count()).where(Cue.track_id == track.id)) or 0
    token_lists: Sequence[Sequence[Token]] = [cue.tokens for cue in cues]
    if is_target_language(track.lang):
        token_lists = apply_level_lists(session, track.lang, token_lists)
    sentence_indexes = find_sentence_indexes(cues)
    rows = [
        {
            "track_id": track.id,
            "index": first_index + index,
            "sentence_index": first_index + sentence_indexes[index],
            "start_ms": cue.start_ms,
            "end_ms": cue.end_ms,
            "text": cue.text,
            "tokens": [serialize_token(token) for token in token_lists[index]],
        }
        for index, cue in enumerate(cues)
    ]
    session.execute(_INSERT_CUES, {"rows": rows})
    track.revision += 1
    return [
        TokenizedCue(cue.text, tokens, cue.start_ms, cue.end_ms)
        for cue, tokens in zip(cues, token_lists, strict=True)
    ]


def finish_track(session: Session, track: SubtitleTrack) -> None:
    """Mark `track` as ready, and score the video again."""
    _mark_track_ready(track)
    if track.origin != "machine_translated":
        score_video(session, track.video_id, track.lang)


def _mark_track_ready(track: SubtitleTrack) -> None:
    track.status = "ready"
    track.progress = 1
    track.failure_code = None
    track.lease_expires_at = None


def score_video(
    session: Session,
    video_id: str,
    lang: str,
    cues_by_track_id: Mapping[UUID, list[TokenizedCue]] | None = None,
) -> None:
    """Store the vocabulary of the best ready track in `lang` and, if `lang` is spoken, the difficulty.

    The cues of a track in `cues_by_track_id` are not read from the database.
    """
    video = lock_video(session, video_id)
    track = select_target_track(list_tracks(session, video_id), lang)
    if track is None or track.status != "ready" or not is_target_language(lang):
        return
    cues = (cues_by_track_id or {}).get(track.id) or load_tokenized_cues(session, track)
    session.execute(delete(VideoVocabulary).filter_by(video_id=video.id, lang=lang))
    if lemma_counts := pack_lemma_counts((token for cue in cues for token in cue.tokens), lang):
        session.execute(
            insert(VideoVocabulary).values(video_id=video.id, lang=lang, lemma_counts=lemma_counts)
        )
    if video.lang == lang:
        difficulty = compute_difficulty(cues, lang)
        video.computed_difficulty = None if difficulty is None else round(difficulty, 1)
        video.has_captions = True


def load_tokenized_cues(session: Session, track: SubtitleTrack) -> list[TokenizedCue]:
    rows = session.execute(
        select(Cue.text, Cue.tokens, Cue.start_ms, Cue.end_ms)
        .filter_by(track_id=track.id)
        .order_by(Cue.index)
    )
    return [
        TokenizedCue(cue_text, [deserialize_token(token) for token in tokens], start_ms, end_ms)
        for cue_text, tokens, start_ms, end_ms in rows
    ]

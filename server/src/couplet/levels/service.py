"""Imported level lists, which take precedence over bundled lists and estimates."""

from collections.abc import Mapping, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Text, any_, exists, func, literal, select
from sqlalchemy.dialects.postgresql import ARRAY, insert
from sqlalchemy.orm import Session

from couplet.levels.models import LevelListEntry
from couplet.linguistics.languages import TargetLanguage
from couplet.linguistics.levels import get_list_key
from couplet.linguistics.tokens import Token
from couplet.subtitles.models import Cue, SubtitleTrack


def store_levels(session: Session, lang: TargetLanguage, levels: Mapping[str, str]) -> None:
    """Store `levels` by lemma key, replacing the level that an earlier list gave a lemma."""
    # Waits for the ingestions that read the earlier lists, so that `list_track_videos` finds their tracks.
    session.execute(select(func.pg_advisory_xact_lock(func.hashtext(f"levels:{lang}"))))
    statement = insert(LevelListEntry)
    session.execute(
        statement.on_conflict_do_update(
            index_elements=[LevelListEntry.lang, LevelListEntry.lemma_key],
            set_={"level": statement.excluded.level},
        ),
        [{"lang": lang, "lemma_key": key, "level": level} for key, level in levels.items()],
    )


def apply_level_lists(
    session: Session, lang: TargetLanguage, token_lists: Sequence[Sequence[Token]]
) -> list[list[Token]]:
    """Return `token_lists` with imported levels. Call it in the transaction that stores the tokens."""
    session.execute(select(func.pg_advisory_xact_lock_shared(func.hashtext(f"levels:{lang}"))))
    if not session.scalar(select(exists().where(LevelListEntry.lang == lang))):
        return [list(tokens) for tokens in token_lists]
    keys = {get_list_key(token, lang) for tokens in token_lists for token in tokens}
    rows = session.execute(
        select(LevelListEntry.lemma_key, LevelListEntry.level).where(
            LevelListEntry.lang == lang, LevelListEntry.lemma_key == any_(literal(list(keys), ARRAY(Text)))
        )
    )
    levels = {row.lemma_key: row.level for row in rows}
    return [[_apply_level(token, lang, levels) for token in tokens] for tokens in token_lists]


def list_track_videos(session: Session, lang: TargetLanguage) -> dict[UUID, str]:
    """Return the video id of each track in `lang`, by track id."""
    rows = session.execute(select(SubtitleTrack.id, SubtitleTrack.video_id).filter_by(lang=lang))
    return {row.id: row.video_id for row in rows}


def update_track_levels(
    session: Session, track_id: UUID, lang: TargetLanguage, levels: Mapping[str, str]
) -> bool:
    """Apply `levels` to the stored cues of a track, and return whether any of them changed."""
    track = session.get(SubtitleTrack, track_id, with_for_update={"key_share": True}, populate_existing=True)
    if track is None:
        return False
    has_changed = False
    for cue in session.scalars(select(Cue).where(Cue.track_id == track_id)).all():
        tokens = [_apply_stored_level(token, lang, levels) for token in cue.tokens]
        if tokens != cue.tokens:
            cue.tokens = tokens
            has_changed = True
    if has_changed:
        track.revision += 1
    return has_changed


def _find_level(token: Token, lang: TargetLanguage, levels: Mapping[str, str]) -> str | None:
    key = get_list_key(token, lang)
    return None if key is None else levels.get(key)


def _apply_level(token: Token, lang: TargetLanguage, levels: Mapping[str, str]) -> Token:
    level = _find_level(token, lang, levels)
    return token if level is None else token._replace(level=level, is_level_estimated=False)


def _apply_stored_level(
    fields: dict[str, Any], lang: TargetLanguage, levels: Mapping[str, str]
) -> dict[str, Any]:
    token = Token(fields["text"], fields["lemma"], fields["start"], fields["end"], fields.get("pos"))
    level = _find_level(token, lang, levels)
    if level is None:
        return fields
    return {name: value for name, value in fields.items() if name != "isLevelEstimated"} | {"level": level}

"""Chooses which of a video's tracks a learner sees."""

from collections.abc import Iterable, Sequence

from sqlalchemy import select
from sqlalchemy.orm import Session

from couplet.subtitles.models import SubtitleTrack


def list_tracks(session: Session, video_id: str) -> Sequence[SubtitleTrack]:
    return session.scalars(
        select(SubtitleTrack).filter_by(video_id=video_id).order_by(SubtitleTrack.id)
    ).all()


def rank_track(track: SubtitleTrack) -> tuple[bool, bool, bool]:
    """Order tracks from the best: manual, ready AI, automatic, then unfinished AI."""
    return track.status != "ready", track.is_automatic, track.origin != "native"


def select_target_track(tracks: Iterable[SubtitleTrack], lang: str) -> SubtitleTrack | None:
    candidates = (track for track in tracks if track.lang == lang and track.origin != "machine_translated")
    return min(candidates, key=rank_track, default=None)


def select_native_track(
    tracks: Iterable[SubtitleTrack], lang: str, target_track: SubtitleTrack | None
) -> SubtitleTrack | None:
    """Return the best track in `lang`. Between translations, that of `target_track` wins."""
    target_track_id = target_track.id if target_track else None
    return min(
        (track for track in tracks if track.lang == lang and track is not target_track),
        key=lambda track: (rank_track(track), track.source_track_id != target_track_id),
        default=None,
    )

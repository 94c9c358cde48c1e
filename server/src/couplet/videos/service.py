from datetime import datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from couplet.errors import NotFoundError
from couplet.languages import get_base_language
from couplet.providers.video_source import UnavailableReason, VideoMetadata
from couplet.videos.models import UNSCORED_SHELF, Video, VideoReport


def get_video(session: Session, video_id: str) -> Video:
    video = session.get(Video, video_id)
    if video is None:
        raise NotFoundError("video_not_found", f"No video has the id {video_id}")
    return video


def lock_video(session: Session, video_id: str) -> Video:
    """Serialize the transactions that write a video or replace its tracks."""
    session.flush()
    return session.get_one(Video, video_id, with_for_update={"key_share": True}, populate_existing=True)


def lock_or_create_video(session: Session, video_id: str, now: datetime) -> Video:
    session.execute(
        insert(Video)
        .values(
            id=video_id, title=video_id, shelf=UNSCORED_SHELF, search_text="", checked_at=now, created_at=now
        )
        .on_conflict_do_nothing()
    )
    return lock_video(session, video_id)


def store_metadata(session: Session, metadata: VideoMetadata, now: datetime) -> Video:
    """Create or update a video from the source's answer. The curator's columns and a known `lang` stay."""
    video = lock_or_create_video(session, metadata.id, now)
    video.title = metadata.title
    video.channel = metadata.channel
    video.duration_sec = metadata.duration_sec
    video.thumbnail_url = metadata.thumbnail_url
    video.lang = video.lang or metadata.lang
    video.has_multiple_audio_languages = metadata.has_multiple_audio_languages
    listed_langs = {get_base_language(listing.language_tag) for listing in metadata.captions}
    kept_langs = set(video.caption_langs) if metadata.are_captions_withheld else set()
    video.caption_langs = sorted(listed_langs | kept_langs)
    video.are_captions_withheld = metadata.are_captions_withheld
    if metadata.is_age_restricted:
        set_availability(video, "age_restricted", now)
    else:
        set_availability(video, None if metadata.is_embeddable else "not_embeddable", now)
    return video


def may_have_captions(video: Video, lang: str) -> bool:
    """Return whether the source lists captions in `lang`, or withheld tracks and `lang` can be spoken."""
    base_language = get_base_language(lang)
    may_be_withheld = video.are_captions_withheld and video.lang in {None, base_language}
    return base_language in video.caption_langs or may_be_withheld


def mark_unavailable(session: Session, video_id: str, reason: UnavailableReason, now: datetime) -> Video:
    """Record that the source itself reports `video_id` as unavailable, which hides and flags it."""
    video = lock_or_create_video(session, video_id, now)
    set_availability(video, reason, now)
    return video


def set_availability(video: Video, reason: UnavailableReason | None, now: datetime) -> None:
    if reason and not video.unavailable_reason:
        video.flagged_at = video.flagged_at or now
    video.unavailable_reason = reason
    video.checked_at = now


def record_report(
    session: Session, user_id: UUID, video_id: str, player_error_code: int | None, now: datetime
) -> None:
    """Flag a stored video for the curator. It stays listed until the source confirms the report."""
    video = lock_video(session, video_id)
    video.flagged_at = video.flagged_at or now
    session.merge(
        VideoReport(user_id=user_id, video_id=video_id, player_error_code=player_error_code, created_at=now)
    )

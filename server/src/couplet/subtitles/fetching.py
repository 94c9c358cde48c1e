"""Fetches captions from the video source as a job whose state is a CaptionFetch row."""

import logging
from collections.abc import Collection
from datetime import timedelta

from sqlalchemy import delete, exists, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from couplet.errors import CoupletError, InvalidInputError
from couplet.languages import get_base_language
from couplet.providers.video_source import CaptionListing, VideoMetadata, VideoSourceError
from couplet.runtime import Runtime
from couplet.subtitles.captions import CaptionSet, PreparedCue
from couplet.subtitles.ingestion import score_video, store_native_track
from couplet.subtitles.models import CaptionFetch, SubtitleTrack
from couplet.subtitles.parsing import parse_captions
from couplet.subtitles.preparation import prepare_cues
from couplet.videos.language_tags import select_caption_listing
from couplet.videos.refresh import refresh_video
from couplet.videos.service import lock_video, may_have_captions

MAX_FETCH_ATTEMPTS = 3
SWEEP_INTERVAL = timedelta(seconds=15)
FAILURE_RETENTION = timedelta(minutes=5)
"""For this long after a failure, only an explicit retry asks the source again."""

logger = logging.getLogger(__name__)


def import_captions(runtime: Runtime, metadata: VideoMetadata, lang: str) -> bool:
    """Store and commit the source's best track in `lang`, and return whether the video has one.

    The video's row must exist. Raise VideoSourceError when the track exists, or may, but was not obtained.
    """
    with runtime.create_session.begin() as session:
        if has_native_track(session, metadata.id, lang):
            # The track can have been stored before the spoken language was known.
            score_video(session, metadata.id, lang)
            return True
    listing = select_caption_listing(metadata.captions, lang)
    cues = download_cues(runtime, listing, lang) if listing else []
    with runtime.create_session.begin() as session:
        video = lock_video(session, metadata.id)
        if listing and cues:
            if not has_native_track(session, metadata.id, lang):
                store_native_track(session, metadata.id, lang, cues, listing.is_automatic)
            return True
        if listing:
            # A track of only `[Music]` is no track, and must not be fetched on every request.
            video.caption_langs = [other for other in video.caption_langs if other != get_base_language(lang)]
        if may_have_captions(video, lang):
            raise VideoSourceError("captions_withheld", f"The source withheld the captions of {metadata.id}")
    return False


def download_cues(runtime: Runtime, listing: CaptionListing, lang: str) -> list[PreparedCue]:
    content = runtime.providers.video_source.download_captions(listing)
    try:
        captions = parse_captions(content).captions
    except InvalidInputError as error:
        raise VideoSourceError("source_failed", f"The source's {lang} caption file is unreadable") from error
    return prepare_cues(CaptionSet(captions, listing.is_automatic), lang)


def has_native_track(session: Session, video_id: str, lang: str) -> bool:
    track = select(SubtitleTrack.id).filter_by(video_id=video_id, lang=lang, origin="native")
    return bool(session.scalar(select(exists(track))))


def request_fetches(runtime: Runtime, session: Session, video_id: str, langs: Collection[str]) -> bool:
    """Add a pending job for each of `langs` that has no unfinished one; return whether any was added."""
    state = {
        "status": "pending",
        "attempt_count": 0,
        "lease_expires_at": runtime.get_now() + SWEEP_INTERVAL,
    }
    added_langs = session.scalars(
        insert(CaptionFetch)
        .values([{"video_id": video_id, "lang": lang, **state} for lang in sorted(langs)])
        .on_conflict_do_update(
            index_elements=["video_id", "lang"], set_=state, where=CaptionFetch.status == "failed"
        )
        .returning(CaptionFetch.lang)
    )
    return bool(added_langs.all())


def run_fetches(runtime: Runtime, video_id: str) -> None:
    """Run the pending jobs of a video with one metadata request. A duplicate message finds none."""
    langs = claim_fetches(runtime, video_id)
    if not langs:
        return
    try:
        metadata = refresh_video(runtime, video_id)
    except VideoSourceError as error:
        logger.warning("Fetching video %s failed with %s", video_id, error.code)
        end_fetches(runtime, video_id, langs, has_failed=True)
        return
    if metadata is None:
        end_fetches(runtime, video_id, langs, has_failed=False)
        return
    for lang in sorted(langs, key=lambda lang: lang != metadata.lang):
        try:
            import_captions(runtime, metadata, lang)
        except CoupletError as error:
            logger.warning("Fetching the %s captions of %s failed with %s", lang, video_id, error.code)
            end_fetches(runtime, video_id, [lang], has_failed=True)
        else:
            end_fetches(runtime, video_id, [lang], has_failed=False)


def claim_fetches(runtime: Runtime, video_id: str) -> list[str]:
    with runtime.create_session.begin() as session:
        claim = (
            update(CaptionFetch)
            .filter_by(video_id=video_id, status="pending")
            .values(
                status="processing",
                attempt_count=CaptionFetch.attempt_count + 1,
                lease_expires_at=runtime.get_now() + timedelta(seconds=runtime.settings.job_lease_seconds),
            )
        )
        return list(session.scalars(claim.returning(CaptionFetch.lang)))


def end_fetches(runtime: Runtime, video_id: str, langs: Collection[str], has_failed: bool) -> None:
    is_ended = (CaptionFetch.video_id == video_id) & CaptionFetch.lang.in_(langs)
    with runtime.create_session.begin() as session:
        if has_failed:
            retention_end = runtime.get_now() + FAILURE_RETENTION
            session.execute(
                update(CaptionFetch).where(is_ended).values(status="failed", lease_expires_at=retention_end)
            )
        else:
            session.execute(delete(CaptionFetch).where(is_ended))


def reset_expired_fetches(runtime: Runtime, session: Session) -> set[str]:
    """Make the jobs whose message or worker was lost pending again, and return their video ids."""
    now = runtime.get_now()
    is_expired = CaptionFetch.lease_expires_at <= now
    session.execute(delete(CaptionFetch).where(is_expired, CaptionFetch.status == "failed"))
    session.execute(
        update(CaptionFetch)
        .where(is_expired, CaptionFetch.attempt_count >= MAX_FETCH_ATTEMPTS)
        .values(status="failed", lease_expires_at=now + FAILURE_RETENTION)
    )
    lease_end = now + timedelta(seconds=runtime.settings.job_lease_seconds)
    reset = update(CaptionFetch).where(is_expired).values(status="pending", lease_expires_at=lease_end)
    return set(session.scalars(reset.returning(CaptionFetch.video_id)))

"""Starts, joins and retries jobs. One job exists per video, language and origin, shared by all users."""

from datetime import datetime
from math import ceil
from uuid import UUID

from limits import RateLimitItemPerDay
from sqlalchemy import select
from sqlalchemy.orm import Session

from couplet.billing.service import require_premium
from couplet.errors import ConflictError, InvalidInputError, RateLimitError
from couplet.languages import get_base_language
from couplet.providers.video_source import VideoUnavailableError
from couplet.runtime import Runtime
from couplet.subtitles.models import ACTIVE_STATUSES, MAX_JOB_ATTEMPTS, SubtitleTrack, TrackOrigin
from couplet.subtitles.schemas import LanguagePair
from couplet.subtitles.state import load_video_state
from couplet.users.locking import lock_user
from couplet.videos.models import Video
from couplet.videos.service import get_video, lock_video

MAX_DURATION_SECONDS = 90 * 60


def request_transcription(
    runtime: Runtime, session: Session, user_id: UUID, video_id: str, languages: LanguagePair
) -> SubtitleTrack:
    """Return the transcription job, and start its translation unless the video has native captions."""
    if runtime.providers.speech_recognizer is None:
        raise ConflictError("speech_recognition_not_configured", "SPEECH_RECOGNITION_URL is not set")
    now = runtime.get_now()
    video = lock_video_for_job(session, user_id, video_id, now)
    check_duration(video.duration_sec)
    if video.lang not in (None, languages.target_lang):
        raise InvalidInputError(
            "wrong_spoken_language", f"The video is spoken in {video.lang}, not {languages.target_lang}"
        )

    track = find_or_create_job(session, video_id, languages.target_lang, "ai_transcribed", None)
    is_new = track.lease_expires_at is None and track.status == "pending"
    start_job(runtime, session, user_id, track)
    if is_new:
        limit = RateLimitItemPerDay(runtime.settings.max_ai_subtitle_minutes_per_day)
        minutes = ceil((video.duration_sec or MAX_DURATION_SECONDS) / 60)
        runtime.rate_limiter.consume("too_many_ai_minutes", user_id, limit, minutes)

    if runtime.providers.language_model is not None and needs_translation(session, video_id, languages):
        translation = find_or_create_job(
            session, video_id, languages.native_lang, "machine_translated", track.id
        )
        if translation.failed_attempt_count < MAX_JOB_ATTEMPTS:
            start_job(runtime, session, user_id, translation)
    return track


def request_translation(
    runtime: Runtime, session: Session, user_id: UUID, video_id: str, languages: LanguagePair
) -> SubtitleTrack:
    if runtime.providers.language_model is None:
        raise ConflictError("language_model_not_configured", "LANGUAGE_MODEL_URL is not set")
    if get_base_language(languages.native_lang) == languages.target_lang:
        raise InvalidInputError("same_language", "nativeLang and targetLang are the same language")
    lock_video_for_job(session, user_id, video_id, runtime.get_now())
    source = load_video_state(session, video_id, languages).target_track
    if source is None:
        raise ConflictError("no_target_track", f"The video has no track in {languages.target_lang}")
    track = find_or_create_job(session, video_id, languages.native_lang, "machine_translated", source.id)
    start_job(runtime, session, user_id, track)
    return track


def lock_video_for_job(session: Session, user_id: UUID, video_id: str, now: datetime) -> Video:
    """Lock the user, to count their jobs exactly, and the video, so that requests share one job."""
    require_premium(session, user_id, now)
    lock_user(session, user_id)
    video = lock_video(session, get_video(session, video_id).id)
    if video.unavailable_reason:
        raise VideoUnavailableError(video.unavailable_reason)
    return video


def check_duration(duration_seconds: int) -> None:
    if duration_seconds > MAX_DURATION_SECONDS:
        raise InvalidInputError("video_too_long", f"The video is longer than {MAX_DURATION_SECONDS} seconds")


def needs_translation(session: Session, video_id: str, languages: LanguagePair) -> bool:
    native = load_video_state(session, video_id, languages).native_track
    has_native_captions = native and native.status == "ready" and native.origin != "machine_translated"
    return not has_native_captions and get_base_language(languages.native_lang) != languages.target_lang


def find_or_create_job(
    session: Session, video_id: str, lang: str, origin: TrackOrigin, source_track_id: UUID | None
) -> SubtitleTrack:
    key = {"video_id": video_id, "lang": lang, "origin": origin, "source_track_id": source_track_id}
    track = session.scalar(select(SubtitleTrack).filter_by(**key))
    if track is None:
        track = SubtitleTrack(**key)
        session.add(track)
        session.flush()
    return track


def start_job(runtime: Runtime, session: Session, user_id: UUID, track: SubtitleTrack) -> None:
    """Schedule a new or failed job. A job that is ready or already scheduled stays as it is."""
    if track.status == "ready" or track.lease_expires_at is not None:
        return
    if track.failed_attempt_count >= MAX_JOB_ATTEMPTS:
        raise ConflictError("no_retries_left", f"The job failed {MAX_JOB_ATTEMPTS} times")
    check_active_job_limit(runtime, session, user_id, track.video_id)
    track.requester_id = user_id
    schedule_job(track, runtime.get_now())


def check_active_job_limit(runtime: Runtime, session: Session, user_id: UUID, video_id: str) -> None:
    """A transcription and its translation count as one job."""
    active_jobs = session.execute(
        select(SubtitleTrack.video_id, SubtitleTrack.origin).where(
            SubtitleTrack.requester_id == user_id, SubtitleTrack.status.in_(ACTIVE_STATUSES)
        )
    ).all()
    limit = runtime.settings.max_active_ai_jobs
    other_video_ids = {job.video_id for job in active_jobs} - {video_id}
    translation_count = sum(job.origin == "machine_translated" for job in active_jobs)
    if max(len(other_video_ids), translation_count) >= limit:
        raise RateLimitError("too_many_ai_jobs", f"The user already has {limit} active jobs", limit=limit)


def schedule_job(track: SubtitleTrack, now: datetime) -> None:
    """Make the job due. It continues after its last stored step."""
    track.status = "pending"
    track.failure_code = None
    track.step_attempt_count = 0
    track.lease_expires_at = now


def reset_job(track: SubtitleTrack, now: datetime) -> None:
    """Give a failed job all its attempts back, and schedule it."""
    track.failed_attempt_count = 0
    schedule_job(track, now)

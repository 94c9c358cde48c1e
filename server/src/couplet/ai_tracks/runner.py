"""Runs one step of a claimed job and stores its outcome."""

import logging
from datetime import timedelta

from sqlalchemy import exists, select
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from couplet.ai_tracks.leases import renew_lease
from couplet.ai_tracks.steps import StepResult
from couplet.ai_tracks.transcription import transcribe_next_chunk
from couplet.ai_tracks.translation import SourceFailedError, translate_next_batch
from couplet.errors import CoupletError, ProviderUnavailableError
from couplet.runtime import Runtime
from couplet.subtitles.ingestion import append_cues, finish_track
from couplet.subtitles.models import MAX_JOB_ATTEMPTS, Cue, SubtitleTrack
from couplet.videos.models import Video

MAX_STEP_ATTEMPTS = 5
FIRST_RETRY_DELAY = timedelta(seconds=5)

logger = logging.getLogger(__name__)


def run_step(runtime: Runtime, claimed: SubtitleTrack) -> None:
    outcome = compute_step(runtime, claimed)
    with runtime.create_session.begin() as session:
        # Ingestion locks the video before its tracks, and the same order here prevents a deadlock.
        session.get(Video, claimed.video_id, with_for_update={"key_share": True})
        track = session.get(SubtitleTrack, claimed.id, with_for_update={"key_share": True})
        # A worker that outlived its lease finds that another has stored this step.
        if track is None or (track.status, track.resume_position_ms) != (
            "processing",
            claimed.resume_position_ms,
        ):
            return
        if isinstance(outcome, StepResult):
            store_result(runtime, session, track, outcome)
        else:
            logger.warning("A step of track %s failed: %s", track.id, outcome.detail)
            store_error(runtime, track, outcome)


def compute_step(runtime: Runtime, track: SubtitleTrack) -> StepResult | CoupletError:
    if track.step_attempt_count > MAX_STEP_ATTEMPTS:
        return CoupletError("job_interrupted", f"The worker died {MAX_STEP_ATTEMPTS} times in one step")
    compute_result = transcribe_next_chunk if track.origin == "ai_transcribed" else translate_next_batch
    try:
        with renew_lease(runtime, track.id):
            return compute_result(runtime, track)
    except CoupletError as error:
        return error
    except OperationalError:
        # Nothing can be stored now; the step runs again when the lease expires.
        raise
    except Exception as error:
        logger.exception("Unexpected error in a step of track %s", track.id)
        return CoupletError("job_failed", f"Unexpected {type(error).__name__}")


def store_result(runtime: Runtime, session: Session, track: SubtitleTrack, result: StepResult) -> None:
    append_cues(session, track, result.cues)
    track.resume_position_ms = result.end_position_ms
    track.progress = max(track.progress, result.progress)
    track.step_attempt_count = 0
    track.lease_expires_at = None if result.is_last else runtime.get_now()
    if not result.is_last:
        return
    if session.scalar(select(exists().where(Cue.track_id == track.id))):
        finish_track(session, track)
        return
    # The same audio would give the same result, so no retry is left. A curator's reset starts over.
    fail_job(track, "no_speech" if track.origin == "ai_transcribed" else "translation_invalid")
    track.failed_attempt_count = MAX_JOB_ATTEMPTS
    track.resume_position_ms = 0
    track.progress = 0


def store_error(runtime: Runtime, track: SubtitleTrack, error: CoupletError) -> None:
    """Retry after an outage with growing delays. Only an error of the job itself consumes an attempt."""
    if not isinstance(error, ProviderUnavailableError):
        fail_job(track, error.code)
        if not isinstance(error, SourceFailedError):
            track.failed_attempt_count += 1
    elif track.step_attempt_count < MAX_STEP_ATTEMPTS:
        track.lease_expires_at = runtime.get_now() + FIRST_RETRY_DELAY * 2 ** (track.step_attempt_count - 1)
    else:
        fail_job(track, "provider_unavailable")


def fail_job(track: SubtitleTrack, failure_code: str) -> None:
    track.status = "failed"
    track.failure_code = failure_code
    track.lease_expires_at = None

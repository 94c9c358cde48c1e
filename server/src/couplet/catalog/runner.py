"""Claims catalog jobs within the rate limit, and records their outcomes."""

import logging
from datetime import timedelta

from limits import RateLimitItemPerMinute
from sqlalchemy import select, update
from sqlalchemy.orm import Session

from couplet.catalog.backoff import clear_expired_backoff, extend_backoff, find_active_backoff
from couplet.catalog.models import CatalogJob, JobStatus
from couplet.catalog.steps import STEPS, JobSkippedError
from couplet.errors import CoupletError, RateLimitError
from couplet.providers.video_source import VideoUnavailableError
from couplet.runtime import Runtime

MAX_ATTEMPTS = 4
FIRST_RETRY_DELAY = timedelta(minutes=1)
REFUSAL_CODES = {"source_blocked", "source_throttled"}

logger = logging.getLogger(__name__)


def run_next_job(runtime: Runtime) -> bool:
    """Run one job. Return False when none is due, the jobs are paused or the rate limit is reached."""
    job = claim_job(runtime)
    if job is None:
        return False
    if job.attempt_count > MAX_ATTEMPTS:
        finish_job(runtime, job, "failed", "interrupted")
        return True
    try:
        STEPS[job.kind](runtime, job)
    except (JobSkippedError, VideoUnavailableError) as error:
        finish_job(runtime, job, "skipped", error.reason)
    except CoupletError as error:
        logger.warning("The %s of %s failed: %s", job.kind, job.target_id, error.detail)
        record_failure(runtime, job, error.code)
    else:
        finish_job(runtime, job, "done", None)
    return True


def claim_job(runtime: Runtime) -> CatalogJob | None:
    """Lease the next job. If its worker dies, it is due again when the lease expires."""
    now = runtime.get_now()
    limit = RateLimitItemPerMinute(runtime.settings.catalog_videos_per_minute)
    with runtime.create_session.begin() as session:
        if find_active_backoff(session, now):
            return None
        job = session.scalar(
            select(CatalogJob)
            .where(CatalogJob.status == "pending", CatalogJob.due_at <= now)
            .order_by(CatalogJob.priority, CatalogJob.id)
            .limit(1)
            .with_for_update(skip_locked=True)
        )
        if job is None:
            return None
        try:
            runtime.rate_limiter.consume("too_many_catalog_jobs", "catalog", limit)
        except RateLimitError:
            return None
        job.attempt_count += 1
        job.due_at = now + timedelta(seconds=runtime.settings.job_lease_seconds)
        return job


def record_failure(runtime: Runtime, job: CatalogJob, code: str) -> None:
    if code in REFUSAL_CODES:
        postpone_refused_job(runtime, job, code)
    elif code == "source_region_locked":
        finish_job(runtime, job, "skipped", code)
    elif job.attempt_count >= MAX_ATTEMPTS:
        finish_job(runtime, job, "failed", code)
    else:
        due_at = runtime.get_now() + FIRST_RETRY_DELAY * 2 ** (job.attempt_count - 1)
        with runtime.create_session.begin() as session:
            update_claimed_job(session, job, reason=code, due_at=due_at)


def postpone_refused_job(runtime: Runtime, job: CatalogJob, code: str) -> None:
    """A refusal says nothing about the job, so it uses up no attempt."""
    now = runtime.get_now()
    with runtime.create_session.begin() as session:
        # Another job runs first after the pause, so that one refused video cannot stall the rest.
        due_at = now + 2 * extend_backoff(session, code, now)
        update_claimed_job(session, job, reason=code, due_at=due_at, attempt_count=job.attempt_count - 1)


def finish_job(runtime: Runtime, job: CatalogJob, status: JobStatus, reason: str | None) -> None:
    now = runtime.get_now()
    with runtime.create_session.begin() as session:
        clear_expired_backoff(session, now)
        update_claimed_job(session, job, status=status, reason=reason, updated_at=now)


def update_claimed_job(session: Session, job: CatalogJob, **values: object) -> None:
    """Change nothing if the job was removed, requested anew or claimed by another worker meanwhile."""
    session.execute(update(CatalogJob).filter_by(id=job.id, due_at=job.due_at).values(**values))

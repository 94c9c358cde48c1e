"""Schedules the jobs that keep the catalog current. Nothing here commits."""

from datetime import datetime, timedelta

from sqlalchemy import delete, false, select, update
from sqlalchemy.orm import Session

from couplet.catalog.models import CatalogJob
from couplet.catalog.service import build_pending_state, upsert_jobs
from couplet.videos.models import Video

LISTING_INTERVAL = timedelta(days=1)
FLAGGED_RECHECK_INTERVAL = timedelta(days=1)
RECHECK_INTERVAL = timedelta(days=30)
ROUTINE_RECHECK_PRIORITY = 1_000_000

IS_FINISHED = CatalogJob.status != "pending"


def queue_due_listings(session: Session, now: datetime) -> None:
    session.execute(
        update(CatalogJob)
        .where(CatalogJob.kind == "listing", IS_FINISHED, CatalogJob.updated_at <= now - LISTING_INTERVAL)
        .values(build_pending_state(now))
    )


def queue_due_rechecks(session: Session, now: datetime) -> None:
    """A finished recheck is kept for a day, so that one which failed is not repeated every hour."""
    previous_day = now - FLAGGED_RECHECK_INTERVAL
    session.execute(
        delete(CatalogJob).where(
            CatalogJob.kind == "recheck", IS_FINISHED, CatalogJob.updated_at <= previous_day
        )
    )
    has_unchecked_report = Video.flagged_at > Video.checked_at
    is_flag_due = Video.flagged_at.is_not(None) & (Video.checked_at <= previous_day)
    is_old = Video.checked_at <= now - RECHECK_INTERVAL
    videos = session.execute(
        select(Video.id, Video.flagged_at).where(
            has_unchecked_report | (Video.is_in_catalog & (is_flag_due | is_old))
        )
    )
    jobs = [
        {"target_id": video_id, "priority": 0 if flagged_at else ROUTINE_RECHECK_PRIORITY}
        for video_id, flagged_at in videos
    ]
    upsert_jobs(session, "recheck", jobs, false(), now)

"""Adds catalog jobs and applies the curator's decisions. Nothing here commits."""

from collections.abc import Iterable, Sequence
from dataclasses import asdict
from datetime import datetime, timedelta
from typing import Any

from sqlalchemy import ColumnElement, delete, true
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from couplet.catalog.models import CatalogJob, JobKind
from couplet.catalog.schemas import CollectionRequest, VideoRequest
from couplet.videos.models import VideoReport
from couplet.videos.service import lock_video

CURATOR_PRIORITY = -2
LISTING_PRIORITY = -1
SKIP_EXPIRY = timedelta(days=7)
INSERT_JOB = insert(CatalogJob)


def build_pending_state(now: datetime) -> dict[str, Any]:
    return {"status": "pending", "reason": None, "attempt_count": 0, "due_at": now, "updated_at": now}


def upsert_jobs(
    session: Session,
    kind: JobKind,
    jobs: Iterable[dict[str, Any]],
    is_replaceable: ColumnElement[bool],
    now: datetime,
) -> int:
    """Add pending jobs, in place of the existing ones that match `is_replaceable`; return their count."""
    rows: dict[str, dict[str, Any]] = {}
    for job in jobs:
        rows.setdefault(job["target_id"], {"kind": kind, **build_pending_state(now), **job})
    if not rows:
        return 0
    upsert = INSERT_JOB.on_conflict_do_update(
        index_elements=["kind", "target_id"],
        set_={column.name: column for column in INSERT_JOB.excluded if column.name != "id"},
        where=is_replaceable,
    )
    return len(session.connection().execute(upsert.returning(CatalogJob.id), list(rows.values())).all())


def queue_listings(session: Session, requests: Iterable[CollectionRequest], now: datetime) -> int:
    jobs = (asdict(request) | {"priority": LISTING_PRIORITY} for request in requests)
    return upsert_jobs(session, "listing", jobs, true(), now)


def queue_imports(
    session: Session, requests: Sequence[VideoRequest], now: datetime, collection_id: str | None = None
) -> int:
    """Queue the videos that are new, that failed, or whose reason for a skip can have changed.

    A video's priority is its index in the collection, so that all channels advance together.
    """
    has_other_lang = CatalogJob.lang.is_distinct_from(INSERT_JOB.excluded.lang)
    # A stream ends, and automatic captions appear some time after an upload.
    is_temporary_skip = (CatalogJob.reason == "live") | (CatalogJob.reason == "no_captions")
    is_replaceable = (
        (CatalogJob.status == "failed")
        | ((CatalogJob.status == "skipped") & has_other_lang)
        | (is_temporary_skip & (CatalogJob.updated_at < now - SKIP_EXPIRY))
    )
    jobs = (
        asdict(request) | {"collection_id": collection_id, "priority": index if collection_id else 0}
        for index, request in enumerate(requests)
    )
    return upsert_jobs(session, "import", jobs, is_replaceable, now)


def queue_curated_import(session: Session, request: VideoRequest, now: datetime) -> None:
    """Queue a video ahead of all others, even one without captions or one that was removed."""
    job = asdict(request) | {"priority": CURATOR_PRIORITY, "requires_captions": False}
    upsert_jobs(session, "import", [job], true(), now)


def reset_catalog_job(job: CatalogJob, now: datetime) -> None:
    for name, value in build_pending_state(now).items():
        setattr(job, name, value)


def remove_video(session: Session, video_id: str, now: datetime) -> None:
    """Take a video out of Discover and out of later imports. Its tracks stay for learners' saved words."""
    upsert_jobs(session, "import", [{"target_id": video_id, "status": "removed"}], true(), now)
    lock_video(session, video_id).is_in_catalog = False
    dismiss_flag(session, video_id)


def dismiss_flag(session: Session, video_id: str) -> None:
    lock_video(session, video_id).flagged_at = None
    session.execute(delete(VideoReport).filter_by(video_id=video_id))

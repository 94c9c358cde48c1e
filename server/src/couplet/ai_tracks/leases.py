"""Hands unfinished jobs to workers. A job whose worker dies is claimed again when its lease expires."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta
from threading import Event, Thread
from uuid import UUID

from sqlalchemy import exists, select, update
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import aliased

from couplet.runtime import Runtime
from couplet.subtitles.models import ACTIVE_STATUSES, Cue, SubtitleTrack

RENEWALS_PER_LEASE = 3

logger = logging.getLogger(__name__)


def claim_job(runtime: Runtime) -> SubtitleTrack | None:
    """Lease the job that has waited longest, so that jobs take turns step by step."""
    now = runtime.get_now()
    source = aliased(SubtitleTrack)
    has_active_source = exists().where(
        source.id == SubtitleTrack.source_track_id, source.status.in_(ACTIVE_STATUSES)
    )
    has_untranslated_cue = exists().where(
        Cue.track_id == SubtitleTrack.source_track_id, Cue.start_ms >= SubtitleTrack.resume_position_ms
    )
    with runtime.create_session.begin() as session:
        track = session.scalar(
            select(SubtitleTrack)
            .where(
                SubtitleTrack.lease_expires_at <= now,
                SubtitleTrack.status.in_(ACTIVE_STATUSES),
                ~has_active_source | has_untranslated_cue,
            )
            .order_by(SubtitleTrack.lease_expires_at)
            .limit(1)
            .with_for_update(of=SubtitleTrack, key_share=True, skip_locked=True)
        )
        if track is not None:
            track.status = "processing"
            track.step_attempt_count += 1
            track.lease_expires_at = now + timedelta(seconds=runtime.settings.job_lease_seconds)
        return track


@contextmanager
def renew_lease(runtime: Runtime, track_id: UUID) -> Iterator[None]:
    """Keep the lease while a step waits for a provider, which can take longer than the lease."""
    lease = timedelta(seconds=runtime.settings.job_lease_seconds)
    is_step_finished = Event()

    def renew_periodically() -> None:
        while not is_step_finished.wait(lease.total_seconds() / RENEWALS_PER_LEASE):
            try:
                with runtime.create_session.begin() as session:
                    session.execute(
                        update(SubtitleTrack)
                        .where(SubtitleTrack.id == track_id, SubtitleTrack.status == "processing")
                        .values(lease_expires_at=runtime.get_now() + lease)
                    )
            except OperationalError:
                logger.warning("The lease of track %s was not renewed", track_id)

    thread = Thread(target=renew_periodically, daemon=True)
    thread.start()
    try:
        yield
    finally:
        is_step_finished.set()
        thread.join()

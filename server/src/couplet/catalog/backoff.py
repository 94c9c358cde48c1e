"""Pauses the catalog jobs while the source refuses this server."""

from datetime import datetime, timedelta

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from couplet.catalog.models import CatalogBackoff

BACKOFF_ID = 1
FIRST_DELAY = timedelta(minutes=1)
MAX_DOUBLING_COUNT = 8


def find_active_backoff(session: Session, now: datetime) -> CatalogBackoff | None:
    return session.scalar(select(CatalogBackoff).where(CatalogBackoff.resumes_at > now))


def extend_backoff(session: Session, reason: str, now: datetime) -> timedelta:
    """Pause for twice as long as after the previous refusal, and return the delay."""
    first_state = insert(CatalogBackoff).values(id=BACKOFF_ID, refusal_count=0, reason=reason, resumes_at=now)
    session.execute(first_state.on_conflict_do_nothing())
    backoff = session.get_one(CatalogBackoff, BACKOFF_ID, with_for_update=True)
    # Requests that were already running when the pause began do not lengthen it.
    if backoff.resumes_at <= now:
        backoff.resumes_at = now + FIRST_DELAY * 2 ** min(backoff.refusal_count, MAX_DOUBLING_COUNT)
        backoff.refusal_count += 1
        backoff.reason = reason
    return backoff.resumes_at - now


def clear_expired_backoff(session: Session, now: datetime) -> None:
    session.execute(delete(CatalogBackoff).where(CatalogBackoff.resumes_at <= now))

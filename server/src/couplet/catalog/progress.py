"""Counts catalog jobs by outcome, for the command line and the curator's site."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass, field

from sqlalchemy import ColumnElement, Text, any_, func, literal, select, true
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Session

from couplet.catalog.models import CatalogJob, JobStatus

REASON_LABELS = {
    "private": "Private",
    "removed": "Deleted from YouTube",
    "unavailable": "Unavailable",
    "not_embeddable": "Cannot be embedded",
    "age_restricted": "Age-restricted",
    "live": "Live or not yet broadcast",
    "other_language": "In another language",
    "unknown_language": "Language unknown",
    "no_captions": "No captions in its language",
    "source_region_locked": "Not offered in the server's country",
    "source_blocked": "YouTube blocked the server",
    "source_throttled": "YouTube throttled the server",
    "captions_withheld": "YouTube withheld the captions",
    "source_failed": "The request to YouTube failed",
    "interrupted": "Interrupted on every attempt",
}


@dataclass
class ImportProgress:
    video_counts: Counter[JobStatus] = field(default_factory=Counter)
    skip_counts: Counter[str] = field(default_factory=Counter)
    """By the label of the reason."""
    failure_counts: Counter[str] = field(default_factory=Counter)
    pending_listing_count: int = 0
    listing_errors: dict[str, str] = field(default_factory=dict)
    """The label of the reason by collection id."""

    @property
    def is_finished(self) -> bool:
        return self.pending_listing_count + self.video_counts["pending"] == 0


def get_reason_label(reason: str | None) -> str:
    return REASON_LABELS.get(reason or "", reason or "")


def load_progress(session: Session, target_ids: Sequence[str] | None = None) -> ImportProgress:
    """Count the jobs of the videos and collections in `target_ids`, or all jobs."""
    is_included: ColumnElement[bool] = true()
    if target_ids is not None:
        # One array parameter, since a statement takes at most 65,535 parameters.
        any_id = any_(literal(list(target_ids), ARRAY(Text)))
        is_included = (CatalogJob.target_id == any_id) | (CatalogJob.collection_id == any_id)
    progress = ImportProgress()
    # Listings are read first: one that is finished has already added its imports.
    for listing in session.scalars(select(CatalogJob).where(CatalogJob.kind == "listing", is_included)):
        if listing.status == "pending":
            progress.pending_listing_count += 1
        elif listing.status != "done":
            progress.listing_errors[listing.target_id] = get_reason_label(listing.reason)
    outcomes = session.execute(
        select(CatalogJob.status, CatalogJob.reason, func.count())
        .where(CatalogJob.kind == "import", is_included)
        .group_by(CatalogJob.status, CatalogJob.reason)
    )
    for status, reason, job_count in outcomes:
        progress.video_counts[status] += job_count
        if status == "skipped":
            progress.skip_counts[get_reason_label(reason)] += job_count
        elif status == "failed":
            progress.failure_counts[get_reason_label(reason)] += job_count
    return progress

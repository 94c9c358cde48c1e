from datetime import datetime
from typing import Literal

from sqlalchemy import BigInteger, Index, Text, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from couplet.database import Base
from couplet.linguistics.shelves import Shelf
from couplet.videos.models import Topic

JobKind = Literal["listing", "import", "recheck"]
JobStatus = Literal["pending", "done", "skipped", "failed", "removed"]


class CatalogJob(Base):
    """The listing of a channel or playlist, the import of a video, or the recheck of a video.

    Finished rows stay. A listing's row is the subscription to new uploads, and an import's row keeps
    a video that was skipped or removed from being imported again.
    """

    __tablename__ = "catalog_jobs"
    __table_args__ = (
        UniqueConstraint("kind", "target_id"),
        Index(None, "priority", "id", postgresql_where=text("status = 'pending'")),
    )

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    kind: Mapped[JobKind] = mapped_column(Text)
    target_id: Mapped[str]
    """A video id or, in a listing, a channel id, an @handle or a playlist id."""
    collection_id: Mapped[str | None] = mapped_column(index=True)
    """The `target_id` of the listing that created this import."""
    max_video_count: Mapped[int] = mapped_column(default=0)
    """How many videos a listing reads."""

    lang: Mapped[str | None]
    """The expected spoken language. None accepts any target language."""
    topics: Mapped[list[Topic]] = mapped_column(ARRAY(Text), default=list)
    shelf: Mapped[Shelf | None] = mapped_column(Text)
    difficulty: Mapped[float | None]
    requires_captions: Mapped[bool] = mapped_column(default=True)

    status: Mapped[JobStatus] = mapped_column(Text)
    reason: Mapped[str | None]
    """Why the job was skipped, or why its last attempt failed; a key of REASON_LABELS."""
    priority: Mapped[int] = mapped_column(default=0)
    """Lower values run first."""
    attempt_count: Mapped[int] = mapped_column(default=0)
    due_at: Mapped[datetime]
    """When a pending job can be claimed. A claim moves it to the end of the lease."""
    updated_at: Mapped[datetime]


class CatalogBackoff(Base):
    """Pauses every catalog job. Its one row exists from a refusal by the source until the next answer."""

    __tablename__ = "catalog_backoffs"

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    refusal_count: Mapped[int]
    reason: Mapped[str]
    resumes_at: Mapped[datetime]

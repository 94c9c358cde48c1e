from datetime import datetime
from typing import Literal, get_args
from uuid import UUID

from sqlalchemy import Connection, ForeignKey, Index, Text, event
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, Mapper, mapped_column

from couplet.database import Base
from couplet.linguistics.shelves import Shelf, get_shelf
from couplet.providers.video_source import UnavailableReason
from couplet.users.models import map_user_id
from couplet.videos.search import fold_text

Topic = Literal[
    "travel", "food", "science", "stories", "culture", "daily_life", "history", "news", "music", "learning"
]
TOPICS: tuple[Topic, ...] = get_args(Topic)

UNSCORED_SHELF: Shelf = "intermediate"


class Video(Base):
    __tablename__ = "videos"

    id: Mapped[str] = mapped_column(primary_key=True)
    title: Mapped[str]
    channel: Mapped[str] = mapped_column(default="")
    duration_sec: Mapped[int] = mapped_column(default=0)
    thumbnail_url: Mapped[str] = mapped_column(default="")
    lang: Mapped[str | None]
    """The spoken language, which is also the Discover catalog that lists the video."""
    has_multiple_audio_languages: Mapped[bool] = mapped_column(default=False)
    caption_langs: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    """The languages of the source's captions, without region or script."""
    are_captions_withheld: Mapped[bool] = mapped_column(default=False)
    """Whether `caption_langs` can be incomplete."""
    has_captions: Mapped[bool] = mapped_column(default=False)
    """Whether a ready track in `lang` is stored."""

    is_in_catalog: Mapped[bool] = mapped_column(default=False)
    topics: Mapped[list[Topic]] = mapped_column(ARRAY(Text), default=list)
    computed_difficulty: Mapped[float | None]
    difficulty_override: Mapped[float | None]
    shelf_override: Mapped[Shelf | None] = mapped_column(Text)

    # derive_columns sets these three whenever the ORM writes the row.
    difficulty: Mapped[float | None]
    shelf: Mapped[Shelf] = mapped_column(Text)
    search_text: Mapped[str]

    unavailable_reason: Mapped[UnavailableReason | None] = mapped_column(Text)
    """Set only from the source's response, never from a report. It hides the video."""
    flagged_at: Mapped[datetime | None] = mapped_column(index=True)
    checked_at: Mapped[datetime]
    """When the source last answered for this video."""
    created_at: Mapped[datetime]


IS_LISTED = Video.is_in_catalog & Video.unavailable_reason.is_(None)
"""The condition for a video to appear in Discover."""

Index(
    "ix_videos_shelf_order",
    Video.lang,
    Video.shelf,
    Video.difficulty,
    Video.id,
    postgresql_include=["search_text", "topics"],
    postgresql_where=IS_LISTED,
)


@event.listens_for(Video, "before_insert")
@event.listens_for(Video, "before_update")
def derive_columns(mapper: Mapper[Video], connection: Connection, video: Video) -> None:
    override = video.difficulty_override
    video.difficulty = video.computed_difficulty if override is None else override
    scored_shelf = UNSCORED_SHELF if video.difficulty is None else get_shelf(video.difficulty)
    video.shelf = video.shelf_override or scored_shelf
    video.search_text = fold_text(f"{video.title} {video.channel or ''}")


class VideoReport(Base):
    """A learner's latest report that a video does not play."""

    __tablename__ = "video_reports"

    user_id: Mapped[UUID] = map_user_id(primary_key=True)
    video_id: Mapped[str] = mapped_column(
        ForeignKey(Video.id, ondelete="CASCADE"), primary_key=True, index=True
    )
    player_error_code: Mapped[int | None]
    created_at: Mapped[datetime]

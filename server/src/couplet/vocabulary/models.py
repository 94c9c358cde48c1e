"""A learner's words and their history. Timestamps are epoch milliseconds, as on the wire."""

import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKeyConstraint, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from couplet.sync.models import SyncedRecord, create_version_index


class Word(SyncedRecord):
    """A saved lemma and its card. The app computes the card, and its columns are replaced together."""

    __tablename__ = "words"
    __table_args__ = (create_version_index(),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    language: Mapped[str]
    lemma: Mapped[str]
    note: Mapped[str]
    note_edited_at: Mapped[int] = mapped_column(BigInteger)
    created_at: Mapped[int] = mapped_column(BigInteger)

    state: Mapped[str]
    stability: Mapped[float]
    difficulty: Mapped[float]
    due_at: Mapped[int] = mapped_column(BigInteger)
    last_reviewed_at: Mapped[int | None] = mapped_column(BigInteger)
    last_reviewed_on: Mapped[datetime.date | None]
    scheduled_days: Mapped[float]
    reps: Mapped[int]
    lapses: Mapped[int]
    log_checksum: Mapped[int] = mapped_column(BigInteger)


def create_word_reference() -> ForeignKeyConstraint:
    """The check is deferred because one flush inserts a word and its rows in no defined order."""
    return ForeignKeyConstraint(
        ["user_id", "word_id"],
        [Word.user_id, Word.id],
        ondelete="CASCADE",
        deferrable=True,
        initially="DEFERRED",
    )


class WordContext(SyncedRecord):
    """One sentence of a word. It copies what it shows, so it outlives its video and its track."""

    __tablename__ = "word_contexts"
    __table_args__ = (
        create_version_index(),
        create_word_reference(),
        Index(None, "user_id", "word_id"),
        Index(None, "user_id", "saved_at", postgresql_where=text("needs_frame")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    word_id: Mapped[UUID]
    saved_at: Mapped[int] = mapped_column(BigInteger)
    """The time of the latest save."""
    surface: Mapped[str]

    sentence: Mapped[str]
    surface_start: Mapped[int]
    surface_end: Mapped[int]
    sentence_edited_at: Mapped[int] = mapped_column(BigInteger)

    meaning: Mapped[str]
    meaning_source: Mapped[str]
    meaning_edited_at: Mapped[int] = mapped_column(BigInteger)

    sentence_translation: Mapped[str | None]
    phonetic: Mapped[str | None]
    audio_url: Mapped[str | None]

    video_id: Mapped[str]
    video_title: Mapped[str]
    track_id: Mapped[str]
    cue_index: Mapped[int]
    first_token_index: Mapped[int]
    last_token_index: Mapped[int]
    timestamp_ms: Mapped[int]
    end_timestamp_ms: Mapped[int]
    thumbnail_url: Mapped[str | None]
    frame_url: Mapped[str | None]
    needs_frame: Mapped[bool]


class ReviewLog(SyncedRecord):
    __tablename__ = "review_logs"
    __table_args__ = (create_version_index(), create_word_reference(), Index(None, "user_id", "word_id"))

    id: Mapped[UUID] = mapped_column(primary_key=True)
    word_id: Mapped[UUID]
    rating: Mapped[int]
    reviewed_at: Mapped[int] = mapped_column(BigInteger)
    reviewed_on: Mapped[datetime.date]
    elapsed_days: Mapped[float]
    scheduled_days: Mapped[float]
    due_at: Mapped[int] = mapped_column(BigInteger)
    is_revoked: Mapped[bool]
    recorded_at: Mapped[int] = mapped_column(BigInteger)
    """The operation's timestamp, which is comparable across devices; `reviewed_at` is device time."""


class ReviewActivity(SyncedRecord):
    """One review without its word. It shares the id of its log and outlives it."""

    __tablename__ = "review_activities"
    __table_args__ = (create_version_index(),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    date: Mapped[datetime.date]
    language: Mapped[str]
    card_state: Mapped[str]
    is_recalled: Mapped[bool]
    is_revoked: Mapped[bool]


class WatchSession(SyncedRecord):
    __tablename__ = "watch_sessions"
    __table_args__ = (create_version_index(),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    video_id: Mapped[str]
    date: Mapped[datetime.date]
    seconds_watched: Mapped[int]


class TranslatedWord(SyncedRecord):
    __tablename__ = "translated_words"
    __table_args__ = (create_version_index(),)

    language: Mapped[str] = mapped_column(primary_key=True)
    lemma: Mapped[str] = mapped_column(primary_key=True)
    last_at: Mapped[int] = mapped_column(BigInteger)


class KnownWord(SyncedRecord):
    __tablename__ = "known_words"
    __table_args__ = (create_version_index(),)

    language: Mapped[str] = mapped_column(primary_key=True)
    lemma: Mapped[str] = mapped_column(primary_key=True)
    is_known: Mapped[bool]
    edited_at: Mapped[int] = mapped_column(BigInteger)

"""The learner's records on the wire. The app enforces the same text limits before it stores an edit."""

import datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from couplet.linguistics.languages import TargetLanguage
from couplet.schemas import ApiModel, StorableText

MAX_TIMESTAMP = 253_402_300_799_999
"""The last millisecond of the year 9999."""
MAX_INTERVAL_DAYS = 36_500
MAX_SAFE_INTEGER = 2**53 - 1

Timestamp = Annotated[int, Field(ge=0, le=MAX_TIMESTAMP, description="Epoch milliseconds")]
Int32 = Annotated[int, Field(ge=0, le=2**31 - 1)]
IntervalDays = Annotated[float, Field(ge=0, le=MAX_INTERVAL_DAYS)]
Identifier = Annotated[StorableText, Field(min_length=1, max_length=64)]
Lemma = Annotated[StorableText, Field(min_length=1, max_length=500)]
Paragraph = Annotated[StorableText, Field(max_length=5000)]
Url = Annotated[StorableText, Field(max_length=2000)]

CardState = Literal["new", "learning", "review", "relearning"]


class LemmaKey(ApiModel):
    language: TargetLanguage
    lemma: Lemma


class CardRecord(ApiModel):
    state: CardState
    stability: IntervalDays
    difficulty: Annotated[float, Field(ge=0, le=10)]
    due_at: Timestamp
    last_reviewed_at: Timestamp | None
    last_reviewed_on: datetime.date | None
    scheduled_days: IntervalDays
    reps: Int32
    lapses: Int32
    log_checksum: Annotated[int, Field(ge=0, le=MAX_SAFE_INTEGER)]


class WordRecord(LemmaKey):
    id: UUID
    note: Paragraph
    created_at: Timestamp
    card: CardRecord


class Sentence(ApiModel):
    sentence: Paragraph
    surface_start: Int32
    surface_end: Int32

    @model_validator(mode="after")
    def validate_range(self) -> Self:
        if not self.surface_start <= self.surface_end <= len(self.sentence.encode("utf-16-le")) // 2:
            raise ValueError("surfaceStart and surfaceEnd must be a UTF-16 range of sentence")
        return self


class Meaning(ApiModel):
    meaning: Annotated[StorableText, Field(max_length=2000)]
    meaning_source: Literal["default", "model", "chosen", "typed"]


class ContextDetails(ApiModel):
    sentence_translation: Paragraph | None
    phonetic: Annotated[StorableText, Field(max_length=1000)] | None
    audio_url: Url | None


class ContextContent(Sentence, Meaning, ContextDetails):
    surface: Lemma
    video_id: Identifier
    video_title: Annotated[StorableText, Field(max_length=500)]
    track_id: Identifier
    cue_index: Int32
    first_token_index: Int32
    last_token_index: Int32
    timestamp_ms: Int32
    end_timestamp_ms: Int32
    thumbnail_url: Url | None


class ContextRecord(ContextContent):
    id: UUID
    word_id: UUID
    frame_url: str | None
    saved_at: Timestamp


class ReviewLogRecord(ApiModel):
    id: UUID
    word_id: UUID
    rating: Literal[1, 2, 3, 4]
    reviewed_at: Timestamp
    reviewed_on: datetime.date
    elapsed_days: Annotated[float, Field(ge=0, allow_inf_nan=False)]
    scheduled_days: IntervalDays
    due_at: Timestamp
    is_revoked: bool


class ReviewActivityRecord(ApiModel):
    id: UUID
    date: datetime.date
    language: TargetLanguage
    card_state: CardState
    is_recalled: bool
    is_revoked: bool


class WatchSessionRecord(ApiModel):
    id: UUID
    video_id: Identifier
    date: datetime.date
    seconds_watched: Annotated[int, Field(ge=0, le=86_400)]


class TranslatedWordRecord(LemmaKey):
    last_at: Timestamp


class KnownWordRecord(LemmaKey):
    is_known: bool


class NewContext(LemmaKey):
    context_id: UUID
    context: ContextContent


class SavedWord(ApiModel):
    word: WordRecord
    context: ContextRecord

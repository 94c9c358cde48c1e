from typing import TypedDict
from uuid import UUID

from sqlalchemy import ARRAY, BigInteger, Identity, Index, Text, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from couplet.database import Base


class StoredSense(TypedDict):
    gloss: str
    labels: list[str]


class DictionarySource(Base):
    """The part of one imported file that describes the words of `lang`.

    Rows refer to it without a foreign key, whose check for each row would slow COPY down.
    """

    __tablename__ = "dictionary_sources"

    id: Mapped[int] = mapped_column(primary_key=True)
    name: Mapped[str]
    lang: Mapped[str]
    gloss_lang: Mapped[str]
    entry_count: Mapped[int]
    is_sample: Mapped[bool]
    """A sample is deleted when another source for its language pair is imported."""


class DictionaryEntry(Base):
    """One word with one part of speech and etymology. Ids ascend in the order of the source."""

    __tablename__ = "dictionary_entries"
    __table_args__ = (
        Index(None, "key", "lang"),
        Index(None, "recording_id", postgresql_where=text("recording_id IS NOT NULL")),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    source_id: Mapped[int]
    lang: Mapped[str]
    gloss_lang: Mapped[str]
    key: Mapped[str] = mapped_column(Text(collation="C"))
    headword: Mapped[str]
    pos: Mapped[str | None]
    """A PartOfSpeech, or "symbol" for a letter, a symbol or an affix."""
    readings: Mapped[list[str]] = mapped_column(ARRAY(Text))
    ipa: Mapped[str | None]
    recording_id: Mapped[UUID | None]
    recording_url: Mapped[str | None]
    senses: Mapped[list[StoredSense]] = mapped_column(JSONB)
    linked_keys: Mapped[list[str]] = mapped_column(ARRAY(Text))
    """The keys of the words of which this one is an inflection or a variant."""


class DictionaryTranslation(Base):
    """A member of a synset: one sense of a headword together with its translations."""

    __tablename__ = "dictionary_translations"
    __table_args__ = (Index(None, "key", "lang"),)

    source_id: Mapped[int] = mapped_column(primary_key=True)
    synset_index: Mapped[int] = mapped_column(primary_key=True)
    member_index: Mapped[int] = mapped_column(primary_key=True)
    """0 is the headword."""
    member_count: Mapped[int]
    lang: Mapped[str]
    key: Mapped[str] = mapped_column(Text(collation="C"))
    word: Mapped[str]
    pos: Mapped[str | None]


class CachedRecording(Base):
    __tablename__ = "cached_recordings"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    audio: Mapped[bytes]
    credit: Mapped[str | None]

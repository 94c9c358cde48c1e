"""Reads the records that changed after a cursor, one page at a time."""

from typing import Any
from uuid import UUID

from sqlalchemy import select, union_all
from sqlalchemy.orm import Session

from couplet.sync.models import Setting, SyncedRecord, Tombstone
from couplet.sync.schemas import Changes
from couplet.vocabulary.models import (
    KnownWord,
    ReviewActivity,
    ReviewLog,
    TranslatedWord,
    WatchSession,
    Word,
    WordContext,
)

PAGE_SIZE = 2000

MODELS_BY_FIELD: dict[str, type[SyncedRecord]] = {
    "tombstones": Tombstone,
    "words": Word,
    "contexts": WordContext,
    "review_logs": ReviewLog,
    "review_activities": ReviewActivity,
    "watch_sessions": WatchSession,
    "translated_words": TranslatedWord,
    "known_words": KnownWord,
    "settings": Setting,
}


def find_page_end(session: Session, user_id: UUID, cursor: int, latest_version: int) -> int:
    """Return the version of the last record on the page after `cursor`."""
    if latest_version - cursor <= PAGE_SIZE:
        return latest_version
    versions = union_all(
        *(
            select(model.version)
            .where(model.user_id == user_id, model.version > cursor)
            .order_by(model.version)
            .limit(PAGE_SIZE)
            for model in MODELS_BY_FIELD.values()
        )
    )
    page_end: int | None = session.scalar(versions.order_by("version").offset(PAGE_SIZE - 1).limit(1))
    return page_end or latest_version


def load_rows(
    session: Session, model: type[SyncedRecord], user_id: UUID, cursor: int, page_end: int
) -> list[dict[str, Any]]:
    """Load plain rows, which are several times faster to load than ORM objects."""
    if page_end <= cursor:
        return []
    columns = [column for column in model.__table__.columns if column.name != "user_id"]
    result = session.execute(
        select(*columns).where(model.user_id == user_id, model.version > cursor, model.version <= page_end)
    )
    column_names = list(result.keys())
    return [dict(zip(column_names, row, strict=True)) for row in result.all()]


def get_changes(session: Session, user_id: UUID, cursor: int, page_end: int) -> Changes:
    rows = {
        field_name: load_rows(session, model, user_id, cursor, page_end)
        for field_name, model in MODELS_BY_FIELD.items()
    }
    rows["words"] = [{**row, "card": row} for row in rows["words"]]
    return Changes.model_validate(rows)

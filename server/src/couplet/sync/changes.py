"""Reads the records that changed after a cursor, one page at a time.

PostgreSQL renders a page as JSON in one statement, because building a Python object per record would
dominate a restore. The statement is derived from the record schemas.
"""

from itertools import chain
from typing import Any, get_args
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import ColumnElement, Text, bindparam, func, literal_column, select, union_all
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
from couplet.vocabulary.schemas import CardRecord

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


def build_json_object(values_by_field: dict[str, ColumnElement[Any]]) -> ColumnElement[Any]:
    pairs = [(literal_column(f"'{to_camel(name)}'", Text), value) for name, value in values_by_field.items()]
    return func.json_build_object(*chain.from_iterable(pairs))


def build_column(model: type[SyncedRecord], field_name: str) -> ColumnElement[Any]:
    if field_name == "card":
        return build_json_object({name: getattr(model, name) for name in CardRecord.model_fields})
    return model.__table__.columns[field_name]


def build_cursor_condition(model: type[SyncedRecord]) -> ColumnElement[bool]:
    return (model.user_id == bindparam("user_id")) & (model.version > bindparam("cursor"))


def build_record_list(field_name: str, model: type[SyncedRecord]) -> ColumnElement[Any]:
    [schema] = get_args(Changes.model_fields[field_name].annotation)
    records = (
        select(*(build_column(model, name).label(to_camel(name)) for name in schema.model_fields))
        .where(build_cursor_condition(model), model.version <= bindparam("page_end"))
        .subquery()
    )
    return select(
        func.coalesce(func.json_agg(records.table_valued()), literal_column("'[]'"))
    ).scalar_subquery()


CHANGES_QUERY = select(
    build_json_object({name: build_record_list(name, model) for name, model in MODELS_BY_FIELD.items()}).cast(
        Text
    )
)

PAGE_END_QUERY = (
    union_all(
        *(
            select(model.version)
            .where(build_cursor_condition(model))
            .order_by(model.version)
            .limit(bindparam("page_size"))
            for model in MODELS_BY_FIELD.values()
        )
    )
    .order_by("version")
    .offset(bindparam("last_index"))
    .limit(1)
)

NO_CHANGES_JSON = Changes.model_validate(dict.fromkeys(MODELS_BY_FIELD, ())).model_dump_json(by_alias=True)


def find_page_end(session: Session, user_id: UUID, cursor: int, latest_version: int, page_size: int) -> int:
    """Return the version of the last record on the page after `cursor`."""
    if latest_version - cursor <= page_size:
        return latest_version
    parameters = {"user_id": user_id, "cursor": cursor, "page_size": page_size, "last_index": page_size - 1}
    page_end: int | None = session.scalar(PAGE_END_QUERY, parameters)
    return page_end or latest_version


def get_changes_json(session: Session, user_id: UUID, cursor: int, page_end: int) -> str:
    """Return the records whose version is above `cursor` and at most `page_end`, as `Changes` JSON."""
    if page_end <= cursor:
        return NO_CHANGES_JSON
    return session.scalars(CHANGES_QUERY, {"user_id": user_id, "cursor": cursor, "page_end": page_end}).one()

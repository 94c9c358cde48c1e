"""Applies a device's operations and returns the changes that it lacks."""

from collections import defaultdict
from collections.abc import Callable, Iterator, Sequence
from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

import orjson
from sqlalchemy import select
from sqlalchemy.orm import Session

from couplet.errors import InvalidInputError
from couplet.sync import operations
from couplet.sync.batch import TOMBSTONE_KINDS, RecordBatch, RecordKey
from couplet.sync.changes import find_page_end, get_changes_json
from couplet.sync.merge_settings import set_setting
from couplet.sync.models import ClampedOperation, SyncedRecord, Tombstone
from couplet.sync.operations import Operation
from couplet.sync.schemas import InvalidOperation, OperationResult, SyncRequest, SyncSummary
from couplet.vocabulary import merge_activity, merge_words
from couplet.vocabulary.models import (
    KnownWord,
    ReviewActivity,
    ReviewLog,
    TranslatedWord,
    WatchSession,
    Word,
    WordContext,
)
from couplet.vocabulary.schemas import NewContext, SavedWord

HANDLERS: dict[type[operations.BaseOperation], Callable[[RecordBatch, Any], None]] = {
    operations.SaveContext: merge_words.save_context,
    operations.RemoveContext: merge_words.remove_context,
    operations.EditMeaning: merge_words.edit_meaning,
    operations.EditSentence: merge_words.edit_sentence,
    operations.AddContextDetails: merge_words.add_context_details,
    operations.EditNote: merge_words.edit_note,
    operations.DeleteWord: merge_words.delete_word,
    operations.AddReview: merge_activity.add_review,
    operations.RevokeReview: merge_activity.revoke_review,
    operations.ReplaceCard: merge_activity.replace_card,
    operations.RecordWatchSession: merge_activity.record_watch_session,
    operations.RecordTranslation: merge_activity.record_translation,
    operations.SetKnown: merge_activity.set_known,
    operations.SetSetting: set_setting,
}
"""A handler raises InvalidInputError before it changes the content of any record."""


def to_timestamp(time: datetime) -> int:
    return int(time.timestamp() * 1000)


def list_record_keys(operation: Operation) -> Iterator[tuple[type[SyncedRecord], RecordKey]]:
    """Yield the records to prefetch for `operation`. Its handler loads any other on demand."""
    match operation:
        case operations.SaveContext():
            yield Word, (merge_words.get_word_id(operation),)
            yield WordContext, (operation.context_id,)
        case operations.ContextOperation():
            yield WordContext, (operation.context_id,)
        case operations.WordOperation():
            yield Word, (operation.word_id,)
        case operations.AddReview():
            yield Word, (operation.log.word_id,)
            yield ReviewActivity, (operation.log.id,)
        case operations.RevokeReview():
            yield ReviewLog, (operation.log_id,)
            yield ReviewActivity, (operation.log_id,)
        case operations.RecordWatchSession():
            yield WatchSession, (operation.session.id,)
        case operations.RecordTranslation():
            yield TranslatedWord, (operation.language, operation.lemma)
        case operations.SetKnown():
            yield KnownWord, (operation.language, operation.lemma)


def prefetch_records(batch: RecordBatch, batch_operations: Sequence[Operation]) -> None:
    keys_by_model: dict[type[SyncedRecord], list[RecordKey]] = defaultdict(list)
    for operation in batch_operations:
        for model, key in list_record_keys(operation):
            keys_by_model[model].append(key)
            if model in TOMBSTONE_KINDS:
                keys_by_model[Tombstone].append((*key, TOMBSTONE_KINDS[model]))
    for model, keys in keys_by_model.items():
        batch.prefetch(model, keys)


def clamp_timestamps(batch: RecordBatch, batch_operations: Sequence[Operation], now: int) -> None:
    """Move future timestamps to the present, preserving their order."""
    query = select(ClampedOperation.id, ClampedOperation.timestamp).where(
        ClampedOperation.user_id == batch.user_id,
        ClampedOperation.id.in_([operation.id for operation in batch_operations]),
    )
    clamped_timestamps = {row.id: row.timestamp for row in batch.session.execute(query)}
    for operation in batch_operations:
        max_timestamp = max(now, batch.state.latest_timestamp + 1)
        if operation.id not in clamped_timestamps and operation.timestamp > max_timestamp:
            clamped_timestamps[operation.id] = max_timestamp
            batch.session.add(
                ClampedOperation(user_id=batch.user_id, id=operation.id, timestamp=max_timestamp)
            )
        operation.timestamp = clamped_timestamps.get(operation.id, operation.timestamp)
        batch.state.latest_timestamp = max(batch.state.latest_timestamp, operation.timestamp)


def apply_operation(batch: RecordBatch, operation: Operation | InvalidOperation) -> OperationResult:
    if isinstance(operation, InvalidOperation):
        return OperationResult(error_code="invalid_operation", detail=operation.detail)
    try:
        HANDLERS[type(operation)](batch, operation)
    except InvalidInputError as error:
        return OperationResult(error_code=error.code, detail=error.detail)
    return OperationResult(error_code=None, detail=None)


def apply_operations(
    batch: RecordBatch, batch_operations: Sequence[Operation | InvalidOperation], now: datetime
) -> list[OperationResult]:
    valid_operations = [item for item in batch_operations if not isinstance(item, InvalidOperation)]
    if valid_operations:
        clamp_timestamps(batch, valid_operations, to_timestamp(now))
        prefetch_records(batch, valid_operations)
    results = [apply_operation(batch, operation) for operation in batch_operations]
    batch.session.flush()
    return results


def sync_device(session: Session, user_id: UUID, request: SyncRequest, now: datetime) -> bytes:
    """Return `SyncResponse` JSON."""
    batch = RecordBatch(session, user_id)
    # A cursor ahead of the counter means that the database was restored from a backup.
    cursor = request.cursor if request.cursor and request.cursor <= batch.state.version else 0
    results = apply_operations(batch, request.operations, now)
    latest_version = batch.state.version
    is_upload_only = request.cursor is None
    page_end = (
        cursor
        if is_upload_only
        else find_page_end(session, user_id, cursor, latest_version, request.page_size)
    )
    summary = SyncSummary(
        results=results,
        cursor=None if is_upload_only else page_end,
        has_more=page_end < latest_version,
        server_time=max(to_timestamp(now), batch.state.latest_timestamp),
    )
    changes = orjson.Fragment(get_changes_json(session, user_id, cursor, page_end))
    return orjson.dumps({**summary.model_dump(by_alias=True), "changes": changes})


def save_word_context(session: Session, user_id: UUID, new_context: NewContext, now: datetime) -> SavedWord:
    """Apply one save that is later than every previous operation, and return the stored records."""
    batch = RecordBatch(session, user_id)
    timestamp = max(to_timestamp(now), batch.state.latest_timestamp + 1)
    operation = operations.SaveContext(
        **dict(new_context), type="saveContext", id=uuid4(), timestamp=timestamp
    )
    [result] = apply_operations(batch, [operation], now)
    if result.error_code is not None:
        raise InvalidInputError(result.error_code, str(result.detail))
    word = batch.find(Word, merge_words.get_word_id(new_context))
    return SavedWord.model_validate(
        {"word": {**vars(word), "card": word}, "context": batch.find(WordContext, new_context.context_id)}
    )

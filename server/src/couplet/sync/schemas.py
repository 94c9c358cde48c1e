from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, ValidationError, ValidatorFunctionWrapHandler, WrapValidator

from couplet.schemas import ApiModel
from couplet.sync.operations import Operation, SettingRecord
from couplet.vocabulary.schemas import (
    MAX_SAFE_INTEGER,
    ContextRecord,
    KnownWordRecord,
    ReviewActivityRecord,
    ReviewLogRecord,
    Timestamp,
    TranslatedWordRecord,
    WatchSessionRecord,
    WordRecord,
)

MAX_OPERATION_COUNT = 500
MAX_PAGE_SIZE = 2000

Cursor = Annotated[int, Field(ge=0, le=MAX_SAFE_INTEGER)]


class OperationResult(ApiModel):
    error_code: str | None
    """Null unless the operation was rejected. An operation that loses a merge is not rejected."""
    detail: str | None


class InvalidOperation(ApiModel):
    detail: str


def capture_validation_error(value: object, handler: ValidatorFunctionWrapHandler) -> object:
    """Replace an invalid operation with its error, so that the rest of the batch is still applied."""
    try:
        return handler(value)
    except ValidationError as error:
        first_error = error.errors(include_input=False)[0]
        location = ".".join(str(part) for part in first_error["loc"])
        return InvalidOperation(detail=f"{location or 'operation'}: {first_error['type']}")


class SyncRequest(ApiModel):
    cursor: Cursor | None = Field(description="0 on a new device; null to upload without downloading")
    operations: list[Annotated[Operation, WrapValidator(capture_validation_error)]] = Field(
        max_length=MAX_OPERATION_COUNT
    )
    page_size: int = Field(default=MAX_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


class TombstoneRecord(ApiModel):
    kind: Literal["word", "context", "reviewLog"]
    id: UUID


class Changes(ApiModel):
    tombstones: list[TombstoneRecord]
    words: list[WordRecord]
    contexts: list[ContextRecord]
    review_logs: list[ReviewLogRecord]
    review_activities: list[ReviewActivityRecord]
    watch_sessions: list[WatchSessionRecord]
    translated_words: list[TranslatedWordRecord]
    known_words: list[KnownWordRecord]
    settings: list[SettingRecord]


class SyncSummary(ApiModel):
    results: list[OperationResult] = Field(description="One per operation, in order")
    cursor: Cursor | None
    has_more: bool
    server_time: Timestamp


class SyncResponse(SyncSummary):
    changes: Changes

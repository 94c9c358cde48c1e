"""The operations that a device uploads. Each one is idempotent."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from couplet.schemas import ApiModel, StorableText
from couplet.vocabulary.schemas import (
    CardRecord,
    ContextDetails,
    Identifier,
    KnownWordRecord,
    LemmaKey,
    Meaning,
    NewContext,
    Paragraph,
    ReviewActivityRecord,
    ReviewLogRecord,
    Sentence,
    Timestamp,
    WatchSessionRecord,
)


class SettingRecord(ApiModel):
    key: Identifier
    value: Annotated[StorableText, Field(max_length=2000, description="JSON text")]


class BaseOperation(ApiModel):
    id: UUID
    timestamp: Timestamp


class ContextOperation(BaseOperation):
    context_id: UUID


class WordOperation(BaseOperation):
    word_id: UUID


class SaveContext(BaseOperation, NewContext):
    type: Literal["saveContext"]


class RemoveContext(ContextOperation):
    type: Literal["removeContext"]


class EditMeaning(ContextOperation, Meaning):
    type: Literal["editMeaning"]


class EditSentence(ContextOperation, Sentence):
    type: Literal["editSentence"]


class AddContextDetails(ContextOperation, ContextDetails):
    type: Literal["addContextDetails"]


class EditNote(WordOperation):
    type: Literal["editNote"]
    note: Paragraph


class DeleteWord(WordOperation):
    type: Literal["deleteWord"]


class ReplaceCard(WordOperation):
    type: Literal["replaceCard"]
    card: CardRecord


class AddReview(BaseOperation):
    type: Literal["addReview"]
    log: ReviewLogRecord
    activity: ReviewActivityRecord
    card: CardRecord


class RevokeReview(BaseOperation):
    type: Literal["revokeReview"]
    log_id: UUID
    card: CardRecord | None


class RecordWatchSession(BaseOperation):
    type: Literal["recordWatchSession"]
    session: WatchSessionRecord


class RecordTranslation(BaseOperation, LemmaKey):
    type: Literal["recordTranslation"]


class SetKnown(BaseOperation, KnownWordRecord):
    type: Literal["setKnown"]


class SetSetting(BaseOperation, SettingRecord):
    type: Literal["setSetting"]


Operation = Annotated[
    SaveContext
    | RemoveContext
    | EditMeaning
    | EditSentence
    | AddContextDetails
    | EditNote
    | DeleteWord
    | ReplaceCard
    | AddReview
    | RevokeReview
    | RecordWatchSession
    | RecordTranslation
    | SetKnown
    | SetSetting,
    Field(discriminator="type"),
]

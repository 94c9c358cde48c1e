"""One user's records during one locked transaction."""

from collections import defaultdict
from collections.abc import Iterable
from typing import TypeVar, cast
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session, class_mapper

from couplet.errors import InvalidInputError
from couplet.sync.models import SyncedRecord, SyncState, Tombstone
from couplet.users.locking import lock_user
from couplet.vocabulary.models import ReviewLog, Word, WordContext

Record = TypeVar("Record", bound=SyncedRecord)
Deletable = TypeVar("Deletable", Word, WordContext, ReviewLog)
RecordKey = tuple[object, ...]
"""A primary key without `user_id`."""

TOMBSTONE_KINDS: dict[type[SyncedRecord], str] = {
    Word: "word",
    WordContext: "context",
    ReviewLog: "reviewLog",
}


def get_record_key(record: SyncedRecord) -> RecordKey:
    return tuple(class_mapper(type(record)).primary_key_from_instance(record)[1:])


class RecordBatch:
    """Locks the user, restricts every access to that user's rows and gives each change a version.

    Rows are prefetched and flushed in bulk, so a batch costs a few statements per table.
    """

    def __init__(self, session: Session, user_id: UUID) -> None:
        lock_user(session, user_id)
        self.session = session
        self.user_id = user_id
        self.state = session.get(SyncState, user_id, populate_existing=True) or SyncState(
            user_id=user_id, version=0, latest_timestamp=0
        )
        session.add(self.state)
        self._records: dict[type[SyncedRecord], dict[RecordKey, SyncedRecord | None]] = defaultdict(dict)

    def prefetch(self, model: type[SyncedRecord], keys: Iterable[RecordKey]) -> None:
        records = self._records[model]
        missing_keys = {key for key in keys if key not in records}
        if not missing_keys:
            return
        # A list per column can match extra rows of the user, but is planned much faster than tuples.
        columns = class_mapper(model).primary_key[1:]
        conditions = [
            column.in_({key[index] for key in missing_keys}) for index, column in enumerate(columns)
        ]
        query = select(model).where(model.user_id == self.user_id, *conditions)
        records.update(dict.fromkeys(missing_keys))
        for record in self.session.scalars(query.execution_options(populate_existing=True)):
            records[get_record_key(record)] = record

    def find(self, model: type[Record], *key: object) -> Record | None:
        self.prefetch(model, [key])
        return cast(Record | None, self._records[model][key])

    def publish(self, record: SyncedRecord) -> None:
        """Store `record` with a new version, so that every device receives it.

        A record is published even when an operation on it loses a merge: the sender has applied
        the operation locally, and must be corrected.
        """
        self.state.version += 1
        record.user_id = self.user_id
        record.version = self.state.version
        self.session.add(record)
        self._records[type(record)][get_record_key(record)] = record

    def find_tombstone(self, model: type[Deletable], record_id: UUID) -> Tombstone | None:
        return self.find(Tombstone, record_id, TOMBSTONE_KINDS[model])

    def is_deleted_since(self, model: type[Deletable], record_id: UUID, timestamp: int) -> bool:
        tombstone = self.find_tombstone(model, record_id)
        return tombstone is not None and tombstone.deleted_at >= timestamp

    def add_tombstone(self, model: type[Deletable], record_id: UUID, timestamp: int) -> None:
        tombstone = self.find_tombstone(model, record_id) or Tombstone(
            id=record_id, kind=TOMBSTONE_KINDS[model], deleted_at=timestamp
        )
        tombstone.deleted_at = max(tombstone.deleted_at, timestamp)
        self.publish(tombstone)

    def republish(self, model: type[Deletable], record_id: UUID) -> Deletable | None:
        """Publish and return the record; for a deleted one, publish its tombstone and return None."""
        record = self.find(model, record_id)
        current = record or self.find_tombstone(model, record_id)
        if current is None:
            raise InvalidInputError("unknown_record", f"No {TOMBSTONE_KINDS[model]} has the id {record_id}")
        self.publish(current)
        return record

    def delete(self, model: type[Deletable], records: list[Deletable], timestamp: int) -> None:
        self.prefetch(Tombstone, [(record.id, TOMBSTONE_KINDS[model]) for record in records])
        self.session.flush()
        for record in records:
            self.session.delete(record)
            self._records[model][(record.id,)] = None
            self.add_tombstone(model, record.id, timestamp)
        # A later operation of the batch can insert the same primary key.
        self.session.flush()

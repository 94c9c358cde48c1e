"""The bookkeeping of the sync protocol. Timestamps are epoch milliseconds."""

from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from couplet.database import Base
from couplet.users.models import User, map_user_id


class SyncState(Base):
    __tablename__ = "sync_states"

    user_id: Mapped[UUID] = map_user_id(primary_key=True)
    version: Mapped[int] = mapped_column(BigInteger)
    """Counts the user's changes. It is incremented only under the user's row lock."""
    latest_timestamp: Mapped[int] = mapped_column(BigInteger)
    """The largest timestamp that any of the user's operations was applied with."""


class SyncedRecord(Base):
    """A row that is sent to every device whose cursor is below its `version`."""

    __abstract__ = True

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), primary_key=True, sort_order=-1
    )
    version: Mapped[int] = mapped_column(BigInteger)


def create_version_index() -> Index:
    return Index(None, "user_id", "version")


class Tombstone(SyncedRecord):
    """The latest deletion of a word, context or log. It remains when a later save restores the record."""

    __tablename__ = "tombstones"
    __table_args__ = (create_version_index(),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    kind: Mapped[str] = mapped_column(primary_key=True)
    deleted_at: Mapped[int] = mapped_column(BigInteger)


class Setting(SyncedRecord):
    __tablename__ = "settings"
    __table_args__ = (create_version_index(),)

    key: Mapped[str] = mapped_column(primary_key=True)
    value: Mapped[str]
    """JSON text."""
    edited_at: Mapped[int] = mapped_column(BigInteger)


class ClampedOperation(Base):
    """An operation whose future timestamp was clamped. A repeat must get the same timestamp."""

    __tablename__ = "clamped_operations"

    user_id: Mapped[UUID] = map_user_id(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    timestamp: Mapped[int] = mapped_column(BigInteger)

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, MappedColumn, mapped_column

from couplet.database import Base


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    interface_lang: Mapped[str]
    target_lang: Mapped[str]
    native_lang: Mapped[str]
    level_framework: Mapped[str]
    level_threshold: Mapped[str | None]
    time_zone: Mapped[str]
    created_at: Mapped[datetime]


def map_user_id(*, primary_key: bool = False) -> MappedColumn[UUID]:
    """Declare an indexed reference to a user; deleting the user deletes the row."""
    return mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), primary_key=primary_key, index=not primary_key
    )

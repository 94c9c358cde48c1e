from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

from couplet.database import Base
from couplet.users.models import map_user_id


class SignInCode(Base):
    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hmac: Mapped[str]
    attempts_left: Mapped[int]
    expires_at: Mapped[datetime]


class UserSession(Base):
    """One signed-in device. Deleting the row revokes its tokens."""

    __tablename__ = "user_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = map_user_id()
    expires_at: Mapped[datetime]

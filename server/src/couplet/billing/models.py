from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam
from sqlalchemy.orm import Mapped, mapped_column

from couplet.database import Base
from couplet.users.models import map_user_id


class Purchase(Base):
    __tablename__ = "purchases"

    transaction_id: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = map_user_id()
    source: Mapped[str]
    is_trial: Mapped[bool]
    expires_at: Mapped[datetime]


IS_PURCHASE_ACTIVE = Purchase.expires_at > bindparam("now")
"""The condition for a purchase to grant Premium at the statement's parameter `now`."""

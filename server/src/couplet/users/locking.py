from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from couplet.errors import UnauthorizedError
from couplet.users.models import User


class AccountDeletedError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__("account_deleted", "The account no longer exists")


def lock_user(session: Session, user_id: UUID) -> None:
    """Serialize the transactions that write a user's rows. Call it before the first write.

    FOR NO KEY UPDATE does not conflict with the lock that a foreign-key check takes; FOR UPDATE deadlocks.
    """
    if session.scalar(select(User.id).where(User.id == user_id).with_for_update(key_share=True)) is None:
        raise AccountDeletedError

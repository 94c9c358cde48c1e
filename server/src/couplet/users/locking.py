from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from couplet.errors import UnauthorizedError
from couplet.users.models import User

LOCK_QUERY = select(User.id).where(User.id == bindparam("user_id")).with_for_update(key_share=True)


class AccountDeletedError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__("account_deleted", "The account no longer exists")


def lock_user(session: Session, user_id: UUID) -> None:
    """Serialize the transactions that write a user's rows. Call it before the first write.

    FOR NO KEY UPDATE does not conflict with the lock that a foreign-key check takes; FOR UPDATE deadlocks.
    """
    if session.scalar(LOCK_QUERY, {"user_id": user_id}) is None:
        raise AccountDeletedError

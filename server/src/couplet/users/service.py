from datetime import datetime
from pathlib import Path
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from couplet.auth.models import SignInCode
from couplet.billing.service import get_entitlement
from couplet.quotas.service import get_quotas
from couplet.runtime import Runtime
from couplet.settings import Settings
from couplet.users.models import User
from couplet.users.schemas import Account, Features, Profile, UserResponse


def find_or_create_user(session: Session, email: str, profile: Profile, now: datetime) -> User:
    """Return the user with `email`; `profile` applies to a new user only."""
    session.execute(
        insert(User).values(email=email, created_at=now, **profile.model_dump()).on_conflict_do_nothing()
    )
    return session.scalars(select(User).where(User.email == email)).one()


def get_account(runtime: Runtime, session: Session, user: User) -> Account:
    now = runtime.get_now()
    return Account(
        user=UserResponse.model_validate(user),
        entitlement=get_entitlement(session, user.id, now),
        quotas=get_quotas(session, user, now),
        features=Features(
            language_model=runtime.providers.language_model is not None,
            speech_recognition=runtime.providers.speech_recognizer is not None,
            purchases=runtime.providers.receipt_verifier is not None,
        ),
    )


def delete_user(session: Session, user: User) -> None:
    """Delete the user and, through cascading foreign keys, every row that belongs to them."""
    session.execute(delete(User).where(User.id == user.id))
    session.execute(delete(SignInCode).where(SignInCode.email == user.email))


def get_users_directory(settings: Settings) -> Path:
    return settings.media_directory / "users"


def get_user_directory(settings: Settings, user_id: UUID) -> Path:
    """Return the directory that holds every file of a user and is removed with the account."""
    return get_users_directory(settings) / str(user_id)

"""Sessions and the JWTs that name them."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID, uuid4

import jwt
from sqlalchemy import bindparam, select, update
from sqlalchemy.orm import Session

from couplet.auth.models import UserSession
from couplet.errors import UnauthorizedError
from couplet.runtime import Runtime
from couplet.users.locking import AccountDeletedError, lock_user
from couplet.users.models import User

SESSION_LIFETIME = timedelta(days=90)
JWT_ALGORITHM = "HS256"

SESSION_USER_QUERY = (
    select(User, UserSession.id)
    .outerjoin(UserSession, UserSession.id == bindparam("session_id"))
    .where(User.id == bindparam("user_id"))
)


@dataclass(frozen=True)
class TokenClaims:
    user_id: UUID
    session_id: UUID


def load_signing_key(runtime: Runtime) -> jwt.Key:
    return jwt.Key.load(runtime.settings.secret_key.get_secret_value(), JWT_ALGORITHM)


def start_session(runtime: Runtime, session: Session, user_id: UUID) -> str:
    claims = TokenClaims(user_id, uuid4())
    expires_at = runtime.get_now() + SESSION_LIFETIME
    lock_user(session, user_id)
    session.add(UserSession(id=claims.session_id, user_id=user_id, expires_at=expires_at))
    return encode_token(runtime, claims, expires_at)


def extend_session(runtime: Runtime, session: Session, claims: TokenClaims) -> str:
    """Give the session a full lifetime from now, and return a token for it. A revoked one stays revoked."""
    expires_at = runtime.get_now() + SESSION_LIFETIME
    lock_user(session, claims.user_id)
    session.execute(update(UserSession).filter_by(id=claims.session_id).values(expires_at=expires_at))
    return encode_token(runtime, claims, expires_at)


def encode_token(runtime: Runtime, claims: TokenClaims, expires_at: datetime) -> str:
    payload = {"sub": str(claims.user_id), "sid": str(claims.session_id), "exp": expires_at}
    return jwt.encode(payload, load_signing_key(runtime), JWT_ALGORITHM)


def decode_token(runtime: Runtime, token: str) -> TokenClaims:
    try:
        payload = jwt.decode(
            token,
            load_signing_key(runtime),
            algorithms=[JWT_ALGORITHM],
            options={"require": ["sub", "sid", "exp"]},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("session_expired", "The token is invalid or expired") from error
    return TokenClaims(user_id=UUID(payload["sub"]), session_id=UUID(payload["sid"]))


def load_session_user(session: Session, claims: TokenClaims) -> User:
    parameters = {"user_id": claims.user_id, "session_id": claims.session_id}
    row = session.execute(SESSION_USER_QUERY, parameters).first()
    if row is None:
        raise AccountDeletedError
    user, session_id = row
    if session_id is None:
        raise UnauthorizedError("session_expired", "The session was revoked")
    return user

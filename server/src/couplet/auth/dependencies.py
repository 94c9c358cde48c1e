"""FastAPI dependencies that identify the caller."""

from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from limits import RateLimitItemPerMinute

from couplet.auth.sessions import TokenClaims, decode_token, load_session_user
from couplet.dependencies import CurrentRuntime, DatabaseSession
from couplet.users.models import User


async def get_token_claims(
    credentials: Annotated[HTTPAuthorizationCredentials, Depends(HTTPBearer())], runtime: CurrentRuntime
) -> TokenClaims:
    claims = decode_token(runtime, credentials.credentials)
    limit = RateLimitItemPerMinute(runtime.settings.max_requests_per_minute)
    runtime.request_limiter.consume("too_many_requests", claims.user_id, limit)
    return claims


CurrentClaims = Annotated[TokenClaims, Depends(get_token_claims)]


def get_current_user(claims: CurrentClaims, session: DatabaseSession) -> User:
    return load_session_user(session, claims)


def get_detached_user(claims: CurrentClaims, runtime: CurrentRuntime) -> User:
    with runtime.create_session() as session:
        return load_session_user(session, claims)


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"


CurrentUser = Annotated[User, Depends(get_current_user)]
"""The caller, loaded in the request's DatabaseSession."""

DetachedUser = Annotated[User, Depends(get_detached_user)]
"""The caller, for a route that waits for a provider and therefore must not hold a connection."""

ClientAddress = Annotated[str, Depends(get_client_address)]

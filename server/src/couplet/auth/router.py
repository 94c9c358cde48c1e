from http import HTTPStatus

from fastapi import APIRouter
from sqlalchemy import delete

from couplet.auth.codes import redeem_code, send_code
from couplet.auth.dependencies import ClientAddress, CurrentClaims, CurrentUser
from couplet.auth.models import UserSession
from couplet.auth.schemas import CodeRequest, CodeVerification, SessionToken, SignIn
from couplet.auth.sessions import extend_session, start_session
from couplet.dependencies import CurrentRuntime, DatabaseSession
from couplet.users.service import find_or_create_user, get_account

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/code/request", status_code=HTTPStatus.NO_CONTENT)
async def request_code(request: CodeRequest, address: ClientAddress, runtime: CurrentRuntime) -> None:
    await send_code(runtime, request.email, address, request.interface_lang)


@router.post("/code/verify")
def verify_code(
    request: CodeVerification, address: ClientAddress, session: DatabaseSession, runtime: CurrentRuntime
) -> SignIn:
    redeem_code(runtime, request.email, request.code, address)
    user = find_or_create_user(session, request.email, request.profile, runtime.get_now())
    token = start_session(runtime, session, user.id)
    session.commit()
    return SignIn(token=token, **dict(get_account(runtime, session, user)))


@router.post("/session/renew")
def renew_session(
    user: CurrentUser, claims: CurrentClaims, session: DatabaseSession, runtime: CurrentRuntime
) -> SessionToken:
    token = extend_session(runtime, session, claims)
    session.commit()
    return SessionToken(token=token)


@router.delete("/session", status_code=HTTPStatus.NO_CONTENT)
def sign_out(claims: CurrentClaims, session: DatabaseSession) -> None:
    session.execute(delete(UserSession).where(UserSession.id == claims.session_id))
    session.commit()

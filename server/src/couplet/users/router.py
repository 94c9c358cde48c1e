from http import HTTPStatus

from fastapi import APIRouter

from couplet.auth.dependencies import CurrentUser
from couplet.dependencies import CurrentRuntime, DatabaseSession
from couplet.users import service
from couplet.users.locking import lock_user
from couplet.users.schemas import Account, UserUpdate
from couplet.users.tasks import delete_user_files

router = APIRouter(prefix="/me", tags=["users"])


@router.get("")
def get_account(user: CurrentUser, session: DatabaseSession, runtime: CurrentRuntime) -> Account:
    return service.get_account(runtime, session, user)


@router.patch("")
def update_account(
    update: UserUpdate, user: CurrentUser, session: DatabaseSession, runtime: CurrentRuntime
) -> Account:
    lock_user(session, user.id)
    user.time_zone = update.time_zone
    session.commit()
    return service.get_account(runtime, session, user)


@router.delete("", status_code=HTTPStatus.NO_CONTENT)
def delete_account(user: CurrentUser, session: DatabaseSession, runtime: CurrentRuntime) -> None:
    service.delete_user(session, user)
    session.commit()
    runtime.task_queue.enqueue(delete_user_files, str(user.id))

from fastapi import APIRouter

from couplet.auth.dependencies import CurrentUser
from couplet.dependencies import CurrentRuntime, DatabaseSession
from couplet.sync.schemas import SyncRequest, SyncResponse
from couplet.sync.service import sync_device

router = APIRouter(tags=["sync"])


@router.post("/sync")
def sync_changes(
    request: SyncRequest, user: CurrentUser, session: DatabaseSession, runtime: CurrentRuntime
) -> SyncResponse:
    response = sync_device(session, user.id, request, runtime.get_now())
    session.commit()
    return response

from fastapi import APIRouter, Response

from couplet.auth.dependencies import CurrentUser
from couplet.dependencies import CurrentRuntime, DatabaseSession
from couplet.frames.tasks import capture_frames
from couplet.sync.operations import SaveContext
from couplet.sync.schemas import SyncRequest, SyncResponse
from couplet.sync.service import sync_device

router = APIRouter(tags=["sync"])


@router.post("/sync", response_model=SyncResponse)
def sync_changes(
    request: SyncRequest, user: CurrentUser, session: DatabaseSession, runtime: CurrentRuntime
) -> Response:
    """Apply the device's operations and return one page of the changes after its cursor."""
    body = sync_device(session, user.id, request, runtime.get_now())
    session.commit()
    if any(isinstance(operation, SaveContext) for operation in request.operations):
        runtime.task_queue.enqueue(capture_frames, str(user.id))
    return Response(body, media_type="application/json")

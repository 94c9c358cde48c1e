from http import HTTPStatus
from typing import Annotated
from uuid import UUID

import aiofiles
import aiofiles.os
from fastapi import APIRouter, Form, Path, UploadFile
from fastapi.responses import FileResponse

from couplet.auth.dependencies import CurrentUser, DetachedUser
from couplet.dependencies import CurrentRuntime
from couplet.errors import CoupletError, NotFoundError
from couplet.frames.files import build_frame_url, create_frame_path, find_frame_path
from couplet.frames.images import reencode_upload
from couplet.frames.schemas import UploadedFrame
from couplet.frames.service import attach_upload
from couplet.threads import ThreadPool, run_transaction

router = APIRouter(prefix="/frames", tags=["frames"])

# Few threads, because a decoded upload takes up to 64 MB.
image_threads = ThreadPool(2)


class JpegResponse(FileResponse):
    media_type = "image/jpeg"


@router.post("", status_code=HTTPStatus.CREATED)
async def upload_frame(
    file: UploadFile,
    context_id: Annotated[UUID, Form(alias="contextId")],
    user: DetachedUser,
    runtime: CurrentRuntime,
) -> UploadedFrame:
    """Replace the frame of a saved context with a JPEG, PNG or WebP image."""
    content = await image_threads.run(lambda: reencode_upload(file.file.read()))
    path = create_frame_path(runtime.settings, user.id, "upload")
    async with aiofiles.open(path, "wb") as output:
        await output.write(content)
    try:
        await run_transaction(
            runtime, lambda session: attach_upload(runtime.settings, session, user.id, context_id, path)
        )
    except CoupletError:
        await aiofiles.os.remove(path)
        raise
    return UploadedFrame(frame_url=build_frame_url(path))


@router.get("/{name}", response_class=JpegResponse, status_code=HTTPStatus.OK)
def get_frame(
    name: Annotated[str, Path(pattern=r"^[a-z]{1,10}-[0-9a-f]{32}\.jpg$")],
    user: CurrentUser,
    runtime: CurrentRuntime,
) -> JpegResponse:
    """Return one of the caller's own frames."""
    path = find_frame_path(runtime.settings, user.id, name)
    if path is None:
        raise NotFoundError("frame_not_found", f"The user has no frame named {name}")
    headers = {"Cache-Control": "private, max-age=31536000, immutable", "Vary": "Authorization"}
    return JpegResponse(path, headers=headers)

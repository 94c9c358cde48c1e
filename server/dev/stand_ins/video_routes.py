"""Serves the files of local videos to the app and to the stand-in for the embedded player."""

from io import BytesIO
from typing import Annotated

import av
from fastapi import APIRouter, Depends, Response
from fastapi.responses import FileResponse
from PIL import Image

from couplet.dependencies import CurrentRuntime
from couplet.errors import NotFoundError
from couplet.schemas import ApiModel
from dev.stand_ins.video_source import THUMBNAIL_SUFFIXES, LocalVideo, LocalVideoSource

STILL_SIZE = (640, 360)
STILL_COLOR = "#1D1E22"

router = APIRouter(prefix="/dev/videos/{video_id}", include_in_schema=False)


class LocalVideoStatus(ApiModel):
    is_available: bool
    media_url: str | None
    thumbnail_url: str
    duration_sec: int


def get_local_video(video_id: str, runtime: CurrentRuntime) -> LocalVideo:
    source = runtime.providers.video_source
    video = source.find_video(video_id) if isinstance(source, LocalVideoSource) else None
    if video is None:
        raise NotFoundError("video_not_found", "No local video has this id")
    return video


RequestedVideo = Annotated[LocalVideo, Depends(get_local_video)]


@router.get("")
def get_local_video_status(video: RequestedVideo) -> LocalVideoStatus:
    metadata = video.read_metadata()
    return LocalVideoStatus(
        is_available=video.is_available(),
        media_url=f"/dev/videos/{video.id}/media" if video.media_path else None,
        thumbnail_url=metadata.thumbnail_url,
        duration_sec=metadata.duration_sec,
    )


@router.get("/media")
def get_local_media(video: RequestedVideo) -> FileResponse:
    if video.media_path is None:
        raise NotFoundError("media_not_found", f"Video {video.id} has no media file")
    return FileResponse(video.media_path)


@router.get("/thumbnail")
def get_local_thumbnail(video: RequestedVideo) -> Response:
    if path := video.find_file(*THUMBNAIL_SUFFIXES):
        return FileResponse(path)
    content = BytesIO()
    render_still(video).save(content, "JPEG")
    return Response(content.getvalue(), media_type="image/jpeg", headers={"Cache-Control": "max-age=3600"})


def render_still(video: LocalVideo) -> Image.Image:
    """Return a frame from the middle of the media, or a plain image for a video without media."""
    if video.media_path is None:
        return Image.new("RGB", STILL_SIZE, STILL_COLOR)
    with av.open(str(video.media_path)) as container:
        container.seek((container.duration or 0) // 2)
        image: Image.Image = next(container.decode(video=0)).to_image()
    image.thumbnail(STILL_SIZE)
    return image

from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Header, Query, Response

from couplet.auth.dependencies import CurrentUser
from couplet.dependencies import CurrentRuntime, DatabaseSession
from couplet.subtitles.schemas import LanguagePair, VideoTracks
from couplet.videos.schemas import VideoId

router = APIRouter(prefix="/videos/{video_id}/tracks", tags=["subtitles"])


@router.get("", response_model=VideoTracks, responses={304: {"description": "The ETag is current."}})
def get_tracks(
    video_id: VideoId,
    languages: Annotated[LanguagePair, Query()],
    user: CurrentUser,
    session: DatabaseSession,
    runtime: CurrentRuntime,
    if_none_match: Annotated[str | None, Header()] = None,
) -> Response:
    """Return a video's best tracks, and start fetching those that the source has and the server lacks."""
    return Response()


@router.post("/retry", status_code=HTTPStatus.NO_CONTENT)
def retry_caption_fetch(
    video_id: VideoId,
    languages: LanguagePair,
    user: CurrentUser,
    session: DatabaseSession,
    runtime: CurrentRuntime,
) -> None:
    """Ask the source again for the tracks that the server lacks."""

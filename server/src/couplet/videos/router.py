from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Depends, Query
from limits import RateLimitItemPerDay

from couplet.auth.dependencies import CurrentUser, get_current_user
from couplet.dependencies import CurrentRuntime, DatabaseSession
from couplet.users.locking import lock_user
from couplet.videos.discover import load_discover_page
from couplet.videos.links import parse_video_link
from couplet.videos.models import Video
from couplet.videos.schemas import (
    DiscoverPage,
    DiscoverQuery,
    LinkRequest,
    ReportRequest,
    VideoId,
    VideoLink,
)
from couplet.videos.service import record_report
from couplet.videos.tasks import check_reported_video

router = APIRouter(tags=["videos"], dependencies=[Depends(get_current_user)])


@router.get("/discover")
def get_discover_page(query: Annotated[DiscoverQuery, Query()], session: DatabaseSession) -> DiscoverPage:
    return load_discover_page(session, query)


@router.post("/videos/resolve")
async def resolve_link(request: LinkRequest) -> VideoLink:
    """Parse pasted text. It fails with `channel_link`, `playlist_link` or `not_a_video`."""
    return parse_video_link(request.text)


@router.post("/videos/{video_id}/reports", status_code=HTTPStatus.NO_CONTENT)
def report_video(
    video_id: VideoId,
    report: ReportRequest,
    user: CurrentUser,
    session: DatabaseSession,
    runtime: CurrentRuntime,
) -> None:
    """Report that a video does not play, which flags it and makes the server check it."""
    limit = RateLimitItemPerDay(runtime.settings.max_reports_per_day)
    runtime.rate_limiter.consume("too_many_reports", user.id, limit)
    # The player can fail before the first fetch has stored the video; the check then stores it.
    if session.get(Video, video_id):
        lock_user(session, user.id)
        record_report(session, user.id, video_id, report.player_error_code, runtime.get_now())
        session.commit()
    runtime.task_queue.enqueue(check_reported_video, video_id)

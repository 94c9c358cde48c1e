from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, WebSocket

from couplet.ai_tracks import service
from couplet.ai_tracks.tasks import advance_jobs
from couplet.ai_tracks.updates import send_job_updates
from couplet.auth.dependencies import CurrentUser
from couplet.dependencies import CurrentRuntime, DatabaseSession
from couplet.subtitles.schemas import LanguagePair, TrackSummary
from couplet.videos.schemas import VideoId

router = APIRouter(tags=["ai"])


@router.post("/videos/{video_id}/ai-subtitles", status_code=HTTPStatus.ACCEPTED)
def request_ai_subtitles(
    video_id: VideoId,
    languages: LanguagePair,
    user: CurrentUser,
    session: DatabaseSession,
    runtime: CurrentRuntime,
) -> TrackSummary:
    """Start, join or retry the transcription of a video and its translation."""
    track = service.request_transcription(runtime, session, user.id, video_id, languages)
    session.commit()
    runtime.task_queue.enqueue(advance_jobs)
    return TrackSummary.model_validate(track)


@router.post("/videos/{video_id}/ai-translation", status_code=HTTPStatus.ACCEPTED)
def request_ai_translation(
    video_id: VideoId,
    languages: LanguagePair,
    user: CurrentUser,
    session: DatabaseSession,
    runtime: CurrentRuntime,
) -> TrackSummary:
    """Start, join or retry the translation of a video's best track in the target language."""
    track = service.request_translation(runtime, session, user.id, video_id, languages)
    session.commit()
    runtime.task_queue.enqueue(advance_jobs)
    return TrackSummary.model_validate(track)


@router.websocket("/tracks/{track_id}/updates")
async def watch_job(websocket: WebSocket, track_id: UUID, runtime: CurrentRuntime) -> None:
    await send_job_updates(websocket, runtime, track_id)

"""Reports a job's row over a WebSocket, sooner than the app's polling would."""

import asyncio
from contextlib import suppress
from uuid import UUID

from fastapi import WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from couplet.auth.schemas import SessionToken
from couplet.auth.sessions import decode_token, load_session_user
from couplet.errors import CoupletError, NotFoundError
from couplet.runtime import Runtime
from couplet.subtitles.models import ACTIVE_STATUSES, SubtitleTrack
from couplet.subtitles.schemas import TrackSummary

AUTHENTICATION_TIMEOUT_SECONDS = 10
READ_INTERVAL_SECONDS = 0.5


async def send_job_updates(websocket: WebSocket, runtime: Runtime, track_id: UUID) -> None:
    """Send a TrackSummary on each change until the job ends.

    The client's first message is `{"token": ...}`, which keeps the token out of URLs and their logs.
    """
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            message = await asyncio.wait_for(websocket.receive(), AUTHENTICATION_TIMEOUT_SECONDS)
            if message["type"] == "websocket.disconnect":
                return
            token = SessionToken.model_validate_json(message.get("text") or "").token
            await run_in_threadpool(authenticate_token, runtime, token)
            await send_changes(websocket, runtime, track_id)
        except (CoupletError, TimeoutError, ValidationError):
            await websocket.close(status.WS_1008_POLICY_VIOLATION)
        except OperationalError:
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)


async def send_changes(websocket: WebSocket, runtime: Runtime, track_id: UUID) -> None:
    sent_summary = None
    while True:
        summary = await run_in_threadpool(read_summary, runtime, track_id)
        if summary != sent_summary:
            await websocket.send_text(summary.model_dump_json(by_alias=True))
            sent_summary = summary
        if summary.status not in ACTIVE_STATUSES:
            await websocket.close()
            return
        # The client sends nothing more, so any message, a disconnect included, ends the updates.
        with suppress(TimeoutError):
            await asyncio.wait_for(websocket.receive(), READ_INTERVAL_SECONDS)
            return


def authenticate_token(runtime: Runtime, token: str) -> None:
    with runtime.create_session() as session:
        load_session_user(session, decode_token(runtime, token))


def read_summary(runtime: Runtime, track_id: UUID) -> TrackSummary:
    with runtime.create_session() as session:
        track = session.get(SubtitleTrack, track_id)
        if track is None:
            raise NotFoundError("track_not_found", f"No track has the id {track_id}")
        return TrackSummary.model_validate(track)

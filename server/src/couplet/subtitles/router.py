import gzip
from collections.abc import Callable
from functools import partial
from http import HTTPStatus
from typing import Annotated

import brotli
from fastapi import APIRouter, Header, Query, Request, Response
from limits import RateLimitItemPerDay
from sqlalchemy.orm import Session

from couplet.auth.dependencies import CurrentUser
from couplet.dependencies import CurrentRuntime, DatabaseSession
from couplet.runtime import Runtime
from couplet.subtitles.body_cache import BodyCache
from couplet.subtitles.fetching import request_fetches
from couplet.subtitles.responses import build_outline, compute_etag, serialize_tracks
from couplet.subtitles.schemas import LanguagePair, VideoTracks
from couplet.subtitles.state import load_video_state
from couplet.subtitles.tasks import fetch_captions
from couplet.users.models import User
from couplet.videos.schemas import VideoId

# In order of preference: Brotli's window spans the whole track, and gzip's a few minutes of it.
ENCODERS: dict[str, Callable[[bytes], bytes]] = {
    "br": partial(brotli.compress, quality=5),
    "gzip": partial(gzip.compress, compresslevel=5),
}

# The ETag determines the whole body, which is the same for every user, so an entry is never stale.
body_cache = BodyCache(max_size_bytes=32_000_000)

router = APIRouter(prefix="/videos/{video_id}/tracks", tags=["subtitles"])


@router.get("", response_model=VideoTracks, responses={304: {"description": "The ETag is current."}})
def get_tracks(
    video_id: VideoId,
    languages: Annotated[LanguagePair, Query()],
    user: CurrentUser,
    session: DatabaseSession,
    runtime: CurrentRuntime,
    request: Request,
    if_none_match: Annotated[str | None, Header()] = None,
) -> Response:
    """Return a video's best tracks, and start fetching those that the source has and the server lacks."""
    state = load_video_state(session, video_id, languages)
    if langs := state.list_fetchable_langs():
        if state.video is None:
            count_source_request(runtime, user)
        start_fetches(runtime, session, video_id, langs)
    outline = build_outline(state)
    headers = {"ETag": compute_etag(outline), "Cache-Control": "private, no-cache", "Vary": "Accept-Encoding"}
    if if_none_match and headers["ETag"].removeprefix("W/") in if_none_match:
        return Response(status_code=HTTPStatus.NOT_MODIFIED, headers=headers)
    if encoding := select_encoding(request):
        headers["Content-Encoding"] = encoding
    body = body_cache.get_or_build(
        (headers["ETag"], encoding), lambda: encode_body(serialize_tracks(session, outline), encoding)
    )
    return Response(body, media_type="application/json", headers=headers)


@router.post("/retry", status_code=HTTPStatus.NO_CONTENT)
def retry_caption_fetch(
    video_id: VideoId,
    languages: LanguagePair,
    user: CurrentUser,
    session: DatabaseSession,
    runtime: CurrentRuntime,
) -> None:
    """Ask the source again for the tracks that the server lacks."""
    if langs := load_video_state(session, video_id, languages).list_missing_langs():
        count_source_request(runtime, user)
        start_fetches(runtime, session, video_id, langs)


def select_encoding(request: Request) -> str | None:
    accepted_encodings = request.headers.get("Accept-Encoding", "").replace(",", " ").split()
    return next((encoding for encoding in ENCODERS if encoding in accepted_encodings), None)


def encode_body(body: bytes, encoding: str | None) -> bytes:
    return ENCODERS[encoding](body) if encoding else body


def count_source_request(runtime: Runtime, user: User) -> None:
    limit = RateLimitItemPerDay(runtime.settings.max_new_videos_per_day)
    runtime.rate_limiter.consume("too_many_new_videos", user.id, limit)


def start_fetches(runtime: Runtime, session: Session, video_id: str, langs: set[str]) -> None:
    is_added = request_fetches(runtime, session, video_id, langs)
    session.commit()
    if is_added:
        runtime.task_queue.enqueue(fetch_captions, video_id)

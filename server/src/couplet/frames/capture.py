"""Captures the frames of saved contexts. Each is tried once; after a failure its thumbnail stays."""

import logging
from uuid import UUID

from limits import RateLimitItemPerDay
from sqlalchemy import update

from couplet.errors import RateLimitError
from couplet.frames.decoding import read_frame
from couplet.frames.files import build_frame_url, create_frame_path
from couplet.providers.video_source import VideoSourceError, VideoUnavailableError
from couplet.runtime import Runtime
from couplet.users.locking import lock_user
from couplet.videos.media_locations import use_media_location
from couplet.videos.models import Video
from couplet.vocabulary.models import WordContext
from couplet.vocabulary.service import find_contexts_without_frame, set_context_frame

logger = logging.getLogger(__name__)


def capture_next_frame(runtime: Runtime, user_id: UUID) -> bool:
    """Try the user's newest context that needs a frame, and return whether there was one."""
    context = claim_context(runtime, user_id)
    if context is None:
        return False
    with runtime.create_session() as session:
        video = session.get(Video, context.video_id)
    # A device can send any videoId; the source is asked only about a video that it has confirmed.
    if video is None or video.unavailable_reason:
        return True
    try:
        with use_media_location(runtime.providers.video_source.locate_video, video.id) as location:
            content = read_frame(location, context.timestamp_ms)
    except (VideoSourceError, VideoUnavailableError) as error:
        logger.warning("The capture of a frame of video %s failed: %s", video.id, error.detail)
    else:
        store_captured_frame(runtime, user_id, context.id, content)
    return True


def claim_context(runtime: Runtime, user_id: UUID) -> WordContext | None:
    """Mark a context as tried, so that no other worker takes it. Past the daily limit, mark them all."""
    limit = RateLimitItemPerDay(runtime.settings.max_frame_captures_per_day)
    with runtime.create_session.begin() as session:
        lock_user(session, user_id)
        contexts = find_contexts_without_frame(session, user_id, limit=1)
        if not contexts:
            return None
        try:
            runtime.rate_limiter.consume("too_many_frame_captures", user_id, limit)
        except RateLimitError:
            waiting_contexts = update(WordContext).filter_by(user_id=user_id, needs_frame=True)
            session.execute(waiting_contexts.values(needs_frame=False))
            return None
        set_context_frame(session, user_id, contexts[0].id, None)
        return contexts[0]


def store_captured_frame(runtime: Runtime, user_id: UUID, context_id: UUID, content: bytes) -> None:
    """Store nothing when the context was deleted, or received an upload, during the capture."""
    with runtime.create_session.begin() as session:
        lock_user(session, user_id)
        context = session.get(WordContext, {"user_id": user_id, "id": context_id})
        if context is not None and context.frame_url is None:
            path = create_frame_path(runtime.settings, user_id, "capture")
            path.write_bytes(content)
            set_context_frame(session, user_id, context_id, build_frame_url(path))

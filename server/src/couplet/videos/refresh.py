from couplet.providers.video_source import VideoMetadata, VideoUnavailableError
from couplet.runtime import Runtime
from couplet.videos.service import mark_unavailable, store_metadata


def refresh_video(runtime: Runtime, video_id: str) -> VideoMetadata | None:
    """Store and commit what the source says about `video_id`. Return None when it cannot be played.

    A VideoSourceError propagates and changes nothing. Call it with no transaction open.
    """
    try:
        metadata = runtime.providers.video_source.fetch_metadata(video_id)
    except VideoUnavailableError as error:
        with runtime.create_session.begin() as session:
            mark_unavailable(session, video_id, error.reason, runtime.get_now())
        return None
    with runtime.create_session.begin() as session:
        video = store_metadata(session, metadata, runtime.get_now())
    return None if video.unavailable_reason else metadata

"""Takes YouTube's place behind the local videos, so that a test cannot reach it with an unknown id."""

from typing import NoReturn

from couplet.providers.video_source import VideoSourceError


class OfflineVideoSource:
    def refuse_request(self, *arguments: object, **options: object) -> NoReturn:
        raise VideoSourceError("source_failed", "DEV_LOCAL_VIDEOS_ONLY is set and the video is not local")

    fetch_metadata = download_captions = list_video_ids = locate_audio = locate_video = refuse_request

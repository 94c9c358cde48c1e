"""Adds the local videos to the database."""

import logging

from sqlalchemy import select

from couplet.errors import CoupletError
from couplet.linguistics.languages import TARGET_LANGUAGES
from couplet.runtime import Runtime
from couplet.subtitles.fetching import import_captions
from couplet.videos.models import TOPICS, Video
from couplet.videos.service import store_metadata
from dev.stand_ins.video_source import LocalVideo, LocalVideoSource

# Each analyzer takes seconds to load, so a worker ingests other tracks when a learner first opens them.
PRELOADED_LANGS = ("es", "en")

logger = logging.getLogger(__name__)


def load_local_videos(runtime: Runtime) -> None:
    """Store the videos that the database lacks, and list those in a known target language in Discover."""
    source = runtime.providers.video_source
    if not isinstance(source, LocalVideoSource):
        return
    with runtime.create_session() as session:
        stored_ids = set(session.scalars(select(Video.id)))
    for local_video in source.list_videos():
        if local_video.id not in stored_ids:
            try:
                load_local_video(runtime, local_video)
            except CoupletError as error:
                logger.warning("Video %s was not loaded: %s", local_video.id, error.detail)


def load_local_video(runtime: Runtime, local_video: LocalVideo) -> None:
    """An unavailable video is listed too, as a video that was removed after its import would be."""
    info = local_video.read_info()
    metadata = local_video.read_metadata()
    with runtime.create_session.begin() as session:
        video = store_metadata(session, metadata, runtime.get_now())
        video.is_in_catalog = video.lang in TARGET_LANGUAGES
        video.topics = [topic for topic in TOPICS if topic in (info.get("tags") or ())]
        video.shelf_override = info.get("shelf")
        video.has_captions = video.lang in video.caption_langs
    for lang in PRELOADED_LANGS:
        import_captions(runtime, metadata, lang)

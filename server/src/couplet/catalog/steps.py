"""What each kind of job asks of the source. A step is idempotent and holds no connection while it waits."""

from collections.abc import Callable

from sqlalchemy.orm import Session

from couplet.catalog.models import CatalogJob, JobKind
from couplet.catalog.schemas import VideoRequest
from couplet.catalog.service import queue_imports
from couplet.linguistics.languages import TARGET_LANGUAGES
from couplet.providers.video_source import VideoMetadata, VideoSourceError
from couplet.runtime import Runtime
from couplet.subtitles.fetching import import_captions
from couplet.videos.links import VIDEO_ID
from couplet.videos.models import TOPICS, Topic
from couplet.videos.refresh import refresh_video
from couplet.videos.service import lock_video, store_metadata

CATEGORY_TOPICS: dict[str, Topic] = {
    "Film & Animation": "stories",
    "Music": "music",
    "News & Politics": "news",
    "People & Blogs": "daily_life",
    "Science & Technology": "science",
    "Travel & Events": "travel",
}


class JobSkippedError(Exception):
    def __init__(self, reason: str) -> None:
        super().__init__(f"The job was skipped with reason {reason}")
        self.reason = reason


def list_collection(runtime: Runtime, job: CatalogJob) -> None:
    video_ids = runtime.providers.video_source.list_video_ids(job.target_id, job.max_video_count)
    requests = [
        VideoRequest(video_id, job.lang, job.topics) for video_id in filter(VIDEO_ID.fullmatch, video_ids)
    ]
    with runtime.create_session.begin() as session:
        queue_imports(session, requests, runtime.get_now(), job.target_id)


def import_video(runtime: Runtime, job: CatalogJob) -> None:
    metadata = runtime.providers.video_source.fetch_metadata(job.target_id)
    check_playability(metadata)
    lang = select_language(metadata, job.lang)
    with runtime.create_session.begin() as session:
        store_metadata(session, metadata, runtime.get_now()).lang = lang
    try:
        has_captions = import_captions(runtime, metadata, lang)
    except VideoSourceError as error:
        if job.requires_captions or error.code != "captions_withheld":
            raise
        has_captions = False
    if job.requires_captions and not has_captions:
        raise JobSkippedError("no_captions")
    with runtime.create_session.begin() as session:
        publish_video(session, job.id, metadata)


def check_playability(metadata: VideoMetadata) -> None:
    if metadata.is_age_restricted:
        raise JobSkippedError("age_restricted")
    if not metadata.is_embeddable:
        raise JobSkippedError("not_embeddable")
    if metadata.is_live:
        raise JobSkippedError("live")


def select_language(metadata: VideoMetadata, expected_lang: str | None) -> str:
    """Return the spoken language. `expected_lang` stands in when the source reports none."""
    lang = metadata.lang or expected_lang
    if lang is None:
        raise JobSkippedError("unknown_language")
    if lang not in TARGET_LANGUAGES or expected_lang not in (None, lang):
        raise JobSkippedError("other_language")
    return lang


def publish_video(session: Session, job_id: int, metadata: VideoMetadata) -> None:
    """List the video in Discover, unless the curator removed it while the job ran."""
    job = session.get_one(CatalogJob, job_id, with_for_update=True)
    if job.status == "removed":
        return
    video = lock_video(session, metadata.id)
    category_topics = {CATEGORY_TOPICS.get(category) for category in metadata.categories}
    video.is_in_catalog = True
    video.topics = job.topics or video.topics or [topic for topic in TOPICS if topic in category_topics]
    video.shelf_override = job.shelf or video.shelf_override
    if job.difficulty is not None:
        video.difficulty_override = job.difficulty


def recheck_video(runtime: Runtime, job: CatalogJob) -> None:
    refresh_video(runtime, job.target_id)


STEPS: dict[JobKind, Callable[[Runtime, CatalogJob], None]] = {
    "listing": list_collection,
    "import": import_video,
    "recheck": recheck_video,
}

import logging

from couplet.providers.video_source import VideoSourceError
from couplet.runtime import Runtime
from couplet.task_queue import Queue, define_task
from couplet.videos.refresh import refresh_video

logger = logging.getLogger(__name__)


@define_task(Queue.INTERACTIVE)
def check_reported_video(runtime: Runtime, video_id: str) -> None:
    """Ask the source about a reported video. After a failure, the flag leaves it to the periodic recheck."""
    try:
        refresh_video(runtime, video_id)
    except VideoSourceError as error:
        logger.warning("The check of video %s failed with %s", video_id, error.code)

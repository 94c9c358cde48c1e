"""Reuses the location of a stream, since each request for one is slow and counts towards throttling."""

import time
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from functools import lru_cache

from couplet.providers.video_source import MediaLocation, VideoSourceError

LIFETIME_SECONDS = 3600

Locate = Callable[[str], MediaLocation]


@lru_cache(maxsize=64)
def locate_cached_media(locate: Locate, video_id: str, period_index: int) -> MediaLocation:
    """Ask the source once per video and `period_index`, since the URL that it signs expires."""
    return locate(video_id)


@contextmanager
def use_media_location(locate: Locate, video_id: str) -> Iterator[MediaLocation]:
    """Yield `locate(video_id)` or an earlier result. A VideoSourceError in the context empties the cache."""
    location = locate_cached_media(locate, video_id, int(time.time() // LIFETIME_SECONDS))
    try:
        yield location
    except VideoSourceError:
        locate_cached_media.cache_clear()
        raise

"""The production video source: YouTube, through yt-dlp."""

import re
import time
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from typing import Any
from urllib.parse import quote

import certifi
from yt_dlp import YoutubeDL
from yt_dlp.networking import Request
from yt_dlp.networking.impersonate import ImpersonateTarget
from yt_dlp.utils import YoutubeDLError

from couplet.providers.video_source import (
    CaptionListing,
    MediaLocation,
    SourceFailure,
    UnavailableReason,
    VideoMetadata,
    VideoSourceError,
    VideoUnavailableError,
)
from couplet.providers.video_source_metadata import Info, convert_info

SOCKET_TIMEOUT_SECONDS = 15
MAX_STREAM_DELAY_SECONDS = 60
AUDIO_FORMAT = "bestaudio[protocol=https]/best[protocol=https]"
VIDEO_FORMAT = "bestvideo*[height<=480][vcodec!^=av01][protocol=https]/worstvideo*[protocol=https]"
CHANNEL_ID = re.compile(r"UC[0-9A-Za-z_-]{22}")
WITHHELD_CAPTIONS_MESSAGE = re.compile(r"missing subtitles languages because a PO token", re.IGNORECASE)

# Failures are tested first, because YouTube starts some of them with "Video unavailable" too.
FAILURE_MARKERS: dict[str, SourceFailure] = {
    "not a bot": "source_blocked",
    "captcha": "source_blocked",
    "ip is likely being blocked": "source_blocked",
    "try again later": "source_throttled",
    "rate-limited": "source_throttled",
    "http error 429": "source_throttled",
    "in your country": "source_region_locked",
}
UNAVAILABLE_MARKERS: dict[str, UnavailableReason] = {
    "private video": "private",
    "video is private": "private",
    "members-only": "private",
    "channel's members": "private",
    "has been removed": "removed",
    "has been terminated": "removed",
    "confirm your age": "age_restricted",
    "video unavailable": "unavailable",
    "video is unavailable": "unavailable",
    "does not exist": "unavailable",
}


class MessageCollector:
    """Takes yt-dlp's output, which holds signed URLs and therefore must not reach the log."""

    def __init__(self) -> None:
        self.messages: list[str] = []

    def debug(self, message: str) -> None:
        self.messages.append(message)

    warning = error = debug


class YtDlpVideoSource:
    def __init__(self, create_client: Callable[[Any], Any] = YoutubeDL) -> None:
        self.create_client = create_client

    def fetch_metadata(self, video_id: str) -> VideoMetadata:
        collector = MessageCollector()
        # Only verbose output says that tracks were dropped for lack of a PO token.
        info = self.extract_info(build_watch_url(video_id), logger=collector, verbose=True)
        are_captions_withheld = any(map(WITHHELD_CAPTIONS_MESSAGE.search, collector.messages))
        return convert_info(info, are_captions_withheld)

    def download_captions(self, listing: CaptionListing) -> bytes:
        request = Request(listing.location, extensions={"impersonate": ImpersonateTarget()})
        with self.open_client() as client, client.urlopen(request) as response:
            content: bytes = response.read()
        if not content:
            raise VideoSourceError("captions_withheld", "YouTube returned an empty caption file")
        return content

    def list_video_ids(self, collection_id: str, max_count: int) -> list[str]:
        url = build_collection_url(collection_id)
        info = self.extract_info(url, extract_flat="in_playlist", playlistend=max_count)
        return [entry["id"] for entry in info.get("entries") or [] if entry]

    def locate_audio(self, video_id: str) -> MediaLocation:
        return self.locate_media(video_id, AUDIO_FORMAT)

    def locate_video(self, video_id: str) -> MediaLocation:
        return self.locate_media(video_id, VIDEO_FORMAT)

    def locate_media(self, video_id: str, format_selector: str) -> MediaLocation:
        info = self.extract_info(build_watch_url(video_id), format=format_selector)
        # YouTube refuses a stream until the advertisement before it would have ended.
        delay_seconds = (info.get("available_at") or 0) - time.time()
        time.sleep(min(max(delay_seconds, 0), MAX_STREAM_DELAY_SECONDS))
        return MediaLocation(info["url"], build_stream_options(info))

    def extract_info(self, url: str, **options: object) -> Info:
        with self.open_client(**options) as client:
            info: Info = client.extract_info(url, download=False)
        return info

    @contextmanager
    def open_client(self, **options: object) -> Iterator[Any]:
        defaults = {"logger": MessageCollector(), "socket_timeout": SOCKET_TIMEOUT_SECONDS, "color": "never"}
        try:
            with self.create_client(defaults | options) as client:
                yield client
        except YoutubeDLError as error:
            # The original error is not chained, because its message can hold a signed URL.
            raise classify_error(str(error)) from None


def build_stream_options(info: Info) -> dict[str, str]:
    """Return the FFmpeg options that read the selected format as yt-dlp's own downloader would."""
    options = {
        "headers": "".join(
            f"{name}: {value}\r\n" for name, value in (info.get("http_headers") or {}).items()
        ),
        "reconnect": "1",
        "rw_timeout": str(SOCKET_TIMEOUT_SECONDS * 10**6),
        # PyAV's wheel looks for root certificates at a path that only Red Hat systems have.
        "ca_file": certifi.where(),
    }
    # YouTube throttles a request whose range is larger than this.
    if chunk_size := (info.get("downloader_options") or {}).get("http_chunk_size"):
        options["request_size"] = str(chunk_size)
    return options


def build_watch_url(video_id: str) -> str:
    return f"https://www.youtube.com/watch?v={quote(video_id, safe='')}"


def build_collection_url(collection_id: str) -> str:
    if CHANNEL_ID.fullmatch(collection_id):
        return f"https://www.youtube.com/channel/{collection_id}/videos"
    if collection_id.startswith("@"):
        return f"https://www.youtube.com/@{quote(collection_id[1:], safe='')}/videos"
    return f"https://www.youtube.com/playlist?list={quote(collection_id, safe='')}"


def classify_error(message: str) -> VideoSourceError | VideoUnavailableError:
    """Convert yt-dlp's error text. An unknown message is a retryable failure, never a dead video."""
    message = message.lower().replace("’", "'")
    for marker, code in FAILURE_MARKERS.items():
        if marker in message:
            return VideoSourceError(code, f"YouTube refused the request with {marker!r}")
    for marker, reason in UNAVAILABLE_MARKERS.items():
        if marker in message:
            return VideoUnavailableError(reason)
    cause = re.sub(r"\S*(?:://|[?&]\w+=)\S*", "<url>", message.removeprefix("error: "))
    return VideoSourceError("source_failed", f"yt-dlp failed: {cause[:200]}")

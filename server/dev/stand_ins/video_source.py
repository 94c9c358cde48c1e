"""A video source that reads directories in yt-dlp's layout and passes any other id to the production one."""

import json
from collections.abc import Sequence
from dataclasses import replace
from pathlib import Path
from typing import Any

import av

from couplet.errors import InvalidInputError
from couplet.providers.video_source import (
    CaptionListing,
    MediaLocation,
    VideoMetadata,
    VideoSource,
    VideoUnavailableError,
)
from couplet.providers.video_source_metadata import convert_info
from couplet.subtitles.parsing import parse_captions
from couplet.videos.links import VIDEO_ID

CAPTION_SUFFIXES = {".json3", ".vtt", ".srt"}
MEDIA_SUFFIXES = (".mp4", ".webm")
THUMBNAIL_SUFFIXES = (".jpg", ".webp", ".png")


class LocalVideo:
    """The files named `<id>.*` in one directory."""

    def __init__(self, directory: Path, video_id: str) -> None:
        self.id = video_id
        self.paths = sorted(directory.glob(f"{video_id}.*"))

    def find_file(self, *suffixes: str) -> Path | None:
        return next((path for path in self.paths if path.name.removeprefix(self.id) in suffixes), None)

    @property
    def media_path(self) -> Path | None:
        return self.find_file(*MEDIA_SUFFIXES)

    @property
    def caption_paths(self) -> list[Path]:
        return [path for path in self.paths if len(path.suffixes) == 2 and path.suffix in CAPTION_SUFFIXES]

    def read_info(self) -> dict[str, Any]:
        path = self.find_file(".info.json")
        info: dict[str, Any] = json.loads(path.read_bytes()) if path else {}
        return info

    def is_available(self) -> bool:
        return self.read_info().get("availability") != "private"

    def read_metadata(self) -> VideoMetadata:
        metadata = convert_info(self.read_info() | {"id": self.id}, are_captions_withheld=False)
        return replace(
            metadata,
            duration_sec=metadata.duration_sec or self.measure_duration_sec(),
            thumbnail_url=f"/dev/videos/{self.id}/thumbnail",
            captions=tuple(
                CaptionListing(path.suffixes[0][1:], is_automatic_file(path), str(path.resolve()))
                for path in self.caption_paths
            ),
        )

    def measure_duration_sec(self) -> int:
        """Return the length of the media, or without it the end of the last caption."""
        if self.media_path:
            with av.open(str(self.media_path)) as container:
                return round((container.duration or 0) / av.time_base)
        captions = [
            item for path in self.caption_paths for item in parse_captions(path.read_bytes()).captions
        ]
        return max((caption.end_ms // 1000 + 1 for caption in captions), default=0)


def is_automatic_file(path: Path) -> bool:
    try:
        return parse_captions(path.read_bytes()).is_automatic
    except InvalidInputError:
        return False


class LocalVideoSource:
    def __init__(self, directories: Sequence[Path], fallback: VideoSource) -> None:
        self.directories = directories
        self.fallback = fallback

    def list_videos(self) -> list[LocalVideo]:
        stems = {
            path.name.partition(".")[0] for directory in self.directories for path in directory.iterdir()
        }
        return [video for stem in sorted(stems) if (video := self.find_video(stem))]

    def find_video(self, video_id: str) -> LocalVideo | None:
        if not VIDEO_ID.fullmatch(video_id):
            return None
        videos = (LocalVideo(directory, video_id) for directory in self.directories)
        return next((video for video in videos if video.paths), None)

    def fetch_metadata(self, video_id: str) -> VideoMetadata:
        video = self.find_video(video_id)
        if video is None:
            return self.fallback.fetch_metadata(video_id)
        if not video.is_available():
            raise VideoUnavailableError("private")
        return video.read_metadata()

    def download_captions(self, listing: CaptionListing) -> bytes:
        path = Path(listing.location)
        return path.read_bytes() if path.is_absolute() else self.fallback.download_captions(listing)

    def list_video_ids(self, collection_id: str, max_count: int) -> list[str]:
        return self.fallback.list_video_ids(collection_id, max_count)

    def locate_audio(self, video_id: str) -> MediaLocation:
        video = self.find_video(video_id)
        return locate_media(video) if video else self.fallback.locate_audio(video_id)

    def locate_video(self, video_id: str) -> MediaLocation:
        video = self.find_video(video_id)
        return locate_media(video) if video else self.fallback.locate_video(video_id)


def locate_media(video: LocalVideo) -> MediaLocation:
    if video.media_path is None:
        raise VideoUnavailableError("unavailable")
    return MediaLocation(str(video.media_path))

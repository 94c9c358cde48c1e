"""A video source that tests and benchmarks fill themselves."""

from collections.abc import Mapping, Sequence
from dataclasses import replace
from typing import Any

import orjson

from couplet.providers.video_source import CaptionListing, MediaLocation, VideoMetadata, VideoUnavailableError
from dev.testing.sample_videos import LINE_DURATION_MS


class MemoryVideoSource:
    def __init__(self) -> None:
        self.videos: dict[str, VideoMetadata] = {}
        self.caption_files: dict[str, bytes] = {}
        self.collections: dict[str, list[str]] = {}
        self.media_paths: dict[str, str] = {}
        self.error: Exception | None = None
        """While it is set, every request raises it."""
        self.request_count = 0

    def add_video(
        self,
        video_id: str,
        manual: Mapping[str, Sequence[str]] | None = None,
        automatic: Mapping[str, Sequence[str]] | None = None,
        **fields: Any,  # noqa: ANN401
    ) -> VideoMetadata:
        """Add a Spanish video with the lines of its tracks by language tag, and other metadata `fields`."""
        listings = []
        for is_automatic, tracks in ((True, automatic), (False, manual)):
            for language_tag, lines in (tracks or {}).items():
                location = f"memory:{video_id}/{language_tag}/{is_automatic}"
                self.caption_files[location] = build_json3(lines)
                listings.append(CaptionListing(language_tag, is_automatic, location))
        metadata = VideoMetadata(video_id, "Sample", duration_sec=60, lang="es", captions=tuple(listings))
        self.videos[video_id] = replace(metadata, **fields)
        return self.videos[video_id]

    def count_request(self) -> None:
        self.request_count += 1
        if self.error:
            raise self.error

    def fetch_metadata(self, video_id: str) -> VideoMetadata:
        self.count_request()
        if video_id not in self.videos:
            raise VideoUnavailableError("removed")
        return self.videos[video_id]

    def download_captions(self, listing: CaptionListing) -> bytes:
        self.count_request()
        return self.caption_files[listing.location]

    def list_video_ids(self, collection_id: str, max_count: int) -> list[str]:
        self.count_request()
        if collection_id not in self.collections:
            raise VideoUnavailableError("unavailable")
        return self.collections[collection_id][:max_count]

    def locate_audio(self, video_id: str) -> MediaLocation:
        self.count_request()
        if video_id not in self.media_paths:
            raise VideoUnavailableError("unavailable")
        return MediaLocation(self.media_paths[video_id])

    locate_video = locate_audio


def build_json3(lines: Sequence[str]) -> bytes:
    events = [
        {"tStartMs": index * LINE_DURATION_MS, "dDurationMs": LINE_DURATION_MS, "segs": [{"utf8": line}]}
        for index, line in enumerate(lines)
    ]
    return orjson.dumps({"events": events})

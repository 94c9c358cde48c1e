"""New ids for demo videos. Tracks and flags are shared, so a test that changes them works on a copy."""

import re
import secrets
from dataclasses import replace

from fastapi import APIRouter

from couplet.providers.video_source import VideoMetadata
from dev.stand_ins.video_source import LocalVideo, LocalVideoSource

COPY_ID = re.compile(r"(?P<lang>[a-z]{2})(?P<number>\d{3})[0-9a-f]{6}")

router = APIRouter()


@router.post("/dev/videos/demo-{lang}-{number}/copies")
async def create_copy_id(lang: str, number: str) -> str:
    return f"{lang}{number}{secrets.token_hex(3)}"


def get_original_id(video_id: str) -> str:
    match = COPY_ID.fullmatch(video_id)
    return f"demo-{match['lang']}-{match['number']}" if match else video_id


class CopyingVideoSource(LocalVideoSource):
    def find_video(self, video_id: str) -> LocalVideo | None:
        return super().find_video(get_original_id(video_id))

    def fetch_metadata(self, video_id: str) -> VideoMetadata:
        return replace(super().fetch_metadata(video_id), id=video_id)

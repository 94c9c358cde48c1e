from typing import Annotated

from pydantic import Field, StringConstraints

from couplet.linguistics.languages import TargetLanguage
from couplet.linguistics.shelves import Shelf
from couplet.schemas import ApiModel, StorableText
from couplet.videos.models import Topic

MAX_LINK_LENGTH = 4000
MAX_QUERY_LENGTH = 200
MAX_PAGE_SIZE = 100

VideoId = Annotated[str, StringConstraints(pattern=r"^[0-9A-Za-z_-]{11}$")]


class VideoSummary(ApiModel):
    id: str
    title: str
    channel: str
    duration_sec: int
    lang: str | None = Field(description="The spoken language, when it is known.")
    difficulty: float | None = Field(description="From 0 to 100; null until the video has captions.")
    shelf: Shelf
    topics: list[Topic]
    has_captions: bool
    has_multiple_audio_languages: bool
    thumbnail_url: str = Field(description="An absolute URL, a path below the API's base URL, or empty.")


class DiscoverQuery(ApiModel):
    lang: TargetLanguage
    shelf: Shelf | None = Field(default=None, description="Without it, every shelf is returned.")
    topic: Topic | None = None
    q: StorableText = Field(default="", max_length=MAX_QUERY_LENGTH)
    offset: int = Field(default=0, ge=0, le=1_000_000)
    limit: int = Field(default=20, ge=1, le=MAX_PAGE_SIZE, description="Videos per shelf.")


class ShelfPage(ApiModel):
    shelf: Shelf
    videos: list[VideoSummary]
    next_offset: int | None


class DiscoverPage(ApiModel):
    shelves: list[ShelfPage]
    topics: list[Topic] = Field(description="The topics that have a video in the language.")


class LinkRequest(ApiModel):
    text: str = Field(max_length=MAX_LINK_LENGTH)


class VideoLink(ApiModel):
    video_id: str
    start_sec: int


class ReportRequest(ApiModel):
    player_error_code: int | None = Field(default=None, ge=0, le=9999)

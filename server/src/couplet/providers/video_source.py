"""The platform that hosts the videos: metadata, captions, listings and media."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from typing import Literal, Protocol

from couplet.errors import NotFoundError, ProviderUnavailableError

UnavailableReason = Literal["private", "removed", "not_embeddable", "age_restricted", "unavailable"]
SourceFailure = Literal[
    "source_blocked", "source_throttled", "source_region_locked", "captions_withheld", "source_failed"
]


class VideoUnavailableError(NotFoundError):
    """The video cannot be played by anyone, so a repeated request gives the same result."""

    def __init__(self, reason: UnavailableReason) -> None:
        super().__init__("video_unavailable", f"The source reports the video's status as {reason}")
        self.reason: UnavailableReason = reason


class VideoSourceError(ProviderUnavailableError):
    """The request failed for a reason that says nothing about the video. `detail` holds no URL."""

    def __init__(self, code: SourceFailure, detail: str) -> None:
        super().__init__(code, detail)


@dataclass(frozen=True)
class CaptionListing:
    """A caption track that the source offers. `language_tag` is as the source spells it, such as `pt-BR`."""

    language_tag: str
    is_automatic: bool
    location: str = field(repr=False)


@dataclass(frozen=True)
class VideoMetadata:
    id: str
    title: str
    channel: str = ""
    duration_sec: int = 0
    """0 when the source reports none."""
    lang: str | None = None
    """The spoken language without its region, or None when it is unknown."""
    thumbnail_url: str = ""
    captions: tuple[CaptionListing, ...] = ()
    are_captions_withheld: bool = False
    """Whether the source hid tracks from this server, so that a missing one is no proof of absence."""
    categories: tuple[str, ...] = ()
    is_embeddable: bool = True
    is_live: bool = False
    is_age_restricted: bool = False
    has_multiple_audio_languages: bool = False


@dataclass(frozen=True)
class MediaLocation:
    """Arguments for `av.open(url, options=options)`. `url` can be signed: never log or return it."""

    url: str = field(repr=False)
    options: Mapping[str, str] = field(default_factory=dict, repr=False)


class VideoSource(Protocol):
    """Every method can raise VideoUnavailableError or VideoSourceError."""

    def fetch_metadata(self, video_id: str) -> VideoMetadata: ...

    def download_captions(self, listing: CaptionListing) -> bytes:
        """Return the content of a json3, WebVTT or SRT file."""

    def list_video_ids(self, collection_id: str, max_count: int) -> list[str]:
        """Return the ids in a playlist or, newest first, in a channel (`UC…` or `@handle`)."""

    def locate_audio(self, video_id: str) -> MediaLocation:
        """Return a seekable stream that holds the original audio."""

    def locate_video(self, video_id: str) -> MediaLocation:
        """Return a seekable stream whose frames are large enough for a card."""

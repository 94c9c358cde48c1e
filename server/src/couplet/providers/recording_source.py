"""The source of native speakers' recordings, which is Wikimedia Commons."""

import re
from dataclasses import dataclass
from typing import Protocol
from urllib.parse import quote, unquote

WIKIMEDIA_FILE_URL = re.compile(
    r"https://upload\.wikimedia\.org/wikipedia/commons/(?:transcoded/)?\w/\w\w/(?P<name>[^/\s]+)(?:/[^/\s]+)?"
)


@dataclass(frozen=True)
class FetchedRecording:
    audio: bytes
    credit: str | None
    """The author and the licence, as plain text."""


class RecordingSource(Protocol):
    def fetch_recording(self, url: str) -> FetchedRecording:
        """Download the MP3 file at a Wikimedia `url`; raise NotFoundError or ProviderUnavailableError."""


def is_wikimedia_url(url: str) -> bool:
    return WIKIMEDIA_FILE_URL.fullmatch(url) is not None


def get_file_title(url: str) -> str:
    """Return the title on Commons of the file at `url`, or of the file that it was transcoded from."""
    match = WIKIMEDIA_FILE_URL.fullmatch(url)
    if match is None:
        raise ValueError(f"{url} is not the URL of a file on Wikimedia Commons")
    return f"File:{unquote(match['name'])}"


def build_file_page_url(url: str) -> str:
    return f"https://commons.wikimedia.org/wiki/{quote(get_file_title(url), safe=':')}"

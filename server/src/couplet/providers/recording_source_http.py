"""Downloads recordings and their credits from Wikimedia Commons."""

import html
import re
from email.utils import parseaddr
from http import HTTPStatus
from importlib.metadata import version

import httpx
from pydantic import AliasPath, BaseModel, Field, ValidationError

from couplet.errors import NotFoundError, ProviderUnavailableError
from couplet.providers.recording_source import FetchedRecording, get_file_title
from couplet.settings import Settings

COMMONS_API_URL = "https://commons.wikimedia.org/w/api.php"
TIMEOUT_SECONDS = 5
MAX_AUDIO_BYTES = 2_000_000
MAX_CREDIT_LENGTH = 200
METADATA_PATH = ("query", "pages", 0, "imageinfo", 0, "extmetadata")
HTML_TAG = re.compile(r"<[^>]*>")


class FileMetadata(BaseModel):
    artist_html: str = Field("", validation_alias=AliasPath(*METADATA_PATH, "Artist", "value"))
    licence: str = Field("", validation_alias=AliasPath(*METADATA_PATH, "LicenseShortName", "value"))


class HttpRecordingSource:
    """Follows no redirect, so that a request cannot leave Wikimedia's hosts."""

    def __init__(self, settings: Settings, transport: httpx.BaseTransport | None = None) -> None:
        # Wikimedia's policy requires a User-Agent with a contact address.
        user_agent = f"Couplet/{version('couplet')} ({parseaddr(settings.mail_sender)[1]})"
        self.client = httpx.Client(
            headers={"User-Agent": user_agent}, timeout=TIMEOUT_SECONDS, transport=transport
        )

    def fetch_recording(self, url: str) -> FetchedRecording:
        title = get_file_title(url)
        try:
            return FetchedRecording(self.download_audio(url), self.fetch_credit(title))
        except (httpx.HTTPError, ValidationError) as error:
            detail = f"Wikimedia Commons did not supply {title}: {type(error).__name__}"
            raise ProviderUnavailableError("recording_unavailable", detail) from error

    def download_audio(self, url: str) -> bytes:
        with self.client.stream("GET", url) as response:
            if response.status_code == HTTPStatus.NOT_FOUND:
                raise NotFoundError("recording_not_found", "Wikimedia Commons no longer has the recording")
            response.raise_for_status()
            if not response.headers.get("Content-Type", "").startswith("audio/"):
                raise ProviderUnavailableError("recording_unavailable", "The response is not audio")
            audio = bytearray()
            for chunk in response.iter_bytes():
                audio += chunk
                if len(audio) > MAX_AUDIO_BYTES:
                    raise NotFoundError("recording_not_found", f"The file exceeds {MAX_AUDIO_BYTES} bytes")
            return bytes(audio)

    def fetch_credit(self, title: str) -> str | None:
        parameters = {
            "action": "query",
            "format": "json",
            "formatversion": "2",
            "prop": "imageinfo",
            "iiprop": "extmetadata",
            "iiextmetadatafilter": "Artist|LicenseShortName",
            "titles": title,
        }
        response = self.client.get(COMMONS_API_URL, params=parameters).raise_for_status()
        metadata = FileMetadata.model_validate_json(response.content)
        artist = " ".join(html.unescape(HTML_TAG.sub(" ", metadata.artist_html)).split())
        return ", ".join(filter(None, [artist[:MAX_CREDIT_LENGTH], metadata.licence])) or None

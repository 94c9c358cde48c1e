"""The default channels, and the links that name another channel or playlist."""

import re
import tomllib
from importlib.resources import files
from urllib.parse import unquote

from couplet.catalog.schemas import CollectionRequest
from couplet.catalog.values import create_value_error
from couplet.linguistics.languages import TARGET_LANGUAGES, TargetLanguage

DEFAULT_CHANNEL_VIDEO_COUNT = 100
DEFAULT_PLAYLIST_VIDEO_COUNT = 1000
CHANNEL_LINK = re.compile(r"(?:^|youtube\.com/(?:channel/)?)(UC[\w-]{22}|@[^\s/?#]{3,100})(?:[/?#]|$)")
PLAYLIST_LINK = re.compile(r"(?:^|[?&]list=)((?:PL|UU|OL|FL)[\w-]{10,60})(?:[&#]|$)", re.ASCII)


def load_default_sources(
    lang: TargetLanguage | None = None, max_video_count: int = DEFAULT_CHANNEL_VIDEO_COUNT
) -> list[CollectionRequest]:
    sources = tomllib.loads((files("couplet.catalog") / "sources.toml").read_text(encoding="utf-8"))
    return [
        CollectionRequest(collection_id, source_lang, topics, max_video_count)
        for source_lang in ([lang] if lang else TARGET_LANGUAGES)
        for collection_id, topics in sources[source_lang].items()
    ]


def parse_channel_link(text: str) -> str:
    if match := CHANNEL_LINK.search(unquote(text.strip())):
        return match[1]
    raise create_value_error("Channel", text, "a channel id (UC…), an @handle or a link that holds one")


def parse_playlist_link(text: str) -> str:
    if match := PLAYLIST_LINK.search(text.strip()):
        return match[1]
    raise create_value_error("Playlist", text, "a playlist id (PL…) or a link that holds one")

"""Reads a video id out of pasted text. Nothing here makes a request."""

import re
from urllib.parse import parse_qs, urlsplit

from couplet.errors import InvalidInputError
from couplet.videos.schemas import VideoLink

VIDEO_ID = re.compile(r"[0-9A-Za-z_-]{11}(?![0-9A-Za-z_-])")
LINK = re.compile(
    r"(?<![\w.@-])(?:(?:www|m|music)\.)?(?:youtube(?:-nocookie)?\.com|youtu\.be)/[\w.~%?&=#/@:+;-]*",
    re.IGNORECASE | re.ASCII,
)
SEARCH_WORD = re.compile(r"[A-Za-z][a-z]+|[A-Z]+|[0-9]+")
START_TIME = re.compile(r"(?:([0-9]{1,3})h)?(?:([0-9]{1,4})m)?(?:([0-9]{1,6})s?)?")
RESERVED_WORDS = {"videoseries", "live_stream"}
VIDEO_PATHS = {"shorts", "live", "embed", "v", "watch"}
CHANNEL_PATHS = {"channel", "c", "user"}


def parse_video_link(text: str) -> VideoLink:
    """Return the video that `text` names with a bare id or with a link, which other text can surround.

    Raise InvalidInputError with the code `channel_link`, `playlist_link` or `not_a_video`.
    """
    text = text.strip()
    if VIDEO_ID.fullmatch(text) and not SEARCH_WORD.fullmatch(text) and text not in RESERVED_WORDS:
        return VideoLink(video_id=text, start_sec=0)
    error = InvalidInputError("not_a_video", "The text holds no YouTube video link or id")
    for link in LINK.findall(text.replace("&amp;", "&")):
        url = urlsplit(f"//{link}")
        segments = url.path.strip("/").split("/")
        parameters = {name: values[0] for name, values in parse_qs(f"{url.query}&{url.fragment}").items()}
        if url.hostname == "youtu.be":
            candidate = segments[0]
        elif segments[0] in VIDEO_PATHS and len(segments) > 1:
            candidate = segments[1]
        else:
            candidate = parameters.get("v", "")
        if (match := VIDEO_ID.match(candidate)) and match[0] not in RESERVED_WORDS:
            start_time = parameters.get("t") or parameters.get("start", "")
            return VideoLink(video_id=match[0], start_sec=parse_start_time(start_time))
        if segments[0].startswith("@") or segments[0] in CHANNEL_PATHS:
            error = InvalidInputError("channel_link", "The link is to a channel, not to a video")
        elif "list" in parameters:
            error = InvalidInputError("playlist_link", "The link is to a playlist, not to a video")
    raise error


def parse_start_time(value: str) -> int:
    """Return the seconds in `42`, `42s` or `1h2m3s`, and 0 for any other `value`."""
    match = START_TIME.match(value)
    hours, minutes, seconds = map(int, match.groups("0")) if match else (0, 0, 0)
    return hours * 3600 + minutes * 60 + seconds

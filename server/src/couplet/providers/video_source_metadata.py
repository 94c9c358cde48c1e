"""Converts the info dictionary that yt-dlp extracts for a video."""

from collections.abc import Iterator, Mapping
from typing import Any
from urllib.parse import parse_qs, urlsplit

from couplet.languages import get_base_language
from couplet.providers.video_source import CaptionListing, VideoMetadata

ORIGINAL_AUDIO_PREFERENCE = 10
LIVE_STATUSES = {"is_live", "is_upcoming", "post_live"}
UNDETERMINED_LANGUAGES = {"", "und", "zxx", "mul"}
ADULT_AGE = 18

Info = Mapping[str, Any]


def convert_info(info: Info, are_captions_withheld: bool) -> VideoMetadata:
    audio_formats = [item for item in info.get("formats") or [] if item.get("language")]
    original_tags = (
        item["language"]
        for item in audio_formats
        if item.get("language_preference") == ORIGINAL_AUDIO_PREFERENCE
    )
    lang = get_base_language(next(original_tags, info.get("language") or ""))
    spoken_lang = None if lang in UNDETERMINED_LANGUAGES else lang
    has_multiple_audio_languages = len({get_base_language(item["language"]) for item in audio_formats}) > 1
    # A dubbed video has automatic captions for each dub, and they do not transcribe the original audio.
    automatic_listings = [
        listing
        for listing in list_captions(info.get("automatic_captions") or {}, is_automatic=True)
        if not has_multiple_audio_languages or spoken_lang in {None, get_base_language(listing.language_tag)}
    ]
    return VideoMetadata(
        id=info["id"],
        title=(info.get("title") or info["id"]).replace("\0", ""),
        channel=(info.get("channel") or info.get("uploader") or "").replace("\0", ""),
        duration_sec=round(info.get("duration") or 0),
        lang=spoken_lang,
        # yt-dlp's own choice can be a large size that older videos lack; this one always exists.
        thumbnail_url=f"https://i.ytimg.com/vi/{info['id']}/hqdefault.jpg",
        captions=(*list_captions(info.get("subtitles") or {}, is_automatic=False), *automatic_listings),
        are_captions_withheld=are_captions_withheld,
        categories=tuple(info.get("categories") or ()),
        is_embeddable=info.get("playable_in_embed") is not False,
        is_live=info.get("live_status") in LIVE_STATUSES,
        is_age_restricted=(info.get("age_limit") or 0) >= ADULT_AGE,
        has_multiple_audio_languages=has_multiple_audio_languages,
    )


def list_captions(tracks: Mapping[str, list[Info]], is_automatic: bool) -> Iterator[CaptionListing]:
    """Yield each language's json3 track, except YouTube's machine translations, whose URL has `tlang`."""
    urls = {
        key.removesuffix("-orig"): entry["url"]
        for key, entries in tracks.items()
        for entry in entries
        if entry.get("ext") == "json3" and "tlang" not in parse_qs(urlsplit(entry["url"]).query)
    }
    for language_tag, url in urls.items():
        yield CaptionListing(language_tag, is_automatic, url)

"""Matches the source's language tags, such as `pt-BR` and `zh-TW`, to Couplet's languages."""

from collections.abc import Iterable

from couplet.providers.video_source import CaptionListing

# YouTube still uses the withdrawn code for Indonesian.
LANGUAGE_ALIASES = {"in": "id"}
TRADITIONAL_CHINESE_SUBTAGS = {"hant", "tw", "hk", "mo"}


def get_base_language(language_tag: str) -> str:
    base_language = language_tag.replace("_", "-").partition("-")[0].lower()
    return LANGUAGE_ALIASES.get(base_language, base_language)


def is_traditional_chinese(language_tag: str) -> bool:
    subtags = set(language_tag.lower().split("-"))
    return "zh" in subtags and "hans" not in subtags and not subtags.isdisjoint(TRADITIONAL_CHINESE_SUBTAGS)


def select_caption_listing(listings: Iterable[CaptionListing], lang: str) -> CaptionListing | None:
    """Return the best listing in `lang`: manual before automatic, then by script, then the plainest tag."""
    return min(
        (
            listing
            for listing in listings
            if get_base_language(listing.language_tag) == get_base_language(lang)
        ),
        key=lambda listing: (
            listing.is_automatic,
            is_traditional_chinese(listing.language_tag) != is_traditional_chinese(lang),
            len(listing.language_tag),
        ),
        default=None,
    )

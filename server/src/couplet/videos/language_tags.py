"""Matches the source's language tags, such as `pt-BR` and `zh-TW`, to Couplet's languages."""

from collections.abc import Iterable

from couplet.languages import get_base_language
from couplet.providers.video_source import CaptionListing

TRADITIONAL_CHINESE_SUBTAGS = {"hant", "tw", "hk", "mo"}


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

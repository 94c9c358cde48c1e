"""The words that the curator sees for stored values."""

from collections.abc import Iterable

from couplet.catalog.values import SHELVES
from couplet.languages import LANGUAGE_NAMES
from couplet.linguistics.languages import TARGET_LANGUAGES
from couplet.videos.models import TOPICS

DATE_FORMAT = "%d %b %Y, %H:%M"


def build_choices(values: Iterable[str]) -> list[tuple[str, str]]:
    return [(value, value.replace("_", " ").capitalize()) for value in values]


def get_language_name(lang: str | None) -> str:
    return LANGUAGE_NAMES.get(lang, lang) if lang else "Unknown"


def build_language_choices(langs: Iterable[str]) -> list[tuple[str, str]]:
    return [(lang, LANGUAGE_NAMES[lang]) for lang in sorted(langs, key=get_language_name)]


TARGET_LANGUAGE_CHOICES = build_language_choices(TARGET_LANGUAGES)
CAPTION_LANGUAGE_CHOICES = build_language_choices(LANGUAGE_NAMES)
SHELF_CHOICES = build_choices(SHELVES)
TOPIC_CHOICES = build_choices(TOPICS)

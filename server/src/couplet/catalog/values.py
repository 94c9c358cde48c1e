"""Parses the values that a curator types into a table or a form. Empty text means no value."""

import re
from contextlib import suppress
from typing import get_args

from couplet.errors import InvalidInputError
from couplet.languages import LANGUAGE_NAMES, get_base_language
from couplet.linguistics.languages import TARGET_LANGUAGES, TargetLanguage
from couplet.linguistics.shelves import Shelf
from couplet.videos.models import TOPICS, Topic

SHELVES: tuple[Shelf, ...] = get_args(Shelf)
MAX_DIFFICULTY = 100
MAX_QUOTED_LENGTH = 60


def create_value_error(name: str, text: str, expected_value: str) -> InvalidInputError:
    return InvalidInputError("invalid_value", f"{name} {text[:MAX_QUOTED_LENGTH]!r} is not {expected_value}")


def parse_language(text: str) -> TargetLanguage | None:
    """Accept a code, a regional tag or an English name."""
    if not text:
        return None
    for lang in TARGET_LANGUAGES:
        if get_base_language(text) in (lang, LANGUAGE_NAMES[lang].lower()):
            return lang
    raise create_value_error("Language", text, f"one of {', '.join(TARGET_LANGUAGES)}")


def parse_topics(text: str) -> list[Topic]:
    names = {"_".join(re.findall(r"[^\s_-]+", name)) for name in re.split(r"[,;|\n]", text.lower())} - {""}
    if unknown_names := names.difference(TOPICS):
        raise create_value_error("Topic", min(unknown_names), f"one of {', '.join(TOPICS)}")
    return [topic for topic in TOPICS if topic in names]


def parse_shelf(text: str) -> Shelf | None:
    if not text:
        return None
    for shelf in SHELVES:
        if shelf == text.lower():
            return shelf
    raise create_value_error("Shelf", text, f"one of {', '.join(SHELVES)}")


def parse_difficulty(text: str) -> float | None:
    """Accept a decimal point or a decimal comma."""
    if not text:
        return None
    with suppress(ValueError):
        if 0 <= (difficulty := float(text.replace(",", "."))) <= MAX_DIFFICULTY:
            return difficulty
    raise create_value_error("Score", text, f"a number from 0 to {MAX_DIFFICULTY}")

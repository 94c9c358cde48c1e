"""Proficiency frameworks and their levels. Imports no analyzer, so the API process can use it."""

from typing import Literal

Framework = Literal["CEFR", "JLPT", "HSK", "TOPIK"]

FRAMEWORK_LEVELS: dict[Framework, tuple[str, ...]] = {
    "CEFR": ("A1", "A2", "B1", "B2", "C1", "C2"),
    "JLPT": ("N5", "N4", "N3", "N2", "N1"),
    "HSK": ("1", "2", "3", "4", "5", "6", "7-9"),
    "TOPIK": ("1", "2", "3", "4", "5", "6"),
}
"""The levels of each framework, easiest first."""

_LANGUAGE_FRAMEWORKS: dict[str, Framework] = {"ja": "JLPT", "zh": "HSK", "ko": "TOPIK"}


def get_framework(lang: str) -> Framework:
    """Return the framework that grades the target language `lang`."""
    return _LANGUAGE_FRAMEWORKS.get(lang, "CEFR")

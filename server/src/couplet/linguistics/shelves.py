"""The Discover shelf of a difficulty score. Imports no analyzer, so the API process can use it."""

from typing import Literal

Shelf = Literal["beginner", "intermediate", "advanced"]

MIN_INTERMEDIATE_DIFFICULTY = 30
MIN_ADVANCED_DIFFICULTY = 55


def get_shelf(difficulty: float) -> Shelf:
    """Return the shelf of a `difficulty` score from 0 to 100."""
    if difficulty >= MIN_ADVANCED_DIFFICULTY:
        return "advanced"
    if difficulty >= MIN_INTERMEDIATE_DIFFICULTY:
        return "intermediate"
    return "beginner"

"""Captions between a file and the database."""

from collections.abc import Sequence
from dataclasses import dataclass

from couplet.linguistics.tokens import Token


@dataclass(frozen=True, slots=True)
class Caption:
    """Plain text shown from `start_ms` up to but excluding `end_ms`: a word, a fragment or a whole cue."""

    start_ms: int
    end_ms: int
    text: str


@dataclass(frozen=True)
class CaptionSet:
    captions: Sequence[Caption]
    is_automatic: bool
    """Whether speech recognition wrote the captions, whose boundaries then ignore sentences."""


@dataclass(frozen=True, slots=True)
class PreparedCue:
    """A cue that is ready to store: one line of NFC text, with its tokens if the track is studied."""

    start_ms: int
    end_ms: int
    text: str
    tokens: Sequence[Token] = ()

"""Speech recognition of one chunk of audio."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from typing import Protocol

from couplet.errors import CoupletError, ProviderUnavailableError


@dataclass(frozen=True)
class SpeechChunk:
    """The audio of `video_id` from `start_ms` to `end_ms`, as a 16 kHz mono WAV file."""

    video_id: str
    start_ms: int
    end_ms: int
    wav: bytes = field(repr=False)


@dataclass(frozen=True)
class RecognizedWord:
    """A word or a part of one, with times relative to the chunk."""

    start_ms: int
    end_ms: int
    text: str


@dataclass(frozen=True)
class RecognizedSegment:
    """A phrase with times relative to the chunk. `words` is empty if the server gave no word times."""

    start_ms: int
    end_ms: int
    text: str
    words: Sequence[RecognizedWord] = ()


class SpeechRecognizerUnavailableError(ProviderUnavailableError):
    """The server is unreachable, overloaded, misconfigured or slower than the timeout."""

    def __init__(self, detail: str) -> None:
        super().__init__("speech_recognizer_unavailable", detail)


class AudioRejectedError(CoupletError):
    """The server is up but could not transcribe this audio."""

    def __init__(self, detail: str) -> None:
        super().__init__("audio_rejected", detail)


class SpeechRecognizer(Protocol):
    def transcribe_chunk(self, chunk: SpeechChunk, lang: str) -> list[RecognizedSegment]:
        """Raise SpeechRecognizerUnavailableError or AudioRejectedError on failure."""

"""The client of a self-hosted Whisper server with the OpenAI transcription API."""

from bisect import bisect_right
from http import HTTPStatus

import httpx
from pydantic import BaseModel, ValidationError

from couplet.providers.openai_api import create_api_client
from couplet.providers.speech_recognizer import (
    AudioRejectedError,
    RecognizedSegment,
    RecognizedWord,
    SpeechChunk,
    SpeechRecognizerUnavailableError,
)
from couplet.settings import Settings

REJECTION_STATUSES = {
    HTTPStatus.BAD_REQUEST,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    HTTPStatus.UNSUPPORTED_MEDIA_TYPE,
    HTTPStatus.UNPROCESSABLE_ENTITY,
}
# Whisper's own thresholds for a segment without speech.
MAX_NO_SPEECH_PROBABILITY = 0.6
MIN_LOG_PROBABILITY = -1.0


class Word(BaseModel):
    word: str
    start: float
    end: float


class Segment(BaseModel):
    text: str
    start: float
    end: float
    words: list[Word] | None = None
    no_speech_prob: float | None = None
    avg_logprob: float | None = None

    @property
    def is_speech(self) -> bool:
        is_doubtful = (self.no_speech_prob or 0) > MAX_NO_SPEECH_PROBABILITY
        return not (is_doubtful and (self.avg_logprob or 0) < MIN_LOG_PROBABILITY)


class Transcription(BaseModel):
    """whisper.cpp nests words in segments and reports errors with status 200; others list words apart."""

    segments: list[Segment] | None = None
    words: list[Word] | None = None
    error: object = None


class HttpSpeechRecognizer:
    def __init__(self, settings: Settings) -> None:
        self.settings = settings
        self.client = create_api_client(settings.speech_recognition_url, settings.speech_recognition_api_key)

    def transcribe_chunk(self, chunk: SpeechChunk, lang: str) -> list[RecognizedSegment]:
        try:
            response = self.client.post(
                "/v1/audio/transcriptions",
                files={"file": (f"{chunk.video_id}-{chunk.start_ms}.wav", chunk.wav, "audio/wav")},
                data={
                    "model": self.settings.speech_recognition_model,
                    "language": lang,
                    "response_format": "verbose_json",
                    "timestamp_granularities[]": ["segment", "word"],
                },
                timeout=self.settings.speech_recognition_timeout_seconds,
            )
        except httpx.RequestError as error:
            raise SpeechRecognizerUnavailableError(
                f"The request to SPEECH_RECOGNITION_URL failed: {error!r}"
            ) from error
        detail = f"The speech recognition server returned status {response.status_code}"
        if response.status_code in REJECTION_STATUSES:
            raise AudioRejectedError(detail)
        if not response.is_success:
            raise SpeechRecognizerUnavailableError(detail)
        return parse_transcription(response.content)


def parse_transcription(content: bytes) -> list[RecognizedSegment]:
    try:
        # whisper.cpp can split a character's bytes between two words.
        transcription = Transcription.model_validate_json(content.decode(errors="replace"))
    except ValidationError as error:
        raise SpeechRecognizerUnavailableError("The response body is not a transcription") from error
    if transcription.error is not None:
        raise AudioRejectedError(f"The speech recognition server reported: {transcription.error}")
    if transcription.segments is None:
        raise SpeechRecognizerUnavailableError("The response has no segments; verbose_json is required")
    segments = transcription.segments
    if segments and transcription.words:
        distribute_words(transcription.words, segments)
    return [
        RecognizedSegment(
            round(segment.start * 1000),
            round(segment.end * 1000),
            segment.text,
            [
                RecognizedWord(round(word.start * 1000), round(word.end * 1000), word.word)
                for word in segment.words or ()
            ],
        )
        for segment in segments
        if segment.is_speech
    ]


def distribute_words(words: list[Word], segments: list[Segment]) -> None:
    """Give each segment the words whose midpoint lies between its start and the next segment's."""
    later_starts = [segment.start for segment in segments[1:]]
    word_lists: list[list[Word]] = [[] for _ in segments]
    for word in words:
        word_lists[bisect_right(later_starts, (word.start + word.end) / 2)].append(word)
    for segment, word_list in zip(segments, word_lists, strict=True):
        segment.words = word_list

"""A recognizer that knows the transcripts of the demo videos."""

import time

from couplet.providers.speech_recognizer import (
    RecognizedSegment,
    SpeechChunk,
    SpeechRecognizerUnavailableError,
)
from dev.demo.loader import load_scripts, load_transcript
from dev.stand_ins.video_copies import get_original_id

LATENCY_SECONDS = 1.5
"""Long enough for the app's progress state to be seen."""


class DemoSpeechRecognizer:
    def transcribe_chunk(self, chunk: SpeechChunk, lang: str) -> list[RecognizedSegment]:
        video_id = get_original_id(chunk.video_id)
        if video_id not in load_scripts():
            raise SpeechRecognizerUnavailableError(
                f"The stand-in has no transcript of video {video_id}; set SPEECH_RECOGNITION_URL"
            )
        time.sleep(LATENCY_SECONDS)
        return [
            RecognizedSegment(timing.start_ms - chunk.start_ms, timing.end_ms - chunk.start_ms, line.text)
            for timing, line in load_transcript(video_id)
            if chunk.start_ms <= (timing.start_ms + timing.end_ms) / 2 < chunk.end_ms
        ]

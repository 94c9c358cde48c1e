from threading import Event

import pytest

from couplet.providers.speech_recognizer import (
    AudioRejectedError,
    RecognizedSegment,
    RecognizedWord,
    SpeechChunk,
    SpeechRecognizerUnavailableError,
)
from couplet.providers.speech_recognizer_http import HttpSpeechRecognizer
from couplet.settings import Settings
from dev.processes import find_free_port
from dev.testing.transcription_server import run_transcription_server

FIRST_SEGMENT = {"start": 0.5, "end": 1, "text": " Hola."}
SECOND_SEGMENT = {"start": 2, "end": 3, "text": " Adiós."}
FIRST_WORD = {"start": 0.5, "end": 0.9, "word": "Hola"}
SECOND_WORD = {"start": 1.9, "end": 3, "word": "Adiós"}
EXPECTED_SEGMENTS = [
    RecognizedSegment(500, 1000, " Hola.", [RecognizedWord(500, 900, "Hola")]),
    RecognizedSegment(2000, 3000, " Adiós.", [RecognizedWord(1900, 3000, "Adiós")]),
]


def transcribe_at(url, **settings):
    recognizer = HttpSpeechRecognizer(Settings(_env_file=None, speech_recognition_url=url, **settings))
    return recognizer.transcribe_chunk(SpeechChunk("AbCdEf_hI-1", 0, 3000, b"RIFF"), "es")


def transcribe_response(status, body):
    with run_transcription_server(lambda upload: (status, body)) as url:
        return transcribe_at(url)


def test_request_sets_the_language_and_the_verbose_format():
    uploads = []
    with run_transcription_server(lambda upload: uploads.append(upload) or (200, {"segments": []})) as url:
        transcribe_at(f"{url}/v1/")

    [upload] = uploads
    assert upload.path == "/v1/audio/transcriptions"
    assert (upload.fields["language"], upload.fields["response_format"]) == (b"es", b"verbose_json")


def test_words_nested_in_segments_are_read():
    segments = [FIRST_SEGMENT | {"words": [FIRST_WORD]}, SECOND_SEGMENT | {"words": [SECOND_WORD]}]

    assert transcribe_response(200, {"segments": segments}) == EXPECTED_SEGMENTS


def test_top_level_words_go_to_their_segments():
    body = {"segments": [FIRST_SEGMENT, SECOND_SEGMENT], "words": [FIRST_WORD, SECOND_WORD]}

    assert transcribe_response(200, body) == EXPECTED_SEGMENTS


def test_segment_that_the_model_rates_as_no_speech_is_dropped():
    segment = FIRST_SEGMENT | {"no_speech_prob": 0.9, "avg_logprob": -1.4}

    assert transcribe_response(200, {"segments": [segment]}) == []


@pytest.mark.parametrize(("status", "body"), [(200, {"error": "failed to read audio"}), (400, {}), (413, {})])
def test_refused_audio_is_an_error_of_the_job(status, body):
    with pytest.raises(AudioRejectedError):
        transcribe_response(status, body)


@pytest.mark.parametrize(
    ("status", "body"), [(503, {}), (429, {}), (404, {}), (200, "html"), (200, {"text": ""})]
)
def test_overloaded_or_misconfigured_server_is_an_outage(status, body):
    with pytest.raises(SpeechRecognizerUnavailableError):
        transcribe_response(status, body)


def test_refused_connection_is_an_outage():
    with pytest.raises(SpeechRecognizerUnavailableError):
        transcribe_at(f"http://127.0.0.1:{find_free_port()}")


def test_stalled_server_times_out():
    is_released = Event()
    with run_transcription_server(lambda upload: (200, is_released.wait(60))) as url:
        with pytest.raises(SpeechRecognizerUnavailableError, match="Timeout"):
            transcribe_at(url, speech_recognition_timeout_seconds=0.1)
        is_released.set()

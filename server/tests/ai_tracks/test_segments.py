import numpy as np
import pytest

from couplet.ai_tracks.audio import SAMPLES_PER_MS, Audio
from couplet.ai_tracks.segments import convert_segments, remove_loops, split_segment
from couplet.providers.speech_recognizer import RecognizedSegment, RecognizedWord
from couplet.subtitles.captions import Caption


def build_segments(*texts):
    return [RecognizedSegment(index * 1000, (index + 1) * 1000, text) for index, text in enumerate(texts)]


def get_kept_texts(*texts):
    return [segment.text for segment in remove_loops(build_segments(*texts))]


@pytest.fixture
def audio():
    """Ten seconds from 60 s into the video, audible from the second to the fourth second."""
    samples = np.zeros(10_000 * SAMPLES_PER_MS, np.int16)
    samples[2000 * SAMPLES_PER_MS : 4000 * SAMPLES_PER_MS] = 5000
    return Audio(60_000, samples, is_last=True)


def test_line_repeated_for_forty_segments_is_dropped():
    assert get_kept_texts("Hola.", *["Gracias por ver."] * 40, "Adiós.") == ["Hola.", "Adiós."]


def test_alternating_lines_are_dropped():
    assert get_kept_texts("Hola.", *["Uno.", "Dos."] * 6) == ["Hola."]


def test_segment_that_repeats_itself_is_dropped():
    assert get_kept_texts("y la casa " * 20) == []


def test_repetition_for_emphasis_is_kept():
    texts = ["No, no, no, no, no.", "¡Vamos!", "¡Vamos!", "¡Vamos!"]

    assert get_kept_texts(*texts) == texts


def test_text_over_silence_is_dropped(audio):
    assert convert_segments([RecognizedSegment(5000, 9000, "Suscríbete.")], audio, "es") == []


def test_segment_is_trimmed_to_its_speech_and_placed_in_the_video(audio):
    captions = convert_segments([RecognizedSegment(0, 8000, " Hola.")], audio, "es")

    assert captions == [Caption(62_000, 64_000, "Hola.")]


@pytest.mark.parametrize(
    ("lang", "text", "words", "expected_parts"),
    [
        (
            "es",
            " ¿Madrugas, Ana?",
            [" ¿", "Mad", "rug", "as", ",", " Ana", "?"],
            ["¿Madrugas", ",", "Ana", "?"],
        ),
        ("es", " ¿Madrugas, Ana?", ["Madrugas", "Ana"], ["¿Madrugas,", "Ana?"]),
        (
            "ja",
            "図書館に行く。",
            ["図", "\ufffd", "\ufffd", "館", "に", "行く"],
            ["図書", "館", "に", "行く。"],
        ),
        ("th", "สวัสดี ครับ", ["สวัสดี", " ครับ"], ["สวัสดี ครับ"]),
    ],
    ids=["subword pieces", "words without punctuation", "split character", "space in an unspaced script"],
)
def test_words_cut_the_segment_without_changing_its_text(lang, text, words, expected_parts):
    timed_words = [RecognizedWord(index * 100, (index + 1) * 100, word) for index, word in enumerate(words)]

    parts = split_segment(RecognizedSegment(0, 1000, text, timed_words), lang)

    assert [part.text for part in parts] == expected_parts

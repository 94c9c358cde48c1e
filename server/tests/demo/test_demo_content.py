import json

import pytest
import webvtt

from couplet.linguistics.analysis import analyze_text
from couplet.linguistics.frameworks import FRAMEWORK_LEVELS, get_framework
from couplet.linguistics.languages import TARGET_LANGUAGES
from couplet.linguistics.normalization import normalize_key
from dev.demo.loader import DICTIONARY_PATH, VIDEO_DIRECTORY, find_line, load_scripts, load_transcript


def get_lines(language):
    return [
        line for script in load_scripts().values() if script.language == language for line in script.lines
    ]


def test_every_target_language_has_a_video_with_media():
    languages = {load_scripts()[path.stem].language for path in VIDEO_DIRECTORY.glob("*.mp4")}

    assert languages == set(TARGET_LANGUAGES)


def test_generated_captions_match_the_scripts():
    for script in load_scripts().values():
        if script.captions != "none":
            track = webvtt.read(str(VIDEO_DIRECTORY / f"{script.id}.{script.language}.vtt"))
            assert [caption.text for caption in track] == [line.text for line in script.lines]


def test_video_without_captions_has_a_timed_transcript():
    transcript = load_transcript("demo-es-011")

    assert list(VIDEO_DIRECTORY.glob("demo-es-011.*.vtt")) == []
    assert [timing.start_ms < timing.end_ms for timing, _ in transcript] == [True] * 6


def test_unknown_text_has_no_fixed_response():
    assert find_line("es", "Esta frase no aparece en ningún vídeo.") is None


@pytest.mark.parametrize("language", TARGET_LANGUAGES)
def test_dictionary_has_an_entry_for_every_word(language):
    entries = map(json.loads, DICTIONARY_PATH.read_text(encoding="utf-8").splitlines())
    keys = {normalize_key(entry["word"], language) for entry in entries if entry["lang_code"] == language}
    tokens = [token for line in get_lines(language) for token in analyze_text(line.text, language)]

    for token in tokens:
        assert {normalize_key(token.lemma, language), normalize_key(token.text, language)} & keys


@pytest.mark.parametrize("language", ["es", "ja", "ar"])
def test_constructions_have_a_span_of_their_line_and_a_valid_level(language):
    for line in get_lines(language):
        for construction in line.grammar:
            assert construction.span in line.text
            assert construction.level in FRAMEWORK_LEVELS[get_framework(language)]


@pytest.mark.parametrize("language", ["es", "ja"])
def test_meanings_belong_to_tokens_of_their_line(language):
    for line in get_lines(language):
        token_texts = {token.text for token in analyze_text(line.text, language)}
        assert {meaning.surface for meaning in line.meanings} <= token_texts

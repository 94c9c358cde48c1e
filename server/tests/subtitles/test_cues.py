import json
from itertools import pairwise

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from couplet.subtitles.captions import Caption, CaptionSet, PreparedCue
from couplet.subtitles.parsing import parse_captions
from couplet.subtitles.preparation import prepare_cues
from couplet.subtitles.regrouping import MAX_CUE_WIDTH
from couplet.subtitles.sentences import find_sentence_indexes

# A language that is never tokenized, for the tests that need no analyzer.
NATIVE_LANG = "id"


def prepare_file(text, lang=NATIVE_LANG):
    return prepare_cues(parse_captions(text.encode()), lang)


def prepare_automatic(captions, lang=NATIVE_LANG):
    return prepare_cues(CaptionSet([Caption(*caption) for caption in captions], is_automatic=True), lang)


def build_webvtt(*cues):
    blocks = (f"00:{start:06.3f} --> 00:{end:06.3f}\n{text}" for start, end, text in cues)
    return "\n\n".join(["WEBVTT", *blocks])


def build_event(start_ms, duration_ms, *words):
    segments = [{"utf8": text, "tOffsetMs": offset_ms} for offset_ms, text in words]
    return {"tStartMs": start_ms, "dDurationMs": duration_ms, "segs": segments}


def list_texts(cues):
    return [cue.text for cue in cues]


def test_each_fragment_of_rolling_captions_appears_once():
    content = build_webvtt(
        (0, 2, "we walk to"), (2, 4, "we walk to\nthe old bridge"), (4, 6, "the old bridge\nevery morning")
    )
    assert list_texts(prepare_file(content)) == ["we walk to the old bridge every morning"]


def test_rolling_captions_with_time_tags_keep_a_line_that_is_spoken_twice():
    content = build_webvtt(
        (0, 1, " \ngo<00:00:00.400><c> on</c>"),
        (1, 1.01, "go on\n "),
        (1.01, 2, "go on\ngo<00:00:01.400><c> on</c>"),
        (2, 2.01, "go on\n "),
        (2.01, 9, "go on\nnow"),
        (9, 9.01, "now\n "),
        (9.01, 12, "now\nstop<00:00:09.500><c> here</c>"),
    )
    cues = prepare_file(content)
    assert [(cue.start_ms, cue.text) for cue in cues] == [(0, "go on go on now"), (9010, "stop here")]


def test_a_japanese_word_cut_between_automatic_cues_is_one_token_of_one_sentence():
    [cue] = prepare_file(build_webvtt((0, 1.5, "明日は図書"), (1.5, 3, "館に行きます")), "ja")
    assert (cue.start_ms, cue.end_ms, cue.text) == (0, 3000, "明日は図書館に行きます")
    assert "図書館" in [token.text for token in cue.tokens]


def test_polite_endings_divide_unpunctuated_japanese_unless_a_connective_follows():
    cues = prepare_automatic([(0, 3000, "雨ですが駅に行きまし"), (3000, 6000, "た電車は来ません")], "ja")
    assert list_texts(cues) == ["雨ですが駅に行きました", "電車は来ません"]


def test_a_cue_of_two_lines_becomes_one_line():
    content = build_webvtt((0, 3, "I left my umbrella\non the last train."))
    assert list_texts(prepare_file(content)) == ["I left my umbrella on the last train."]


def test_token_offsets_refer_to_the_decoded_text():
    [cue] = prepare_file(build_webvtt((0, 2, "Salt &amp; <i>pepper</i>")), "en")
    assert cue.text == "Salt & pepper"
    assert [(token.start, token.end) for token in cue.tokens] == [(0, 4), (7, 13)]


def test_a_cue_lasts_until_its_last_word_is_spoken():
    events = [
        build_event(0, 2000, (0, "we"), (1200, " walk"), (2400, " back"), (3400, " home.")),
        build_event(4000, 2000, (0, "Then"), (300, " we"), (600, " eat.")),
    ]
    cues = prepare_file(json.dumps({"events": events}))
    assert [cue.text for cue in cues if cue.start_ms <= 3500 < cue.end_ms] == ["we walk back home."]


def test_sound_labels_speaker_marks_and_line_feeds_are_not_words():
    events = [
        {"tStartMs": 0, "dDurationMs": 9000},
        build_event(0, 3000, (0, "[music]")),
        {"tStartMs": 990, "aAppend": 1, "segs": [{"utf8": "\n"}]},
        build_event(1000, None, (0, ">> good"), (300, " morning")),
    ]
    assert list_texts(prepare_file(json.dumps({"events": events}))) == ["good morning"]


@pytest.mark.parametrize("is_automatic", [True, False])
def test_a_long_unpunctuated_cue_becomes_consecutive_cues_that_fit(is_automatic):
    text = " ".join(["the river runs past an old mill"] * 10) + " every year"
    cues = prepare_cues(CaptionSet([Caption(0, 15_000, text)], is_automatic), NATIVE_LANG)
    assert " ".join(list_texts(cues)) == text
    assert max(len(cue.text) for cue in cues) <= MAX_CUE_WIDTH
    assert (cues[0].start_ms, cues[-1].end_ms) == (0, 15_000)
    assert all(cue.end_ms == next_cue.start_ms for cue, next_cue in pairwise(cues))


def test_a_long_sentence_is_split_at_its_comma():
    first_clause = "When the last train had left the station in the rain,"
    second_clause = "we walked home along the river and talked about the summer."
    cues = prepare_automatic([(0, 7000, f"{first_clause} {second_clause}")])
    assert list_texts(cues) == [first_clause, second_clause]


def test_a_pause_ends_an_unpunctuated_sentence():
    cues = prepare_automatic([(0, 1000, "good morning"), (2500, 3000, "let us"), (3000, 4000, "begin")])
    assert list_texts(cues) == ["good morning", "let us begin"]


def test_an_abbreviation_does_not_end_a_sentence():
    cues = prepare_automatic([(0, 2000, "Ask Dr."), (2000, 4000, "Lee. She knows.")])
    assert list_texts(cues) == ["Ask Dr. Lee.", "She knows."]


@settings(derandomize=True, max_examples=100, deadline=None, database=None)
@given(
    st.lists(st.tuples(st.integers(0, 20_000), st.integers(0, 20_000), st.text("ab .,?\n", max_size=200))),
    st.booleans(),
)
def test_cues_are_ordered_have_a_duration_and_lose_no_letter(captions, is_automatic):
    numbered_captions = [
        Caption(start, end, f"{text}{index}") for index, (start, end, text) in enumerate(captions)
    ]
    cues = prepare_cues(CaptionSet(numbered_captions, is_automatic), NATIVE_LANG)
    assert all(cue.start_ms < cue.end_ms for cue in cues)
    assert all(cue.end_ms <= next_cue.start_ms for cue, next_cue in pairwise(cues))
    expected_text = "".join(item.text for item in sorted(numbered_captions, key=lambda item: item.start_ms))
    assert "".join("".join(list_texts(cues)).split()) == "".join(expected_text.split())


@pytest.mark.parametrize(
    ("texts", "expected_indexes"),
    [
        (["Really?", "She finally gave", "up smoking.", "Good."], [0, 1, 1, 3]),
        (["すべて安全", "本当に？"], [0, 1]),
        (["Hello.", "and no end"], [0, 1]),
    ],
)
def test_cues_share_a_sentence_only_up_to_closing_punctuation(texts, expected_indexes):
    cues = [PreparedCue(index * 1000, index * 1000 + 900, text) for index, text in enumerate(texts)]
    assert find_sentence_indexes(cues) == expected_indexes

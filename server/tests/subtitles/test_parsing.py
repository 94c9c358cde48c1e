import json

import pytest
from typer.testing import CliRunner

from couplet.cli import app
from couplet.errors import InvalidInputError
from couplet.subtitles.cleaning import clean_captions
from couplet.subtitles.parsing import parse_captions

SRT = """1
00:00:01,000 --> 00:00:02,500
¿Qué año era, señor?

2
00:00:03,000 --> 00:00:04,000
It was
1984

3
00:00:05,000 --> 00:00:06,000
From 10:30:00.5 to 11:00:00.0

4
00:00:07,000 --> 00:00:08,000
It was
1984
"""
WEBVTT = "WEBVTT\n\nNOTE A comment\n\n" + SRT.replace(",000", ".000").replace(",500", ".500")
EXPECTED_CUES = [
    (1000, 2500, "¿Qué año era, señor?"),
    (3000, 4000, "It was 1984"),
    (5000, 6000, "From 10:30:00.5 to 11:00:00.0"),
    (7000, 8000, "It was 1984"),
]


def read_cues(content):
    content = content.encode() if isinstance(content, str) else content
    return [(cue.start_ms, cue.end_ms, cue.text) for cue in clean_captions(parse_captions(content))]


def remove_cue_numbers(text):
    return "".join(line for line in text.splitlines(keepends=True) if len(line) != 2)


@pytest.mark.parametrize("text", [SRT, WEBVTT], ids=["srt", "webvtt"])
@pytest.mark.parametrize(
    "save",
    [
        pytest.param(lambda text: text, id="clean"),
        pytest.param(lambda text: text.encode("utf-8-sig"), id="bom"),
        pytest.param(lambda text: text.encode("utf-16"), id="utf-16"),
        pytest.param(lambda text: text.replace("\n", "\r\n"), id="crlf"),
        pytest.param(lambda text: text.replace("\n", "\r"), id="cr"),
        pytest.param(lambda text: "\n\n" + text.replace("\n\n", "\n\n\n\n") + "\n\n", id="blank-lines"),
        pytest.param(lambda text: text.replace("\n", " \n"), id="trailing-spaces"),
        pytest.param(lambda text: text.rstrip(), id="no-final-newline"),
        pytest.param(remove_cue_numbers, id="no-cue-numbers"),
    ],
)
def test_a_file_gives_the_same_whole_cues_however_it_was_saved(text, save):
    assert read_cues(save(text)) == EXPECTED_CUES


def test_a_manual_json3_file_gives_its_events():
    events = [
        {"tStartMs": start_ms, "dDurationMs": end_ms - start_ms, "segs": [{"utf8": text.replace(" ", "\n")}]}
        for start_ms, end_ms, text in EXPECTED_CUES
    ]
    assert read_cues(json.dumps({"events": events})) == EXPECTED_CUES


@pytest.mark.parametrize(
    ("cue_text", "expected_text"),
    [
        ("<v Ana><c.red>Hola</c></v>", "Hola"),
        ('{\\an8}<font color="red">Hola</font>', "Hola"),
        ("<ruby>猫<rt>ねこ</rt></ruby>です", "猫です"),
        ("&gt;&gt; Hola&nbsp;Ana", "Hola Ana"),
        ("a < b, R&D&copy and &lt;i&gt;", "a < b, R&D&copy and <i>"),
        ("<script>alert(1)</script>", "<script>alert(1)</script>"),
        ("cafe\u0301", "café"),
    ],
)
def test_caption_markup_is_removed_and_other_text_stays(cue_text, expected_text):
    assert read_cues(f"WEBVTT\n\n00:01.000 --> 00:02.000\n{cue_text}\n") == [(1000, 2000, expected_text)]


def test_overlapping_cues_are_ordered_and_clipped():
    content = "WEBVTT\n\n00:03.000 --> 00:05.000\nTwo.\n\n00:01.000 --> 00:04.000\nOne.\n"
    assert read_cues(content) == [(1000, 3000, "One."), (3000, 5000, "Two.")]


def test_cues_that_appear_together_are_merged():
    content = "WEBVTT\n\n00:01.000 --> 00:03.000\n- Yes.\n\n00:01.000 --> 00:04.000\n- No.\n"
    assert read_cues(content) == [(1000, 4000, "- Yes. - No.")]


def test_a_line_that_a_speaker_repeats_is_kept():
    content = "WEBVTT\n\n00:01.000 --> 00:02.000\nRun!\n\n00:02.000 --> 00:03.000\nRun!\n"
    assert [text for _, _, text in read_cues(content)] == ["Run!", "Run!"]


@pytest.mark.parametrize(
    ("content", "expected_cause"),
    [
        (b"", "not json3, WebVTT or SRT"),
        (b"Just a transcript.", "not json3, WebVTT or SRT"),
        (bytes(range(256)) * 4, "encoding"),
        (b'{"events": [', "Invalid json3"),
        (b'{"events": [{"tStartMs": "soon"}]}', "events.0.tStartMs"),
        (SRT.replace("00:00:05,000", "00:05").encode(), "00:05 -->"),
        (WEBVTT.replace("00:00:05.000", "5 seconds").encode(), "Invalid WebVTT"),
        (SRT.replace("00:00:08", "999:00:08").encode(), "later than 100 hours"),
    ],
)
def test_an_unreadable_file_gives_its_cause(content, expected_cause):
    with pytest.raises(InvalidInputError, match=expected_cause):
        parse_captions(content)


def test_the_command_prints_cues_with_tokens(tmp_path):
    path = tmp_path / "captions.srt"
    path.write_text(SRT, encoding="utf-8")
    result = CliRunner().invoke(app, ["captions", "parse", str(path), "--lang", "es"])
    cues = json.loads(result.stdout)
    assert [(cue["startMs"], cue["endMs"], cue["text"]) for cue in cues] == EXPECTED_CUES
    assert [token["text"] for token in cues[0]["tokens"]] == ["Qué", "año", "era", "señor"]

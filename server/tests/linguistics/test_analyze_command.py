import json

import typer
from typer.testing import CliRunner

from couplet.linguistics.cli import analyze
from couplet.linguistics.tokens import RubySegment, Token, serialize_token


def run_analyze(lang, input_bytes):
    app = typer.Typer()
    app.command()(analyze)
    return CliRunner().invoke(app, ["--lang", lang], input=input_bytes)


def test_each_input_line_gives_one_array_of_tokens():
    result = run_analyze("en", b"Dogs ran.\n\nHello")

    lines = [json.loads(line) for line in result.stdout.splitlines()]
    assert [[token["lemma"] for token in tokens] for tokens in lines] == [["dog", "run"], [], ["hello"]]


def test_a_byte_order_mark_and_windows_line_ends_change_nothing():
    assert run_analyze("en", b"\xef\xbb\xbfDogs ran.\r\n").stdout == run_analyze("en", b"Dogs ran.\n").stdout


def test_input_that_is_not_utf8_is_refused_with_its_line_number():
    result = run_analyze("en", "tea\ncafé\n".encode("latin-1"))

    assert (result.exit_code, result.stderr) == (1, "Line 2 of the input is not UTF-8.\n")


def test_an_unknown_language_is_refused():
    assert run_analyze("xx", b"Hello\n").exit_code == 2


def test_a_serialized_token_omits_empty_fields():
    assert serialize_token(Token("Dogs", "dog", 0, 4)) == {
        "text": "Dogs",
        "lemma": "dog",
        "start": 0,
        "end": 4,
    }


def test_a_serialized_token_has_camel_case_fields():
    ruby = (RubySegment("来", "き"), RubySegment("た"))
    token = Token("来た", "来る", 0, 2, "verb", "きた", "くる", ruby, "N5", is_level_estimated=True)

    assert serialize_token(token) == {
        "text": "来た",
        "lemma": "来る",
        "start": 0,
        "end": 2,
        "pos": "verb",
        "reading": "きた",
        "lemmaReading": "くる",
        "ruby": [{"text": "来", "reading": "き"}, {"text": "た"}],
        "level": "N5",
        "isLevelEstimated": True,
    }

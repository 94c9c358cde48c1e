import gzip
import json

import pytest
from sqlalchemy import select
from typer.testing import CliRunner

from couplet.dictionary.cli import app
from couplet.dictionary.models import DictionaryEntry
from couplet.errors import CoupletError
from dev.demo.dictionary_loading import has_only_demo_dictionary, load_demo_dictionary
from dev.testing.http_server import Reply, serve_http
from tests.lookup_support import build_entry, import_entries


def encode_words(*words, lang="es"):
    lines = (json.dumps(build_entry(lang, word, "noun", "gloss"), ensure_ascii=False) for word in words)
    return "".join(f"{line}\n" for line in lines).encode()


@pytest.fixture
def run_command(runtime):
    return lambda *arguments: CliRunner().invoke(app, arguments, obj=lambda: runtime, catch_exceptions=False)


@pytest.fixture
def import_content(run_command, tmp_path):
    def import_content(content, *options, name="words.jsonl"):
        (tmp_path / name).write_bytes(content)
        return run_command("import", str(tmp_path / name), *options)

    return import_content


def list_headwords(session, lang="es"):
    return sorted(session.scalars(select(DictionaryEntry.headword).where(DictionaryEntry.lang == lang)))


@pytest.mark.parametrize(
    "convert",
    [
        pytest.param(bytes, id="plain"),
        pytest.param(gzip.compress, id="gzip"),
        pytest.param(lambda content: b"\xef\xbb\xbf" + content, id="bom"),
        pytest.param(lambda content: content.replace(b"\n", b"\r\n\r\n"), id="crlf-and-blank-lines"),
        pytest.param(bytes.rstrip, id="no-final-newline"),
    ],
)
def test_a_file_gives_the_same_entries_however_it_was_saved(import_content, session, convert):
    result = import_content(convert(encode_words("niño", "sol")))
    assert list_headwords(session) == ["niño", "sol"]
    assert "Skipped" not in result.output


def test_a_url_is_streamed_with_the_gloss_language_of_its_edition(run_command):
    with serve_http(lambda request: Reply(gzip.compress(encode_words("sol")))) as server:
        run_command("import", f"{server.url}/dewiktionary/raw.jsonl.gz")
    assert run_command("list").stdout == "es\tde\t1\traw.jsonl\n"


def test_a_failed_download_names_the_status(run_command):
    with (
        serve_http(lambda request: Reply(b"", 404)) as server,
        pytest.raises(CoupletError, match="status 404"),
    ):
        run_command("import", server.url)


def test_a_repeated_import_replaces_the_earlier_one(import_content, session):
    import_content(encode_words("luna", "sol"))
    import_content(encode_words("mar", "sol"))
    assert list_headwords(session) == ["mar", "sol"]


def test_another_file_adds_to_the_dictionary(import_content, session):
    import_content(encode_words("luna"))
    import_content(encode_words("sol"), name="more.jsonl")
    assert list_headwords(session) == ["luna", "sol"]


def test_importing_one_language_leaves_the_others_unchanged(import_content, session):
    import_content(encode_words("lune", lang="fr"))
    import_content(encode_words("sol") + encode_words("mer", lang="fr"), "--lang", "es")
    assert (list_headwords(session), list_headwords(session, "fr")) == (["sol"], ["lune"])


def test_a_removed_dictionary_leaves_no_entries(import_content, run_command, session):
    import_content(encode_words("sol"))
    run_command("remove", "words.jsonl")
    assert list_headwords(session) == []


def test_invalid_lines_are_skipped_and_reported_by_number(import_content, session):
    content = b'{"word": \n' + encode_words("sol", "a\x00b") + b'[]\n{"lang_code": "es"}\n'
    result = import_content(content)
    assert list_headwords(session) == ["sol"]
    for message in (
        "4 invalid lines",
        "line 1: invalid JSON",
        "line 3: word",
        "line 5: word: Field required",
    ):
        assert message in result.stderr


@pytest.mark.parametrize(
    ("content", "message"),
    [
        pytest.param(
            gzip.compress(encode_words(*map(str, range(6000))))[:-20], "ended before", id="truncated"
        ),
        pytest.param(encode_words("mar").decode().encode("utf-16"), "not UTF-8", id="utf-16"),
        pytest.param(b"<html>Not found</html>", "line 1: invalid JSON", id="html"),
        pytest.param(b"", "no wiktextract entry", id="empty"),
    ],
)
def test_a_failed_import_names_the_cause_and_keeps_the_dictionary(import_content, session, content, message):
    import_content(encode_words("sol"))
    with pytest.raises(CoupletError, match=message):
        import_content(content)
    assert list_headwords(session) == ["sol"]


def test_an_unknown_language_is_refused(import_content):
    with pytest.raises(CoupletError, match="xx is not one of"):
        import_content(encode_words("sol"), "--lang", "xx")


def test_loading_the_demo_twice_duplicates_nothing(runtime, session):
    load_demo_dictionary(runtime)
    load_demo_dictionary(runtime)
    assert list_headwords(session).count("mercado") == 1
    assert has_only_demo_dictionary(runtime)


def test_a_real_dictionary_replaces_the_demo_entries_of_its_language_for_good(runtime, session):
    load_demo_dictionary(runtime)
    import_entries(session, build_entry("es", "sol", "noun", "sun"))
    load_demo_dictionary(runtime)
    assert list_headwords(session) == ["sol"]
    assert list_headwords(session, "fr")
    assert not has_only_demo_dictionary(runtime)

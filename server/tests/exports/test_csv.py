import codecs
import csv
import io

import pytest

from couplet.exports.router import EXPORT_LIMIT
from dev.testing.accounts import create_learner


def export_rows(client):
    content = client.get("/exports/csv").raise_for_status().content
    return list(csv.DictReader(io.StringIO(content.decode("utf-8-sig"), newline="")))


def test_a_row_holds_the_word_with_its_sentence_note_and_link(client, save_word, edit_note):
    edit_note(save_word(phonetic="/meɾˈkado/"), "like merchant")

    assert export_rows(client) == [
        {
            "Word": "mercado",
            "Language": "es",
            "Meaning": "market",
            "Phonetic": "/meɾˈkado/",
            "Sentence": "El mercado abre.",
            "Translation": "The market opens.",
            "Note": "like merchant",
            "Card state": "new",
            "Video": "Un día en el mercado",
            "Link": "https://www.youtube.com/watch?v=demo-es-001&t=131",
        }
    ]


def test_each_sentence_has_its_own_row(client, save_word):
    save_word("banco", meaning="bank")
    save_word("banco", meaning="bench", cueIndex=1)

    assert sorted(row["Meaning"] for row in export_rows(client)) == ["bank", "bench"]


def test_the_file_starts_with_a_byte_order_mark(client):
    assert client.get("/exports/csv").content.startswith(codecs.BOM_UTF8)


@pytest.mark.parametrize(
    ("meaning", "expected"),
    [
        ("=1+1", "'=1+1"),
        ("+34 600", "'+34 600"),
        ("-ito", "'-ito"),
        ("@SUM(A1)", "'@SUM(A1)"),
        ("\t=1+1", "'\t=1+1"),
        ("stall;=1+1", "stall;'=1+1"),
    ],
)
def test_a_formula_stays_text(client, save_word, meaning, expected):
    save_word(meaning=meaning)

    assert export_rows(client)[0]["Meaning"] == expected


def test_quotes_separators_and_markup_are_unchanged(client, save_word):
    meaning = 'a "stall", or <b>shop</b>; well-known\n2 + 2 = 4'
    save_word(meaning=meaning)

    assert export_rows(client)[0]["Meaning"] == meaning


def test_another_learners_words_are_left_out(client, runtime, save_word):
    save_word(headers=create_learner(runtime).headers)

    assert export_rows(client) == []


@pytest.mark.parametrize("path", ["/exports/csv", "/exports/anki"])
def test_an_export_needs_a_session(anonymous_client, path):
    assert anonymous_client.get(path).status_code == 401


def test_exports_past_the_hourly_limit_are_refused(client):
    statuses = [client.get("/exports/csv").status_code for _ in range(EXPORT_LIMIT.amount + 1)]

    assert statuses == [200] * EXPORT_LIMIT.amount + [429]

import json
import os
import subprocess
import sys
from uuid import uuid4

import pytest

from tests.lookup_support import (
    build_entry,
    get_glosses,
    import_entries,
    look_up,
    select_words,
    store_track,
)

ANALYZER_PACKAGES = {"simplemma", "pymorphy3", "morfeusz2", "sudachipy", "kiwipiepy", "rjieba", "pythainlp"}
LOOKUP_SCRIPT = """
import json, sys
from fastapi.testclient import TestClient
from couplet.main import create_production_app
headers, bodies = json.load(sys.stdin)
client = TestClient(create_production_app(), headers=headers)
for body in bodies:
    client.post("/lookup", json=body).raise_for_status()
print(*sys.modules)
"""


def test_a_lookup_returns_the_lemma_with_its_senses_and_the_quota(client, session):
    import_entries(session, build_entry("es", "casa", "noun", "house", sounds=[{"ipa": "/ˈkasa/"}]))
    result = look_up(client, session, "es", "Las casas son viejas.", "casas")
    assert (result["lemma"], result["phonetic"], get_glosses(result)) == ("casa", "/ˈkasa/", ["house"])
    assert (result["dictionaryStatus"], result["quota"]["used"], result["quota"]["limit"]) == ("found", 1, 15)


@pytest.mark.parametrize(("dictionary_lang", "expected"), [("es", "not_found"), ("fr", "no_dictionary")])
def test_a_lookup_without_senses_says_why_and_is_free(client, session, dictionary_lang, expected):
    import_entries(session, build_entry(dictionary_lang, "sol", "noun", "gloss"))
    result = look_up(client, session, "es", "La casa.", "casa")
    assert (result["dictionaryStatus"], result["quota"]["used"]) == (expected, 0)


def test_an_expression_that_covers_the_tap_is_offered_under_the_same_charge(client, session):
    import_entries(
        session,
        build_entry("ja", "気", "noun", "spirit"),
        build_entry("ja", "気を付ける", "verb", "to be careful"),
        build_entry("ja", "気をつける", "verb", "to be careful"),
    )
    result = look_up(client, session, "ja", "車に気をつけて。", "気")
    expression = result["expression"]
    assert (get_glosses(result), result["quota"]["used"]) == (["spirit"], 1)
    assert (expression["lemma"], get_glosses(expression)) == ("気をつける", ["to be careful"])
    assert (expression["tokenStart"], expression["tokenEnd"]) == (2, 5)


def test_the_longest_expression_is_offered_with_its_verb_uninflected(client, session):
    import_entries(
        session,
        build_entry("es", "de menos", "adv", "too few"),
        build_entry("es", "echar de menos", "verb", "to miss"),
    )
    result = look_up(client, session, "es", "Te echamos de menos.", "menos")
    assert result["expression"]["lemma"] == "echar de menos"


def test_an_expression_does_not_cross_punctuation(client, session):
    import_entries(session, build_entry("es", "por favor", "intj", "please"))
    assert look_up(client, session, "es", "Por, favor.", "favor")["expression"] is None


def test_a_phrase_gives_its_headword_for_one_translation(client, session):
    import_entries(session, build_entry("es", "tener sed", "verb", "to be thirsty"))
    result = look_up(client, session, "es", "😀 Tengo sed.", "Tengo", "sed")
    assert (result["lemma"], get_glosses(result)) == ("tener sed", ["to be thirsty"])
    assert result["quota"]["used"] == 1


def test_a_phrase_outside_the_dictionary_keeps_its_text(client, session):
    assert look_up(client, session, "fr", "Voici l’eau froide.", "l’", "eau")["lemma"] == "l’eau"


@pytest.mark.parametrize(
    ("changes", "expected"),
    [
        ({"trackId": str(uuid4())}, "cue_not_found"),
        ({"cueIndex": 1}, "cue_not_found"),
        ({"tokenEnd": 3}, "invalid_request"),
        ({"tokenEnd": 1}, "invalid_request"),
        ({"nativeLang": "zh"}, "invalid_request"),
    ],
    ids=["track", "cue", "past-the-end", "empty-range", "language"],
)
def test_an_invalid_reference_is_refused(client, session, changes, expected):
    body = select_words(session, store_track(session, "es", "La casa."), "casa")
    assert client.post("/lookup", json=body | changes).json()["code"] == expected


def test_the_api_process_loads_no_analyzer_for_a_lookup(settings, session, learner):
    words = {"es": "casa", "ja": "車", "zh": "書"}
    import_entries(session, *(build_entry(lang, word, "noun", "gloss") for lang, word in words.items()))
    bodies = [select_words(session, store_track(session, lang, word), word) for lang, word in words.items()]
    process = subprocess.run(
        [sys.executable, "-c", LOOKUP_SCRIPT],
        input=json.dumps([learner.headers, bodies]),
        env=os.environ
        | {"DATABASE_URL": settings.database_url, "SECRET_KEY": settings.secret_key.get_secret_value()},
        stdout=subprocess.PIPE,
        text=True,
        check=True,
    )
    assert ANALYZER_PACKAGES.isdisjoint(process.stdout.split())

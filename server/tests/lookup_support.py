"""Builds the dictionary entries, tracks and model responses of lookup and grammar tests."""

import json
from threading import Event

from couplet.dictionary.importer import ImportOptions, import_dictionary
from couplet.linguistics.languages import TARGET_LANGUAGES
from couplet.subtitles.models import Cue
from dev.testing.sample_videos import create_track, create_video

RECORDING_URL = (
    "https://upload.wikimedia.org/wikipedia/commons/transcoded/a/ab/Es-ni%C3%B1o.ogg/Es-ni%C3%B1o.ogg.mp3"
)


def build_entry(lang, word, pos, *senses, **fields):
    """Build a wiktextract line. A sense is a gloss or a whole sense object."""
    senses = [{"glosses": [sense]} if isinstance(sense, str) else sense for sense in senses]
    return {"word": word, "lang_code": lang, "pos": pos, "senses": senses, **fields}


def build_form(lang, word, pos, lemma):
    return build_entry(lang, word, pos, {"glosses": [f"inflection of {lemma}"], "form_of": [{"word": lemma}]})


def import_entries(session, *entries, gloss_lang="en", name="test"):
    lines = [json.dumps(entry) for entry in entries]
    import_dictionary(session, lines, ImportOptions(name, gloss_lang, TARGET_LANGUAGES))
    session.commit()


def store_track(session, lang, *lines):
    track = create_track(session, create_video(session, lang=lang), lines)
    session.commit()
    return track


def select_words(session, track, *words, cue_index=0, native_lang="en"):
    """Return the body of a lookup of the consecutive tokens `words`."""
    texts = [token["text"] for token in session.get(Cue, (track.id, cue_index)).tokens]
    session.commit()
    start = texts.index(words[0])
    assert tuple(texts[start : start + len(words)]) == words
    token_range = {"tokenStart": start, "tokenEnd": start + len(words)}
    return {"trackId": str(track.id), "cueIndex": cue_index, "nativeLang": native_lang, **token_range}


def look_up(client, session, lang, sentence, *words, native_lang="en"):
    body = select_words(session, store_track(session, lang, sentence), *words, native_lang=native_lang)
    return client.post("/lookup", json=body).raise_for_status().json()


def get_glosses(definition):
    return [sense["gloss"] for sense in definition["senses"]]


def get_used_count(client, quota_name):
    return client.get("/me").json()["quotas"][quota_name]["used"]


class FakeLanguageModel:
    """Answers with `create_response(prompt.data)` once `is_released` is set."""

    def __init__(self, create_response):
        self.create_response = create_response
        self.prompts = []
        self.is_released = Event()
        self.is_released.set()

    def generate_response(self, prompt, response_type, timeout_seconds):
        self.prompts.append(prompt)
        self.is_released.wait()
        return response_type.model_validate(self.create_response(prompt.data))

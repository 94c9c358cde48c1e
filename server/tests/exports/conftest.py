from uuid import uuid4

import pytest


@pytest.fixture
def save_word(client):
    """Return a function that saves a context through the API and returns the response."""

    def save(lemma="mercado", language="es", headers=None, **fields):
        context = {
            "surface": lemma,
            "sentence": f"El {lemma} abre.",
            "surfaceStart": 3,
            "surfaceEnd": 3 + len(lemma),
            "sentenceTranslation": "The market opens.",
            "meaning": "market",
            "meaningSource": "default",
            "phonetic": None,
            "audioUrl": None,
            "videoId": "demo-es-001",
            "videoTitle": "Un día en el mercado",
            "trackId": "track",
            "cueIndex": 0,
            "firstTokenIndex": 1,
            "lastTokenIndex": 1,
            "timestampMs": 131_500,
            "endTimestampMs": 134_000,
            "thumbnailUrl": None,
        } | fields
        body = {"language": language, "lemma": lemma, "contextId": str(uuid4()), "context": context}
        return client.post("/words", json=body, headers=headers).raise_for_status().json()

    return save


@pytest.fixture
def edit_note(client, clock):
    def edit(saved_word, note):
        operation = {
            "id": str(uuid4()),
            "timestamp": int(clock.get_now().timestamp() * 1000),
            "type": "editNote",
            "wordId": saved_word["word"]["id"],
            "note": note,
        }
        client.post("/sync", json={"cursor": None, "operations": [operation]}).raise_for_status()

    return edit

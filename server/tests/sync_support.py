"""Builds sync operations as the app does."""

from uuid import uuid4

from couplet.sync.service import to_timestamp
from couplet.vocabulary.merge_words import get_word_id
from couplet.vocabulary.schemas import LemmaKey

WORD_ID = str(get_word_id(LemmaKey(language="es", lemma="mercado")))
CONTEXT_ID = "00000000-0000-4000-8000-000000000001"
OTHER_CONTEXT_ID = "00000000-0000-4000-8000-000000000002"

CONTEXT = {
    "surface": "mercado",
    "sentence": "El mercado abre.",
    "surfaceStart": 3,
    "surfaceEnd": 10,
    "sentenceTranslation": None,
    "meaning": "market",
    "meaningSource": "default",
    "phonetic": None,
    "audioUrl": None,
    "videoId": "demo-es-001",
    "videoTitle": "El mercado",
    "trackId": "track-1",
    "cueIndex": 0,
    "firstTokenIndex": 1,
    "lastTokenIndex": 1,
    "timestampMs": 1000,
    "endTimestampMs": 3000,
    "thumbnailUrl": None,
}


def build_operation(operation_type, timestamp, **fields):
    return {"id": str(uuid4()), "type": operation_type, "timestamp": timestamp, **fields}


def build_new_context(context_id=CONTEXT_ID, lemma="mercado", **context_fields):
    return {"language": "es", "lemma": lemma, "contextId": context_id, "context": CONTEXT | context_fields}


def build_save(timestamp, context_id=CONTEXT_ID, **fields):
    return build_operation("saveContext", timestamp, **build_new_context(context_id, **fields))


def build_note(timestamp, note):
    return build_operation("editNote", timestamp, wordId=WORD_ID, note=note)


def build_deletion(timestamp):
    return build_operation("deleteWord", timestamp, wordId=WORD_ID)


def build_review(timestamp, scheduled_days=2):
    shared = {"id": str(uuid4()), "isRevoked": False}
    schedule = {"scheduledDays": scheduled_days, "dueAt": timestamp + scheduled_days * 86_400_000}
    log = {
        "wordId": WORD_ID,
        "rating": 3,
        "reviewedAt": timestamp,
        "reviewedOn": "2027-03-10",
        "elapsedDays": 0,
    }
    activity = {"date": "2027-03-10", "language": "es", "cardState": "new", "isRecalled": True}
    card = {
        "state": "review",
        "stability": 2.3,
        "difficulty": 4.93,
        "lastReviewedAt": timestamp,
        "lastReviewedOn": "2027-03-10",
        "reps": 1,
        "lapses": 0,
        "logChecksum": 1,
    }
    return build_operation(
        "addReview", timestamp, log=log | schedule | shared, activity=activity | shared, card=card | schedule
    )


def post_sync(client, *operations, cursor=0, headers=None, **fields):
    response = client.post(
        "/sync", json={"cursor": cursor, "operations": operations, **fields}, headers=headers
    )
    assert response.status_code == 200, response.text
    return response.json()


def sync_changes(client, *operations, **options):
    """Apply operations that must be accepted, and return the changes."""
    response = post_sync(client, *operations, **options)
    assert get_error_codes(response) == [None] * len(operations)
    return response["changes"]


def get_error_codes(response):
    return [result["errorCode"] for result in response["results"]]


def get_timestamp(clock, offset_ms=0):
    return to_timestamp(clock.now) + offset_ms

import json
from itertools import permutations
from uuid import uuid4

import pytest

from tests.sync_support import (
    CONTEXT_ID,
    OTHER_CONTEXT_ID,
    WORD_ID,
    build_deletion,
    build_note,
    build_operation,
    build_review,
    build_save,
    get_error_codes,
    post_sync,
    sync_changes,
)


def build_meaning(timestamp, meaning, source):
    return build_operation(
        "editMeaning", timestamp, contextId=CONTEXT_ID, meaning=meaning, meaningSource=source
    )


def build_setting(timestamp, key, value):
    return build_operation("setSetting", timestamp, key=key, value=json.dumps(value))


def test_later_edit_wins_when_it_arrives_first(client):
    changes = sync_changes(client, build_save(1), build_note(3, "later"), build_note(2, "earlier"))

    assert changes["words"][0]["note"] == "later"


def test_device_whose_edit_lost_receives_the_winner(client):
    cursor = post_sync(client, build_save(1), build_note(3, "later"))["cursor"]

    assert sync_changes(client, build_note(2, "earlier"), cursor=cursor)["words"][0]["note"] == "later"


def test_edits_of_different_fields_both_survive(client):
    sentence = {"sentence": "😀 mercado", "surfaceStart": 3, "surfaceEnd": 10}
    sentence_edit = build_operation("editSentence", 2, contextId=CONTEXT_ID, **sentence)

    [context] = sync_changes(client, build_save(1), build_meaning(3, "bazaar", "typed"), sentence_edit)[
        "contexts"
    ]

    assert (context["meaning"], context["sentence"]) == ("bazaar", "😀 mercado")


@pytest.mark.parametrize(
    ("source", "expected_meaning"), [("default", "from model"), ("chosen", "earlier"), ("typed", "earlier")]
)
def test_model_meaning_replaces_only_a_default(client, source, expected_meaning):
    edits = [build_meaning(3, "from model", "model"), build_meaning(2, "earlier", source)]

    assert sync_changes(client, build_save(1), *edits)["contexts"][0]["meaning"] == expected_meaning


def test_second_save_without_a_meaning_keeps_the_meaning(client):
    assert (
        sync_changes(client, build_save(1), build_save(2, meaning=""))["contexts"][0]["meaning"] == "market"
    )


def test_context_id_of_another_word_is_rejected(client):
    response = post_sync(client, build_save(1), build_save(2, lemma="sol"))

    assert get_error_codes(response) == [None, "context_id_in_use"]


def test_concurrent_removals_keep_the_last_context(client):
    removals = [build_operation("removeContext", 3, contextId=id_) for id_ in (CONTEXT_ID, OTHER_CONTEXT_ID)]

    changes = sync_changes(client, build_save(1), build_save(2, OTHER_CONTEXT_ID), *removals)

    assert [context["id"] for context in changes["contexts"]] == [OTHER_CONTEXT_ID]


def test_deletion_wins_over_a_later_edit_and_leaves_only_ids_and_activity(client):
    changes = sync_changes(client, build_save(1), build_review(2), build_deletion(3), build_note(4, "late"))

    assert {name for name, records in changes.items() if records} == {"tombstones", "reviewActivities"}
    assert {"kind": "word", "id": WORD_ID} in changes["tombstones"]


def test_earlier_save_does_not_restore_a_deleted_word(client):
    assert (
        sync_changes(client, build_save(1), build_deletion(3), build_save(2, OTHER_CONTEXT_ID))["words"] == []
    )


@pytest.mark.parametrize("order", list(permutations(["deletion", "later_save", "earlier_edits"])))
def test_later_save_restores_the_word_as_a_new_card_in_any_order(client, order):
    operations = {
        "earlier_edits": [build_review(2), build_note(3, "old")],
        "deletion": [build_deletion(4)],
        "later_save": [build_save(5, OTHER_CONTEXT_ID)],
    }

    changes = sync_changes(client, build_save(1), *(item for name in order for item in operations[name]))

    assert [(word["note"], word["card"]["state"]) for word in changes["words"]] == [("", "new")]
    assert [context["id"] for context in changes["contexts"]] == [OTHER_CONTEXT_ID]
    assert changes["reviewLogs"] == []


def test_late_deletion_keeps_the_reviews_of_the_restored_word(client):
    changes = sync_changes(client, build_save(1), build_save(3), build_review(4), build_deletion(2))

    assert len(changes["reviewLogs"]) == 1


def test_revocation_survives_a_repeat_of_the_review(client):
    review = build_review(2)
    revocation = build_operation("revokeReview", 3, logId=review["log"]["id"], card=None)

    changes = sync_changes(client, build_save(1), review, revocation, review)

    assert (changes["reviewLogs"][0]["isRevoked"], changes["reviewActivities"][0]["isRevoked"]) == (
        True,
        True,
    )


def test_watch_seconds_merge_by_maximum(client):
    session = {"id": str(uuid4()), "videoId": "demo-es-001", "date": "2027-03-10"}
    operations = [
        build_operation("recordWatchSession", timestamp, session=session | {"secondsWatched": seconds})
        for timestamp, seconds in [(1, 90), (2, 30)]
    ]

    assert sync_changes(client, *operations)["watchSessions"][0]["secondsWatched"] == 90


def test_language_and_level_settings_update_the_profile(client):
    sync_changes(
        client,
        build_setting(1, "nativeLang", "zh-Hant"),
        build_setting(2, "levelThresholds", {"es": "B2", "ja": "N3"}),
        build_setting(3, "targetLang", "ja"),
    )

    user = client.get("/me").json()["user"]
    profile = [user[key] for key in ("nativeLang", "targetLang", "levelFramework", "levelThreshold")]
    assert profile == ["zh-Hant", "ja", "JLPT", "N3"]


def test_turning_levels_off_clears_the_profile_framework(client):
    sync_changes(client, build_setting(1, "isLevelFrameworkEnabled", False))

    assert client.get("/me").json()["user"]["levelFramework"] == "none"


def test_number_of_settings_is_limited(client):
    response = post_sync(client, *(build_setting(1, f"key{index}", 0) for index in range(101)))

    assert get_error_codes(response)[-2:] == [None, "too_many_settings"]

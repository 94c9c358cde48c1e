from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest
from sqlalchemy import event, func, select

from couplet.sync.changes import MODELS_BY_FIELD
from couplet.sync.schemas import SyncResponse
from dev.testing.accounts import create_learner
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
    get_timestamp,
    post_sync,
    sync_changes,
)

DAY_MS = 86_400_000


def build_one_of_each_record():
    session = {"id": str(uuid4()), "videoId": "demo-es-001", "date": "2027-03-10", "secondsWatched": 60}
    return [
        build_save(1),
        build_save(2, OTHER_CONTEXT_ID),
        build_operation("removeContext", 3, contextId=OTHER_CONTEXT_ID),
        build_review(4),
        build_operation("recordWatchSession", 5, session=session),
        build_operation("recordTranslation", 6, language="es", lemma="sol"),
        build_operation("setKnown", 7, language="es", lemma="sol", isKnown=True),
        build_operation("setSetting", 8, key="reviewsPerDay", value="50"),
    ]


def test_requires_a_session(anonymous_client):
    assert anonymous_client.post("/sync", json={"cursor": 0, "operations": []}).status_code == 401


def test_response_matches_its_schema_for_every_kind_of_record(client):
    response = post_sync(client, *build_one_of_each_record())

    assert all(len(records) == 1 for records in response["changes"].values())
    assert SyncResponse.model_validate(response).model_dump(mode="json", by_alias=True) == response


def test_repeated_request_changes_nothing(client):
    operations = build_one_of_each_record()

    assert sync_changes(client, *operations) == sync_changes(client, *operations)


def test_current_cursor_receives_no_changes(client):
    cursor = post_sync(client, *build_one_of_each_record())["cursor"]

    response = post_sync(client, cursor=cursor)

    assert (response["cursor"], response["hasMore"]) == (cursor, False)
    assert not any(response["changes"].values())


def test_pages_deliver_every_record_once(client):
    post_sync(client, *build_one_of_each_record(), cursor=None)

    pages = [post_sync(client, pageSize=4)]
    while pages[-1]["hasMore"]:
        pages.append(post_sync(client, cursor=pages[-1]["cursor"], pageSize=4))

    assert [sum(map(len, page["changes"].values())) for page in pages] == [4, 4, 1]


def test_cursor_ahead_of_the_server_restarts_from_the_beginning(client):
    post_sync(client, build_save(1))

    assert len(sync_changes(client, cursor=1000)["words"]) == 1


@pytest.mark.parametrize(
    "invalid_operation",
    [
        "text",
        build_operation("unknownType", 2),
        build_note(2, "a" * 5001),
        build_note(2, "a\x00"),
        build_note(-1, "negative timestamp"),
        build_save(2, OTHER_CONTEXT_ID, surfaceEnd=99),
        build_operation("setSetting", 2, key="lineOrder", value="not JSON"),
        build_operation("setSetting", 2, key="targetLang", value='"xx"'),
    ],
)
def test_invalid_operation_is_rejected_alone(client, invalid_operation):
    response = post_sync(client, build_save(1), invalid_operation, build_note(3, "kept"))

    assert get_error_codes(response) == [None, "invalid_operation", None]
    assert response["changes"]["words"][0]["note"] == "kept"


def test_oversized_batch_is_refused(client):
    response = client.post("/sync", json={"cursor": 0, "operations": [build_note(1, "")] * 501})

    assert response.status_code == 422


def test_future_timestamps_keep_their_order(client, clock):
    tomorrow = get_timestamp(clock, DAY_MS)
    operations = [build_save(tomorrow), build_deletion(tomorrow + 1), build_save(tomorrow + 2)]

    changes = sync_changes(client, *operations, build_review(tomorrow + 3))

    assert len(changes["reviewLogs"]) == 1


def test_repeat_of_a_future_edit_does_not_overwrite_a_later_one(client, clock):
    future_edit = build_note(get_timestamp(clock, DAY_MS), "clock ahead")
    post_sync(client, build_save(1), future_edit)
    clock.advance(minutes=5)
    post_sync(client, build_note(get_timestamp(clock), "later"))
    clock.advance(minutes=5)

    assert sync_changes(client, future_edit)["words"][0]["note"] == "later"


def test_reader_misses_no_concurrent_write(client):
    lemmas = {f"palabra{index}" for index in range(12)}
    received_lemmas, cursor, is_finished = set(), 0, False

    with ThreadPoolExecutor(6) as executor:
        saves = [
            executor.submit(post_sync, client, build_save(1, str(uuid4()), lemma=lemma)) for lemma in lemmas
        ]
        while not is_finished:
            is_finished = all(save.done() for save in saves)
            response = post_sync(client, cursor=cursor)
            cursor = response["cursor"]
            received_lemmas.update(word["lemma"] for word in response["changes"]["words"])

    assert received_lemmas == lemmas


def test_statement_count_does_not_grow_with_the_batch(client, runtime):
    statements = []
    event.listen(runtime.engine, "before_cursor_execute", lambda *arguments: statements.append(arguments[2]))
    saves = [build_save(1, str(uuid4()), lemma=f"palabra{index}") for index in range(100)]

    sync_changes(client, build_save(1), *saves, *(build_review(2 + index) for index in range(100)))

    assert len(statements) < 25


def test_deleting_the_account_deletes_every_record(client, session):
    post_sync(client, *build_one_of_each_record())

    client.delete("/me")

    assert not any(
        session.scalar(select(func.count()).select_from(model)) for model in MODELS_BY_FIELD.values()
    )


class TestAnotherUser:
    @pytest.fixture
    def other_headers(self, runtime):
        return create_learner(runtime).headers

    def test_receives_nothing(self, client, other_headers):
        post_sync(client, *build_one_of_each_record())

        assert not any(sync_changes(client, headers=other_headers).values())

    def test_cannot_reach_records_by_their_ids(self, client, other_headers):
        review = build_review(2)
        expected_changes = sync_changes(client, build_save(1), review)
        operations = [
            build_note(3, "overwritten"),
            build_operation("editMeaning", 4, contextId=CONTEXT_ID, meaning="x", meaningSource="typed"),
            build_operation("replaceCard", 5, wordId=WORD_ID, card=review["card"]),
            build_operation("revokeReview", 6, logId=review["log"]["id"], card=None),
            build_review(7),
            build_operation("removeContext", 8, contextId=CONTEXT_ID),
            build_deletion(9),
        ]

        response = post_sync(client, *operations, headers=other_headers)

        assert set(get_error_codes(response)) == {"unknown_record"}
        assert not any(response["changes"].values())
        assert sync_changes(client) == expected_changes

    def test_gets_separate_records_under_the_same_ids(self, client, other_headers):
        operations = build_one_of_each_record()
        expected_changes = sync_changes(client, *operations)

        sync_changes(client, *operations, build_note(20, "other"), build_deletion(21), headers=other_headers)

        assert sync_changes(client) == expected_changes

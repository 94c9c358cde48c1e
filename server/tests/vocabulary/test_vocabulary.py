from uuid import UUID

from couplet.frames.tasks import capture_frames
from couplet.vocabulary.service import find_contexts_without_frame, get_known_lemmas, set_context_frame
from tests.sync_support import (
    CONTEXT_ID,
    OTHER_CONTEXT_ID,
    build_deletion,
    build_new_context,
    build_operation,
    build_review,
    build_save,
    get_timestamp,
    post_sync,
    sync_changes,
)


def test_saved_word_has_a_new_card_that_is_due_now(client, clock):
    card = client.post("/words", json=build_new_context()).json()["word"]["card"]

    assert (card["state"], card["dueAt"]) == ("new", get_timestamp(clock))


def test_word_id_is_the_one_that_the_app_derives(client):
    response = client.post("/words", json=build_new_context(lemma="図書館") | {"language": "ja"})

    assert response.json()["word"]["id"] == "560ce96c-d8a9-56b5-9dc4-2f0ad216fd19"


def test_saving_a_lemma_again_adds_a_context(client):
    client.post("/words", json=build_new_context())
    client.post("/words", json=build_new_context(OTHER_CONTEXT_ID))

    changes = sync_changes(client)
    assert (len(changes["words"]), len(changes["contexts"])) == (1, 2)


def test_saving_restores_a_word_that_was_just_deleted(client, clock):
    sync_changes(client, build_save(1), build_deletion(get_timestamp(clock)))

    assert client.post("/words", json=build_new_context()).json()["context"]["id"] == CONTEXT_ID


def test_known_lemmas_are_the_marked_and_the_mature_ones_of_the_language(client, session, learner):
    marks = [("es", "sol", True), ("es", "luna", False), ("fr", "mer", True)]
    sync_changes(
        client,
        build_save(1),
        build_review(2, scheduled_days=21),
        build_save(3, OTHER_CONTEXT_ID, lemma="cumbre"),
        *(
            build_operation("setKnown", 4, language=lang, lemma=lemma, isKnown=flag)
            for lang, lemma, flag in marks
        ),
    )

    assert get_known_lemmas(session, learner.user.id, "es") == {"sol", "mercado"}


def test_only_saves_request_a_frame_capture(client, runtime, learner):
    client.post("/words", json=build_new_context())
    sync_changes(client, build_save(1, OTHER_CONTEXT_ID))
    sync_changes(client, build_review(2))

    assert runtime.task_queue.pending == [(capture_frames, (str(learner.user.id),))] * 2


def test_captured_frame_reaches_the_device_through_sync(client, session, learner):
    cursor = post_sync(client, build_save(1))["cursor"]

    set_context_frame(session, learner.user.id, UUID(CONTEXT_ID), "/frames/1")
    session.commit()

    assert sync_changes(client, cursor=cursor)["contexts"][0]["frameUrl"] == "/frames/1"


def test_failed_capture_is_not_requested_again(client, session, learner):
    sync_changes(client, build_save(1), build_save(2, OTHER_CONTEXT_ID))

    set_context_frame(session, learner.user.id, UUID(CONTEXT_ID), None)

    contexts = find_contexts_without_frame(session, learner.user.id, limit=10)
    assert [str(context.id) for context in contexts] == [OTHER_CONTEXT_ID]

import pytest

from couplet.frames.decoding import read_frame
from couplet.frames.files import get_frame_directory
from couplet.frames.tasks import delete_unused_frames, sweep_frame_captures
from couplet.providers.video_source import MediaLocation, VideoSourceError
from dev.testing.accounts import create_learner
from dev.testing.http_server import Reply, serve_http
from tests.sync_support import (
    OTHER_CONTEXT_ID,
    build_deletion,
    build_new_context,
    build_save,
    post_sync,
    sync_changes,
)
from tests.video_files import identify_frame_index

pytestmark = pytest.mark.usefixtures("source")


def list_frame_urls(client):
    return [context["frameUrl"] for context in sync_changes(client)["contexts"]]


def list_files(runtime, learner):
    return list(get_frame_directory(runtime.settings, learner.user.id).glob("*"))


@pytest.mark.parametrize(
    ("timestamp_ms", "expected_index"), [(0, 0), (1250, 12), (1999, 19), (2000, 20), (3901, 39), (5950, 59)]
)
def test_frame_is_the_picture_shown_at_the_timestamp(video_path, timestamp_ms, expected_index):
    assert identify_frame_index(read_frame(MediaLocation(str(video_path)), timestamp_ms)) == expected_index


def test_failure_does_not_quote_the_signed_url():
    with (
        serve_http(lambda request: Reply(b"", status=403)) as server,
        pytest.raises(VideoSourceError) as error,
    ):
        read_frame(MediaLocation(f"{server.url}/video?signature=hidden"), 0)

    assert "hidden" not in error.value.detail


def test_captured_frame_reaches_the_device_with_its_next_sync(client, runtime):
    cursor = post_sync(client, build_save(1, timestampMs=4200, endTimestampMs=5000))["cursor"]

    runtime.task_queue.run_all()

    (context,) = sync_changes(client, cursor=cursor)["contexts"]
    assert identify_frame_index(client.get(context["frameUrl"]).content) == 42


def test_word_saved_without_sync_gets_a_frame(client, runtime):
    client.post("/words", json=build_new_context())

    runtime.task_queue.run_all()

    assert client.get(list_frame_urls(client)[0]).headers["Content-Type"] == "image/jpeg"


def test_only_the_owner_reads_a_frame(client, runtime):
    sync_changes(client, build_save(1))
    runtime.task_queue.run_all()
    (url,) = list_frame_urls(client)

    assert client.get(url, headers=create_learner(runtime).headers).status_code == 404
    assert client.get(url, headers={"Authorization": ""}).status_code == 401


def test_thumbnail_stays_when_the_source_is_blocked(client, runtime, source):
    source.error = VideoSourceError("source_blocked", "Blocked")
    sync_changes(client, build_save(1, thumbnailUrl="/thumbnail.jpg"))

    runtime.task_queue.run_all()

    (context,) = sync_changes(client)["contexts"]
    assert (context["frameUrl"], context["thumbnailUrl"]) == (None, "/thumbnail.jpg")


def test_timestamp_past_the_end_gives_no_frame(client, runtime):
    sync_changes(client, build_save(1, timestampMs=60_000, endTimestampMs=61_000))

    runtime.task_queue.run_all()

    assert list_frame_urls(client) == [None]


def test_source_is_not_asked_about_an_unknown_video(client, runtime, source):
    sync_changes(client, build_save(1, videoId="unknown"))

    runtime.task_queue.run_all()

    assert source.request_count == 0


def test_thumbnail_stays_past_the_daily_limit(client, runtime):
    runtime.settings.max_frame_captures_per_day = 1
    sync_changes(client, build_save(1), build_save(2, OTHER_CONTEXT_ID))

    runtime.task_queue.run_all()
    sweep_frame_captures.function(runtime)

    assert [url is None for url in list_frame_urls(client)].count(True) == 1
    assert runtime.task_queue.pending == []


def test_sweep_replaces_a_lost_message(client, runtime):
    sync_changes(client, build_save(1))
    runtime.task_queue.pending.clear()

    sweep_frame_captures.function(runtime)
    runtime.task_queue.run_all()

    assert list_frame_urls(client) != [None]


def test_word_deleted_during_the_capture_leaves_no_file(client, runtime, source, learner):
    locate_video = source.locate_video

    def delete_word_and_locate(video_id):
        sync_changes(client, build_deletion(2))
        return locate_video(video_id)

    source.locate_video = delete_word_and_locate
    sync_changes(client, build_save(1))

    runtime.task_queue.run_all()

    assert list_files(runtime, learner) == []


def test_only_the_frame_of_a_deleted_word_is_removed(client, runtime, learner, clock):
    sync_changes(client, build_save(1), build_save(1, OTHER_CONTEXT_ID, lemma="abrir"))
    runtime.task_queue.run_all()
    sync_changes(client, build_deletion(2))
    clock.advance(hours=1)

    delete_unused_frames.function(runtime)

    assert [f"/frames/{path.name}" for path in list_files(runtime, learner)] == list_frame_urls(client)

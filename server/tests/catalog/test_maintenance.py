import pytest

from couplet.catalog.service import remove_video
from couplet.catalog.tasks import maintain_catalog
from couplet.providers.video_source import VideoSourceError
from couplet.videos.service import record_report
from tests.catalog_support import OTHER_VIDEO_ID, VIDEO_ID


@pytest.fixture
def run_maintenance(catalog, runtime, clock):
    catalog.add_upload()
    catalog.import_channel()

    def run_after(**duration):
        clock.advance(**duration)
        maintain_catalog.function(runtime)
        catalog.run_jobs()

    return run_after


def test_new_upload_is_added_within_a_day(catalog, run_maintenance):
    catalog.add_upload(OTHER_VIDEO_ID)

    run_maintenance(days=1)

    assert catalog.list_video_ids() == [VIDEO_ID, OTHER_VIDEO_ID]


def test_current_catalog_needs_no_request(catalog, run_maintenance):
    catalog.source.request_count = 0

    run_maintenance(hours=1)

    assert catalog.source.request_count == 0


def test_live_stream_is_added_after_it_ends(catalog, run_maintenance):
    catalog.add_upload(OTHER_VIDEO_ID, is_live=True)
    run_maintenance(days=1)
    catalog.add_upload(OTHER_VIDEO_ID)

    run_maintenance(days=8)

    assert OTHER_VIDEO_ID in catalog.list_video_ids()


def test_old_video_that_was_deleted_is_hidden_and_flagged(catalog, run_maintenance):
    del catalog.source.videos[VIDEO_ID]

    run_maintenance(days=30)

    assert catalog.list_video_ids() == []
    assert catalog.load_video().flagged_at is not None


def test_report_whose_check_was_lost_is_checked(catalog, run_maintenance, runtime, learner, clock):
    del catalog.source.videos[VIDEO_ID]
    clock.advance(minutes=1)
    with runtime.create_session.begin() as session:
        record_report(session, learner.user.id, VIDEO_ID, 100, clock.now)

    run_maintenance(hours=1)

    assert catalog.load_video().unavailable_reason == "removed"


def test_video_that_plays_again_is_listed_again(catalog, run_maintenance):
    metadata = catalog.source.videos.pop(VIDEO_ID)
    run_maintenance(days=30)
    catalog.source.videos[VIDEO_ID] = metadata

    run_maintenance(days=1)

    assert catalog.list_video_ids() == [VIDEO_ID]


@pytest.mark.parametrize(
    "code", ["source_blocked", "source_throttled", "source_region_locked", "source_failed"]
)
def test_failing_source_never_marks_a_video_dead(catalog, run_maintenance, code):
    def fail_request(video_id):
        raise VideoSourceError(code, "Failed")

    catalog.source.fetch_metadata = fail_request

    for _ in range(6):
        run_maintenance(days=30)

    assert catalog.load_job(kind="recheck").reason == code
    assert (catalog.list_video_ids(), catalog.load_video().flagged_at) == ([VIDEO_ID], None)


def test_removed_video_is_not_imported_again(catalog, run_maintenance, runtime, clock):
    with runtime.create_session.begin() as session:
        remove_video(session, VIDEO_ID, clock.now)

    run_maintenance(days=30)
    catalog.import_channel()

    assert catalog.list_video_ids() == []

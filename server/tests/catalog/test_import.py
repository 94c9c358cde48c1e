from datetime import timedelta

import pytest

from couplet.catalog.backoff import find_active_backoff
from couplet.catalog.runner import MAX_ATTEMPTS, claim_job, run_next_job
from couplet.catalog.service import remove_video
from couplet.errors import InvalidInputError
from couplet.providers.video_source import VideoSourceError
from tests.catalog_support import CHANNEL, OTHER_VIDEO_ID, VIDEO_ID


@pytest.fixture
def queued_import(catalog, runtime):
    """The channel is listed, and its one video waits."""
    catalog.add_upload()
    catalog.queue_channel()
    run_next_job(runtime)


def test_video_of_a_channel_is_scored_and_listed_with_its_topics(catalog):
    catalog.add_upload()

    catalog.import_channel("--topics", "food, daily life")

    video = catalog.load_video()
    assert catalog.list_video_ids() == [VIDEO_ID]
    assert (video.topics, video.has_captions) == (["food", "daily_life"], True)
    assert video.difficulty is not None


def test_category_gives_the_topic_when_none_is_requested(catalog):
    catalog.add_upload(categories=("Travel & Events",))

    catalog.import_channel()

    assert catalog.load_video().topics == ["travel"]


def test_channel_language_applies_when_the_source_reports_none(catalog):
    catalog.add_upload(lang=None)

    catalog.import_channel()

    assert catalog.load_video().lang == "es"


def test_limit_takes_the_newest_uploads(catalog):
    catalog.add_upload()
    catalog.add_upload(OTHER_VIDEO_ID)

    catalog.import_channel("--limit", "1")

    assert catalog.list_video_ids() == [OTHER_VIDEO_ID]


@pytest.mark.parametrize(
    ("fields", "expected_reason"),
    [
        ({"is_embeddable": False}, "Cannot be embedded"),
        ({"is_live": True}, "Live or not yet broadcast"),
        ({"is_age_restricted": True}, "Age-restricted"),
        ({"lang": "en"}, "In another language"),
        ({"manual": {"en": ["Hello."]}}, "No captions in its language"),
    ],
)
def test_unsuitable_video_is_skipped_with_its_reason(catalog, fields, expected_reason):
    catalog.add_upload(**fields)

    catalog.import_channel()

    assert catalog.list_video_ids() == []
    assert f"Skipped: 1\n  {expected_reason}: 1\n" in catalog.run_command("status")


def test_summary_names_a_channel_that_does_not_exist(catalog):
    del catalog.source.collections[CHANNEL]

    catalog.import_channel()

    assert f"Could not list {CHANNEL}: Unavailable" in catalog.run_command("status")


def test_repeated_import_only_lists_the_channel(catalog):
    catalog.add_upload()
    catalog.add_upload(OTHER_VIDEO_ID, is_embeddable=False)
    catalog.import_channel()
    catalog.source.request_count = 0

    catalog.import_channel()

    assert catalog.source.request_count == 1


def test_command_waits_for_its_jobs_and_prints_the_summary(catalog, monkeypatch):
    catalog.add_upload()
    monkeypatch.setattr("couplet.catalog.terminal_report.time.sleep", lambda seconds: catalog.run_jobs())

    assert "Imported: 1\nWaiting: 0\n" in catalog.run_command("import", "--channel", CHANNEL)


def test_bad_csv_row_is_reported_and_the_rest_import(catalog, tmp_path):
    catalog.add_upload()
    path = tmp_path / "videos.csv"
    path.write_text(f"link,score\nnothing,\nyoutu.be/{VIDEO_ID},70\n")

    output = catalog.run_command("import", "--csv", str(path), "--no-wait")
    catalog.run_jobs()

    assert "Row 2: Link 'nothing' is not" in output
    assert (catalog.list_video_ids(), catalog.load_video().shelf) == ([VIDEO_ID], "advanced")


def test_two_sources_in_one_command_are_refused(catalog):
    with pytest.raises(InvalidInputError, match="only one"):
        catalog.run_command("import", "--channel", CHANNEL, "--playlist", "PL0123456789")


def test_jobs_stop_at_the_rate_limit(catalog, runtime):
    runtime.settings.catalog_videos_per_minute = 2
    catalog.add_upload()
    catalog.add_upload(OTHER_VIDEO_ID)

    catalog.import_channel()

    assert catalog.list_video_ids() == [OTHER_VIDEO_ID]
    assert catalog.load_job().attempt_count == 0


@pytest.mark.usefixtures("queued_import")
def test_job_of_a_killed_worker_runs_again_after_its_lease(catalog, runtime, clock):
    claim_job(runtime)
    assert not run_next_job(runtime)

    clock.advance(seconds=runtime.settings.job_lease_seconds)
    catalog.run_jobs()

    assert catalog.list_video_ids() == [VIDEO_ID]


@pytest.mark.usefixtures("queued_import")
def test_job_that_kills_every_worker_fails(catalog, runtime, clock):
    for _ in range(MAX_ATTEMPTS):
        claim_job(runtime)
        clock.advance(seconds=runtime.settings.job_lease_seconds)

    catalog.run_jobs()

    assert (catalog.load_job().status, catalog.load_job().reason) == ("failed", "interrupted")


def test_block_pauses_all_jobs(catalog, runtime):
    catalog.add_upload()
    catalog.add_upload(OTHER_VIDEO_ID)
    catalog.queue_channel()
    run_next_job(runtime)
    catalog.source.error = VideoSourceError("source_blocked", "Blocked")
    catalog.source.request_count = 0

    catalog.run_jobs()

    assert catalog.source.request_count == 1
    assert "YouTube blocked the server" in catalog.run_command("status")


@pytest.mark.usefixtures("queued_import")
def test_pause_doubles_and_the_import_resumes_afterwards(catalog, session, clock):
    catalog.source.error = VideoSourceError("source_throttled", "Throttled")
    delays = []
    for _ in range(MAX_ATTEMPTS + 1):
        catalog.run_jobs()
        delays.append((find_active_backoff(session, clock.now).resumes_at - clock.now) / timedelta(minutes=1))
        session.expire_all()
        clock.advance(hours=1)
    catalog.source.error = None

    catalog.run_jobs()

    assert delays == [1, 2, 4, 8, 16]
    assert catalog.list_video_ids() == [VIDEO_ID]


def test_withheld_captions_fail_and_a_repeated_import_retries(catalog, clock):
    catalog.add_upload(manual=None, are_captions_withheld=True)
    catalog.queue_channel()
    for _ in range(MAX_ATTEMPTS):
        catalog.run_jobs()
        clock.advance(hours=1)
    assert (catalog.load_job().status, catalog.load_job().reason) == ("failed", "captions_withheld")

    catalog.add_upload()
    catalog.import_channel()

    assert catalog.list_video_ids() == [VIDEO_ID]


@pytest.mark.usefixtures("queued_import")
def test_removal_during_the_import_wins(catalog, runtime, clock):
    download_captions = catalog.source.download_captions

    def remove_and_download(listing):
        with runtime.create_session.begin() as session:
            remove_video(session, VIDEO_ID, clock.now)
        return download_captions(listing)

    catalog.source.download_captions = remove_and_download

    catalog.run_jobs()

    assert (catalog.list_video_ids(), catalog.load_job().status) == ([], "removed")

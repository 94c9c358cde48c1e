import pytest
from sqlalchemy import select

from couplet.providers.video_source import VideoSourceError
from couplet.videos.models import VideoReport
from dev.testing.memory_video_source import MemoryVideoSource
from dev.testing.sample_videos import create_video


@pytest.fixture
def source(runtime):
    runtime.providers.video_source = MemoryVideoSource()
    return runtime.providers.video_source


@pytest.fixture
def report_video(client, runtime, session):
    video = create_video(session, id="AbCdEf_hI-1")
    session.commit()

    def report_and_check():
        client.post(f"/videos/{video.id}/reports", json={"playerErrorCode": 100}).raise_for_status()
        runtime.task_queue.run_all()
        session.refresh(video)
        return video

    return report_and_check


def test_a_report_flags_a_working_video_without_hiding_it(report_video, source):
    source.add_video("AbCdEf_hI-1")
    video = report_video()
    assert video.flagged_at is not None
    assert video.unavailable_reason is None


def test_a_report_that_the_source_confirms_hides_the_video(report_video, source):
    assert report_video().unavailable_reason == "removed"


def test_a_video_whose_embedding_was_disabled_is_hidden(report_video, source):
    source.add_video("AbCdEf_hI-1", is_embeddable=False)
    assert report_video().unavailable_reason == "not_embeddable"


def test_a_blocked_check_does_not_hide_the_video(report_video, source):
    source.error = VideoSourceError("source_blocked", "blocked")
    assert report_video().unavailable_reason is None


def test_a_video_that_is_public_again_returns(report_video, source):
    report_video()
    source.add_video("AbCdEf_hI-1")
    assert report_video().unavailable_reason is None


def test_a_learners_repeated_reports_are_stored_once(report_video, source, session):
    report_video()
    report_video()
    assert session.scalars(select(VideoReport.player_error_code)).all() == [100]


def test_reports_past_the_daily_limit_are_refused(report_video, source, client, settings):
    settings.max_reports_per_day = 1
    report_video()
    response = client.post("/videos/AbCdEf_hI-1/reports", json={})
    assert (response.status_code, response.json()["code"]) == (429, "too_many_reports")

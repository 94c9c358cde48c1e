from concurrent.futures import ThreadPoolExecutor
from unittest.mock import Mock
from uuid import uuid4

import pytest
from sqlalchemy.exc import OperationalError
from starlette.websockets import WebSocketDisconnect

from dev.testing.accounts import create_learner


@pytest.mark.parametrize("kind", ["ai-subtitles", "ai-translation"])
def test_free_user_cannot_start_a_job(jobs, model, runtime, kind):
    response = jobs.request(jobs.add_video(), kind, headers=create_learner(runtime).headers)

    assert (response.status_code, response.json()["code"]) == (402, "premium_required")


def test_request_without_a_recognizer_is_refused(jobs, runtime):
    runtime.providers.speech_recognizer = None

    assert jobs.request(jobs.add_video()).json()["code"] == "speech_recognition_not_configured"


@pytest.mark.parametrize(("duration_sec", "expected_status"), [(5400, 202), (5401, 422)])
def test_duration_limit_is_ninety_minutes(jobs, duration_sec, expected_status):
    assert jobs.request(jobs.add_video(duration_sec=duration_sec)).status_code == expected_status


def test_video_spoken_in_another_language_is_refused(jobs):
    assert jobs.request(jobs.add_video(lang="fr")).json()["code"] == "wrong_spoken_language"


def test_ten_concurrent_users_share_one_job(jobs, runtime):
    video_id = jobs.add_video()
    learners = [create_learner(runtime, is_premium=True) for _ in range(10)]

    with ThreadPoolExecutor(10) as executor:
        responses = list(
            executor.map(lambda learner: jobs.request(video_id, headers=learner.headers), learners)
        )

    assert len({response.json()["id"] for response in responses}) == 1


def test_third_active_job_is_refused(jobs, model):
    codes = [jobs.request(jobs.add_video()).json().get("code") for _ in range(3)]

    assert codes == [None, None, "too_many_ai_jobs"]


def test_request_past_the_daily_minutes_is_refused_and_starts_nothing(jobs, runtime):
    runtime.settings.max_ai_subtitle_minutes_per_day = 100
    jobs.request(jobs.add_video(duration_sec=3600))
    video_id = jobs.add_video(duration_sec=3600)

    assert jobs.request(video_id).json()["code"] == "too_many_ai_minutes"
    assert jobs.get_tracks(video_id)["transcription"] is None


def test_finished_track_is_readable_after_the_subscription_ends(jobs, clock):
    video_id = jobs.add_tone_video(2)
    jobs.request(video_id)
    jobs.run_all()
    clock.advance(days=31)

    assert len(jobs.get_tracks(video_id)["target"]["cues"]) == 2


def test_websocket_reports_the_job_until_it_is_ready(jobs, client, learner):
    track_id = jobs.request(jobs.add_tone_video(2)).json()["id"]

    with client.websocket_connect(f"/tracks/{track_id}/updates") as websocket:
        websocket.send_json({"token": learner.token})
        statuses = [websocket.receive_json()["status"]]
        jobs.run_all()
        while statuses[-1] != "ready":
            statuses.append(websocket.receive_json()["status"])

    assert statuses[0] == "pending"


def test_websocket_refuses_an_invalid_token(jobs, client):
    track_id = jobs.request(jobs.add_video()).json()["id"]

    with client.websocket_connect(f"/tracks/{track_id}/updates") as websocket:
        websocket.send_json({"token": "invalid"})
        with pytest.raises(WebSocketDisconnect) as disconnect:
            websocket.receive_json()

    assert disconnect.value.code == 1008


def test_websocket_asks_for_a_retry_while_the_database_is_down(client, learner, runtime, monkeypatch):
    monkeypatch.setattr(runtime, "create_session", Mock(side_effect=OperationalError("", {}, OSError())))

    with client.websocket_connect(f"/tracks/{uuid4()}/updates") as websocket:
        websocket.send_json({"token": learner.token})
        with pytest.raises(WebSocketDisconnect) as disconnect:
            websocket.receive_json()

    assert disconnect.value.code == 1013

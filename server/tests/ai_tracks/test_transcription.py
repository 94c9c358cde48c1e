import pytest

from couplet.ai_tracks.leases import claim_job
from couplet.ai_tracks.runner import MAX_STEP_ATTEMPTS, run_step
from couplet.ai_tracks.tasks import advance_jobs
from couplet.subtitles.models import SubtitleTrack
from dev.testing.tone_audio import PERIOD_MS, TONE_START_MS, get_tone_text, recognize_tones

TONE_COUNT = 12
EXPECTED_TEXTS = [get_tone_text(index) for index in range(TONE_COUNT)]


def reject_audio(upload):
    return 200, {"error": "failed to read audio"}


def report_overload(upload):
    return 503, {}


@pytest.fixture
def video_id(jobs):
    video_id = jobs.add_tone_video(TONE_COUNT)
    jobs.request(video_id)
    return video_id


@pytest.mark.parametrize(("suffix", "codec"), [("m4a", "aac"), ("webm", "libopus")])
def test_cue_times_follow_the_audio_across_chunks(jobs, recognizer, suffix, codec):
    video_id = jobs.add_tone_video(TONE_COUNT, suffix, codec=codec)
    jobs.request(video_id)

    jobs.run_all()

    expected_starts = [index * PERIOD_MS + TONE_START_MS for index in range(TONE_COUNT)]
    assert len(recognizer.uploads) == 2
    assert [cue.start_ms for cue in jobs.load_cues(video_id)] == pytest.approx(expected_starts, abs=100)


def test_first_lines_are_served_after_the_first_chunk(jobs, video_id):
    jobs.run_step()

    target = jobs.get_tracks(video_id)["target"]
    assert (target["status"], target["cues"][0]["text"]) == ("processing", EXPECTED_TEXTS[0])
    assert 0.4 < target["progress"] < 0.7


def test_translation_follows_the_transcription(jobs, model):
    video_id = jobs.add_tone_video(TONE_COUNT)
    jobs.request(video_id)

    jobs.run_all()

    native = jobs.get_tracks(video_id)["native"]
    assert native["status"] == "ready"
    assert [cue["text"] for cue in native["cues"]] == [text.upper() for text in EXPECTED_TEXTS]


def test_jobs_take_turns(jobs, video_id, clock):
    other_video_id = jobs.add_tone_video(2)
    clock.advance(seconds=1)
    jobs.request(other_video_id)
    clock.advance(seconds=1)

    jobs.run_step()
    jobs.run_step()

    assert jobs.get_tracks(other_video_id)["target"]["status"] == "ready"


def test_silence_gives_no_cues_and_reports_no_speech(jobs, recognizer):
    video_id = jobs.add_tone_video(8, amplitude=0)
    jobs.request(video_id)

    jobs.run_all()

    assert jobs.get_tracks(video_id)["transcription"]["failureCode"] == "no_speech"
    assert (jobs.load_cues(video_id), recognizer.uploads) == ([], [])


def test_retry_resumes_after_the_last_stored_chunk(jobs, recognizer, video_id):
    jobs.run_step()
    recognizer.respond = reject_audio
    jobs.run_all()
    recognizer.respond = recognize_tones

    jobs.request(video_id)
    jobs.run_all()

    assert [upload.start_ms for upload in recognizer.uploads].count(0) == 1
    assert jobs.load_texts(video_id) == EXPECTED_TEXTS


def test_fourth_retry_is_refused(jobs, recognizer, video_id):
    recognizer.respond = reject_audio
    codes = []
    for _ in range(4):
        jobs.run_all()
        codes.append(jobs.request(video_id).json().get("code"))

    assert codes == [None, None, None, "no_retries_left"]


def test_short_outage_is_overcome_without_the_user(jobs, recognizer, video_id, runtime, clock):
    recognizer.respond = report_overload
    jobs.run_all()
    recognizer.respond = recognize_tones
    clock.advance(seconds=5)

    advance_jobs.function(runtime)

    assert jobs.load_texts(video_id) == EXPECTED_TEXTS


def test_long_outages_consume_no_retry(jobs, recognizer, video_id, runtime, clock):
    recognizer.respond = report_overload
    for _ in range(2):
        jobs.request(video_id)
        for _ in range(MAX_STEP_ATTEMPTS):
            advance_jobs.function(runtime)
            clock.advance(minutes=1)

    job = jobs.get_tracks(video_id)["transcription"]
    assert (job["failureCode"], job["retriesLeft"]) == ("provider_unavailable", 3)


def test_worker_that_outlives_its_lease_duplicates_no_cue(jobs, video_id, runtime, clock):
    stale_claim = claim_job(runtime)
    clock.advance(seconds=runtime.settings.job_lease_seconds)
    jobs.run_step()

    run_step(runtime, stale_claim)
    jobs.run_all()

    assert jobs.load_texts(video_id) == EXPECTED_TEXTS


def test_truncated_audio_is_not_stored_as_a_finished_track(jobs, runtime):
    video_id = jobs.add_video(duration_sec=600)
    media_paths = runtime.providers.video_source.media_paths
    media_paths[video_id] = media_paths[jobs.add_tone_video(2)]
    jobs.request(video_id)

    jobs.run_all()

    assert jobs.get_tracks(video_id)["transcription"]["status"] == "processing"


def test_failed_transcription_in_the_native_language_does_not_replace_the_translation(jobs, model, session):
    video_id = jobs.add_tone_video(2)
    session.add(SubtitleTrack(video_id=video_id, lang="en", origin="ai_transcribed", status="failed"))
    session.commit()

    jobs.request(video_id)
    jobs.run_all()

    assert jobs.get_tracks(video_id)["native"]["origin"] == "machine_translated"

import pytest

from couplet.providers.video_source import VideoSourceError
from couplet.subtitles.fetching import MAX_FETCH_ATTEMPTS, claim_fetches, import_captions
from couplet.subtitles.tasks import sweep_caption_fetches
from couplet.videos.models import Video
from dev.testing.sample_videos import create_video

VIDEO_ID = "AbCdEf_hI-1"
TRACKS_PATH = f"/videos/{VIDEO_ID}/tracks"
LANGUAGES = {"targetLang": "es", "nativeLang": "en"}
BOTH_TRACKS = {"es": ["Hola, amigo."], "en": ["Hello, friend."]}


@pytest.fixture
def get_tracks(client):
    return lambda **languages: client.get(TRACKS_PATH, params=LANGUAGES | languages).json()


@pytest.fixture
def open_video(get_tracks, runtime):
    """Request the tracks, let the worker run, and return the next poll's response."""

    def request_and_poll(**languages):
        get_tracks(**languages)
        runtime.task_queue.run_all()
        return get_tracks(**languages)

    return request_and_poll


def list_texts(track):
    return [cue["text"] for cue in track["cues"]]


def test_a_new_video_is_fetching_until_its_one_job_has_run(get_tracks, runtime):
    states = [get_tracks()["captionState"] for _ in range(3)]
    assert (states, len(runtime.task_queue.pending)) == (["fetching"] * 3, 1)


def test_a_pasted_video_gets_both_tracks(open_video, source):
    source.add_video(VIDEO_ID, BOTH_TRACKS)
    tracks = open_video()
    assert (tracks["captionState"], tracks["nativeCaptionState"]) == ("ready", "ready")
    assert {"es": list_texts(tracks["target"]), "en": list_texts(tracks["native"])} == BOTH_TRACKS


def test_a_pasted_video_stays_out_of_discover(open_video, source, client):
    source.add_video(VIDEO_ID, BOTH_TRACKS)
    open_video()
    assert not any(shelf["videos"] for shelf in client.get("/discover?lang=es").json()["shelves"])


@pytest.mark.parametrize(
    ("fields", "expected_state"),
    [
        ({"manual": BOTH_TRACKS}, "ready"),
        ({}, "no_captions"),
        ({"automatic": {"es": ["[Música]"]}}, "no_captions"),
        ({"manual": {"en": ["Hello."]}}, "no_captions"),
        ({"manual": {"fr": ["Salut."]}, "lang": "fr"}, "other_language"),
        ({"are_captions_withheld": True}, "fetch_failed"),
        ({"manual": BOTH_TRACKS, "is_embeddable": False}, "unavailable"),
    ],
)
def test_the_outcome_of_a_fetch_is_reported_without_asking_the_source_again(
    open_video, source, fields, expected_state
):
    source.add_video(VIDEO_ID, **fields)
    open_video()
    source.request_count = 0
    assert (open_video()["captionState"], source.request_count) == (expected_state, 0)


def test_a_removed_video_is_unavailable_and_flagged(open_video, source, session):
    assert open_video()["captionState"] == "unavailable"
    assert session.get(Video, VIDEO_ID).flagged_at is not None


def test_a_blocked_source_gives_a_retryable_state_and_keeps_has_captions(open_video, source, session):
    create_video(session, id=VIDEO_ID, caption_langs=["es"], has_captions=True)
    session.commit()
    source.error = VideoSourceError("source_blocked", "not a bot")
    tracks = open_video()
    assert (tracks["captionState"], tracks["video"]["hasCaptions"]) == ("fetch_failed", True)


def test_a_known_track_that_is_now_withheld_fails_once(open_video, source, session):
    create_video(session, id=VIDEO_ID, caption_langs=["en", "es"])
    session.commit()
    source.add_video(VIDEO_ID, {"es": ["Hola."]}, are_captions_withheld=True)
    assert open_video()["nativeCaptionState"] == "fetch_failed"


def test_importing_a_pasted_video_scores_the_track_that_it_already_has(open_video, source, runtime, session):
    metadata = source.add_video(VIDEO_ID, BOTH_TRACKS, lang=None)
    open_video()
    session.get(Video, VIDEO_ID).lang = "es"
    session.commit()
    import_captions(runtime, metadata, "es")
    assert open_video()["video"]["difficulty"] is not None


def test_a_retry_fetches_again(open_video, source, client):
    source.add_video(VIDEO_ID, BOTH_TRACKS)
    source.error = VideoSourceError("source_throttled", "429")
    open_video()
    source.error = None
    client.post(f"{TRACKS_PATH}/retry", json=LANGUAGES)
    assert open_video()["captionState"] == "ready"


def test_an_unreadable_native_file_does_not_fail_the_target_track(open_video, source):
    metadata = source.add_video(VIDEO_ID, BOTH_TRACKS)
    source.caption_files[metadata.captions[1].location] = b"<html>Sorry</html>"
    tracks = open_video()
    assert (tracks["captionState"], tracks["nativeCaptionState"]) == ("ready", "fetch_failed")


def test_another_native_language_is_fetched_while_the_target_track_stays_ready(
    open_video, get_tracks, source
):
    source.add_video(VIDEO_ID, BOTH_TRACKS | {"uk": ["Привіт."]})
    open_video()
    tracks = get_tracks(nativeLang="uk")
    assert (tracks["captionState"], tracks["nativeCaptionState"]) == ("ready", "fetching")
    assert list_texts(open_video(nativeLang="uk")["native"]) == ["Привіт."]


@pytest.mark.parametrize(
    ("chinese_tracks", "native_lang", "expected_text"),
    [
        ({"zh-CN": ["这个视频"], "zh-TW": ["這部影片"]}, "zh-Hant", "這部影片"),
        ({"zh-Hant": ["這部影片"], "zh-Hans": ["这个视频"]}, "zh-Hans", "这个视频"),
        ({"zh": ["这个视频"]}, "zh-Hant", "這個視頻"),
    ],
)
def test_a_native_chinese_track_is_in_the_learners_script(
    open_video, source, chinese_tracks, native_lang, expected_text
):
    source.add_video(VIDEO_ID, BOTH_TRACKS | chinese_tracks)
    assert list_texts(open_video(nativeLang=native_lang)["native"]) == [expected_text]


def test_the_sweep_restarts_a_job_whose_worker_died(get_tracks, source, runtime, clock):
    source.add_video(VIDEO_ID, BOTH_TRACKS)
    get_tracks()
    runtime.task_queue.pending.clear()
    claim_fetches(runtime, VIDEO_ID)
    clock.advance(minutes=10)
    sweep_caption_fetches.function(runtime)
    runtime.task_queue.run_all()
    assert get_tracks()["captionState"] == "ready"


def test_a_job_that_keeps_killing_its_worker_fails(get_tracks, runtime, clock):
    get_tracks()
    for _ in range(MAX_FETCH_ATTEMPTS):
        claim_fetches(runtime, VIDEO_ID)
        clock.advance(minutes=10)
        sweep_caption_fetches.function(runtime)
    assert get_tracks()["captionState"] == "fetch_failed"


def test_new_videos_past_the_daily_limit_are_refused_while_polls_are_free(get_tracks, client, settings):
    settings.max_new_videos_per_day = 1
    get_tracks()
    assert get_tracks()["captionState"] == "fetching"
    response = client.get("/videos/other-video/tracks", params=LANGUAGES)
    assert (response.status_code, response.json()["code"]) == (429, "too_many_new_videos")

import pytest
from sqlalchemy import select, update

from couplet.errors import InvalidInputError
from couplet.levels.service import update_track_levels
from couplet.subtitles.captions import Caption, CaptionSet, PreparedCue
from couplet.subtitles.ingestion import append_cues, finish_track, ingest_captions
from couplet.subtitles.models import Cue, SubtitleTrack
from couplet.subtitles.preparation import prepare_cues
from couplet.subtitles.schemas import VideoTracks
from dev.testing.sample_videos import create_track, create_video

TRACKS_URL = "/videos/AbCdEf_hI-1/tracks?targetLang=es&nativeLang=en"


@pytest.fixture
def video(session):
    return create_video(session, id="AbCdEf_hI-1")


@pytest.fixture
def get_tracks(client, session):
    def commit_and_request(**headers):
        session.commit()
        return client.get(TRACKS_URL, headers=headers)

    return commit_and_request


def build_automatic_captions(text, start_ms=0):
    return CaptionSet([Caption(start_ms, start_ms + 2000, text)], is_automatic=True)


def start_transcription(session, video, text):
    track = SubtitleTrack(video_id=video.id, lang="es", origin="ai_transcribed", status="processing")
    session.add(track)
    session.flush()
    append_cues(session, track, prepare_cues(build_automatic_captions(text), "es"))
    return track


def add_translation(session, source_track, text):
    track = SubtitleTrack(
        video_id=source_track.video_id,
        lang="en",
        origin="machine_translated",
        source_track_id=source_track.id,
    )
    session.add(track)
    session.flush()
    append_cues(session, track, [PreparedCue(0, 2000, text)])
    finish_track(session, track)


def test_the_packed_tokens_expand_to_the_stored_ones(session, video, get_tracks):
    create_track(session, video, ["😀 El gato come.", "Veo el gato."])
    track = get_tracks().json()["target"]
    words = track["words"]
    tokens = [
        [
            words[index] | {"start": start, "end": start + len(words[index]["text"])}
            for index, start in cue["tokens"]
        ]
        for cue in track["cues"]
    ]
    assert tokens == session.scalars(select(Cue.tokens).order_by(Cue.index)).all()
    assert [word["text"] for word in words].count("gato") == 1


def test_the_response_matches_its_schema(session, video, get_tracks):
    create_track(session, video, ["El gato come."])
    body = get_tracks().json()
    assert VideoTracks.model_validate(body).model_dump(mode="json", by_alias=True, exclude_unset=True) == body


@pytest.mark.parametrize(("accepted", "expected_encoding"), [("gzip, deflate, br", "br"), ("gzip", "gzip")])
def test_the_response_has_the_best_compression_that_the_client_accepts(
    session, video, get_tracks, accepted, expected_encoding
):
    create_track(session, video, ["El gato come."] * 50)
    response = get_tracks(**{"Accept-Encoding": accepted})
    assert (response.headers["Content-Encoding"], len(response.json()["target"]["cues"])) == (
        expected_encoding,
        50,
    )


def test_a_repeated_request_is_not_modified(session, video, get_tracks):
    create_track(session, video, ["Hola."])
    response = get_tracks(**{"If-None-Match": get_tracks().headers["ETag"]})
    assert (response.status_code, response.content) == (304, b"")


def test_a_repeated_request_does_not_read_the_cues_again(session, video, get_tracks):
    create_track(session, video, ["Hola."])
    expected_body = get_tracks().json()
    session.execute(update(Cue).values(text="Adiós."))
    assert get_tracks().json() == expected_body


def test_changed_levels_invalidate_the_cached_body(session, video, get_tracks):
    track = create_track(session, video, ["gato"])
    get_tracks()
    update_track_levels(session, track.id, "es", {"gato": "C2"})
    assert get_tracks().json()["target"]["words"][0]["level"] == "C2"


@pytest.mark.parametrize(("line", "lang"), [("target", "es"), ("native", "en")])
def test_replaced_captions_invalidate_the_cached_body(session, video, get_tracks, line, lang):
    create_track(session, video, ["Hola."])
    create_track(session, video, ["Hello."], lang="en")
    get_tracks()
    create_track(session, video, ["No."], lang=lang)
    assert get_tracks().json()[line]["cues"][0]["text"] == "No."


def test_a_changed_title_invalidates_the_cached_body(session, video, get_tracks):
    create_track(session, video, ["Hola."])
    get_tracks()
    video.title = "Saludos"
    assert get_tracks().json()["video"]["title"] == "Saludos"


def test_each_encoding_has_its_own_cached_body(session, video, get_tracks):
    create_track(session, video, ["Hola."])
    responses = [get_tracks(**{"Accept-Encoding": encoding}) for encoding in ("br", "gzip", "identity")]
    assert [response.json()["target"]["cues"][0]["text"] for response in responses] == ["Hola."] * 3


def test_an_appended_chunk_changes_the_etag_and_continues_the_indexes(session, video, get_tracks):
    track = start_transcription(session, video, "Hola.")
    etag = get_tracks().headers["ETag"]
    append_cues(session, track, prepare_cues(build_automatic_captions("Adiós.", start_ms=5000), "es"))
    cues = get_tracks(**{"If-None-Match": etag}).json()["target"]["cues"]
    assert [(cue["index"], cue["sentenceIndex"], cue["text"]) for cue in cues] == [
        (0, 0, "Hola."),
        (1, 1, "Adiós."),
    ]


def test_automatic_captions_stay_while_a_transcription_runs(session, video, get_tracks):
    ingest_captions(session, video.id, "es", build_automatic_captions("ola"))
    start_transcription(session, video, "Hola.")
    tracks = get_tracks().json()
    assert (tracks["target"]["isAutomatic"], tracks["transcription"]["status"]) == (True, "processing")


def test_a_ready_transcription_and_its_translation_replace_automatic_captions(session, video, get_tracks):
    add_translation(
        session, ingest_captions(session, video.id, "es", build_automatic_captions("ola")), "wave"
    )
    transcription = start_transcription(session, video, "Hola.")
    finish_track(session, transcription)
    add_translation(session, transcription, "Hello.")
    tracks = get_tracks().json()
    assert [tracks[line]["cues"][0]["text"] for line in ("target", "native")] == ["Hola.", "Hello."]


def test_manual_captions_win_over_a_transcription(session, video, get_tracks):
    finish_track(session, start_transcription(session, video, "Ola."))
    create_track(session, video, ["Hola."])
    assert get_tracks().json()["target"]["origin"] == "native"


def test_a_failed_job_reports_its_cause_and_retries(session, video, get_tracks):
    track = start_transcription(session, video, "Hola.")
    track.status, track.failure_code, track.failed_attempt_count = "failed", "no_speech", 1
    job = get_tracks().json()["transcription"]
    assert (job["failureCode"], job["retriesLeft"]) == ("no_speech", 3)


def test_only_a_track_in_the_spoken_language_scores_the_video(session, video):
    create_track(session, video, ["The cat eats."], lang="en")
    assert (video.has_captions, video.difficulty) == (False, None)
    create_track(session, video, ["El gato come."])
    assert (video.has_captions, video.shelf) == (True, "beginner")


def test_new_captions_replace_the_native_track(session, video):
    create_track(session, video, ["Ola."])
    create_track(session, video, ["Hola."])
    assert session.scalars(select(Cue.text)).all() == ["Hola."]


def test_captions_without_text_are_refused_and_replace_nothing(session, video):
    create_track(session, video, ["Hola."])
    with pytest.raises(InvalidInputError, match="no caption with text"):
        create_track(session, video, [" "])
    assert session.scalars(select(Cue.text)).all() == ["Hola."]


def test_a_failed_translation_of_another_track_is_not_reported(session, video, get_tracks):
    ingest_captions(session, video.id, "es", build_automatic_captions("ola"))
    transcription = start_transcription(session, video, "Hola.")
    add_translation(session, transcription, "Hello.")
    session.execute(update(SubtitleTrack).where(SubtitleTrack.origin != "native").values(status="failed"))
    assert get_tracks().json()["translation"] is None


def test_the_translation_of_automatic_captions_stays_until_a_newer_one_is_ready(session, video, get_tracks):
    automatic_track = ingest_captions(session, video.id, "es", build_automatic_captions("ola"))
    add_translation(session, automatic_track, "wave")
    finish_track(session, start_transcription(session, video, "Hola."))
    assert get_tracks().json()["native"]["cues"][0]["text"] == "wave"


def test_replaced_captions_do_not_become_the_native_line_in_one_language(session, video, client):
    ingest_captions(session, video.id, "es", build_automatic_captions("ola"))
    finish_track(session, start_transcription(session, video, "Hola."))
    session.commit()
    assert client.get(f"/videos/{video.id}/tracks?targetLang=es&nativeLang=es").json()["native"] is None

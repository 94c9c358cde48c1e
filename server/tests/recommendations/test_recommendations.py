import pytest

from couplet.linguistics.tokens import Token
from couplet.recommendations import service
from couplet.subtitles.lemma_counts import pack_lemma_counts
from couplet.subtitles.models import VideoVocabulary
from couplet.vocabulary.models import KnownWord
from dev.testing.accounts import create_learner
from dev.testing.sample_videos import create_track, create_video

EASY_WORD = Token("casa", "casa", 0, 4, level="A1")
HARD_WORD = EASY_WORD._replace(text="ábside", lemma="ábside", level="C2")


def add_video(session, easy_percentage, **columns):
    video = create_video(session, computed_difficulty=100 - easy_percentage, **columns)
    tokens = [EASY_WORD] * easy_percentage + [HARD_WORD] * (100 - easy_percentage)
    session.add(VideoVocabulary(video_id=video.id, lang="es", lemma_counts=pack_lemma_counts(tokens, "es")))
    session.commit()
    return video.id


def mark_known(session, learner, lemma):
    session.add(
        KnownWord(user_id=learner.user.id, language="es", lemma=lemma, is_known=True, edited_at=0, version=1)
    )
    session.commit()


def get_shares(client, video_ids, threshold=None):
    request = {"lang": "es", "levelThreshold": threshold, "videoIds": video_ids}
    return client.post("/recommendations/known-shares", json=request).json()["shares"]


def list_recommended_shares(client):
    videos = client.get("/recommendations?lang=es&levelThreshold=B1").json()["videos"]
    return [video["knownShare"] for video in videos]


@pytest.mark.parametrize(("threshold", "expected_share"), [(None, 0), ("A1", 0), ("A2", 0.7), ("C2", 0.7)])
def test_words_below_the_threshold_count_as_known(client, session, threshold, expected_share):
    video_id = add_video(session, easy_percentage=70)
    assert get_shares(client, [video_id], threshold) == {video_id: expected_share}


def test_a_known_word_counts_in_each_inflection_and_numbers_do_not_count(client, session, learner):
    video = create_video(session)
    create_track(session, video, ["El gato ve 25 gatos."])
    mark_known(session, learner, "gato")
    assert get_shares(client, [video.id]) == {video.id: 0.5}


def test_another_learners_words_do_not_count(client, session, runtime):
    video_id = add_video(session, easy_percentage=70)
    mark_known(session, create_learner(runtime), "casa")
    assert get_shares(client, [video_id]) == {video_id: 0}


def test_a_video_without_captions_has_no_share(client, session):
    video = create_video(session)
    session.commit()
    assert get_shares(client, [video.id]) == {}


def test_suitable_catalog_videos_are_listed_from_the_best(client, session):
    for easy_percentage in (40, 85, 93, 99):
        add_video(session, easy_percentage)
    add_video(session, 92, is_in_catalog=False)
    assert list_recommended_shares(client) == [0.93, 0.99, 0.85]


def test_the_best_video_is_found_when_only_part_of_the_catalog_is_scored(client, session, monkeypatch):
    monkeypatch.setattr(service, "SAMPLE_SIZE", 10)
    monkeypatch.setattr(service, "CANDIDATE_COUNT", 30)
    for easy_percentage in range(31, 101):
        add_video(session, easy_percentage)
    assert set(list_recommended_shares(client)[:2]) == {0.92, 0.93}


def test_an_empty_catalog_gives_no_recommendations(client):
    assert list_recommended_shares(client) == []


def test_a_level_of_another_framework_is_refused(client):
    assert client.get("/recommendations?lang=es&levelThreshold=N3").status_code == 422

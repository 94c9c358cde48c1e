import pytest

from dev.testing.sample_videos import create_video


def list_titles(client, **parameters):
    page = client.get("/discover", params={"lang": "es", **parameters}).json()
    return [video["title"] for shelf in page["shelves"] for video in shelf["videos"]]


def test_videos_are_shelved_by_difficulty(client, session):
    for difficulty in (90, 10, 50, 5):
        create_video(session, computed_difficulty=difficulty)
    session.commit()
    shelves = client.get("/discover?lang=es").json()["shelves"]
    assert {shelf["shelf"]: [video["difficulty"] for video in shelf["videos"]] for shelf in shelves} == {
        "beginner": [5, 10],
        "intermediate": [50],
        "advanced": [90],
    }


def test_a_curators_score_moves_the_video_to_its_shelf(session):
    video = create_video(session, computed_difficulty=10)
    video.difficulty_override = 80
    session.commit()
    assert (video.difficulty, video.shelf) == (80, "advanced")


def test_a_curators_shelf_wins_over_the_score(session):
    assert create_video(session, computed_difficulty=90, shelf_override="beginner").shelf == "beginner"


def test_only_available_catalog_videos_in_the_language_are_listed(client, session):
    create_video(session, title="listed")
    create_video(session, title="pasted", is_in_catalog=False)
    create_video(session, title="removed", unavailable_reason="removed")
    create_video(session, title="French", lang="fr")
    session.commit()
    assert list_titles(client) == ["listed"]


def test_paging_returns_each_video_of_a_shelf_once(client, session):
    expected_ids = [create_video(session, computed_difficulty=10).id for _ in range(5)]
    session.commit()
    video_ids, offset = [], 0
    while offset is not None:
        [shelf] = client.get(f"/discover?lang=es&shelf=beginner&limit=2&offset={offset}").json()["shelves"]
        video_ids += [video["id"] for video in shelf["videos"]]
        offset = shelf["nextOffset"]
    assert sorted(video_ids) == sorted(expected_ids)


def test_the_topic_filter_keeps_videos_with_that_topic(client, session):
    create_video(session, title="tapas", topics=["travel", "food"])
    create_video(session, title="stars", topics=["science"])
    session.commit()
    assert list_titles(client, topic="food") == ["tapas"]


def test_the_page_names_the_topics_that_have_videos(client, session):
    create_video(session, topics=["science", "food"])
    create_video(session, topics=["music"], lang="fr")
    session.commit()
    assert client.get("/discover?lang=es&topic=food").json()["topics"] == ["food", "science"]


@pytest.mark.parametrize(
    ("title", "query", "other_title"),
    [
        ("Un día en el Mercado", "MERCADO dia", "Un día en la playa"),
        ("IŞIK ve İnsan", "ışık insan", "Deniz"),
        ("Łódź nocą", "lodz", "Kraków"),
        ("Die Straße", "strasse", "Der Weg"),
        ("السَّفَر إلى مصر", "السفر الى", "الطعام"),
        ("東京のパン屋", "ﾊﾟﾝ", "東京のハンバーグ"),
        ("北京的早餐", "餐", "北京的地铁"),
        ("ข้าวผัด", "ข้าว", "ขาวดำ"),
        ("한국 여행", "한국", "하늘"),
        ("100% natural", "0%", "100 recetas"),
    ],
)
def test_search_ignores_case_and_accents_but_not_marks_that_spell_words(
    client, session, title, query, other_title
):
    create_video(session, title=title)
    create_video(session, title=other_title)
    session.commit()
    assert list_titles(client, q=query) == [title]


def test_search_finds_a_channel(client, session):
    create_video(session, title="Hola", channel="Español con Lucía")
    session.commit()
    assert list_titles(client, q="lucia") == ["Hola"]


def test_discover_needs_a_session(anonymous_client):
    assert anonymous_client.get("/discover?lang=es").status_code == 401

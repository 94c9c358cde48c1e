import pytest
from sqlalchemy import select
from typer.testing import CliRunner

from couplet.cli import app
from couplet.subtitles.models import Cue
from dev.testing.sample_videos import create_track, create_video

SENTENCE = "Two foxes followed us home."


@pytest.fixture
def import_list(runtime, tmp_path):
    def run_import(rows, framework="CEFR", lang="en"):
        path = tmp_path / "levels.csv"
        path.write_text(f"lemma,level\n{rows}\n", encoding="utf-8")
        arguments = ["levels", "import", str(path), "--framework", framework, "--lang", lang]
        return CliRunner().invoke(app, arguments, obj=lambda: runtime)

    return run_import


def store_track(session, sentence=SENTENCE, lang="en"):
    track = create_track(session, create_video(session), [sentence], lang=lang)
    session.commit()
    return track


def get_stored_level(session, text):
    session.expire_all()
    token = next(token for token in session.scalars(select(Cue)).one().tokens if token["text"] == text)
    return token.get("level"), token.get("isLevelEstimated", False)


def test_a_track_ingested_after_an_import_has_the_listed_levels(session, import_list):
    import_list("fox,C2")

    store_track(session)

    assert get_stored_level(session, "foxes") == ("C2", False)


def test_an_import_updates_stored_tracks_and_their_revision(session, import_list):
    track = store_track(session)
    revision = track.revision

    result = import_list("fox,C2")

    assert result.output == "Words imported: 1. Subtitle tracks updated: 1.\n"
    assert get_stored_level(session, "foxes") == ("C2", False)
    assert track.revision == revision + 1


def test_an_unlisted_word_keeps_its_estimate(session, import_list):
    store_track(session)

    import_list("fox,C2")

    assert get_stored_level(session, "home") == ("A1", True)


def test_a_name_gets_no_level_from_a_listed_homograph(session, import_list):
    store_track(session, "We met Kowalski there.")

    import_list("kowalski,B1")

    assert get_stored_level(session, "Kowalski") == (None, False)


def test_importing_a_list_again_changes_no_track(session, import_list):
    store_track(session)
    import_list("fox,C2")

    assert import_list("fox,C2").output.endswith("updated: 0.\n")


def test_a_later_list_replaces_a_level_and_keeps_the_others(session, import_list):
    import_list("fox,C2\nhome,B2")
    import_list("fox,A2")

    store_track(session)

    assert get_stored_level(session, "foxes") == ("A2", False)
    assert get_stored_level(session, "home") == ("B2", False)


def test_a_list_does_not_apply_to_another_language(session, import_list):
    store_track(session)

    import_list("home,C2", lang="nl")

    assert get_stored_level(session, "home") == ("A1", True)


def test_a_word_listed_in_kana_grades_its_kanji_spelling(session, import_list):
    import_list("わかる,N2", framework="JLPT", lang="ja")

    store_track(session, "分かりました。", lang="ja")

    assert get_stored_level(session, "分かりました") == ("N2", False)


def test_a_list_with_an_invalid_row_imports_nothing(session, import_list):
    result = import_list("home,C2\nfox,Z9")

    store_track(session)

    assert result.exception.code == "invalid_level"
    assert get_stored_level(session, "home") == ("A1", True)


def test_a_framework_of_another_language_is_refused(import_list):
    assert import_list("fox,N5", framework="JLPT").exception.detail == (
        "--lang en is graded by CEFR, not by JLPT"
    )


def test_an_import_updates_the_known_share_of_a_stored_video(client, session, import_list):
    video_id = store_track(session, "home").video_id

    import_list("home,C2")

    body = {"lang": "en", "levelThreshold": "B1", "videoIds": [video_id]}
    assert client.post("/recommendations/known-shares", json=body).json()["shares"] == {video_id: 0}

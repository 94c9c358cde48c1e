"""What remains of an account that used every feature."""

import pytest
from sqlalchemy import Text, cast, func, literal_column, select

from couplet.database import Base
from dev.stand_ins.speech_recognizer import DemoSpeechRecognizer
from dev.testing.accounts import create_learner
from dev.testing.memory_video_source import MemoryVideoSource
from tests.lookup_support import build_entry, import_entries, select_words, store_track
from tests.sync_support import CONTEXT_ID, build_review, build_save, sync_changes
from tests.video_files import build_image, write_gray_ramp


@pytest.fixture
def learner(runtime):
    return create_learner(runtime, is_premium=True)


@pytest.fixture
def used_account(client, runtime, session, tmp_path):
    import_entries(session, build_entry("es", "mercado", "noun", "market"))
    track = store_track(session, "es", "El mercado abre.")
    video_url = f"/videos/{track.video_id}"
    write_gray_ramp(tmp_path / "video.mp4")
    runtime.providers.speech_recognizer = DemoSpeechRecognizer()
    runtime.providers.video_source = source = MemoryVideoSource()
    source.add_video(track.video_id)
    source.media_paths[track.video_id] = str(tmp_path / "video.mp4")

    client.post("/lookup", json=select_words(session, track, "mercado")).raise_for_status()
    client.post(f"{video_url}/reports", json={}).raise_for_status()
    sync_changes(client, build_save(1, videoId=track.video_id), build_review(2))
    runtime.task_queue.run_all()
    client.post("/frames", data={"contextId": CONTEXT_ID}, files={"file": build_image()}).raise_for_status()
    client.post(f"{video_url}/ai-subtitles", json={"targetLang": "es", "nativeLang": "es"}).raise_for_status()
    runtime.task_queue.pending.clear()


def find_referring_tables(session, user):
    """Search the whole text of every row, so that a reference in any column is found."""
    table_names = set()
    for table in Base.metadata.tables.values():
        row_text = cast(literal_column(f'"{table.name}"'), Text)
        has_reference = row_text.contains(str(user.id)) | row_text.contains(user.email)
        if session.scalar(select(func.count()).select_from(table).where(has_reference)):
            table_names.add(table.name)
    return table_names


@pytest.mark.usefixtures("used_account")
def test_no_row_refers_to_a_deleted_user(client, session, learner):
    assert find_referring_tables(session, learner.user) >= {
        "words", "word_contexts", "review_logs", "video_reports", "charges", "purchases", "subtitle_tracks"
    }  # fmt: skip

    client.delete("/me")

    assert find_referring_tables(session, learner.user) == set()


@pytest.mark.usefixtures("used_account")
def test_no_file_remains_of_a_deleted_user(client, runtime):
    media_directory = runtime.settings.media_directory
    assert len(list(media_directory.rglob("*.jpg"))) == 2

    client.delete("/me")
    runtime.task_queue.run_all()

    assert list(media_directory.rglob("*")) == [media_directory / "users"]

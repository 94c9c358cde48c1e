import shutil

import pytest

from dev.demo.loader import VIDEO_DIRECTORY
from dev.demo.video_loading import load_local_videos
from dev.stand_ins.video_routes import router
from dev.stand_ins.video_source import LocalVideoSource
from dev.testing.memory_video_source import MemoryVideoSource


@pytest.fixture
def source(runtime, client, tmp_path):
    for path in VIDEO_DIRECTORY.glob("demo-es-001.*"):
        shutil.copy(path, tmp_path)
    (tmp_path / "only-a-text.es.srt").write_text("1\n00:00:01,000 --> 00:00:04,500\nHola.\n")
    runtime.providers.video_source = LocalVideoSource([tmp_path], MemoryVideoSource())
    client.app.include_router(router)
    return runtime.providers.video_source


def test_loading_twice_lists_a_demo_video_once_with_its_tracks(source, runtime, client):
    load_local_videos(runtime)
    load_local_videos(runtime)
    [video] = client.get("/discover?lang=es&shelf=beginner").json()["shelves"][0]["videos"]
    tracks = client.get(f"/videos/{video['id']}/tracks?targetLang=es&nativeLang=en").json()
    assert (tracks["captionState"], tracks["nativeCaptionState"]) == ("ready", "ready")


def test_a_video_of_only_captions_has_its_id_as_title_and_lasts_until_the_last_one(source):
    metadata = source.fetch_metadata("only-a-text")
    assert (metadata.title, metadata.duration_sec) == ("only-a-text", 5)


def test_any_other_id_goes_to_the_production_source(source):
    expected_metadata = source.fallback.add_video("AbCdEf_hI-1")
    assert source.fetch_metadata("AbCdEf_hI-1") == expected_metadata


def test_media_is_served_in_ranges(source, client):
    response = client.get("/dev/videos/demo-es-001/media", headers={"Range": "bytes=4-7"})
    assert (response.status_code, response.content) == (206, b"ftyp")


def test_a_video_without_media_still_has_a_thumbnail(source, client):
    status = client.get("/dev/videos/only-a-text").json()
    assert status["mediaUrl"] is None
    assert client.get(status["thumbnailUrl"]).headers["content-type"] == "image/jpeg"

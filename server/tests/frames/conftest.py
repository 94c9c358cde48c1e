import pytest

from dev.testing.memory_video_source import MemoryVideoSource
from dev.testing.sample_videos import create_video
from tests.sync_support import CONTEXT
from tests.video_files import write_gray_ramp


@pytest.fixture(scope="session")
def video_path(tmp_path_factory):
    path = tmp_path_factory.mktemp("frames") / "ramp.mp4"
    write_gray_ramp(path)
    return path


@pytest.fixture
def source(runtime, video_path):
    with runtime.create_session.begin() as session:
        create_video(session, id=CONTEXT["videoId"])
    runtime.providers.video_source = source = MemoryVideoSource()
    source.media_paths[CONTEXT["videoId"]] = str(video_path)
    return source

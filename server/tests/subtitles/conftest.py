import pytest

from dev.testing.memory_video_source import MemoryVideoSource


@pytest.fixture
def source(runtime):
    runtime.providers.video_source = MemoryVideoSource()
    return runtime.providers.video_source

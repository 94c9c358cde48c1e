from contextlib import suppress
from unittest.mock import Mock

from couplet.providers.video_source import VideoSourceError
from couplet.videos.media_locations import use_media_location

VIDEO_ID = "AbCdEf_hI-1"


def get_location(locate):
    with use_media_location(locate, VIDEO_ID) as location:
        return location


def test_a_location_is_reused(monkeypatch):
    monkeypatch.setattr("couplet.videos.media_locations.LIFETIME_SECONDS", 10**12)
    locate = Mock(side_effect=["first", "second"])
    assert [get_location(locate), get_location(locate)] == ["first", "first"]


def test_a_location_whose_read_failed_is_requested_again():
    locate = Mock(side_effect=["first", "second"])
    with suppress(VideoSourceError), use_media_location(locate, VIDEO_ID):
        raise VideoSourceError("source_failed", "The URL has expired")
    assert get_location(locate) == "second"

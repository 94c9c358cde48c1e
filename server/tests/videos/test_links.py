import pytest

from couplet.errors import InvalidInputError
from couplet.videos.links import parse_video_link


@pytest.mark.parametrize(
    "text",
    [
        "AbCdEf_hI-1",
        " AbCdEf_hI-1\n",
        "youtube.com/shorts/AbCdEf_hI-1",
        "youtu.be/AbCdEf_hI-1?si=xyz",
        "m.youtube.com/watch?list=PL1&v=AbCdEf_hI-1",
        "https://music.youtube.com/watch?v=AbCdEf_hI-1",
        "HTTPS://WWW.YouTube.com/watch?feature=share&amp;v=AbCdEf_hI-1",
        "https://www.youtube.com/live/AbCdEf_hI-1/",
        "https://www.youtube.com/v/AbCdEf_hI-1",
        "https://www.youtube-nocookie.com/embed/AbCdEf_hI-1",
        'Watch "El mercado" on YouTube (https://youtu.be/AbCdEf_hI-1).',
        "これ見てhttps://youtu.be/AbCdEf_hI-1面白いよ",
        "By youtube.com/@lucia: youtu.be/AbCdEf_hI-1.",
    ],
)
def test_every_form_of_a_link_gives_the_same_id(text):
    assert parse_video_link(text).video_id == "AbCdEf_hI-1"


@pytest.mark.parametrize("video_id", ["-bCdEf_hI-1", "sintel-clip", "dQwAwBWgXcQ"])
def test_a_bare_id_is_accepted(video_id):
    assert parse_video_link(video_id).video_id == video_id


@pytest.mark.parametrize(
    ("suffix", "expected_seconds"),
    [
        ("", 0),
        ("?t=90", 90),
        ("?t=1m30s", 90),
        ("?t=1h2s", 3602),
        ("?start=42", 42),
        ("#t=7s", 7),
        ("?t=x", 0),
    ],
)
def test_the_start_time_is_read(suffix, expected_seconds):
    assert parse_video_link(f"youtu.be/AbCdEf_hI-1{suffix}").start_sec == expected_seconds


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [
        ("https://www.youtube.com/@lucia/videos", "channel_link"),
        ("youtube.com/channel/UCaaaaaaaaaaaaaaaaaaaaaa", "channel_link"),
        ("youtube.com/playlist?list=PL1", "playlist_link"),
        ("youtube.com/embed/videoseries?list=PL1", "playlist_link"),
        ("youtube.com/embed/live_stream", "not_a_video"),
        ("programming", "not_a_video"),
        ("Programming", "not_a_video"),
        ("youtu.be/AbCdEf_hI-12", "not_a_video"),
        ("https://notyoutube.com/watch?v=AbCdEf_hI-1", "not_a_video"),
        ("", "not_a_video"),
    ],
)
def test_text_without_a_video_is_refused_with_its_cause(text, expected_code):
    with pytest.raises(InvalidInputError) as raised:
        parse_video_link(text)
    assert raised.value.code == expected_code


def test_the_route_returns_the_id_and_start_time(client):
    response = client.post("/videos/resolve", json={"text": "youtu.be/AbCdEf_hI-1?t=90"})
    assert response.json() == {"videoId": "AbCdEf_hI-1", "startSec": 90}

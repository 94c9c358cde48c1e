"""Runs yt-dlp itself, with only its page extraction and its HTTP requests replaced."""

import io
import ssl
import subprocess
import traceback
from types import SimpleNamespace

import certifi
import pytest
from yt_dlp import YoutubeDL
from yt_dlp.extractor.common import InfoExtractor
from yt_dlp.utils import ExtractorError

from couplet.ai_tracks.audio import read_audio_chunk
from couplet.providers import video_source_yt_dlp
from couplet.providers.video_source import CaptionListing, VideoSourceError, VideoUnavailableError
from couplet.providers.video_source_yt_dlp import YtDlpVideoSource
from couplet.videos.language_tags import select_caption_listing
from dev.testing.http_server import Reply, serve_http
from dev.testing.tone_audio import write_tone_audio

VIDEO_ID = "AbCdEf_hI-1"
BASE_URL = "https://media.invalid"
AUDIO = {"format_id": "251", "url": f"{BASE_URL}/audio", "vcodec": "none", "acodec": "opus", "language": "es"}


def build_track(query):
    return [
        {"ext": ext, "url": f"{BASE_URL}/timedtext?{query}&fmt={ext}"} for ext in ("vtt", "json3", "srv1")
    ]


def build_video_format(height):
    url = f"{BASE_URL}/{height}"
    return {"format_id": str(height), "url": url, "vcodec": "avc1", "acodec": "none", "height": height}


def create_source(*, error=None, debug_message=None, caption_content=b"", requested_urls=None, **fields):
    class RecordedExtractor(InfoExtractor):
        _VALID_URL = r".*"

        def _real_extract(self, url):
            if requested_urls is not None:
                requested_urls.append(url)
            if debug_message:
                self.write_debug(debug_message)
            if error:
                raise ExtractorError(error, expected=True)
            formats = [dict(AUDIO), *map(build_video_format, (144, 360, 1080))]
            return {"id": VIDEO_ID, "title": "El mercado", "formats": formats} | fields

    class RecordedClient(YoutubeDL):
        def __init__(self, options):
            super().__init__(options, auto_init=False)
            self.add_info_extractor(RecordedExtractor())

        def urlopen(self, request):
            return io.BytesIO(caption_content)

    return YtDlpVideoSource(RecordedClient)


def test_metadata_is_converted():
    source = create_source(
        channel="Lucía", duration=61.4, playable_in_embed=False, live_status="is_upcoming", age_limit=18
    )
    metadata = source.fetch_metadata(VIDEO_ID)
    assert (metadata.title, metadata.channel, metadata.duration_sec) == ("El mercado", "Lucía", 61)
    assert (metadata.is_embeddable, metadata.is_live, metadata.is_age_restricted) == (False, True, True)


def test_a_regional_language_loses_its_region():
    source = create_source(formats=[AUDIO | {"language": "pt-BR"}])
    assert source.fetch_metadata(VIDEO_ID).lang == "pt"


def test_only_original_json3_tracks_are_listed():
    source = create_source(
        subtitles={"en-US": build_track("lang=en-US"), "live_chat": [{"ext": "json", "url": BASE_URL}]},
        automatic_captions={
            "es": build_track("lang=es&kind=asr"),
            "es-orig": build_track("lang=es&kind=asr"),
            "de": build_track("lang=es&kind=asr&tlang=de"),
            "en-US": [{"ext": "vtt", "url": BASE_URL, "protocol": "m3u8_native"}],
        },
    )
    assert source.fetch_metadata(VIDEO_ID).captions == (
        CaptionListing("en-US", False, f"{BASE_URL}/timedtext?lang=en-US&fmt=json3"),
        CaptionListing("es", True, f"{BASE_URL}/timedtext?lang=es&kind=asr&fmt=json3"),
    )


@pytest.fixture
def dubbed_source():
    dub = AUDIO | {"format_id": "251-1", "url": f"{BASE_URL}/dub", "language": "de", "abr": 200}
    return create_source(
        formats=[AUDIO | {"language_preference": 10, "abr": 50}, dub | {"language_preference": -1}],
        automatic_captions={f"{lang}-orig": build_track(f"lang={lang}") for lang in ("de", "es")},
    )


def test_a_dubbed_video_has_the_language_and_captions_of_its_original_audio(dubbed_source):
    metadata = dubbed_source.fetch_metadata(VIDEO_ID)
    assert (metadata.lang, metadata.has_multiple_audio_languages) == ("es", True)
    assert [listing.language_tag for listing in metadata.captions] == ["es"]


def test_the_audio_of_a_dubbed_video_is_the_original(dubbed_source):
    assert dubbed_source.locate_audio(VIDEO_ID).url == f"{BASE_URL}/audio"


def test_frames_come_from_a_small_video_stream():
    assert create_source().locate_video(VIDEO_ID).url == f"{BASE_URL}/360"


def test_a_manual_track_wins_over_automatic_ones():
    source = create_source(
        subtitles={"es-419": build_track("lang=es-419")},
        automatic_captions={lang: build_track(f"lang={lang}&kind=asr") for lang in ("ar", "de", "es")},
    )
    listing = select_caption_listing(source.fetch_metadata(VIDEO_ID).captions, "es")
    assert (listing.language_tag, listing.is_automatic) == ("es-419", False)


@pytest.mark.parametrize(
    ("debug_message", "expected_is_withheld"),
    [
        ("There are missing subtitles languages because a PO token was not provided.", True),
        ("web client https formats require a GVS PO Token which was not provided.", False),
    ],
)
def test_tracks_dropped_for_a_po_token_are_reported_as_withheld(debug_message, expected_is_withheld):
    metadata = create_source(debug_message=debug_message).fetch_metadata(VIDEO_ID)
    assert metadata.are_captions_withheld == expected_is_withheld


def test_a_caption_file_is_downloaded():
    listing = CaptionListing("es", False, BASE_URL)
    assert create_source(caption_content=b"{}").download_captions(listing) == b"{}"


def test_an_empty_caption_file_is_a_retryable_failure():
    with pytest.raises(VideoSourceError, match="empty"):
        create_source().download_captions(CaptionListing("es", False, BASE_URL))


@pytest.mark.parametrize(
    ("collection_id", "expected_path"),
    [
        ("UCaaaaaaaaaaaaaaaaaaaaaa", "channel/UCaaaaaaaaaaaaaaaaaaaaaa/videos"),
        ("@lucia", "@lucia/videos"),
        ("PL1&v=2", "playlist?list=PL1%26v%3D2"),
    ],
)
def test_a_collection_is_listed_up_to_the_count(collection_id, expected_path):
    entries = [{"_type": "url", "id": f"video-{index}", "url": BASE_URL} for index in range(5)]
    requested_urls = []
    source = create_source(_type="playlist", entries=entries, requested_urls=requested_urls)
    assert source.list_video_ids(collection_id, 2) == ["video-0", "video-1"]
    assert requested_urls == [f"https://www.youtube.com/{expected_path}"]


@pytest.mark.parametrize(
    ("message", "expected_code"),
    [
        ("Sign in to confirm you’re not a bot. Use --cookies-from-browser", "source_blocked"),
        ("Video unavailable. This content isn't available, try again later.", "source_throttled"),
        ("The current session has been rate-limited by YouTube", "source_throttled"),
        ("Unable to download webpage: HTTP Error 429: Too Many Requests", "source_throttled"),
        ("Video unavailable. The uploader has not made it available in your country", "source_region_locked"),
        ("Failed to extract any player response", "source_failed"),
    ],
)
def test_a_failure_of_the_server_is_retryable(message, expected_code):
    with pytest.raises(VideoSourceError) as raised:
        create_source(error=message).fetch_metadata(VIDEO_ID)
    assert raised.value.code == expected_code


@pytest.mark.parametrize(
    ("message", "expected_reason"),
    [
        ("Private video. Sign in if you've been granted access to this video", "private"),
        ("Video unavailable. This video has been removed by the uploader", "removed"),
        ("Sign in to confirm your age", "age_restricted"),
        ("Video unavailable", "unavailable"),
    ],
)
def test_a_dead_video_is_unavailable(message, expected_reason):
    with pytest.raises(VideoUnavailableError) as raised:
        create_source(error=message).fetch_metadata(VIDEO_ID)
    assert raised.value.reason == expected_reason


def test_a_signed_url_reaches_neither_the_error_nor_the_output(capfd):
    signature = "a1b2c3"
    message = f"Unable to read {BASE_URL}/audio?sig={signature}"
    with pytest.raises(VideoSourceError) as raised:
        create_source(error=message, debug_message=message).fetch_metadata(VIDEO_ID)
    assert signature not in "".join([*traceback.format_exception(raised.value), *capfd.readouterr()])


def test_a_stream_is_returned_only_when_youtube_makes_it_available(monkeypatch):
    delays = []
    monkeypatch.setattr(video_source_yt_dlp, "time", SimpleNamespace(time=lambda: 1000, sleep=delays.append))
    create_source(formats=[AUDIO | {"available_at": 1005}]).locate_audio(VIDEO_ID)
    assert delays == [5]


@pytest.fixture
def stream_server(tmp_path):
    """Serve 20 s of audio over HTTPS in byte ranges, and break off the second response halfway."""
    write_tone_audio(tmp_path / "audio.webm", 5, codec="libopus")
    content = (tmp_path / "audio.webm").read_bytes()
    options = "-x509 -newkey rsa:2048 -nodes -subj /CN=127.0.0.1 -addext subjectAltName=IP:127.0.0.1"
    command = ["openssl", "req", *options.split(), "-keyout", "key.pem", "-out", "certificate.pem"]
    subprocess.run(command, cwd=tmp_path, check=True, capture_output=True)
    tls_context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    tls_context.load_cert_chain(tmp_path / "certificate.pem", tmp_path / "key.pem")

    def create_reply(request):
        first, _, last = request.headers["Range"].removeprefix("bytes=").partition("-")
        part = content[int(first) : int(last) + 1 if last else None]
        headers = {
            "Content-Range": f"bytes {first}-{int(first) + len(part) - 1}/{len(content)}",
            "Content-Length": str(len(part)),
            "Connection": "close",
        }
        return Reply(part[: len(part) // 2] if len(server.requests) == 2 else part, 206, headers)

    with serve_http(create_reply, tls_context) as server:
        yield server


def read_served_audio(server):
    audio_format = AUDIO | {"url": server.url, "downloader_options": {"http_chunk_size": 10_000}}
    return read_audio_chunk(create_source(formats=[audio_format]).locate_audio(VIDEO_ID), 0, 30_000)


def test_a_stream_is_read_over_https_in_ranges_despite_a_dropped_connection(
    stream_server, tmp_path, monkeypatch
):
    monkeypatch.setattr(certifi, "where", lambda: str(tmp_path / "certificate.pem"))
    assert read_served_audio(stream_server).duration_ms == pytest.approx(20_000, abs=100)
    assert stream_server.requests[0].headers["Range"] == "bytes=0-9999"


def test_a_stream_with_an_untrusted_certificate_is_not_read(stream_server):
    with pytest.raises(VideoSourceError):
        read_served_audio(stream_server)
    assert stream_server.requests == []

from urllib.parse import parse_qs, urlsplit
from uuid import uuid4

import httpx
import pytest

from couplet.providers.recording_source_http import MAX_AUDIO_BYTES, HttpRecordingSource
from dev.testing.http_server import Reply, serve_http
from tests.lookup_support import RECORDING_URL, build_entry, import_entries, look_up

AUDIO = b"ID3 recorded voice"
AUDIO_HEADERS = {"Content-Type": "audio/mpeg"}
METADATA = {
    "Artist": {"value": '<a href="//commons.wikimedia.org/wiki/User:Ana">Ana &amp; Luis</a>'},
    "LicenseShortName": {"value": "CC BY-SA 4.0"},
}


class LoopbackTransport(httpx.HTTPTransport):
    """Sends every request to the test's server, with the Host header that it was meant for."""

    def __init__(self, port):
        super().__init__()
        self.port = port

    def handle_request(self, request):
        request.url = request.url.copy_with(scheme="http", host="127.0.0.1", port=self.port)
        return super().handle_request(request)


@pytest.fixture
def commons(runtime):
    def create_reply(request):
        if request.headers["Host"] == "commons.wikimedia.org":
            return Reply({"query": {"pages": [{"imageinfo": [{"extmetadata": METADATA}]}]}})
        return server.audio_reply

    with serve_http(create_reply) as server:
        server.audio_reply = Reply(AUDIO, headers=AUDIO_HEADERS)
        transport = LoopbackTransport(server.port)
        runtime.providers.recording_source = HttpRecordingSource(runtime.settings, transport)
        yield server


def find_recording(client, session, url=RECORDING_URL):
    import_entries(session, build_entry("es", "niño", "noun", "child", sounds=[{"mp3_url": url}]))
    return look_up(client, session, "es", "El niño come.", "niño")["recording"]


def test_a_recording_is_downloaded_once(client, session, commons):
    url = find_recording(client, session)["url"]
    assert [client.get(url).content for _ in range(2)] == [AUDIO, AUDIO]
    hosts = [request.headers["Host"] for request in commons.requests]
    assert hosts == ["upload.wikimedia.org", "commons.wikimedia.org"]


def test_a_recording_links_to_its_page_before_it_is_downloaded(client, session):
    source_url = find_recording(client, session)["sourceUrl"]
    assert source_url == "https://commons.wikimedia.org/wiki/File:Es-ni%C3%B1o.ogg"


def test_a_downloaded_recording_has_its_credit_as_plain_text_after_another_import(client, session, commons):
    client.get(find_recording(client, session)["url"])
    assert parse_qs(urlsplit(commons.requests[1].path).query)["titles"] == ["File:Es-niño.ogg"]
    assert find_recording(client, session)["credit"] == "Ana & Luis, CC BY-SA 4.0"


def test_the_url_of_a_saved_recording_leads_to_its_page(client, session):
    recording = find_recording(client, session)
    response = client.get(recording["url"].replace(".mp3", "/source"), follow_redirects=False)
    assert (response.status_code, response.headers["Location"]) == (307, recording["sourceUrl"])


def test_a_byte_range_is_served(client, session, commons):
    response = client.get(find_recording(client, session)["url"], headers={"Range": "bytes=0-1"})
    assert (response.status_code, response.content) == (206, b"ID")
    assert response.headers["Content-Range"] == f"bytes 0-1/{len(AUDIO)}"


@pytest.mark.parametrize(
    "host", ["audio.invalid", "upload.wikimedia.org.invalid", "upload.wikimedia.org@a.invalid"]
)
def test_a_recording_on_another_host_is_not_imported(client, session, host):
    assert find_recording(client, session, RECORDING_URL.replace("upload.wikimedia.org", host)) is None


def test_an_id_that_no_entry_has_is_not_found(client):
    assert client.get(f"/recordings/{uuid4()}.mp3").json()["code"] == "recording_not_found"


@pytest.mark.parametrize(
    ("reply", "expected_status"),
    [
        pytest.param(Reply(b"", 404), 404, id="deleted"),
        pytest.param(Reply(b"", 429), 503, id="throttled"),
        pytest.param(Reply(b"", 302, {"Location": "/elsewhere.mp3"}), 503, id="redirect"),
        pytest.param(Reply(b"<html>", headers={"Content-Type": "text/html"}), 503, id="not-audio"),
        pytest.param(Reply(bytes(MAX_AUDIO_BYTES + 1), headers=AUDIO_HEADERS), 404, id="too-large"),
    ],
)
def test_a_failed_download_is_reported_and_not_cached(client, session, commons, reply, expected_status):
    url = find_recording(client, session)["url"]
    working_reply, commons.audio_reply = commons.audio_reply, reply
    assert (client.get(url).status_code, len(commons.requests)) == (expected_status, 1)
    commons.audio_reply = working_reply
    assert client.get(url).content == AUDIO

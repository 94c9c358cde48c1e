import re
from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Header, Response
from fastapi.responses import RedirectResponse

from couplet.dependencies import CurrentRuntime, DatabaseSession
from couplet.dictionary.recordings import fetch_audio, find_cached_audio, load_recording_url
from couplet.providers.recording_source import build_file_page_url
from couplet.threads import ThreadPool, run_transaction

BYTE_RANGE = re.compile(r"bytes=(\d{1,12})-(\d{0,12})")

# Wikimedia asks for few concurrent downloads.
download_pool = ThreadPool(size=2)

router = APIRouter(tags=["recordings"])


class AudioResponse(Response):
    media_type = "audio/mpeg"


@router.get("/recordings/{recording_id}.mp3", response_class=AudioResponse)
async def get_recording(
    recording_id: UUID,
    runtime: CurrentRuntime,
    range_header: Annotated[str, Header(alias="Range", include_in_schema=False)] = "",
) -> AudioResponse:
    """Return a native speaker's recording. It needs no token, and only dictionary entries name one."""
    audio = await run_transaction(runtime, lambda session: find_cached_audio(session, recording_id))
    audio = audio or await download_pool.run(lambda: fetch_audio(runtime, recording_id))
    return build_audio_response(audio, range_header)


@router.get("/recordings/{recording_id}/source", response_class=RedirectResponse)
def redirect_to_recording_source(recording_id: UUID, session: DatabaseSession) -> str:
    """Redirect to the page on Wikimedia Commons that states the recording's author and licence."""
    return build_file_page_url(load_recording_url(session, recording_id))


def build_audio_response(audio: bytes, range_header: str) -> AudioResponse:
    """Honour a single byte range, without which iOS does not play a remote file."""
    headers = {"Accept-Ranges": "bytes", "Cache-Control": "public, max-age=31536000, immutable"}
    if match := BYTE_RANGE.fullmatch(range_header):
        start = int(match[1])
        if part := audio[start : int(match[2]) + 1 if match[2] else None]:
            headers["Content-Range"] = f"bytes {start}-{start + len(part) - 1}/{len(audio)}"
            return AudioResponse(part, HTTPStatus.PARTIAL_CONTENT, headers)
    return AudioResponse(audio, headers=headers)

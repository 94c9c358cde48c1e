from collections.abc import Iterator
from pathlib import Path
from tempfile import TemporaryFile
from typing import IO
from uuid import UUID

from fastapi import APIRouter, Response
from fastapi.responses import StreamingResponse
from limits import RateLimitItemPerHour

from couplet.auth.dependencies import DetachedUser
from couplet.dependencies import CurrentRuntime
from couplet.exports.anki_package import write_anki_package
from couplet.exports.spreadsheet import build_csv
from couplet.exports.words import ExportedWord, load_words
from couplet.frames.files import find_frame_path
from couplet.runtime import Runtime
from couplet.vocabulary.models import WordContext

router = APIRouter(prefix="/exports", tags=["exports"])

EXPORT_LIMIT = RateLimitItemPerHour(20)
CHUNK_BYTES = 256 * 1024


class AnkiResponse(StreamingResponse):
    media_type = "application/apkg"


class CsvResponse(Response):
    media_type = "text/csv"


def start_export(runtime: Runtime, user_id: UUID) -> list[ExportedWord]:
    """Count the export and return the words, without holding a connection while the file is built."""
    runtime.rate_limiter.consume("too_many_exports", user_id, EXPORT_LIMIT)
    with runtime.create_session() as session:
        return load_words(session, user_id)


def create_download_headers(file_name: str) -> dict[str, str]:
    return {"Content-Disposition": f'attachment; filename="{file_name}"', "Cache-Control": "no-store"}


def stream_file(file: IO[bytes]) -> Iterator[bytes]:
    with file:
        file.seek(0)
        while chunk := file.read(CHUNK_BYTES):
            yield chunk


@router.get("/anki", response_class=AnkiResponse)
def export_anki_deck(user: DetachedUser, runtime: CurrentRuntime) -> AnkiResponse:
    """Return every word as an Anki note. Importing a later export updates the same notes."""

    def find_frame(context: WordContext) -> Path | None:
        return find_frame_path(runtime.settings, user.id, context.frame_url) if context.frame_url else None

    words = start_export(runtime, user.id)
    package = TemporaryFile()  # noqa: SIM115 (stream_file closes it)
    write_anki_package(package, words, find_frame, runtime.get_now())
    return AnkiResponse(stream_file(package), headers=create_download_headers("couplet-words.apkg"))


@router.get("/csv", response_class=CsvResponse)
def export_csv(user: DetachedUser, runtime: CurrentRuntime) -> CsvResponse:
    """Return one row for each saved sentence."""
    content = build_csv(start_export(runtime, user.id))
    return CsvResponse(content, headers=create_download_headers("couplet-words.csv"))

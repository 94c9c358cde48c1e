"""Streams the lines of a dictionary file or URL, gzipped or not."""

import gzip
import io
import zlib
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from functools import partial
from pathlib import Path
from typing import TYPE_CHECKING

import httpx

from couplet.errors import InvalidInputError

if TYPE_CHECKING:
    from _typeshed import WriteableBuffer

CHUNK_BYTES = 1 << 16
MAX_LINE_LENGTH = 20_000_000
DOWNLOAD_TIMEOUT_SECONDS = 60
GZIP_MAGIC_NUMBER = b"\x1f\x8b"

ProgressCallback = Callable[[int, int | None], None]
"""Receives the number of bytes read and, if it is known, the source's size."""


def read_lines(source: str, report_progress: ProgressCallback) -> Iterator[str]:
    """Yield the lines of the UTF-8 file at the path or URL `source`, or raise InvalidInputError."""
    try:
        with open_chunks(source) as (chunks, total_bytes):
            stream = io.BufferedReader(ChunkStream(chunks, lambda count: report_progress(count, total_bytes)))
            content = gzip.GzipFile(fileobj=stream) if stream.peek().startswith(GZIP_MAGIC_NUMBER) else stream
            with io.TextIOWrapper(content, encoding="utf-8-sig") as text:
                while line := text.readline(MAX_LINE_LENGTH):
                    yield line
    except UnicodeDecodeError as error:
        raise InvalidInputError("invalid_dictionary", f"{source} is not UTF-8 text") from error
    except httpx.HTTPStatusError as error:
        detail = f"{source} returned status {error.response.status_code}"
        raise InvalidInputError("invalid_dictionary", detail) from error
    except (OSError, EOFError, zlib.error, httpx.HTTPError, httpx.InvalidURL) as error:
        raise InvalidInputError("invalid_dictionary", f"Could not read {source}: {error}") from error


@contextmanager
def open_chunks(source: str) -> Iterator[tuple[Iterator[bytes], int | None]]:
    if source.startswith(("http://", "https://")):
        headers = {"Accept-Encoding": "identity"}
        with httpx.stream(
            "GET", source, headers=headers, follow_redirects=True, timeout=DOWNLOAD_TIMEOUT_SECONDS
        ) as response:
            response.raise_for_status()
            # The raw bytes agree with Content-Length, and `read_lines` detects gzip by itself.
            yield response.iter_raw(CHUNK_BYTES), int(response.headers.get("Content-Length", 0)) or None
    else:
        path = Path(source)
        with path.open("rb") as file:
            yield iter(partial(file.read, CHUNK_BYTES), b""), path.stat().st_size or None


class ChunkStream(io.RawIOBase):
    """Presents an iterator of chunks as a binary file."""

    def __init__(self, chunks: Iterator[bytes], report_byte_count: Callable[[int], None]) -> None:
        self.chunks = chunks
        self.report_byte_count = report_byte_count
        self.chunk = io.BytesIO()
        self.byte_count = 0

    def readable(self) -> bool:
        return True

    def readinto(self, buffer: "WriteableBuffer") -> int:
        if size := self.chunk.readinto(buffer):
            return size
        content = next(self.chunks, b"")
        self.byte_count += len(content)
        self.report_byte_count(self.byte_count)
        self.chunk = io.BytesIO(content)
        return self.chunk.readinto(buffer)

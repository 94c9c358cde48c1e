"""A loopback server with the transcription API, whose responses a test or benchmark computes."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from email import message_from_bytes, policy
from typing import cast

from dev.testing.http_server import Reply, Request, serve_http


@dataclass(frozen=True)
class Upload:
    path: str
    filename: str
    fields: dict[str, bytes]

    @property
    def start_ms(self) -> int:
        return int(self.filename.removesuffix(".wav").rpartition("-")[2])


Responder = Callable[[Upload], tuple[int, object]]


def parse_upload(request: Request) -> Upload:
    header = f"Content-Type: {request.headers['Content-Type']}\r\n\r\n".encode()
    parts = list(message_from_bytes(header + request.body, policy=policy.HTTP).iter_parts())
    fields = {
        str(part.get_param("name", header="content-disposition")): cast(bytes, part.get_payload(decode=True))
        for part in parts
    }
    return Upload(request.path, "".join(part.get_filename("") for part in parts), fields)


@contextmanager
def run_transcription_server(respond: Responder) -> Iterator[str]:
    """Yield the server's URL. `respond` returns a status and a JSON body."""

    def create_reply(request: Request) -> Reply:
        status, body = respond(parse_upload(request))
        return Reply(body, status)

    with serve_http(create_reply) as server:
        yield server.url

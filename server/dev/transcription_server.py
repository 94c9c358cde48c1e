"""A loopback server with the transcription API, whose responses a test or benchmark computes."""

import json
from collections.abc import Callable, Iterator
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from email import message_from_bytes, policy
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Thread
from typing import cast


@dataclass(frozen=True)
class Upload:
    path: str
    filename: str
    fields: dict[str, bytes]

    @property
    def start_ms(self) -> int:
        return int(self.filename.removesuffix(".wav").rpartition("-")[2])


Responder = Callable[[Upload], tuple[int, object]]


@contextmanager
def run_transcription_server(respond: Responder) -> Iterator[str]:
    """Yield the server's URL. `respond` returns a status and a JSON body."""

    class Handler(BaseHTTPRequestHandler):
        def do_POST(self) -> None:
            content = self.rfile.read(int(self.headers["Content-Length"]))
            header = f"Content-Type: {self.headers['Content-Type']}\r\n\r\n".encode()
            parts = list(message_from_bytes(header + content, policy=policy.HTTP).iter_parts())
            fields = {
                str(part.get_param("name", header="content-disposition")): cast(
                    bytes, part.get_payload(decode=True)
                )
                for part in parts
            }
            filename = "".join(part.get_filename("") for part in parts)
            status, body = respond(Upload(self.path, filename, fields))
            with suppress(ConnectionError):
                self.send_response(status)
                self.end_headers()
                self.wfile.write(json.dumps(body).encode())

        def log_message(self, *arguments: object, **options: object) -> None:
            """Keep requests out of the output."""

    with ThreadingHTTPServer(("127.0.0.1", 0), Handler) as server:
        Thread(target=server.serve_forever, args=(0.01,), daemon=True).start()
        try:
            yield f"http://127.0.0.1:{server.server_port}"
        finally:
            server.shutdown()

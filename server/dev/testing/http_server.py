"""A loopback HTTP server whose replies a test or benchmark computes."""

import json
from collections.abc import Callable, Iterator, Mapping
from contextlib import contextmanager, suppress
from dataclasses import dataclass, field
from email.message import Message
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from ssl import SSLContext, SSLError
from threading import Thread


@dataclass
class Request:
    path: str
    headers: Message
    body: bytes


@dataclass
class Reply:
    body: object
    """Bytes are sent as they are, and any other value as JSON."""
    status: int = 200
    headers: Mapping[str, str] = field(default_factory=dict)


@dataclass
class LoopbackServer:
    url: str
    port: int
    requests: list[Request]


@contextmanager
def serve_http(
    create_reply: Callable[[Request], Reply | None], tls_context: SSLContext | None = None
) -> Iterator[LoopbackServer]:
    """Answer each request with `create_reply(request)`; None closes the connection without a reply."""
    requests: list[Request] = []

    class Handler(BaseHTTPRequestHandler):
        def handle_request(self) -> None:
            content = self.rfile.read(int(self.headers["Content-Length"] or 0))
            request = Request(self.path, self.headers, content)
            requests.append(request)
            reply = create_reply(request)
            if reply is None:
                return
            body = reply.body if isinstance(reply.body, bytes) else json.dumps(reply.body).encode()
            self.send_response_only(reply.status)
            for name, value in {"Content-Length": str(len(body)), **reply.headers}.items():
                self.send_header(name, value)
            with suppress(ConnectionError, SSLError):
                self.end_headers()
                self.wfile.write(body)

        do_GET = do_POST = handle_request  # noqa: N815

    with ThreadingHTTPServer(("127.0.0.1", 0), Handler) as server:
        if tls_context:
            server.socket = tls_context.wrap_socket(server.socket, server_side=True)
        Thread(target=server.serve_forever, args=(0.01,), daemon=True).start()
        try:
            yield LoopbackServer(
                f"http{'s' if tls_context else ''}://127.0.0.1:{server.server_port}",
                server.server_port,
                requests,
            )
        finally:
            server.shutdown()

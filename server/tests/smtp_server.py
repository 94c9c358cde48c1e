from contextlib import contextmanager
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller

from dev.processes import find_free_port


class RecordingHandler:
    def __init__(self):
        self.messages = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@contextmanager
def run_smtp_server(**options):
    controller = Controller(
        RecordingHandler(), hostname="127.0.0.1", port=find_free_port(), ready_timeout=30, **options
    )
    controller.start()
    try:
        yield controller
    finally:
        controller.stop()

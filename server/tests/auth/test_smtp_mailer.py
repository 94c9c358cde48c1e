import asyncio
from email import message_from_bytes, policy

import pytest
from aiosmtpd.controller import Controller

from couplet.errors import CoupletError
from couplet.providers.mailer import SmtpMailer
from couplet.settings import Settings
from dev.processes import find_free_port


class RecordingHandler:
    def __init__(self):
        self.messages = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@pytest.fixture
def smtp_server():
    controller = Controller(RecordingHandler(), hostname="127.0.0.1", port=find_free_port())
    controller.start()
    yield controller
    controller.stop()


def send_message(**settings):
    mailer = SmtpMailer(Settings(_env_file=None, smtp_host="127.0.0.1", **settings))
    asyncio.run(mailer.send_message("ana@example.com", "確認コード：012345", "有効期限は10分です。"))


def test_message_arrives_with_its_text_intact(smtp_server):
    send_message(smtp_port=smtp_server.port)

    [message] = smtp_server.handler.messages
    assert (message["Subject"], message.get_content().strip()) == (
        "確認コード：012345",
        "有効期限は10分です。",
    )


def test_unreachable_server_is_reported_as_unavailable():
    with pytest.raises(CoupletError, match="unavailable"):
        send_message(smtp_port=find_free_port())


def test_credentials_are_not_sent_without_tls(smtp_server):
    with pytest.raises(CoupletError, match="unavailable"):
        send_message(smtp_port=smtp_server.port, smtp_username="ana", smtp_password="hunter2")

    assert smtp_server.handler.messages == []

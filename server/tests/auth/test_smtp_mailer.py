import asyncio

import pytest

from couplet.errors import CoupletError
from couplet.providers.mailer import SmtpMailer
from couplet.settings import Settings
from dev.processes import find_free_port
from tests.smtp_server import run_smtp_server


@pytest.fixture
def smtp_server():
    with run_smtp_server() as server:
        yield server


def send_message(recipient="ana@example.com", **settings):
    mailer = SmtpMailer(Settings(_env_file=None, smtp_host="127.0.0.1", **settings))
    asyncio.run(mailer.send_message(recipient, "確認コード：012345", "有効期限は10分です。"))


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


def test_address_that_the_server_cannot_encode_is_refused():
    with run_smtp_server(enable_SMTPUTF8=False) as server, pytest.raises(CoupletError) as error:
        send_message("añá@example.com", smtp_port=server.port)

    assert error.value.code == "email_refused"

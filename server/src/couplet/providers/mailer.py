"""Outgoing mail."""

import logging
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import Protocol

import aiosmtplib

from couplet.errors import InvalidInputError, ProviderUnavailableError
from couplet.settings import Settings

SMTP_TIMEOUT_SECONDS = 10
IMPLICIT_TLS_PORT = 465

logger = logging.getLogger(__name__)


class Mailer(Protocol):
    async def send_message(self, recipient: str, subject: str, body: str) -> None: ...


class SmtpMailer:
    def __init__(self, settings: Settings) -> None:
        self.settings = settings

    async def send_message(self, recipient: str, subject: str, body: str) -> None:
        settings = self.settings
        message = EmailMessage()
        message["From"] = settings.mail_sender
        message["To"] = recipient
        message["Subject"] = subject
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=parseaddr(settings.mail_sender)[1].rpartition("@")[2])
        message.set_content(body, cte="quoted-printable")
        use_tls = settings.smtp_port == IMPLICIT_TLS_PORT
        try:
            await aiosmtplib.send(
                message,
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                username=settings.smtp_username,
                password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
                use_tls=use_tls,
                # Credentials require STARTTLS; without them it is used when the server offers it.
                start_tls=True if settings.smtp_username and not use_tls else None,
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        except aiosmtplib.SMTPRecipientsRefused:
            raise InvalidInputError("email_refused", "The SMTP server refused the recipient") from None
        except (aiosmtplib.SMTPException, OSError) as error:
            if isinstance(error, aiosmtplib.SMTPNotSupported) and not recipient.isascii():
                raise InvalidInputError("email_refused", "The SMTP server needs an ASCII address") from None
            # The error's text can quote the recipient, so only its class is logged.
            logger.warning("SMTP delivery failed: %s", type(error).__name__)
            raise ProviderUnavailableError("mail_unavailable", "The SMTP server is unavailable") from None

"""A mailer that prints each message in place of sending it."""

from fastapi import APIRouter

from couplet.dependencies import CurrentRuntime
from couplet.errors import NotFoundError

CODE_LENGTH = 6

router = APIRouter()


class LogMailer:
    def __init__(self) -> None:
        self.last_codes: dict[str, str] = {}

    async def send_message(self, recipient: str, subject: str, body: str) -> None:
        self.last_codes[recipient] = subject[-CODE_LENGTH:]
        print(f"Mail to {recipient}: {subject}", flush=True)


@router.get("/dev/sign-in-code")
async def get_sign_in_code(email: str, runtime: CurrentRuntime) -> str:
    """Let an end-to-end test read the code that was mailed to `email`."""
    mailer = runtime.providers.mailer
    if not isinstance(mailer, LogMailer) or email not in mailer.last_codes:
        raise NotFoundError("no_mail", f"No code was sent to {email}")
    return mailer.last_codes[email]

"""Single-use sign-in codes, for learners and curators."""

import hmac
import secrets
from datetime import timedelta

from fastapi.concurrency import run_in_threadpool
from limits import RateLimitItemPerHour
from sqlalchemy.dialects.postgresql import insert

from couplet.auth.emails import compose_sign_in_email
from couplet.auth.models import SignInCode
from couplet.errors import CoupletError, RateLimitError
from couplet.linguistics.languages import NativeLanguage
from couplet.runtime import Runtime

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPTS = 5


async def send_code(runtime: Runtime, email: str, client_address: str, lang: NativeLanguage) -> None:
    code = await run_in_threadpool(issue_code, runtime, email, client_address)
    await runtime.providers.mailer.send_message(email, *compose_sign_in_email(code, lang))


def issue_code(runtime: Runtime, email: str, client_address: str) -> str:
    """Store a new code for `email` in place of any earlier one, and return it."""
    limit_address(runtime, client_address)
    runtime.rate_limiter.consume(
        "too_many_codes", email, RateLimitItemPerHour(runtime.settings.max_codes_per_email_per_hour)
    )
    code = f"{secrets.randbelow(1_000_000):06d}"
    values = {
        "code_hmac": compute_code_hmac(runtime, email, code),
        "attempts_left": MAX_ATTEMPTS,
        "expires_at": runtime.get_now() + CODE_LIFETIME,
    }
    with runtime.create_session.begin() as session:
        session.execute(
            insert(SignInCode)
            .values(email=email, **values)
            .on_conflict_do_update(index_elements=[SignInCode.email], set_=values)
        )
    return code


def redeem_code(runtime: Runtime, email: str, code: str, client_address: str) -> None:
    """Use up the code, or raise. It has its own transaction, so that a failed attempt is committed."""
    limit_address(runtime, client_address)
    runtime.rate_limiter.consume(
        "too_many_attempts", email, RateLimitItemPerHour(runtime.settings.max_attempts_per_email_per_hour)
    )
    with runtime.create_session.begin() as session:
        stored = session.get(SignInCode, email, with_for_update=True)
        if stored is None or stored.expires_at <= runtime.get_now():
            raise CoupletError("code_expired", "No unexpired code exists for the email")
        if stored.attempts_left > 0:
            if hmac.compare_digest(stored.code_hmac, compute_code_hmac(runtime, email, code)):
                session.delete(stored)
                return
            stored.attempts_left -= 1
    if stored.attempts_left == 0:
        raise RateLimitError("too_many_attempts", f"The code had {MAX_ATTEMPTS} failed attempts")
    raise CoupletError("wrong_code", "The code does not match", attempts_left=stored.attempts_left)


def limit_address(runtime: Runtime, client_address: str) -> None:
    limit = RateLimitItemPerHour(runtime.settings.max_sign_in_requests_per_address_per_hour)
    runtime.rate_limiter.consume("too_many_requests", client_address, limit)


def compute_code_hmac(runtime: Runtime, email: str, code: str) -> str:
    key = runtime.settings.secret_key.get_secret_value()
    return hmac.new(key.encode(), f"{email}:{code}".encode(), "sha256").hexdigest()

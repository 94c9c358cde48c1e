"""The base class of every expected failure."""

from datetime import datetime
from http import HTTPStatus


class CoupletError(Exception):
    """A failure that the API reports as `{code, detail}` and the CLI as one line.

    `code` is a stable identifier that the app translates. `detail` is technical English.
    """

    status = HTTPStatus.BAD_REQUEST

    def __init__(
        self,
        code: str,
        detail: str,
        *,
        limit: int | None = None,
        resets_at: datetime | None = None,
        attempts_left: int | None = None,
    ) -> None:
        super().__init__(detail)
        self.code = code
        self.detail = detail
        self.limit = limit
        self.resets_at = resets_at
        self.attempts_left = attempts_left


class InvalidInputError(CoupletError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY


class UnauthorizedError(CoupletError):
    status = HTTPStatus.UNAUTHORIZED


class PaymentRequiredError(CoupletError):
    status = HTTPStatus.PAYMENT_REQUIRED


class NotFoundError(CoupletError):
    status = HTTPStatus.NOT_FOUND


class ConflictError(CoupletError):
    status = HTTPStatus.CONFLICT


class RateLimitError(CoupletError):
    status = HTTPStatus.TOO_MANY_REQUESTS


class ProviderUnavailableError(CoupletError):
    """An outside system is down, blocked or throttled. The same request can succeed later."""

    status = HTTPStatus.SERVICE_UNAVAILABLE

"""Fixed-window usage limits."""

from datetime import UTC, datetime
from hashlib import sha256

from limits import RateLimitItem
from limits.storage import Storage
from limits.strategies import FixedWindowRateLimiter

from couplet.errors import RateLimitError


class RateLimiter:
    def __init__(self, storage: Storage) -> None:
        self.strategy = FixedWindowRateLimiter(storage)

    def consume(self, code: str, subject: object, limit: RateLimitItem, cost: int = 1) -> None:
        """Count `cost` against the limit named `code` for `subject`, or raise RateLimitError with `code`.

        `subject` is a user id, an email or an address; only its hash is stored.
        """
        key = sha256(str(subject).encode()).hexdigest()
        # `hit` also counts a refused cost, which would use up what remains for smaller ones.
        is_too_costly = cost > 1 and not self.strategy.test(limit, code, key, cost=cost)
        if is_too_costly or not self.strategy.hit(limit, code, key, cost=cost):
            reset_time = self.strategy.get_window_stats(limit, code, key).reset_time
            raise RateLimitError(
                code,
                f"The limit of {limit} is exceeded",
                limit=limit.amount,
                resets_at=datetime.fromtimestamp(reset_time, UTC),
            )

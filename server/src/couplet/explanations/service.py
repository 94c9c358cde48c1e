"""Answers a model request under a quota without occupying the threads or connections of other routes."""

import time
from collections.abc import Callable
from dataclasses import dataclass
from typing import Generic

from sqlalchemy.orm import Session

from couplet.explanations.cache import ModelRequest, find_cached_response, generate_cached_response
from couplet.providers.language_model import ResponseT
from couplet.quotas.schemas import Quota
from couplet.quotas.service import QuotaRule, charge_quota, check_quota
from couplet.runtime import Runtime
from couplet.threads import ThreadPool, run_transaction
from couplet.users.models import User

model_pool = ThreadPool(size=32)


@dataclass(frozen=True)
class ChargeableRequest(Generic[ResponseT]):
    model_request: ModelRequest[ResponseT]
    rule: QuotaRule
    subject: str
    has_content: Callable[[ResponseT], bool] = lambda response: True
    """A response without content is free."""


async def answer_request(
    runtime: Runtime, user: User, request: ChargeableRequest[ResponseT]
) -> tuple[ResponseT, Quota]:
    """Check the quota, take the response from the cache or the model, and only then charge for it."""
    deadline = time.monotonic() + runtime.settings.language_model_timeout_seconds

    def check_and_read_cache(session: Session) -> ResponseT | None:
        check_quota(session, user, request.rule, request.subject, runtime.get_now())
        return find_cached_response(session, request.model_request)

    response = await run_transaction(runtime, check_and_read_cache) or await model_pool.run(
        lambda: generate_cached_response(runtime, request.model_request, deadline)
    )
    apply_quota = charge_quota if request.has_content(response) else check_quota
    quota = await run_transaction(
        runtime, lambda session: apply_quota(session, user, request.rule, request.subject, runtime.get_now())
    )
    return response, quota

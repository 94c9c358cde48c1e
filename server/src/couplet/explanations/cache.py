"""The cache of model responses, which makes one call for any number of identical requests."""

import time
from collections.abc import Callable, Iterator
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from hashlib import sha256
from typing import Generic

import orjson
from redis import RedisError
from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from couplet.errors import ConflictError, ProviderUnavailableError
from couplet.explanations.models import ModelResponse
from couplet.providers.language_model import LanguageModelUnavailableError, Prompt, ResponseT
from couplet.runtime import Runtime

LOCK_POLL_SECONDS = 0.1
LOCK_MARGIN_SECONDS = 2

RESPONSE_QUERY = select(ModelResponse.content).where(ModelResponse.prompt_hash == bindparam("prompt_hash"))


@dataclass(frozen=True)
class ModelRequest(Generic[ResponseT]):
    prompt: Prompt
    response_type: type[ResponseT]
    clean_response: Callable[[ResponseT], ResponseT] = lambda response: response
    """Runs before a response is cached, and may raise InvalidModelResponseError."""

    @property
    def prompt_hash(self) -> str:
        """Covers the instructions as well as the data, so that a changed prompt is a new version."""
        return sha256(orjson.dumps(self.prompt)).hexdigest()


def find_cached_response(session: Session, request: ModelRequest[ResponseT]) -> ResponseT | None:
    content = session.connection().scalar(RESPONSE_QUERY, {"prompt_hash": request.prompt_hash})
    return None if content is None else request.response_type.model_validate_json(content)


def generate_cached_response(
    runtime: Runtime, request: ModelRequest[ResponseT], deadline: float
) -> ResponseT:
    """Call the model, or wait for an identical call, until the `time.monotonic` value `deadline`.

    No database connection is held while waiting.
    """
    model = runtime.providers.language_model
    if model is None:
        raise ConflictError("language_model_not_configured", "LANGUAGE_MODEL_URL is not set")
    with hold_prompt_lock(runtime, request.prompt_hash, deadline):
        with runtime.create_session() as session:
            if cached_response := find_cached_response(session, request):
                return cached_response
        timeout_seconds = get_remaining_seconds(deadline)
        response = request.clean_response(
            model.generate_response(request.prompt, request.response_type, timeout_seconds)
        )
        with runtime.create_session.begin() as session:
            row = {"prompt_hash": request.prompt_hash, "content": response.model_dump_json()}
            session.execute(insert(ModelResponse).values(row).on_conflict_do_nothing())
        return response


@contextmanager
def hold_prompt_lock(runtime: Runtime, prompt_hash: str, deadline: float) -> Iterator[None]:
    """Hold a lock across all API processes. It expires by itself if its holder is killed."""
    remaining_seconds = get_remaining_seconds(deadline)
    lock = runtime.redis.lock(
        f"{runtime.settings.redis_key_prefix}:prompts:{prompt_hash}",
        timeout=remaining_seconds + LOCK_MARGIN_SECONDS,
        sleep=LOCK_POLL_SECONDS,
        blocking_timeout=remaining_seconds,
    )
    try:
        is_acquired = lock.acquire()
    except RedisError as error:
        raise ProviderUnavailableError("service_unavailable", "Redis did not respond") from error
    if not is_acquired:
        raise LanguageModelUnavailableError("An identical request did not finish in time")
    try:
        yield
    finally:
        with suppress(RedisError):
            lock.release()


def get_remaining_seconds(deadline: float) -> float:
    remaining_seconds = deadline - time.monotonic()
    if remaining_seconds <= 0:
        raise LanguageModelUnavailableError("The request timed out in the queue for the language model")
    return remaining_seconds

"""A language model that answers a prompt with JSON of a given shape."""

from collections.abc import Mapping
from dataclasses import dataclass
from typing import Protocol, TypeVar

from pydantic import BaseModel

from couplet.errors import ProviderUnavailableError

ResponseT = TypeVar("ResponseT", bound=BaseModel)


@dataclass(frozen=True)
class Prompt:
    name: str
    """Identifies the kind of request, in letters, digits and underscores."""
    instructions: str
    """The system message. It describes the response's fields and never contains subtitle text."""
    data: Mapping[str, object]
    """The user message, sent as JSON so that subtitle text cannot pass for an instruction."""
    max_tokens: int


class LanguageModelUnavailableError(ProviderUnavailableError):
    """The server is unreachable, overloaded, misconfigured or slower than the timeout."""

    def __init__(self, detail: str) -> None:
        super().__init__("language_model_unavailable", detail)


class InvalidModelResponseError(ProviderUnavailableError):
    """The server is up, but the prompt was too long or the response was cut off or malformed."""

    def __init__(self, detail: str) -> None:
        super().__init__("invalid_model_response", detail)


class LanguageModel(Protocol):
    def generate_response(
        self, prompt: Prompt, response_type: type[ResponseT], timeout_seconds: float
    ) -> ResponseT:
        """Block until the model returns a valid `response_type`, for at most `timeout_seconds`.

        Raise LanguageModelUnavailableError or InvalidModelResponseError otherwise.
        """

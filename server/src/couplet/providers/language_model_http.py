"""The client of a self-hosted OpenAI-compatible server, such as llama.cpp, Ollama or vLLM."""

import time
from http import HTTPStatus

import httpx
import orjson
from pydantic import BaseModel, Field, ValidationError

from couplet.providers.language_model import (
    InvalidModelResponseError,
    LanguageModelUnavailableError,
    Prompt,
    ResponseT,
)
from couplet.providers.openai_api import create_api_client
from couplet.settings import Settings

MAX_ATTEMPTS = 2
RETRY_DELAY_SECONDS = 0.25
# Above zero, so that the retry of a malformed response can differ from it.
TEMPERATURE = 0.2


class Message(BaseModel):
    content: str | None = None


class Choice(BaseModel):
    message: Message
    finish_reason: str | None = None


class Completion(BaseModel):
    choices: list[Choice] = Field(min_length=1)


class OverloadedError(LanguageModelUnavailableError):
    """A dropped connection or a status of 429 or 5xx, which a retry can overcome."""


class MalformedContentError(InvalidModelResponseError):
    """Content that violates the schema, which a retry can overcome."""


class HttpLanguageModel:
    def __init__(self, settings: Settings) -> None:
        self.model_name = settings.language_model_name
        self.client = create_api_client(settings.language_model_url, settings.language_model_api_key)

    def generate_response(
        self, prompt: Prompt, response_type: type[ResponseT], timeout_seconds: float
    ) -> ResponseT:
        deadline = time.monotonic() + timeout_seconds
        for _ in range(MAX_ATTEMPTS - 1):
            try:
                return self.request_response(prompt, response_type, deadline)
            except (OverloadedError, MalformedContentError):
                if deadline - time.monotonic() <= RETRY_DELAY_SECONDS:
                    raise
                time.sleep(RETRY_DELAY_SECONDS)
        return self.request_response(prompt, response_type, deadline)

    def request_response(self, prompt: Prompt, response_type: type[ResponseT], deadline: float) -> ResponseT:
        body = {
            "model": self.model_name,
            "messages": [
                {"role": "system", "content": prompt.instructions},
                {"role": "user", "content": orjson.dumps(prompt.data).decode()},
            ],
            "max_tokens": prompt.max_tokens,
            "temperature": TEMPERATURE,
            "response_format": {
                "type": "json_schema",
                "json_schema": {
                    "name": prompt.name,
                    "strict": True,
                    "schema": response_type.model_json_schema(),
                },
            },
        }
        try:
            response = self.client.post(
                "/v1/chat/completions", json=body, timeout=max(deadline - time.monotonic(), 0.001)
            )
        except httpx.TimeoutException as error:
            raise LanguageModelUnavailableError("The language model did not respond in time") from error
        except httpx.RequestError as error:
            raise OverloadedError(f"The request to LANGUAGE_MODEL_URL failed: {error}") from error
        check_status(response)
        return parse_completion(response, response_type)


def check_status(response: httpx.Response) -> None:
    if response.is_success:
        return
    detail = f"The language model server returned status {response.status_code}"
    if response.is_server_error or response.status_code == HTTPStatus.TOO_MANY_REQUESTS:
        raise OverloadedError(detail)
    # llama.cpp reports `exceed_context_size_error`, and vLLM the "maximum context length".
    if response.status_code == HTTPStatus.BAD_REQUEST and "context" in response.text:
        raise InvalidModelResponseError("The prompt exceeds the language model's context size")
    raise LanguageModelUnavailableError(
        f"{detail}; check LANGUAGE_MODEL_URL, LANGUAGE_MODEL_NAME and LANGUAGE_MODEL_API_KEY"
    )


def parse_completion(response: httpx.Response, response_type: type[ResponseT]) -> ResponseT:
    try:
        choice = Completion.model_validate_json(response.content).choices[0]
    except ValidationError as error:
        raise LanguageModelUnavailableError("The response body is not a chat completion") from error
    if choice.finish_reason == "length":
        raise InvalidModelResponseError("The language model's output was cut off at max_tokens")
    try:
        return response_type.model_validate_json(choice.message.content or "")
    except ValidationError as error:
        raise MalformedContentError("The language model's output does not match the schema") from error

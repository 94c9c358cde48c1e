import json
from threading import Event

import pytest
from pydantic import SecretStr

from couplet.lookups.prompts import MeaningResponse
from couplet.providers.language_model import InvalidModelResponseError, LanguageModelUnavailableError, Prompt
from couplet.providers.language_model_http import HttpLanguageModel
from couplet.settings import Settings
from dev.testing.http_server import Reply, serve_http

PROMPT = Prompt("meaning", "Explain the word.", {"sentence": 'Dijo "casa".'}, max_tokens=50)
CONTENT = '{"meaning": "house", "note": ""}'
TIMEOUT_SECONDS = 60


def build_completion(content=CONTENT, finish_reason="stop"):
    return Reply({"choices": [{"message": {"content": content}, "finish_reason": finish_reason}]})


def request_meaning(url, timeout_seconds=TIMEOUT_SECONDS):
    settings = Settings(
        language_model_url=url, language_model_name="tutor", language_model_api_key=SecretStr("key")
    )
    return HttpLanguageModel(settings).generate_response(PROMPT, MeaningResponse, timeout_seconds).meaning


@pytest.mark.parametrize("suffix", ["", "/", "/v1", "/v1/"])
def test_the_url_may_end_in_the_api_version(suffix):
    with serve_http(lambda request: build_completion()) as server:
        assert request_meaning(server.url + suffix) == "house"
    assert server.requests[0].path == "/v1/chat/completions"


def test_the_request_has_a_nested_schema_a_token_limit_and_the_text_as_json():
    with serve_http(lambda request: build_completion()) as server:
        request_meaning(server.url)
    body = json.loads(server.requests[0].body)
    assert server.requests[0].headers["Authorization"] == "Bearer key"
    assert (body["model"], body["max_tokens"]) == ("tutor", 50)
    assert body["response_format"] == {
        "type": "json_schema",
        "json_schema": {"name": "meaning", "strict": True, "schema": MeaningResponse.model_json_schema()},
    }
    assert body["messages"][0] == {"role": "system", "content": PROMPT.instructions}
    assert json.loads(body["messages"][1]["content"]) == PROMPT.data


@pytest.mark.parametrize(
    "first_reply",
    [
        pytest.param(build_completion("It means house."), id="schema-ignored"),
        pytest.param(build_completion('{"meaning": " ", "note": ""}'), id="blank-meaning"),
        pytest.param(Reply({"error": "server busy"}, 503), id="queue-full"),
        pytest.param(None, id="connection-dropped"),
    ],
)
def test_a_transient_failure_is_retried(first_reply):
    replies = iter([first_reply, build_completion()])
    with serve_http(lambda request: next(replies)) as server:
        assert request_meaning(server.url) == "house"


@pytest.mark.parametrize(
    ("reply", "expected_error", "expected_request_count"),
    [
        pytest.param(
            build_completion('{"answer": "house"}'), InvalidModelResponseError, 2, id="schema-ignored"
        ),
        pytest.param(build_completion(None), InvalidModelResponseError, 2, id="no-content"),
        pytest.param(build_completion(finish_reason="length"), InvalidModelResponseError, 1, id="cut-off"),
        pytest.param(
            Reply({"error": {"type": "exceed_context_size_error"}}, 400),
            InvalidModelResponseError,
            1,
            id="prompt-too-long",
        ),
        pytest.param(
            Reply({"error": "model not found"}, 404), LanguageModelUnavailableError, 1, id="unknown-model"
        ),
        pytest.param(Reply({"error": "server busy"}, 503), LanguageModelUnavailableError, 2, id="queue-full"),
        pytest.param(
            Reply({"error": "failed"}), LanguageModelUnavailableError, 1, id="error-with-status-200"
        ),
    ],
)
def test_a_lasting_failure_is_classified_after_a_bounded_retry(reply, expected_error, expected_request_count):
    with serve_http(lambda request: reply) as server, pytest.raises(expected_error):
        request_meaning(server.url)
    assert len(server.requests) == expected_request_count


def test_a_stalled_server_times_out():
    is_released = Event()

    def stall(request):
        is_released.wait()

    with serve_http(stall) as server:
        with pytest.raises(LanguageModelUnavailableError, match="did not respond in time"):
            request_meaning(server.url, timeout_seconds=0.1)
        is_released.set()

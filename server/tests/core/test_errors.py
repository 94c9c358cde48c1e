from unittest.mock import Mock

import pytest
from fastapi.testclient import TestClient
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from couplet.main import MAX_BODY_BYTES, create_app
from couplet.runtime import create_runtime
from couplet.users.tasks import delete_user_files
from dev.processes import find_free_port


def test_unknown_route_uses_the_error_shape(anonymous_client):
    assert anonymous_client.get("/missing").json() == {"code": "not_found", "detail": "Not Found"}


def test_validation_error_names_the_field(anonymous_client):
    response = anonymous_client.post("/auth/code/request", json={"email": "ana@example.com"})

    assert response.json() == {"code": "invalid_request", "detail": "body.interfaceLang: Field required"}


def test_body_past_the_size_limit_is_refused(client):
    assert client.post("/billing/receipts", content=b" " * (MAX_BODY_BYTES + 1)).status_code == 413


def test_health_reports_an_unreachable_database(runtime):
    runtime.settings.database_url = f"postgresql://127.0.0.1:{find_free_port()}/couplet"
    client = TestClient(create_app(create_runtime(runtime.settings, runtime.providers)))

    assert client.get("/health").json()["code"] == "service_unavailable"


def test_unreachable_broker_does_not_fail_the_caller(runtime, caplog):
    runtime.settings.redis_url = f"redis://127.0.0.1:{find_free_port()}"

    create_runtime(runtime.settings, runtime.providers).task_queue.enqueue(delete_user_files, "id")

    assert "Redis did not accept task" in caplog.text


@pytest.mark.parametrize(
    ("error", "expected_code"),
    [(KeyError(), "internal_server_error"), (PoolTimeoutError(), "service_unavailable")],
)
def test_server_failure_uses_the_error_shape(runtime, error, expected_code):
    runtime.create_session = Mock(side_effect=error)
    client = TestClient(create_app(runtime), raise_server_exceptions=False)

    assert client.get("/health").json()["code"] == expected_code

"""Sends generated valid and invalid requests to every operation in openapi.json."""

import pytest
import schemathesis
from hypothesis import HealthCheck, settings

from couplet.main import create_app
from dev.processes import SERVER_DIRECTORY
from dev.testing.accounts import create_learner

schema = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.json")
schema.config.phases.coverage.enabled = False


@pytest.fixture
def app(runtime):
    return create_app(runtime)


@schema.parametrize()
@settings(max_examples=20, derandomize=True, deadline=None, suppress_health_check=list(HealthCheck))
def test_no_request_causes_a_server_error(case, app, runtime):
    # A new learner for each request, since some operations end the session or delete the account.
    learner = create_learner(runtime, is_premium=True)

    response = case.call(app=app, headers=learner.headers)

    assert response.status_code < 500, response.text

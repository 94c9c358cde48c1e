import secrets

import pytest
from pydantic import ValidationError

from couplet.main import create_production_app
from couplet.settings import ProductionSettings
from dev.wiring import DevSettings


@pytest.mark.parametrize(
    "secret_key",
    [
        "",
        "short",
        "a" * 64,
        "change-me-to-a-long-random-string-0123456789",
        DevSettings.model_fields["secret_key"].default.get_secret_value(),
    ],
)
def test_production_app_refuses_a_placeholder_key(monkeypatch, tmp_path, secret_key):
    monkeypatch.chdir(tmp_path)
    monkeypatch.setenv("SECRET_KEY", secret_key)

    with pytest.raises(ValidationError, match="SECRET_KEY must be a random string"):
        create_production_app()


def test_production_settings_accept_a_random_key():
    secret_key = secrets.token_hex(32)

    assert ProductionSettings(secret_key=secret_key).secret_key.get_secret_value() == secret_key

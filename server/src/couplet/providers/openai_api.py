"""What the clients of the two OpenAI-compatible model servers share."""

import httpx
from pydantic import SecretStr


def create_api_client(base_url: str | None, api_key: SecretStr | None) -> httpx.Client:
    """Return a client for paths that start with `/v1`, whether or not `base_url` ends with it."""
    return httpx.Client(
        base_url=str(base_url).rstrip("/").removesuffix("/v1"),
        headers={"Authorization": f"Bearer {api_key.get_secret_value()}"} if api_key else None,
    )

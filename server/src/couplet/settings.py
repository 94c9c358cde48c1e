"""Configuration, read from environment variables and a `.env` file in the working directory."""

from pathlib import Path

from pydantic import PositiveFloat, PositiveInt, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_KEY_LENGTH = 32
MIN_SECRET_KEY_DISTINCT_CHARACTERS = 10
PLACEHOLDER_MARKERS = ("change", "example", "placeholder", "secret", "password")


class Settings(BaseSettings):
    model_config = SettingsConfigDict(
        env_file=".env", env_ignore_empty=True, extra="ignore", hide_input_in_errors=True
    )

    database_url: str = "postgresql://localhost/couplet"
    redis_url: str = "redis://localhost:6379/0"
    redis_key_prefix: str = "couplet"
    secret_key: SecretStr = SecretStr("")
    media_directory: Path = Path("var/media")
    curator_emails: str = ""

    smtp_host: str = "localhost"
    smtp_port: int = 587
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_sender: str = "Couplet <couplet@localhost>"

    language_model_url: str | None = None
    language_model_name: str = "default"
    language_model_api_key: SecretStr | None = None
    language_model_timeout_seconds: PositiveFloat = 15
    speech_recognition_url: str | None = None
    speech_recognition_model: str = "whisper-1"
    speech_recognition_api_key: SecretStr | None = None
    speech_recognition_timeout_seconds: PositiveFloat = 600

    job_lease_seconds: PositiveFloat = 60
    catalog_videos_per_minute: PositiveInt = 20

    max_requests_per_minute: PositiveInt = 1200
    max_codes_per_email_per_hour: PositiveInt = 5
    max_attempts_per_email_per_hour: PositiveInt = 15
    max_sign_in_requests_per_address_per_hour: PositiveInt = 120
    max_active_ai_jobs: PositiveInt = 2
    max_ai_subtitle_minutes_per_day: PositiveInt = 600
    max_new_videos_per_day: PositiveInt = 100
    max_reports_per_day: PositiveInt = 20
    max_frame_captures_per_day: PositiveInt = 300
    max_upload_bytes_per_user: PositiveInt = 200_000_000


class ProductionSettings(Settings):
    """The settings of a process that signs tokens, which must not start with a guessable key."""

    @field_validator("secret_key")
    @classmethod
    def reject_placeholder_key(cls, secret_key: SecretStr) -> SecretStr:
        value = secret_key.get_secret_value()
        if (
            len(value) < MIN_SECRET_KEY_LENGTH
            or len(set(value)) < MIN_SECRET_KEY_DISTINCT_CHARACTERS
            or any(marker in value.lower() for marker in PLACEHOLDER_MARKERS)
        ):
            raise ValueError(
                f"SECRET_KEY must be a random string of at least {MIN_SECRET_KEY_LENGTH} characters; "
                "generate one with `openssl rand -hex 32`"
            )
        return secret_key

import sys
from pathlib import Path
from typing import Annotated, Literal, TypeVar

from pydantic import (
    AnyUrl,
    Field,
    FilePath,
    HttpUrl,
    PostgresDsn,
    RedisDsn,
    SecretStr,
    UrlConstraints,
    ValidationError,
    field_validator,
)
from pydantic_settings import BaseSettings, SettingsConfigDict

LOOPBACK_HOSTS = {"localhost", "127.0.0.1", "[::1]"}

SmtpUrl = Annotated[AnyUrl, UrlConstraints(allowed_schemes=["smtp", "smtps"], host_required=True)]


class DatabaseSettings(BaseSettings):
    """The settings that migrations need."""

    model_config = SettingsConfigDict(
        env_ignore_empty=True, extra="ignore", hide_input_in_errors=True
    )

    database_url: PostgresDsn


class Settings(DatabaseSettings):
    """The server's settings, read from environment variables of the same names."""

    jwt_secret: SecretStr = Field(min_length=32)
    public_url: HttpUrl
    smtp_url: SmtpUrl
    mail_from: str
    media_directory: Path
    database_pool_size: int = Field(default=20, ge=5)
    host: str = "127.0.0.1"
    port: int = 8000
    # The addresses or networks, separated by commas, whose X-Forwarded-For header is believed.
    trusted_proxies: str = "127.0.0.1,::1"
    metrics_host: str = "127.0.0.1"
    metrics_port: int | None = None
    redis_url: RedisDsn | None = None
    push_relay_url: HttpUrl | None = None
    rate_limits_enabled: bool = True
    scheduler_enabled: bool = True
    # How often the sessions of open sockets are checked against the database.
    session_check_seconds: float = Field(default=30, gt=0, le=60)
    bcrypt_rounds: int = Field(default=12, ge=4, le=31)
    store_application_id: str = "app.kinloop.mobile"
    app_store_root_certificate_file: FilePath | None = None
    app_store_environment: Literal["Production", "Sandbox"] = "Production"
    google_play_service_account_file: FilePath | None = None
    google_play_api_url: HttpUrl = HttpUrl("https://androidpublisher.googleapis.com")

    @field_validator("public_url")
    @classmethod
    def validate_public_url(cls, url: HttpUrl) -> HttpUrl:
        if url.scheme != "https" and url.host not in LOOPBACK_HOSTS:
            raise ValueError(f"PUBLIC_URL must use https unless its host is loopback, got {url}")
        return url

    def build_public_url(self, path: str) -> str:
        """Return the absolute URL of `path`, which starts with a slash."""
        return str(self.public_url).rstrip("/") + path

    def get_allowed_origins(self) -> list[str]:
        """Return the accepted Origin values. React Native derives one from the socket URL."""
        return ["/".join(str(self.public_url).split("/")[:3])]


SettingsType = TypeVar("SettingsType", bound=BaseSettings)


def load_settings(settings_class: type[SettingsType]) -> SettingsType:
    """Read the environment, or exit with one line that names each invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        problems = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        sys.exit("Invalid settings. " + "; ".join(problems))

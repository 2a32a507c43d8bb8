from pathlib import Path

from pydantic import AnyUrl, HttpUrl, PostgresDsn, SecretStr, field_validator
from pydantic_settings import SettingsConfigDict

from kinloop.config import Settings, SmtpUrl

SERVER_DIRECTORY = Path(__file__).resolve().parents[1]
REPOSITORY_DIRECTORY = SERVER_DIRECTORY.parent


class DevSettings(Settings):
    """Settings that work unconfigured on a developer's machine, over plain HTTP."""

    model_config = SettingsConfigDict(env_file=REPOSITORY_DIRECTORY / ".env")

    database_url: PostgresDsn = PostgresDsn("postgresql://localhost/kinloop")
    database_pool_size: int = 10
    jwt_secret: SecretStr = SecretStr("development-only-secret-of-32-bytes")
    smtp_url: SmtpUrl = AnyUrl("smtp://localhost")
    mail_from: str = "Kinloop <hello@kinloop.example>"
    media_directory: Path = SERVER_DIRECTORY / ".data" / "media"
    public_url: HttpUrl = HttpUrl("http://localhost:8000")

    @field_validator("public_url")
    @classmethod
    def validate_public_url(cls, url: HttpUrl) -> HttpUrl:
        return url

    def get_allowed_origins(self) -> list[str]:
        return ["*"]

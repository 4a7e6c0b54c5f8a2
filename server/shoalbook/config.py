"""Settings, read from the environment. docs/deployment.md describes each variable."""

from pathlib import Path
from typing import Annotated, Self, cast

from flask import current_app
from limits import parse_many
from pydantic import (
    AfterValidator,
    AnyHttpUrl,
    Field,
    PostgresDsn,
    RedisDsn,
    SecretStr,
    ValidationError,
    field_validator,
    model_validator,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict
from sqlalchemy import URL, make_url

DEPENDENCY_TIMEOUT_SECONDS = 3
MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 10


def validate_rate_limit(value: str) -> str:
    parse_many(value)
    return value


RateLimit = Annotated[str, AfterValidator(validate_rate_limit)]


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, frozen=True)

    database_url: PostgresDsn
    redis_url: RedisDsn
    redis_key_prefix: str = Field("shoalbook", pattern=r"^[\w-]+$")
    jwt_secret_key: SecretStr
    media_directory: Path
    public_url: AnyHttpUrl
    allowed_origins: Annotated[list[str], NoDecode] = []
    trusted_proxy_count: int = Field(0, ge=0)

    mail_server: str
    mail_port: int = Field(587, ge=1, le=65535)
    mail_use_tls: bool = True
    mail_username: str | None = None
    mail_password: SecretStr | None = None
    mail_default_sender: str

    rate_limit_open_routes: RateLimit = "300/minute"
    rate_limit_code_per_email: RateLimit = "5/15 minutes;20/day"
    rate_limit_code_per_address: RateLimit = "30/hour"
    rate_limit_code_burst_per_address: RateLimit = "30/minute"
    rate_limit_verify_per_address: RateLimit = "100/hour"
    rate_limit_uploads_per_account: RateLimit = "120/minute"
    max_listings_per_account: int = Field(2000, ge=1)
    max_photos_per_account: int = Field(2000, ge=1)
    max_live_connections: int = Field(16, ge=0)

    assistant_base_url: AnyHttpUrl | None = None
    assistant_model: str | None = None
    assistant_api_key: SecretStr | None = None

    @field_validator("jwt_secret_key")
    @classmethod
    def validate_secret_strength(cls, secret: SecretStr) -> SecretStr:
        value = secret.get_secret_value()
        if len(value) < MIN_SECRET_LENGTH or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTERS:
            raise ValueError(f"must be at least {MIN_SECRET_LENGTH} random characters")
        return secret

    @field_validator("media_directory")
    @classmethod
    def resolve_directory(cls, directory: Path) -> Path:
        return directory.resolve()

    @field_validator("allowed_origins", mode="before")
    @classmethod
    def split_origins(cls, origins: str | list[str]) -> list[str]:
        return origins.replace(",", " ").split() if isinstance(origins, str) else origins

    @model_validator(mode="after")
    def validate_assistant(self) -> Self:
        if (self.assistant_base_url is None) != (self.assistant_model is None):
            raise ValueError("ASSISTANT_BASE_URL and ASSISTANT_MODEL must be set together")
        return self

    @property
    def sqlalchemy_url(self) -> URL:
        return make_url(str(self.database_url)).set(drivername="postgresql+psycopg")


def load_settings() -> Settings:
    """Read the environment, or exit with one line per invalid variable and none of the values."""
    try:
        return Settings()
    except ValidationError as error:
        lines = [
            f"{str(problem['loc'][0]).upper()}: {problem['msg']}"
            if problem["loc"]
            else problem["msg"]
            for problem in error.errors()
        ]
        raise SystemExit("\n".join(["Invalid configuration:", *lines])) from None


def get_settings() -> Settings:
    """Return the settings of the current application."""
    return cast(Settings, current_app.extensions["settings"])

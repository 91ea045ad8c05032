"""Settings read from the environment. No secret or service address has a default."""

from pathlib import Path
from typing import Annotated, Literal, TypeVar

from pydantic import AfterValidator, EmailStr, Field, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict

from councilbook.transcription import DEFAULT_MODEL_DIRECTORY, ModelName

APP_URL_PREFIX = "councilbook://"


class DatabaseSettings(BaseSettings):
    """The subset that `councilbook migrate` needs."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str
    database_pool_size: int = Field(default=10, ge=1)


class Settings(DatabaseSettings):
    redis_url: str
    redis_key_prefix: str = "councilbook"
    public_url: Annotated[str, AfterValidator(lambda url: url.rstrip("/"))]
    token_secret: SecretStr = Field(min_length=32)
    speech_model: ModelName = "medium"
    model_directory: Path = DEFAULT_MODEL_DIRECTORY
    job_lease_sec: int = Field(default=120, ge=1)
    job_sweep_interval_sec: float = Field(default=10, gt=0)


class ProductionSettings(Settings):
    """Adds the addresses and credentials of the object store and the mail server."""

    s3_endpoint_url: str
    s3_public_endpoint_url: str | None = None
    s3_region: str
    s3_bucket: str
    s3_access_key_id: str
    s3_secret_access_key: SecretStr
    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    mail_from: EmailStr


SettingsT = TypeVar("SettingsT", bound=DatabaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Reads `settings_class` from the environment, or exits naming each missing or invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        problems = [f"  {str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SystemExit("Invalid environment variables:\n" + "\n".join(problems)) from None

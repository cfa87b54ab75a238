from functools import cache

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """The subset of the settings that migrations need."""

    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://")


class Settings(DatabaseSettings):
    """Settings of the API and the worker, read from environment variables."""

    redis_url: str = Field(pattern=r"^rediss?://")
    jwt_secret: SecretStr = Field(min_length=32)
    bcrypt_rounds: int = Field(default=12, ge=4, le=16)
    task_queue: str = "kilotill"


@cache
def get_settings() -> Settings:
    return Settings()

"""Server settings, read from environment variables of the same name in upper case."""

from pathlib import Path
from typing import Annotated, Literal

from pydantic import Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)
    vpic_url: str = "https://vpic.nhtsa.dot.gov/api"
    nhtsa_url: str = "https://api.nhtsa.gov"
    nhtsa_files_url: str = "https://static.nhtsa.gov"
    epa_url: str = "https://www.fueleconomy.gov/ws/rest"
    photo_directory: Path = Path("var/photos")
    inventory_token: SecretStr | None = None
    # Refreshing a full Garage takes 100 vehicles times 6 requests.
    rate_limit_per_minute: int = Field(default=1200, ge=0)
    cors_origins: Annotated[list[str], NoDecode] = []
    log_level: Literal["info", "warning", "error"] = "info"
    section_timeout_seconds: float = Field(default=10, gt=0)
    # Longer than a section's timeout, so that a slow fetch still fills the cache for the retry.
    fetch_timeout_seconds: float = Field(default=30, gt=0)
    max_cache_entries: int = Field(default=200_000, ge=1)

    @field_validator("cors_origins", mode="before")
    @classmethod
    def split_origins(cls, value: str | list[str]) -> list[str]:
        return value.replace(",", " ").split() if isinstance(value, str) else value

from typing import Literal

from pydantic import Field

from lotlantern.api_model import ApiModel


class HealthResponse(ApiModel):
    """An unreachable database gives a 503 instead."""

    status: Literal["ok", "degraded"] = Field(
        description="Degraded if the recall name index is missing or over 3 days old."
    )
    database: Literal["ok"]
    recall_index_age_seconds: int | None = Field(description="Null until the first build.")

"""Base classes of every request and response body."""

from datetime import datetime

from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel


class ApiModel(BaseModel):
    """A model with snake_case attributes and camelCase JSON keys."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        frozen=True,
    )


class SectionResponse(ApiModel):
    """The fields that every report section returns."""

    fetched_at: datetime = Field(description="Time of the oldest upstream fetch in this response.")
    is_model_matched: bool = Field(
        description="False if the source does not know the model. The result is then not a zero."
    )
    searched_names: list[str] = Field(description="The source's model names that were queried.")

from pydantic import Field

from lotlantern.api_model import ApiModel, SectionResponse


class CrashRating(ApiModel):
    """Stars from 1 to 5, or null if not rated. Before 2011 only seats and rollover have stars."""

    variant_id: int
    label: str = Field(description='Display text, such as "Crew cab 4WD".')
    overall: int | None
    frontal: int | None
    side: int | None
    rollover: int | None
    frontal_driver: int | None
    frontal_passenger: int | None
    side_driver: int | None
    side_passenger: int | None = Field(description="The rear seat.")


class RatingsResponse(SectionResponse):
    variants: list[CrashRating] = Field(description="Best match first.")
    uses_pre_2011_scale: bool = Field(
        alias="usesPre2011Scale", description="The stars are not comparable with later years'."
    )

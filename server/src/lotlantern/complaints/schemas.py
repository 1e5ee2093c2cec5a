from datetime import date
from typing import Annotated, Literal

from pydantic import Field

from lotlantern.api_model import ApiModel, SectionResponse
from lotlantern.components import Component
from lotlantern.vehicle import FreeText, Vehicle

Severity = Literal["crash", "fire", "injury", "death"]


class ComplaintsParameters(Vehicle):
    page: Annotated[int, Field(ge=1, le=1000)] = 1
    component: Component | None = None
    severity: Severity | None = None
    search: FreeText | None = None


class Complaint(ApiModel):
    id: str
    component: Component = Field(description="The first of `components`.")
    components: list[Component]
    summary: str
    incident_date: date | None
    filed_date: date | None
    crash: bool
    fire: bool
    injuries: int
    death_count: int


class ComponentCount(ApiModel):
    component: Component
    count: int


class SeverityCounts(ApiModel):
    """Numbers of complaints, not of people."""

    crash: int
    fire: int
    injury: int
    death: int


class ComplaintsResponse(SectionResponse):
    total_count: int = Field(description="All complaints of the model year, whatever the filters.")
    filtered_count: int
    component_counts: list[ComponentCount] = Field(description="Unfiltered, largest first.")
    severity_counts: SeverityCounts
    may_be_incomplete: bool = Field(description="Under a fifth of both adjacent model years.")
    page: int
    has_next_page: bool
    complaints: list[Complaint] = Field(description="25 a page, most recently filed first.")

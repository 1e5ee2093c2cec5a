from typing import Literal

from pydantic import Field

from lotlantern.api_model import ApiModel, SectionResponse
from lotlantern.components import Component

CountStatus = Literal["ok", "no_data", "unmatched", "failed"]


class YearStat(ApiModel):
    """A count is 0 for `no_data`, and null for `unmatched` and `failed`."""

    year: int
    complaint_count: int | None
    complaint_status: CountStatus
    recall_count: int | None
    recall_status: CountStatus
    early_complaint_count: int | None = Field(description="Filed by the end of `year` + 2.")
    is_early_window_open: bool
    top_component: Component | None
    may_be_incomplete: bool = Field(description="Under a fifth of both adjacent model years.")


class YearsResponse(SectionResponse):
    years: list[YearStat] = Field(description="Oldest first.")

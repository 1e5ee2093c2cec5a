from datetime import date

from pydantic import Field

from lotlantern.api_model import ApiModel, SectionResponse
from lotlantern.components import Component


class Recall(ApiModel):
    campaign_id: str
    component: str = Field(description='Display text, such as "Electrical system: wiring".')
    component_category: Component
    summary: str
    consequence: str
    remedy: str
    report_date: date | None
    is_do_not_drive: bool
    is_park_outside: bool
    is_aftermarket: bool = Field(description="The campaign recalls a part, not the vehicle.")
    variant_names: list[str] = Field(
        description="The hybrid or body variants that list it. Empty if the model itself does."
    )


class RecallsResponse(SectionResponse):
    recalls: list[Recall] = Field(description="Do-not-drive, then park-outside, then newest first.")

"""Looks up one model year's complaints and recalls. Each part fails on its own."""

import asyncio
from dataclasses import dataclass

from lotlantern.catalog.model_years import check_model_listed
from lotlantern.complaints.completeness import Completeness, check_completeness
from lotlantern.complaints.summary import ComplaintSummary, get_summary
from lotlantern.errors import UpstreamError
from lotlantern.matching import is_derived_model
from lotlantern.recalls.schemas import RecallsResponse
from lotlantern.recalls.service import get_recalls
from lotlantern.sections import capture_failure
from lotlantern.state import AppState
from lotlantern.vehicle import Vehicle

Section = ComplaintSummary | RecallsResponse


@dataclass(frozen=True)
class YearLookup:
    year: int
    complaints: ComplaintSummary | UpstreamError
    recalls: RecallsResponse | UpstreamError
    is_model_known: bool | UpstreamError
    completeness: Completeness

    def list_sections(self) -> list[Section]:
        parts = (self.complaints, self.recalls)
        return [part for part in parts if not isinstance(part, UpstreamError)]

    def list_errors(self) -> list[UpstreamError]:
        parts = (self.complaints, self.recalls, self.is_model_known)
        return [part for part in parts if isinstance(part, UpstreamError)]


async def look_up_year(
    state: AppState, vehicle: Vehicle, selected_year: int, deadline: float
) -> YearLookup:
    recalls, complaints = await asyncio.gather(
        capture_failure(state, deadline, get_recalls(state, vehicle)),
        capture_failure(state, deadline, get_summary(state, vehicle)),
    )
    is_model_known: bool | UpstreamError = True
    # The selected year's counts are those of /recalls and /complaints, so never `no_data`.
    # A derived model matches its base model's recalls even in years when it was not sold.
    if vehicle.year != selected_year and (
        is_derived_model(vehicle) or (_is_unmatched(recalls) and _is_unmatched(complaints))
    ):
        is_listed = await capture_failure(state, deadline, check_model_listed(state, vehicle))
        is_model_known = is_listed if isinstance(is_listed, UpstreamError) else is_listed.value
    completeness = Completeness()
    if not isinstance(complaints, UpstreamError):
        # Comparing towards the selected year first rarely needs a year outside the chart.
        first_step = 1 if vehicle.year < selected_year else -1
        completeness = await check_completeness(state, vehicle, deadline, first_step)
    return YearLookup(vehicle.year, complaints, recalls, is_model_known, completeness)


def _is_unmatched(section: Section | UpstreamError) -> bool:
    return not isinstance(section, UpstreamError) and not section.is_model_matched

"""Detects a model year of which NHTSA's API returned only a small part."""

from typing import NamedTuple

from lotlantern.complaints.summary import ComplaintSummary, get_summary
from lotlantern.errors import UpstreamError
from lotlantern.priority import use_background_priority
from lotlantern.sections import capture_failure
from lotlantern.state import AppState
from lotlantern.vehicle import FIRST_MODEL_YEAR, Vehicle, build_vehicle_of_year

# A year with less than this share of both adjacent years' complaints may be incomplete.
INCOMPLETE_SHARE = 1 / 5


class Completeness(NamedTuple):
    may_be_incomplete: bool = False
    has_failed_lookup: bool = False


async def check_completeness(
    state: AppState, vehicle: Vehicle, deadline: float, first_step: int = -1
) -> Completeness:
    """Compare the model year with the year `first_step` away, then, if needed, with the other.

    If one of the two fails or misses `deadline`, the other decides alone.
    """

    async def load_summary(year: int) -> ComplaintSummary | UpstreamError:
        lookup = get_summary(state, build_vehicle_of_year(vehicle, year))
        return await capture_failure(state, deadline, lookup)

    own = await load_summary(vehicle.year)
    if isinstance(own, UpstreamError):
        return Completeness(has_failed_lookup=True)
    if not own.is_model_matched or vehicle.year == FIRST_MODEL_YEAR:
        return Completeness()
    failure_count = 0
    for year in (vehicle.year + first_step, vehicle.year - first_step):
        with use_background_priority():
            adjacent = await load_summary(year)
        if isinstance(adjacent, UpstreamError):
            failure_count += 1
        elif own.counts.total >= adjacent.counts.total * INCOMPLETE_SHARE:
            return Completeness()
    return Completeness(may_be_incomplete=failure_count < 2, has_failed_lookup=failure_count > 0)

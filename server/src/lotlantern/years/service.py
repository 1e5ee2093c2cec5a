import asyncio
from functools import partial

from lotlantern.complaints.counts import EARLY_WINDOW_YEARS, ComplaintCounts
from lotlantern.complaints.summary import ComplaintSummary
from lotlantern.errors import UpstreamError
from lotlantern.priority import use_background_priority
from lotlantern.recalls.schemas import RecallsResponse
from lotlantern.sections import Incomplete, compute_deadline, memoize_section
from lotlantern.state import AppState
from lotlantern.vehicle import FIRST_MODEL_YEAR, Vehicle, build_vehicle_of_year
from lotlantern.years.lookups import Section, YearLookup, look_up_year
from lotlantern.years.schemas import CountStatus, YearsResponse, YearStat

EARLIER_YEAR_COUNT = 7
LATER_YEAR_COUNT = 2


async def get_years(state: AppState, vehicle: Vehicle) -> YearsResponse:
    key = ("years", vehicle)
    # Matching ten years' names is costly, so concurrent requests share one build.
    build = partial(state.cache.memory.share_load, key, partial(_build_years, state, vehicle))
    return await memoize_section(state, key, build)


async def _build_years(
    state: AppState, vehicle: Vehicle
) -> YearsResponse | Incomplete[YearsResponse]:
    now = state.clock()
    first_year = max(vehicle.year - EARLIER_YEAR_COUNT, FIRST_MODEL_YEAR)
    last_year = min(vehicle.year + LATER_YEAR_COUNT, now.year + 1)
    deadline = compute_deadline(state)
    lookups = await asyncio.gather(
        *(
            _look_up_with_priority(state, vehicle, year, deadline)
            for year in range(first_year, last_year + 1)
        )
    )
    sections = [section for lookup in lookups for section in lookup.list_sections()]
    errors = [error for lookup in lookups for error in lookup.list_errors()]
    if errors and not sections:
        raise errors[0]
    response = YearsResponse(
        fetched_at=min((section.fetched_at for section in sections), default=now),
        is_model_matched=any(section.is_model_matched for section in sections),
        searched_names=sorted({name for section in sections for name in section.searched_names}),
        years=[_build_year_stat(lookup, now.year) for lookup in lookups],
    )
    has_failure = errors or any(lookup.completeness.has_failed_lookup for lookup in lookups)
    return Incomplete(response) if has_failure else response


async def _look_up_with_priority(
    state: AppState, vehicle: Vehicle, year: int, deadline: float
) -> YearLookup:
    # The selected year keeps its hints and its priority: /recalls and /complaints share its work.
    if year == vehicle.year:
        return await look_up_year(state, vehicle, year, deadline)
    with use_background_priority():
        other_vehicle = build_vehicle_of_year(vehicle, year)
        return await look_up_year(state, other_vehicle, vehicle.year, deadline)


def _build_year_stat(lookup: YearLookup, current_year: int) -> YearStat:
    complaints, recalls = lookup.complaints, lookup.recalls
    complaint_status = _get_status(complaints, lookup.is_model_known)
    recall_status = _get_status(recalls, lookup.is_model_known)
    counts = complaints.counts if isinstance(complaints, ComplaintSummary) else ComplaintCounts()
    recall_count = len(recalls.recalls) if isinstance(recalls, RecallsResponse) else 0
    return YearStat(
        year=lookup.year,
        complaint_count=_select_count(counts.total, complaint_status),
        complaint_status=complaint_status,
        recall_count=_select_count(recall_count, recall_status),
        recall_status=recall_status,
        early_complaint_count=_select_count(counts.early, complaint_status),
        is_early_window_open=current_year <= lookup.year + EARLY_WINDOW_YEARS,
        top_component=counts.find_top_component(),
        may_be_incomplete=lookup.completeness.may_be_incomplete,
    )


def _get_status(
    section: Section | UpstreamError, is_model_known: bool | UpstreamError
) -> CountStatus:
    if isinstance(section, UpstreamError) or isinstance(is_model_known, UpstreamError):
        return "failed"
    if not is_model_known:
        return "no_data"
    return "ok" if section.is_model_matched else "unmatched"


def _select_count(count: int, status: CountStatus) -> int | None:
    return {"ok": count, "no_data": 0}.get(status)

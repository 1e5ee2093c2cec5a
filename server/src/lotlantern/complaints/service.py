from functools import partial
from typing import get_args

from lotlantern.complaints.completeness import check_completeness
from lotlantern.complaints.pages import PAGE_SIZE, ComplaintPage, read_page
from lotlantern.complaints.schemas import (
    ComplaintsParameters,
    ComplaintsResponse,
    ComponentCount,
    Severity,
    SeverityCounts,
)
from lotlantern.complaints.summary import ComplaintSummary, get_summary
from lotlantern.sections import (
    Incomplete,
    compute_deadline,
    enforce_deadline,
    memoize_section,
)
from lotlantern.state import AppState
from lotlantern.vehicle import Vehicle

# The adjacent years only decide a note, so they may delay the section by this much at most.
_ADJACENT_YEARS_SHARE_OF_DEADLINE = 0.3


async def get_complaints(state: AppState, parameters: ComplaintsParameters) -> ComplaintsResponse:
    # Only the opening page is memoized, so that searches cannot evict other sections.
    if parameters.page == 1 and not (
        parameters.component or parameters.severity or parameters.search
    ):
        build = partial(_build_complaints, state, parameters)
        return await memoize_section(state, ("complaints", parameters), build)
    result = await _build_complaints(state, parameters)
    return result.value if isinstance(result, Incomplete) else result


async def _build_complaints(
    state: AppState, parameters: ComplaintsParameters
) -> ComplaintsResponse | Incomplete[ComplaintsResponse]:
    vehicle = Vehicle(**{name: getattr(parameters, name) for name in Vehicle.model_fields})
    deadline = compute_deadline(state)
    async with enforce_deadline(state, deadline):
        summary = await get_summary(state, vehicle)
        page = await read_page(state, summary, parameters)
    adjacent_deadline = min(deadline, compute_deadline(state, _ADJACENT_YEARS_SHARE_OF_DEADLINE))
    completeness = await check_completeness(state, vehicle, adjacent_deadline)
    response = _build_response(summary, page, completeness.may_be_incomplete)
    return Incomplete(response) if completeness.has_failed_lookup else response


def _build_response(
    summary: ComplaintSummary, page: ComplaintPage, may_be_incomplete: bool
) -> ComplaintsResponse:
    counts = summary.counts
    return ComplaintsResponse(
        fetched_at=summary.fetched_at,
        is_model_matched=summary.is_model_matched,
        searched_names=summary.searched_names,
        total_count=counts.total,
        filtered_count=page.filtered_count,
        component_counts=[
            ComponentCount(component=component, count=count)
            for component, count in counts.rank_components()
        ],
        severity_counts=SeverityCounts(
            **{severity: counts.by_severity[severity] for severity in get_args(Severity)}
        ),
        may_be_incomplete=may_be_incomplete,
        page=page.number,
        has_next_page=page.number * PAGE_SIZE < page.filtered_count,
        complaints=page.complaints,
    )

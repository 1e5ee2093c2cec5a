from functools import partial
from typing import get_args

from lotlantern.complaints.pages import PAGE_SIZE, ComplaintPage, read_page
from lotlantern.complaints.schemas import (
    ComplaintsParameters,
    ComplaintsResponse,
    ComponentCount,
    Severity,
    SeverityCounts,
)
from lotlantern.complaints.summary import ComplaintSummary, check_may_be_incomplete, get_summary
from lotlantern.errors import UpstreamError
from lotlantern.sections import (
    Incomplete,
    capture_failure,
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
    may_be_incomplete = await capture_failure(
        state,
        min(deadline, compute_deadline(state, _ADJACENT_YEARS_SHARE_OF_DEADLINE)),
        check_may_be_incomplete(state, vehicle),
    )
    response = _build_response(summary, page, may_be_incomplete is True)
    return Incomplete(response) if isinstance(may_be_incomplete, UpstreamError) else response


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

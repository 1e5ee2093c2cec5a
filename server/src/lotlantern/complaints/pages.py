"""Reads one filtered page of a vehicle's complaints."""

from dataclasses import dataclass
from functools import cache
from typing import Any

from sqlalchemy import (
    ColumnElement,
    Integer,
    Row,
    Select,
    Text,
    any_,
    bindparam,
    exists,
    func,
    select,
)
from sqlalchemy.dialects.postgresql import ARRAY, aggregate_order_by

from lotlantern.complaints.models import StoredComplaint
from lotlantern.complaints.schemas import Complaint, ComplaintsParameters, Severity
from lotlantern.complaints.summary import ComplaintSummary
from lotlantern.database import connect_without_transaction
from lotlantern.errors import UpstreamError
from lotlantern.state import AppState
from lotlantern.text import collapse_whitespace, convert_to_sentence_case

PAGE_SIZE = 25

_PAGE_COLUMNS = (
    StoredComplaint.odi_number,
    StoredComplaint.components,
    StoredComplaint.summary,
    StoredComplaint.incident_date,
    StoredComplaint.filed_date,
    StoredComplaint.crash,
    StoredComplaint.fire,
    StoredComplaint.injury_count,
    StoredComplaint.death_count,
)
_HAS_ROWS = select(exists().where(StoredComplaint.list_key == bindparam("list_key")))
_SEVERITY_CONDITIONS: dict[Severity, ColumnElement[bool]] = {
    "crash": StoredComplaint.crash.is_(True),
    "fire": StoredComplaint.fire.is_(True),
    "injury": StoredComplaint.injury_count > 0,
    "death": StoredComplaint.death_count > 0,
}


@dataclass(frozen=True)
class ComplaintPage:
    number: int
    filtered_count: int
    complaints: list[Complaint]


async def read_page(
    state: AppState, summary: ComplaintSummary, parameters: ComplaintsParameters
) -> ComplaintPage:
    if summary.counts.total == 0:
        return ComplaintPage(parameters.page, 0, [])
    search = collapse_whitespace(parameters.search or "")
    statement = _build_statement(bool(parameters.component), parameters.severity, bool(search))
    values = {
        "list_key": summary.list_key,
        "product_names": summary.product_names,
        "component": parameters.component,
        "search": search,
        "first_number": (parameters.page - 1) * PAGE_SIZE + 1,
        "last_number": parameters.page * PAGE_SIZE,
    }
    async with connect_without_transaction(state.engine) as connection:
        rows = (await connection.execute(statement, values)).all()
        if rows[0].filtered_count == 0 and not await connection.scalar(_HAS_ROWS, values):
            # Forget the summary, so that the next request fetches the list again.
            state.cache.memory.clear()
            raise UpstreamError("The complaint list was purged while its summary was in memory")
    names = tuple(f"{parameters.make} {parameters.model}".split())
    complaints = [_build_complaint(row, names) for row in rows if row.odi_number is not None]
    return ComplaintPage(parameters.page, rows[0].filtered_count, complaints)


@cache
def _build_statement(
    has_component: bool, severity: Severity | None, has_search: bool
) -> Select[*tuple[Any, ...]]:
    """One scan gives the count and the page's positions. An empty page is one row of nulls."""
    is_in_list = StoredComplaint.list_key == bindparam("list_key")
    positions = func.array_agg(
        aggregate_order_by(StoredComplaint.position, StoredComplaint.position), type_=ARRAY(Integer)
    )
    page_slice = slice(
        bindparam("first_number", type_=Integer), bindparam("last_number", type_=Integer)
    )
    matches = (
        select(func.count().label("filtered_count"), positions[page_slice].label("positions"))
        .where(is_in_list, *_list_conditions(has_component, severity, has_search))
        .subquery()
    )
    is_on_page = is_in_list & (StoredComplaint.position == any_(matches.c.positions))
    return (
        select(matches.c.filtered_count, *_PAGE_COLUMNS)
        .outerjoin_from(matches, StoredComplaint, is_on_page)
        .order_by(StoredComplaint.position)
    )


def _list_conditions(
    has_component: bool, severity: Severity | None, has_search: bool
) -> list[ColumnElement[bool]]:
    product_names = bindparam("product_names", type_=ARRAY(Text))
    conditions = [StoredComplaint.product_name == any_(product_names)]
    if has_component:
        conditions.append(bindparam("component", type_=Text) == any_(StoredComplaint.components))
    if severity:
        conditions.append(_SEVERITY_CONDITIONS[severity])
    if has_search:
        # Folded as `search_text` is. Unlike LIKE, strpos has no wildcard.
        search = func.lower(bindparam("search", type_=Text).collate("C"))
        conditions.append(func.strpos(StoredComplaint.search_text, search) > 0)
    return conditions


def _build_complaint(row: Row[*tuple[Any, ...]], names: tuple[str, ...]) -> Complaint:
    return Complaint(
        id=str(row.odi_number),
        component=row.components[0],
        components=row.components,
        summary=convert_to_sentence_case(row.summary, names),
        incident_date=row.incident_date,
        filed_date=row.filed_date,
        crash=row.crash,
        fire=row.fire,
        injuries=row.injury_count,
        death_count=row.death_count,
    )

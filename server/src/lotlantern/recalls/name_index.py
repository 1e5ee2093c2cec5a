"""Reads the index of the model names that NHTSA files recalls under."""

from collections import defaultdict
from collections.abc import Iterable
from datetime import datetime
from functools import partial

from sqlalchemy import bindparam, select

from lotlantern.cache.resources import PRODUCT_MAKES
from lotlantern.database import connect_without_transaction
from lotlantern.errors import UpstreamError
from lotlantern.recalls.models import IndexedRecallName, RecallNameIndexBuild
from lotlantern.state import AppState
from lotlantern.vehicle import get_last_model_year

ModelsByYear = dict[int, list[str]]

# The outer join gives no row before the first build, and one row of nulls for an unknown make.
_SELECT_MODELS = (
    select(IndexedRecallName.year, IndexedRecallName.model)
    .select_from(RecallNameIndexBuild)
    .outerjoin(IndexedRecallName, IndexedRecallName.make == bindparam("make"))
    .order_by(IndexedRecallName.year, IndexedRecallName.model)
)


class RecallNameIndexMissingError(UpstreamError):
    code = "recall_index_unavailable"


async def list_recall_names(
    state: AppState, year: int, makes: Iterable[str]
) -> list[tuple[str, str]]:
    """Return the (make, model) pairs of `year`. Each has at least one recall."""
    names: list[tuple[str, str]] = []
    for make in map(str.upper, makes):
        models_by_year = await get_models_by_year(state, make)
        if models_by_year is None:
            raise RecallNameIndexMissingError("The recall name index has not been built")
        names.extend((make, model) for model in models_by_year.get(year, []))
    return names


async def filter_known_makes(state: AppState, year: int, makes: Iterable[str]) -> list[str]:
    """Return, in upper case, the `makes` that may be sent to a source for `year`.

    A make is known if it ever had a recall, or else if NHTSA lists it for `year`. This keeps
    made-up makes and years out of the cache and away from the sources.
    """
    if year > get_last_model_year(state.clock()):
        return []
    return [
        make
        for make in map(str.upper, makes)
        if await get_models_by_year(state, make)
        or make in (await state.cache.get(PRODUCT_MAKES, year)).value
    ]


async def get_models_by_year(state: AppState, make: str) -> ModelsByYear | None:
    """Return every indexed model of the upper-case `make`, or None before the first build."""
    return await state.cache.memory.get_or_load(
        ("recall_names", make), partial(_read_models_by_year, state, make)
    )


async def get_index_build_time(state: AppState) -> datetime | None:
    async with connect_without_transaction(state.engine) as connection:
        return await connection.scalar(select(RecallNameIndexBuild.built_at))


async def _read_models_by_year(state: AppState, make: str) -> ModelsByYear | None:
    async with connect_without_transaction(state.engine) as connection:
        rows = (await connection.execute(_SELECT_MODELS, {"make": make})).all()
    models_by_year = defaultdict(list)
    for year, model in rows:
        if model is not None:
            models_by_year[year].append(model)
    return dict(models_by_year) if rows else None

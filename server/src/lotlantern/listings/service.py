"""Searches the listings."""

from uuid import UUID

from lotlantern.database import connect_without_transaction
from lotlantern.errors import NotFoundError
from lotlantern.listings.details import build_listing, load_details
from lotlantern.listings.geography import build_origin_parameters
from lotlantern.listings.makes import load_listed_makes
from lotlantern.listings.price_context import sample_prices
from lotlantern.listings.schemas import (
    ListedMakesResponse,
    ListingParameters,
    ListingResponse,
    ListingsParameters,
    ListingsResponse,
)
from lotlantern.listings.search_query import PAGE_SIZE, build_search_statement
from lotlantern.matching import build_model_key, format_make
from lotlantern.state import AppState
from lotlantern.vehicle import FIRST_MODEL_YEAR, get_last_model_year

MAX_RADIUS_MILES = 250


async def build_model_filters(
    state: AppState, parameters: ListingsParameters, model: str
) -> dict[str, object]:
    if parameters.make:
        makes = [parameters.make]
    else:
        makes = [listed.make for listed in (await find_listed_makes(state)).makes]
    first_year = parameters.year_from or FIRST_MODEL_YEAR
    last_year = parameters.year_to or get_last_model_year(state.clock())
    return {
        "model_keys": [
            build_model_key(make, model, parameters.series, powertrain=parameters.powertrain)
            for make in makes
        ],
        # Unlike a range, a list of years lets the index seek to the longitudes of each year.
        "years": list(range(first_year, last_year + 1)),
    }


async def build_filters(state: AppState, parameters: ListingsParameters) -> dict[str, object]:
    """Return the values of the filters that `parameters` sets, by filter name."""
    filters: dict[str, object] = {
        "max_price": parameters.max_price,
        "max_mileage": parameters.max_mileage,
    }
    if parameters.model:
        filters |= await build_model_filters(state, parameters, parameters.model)
    else:
        filters["make"] = parameters.make and format_make(parameters.make)
        filters["year_from"] = parameters.year_from
        filters["year_to"] = parameters.year_to
    return {name: value for name, value in filters.items() if value is not None}


async def find_listings(state: AppState, parameters: ListingsParameters) -> ListingsResponse:
    filters = await build_filters(state, parameters)
    async with connect_without_transaction(state.engine) as connection:
        result = await connection.execute(
            build_search_statement(tuple(filters), parameters.sort),
            {
                "now": state.clock(),
                "radius": round(min(parameters.radius, MAX_RADIUS_MILES), 6),
                "offset": (parameters.page - 1) * PAGE_SIZE,
                **build_origin_parameters(parameters.lat, parameters.lng),
                **filters,
            },
        )
        total_count, listing_ids = result.one()
        rows = await load_details(
            connection, listing_ids, state.clock(), parameters.lat, parameters.lng
        )
    return ListingsResponse(
        listings=[build_listing(row) for row in rows],
        total_count=total_count,
        page=parameters.page,
        has_next_page=parameters.page * PAGE_SIZE < total_count,
    )


async def find_listing(
    state: AppState, listing_id: str, parameters: ListingParameters
) -> ListingResponse:
    try:
        listing_ids = [UUID(listing_id)]
    except ValueError as error:
        raise NotFoundError("The listing id is not a UUID.") from error
    async with connect_without_transaction(state.engine) as connection:
        rows = await load_details(
            connection, listing_ids, state.clock(), parameters.lat, parameters.lng
        )
    if not rows:
        raise NotFoundError("The listing is unknown, delisted or expired.")
    return ListingResponse(
        **dict(build_listing(rows[0])),
        comparable_prices=sample_prices(rows[0]["comparable_prices"]),
    )


async def find_listed_makes(state: AppState) -> ListedMakesResponse:
    async with connect_without_transaction(state.engine) as connection:
        return ListedMakesResponse(makes=await load_listed_makes(connection, state.clock()))

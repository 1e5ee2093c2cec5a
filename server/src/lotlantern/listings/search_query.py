"""Builds the statement that returns a search's total count and the ids of one page.

Statements are cached by shape and take their values as parameters, because building one costs
more than running it.
"""

from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    CTE,
    ColumnElement,
    Double,
    Integer,
    Select,
    Subquery,
    Text,
    Uuid,
    any_,
    bindparam,
    func,
    literal_column,
    select,
    true,
)

from lotlantern.inventory.models import EXPIRY_CUTOFF, DealerRow, ListingRow
from lotlantern.listings.freshness import is_dealer_current
from lotlantern.listings.geography import ORIGIN, build_distance, is_within_radius
from lotlantern.listings.schemas import ListingSort

PAGE_SIZE = 20

_RADIUS = bindparam("radius", type_=Double)
_OFFSET = bindparam("offset", type_=Integer)
_MATCH_COLUMNS = (ListingRow.id, ListingRow.dealer_id, ListingRow.price, ListingRow.mileage)
_FILTERS: dict[str, ColumnElement[bool]] = {
    "model_keys": ListingRow.model_key == any_(bindparam("model_keys", type_=ARRAY(Text))),
    "make": ListingRow.make == bindparam("make"),
    "years": ListingRow.year == any_(bindparam("years", type_=ARRAY(Integer))),
    "year_from": ListingRow.year >= bindparam("year_from"),
    "year_to": ListingRow.year <= bindparam("year_to"),
    "max_price": ListingRow.price <= bindparam("max_price"),
    "max_mileage": ListingRow.mileage <= bindparam("max_mileage"),
}

# A statement with the columns id, dealer_id, price, mileage and distance.
Matches = Select[*tuple[Any, ...]]
# The statements of the total count and of the page's ids.
Search = tuple[Select[int], Select[UUID]]


def select_page(matches: Matches, sort: ListingSort) -> Select[UUID]:
    """Order `matches` totally, so that pages neither repeat nor skip. Unknown values come last."""
    columns = matches.selected_columns
    order = [columns[name] for name in dict.fromkeys((sort, "distance", "dealer_id", "id"))]
    return matches.with_only_columns(columns.id).order_by(*order).offset(_OFFSET).limit(PAGE_SIZE)


def build_model_search(filters: list[ColumnElement[bool]], sort: ListingSort) -> Search:
    """Read the model's listings in the bounding box, which are few, from ix_listings_model."""
    location = (ListingRow.lat, ListingRow.lng)
    matches = (
        select(*_MATCH_COLUMNS, build_distance(ORIGIN, location).label("distance"))
        .where(is_within_radius(ORIGIN, location, _RADIUS), *filters)
        .where(is_dealer_current(ListingRow.dealer_id))
        .cte("matches")
    )
    return select(func.count()).select_from(matches), select_page(select(matches), sort)


def select_nearby_dealers(filters: list[ColumnElement[bool]]) -> CTE:
    """Select each dealer's distance and its number of matches, which is stored if unfiltered."""
    location = (DealerRow.lat, DealerRow.lng)
    filtered_count = select(func.count()).where(ListingRow.dealer_id == DealerRow.id, *filters)
    match_count = filtered_count.scalar_subquery() if filters else DealerRow.listing_count
    return (
        select(
            DealerRow.id.label("dealer_id"),
            build_distance(ORIGIN, location).label("distance"),
            match_count.label("match_count"),
        )
        .where(is_within_radius(ORIGIN, location, _RADIUS), DealerRow.imported_at >= EXPIRY_CUTOFF)
        .cte("nearby")
    )


def select_nearest_dealers(nearby: CTE) -> Subquery:
    """Select only as many dealers, nearest first, as reach the end of the page."""
    running_count = func.sum(nearby.c.match_count).over(
        order_by=(nearby.c.distance, nearby.c.dealer_id)
    )
    ranked = select(nearby, (running_count - nearby.c.match_count).label("start")).subquery()
    return select(ranked).where(ranked.c.start < _OFFSET + PAGE_SIZE).subquery("nearest")


def build_area_search(filters: list[ColumnElement[bool]], sort: ListingSort) -> Search:
    """Compute distances per dealer, then read each dealer's listings from ix_listings_dealer."""
    nearby = select_nearby_dealers(filters)
    dealers = select_nearest_dealers(nearby) if sort == "distance" else nearby
    # OFFSET 0 keeps the subquery lateral. The planner might otherwise hash-join all listings.
    listings = (
        select(*_MATCH_COLUMNS)
        .where(ListingRow.dealer_id == dealers.c.dealer_id, *filters)
        .offset(literal_column("0"))
        .lateral("dealer_listings")
    )
    matches = select(listings, dealers.c.distance).select_from(dealers.join(listings, true()))
    return select(func.coalesce(func.sum(nearby.c.match_count), 0)), select_page(matches, sort)


@cache
def build_search_statement(
    filter_names: tuple[str, ...], sort: ListingSort
) -> Select[int, list[UUID]]:
    build_search = build_model_search if "model_keys" in filter_names else build_area_search
    count, page = build_search([_FILTERS[name] for name in filter_names], sort)
    return select(count.scalar_subquery(), func.array(page.scalar_subquery(), type_=ARRAY(Uuid)))

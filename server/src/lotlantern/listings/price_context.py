"""Compares a listing's price with those of similar listings.

The comparison runs at query time: any dealer's import or expiry changes the medians of every
neighbour, so a stored value would be stale.
"""

from statistics import median

from sqlalchemy import ARRAY, ColumnElement, Double, Integer, func, literal, select
from sqlalchemy.orm import aliased

from lotlantern.inventory.models import ListingRow
from lotlantern.listings.freshness import is_dealer_current
from lotlantern.listings.geography import is_within_radius
from lotlantern.listings.schemas import PriceContext

MIN_COMPARABLE_COUNT = 8
MAX_MILEAGE_DIFFERENCE = 20_000
COMPARISON_RADIUS_MILES = 250.0
MAX_SAMPLED_PRICE_COUNT = 40


def build_comparable_prices() -> ColumnElement[list[int]]:
    """Return the unordered prices that the enclosing statement's listing is compared with."""
    other = aliased(ListingRow, name="other")
    prices = select(other.price).where(
        ListingRow.price.is_not(None),
        other.price.is_not(None),
        other.id != ListingRow.id,
        other.model_key == ListingRow.model_key,
        other.year == ListingRow.year,
        other.mileage.between(
            ListingRow.mileage - MAX_MILEAGE_DIFFERENCE, ListingRow.mileage + MAX_MILEAGE_DIFFERENCE
        ),
        is_within_radius(
            (ListingRow.lat, ListingRow.lng),
            (other.lat, other.lng),
            literal(COMPARISON_RADIUS_MILES, Double),
        ),
        is_dealer_current(other.dealer_id),
    )
    return func.array(prices.scalar_subquery(), type_=ARRAY(Integer))


def compute_price_context(price: int | None, comparable_prices: list[int]) -> PriceContext | None:
    if price is None or len(comparable_prices) < MIN_COMPARABLE_COUNT:
        return None
    median_price = round(median(comparable_prices))
    return PriceContext(
        median_price=median_price,
        difference=price - median_price,
        comparable_count=len(comparable_prices),
    )


def sample_prices(comparable_prices: list[int]) -> list[int]:
    """Return ascending prices at even ranks, with the lowest and the highest."""
    if len(comparable_prices) < MIN_COMPARABLE_COUNT:
        return []
    prices = sorted(comparable_prices)
    sample_count = min(len(prices), MAX_SAMPLED_PRICE_COUNT)
    rank_step = (len(prices) - 1) / (sample_count - 1)
    return [prices[round(index * rank_step)] for index in range(sample_count)]

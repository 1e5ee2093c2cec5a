"""Loads listings by id, with their dealer, photos and price context."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, RowMapping, Text, Uuid, any_, bindparam, case, func, select
from sqlalchemy.ext.asyncio import AsyncConnection

from lotlantern.inventory.models import EXPIRY_CUTOFF, DealerRow, ListingRow, PhotoRow
from lotlantern.inventory.photos.storage import build_photo_url
from lotlantern.listings.geography import ORIGIN, build_distance, build_origin_parameters
from lotlantern.listings.price_context import build_comparable_prices, compute_price_context
from lotlantern.listings.schemas import Listing, PriceCut

_PHOTO_NAMES = (
    select(PhotoRow.name)
    .where(PhotoRow.listing_id == ListingRow.id)
    .order_by(PhotoRow.is_uploaded.desc(), PhotoRow.position)
)
_DISTANCE = build_distance(ORIGIN, (ListingRow.lat, ListingRow.lng))
_DETAILS = (
    select(
        ListingRow.__table__,
        DealerRow.city,
        DealerRow.state,
        DealerRow.name.label("dealer_name"),
        func.coalesce(ListingRow.url, DealerRow.website).label("dealer_url"),
        DealerRow.imported_at.label("updated_at"),
        case((ORIGIN[0].is_not(None) & ORIGIN[1].is_not(None), _DISTANCE)).label("distance"),
        func.array(_PHOTO_NAMES.scalar_subquery(), type_=ARRAY(Text)).label("photo_names"),
        build_comparable_prices().label("comparable_prices"),
    )
    .join(DealerRow, DealerRow.id == ListingRow.dealer_id)
    .where(ListingRow.id == any_(bindparam("ids", type_=ARRAY(Uuid))))
    .where(DealerRow.imported_at >= EXPIRY_CUTOFF)
)


async def load_details(
    connection: AsyncConnection,
    listing_ids: list[UUID],
    now: datetime,
    lat: float | None = None,
    lng: float | None = None,
) -> list[RowMapping]:
    """Return the rows in the order of `listing_ids`, without delisted and expired listings."""
    result = await connection.execute(
        _DETAILS, {"ids": listing_ids, "now": now, **build_origin_parameters(lat, lng)}
    )
    rows = {row["id"]: row for row in result.mappings()}
    return [rows[listing_id] for listing_id in listing_ids if listing_id in rows]


def build_price_cut(row: RowMapping) -> PriceCut | None:
    if row["price_cut_amount"] is None:
        return None
    return PriceCut(amount=row["price_cut_amount"], changed_at=row["price_cut_at"])


def build_listing(row: RowMapping) -> Listing:
    photo_names = list(dict.fromkeys(row["photo_names"]))
    return Listing(
        id=str(row["id"]),
        vin=row["vin"],
        year=row["year"],
        make=row["make"],
        model=row["model"],
        trim=row["trim"],
        price=row["price"],
        mileage=row["mileage"],
        lat=row["lat"],
        lng=row["lng"],
        city=row["city"],
        state=row["state"],
        distance_miles=None if row["distance"] is None else round(row["distance"], 1),
        photos=[build_photo_url(name, "gallery") for name in photo_names],
        card_photo=build_photo_url(photo_names[0], "card") if photo_names else None,
        dealer_name=row["dealer_name"],
        dealer_url=row["dealer_url"],
        updated_at=row["updated_at"],
        price_context=compute_price_context(row["price"], row["comparable_prices"]),
        last_price_cut=build_price_cut(row),
    )

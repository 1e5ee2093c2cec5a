"""Dealers, their listings and the listings' photos."""

from datetime import datetime, timedelta
from uuid import UUID, uuid5

from sqlalchemy import (
    ARRAY,
    DateTime,
    ForeignKey,
    ForeignKeyConstraint,
    Index,
    Text,
    UniqueConstraint,
    bindparam,
)
from sqlalchemy.orm import Mapped, mapped_column

from lotlantern.database import Base

LISTING_LIFETIME = timedelta(days=14)
# Takes the statement parameter `now`.
EXPIRY_CUTOFF = bindparam("now", type_=DateTime(timezone=True)) - LISTING_LIFETIME
# Applies to a listing's feed photos and to its uploads separately.
MAX_PHOTOS_PER_LISTING = 30
_LISTING_NAMESPACE = UUID("6f1d0c52-8f0b-4a4e-9a57-3c1e7d2b9a10")


def build_listing_id(vin: str) -> UUID:
    """Derive the id from `vin`, so that it is stable across imports and a VIN is listed once."""
    return uuid5(_LISTING_NAMESPACE, vin)


class DealerRow(Base):
    __tablename__ = "dealers"
    __table_args__ = (
        UniqueConstraint("lng", "lat", "id"),
        Index(None, "imported_at"),
    )

    id: Mapped[int] = mapped_column(primary_key=True)
    slug: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str]
    website: Mapped[str]
    photo_hosts: Mapped[list[str]] = mapped_column(ARRAY(Text))
    postal_code: Mapped[str]
    city: Mapped[str]
    state: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    # A feed is the whole inventory, so this is the `updatedAt` of all the dealer's listings, and
    # an import writes only the listings that changed. Null until the first import and on expiry.
    imported_at: Mapped[datetime | None]
    listing_count: Mapped[int] = mapped_column(server_default="0")


class ListingRow(Base):
    __tablename__ = "listings"
    __table_args__ = (
        # The foreign key keeps the copy of the dealer's coordinates current.
        ForeignKeyConstraint(
            ["dealer_id", "lat", "lng"],
            ["dealers.id", "dealers.lat", "dealers.lng"],
            onupdate="CASCADE",
        ),
        # The first two indexes cover their queries. This one serves model search and price context.
        # Longitude precedes latitude because the US is wider than it is tall.
        Index(
            "ix_listings_model",
            *("model_key", "year", "lng", "lat", "mileage"),
            postgresql_include=["price", "dealer_id", "id"],
        ),
        Index(
            "ix_listings_dealer",
            *("dealer_id", "make", "id"),
            postgresql_include=["year", "price", "mileage"],
        ),
        Index("ix_listings_name", "make", "model_key", "model"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    dealer_id: Mapped[int]
    lat: Mapped[float]
    lng: Mapped[float]
    vin: Mapped[str]
    year: Mapped[int]
    make: Mapped[str]
    model: Mapped[str]
    trim: Mapped[str | None]
    model_key: Mapped[str]
    price: Mapped[int | None]
    mileage: Mapped[int | None]
    url: Mapped[str | None]
    price_cut_amount: Mapped[int | None]
    price_cut_at: Mapped[datetime | None]


class PhotoRow(Base):
    __tablename__ = "listing_photos"

    listing_id: Mapped[UUID] = mapped_column(
        ForeignKey("listings.id", ondelete="CASCADE"), primary_key=True
    )
    is_uploaded: Mapped[bool] = mapped_column(primary_key=True)
    position: Mapped[int] = mapped_column(primary_key=True)
    name: Mapped[str] = mapped_column(index=True)


class PhotoUrlRow(Base):
    __tablename__ = "photo_urls"

    url: Mapped[str] = mapped_column(primary_key=True)
    # Null if `url` returned an unusable file.
    name: Mapped[str | None]
    downloaded_at: Mapped[datetime]

"""Create the dealers, their listings and the listings' photos."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    create_dealers()
    create_listings()
    create_photo_tables()


def downgrade() -> None:
    op.drop_table("photo_urls")
    op.drop_table("listing_photos")
    op.drop_table("listings")
    op.drop_table("dealers")


def create_dealers() -> None:
    op.create_table(
        "dealers",
        sa.Column("id", sa.Integer, primary_key=True),
        sa.Column("slug", sa.Text, nullable=False, unique=True),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("website", sa.Text, nullable=False),
        sa.Column("photo_hosts", sa.ARRAY(sa.Text), nullable=False),
        sa.Column("postal_code", sa.Text, nullable=False),
        sa.Column("city", sa.Text, nullable=False),
        sa.Column("state", sa.Text, nullable=False),
        sa.Column("lat", sa.Double, nullable=False),
        sa.Column("lng", sa.Double, nullable=False),
        sa.Column("imported_at", sa.DateTime(timezone=True), index=True),
        sa.Column("listing_count", sa.Integer, nullable=False, server_default="0"),
        sa.UniqueConstraint("lng", "lat", "id"),
    )


def create_listings() -> None:
    op.create_table(
        "listings",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("dealer_id", sa.Integer, nullable=False),
        sa.Column("lat", sa.Double, nullable=False),
        sa.Column("lng", sa.Double, nullable=False),
        sa.Column("vin", sa.Text, nullable=False),
        sa.Column("year", sa.Integer, nullable=False),
        sa.Column("make", sa.Text, nullable=False),
        sa.Column("model", sa.Text, nullable=False),
        sa.Column("trim", sa.Text),
        sa.Column("model_key", sa.Text, nullable=False),
        sa.Column("price", sa.Integer),
        sa.Column("mileage", sa.Integer),
        sa.Column("url", sa.Text),
        sa.Column("price_cut_amount", sa.Integer),
        sa.Column("price_cut_at", sa.DateTime(timezone=True)),
        sa.ForeignKeyConstraint(
            ["dealer_id", "lat", "lng"],
            ["dealers.id", "dealers.lat", "dealers.lng"],
            onupdate="CASCADE",
        ),
    )
    op.create_index(
        "ix_listings_model",
        "listings",
        ["model_key", "year", "lng", "lat", "mileage"],
        postgresql_include=["price", "dealer_id", "id"],
    )
    op.create_index(
        "ix_listings_dealer",
        "listings",
        ["dealer_id", "make", "id"],
        postgresql_include=["year", "price", "mileage"],
    )
    op.create_index("ix_listings_name", "listings", ["make", "model_key", "model"])
    # Searches are index-only scans, which need a current visibility map.
    op.execute(
        "ALTER TABLE listings SET (autovacuum_vacuum_scale_factor = 0.005,"
        " autovacuum_vacuum_insert_scale_factor = 0.005)"
    )


def create_photo_tables() -> None:
    op.create_table(
        "listing_photos",
        sa.Column(
            "listing_id",
            sa.Uuid,
            sa.ForeignKey("listings.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("is_uploaded", sa.Boolean, primary_key=True),
        sa.Column("position", sa.Integer, primary_key=True),
        sa.Column("name", sa.Text, nullable=False, index=True),
    )
    op.create_table(
        "photo_urls",
        sa.Column("url", sa.Text, primary_key=True),
        sa.Column("name", sa.Text),
        sa.Column("downloaded_at", sa.DateTime(timezone=True), nullable=False),
    )

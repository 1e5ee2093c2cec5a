"""Registers dealers. Feeds rarely carry a location or a link, so both are configured here."""

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine, AsyncSession

from lotlantern.inventory.errors import UnknownDealerError
from lotlantern.inventory.models import DealerRow
from lotlantern.inventory.schemas import DealerRegistration
from lotlantern.postal.service import resolve_postal_code


async def lock_inventory(connection: AsyncConnection) -> None:
    """Serialize writers until the transaction ends, since a VIN can move between any dealers."""
    await connection.execute(select(func.pg_advisory_xact_lock(func.hashtext("inventory"))))


async def save_dealer(engine: AsyncEngine, registration: DealerRegistration) -> str:
    """Create the dealer, or replace the details of the one with that slug. Return its city."""
    location = resolve_postal_code(registration.postal_code)
    values = {
        **registration.model_dump(mode="json", by_alias=False),
        **location.model_dump(by_alias=False),
    }
    async with engine.begin() as connection:
        await lock_inventory(connection)
        await connection.execute(
            insert(DealerRow)
            .values(values)
            .on_conflict_do_update(index_elements=[DealerRow.slug], set_=values)
        )
    return f"{location.city}, {location.state}"


async def get_dealer(connection: AsyncConnection, slug: str) -> DealerRow:
    async with AsyncSession(connection) as session:
        dealer = await session.scalar(select(DealerRow).where(DealerRow.slug == slug))
    if dealer is None:
        raise UnknownDealerError(f"No dealer has the slug {slug!r}. Register it with add-dealer.")
    return dealer

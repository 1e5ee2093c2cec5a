"""Lists the makes and models that are for sale."""

from collections import defaultdict
from datetime import datetime

from sqlalchemy import Select, select, true, tuple_
from sqlalchemy.ext.asyncio import AsyncConnection

from lotlantern.inventory.models import ListingRow
from lotlantern.listings.freshness import is_dealer_current
from lotlantern.listings.schemas import ListedMake
from lotlantern.matching import build_model_key


def select_distinct_names() -> Select[str, str, str]:
    """Skip from name to name in ix_listings_name. SELECT DISTINCT would read every listing."""
    name = (ListingRow.make, ListingRow.model_key, ListingRow.model)
    first = select(*name).where(is_dealer_current(ListingRow.dealer_id)).order_by(*name).limit(1)
    names = select(first.subquery()).cte("names", recursive=True)
    successor = first.where(tuple_(*name) > tuple_(*names.c)).lateral()
    return select(names.union_all(select(successor).select_from(names.join(successor, true()))))


_DISTINCT_NAMES = select_distinct_names()


async def load_listed_makes(connection: AsyncConnection, now: datetime) -> list[ListedMake]:
    """Name each model by its shortest spelling: "Accord" rather than "Accord Sedan"."""
    rows = await connection.execute(_DISTINCT_NAMES, {"now": now})
    names_by_make: defaultdict[str, dict[str, str]] = defaultdict(dict)
    for make, model_key, model in sorted(rows, key=lambda row: len(row.model)):
        names = names_by_make[make]
        # A key that depends on the trim would not be found from this spelling.
        if model_key not in names and build_model_key(make, model) == model_key:
            names[model_key] = model
    return [
        ListedMake(make=make, models=sorted(names_by_make[make].values(), key=str.casefold))
        for make in sorted(names_by_make, key=str.casefold)
    ]

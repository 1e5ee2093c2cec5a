"""The cached list of a model year's complaints: counts in the entry, complaints as rows."""

import asyncio
from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from functools import partial

from pydantic import TypeAdapter
from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncConnection

from lotlantern.cache.resource import Resource, ValueWithRows
from lotlantern.complaints.counts import ComplaintCounts, count_complaints
from lotlantern.complaints.models import StoredComplaint
from lotlantern.database import copy_rows
from lotlantern.sources.client import Sources
from lotlantern.sources.nhtsa_complaints import ComplaintRecord, fetch_complaints


@dataclass(frozen=True)
class ProductCounts:
    """The complaints of a list that NHTSA files under one make and model."""

    make: str
    model: str
    counts: ComplaintCounts


def format_product_name(product: ProductCounts | ComplaintRecord) -> str:
    return f"{product.make}/{product.model}"


async def fetch_complaint_list(
    sources: Sources, year: int, names: Sequence[tuple[str, str]]
) -> ValueWithRows[list[ProductCounts]]:
    """Query every (make, model) of `names`. Several names may return the same complaints."""
    record_lists = await asyncio.gather(*(fetch_complaints(sources, year, *name) for name in names))
    records_by_number = {
        record.odi_number: record for records in reversed(record_lists) for record in records
    }
    records = sorted(
        records_by_number.values(),
        key=lambda record: (record.filed_date or date.min, record.odi_number),
        reverse=True,
    )
    return ValueWithRows(_count_by_product(records, year), partial(_replace_rows, records))


def _count_by_product(records: list[ComplaintRecord], year: int) -> list[ProductCounts]:
    records_by_name = defaultdict(list)
    for record in records:
        records_by_name[record.make, record.model].append(record)
    return [
        ProductCounts(make, model, count_complaints(product_records, year))
        for (make, model), product_records in records_by_name.items()
    ]


async def _replace_rows(
    records: list[ComplaintRecord], connection: AsyncConnection, list_key: str
) -> None:
    await connection.execute(delete(StoredComplaint).where(StoredComplaint.list_key == list_key))
    rows = (
        (
            list_key,
            position,
            record.odi_number,
            format_product_name(record),
            record.components,
            record.incident_date,
            record.filed_date,
            record.crash,
            record.fire,
            record.injury_count,
            record.death_count,
            record.summary,
        )
        for position, record in enumerate(records)
    )
    await copy_rows(connection, StoredComplaint.__table__, rows)


COMPLAINT_LIST = Resource("complaint_list", TypeAdapter(list[ProductCounts]), fetch_complaint_list)

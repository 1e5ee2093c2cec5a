"""NHTSA's complaints of one model name."""

import asyncio
import re
from dataclasses import dataclass
from datetime import date
from typing import Annotated

from pydantic import Field

from lotlantern.components import Component, categorize_component
from lotlantern.sources.client import Sources
from lotlantern.sources.parsing import (
    OrNone,
    SourceModel,
    iterate_rows,
    parse_counted_rows,
    parse_date,
)
from lotlantern.text import collapse_whitespace

# The largest model years have about 6,000 complaints of 1 kB each.
MAX_BODY_BYTES = 24_000_000
_ROWS_BETWEEN_YIELDS = 25
_DATE_FORMAT = "%m/%d/%Y"
# A comma followed by a space is part of a name: "SERVICE BRAKES, HYDRAULIC".
_COMPONENT_SEPARATOR = re.compile(r",(?! )")
_VIN_LENGTH = 17
_VIN = re.compile(r"(?=[0-9]{0,12}[a-z])[a-z0-9]{13}[0-9]{4}(?![0-9])", re.IGNORECASE | re.ASCII)

_PersonCount = Annotated[int, Field(ge=0, le=9999)]


@dataclass(frozen=True, slots=True)
class ComplaintRecord:
    """`make` and `model` name the vehicle complained about, which may not be the one queried."""

    odi_number: int
    make: str
    model: str
    components: tuple[Component, ...]
    summary: str
    incident_date: date | None
    filed_date: date | None
    crash: bool
    fire: bool
    injury_count: int
    death_count: int


class _Product(SourceModel):
    type: str
    year: OrNone[int] = Field(alias="productYear")
    make: str = Field(alias="productMake")
    model: str = Field(alias="productModel")


class _ComplaintRow(SourceModel):
    odi_number: int = Field(alias="odiNumber", ge=0, lt=2**63)
    components: OrNone[str]
    summary: OrNone[str]
    filed_date: OrNone[str] = Field(alias="dateComplaintFiled")
    incident_date: Annotated[OrNone[str], Field(alias="dateOfIncident")] = None
    crash: bool | None
    fire: bool | None
    injury_count: _PersonCount | None = Field(alias="numberOfInjuries")
    death_count: _PersonCount | None = Field(alias="numberOfDeaths")
    products: OrNone[list[OrNone[_Product]]] = None


async def fetch_complaints(
    sources: Sources, year: int, make: str, model: str
) -> list[ComplaintRecord]:
    response = await sources.nhtsa.get(
        "/complaints/complaintsByVehicle",
        {"make": make, "model": model, "modelYear": year},
        MAX_BODY_BYTES,
    )
    records = []
    for row in iterate_rows(parse_counted_rows(response), _ComplaintRow):
        records.append(_build_record(row, year, make, model))
        # Parsing in a thread would delay other requests more, through contention for the GIL.
        if len(records) % _ROWS_BETWEEN_YIELDS == 0:
            await asyncio.sleep(0)
    return records


def _build_record(row: _ComplaintRow, year: int, make: str, model: str) -> ComplaintRecord:
    filed_date = parse_date(row.filed_date, _DATE_FORMAT)
    product_make, product_model = _find_product_name(row, year, make, model)
    component_names = _COMPONENT_SEPARATOR.split(row.components or "")
    return ComplaintRecord(
        odi_number=row.odi_number,
        make=product_make,
        model=product_model,
        components=tuple(dict.fromkeys(map(categorize_component, component_names))),
        summary=_redact_vins(collapse_whitespace(row.summary or "")),
        incident_date=_parse_incident_date(row.incident_date, year, filed_date),
        filed_date=filed_date,
        crash=bool(row.crash),
        fire=bool(row.fire),
        injury_count=row.injury_count or 0,
        death_count=row.death_count or 0,
    )


def _find_product_name(row: _ComplaintRow, year: int, make: str, model: str) -> tuple[str, str]:
    """`products` also lists tires, child seats and other vehicles, in no fixed order."""
    names = [
        (collapse_whitespace(product.make), collapse_whitespace(product.model))
        for product in row.products or []
        if product and product.type == "Vehicle" and product.year == year
    ]
    return max(
        names, key=lambda name: (name[0] == make, model.startswith(name[1])), default=(make, model)
    )


def _parse_incident_date(text: str | None, model_year: int, filed_date: date | None) -> date | None:
    """Reject the placeholders of 1901 and 1969, and mistyped years."""
    incident_date = parse_date(text, _DATE_FORMAT)
    if incident_date and date(model_year - 1, 1, 1) <= incident_date <= (filed_date or date.max):
        return incident_date
    return None


def _redact_vins(text: str) -> str:
    """Replace full VINs with NHTSA's own redaction mark."""
    has_long_word = max(map(len, text.split(" "))) >= _VIN_LENGTH
    return _VIN.sub("[XXX]", text) if has_long_word else text

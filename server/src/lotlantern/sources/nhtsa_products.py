"""NHTSA's product lists, which hold the names that the complaints API accepts."""

from lotlantern.sources.client import Sources
from lotlantern.sources.parsing import NonEmptyText, SourceModel, parse_results

# Without `max`, the response is silently cut to one page.
_LIST_PARAMETERS: dict[str, str | int] = {"issueType": "c", "max": 5000}


class _MakeRow(SourceModel):
    make: NonEmptyText


class _ModelRow(SourceModel):
    model: NonEmptyText


async def fetch_makes(sources: Sources, year: int) -> list[str]:
    response = await sources.nhtsa.get(
        "/products/vehicle/makes", {"modelYear": year, **_LIST_PARAMETERS}
    )
    return sorted({row.make.upper() for row in parse_results(response, _MakeRow)})


async def fetch_models(sources: Sources, year: int, make: str) -> list[str]:
    """Names keep their double and trailing spaces, since queries must repeat them exactly."""
    response = await sources.nhtsa.get(
        "/products/vehicle/models", {"modelYear": year, "make": make, **_LIST_PARAMETERS}
    )
    return sorted({row.model for row in parse_results(response, _ModelRow)})

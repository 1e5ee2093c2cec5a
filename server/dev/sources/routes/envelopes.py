"""NHTSA's response envelopes, whose keys differ in letter case between endpoints."""

from collections.abc import Sequence

from fastapi.responses import JSONResponse

from dev.sources.records import Json

SUCCESS_MESSAGE = "Results returned successfully"


def wrap_results(rows: Sequence[Json]) -> JSONResponse:
    """The envelope of vPIC and SafetyRatings."""
    return JSONResponse({"Count": len(rows), "Message": SUCCESS_MESSAGE, "Results": rows})


def wrap_recalls(rows: Sequence[Json]) -> JSONResponse:
    body = {"Count": len(rows), "Message": SUCCESS_MESSAGE, "results": rows}
    return JSONResponse(body, 200 if rows else 400)


def wrap_lower_case(rows: Sequence[Json], empty_status_code: int = 200) -> JSONResponse:
    """The envelope of complaints and products."""
    body = {"count": len(rows), "message": SUCCESS_MESSAGE, "results": rows}
    return JSONResponse(body, 200 if rows else empty_status_code)

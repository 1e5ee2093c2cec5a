"""Validation shared by the sources' parsers."""

import json
from collections.abc import Iterator, Sequence
from datetime import date, datetime
from functools import lru_cache
from typing import Annotated, TypeVar

import structlog
from pydantic import (
    AliasChoices,
    BaseModel,
    ConfigDict,
    Field,
    ValidationError,
    ValidatorFunctionWrapHandler,
    WrapValidator,
)

from lotlantern.errors import UpstreamError
from lotlantern.sources.client import SourceResponse

logger = structlog.get_logger()

ModelT = TypeVar("ModelT", bound=BaseModel)
ValueT = TypeVar("ValueT")


class SourceModel(BaseModel):
    """Reads the source's keys through aliases, and its own cached JSON through field names."""

    model_config = ConfigDict(frozen=True, validate_by_name=True, allow_inf_nan=False)


def _discard_invalid(value: object, validate: ValidatorFunctionWrapHandler) -> object:
    try:
        return validate(value)
    except ValidationError:
        return None


# The sources write an unknown value as "", "0", "-1", "Not Rated" or "Not Applicable".
OrNone = Annotated[ValueT | None, WrapValidator(_discard_invalid)]
NonEmptyText = Annotated[str, Field(pattern=r"^[^\x00]*[^\s\x00][^\x00]*$")]


class Envelope(SourceModel):
    """The list envelope of vPIC and NHTSA. The case of its keys varies by endpoint."""

    count: int = Field(validation_alias=AliasChoices("Count", "count"))
    rows: list[object] = Field(validation_alias=AliasChoices("Results", "results"))


def parse_body(response: SourceResponse, model: type[ModelT]) -> ModelT:
    # Pydantic's JSON parser would reject a whole list for one bad byte or half an emoji.
    try:
        return model.model_validate(json.loads(response.body.decode(errors="replace")))
    except (ValueError, RecursionError) as error:
        raise UpstreamError(
            f"HTTP {response.status_code} body is not a valid {model.__name__}"
        ) from error


def check_status(status_code: int, *expected_status_codes: int) -> None:
    if status_code not in expected_status_codes:
        raise UpstreamError(f"Unexpected HTTP status {status_code}")


def parse_envelope(response: SourceResponse) -> Envelope:
    """NHTSA reports no rows as HTTP 400 with an empty envelope. Any other 400 is a failure."""
    check_status(response.status_code, 200, 400)
    envelope = parse_body(response, Envelope)
    if envelope.rows:
        check_status(response.status_code, 200)
    elif envelope.count:
        raise UpstreamError(f"Envelope has count={envelope.count} and no rows")
    return envelope


def parse_counted_rows(response: SourceResponse) -> list[object]:
    """Reject a list with fewer rows than its count. vPIC's count is not a number of rows."""
    envelope = parse_envelope(response)
    if envelope.count > len(envelope.rows):
        raise UpstreamError(f"Envelope has count={envelope.count} but {len(envelope.rows)} rows")
    return envelope.rows


def iterate_rows(rows: Sequence[object], model: type[ModelT]) -> Iterator[ModelT]:
    """Yield the valid rows. If none is valid, the shape has changed: that is a failure."""
    invalid_row_count = 0
    for row in rows:
        try:
            yield model.model_validate(row)
        except ValidationError:
            invalid_row_count += 1
    if rows and invalid_row_count == len(rows):
        raise UpstreamError(f"None of {len(rows)} rows is a valid {model.__name__}")
    if invalid_row_count:
        logger.warning("invalid_rows", model=model.__name__, row_count=invalid_row_count)


def parse_rows(rows: Sequence[object], model: type[ModelT]) -> list[ModelT]:
    return list(iterate_rows(rows, model))


def parse_results(response: SourceResponse, model: type[ModelT]) -> list[ModelT]:
    return parse_rows(parse_envelope(response).rows, model)


@lru_cache(maxsize=16_384)
def parse_date(text: str | None, date_format: str) -> date | None:
    try:
        return datetime.strptime(f"{text} +0000", f"{date_format} %z").date()
    except ValueError:
        return None

"""Turns a delimited file into records of known columns."""

import csv
import io
from collections import Counter
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import islice

import charset_normalizer

from lotlantern.inventory.errors import InvalidFeedError
from lotlantern.inventory.feed.columns import Column, ColumnIndexes, map_columns

MAX_FEED_BYTES = 100_000_000
MAX_ROW_COUNT = 100_000
MAX_HEADER_LINE = 50
MAX_HEADER_LENGTH = 20_000
DELIMITERS = ",\t|;"
REQUIRED_COLUMNS = (Column.YEAR, Column.MAKE, Column.MODEL, Column.PRICE, Column.MILEAGE)


@dataclass(frozen=True)
class Record:
    line: int
    # The non-blank values of each column, in order of precedence.
    values: dict[Column, list[str]]
    # Why the cells cannot be trusted to line up with the header.
    structure_error: str | None

    def list_values(self, column: Column) -> list[str]:
        return self.values.get(column, [])

    def get_value(self, column: Column) -> str:
        return next(iter(self.list_values(column)), "")


def clean_cell(cell: str) -> str:
    text = " ".join(cell.split())
    if not text.isprintable():
        text = "".join(filter(str.isprintable, text)).strip()
    # Spreadsheets force a cell to be text with 'value or ="value".
    return text[2:-1] if text.startswith('="') and text.endswith('"') else text.removeprefix("'")


def select_values(cells: list[str], column_indexes: ColumnIndexes) -> dict[Column, list[str]]:
    return {
        column: [value for i in indexes if i < len(cells) and (value := clean_cell(cells[i]))]
        for column, indexes in column_indexes.items()
    }


def decode_feed(data: bytes) -> str:
    if len(data) > MAX_FEED_BYTES:
        raise InvalidFeedError(f"The file is over the limit of {MAX_FEED_BYTES:,} bytes.")
    match = charset_normalizer.from_bytes(data, cp_isolation=["utf_8", "utf_16", "cp1252"]).best()
    if match is None:
        raise InvalidFeedError(
            "The file is not UTF-8, UTF-16 or Windows-1252 text. Export it as uncompressed CSV."
        )
    return str(match)


def find_header(lines: Iterator[str]) -> tuple[int, str, list[str]]:
    """Consume `lines` up to the first with a VIN column. Return its number, delimiter and cells.

    The header alone decides the delimiter, since photo lists put more pipes or commas in a row
    than the delimiter does.
    """
    for line_number, line in enumerate(islice(lines, MAX_HEADER_LINE), start=1):
        for delimiter in DELIMITERS:
            headers = next(
                csv.reader([line[:MAX_HEADER_LENGTH]], delimiter=delimiter, skipinitialspace=True)
            )
            column_indexes = map_columns(headers)
            if Column.VIN in column_indexes and len(column_indexes) > 1:
                return line_number, delimiter, headers
    raise InvalidFeedError(
        f"None of the first {MAX_HEADER_LINE} lines is a header with a VIN column. "
        "The file must be comma-, tab-, pipe- or semicolon-delimited, with a header row."
    )


def check_required_columns(column_indexes: ColumnIndexes, header_line: int) -> None:
    present = {
        Column.MILEAGE if column is Column.KILOMETERS else column for column in column_indexes
    }
    if missing := [column for column in REQUIRED_COLUMNS if column not in present]:
        names = ", ".join(repr(column.title()) for column in missing)
        raise InvalidFeedError(
            f"The header on line {header_line} has no recognized column for {names}. "
            "Rename the column, or add an empty one if the feed has no such value."
        )


def split_rows(
    lines: Iterator[str], delimiter: str, header_line: int
) -> list[tuple[int, list[str]]]:
    """Return the non-blank rows, each with the number of its first line."""
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True)
    rows: list[tuple[int, list[str]]] = []
    line = header_line + 1
    try:
        for cells in reader:
            if any(map(str.strip, cells)):
                rows.append((line, cells))
            if len(rows) > MAX_ROW_COUNT:
                raise InvalidFeedError(f"The file is over the limit of {MAX_ROW_COUNT:,} rows.")
            line = header_line + reader.line_num + 1
    except csv.Error as error:
        raise InvalidFeedError(f"Line {line}: {error}. Check for an unclosed quote.") from error
    return rows


def read_records(data: bytes) -> list[Record]:
    text = decode_feed(data)
    if not text.strip():
        return []
    lines = io.StringIO(text, newline="")
    header_line, delimiter, headers = find_header(lines)
    column_indexes = map_columns(headers)
    check_required_columns(column_indexes, header_line)
    rows = [row for row in split_rows(lines, delimiter, header_line) if row[1] != headers]
    usual_width = Counter(len(cells) for _, cells in rows).most_common(1)[0][0] if rows else 0
    return [
        Record(
            line,
            select_values(cells, column_indexes),
            check_width(cells, len(headers), usual_width),
        )
        for line, cells in rows
    ]


def check_width(cells: list[str], header_width: int, usual_width: int) -> str | None:
    if len(cells) == header_width:
        return None
    if len(cells) == usual_width and not any(map(str.strip, cells[header_width:])):
        return None
    return f"the row has {len(cells)} fields and the header has {header_width}"

"""Turns a delimited file into records of known columns."""

import csv
import io
import re
import statistics
from dataclasses import dataclass

import charset_normalizer

from lotlantern.inventory.errors import InvalidFeedError
from lotlantern.inventory.feed.columns import Column, ColumnIndexes, map_columns

MAX_FEED_BYTES = 100_000_000
MAX_ROW_COUNT = 100_000
MAX_HEADER_LINE = 50
MAX_LINE_PREFIX = 20_000
VIN_PATTERN = re.compile(r"[A-HJ-NPR-Z0-9]{17}")
DELIMITERS = ",\t|;"
REQUIRED_COLUMNS = (Column.YEAR, Column.MAKE, Column.MODEL, Column.PRICE, Column.MILEAGE)
# Not NFKC, which would also append a superscript to a price and "TM" to a model name.
FULL_WIDTH_TO_ASCII = {code + 0xFEE0: code for code in range(0x21, 0x7F)}


@dataclass(frozen=True)
class Header:
    line: int
    delimiter: str
    cells: list[str]
    column_indexes: ColumnIndexes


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
    text = " ".join(cell.translate(FULL_WIDTH_TO_ASCII).split())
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


def split_line(line: str, delimiter: str) -> list[str]:
    return next(csv.reader([line[:MAX_LINE_PREFIX]], delimiter=delimiter, skipinitialspace=True))


def find_header(lines: list[str]) -> Header:
    """Return the first line with a VIN column. Titles may precede it.

    The header alone decides the delimiter, since photo lists put more pipes or commas in a row
    than the delimiter does.
    """
    for line_number, line in enumerate(lines[:MAX_HEADER_LINE], start=1):
        for delimiter in DELIMITERS:
            cells = split_line(line, delimiter)
            column_indexes = map_columns(cells)
            if Column.VIN in column_indexes and len(column_indexes) > 1:
                return Header(line_number, delimiter, cells, column_indexes)
    raise InvalidFeedError(
        f"None of the first {MAX_HEADER_LINE} lines is a header with a VIN column. "
        "The file must be comma-, tab-, pipe- or semicolon-delimited, with a header row."
    )


def check_required_columns(header: Header) -> None:
    present = {
        Column.MILEAGE if column is Column.KILOMETERS else column
        for column in header.column_indexes
    }
    if missing := [column for column in REQUIRED_COLUMNS if column not in present]:
        names = ", ".join(repr(column.title()) for column in missing)
        raise InvalidFeedError(
            f"The header on line {header.line} has no recognized column for {names}. "
            "Rename the column, or add an empty one if the feed has no such value."
        )


def check_continuation_lines(lines: list[str], header: Header) -> None:
    """A quoted field may span `lines`, but one that holds another car's row was never closed."""
    for line in lines:
        values = select_values(split_line(line, header.delimiter), header.column_indexes)
        if any(map(VIN_PATTERN.fullmatch, values[Column.VIN])) and values[Column.YEAR]:
            raise csv.Error("a quoted field runs into the next row")


def split_rows(lines: list[str], header: Header) -> dict[int, list[str]]:
    """Return the cells of each non-blank row, by the number of its first line."""
    reader = csv.reader(lines[header.line :], delimiter=header.delimiter, skipinitialspace=True)
    rows: dict[int, list[str]] = {}
    first_line = header.line + 1
    try:
        for cells in reader:
            last_line = header.line + reader.line_num
            check_continuation_lines(lines[first_line:last_line], header)
            if any(map(str.strip, cells)) and cells != header.cells:
                rows[first_line] = cells
            if len(rows) > MAX_ROW_COUNT:
                raise InvalidFeedError(f"The file is over the limit of {MAX_ROW_COUNT:,} rows.")
            first_line = last_line + 1
    except csv.Error as error:
        message = f"Line {first_line}: {error}. Check for an unclosed quote."
        raise InvalidFeedError(message) from error
    return rows


def find_width_error(cells: list[str], header: Header, usual_width: int) -> str | None:
    """Some exporters end every row, or only the header, with a delimiter."""
    header_width = len(header.cells)
    unpaired_cells = cells[header_width:] + header.cells[len(cells) :]
    if len(cells) in (header_width, usual_width) and not any(map(str.strip, unpaired_cells)):
        return None
    return f"the row has {len(cells)} fields and the header has {header_width}"


def read_records(data: bytes) -> list[Record]:
    text = decode_feed(data)
    if not text.strip():
        return []
    lines = io.StringIO(text, newline="").readlines()
    header = find_header(lines)
    check_required_columns(header)
    rows = split_rows(lines, header)
    usual_width = statistics.mode(map(len, rows.values())) if rows else 0
    return [
        Record(
            line,
            select_values(cells, header.column_indexes),
            find_width_error(cells, header, usual_width),
        )
        for line, cells in rows.items()
    ]

"""NHTSA's recall flat files, the only list of the model names that recalls are filed under."""

import asyncio
import sys
import zlib
from collections.abc import Iterable
from tempfile import TemporaryFile
from typing import IO, NamedTuple
from zipfile import BadZipFile, ZipFile

from lotlantern.errors import UpstreamError, UpstreamTimeoutError
from lotlantern.sources.client import Sources
from lotlantern.sources.parsing import check_status

FLAT_FILE_PATHS = (
    "/odi/ffdd/rcl/FLAT_RCL_PRE_2010.zip",
    "/odi/ffdd/rcl/FLAT_RCL_POST_2010.zip",
)
MAX_ARCHIVE_BYTES = 200_000_000
MAX_TEXT_BYTES = 3_000_000_000
DOWNLOAD_TIMEOUT_SECONDS = 600
_COLUMN_COUNT = 29
_UNKNOWN_YEAR = 9999


class RecallName(NamedTuple):
    year: int
    make: str
    model: str


async def fetch_recall_names(sources: Sources) -> set[RecallName]:
    """Stream both files through a temporary file, and parse them off the event loop."""
    names: set[RecallName] = set()
    for path in FLAT_FILE_PATHS:
        with TemporaryFile() as file:
            await _download_archive(sources, path, file)
            names |= await asyncio.to_thread(_read_archive, file)
    return names


async def _download_archive(sources: Sources, path: str, file: IO[bytes]) -> None:
    try:
        async with asyncio.timeout(DOWNLOAD_TIMEOUT_SECONDS):
            check_status(await sources.nhtsa_files.download(path, file, MAX_ARCHIVE_BYTES), 200)
    except TimeoutError as error:
        raise UpstreamTimeoutError(f"Download of {path} timed out") from error


def _read_archive(file: IO[bytes]) -> set[RecallName]:
    try:
        with ZipFile(file) as archive:
            member = max(archive.infolist(), key=lambda info: info.file_size)
            if member.file_size > MAX_TEXT_BYTES:
                raise UpstreamError(f"Recall flat file exceeds {MAX_TEXT_BYTES} bytes")
            with archive.open(member) as text:
                return _parse_lines(text)
    except (BadZipFile, EOFError, ValueError, zlib.error) as error:
        raise UpstreamError("Recall flat file is not a complete zip archive") from error


def _parse_lines(lines: Iterable[bytes]) -> set[RecallName]:
    names = set()
    last_line = b""
    for line in lines:
        if not line.isspace():
            last_line = line
        if name := _parse_line(line):
            names.add(name)
    if not names or last_line.count(b"\t") + 1 < _COLUMN_COUNT:
        raise UpstreamError("Recall flat file has no valid row, or its last row is truncated")
    return names


def _parse_line(line: bytes) -> RecallName | None:
    """Columns 3 to 5 are the make, the model and the year. Quotes have no meaning."""
    columns = line.split(b"\t", 5)
    if len(columns) < 6 or not (len(columns[4]) == 4 and columns[4].isdigit()):
        return None
    year = int(columns[4])
    make = _decode_name(columns[2])
    model = _decode_name(columns[3].removeprefix(b"redundant "))
    return RecallName(year, make, model) if make and model and year != _UNKNOWN_YEAR else None


def _decode_name(column: bytes) -> str:
    return sys.intern(column.replace(b"\0", b"").decode(errors="replace").strip().upper())

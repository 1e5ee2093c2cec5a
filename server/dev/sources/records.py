"""Reads the sample data files."""

import tomllib
from datetime import date
from pathlib import Path
from typing import Any

from pydantic import BaseModel, ConfigDict

DATA_DIRECTORY = Path(__file__).parent / "data"
# A constant, so that the sample data is the same on every day.
LATEST_RECORD_DATE = date(2026, 12, 18)
# NHTSA's older records are in upper case.
FIRST_MIXED_CASE_YEAR = 2011

Json = dict[str, Any]


class Record(BaseModel):
    model_config = ConfigDict(frozen=True, extra="forbid")


def read_toml(path: Path) -> Json:
    return tomllib.loads(path.read_text(encoding="utf-8"))

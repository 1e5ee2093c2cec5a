"""The sample vehicle table, one file in data/vehicles/ for each model."""

import tomllib
from pathlib import Path

from pydantic import BaseModel, ConfigDict

from lotlantern.vehicle import BodyStyle, CabType, DriveType, Powertrain

DATA_DIRECTORY = Path(__file__).parent / "data"
PRICE_YEAR = 2026
YEARLY_VALUE_RETENTION = 0.9


class Record(BaseModel):
    model_config = ConfigDict(frozen=True, extra="forbid")


class Trim(Record):
    """What vPIC decodes from `vin_prefix`, the first eight characters of a VIN."""

    name: str
    vin_prefix: str
    drive: DriveType
    liters: float | None = None
    cylinders: int | None = None
    powertrain: Powertrain = "gasoline"
    cab: CabType | None = None


class Variant(Record):
    """A crash-tested variant. `stars` is overall, frontal, side and rollover; 0 is not rated."""

    body: str
    drive: str
    stars: tuple[int, int, int, int]
    listing_name: str | None = None


class Configuration(Record):
    """An EPA configuration. `mpg` is city, highway and combined."""

    name: str
    transmission: str
    drive: DriveType
    mpg: tuple[int, int, int]
    liters: float | None = None
    cylinders: int | None = None
    is_turbo: bool = False
    is_premium: bool = False
    powertrain: Powertrain = "gasoline"
    range_miles: int = 0


class NotableRecall(Record):
    """A defect of data/defects.toml that `years` always have, filed under `recall_name` if set."""

    defect: str
    years: list[int]
    recall_name: str | None = None


class SampleModel(Record):
    """`counts` maps each model year to its numbers of complaints and recalls.

    `model` and `series` are vPIC's names. NHTSA files recalls under `recall_names`, and
    complaints and ratings under `listing_names`. A model without them is known to vPIC only.
    """

    make: str
    model: str
    series: str | None = None
    manufacturer: str
    body_style: BodyStyle
    door_count: int = 4
    plant_code: str
    new_price: int
    is_heavy_duty: bool = False
    counts: dict[int, tuple[int, int]]
    trims: list[Trim]
    recall_names: list[str] = []
    listing_names: list[str] = []
    top_topic: str | None = None
    notable_recalls: list[NotableRecall] = []
    variants: list[Variant] = []
    configurations: list[Configuration] = []

    @property
    def years(self) -> list[int]:
        return sorted(self.counts)

    @property
    def display_name(self) -> str:
        return f"{self.model} {self.series}" if self.series else self.model

    def estimate_price(self, year: int) -> int:
        """Return a typical asking price for `year`, in dollars."""
        return int(round(self.new_price * YEARLY_VALUE_RETENTION ** (PRICE_YEAR - year), -2))


SAMPLE_MODELS = [
    SampleModel.model_validate(tomllib.loads(path.read_text(encoding="utf-8")))
    for path in sorted((DATA_DIRECTORY / "vehicles").glob("*.toml"))
]


def find_models(year: int, make: str | None = None) -> list[SampleModel]:
    """Return the models of `year`, and of `make` if it is given, in any letter case."""
    return [
        model
        for model in SAMPLE_MODELS
        if year in model.counts and (make is None or model.make.upper() == make.upper())
    ]

"""The sample vehicle table, one file in data/vehicles/ for each model."""

from dev.sources.records import DATA_DIRECTORY, Record, read_toml
from lotlantern.vehicle import BodyStyle, CabType, DriveType, Powertrain

PRICE_YEAR = 2026
YEARLY_VALUE_RETENTION = 0.9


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
    recall_names: tuple[str, ...] = ()
    listing_names: tuple[str, ...] = ()
    top_topic: str | None = None
    notable_recalls: tuple[NotableRecall, ...] = ()
    variants: tuple[Variant, ...] = ()
    configurations: tuple[Configuration, ...] = ()

    @property
    def years(self) -> list[int]:
        return sorted(self.counts)

    @property
    def powertrains(self) -> set[Powertrain]:
        return {trim.powertrain for trim in self.trims}

    @property
    def display_name(self) -> str:
        return f"{self.model} {self.series}" if self.series else self.model

    def estimate_price(self, year: int) -> int:
        """Return a typical asking price for `year`, in dollars."""
        return int(round(self.new_price * YEARLY_VALUE_RETENTION ** (PRICE_YEAR - year), -2))


class ConditionalRecord(Record):
    """Text that fits only vehicles with one of `powertrains`, from `first_year` on."""

    powertrains: set[Powertrain] | None = None
    first_year: int = 0

    def is_applicable(self, model: SampleModel, year: int) -> bool:
        has_powertrain = self.powertrains is None or bool(self.powertrains & model.powertrains)
        return has_powertrain and year >= self.first_year


SAMPLE_MODELS = [
    SampleModel.model_validate(read_toml(path))
    for path in sorted((DATA_DIRECTORY / "vehicles").glob("*.toml"))
]


def find_models(year: int, make: str | None = None) -> list[SampleModel]:
    """Return the models of `year`, and of `make` if it is given, in any letter case."""
    return [
        model
        for model in SAMPLE_MODELS
        if year in model.counts and (make is None or model.make.upper() == make.upper())
    ]


def find_listed_model(year: int, make: str, name: str) -> SampleModel | None:
    """Return the model that has `name` among its `listing_names`."""
    return next((m for m in find_models(year, make) if name.upper() in m.listing_names), None)

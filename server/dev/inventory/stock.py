"""Generates each sample dealer's cars from the sample vehicle table, deterministically."""

from collections.abc import Iterator
from dataclasses import dataclass, replace
from itertools import count
from random import Random

from dev.inventory.dealers import DEALERS, METROS, SHOWCASE_METRO, SampleDealer
from dev.inventory.photos import PAINTS_BY_BODY_STYLE
from dev.samples import SAMPLES
from dev.sources.vehicles import PRICE_YEAR, SAMPLE_MODELS, SampleModel, Trim
from dev.sources.vins import build_vin, decode_year

DEFAULT_YEAR = 2019
# Price context needs 9 cars of one model year with similar mileage.
COMPARABLE_GROUP_SIZE = 9
YEARLY_MILEAGE = 8_500
MILEAGE_SPREAD = 10_000
PRICE_CUT_SHARE = 0.15
MIN_EXOTIC_PRICE = 150_000


@dataclass(frozen=True)
class SampleCar:
    vin: str
    model: SampleModel
    trim: Trim
    year: int
    price: int | None
    mileage: int | None
    # None for a car without photos.
    paint: str | None
    price_cut: int


def get_sample_year(model: SampleModel) -> int:
    """Return the year of the model's sample VIN, whose report leads to these listings."""
    prefixes = tuple(trim.vin_prefix for trim in model.trims)
    years = (decode_year(sample.vin) for sample in SAMPLES if sample.vin.startswith(prefixes))
    return next(years, None) or DEFAULT_YEAR


def generate_car(random: Random, model: SampleModel, year: int, serial_number: int) -> SampleCar:
    trim = random.choice(model.trims)
    mileage_offset = random.randint(-MILEAGE_SPREAD, MILEAGE_SPREAD)
    price_factor = random.gauss(1, 0.045) - mileage_offset / 200_000
    return SampleCar(
        vin=build_vin(model, trim, year, serial_number),
        model=model,
        trim=trim,
        year=year,
        price=round(model.estimate_price(year) * price_factor / 50) * 50,
        mileage=(PRICE_YEAR - year) * YEARLY_MILEAGE + mileage_offset,
        paint=random.choice(PAINTS_BY_BODY_STYLE[model.body_style]),
        price_cut=random.choice((250, 500, 750, 1000)) if random.random() < PRICE_CUT_SHARE else 0,
    )


def list_model_years(random: Random, metro: str) -> Iterator[tuple[SampleModel, int]]:
    """Yield one item for each car of `metro`."""
    for model in SAMPLE_MODELS:
        if model.new_price >= MIN_EXOTIC_PRICE:
            continue
        sample_year = get_sample_year(model)
        years = [year for year in model.years if abs(year - sample_year) <= 2]
        if metro == SHOWCASE_METRO:
            yield from ((model, year) for year in years * COMPARABLE_GROUP_SIZE)
        else:
            yield from [(model, sample_year)] * COMPARABLE_GROUP_SIZE
            yield model, random.choice(years)


def generate_edge_cases(random: Random, serial_numbers: Iterator[int]) -> list[SampleCar]:
    """Return cars without a photo, a price or a mileage, and one with the longest text."""
    models = {model.model: model for model in SAMPLE_MODELS}
    rogues = [generate_car(random, models["Rogue"], 2017, next(serial_numbers)) for _ in range(3)]
    glc = models["GLC-Class"]
    glc_coupe = glc.model_copy(update={"trims": [trim for trim in glc.trims if "AMG" in trim.name]})
    return [
        replace(rogues[0], paint=None),
        replace(rogues[1], price=None, price_cut=0),
        replace(rogues[2], mileage=None),
        replace(
            generate_car(random, glc_coupe, 2019, next(serial_numbers)),
            price=249_900,
            price_cut=12_500,
        ),
    ]


def generate_stock() -> dict[SampleDealer, list[SampleCar]]:
    random = Random(78704)
    serial_numbers = count(100_003, 97)
    stock: dict[SampleDealer, list[SampleCar]] = {dealer: [] for dealer in DEALERS}
    for metro, dealers in METROS.items():
        for model, year in list_model_years(random, metro):
            car = generate_car(random, model, year, next(serial_numbers))
            dealer = random.choice(dealers)
            # A dealer with price cuts takes two imports, so half of the dealers have none.
            has_price_cuts = metro == SHOWCASE_METRO or dealer == dealers[0]
            stock[dealer].append(car if has_price_cuts else replace(car, price_cut=0))
    stock[METROS[SHOWCASE_METRO][0]] += generate_edge_cases(random, serial_numbers)
    return stock

"""Reads the cars of a feed, and sorts out the rows that are new, sold or bad."""

import html
import re
from dataclasses import dataclass, field

from pydantic import HttpUrl, TypeAdapter, ValidationError

from lotlantern.clock import get_utc_now
from lotlantern.inventory.feed.columns import Column
from lotlantern.inventory.feed.numbers import parse_mileage, parse_number, parse_price
from lotlantern.inventory.feed.table import VIN_PATTERN, Record, read_records
from lotlantern.inventory.models import MAX_PHOTOS_PER_LISTING
from lotlantern.inventory.schemas import BadRow
from lotlantern.vehicle import FIRST_MODEL_YEAR, get_last_model_year

MAX_NAME_LENGTH = 80
MAX_TRIM_LENGTH = 200

# A comma or semicolon ends a URL only if another URL follows it.
_PHOTO_URL = re.compile(r"https?://(?:[^\s\"'|<>,;]+|[,;](?![\s,;]*(?:https?://|$)))+", re.I)
# Exports write "no date" as blank, zeros, or a day of 1899, 1900 or 1970.
_RECENT_DATE = re.compile(r"20[0-9]{2}|^[0-9]{1,2}/[0-9]{1,2}/[1-5][0-9]$")
_HTTP_URL = TypeAdapter(HttpUrl)
_TRUE_VALUES = {"y", "yes", "t", "true", "1", "x"}
_FALSE_VALUES = {"n", "no", "f", "false", "0"}
_NEW_VALUES = {"n", "new", "newcar", "newvehicle", "brandnew"}
_SOLD_VALUES = {"sold", "notavailable", "unavailable", "outofstock", "deleted", "wholesale"}


@dataclass(frozen=True)
class FeedCar:
    vin: str
    year: int
    make: str
    model: str
    trim: str | None
    price: int | None
    mileage: int | None
    url: str | None
    photo_urls: list[str]


@dataclass
class Feed:
    row_count: int
    cars: list[FeedCar] = field(default_factory=list)
    bad_rows: list[BadRow] = field(default_factory=list)
    new_car_count: int = 0
    sold_car_count: int = 0


def has_value(record: Record, column: Column, values: set[str]) -> bool:
    return any(
        re.sub(r"[^a-z0-9]", "", value.lower()) in values for value in record.list_values(column)
    )


def is_new_car(record: Record) -> bool:
    return (
        has_value(record, Column.CONDITION, _NEW_VALUES)
        or has_value(record, Column.AVAILABILITY, {"new"})
        or has_value(record, Column.IS_NEW, _TRUE_VALUES | {"new"})
        or has_value(record, Column.IS_USED, _FALSE_VALUES | {"new"})
    )


def is_sold_car(record: Record) -> bool:
    return (
        has_value(record, Column.AVAILABILITY, _SOLD_VALUES)
        or has_value(record, Column.IS_SOLD, _TRUE_VALUES)
        or _RECENT_DATE.search(record.get_value(Column.SALE_DATE)) is not None
    )


def find_vin(record: Record) -> str | None:
    vin = re.sub(r"[ -]", "", record.get_value(Column.VIN)).upper()
    return vin if VIN_PATTERN.fullmatch(vin) else None


def read_year(record: Record) -> int:
    text = record.get_value(Column.YEAR)
    year = parse_number(text)
    last_year = get_last_model_year(get_utc_now())
    if year is None or not FIRST_MODEL_YEAR <= year <= last_year or year % 1:
        raise ValueError(f"year {text!r} is not between {FIRST_MODEL_YEAR} and {last_year}")
    return int(year)


def read_name(record: Record, column: Column) -> str:
    name = html.unescape(record.get_value(column))
    if not any(map(str.isalnum, name)):
        raise ValueError(f"{column} is blank")
    if len(name) > MAX_NAME_LENGTH:
        raise ValueError(f"{column} is longer than {MAX_NAME_LENGTH} characters")
    return name


def read_price(record: Record) -> int | None:
    currency = record.get_value(Column.CURRENCY)
    if currency.upper() not in ("", "USD", "US", "US$", "$"):
        raise ValueError(f"currency {currency!r} is not USD")
    return next(filter(None, map(parse_price, record.list_values(Column.PRICE))), None)


def read_mileage(record: Record) -> int | None:
    unit = record.get_value(Column.MILEAGE_UNIT)
    readings = [(text, unit) for text in record.list_values(Column.MILEAGE)]
    readings += [(text, "km") for text in record.list_values(Column.KILOMETERS)]
    return next(filter(None, (parse_mileage(*reading) for reading in readings)), None)


def read_url(record: Record) -> str | None:
    """Return the car's page if it is an http or https URL. Otherwise the dealer's is used."""
    try:
        return str(_HTTP_URL.validate_python(record.get_value(Column.URL)))
    except ValidationError:
        return None


def read_photo_urls(record: Record) -> list[str]:
    # JSON encoders may escape the slashes of a URL.
    text = " ".join(record.list_values(Column.PHOTOS)).replace("\\/", "/")
    return list(dict.fromkeys(_PHOTO_URL.findall(text)))[:MAX_PHOTOS_PER_LISTING]


def read_car(record: Record) -> FeedCar:
    vin = find_vin(record)
    if vin is None:
        text = record.get_value(Column.VIN)
        raise ValueError(f"VIN {text!r} is not 17 letters and digits without I, O and Q")
    return FeedCar(
        vin=vin,
        year=read_year(record),
        make=read_name(record, Column.MAKE),
        model=read_name(record, Column.MODEL),
        trim=html.unescape(record.get_value(Column.TRIM))[:MAX_TRIM_LENGTH] or None,
        price=read_price(record),
        mileage=read_mileage(record),
        url=read_url(record),
        photo_urls=read_photo_urls(record),
    )


def add_record(feed: Feed, record: Record, lines_by_vin: dict[str, int]) -> None:
    if record.structure_error:
        raise ValueError(record.structure_error)
    if is_new_car(record):
        feed.new_car_count += 1
    elif is_sold_car(record):
        feed.sold_car_count += 1
    else:
        car = read_car(record)
        if lines_by_vin.setdefault(car.vin, record.line) != record.line:
            raise ValueError(f"the VIN is already on line {lines_by_vin[car.vin]}")
        feed.cars.append(car)


def read_feed(data: bytes) -> Feed:
    records = read_records(data)
    feed = Feed(row_count=len(records))
    lines_by_vin: dict[str, int] = {}
    for record in records:
        try:
            add_record(feed, record, lines_by_vin)
        except ValueError as error:
            feed.bad_rows.append(BadRow(line=record.line, vin=find_vin(record), cause=str(error)))
    return feed

"""Generates the recall campaigns of a sample model year."""

from dataclasses import dataclass
from datetime import date, timedelta
from random import Random

from dev.sources.records import DATA_DIRECTORY, LATEST_RECORD_DATE, read_toml
from dev.sources.vehicles import ConditionalRecord, SampleModel

MAX_CAMPAIGN_AGE_DAYS = 5 * 365


class Defect(ConditionalRecord):
    component: str
    summary: str
    consequence: str
    remedy: str
    supplier: str | None = None
    is_notable: bool = False
    is_do_not_drive: bool = False
    is_park_outside: bool = False


@dataclass(frozen=True)
class Campaign:
    number: str
    received_date: date
    defect: Defect
    recall_names: tuple[str, ...]


DEFECTS = {
    name: Defect.model_validate(fields)
    for name, fields in read_toml(DATA_DIRECTORY / "defects.toml").items()
}


def choose_defects(
    model: SampleModel, year: int, random: Random
) -> list[tuple[Defect, tuple[str, ...]]]:
    """Return the year's defects, each with the model names that it is filed under."""
    notable = [
        (
            DEFECTS[recall.defect],
            (recall.recall_name,) if recall.recall_name else model.recall_names,
        )
        for recall in model.notable_recalls
        if year in recall.years
    ]
    candidates = [d for d in DEFECTS.values() if not d.is_notable and d.is_applicable(model, year)]
    _, recall_count = model.counts[year]
    ordinary = random.sample(candidates, recall_count - len(notable))
    return [(defect, model.recall_names) for defect in ordinary] + notable


def generate_campaigns(model: SampleModel, year: int) -> list[Campaign]:
    """Return the campaigns in no date order, as NHTSA does."""
    random = Random(f"recalls {year} {model.make} {model.model}")
    defects = choose_defects(model, year, random)
    first_date = date(year, 1, 1)
    day_count = min((LATEST_RECORD_DATE - first_date).days, MAX_CAMPAIGN_AGE_DAYS)
    # NHTSA numbers campaigns through the calendar year, so distinct days give distinct numbers.
    dates = [first_date + timedelta(days) for days in random.sample(range(day_count), len(defects))]
    return [
        Campaign(format_campaign_number(received_date, defect), received_date, defect, names)
        for received_date, (defect, names) in zip(dates, defects, strict=True)
    ]


def format_campaign_number(received_date: date, defect: Defect) -> str:
    campaign_type = "E" if defect.supplier else "V"
    return f"{received_date:%y}{campaign_type}{received_date.timetuple().tm_yday * 2:03}000"

"""Counts of complaints. Counts of disjoint sets can be added."""

from collections import Counter
from collections.abc import Iterable
from dataclasses import dataclass, field

from lotlantern.complaints.schemas import Severity
from lotlantern.components import Component
from lotlantern.sources.nhtsa_complaints import ComplaintRecord

# "First 3 years" ends with the second calendar year after the model year.
EARLY_WINDOW_YEARS = 2


@dataclass
class ComplaintCounts:
    total: int = 0
    early: int = 0
    by_component: Counter[Component] = field(default_factory=Counter)
    by_severity: Counter[Severity] = field(default_factory=Counter)

    def rank_components(self) -> list[tuple[Component, int]]:
        return sorted(self.by_component.items(), key=lambda item: (-item[1], item[0]))

    def find_top_component(self) -> Component | None:
        return next((name for name, _ in self.rank_components() if name != "other"), None)


def count_complaints(records: list[ComplaintRecord], model_year: int) -> ComplaintCounts:
    last_early_year = model_year + EARLY_WINDOW_YEARS
    severity_counts: dict[Severity, int] = {
        "crash": sum(record.crash for record in records),
        "fire": sum(record.fire for record in records),
        "injury": sum(record.injury_count > 0 for record in records),
        "death": sum(record.death_count > 0 for record in records),
    }
    return ComplaintCounts(
        total=len(records),
        early=sum(
            record.filed_date.year <= last_early_year for record in records if record.filed_date
        ),
        by_component=Counter(name for record in records for name in record.components),
        by_severity=Counter(severity_counts),
    )


def sum_counts(parts: Iterable[ComplaintCounts]) -> ComplaintCounts:
    result = ComplaintCounts()
    for part in parts:
        result.total += part.total
        result.early += part.early
        result.by_component += part.by_component
        result.by_severity += part.by_severity
    return result

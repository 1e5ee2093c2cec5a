"""Merges the recalls of several names into one ordered list."""

from collections import defaultdict
from collections.abc import Mapping
from datetime import date

from lotlantern.components import categorize_component
from lotlantern.matching import NameMatch, format_searched_names
from lotlantern.recalls.schemas import Recall
from lotlantern.recalls.titles import format_title
from lotlantern.sources.nhtsa_recalls import RecallRecord


def merge_recalls(records_by_name: Mapping[NameMatch, list[RecallRecord]]) -> list[Recall]:
    """Return one recall per campaign: do-not-drive, then park-outside, then newest first."""
    filings_by_campaign = defaultdict(list)
    for name, records in records_by_name.items():
        for record in records:
            filings_by_campaign[record.campaign_id].append((name, record))
    return sorted(map(_build_recall, filings_by_campaign.values()), key=_get_urgency, reverse=True)


def _build_recall(filings: list[tuple[NameMatch, RecallRecord]]) -> Recall:
    names = [name for name, _ in filings]
    records = [record for _, record in filings]
    is_variant_only = all(name.is_variant for name in names)
    first = records[0]
    return Recall(
        campaign_id=first.campaign_id,
        component=format_title(first.component),
        component_category=categorize_component(first.component),
        summary=first.summary,
        consequence=first.consequence,
        remedy=first.remedy,
        report_date=first.report_date,
        is_do_not_drive=any(record.is_do_not_drive for record in records),
        is_park_outside=any(record.is_park_outside for record in records),
        is_aftermarket=first.is_aftermarket,
        variant_names=format_searched_names(names) if is_variant_only else [],
    )


def _get_urgency(recall: Recall) -> tuple[bool, bool, date, str]:
    return (
        recall.is_do_not_drive,
        recall.is_park_outside and not recall.is_do_not_drive,
        recall.report_date or date.min,
        recall.campaign_id,
    )

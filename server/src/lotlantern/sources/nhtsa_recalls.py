"""NHTSA's recalls of one model name."""

import html
import re
from datetime import date
from typing import Annotated

from pydantic import Field

from lotlantern.errors import UpstreamError
from lotlantern.sources.client import Sources
from lotlantern.sources.parsing import (
    NonEmptyText,
    OrNone,
    SourceModel,
    parse_counted_rows,
    parse_date,
    parse_rows,
)
from lotlantern.text import collapse_whitespace, convert_to_sentence_case

UNREADABLE_SUMMARY = "NHTSA lists a recall here that we couldn't read. Check this vehicle at NHTSA."
_HTML_TAG = re.compile(r"</?[a-z][a-z0-9]*(\s[^<>]*)?/?>", re.IGNORECASE)
_PART_CAMPAIGN = re.compile(r"[0-9]{2}[ETC]")


class RecallRecord(SourceModel):
    """Text is plain and in sentence case. `component` is NHTSA's colon-separated hierarchy."""

    campaign_id: str
    component: str
    summary: str
    consequence: str
    remedy: str
    report_date: date | None
    is_do_not_drive: bool
    is_park_outside: bool
    is_aftermarket: bool


class _RecallRow(SourceModel):
    """Every field is optional, so that no campaign is dropped for a malformed field."""

    campaign_id: Annotated[OrNone[NonEmptyText], Field(alias="NHTSACampaignNumber")] = None
    component: Annotated[OrNone[str], Field(alias="Component")] = None
    summary: Annotated[OrNone[str], Field(alias="Summary")] = None
    consequence: Annotated[OrNone[str], Field(alias="Consequence")] = None
    remedy: Annotated[OrNone[str], Field(alias="Remedy")] = None
    report_date: Annotated[OrNone[str], Field(alias="ReportReceivedDate")] = None
    is_do_not_drive: Annotated[OrNone[bool], Field(alias="parkIt")] = None
    is_park_outside: Annotated[OrNone[bool], Field(alias="parkOutSide")] = None


async def fetch_recalls(sources: Sources, year: int, make: str, model: str) -> list[RecallRecord]:
    response = await sources.nhtsa.get(
        "/recalls/recallsByVehicle", {"make": make, "model": model, "modelYear": year}
    )
    raw_rows = parse_counted_rows(response)
    rows = parse_rows([row if isinstance(row, dict) else {} for row in raw_rows], _RecallRow)
    if rows and not any(row.campaign_id and row.summary for row in rows):
        raise UpstreamError(f"None of {len(rows)} recalls has a campaign number and a summary")
    names = tuple(f"{make} {model}".split())
    return [_build_record(row, number, names) for number, row in enumerate(rows, 1)]


def _build_record(row: _RecallRow, row_number: int, names: tuple[str, ...]) -> RecallRecord:
    campaign_id = (row.campaign_id or f"Unknown {row_number}").strip()
    return RecallRecord(
        campaign_id=campaign_id,
        component=collapse_whitespace(row.component or "UNKNOWN OR OTHER"),
        summary=_clean_text(row.summary, names) or UNREADABLE_SUMMARY,
        consequence=_clean_text(row.consequence, names),
        remedy=_clean_text(row.remedy, names),
        report_date=parse_date(row.report_date, "%d/%m/%Y"),
        is_do_not_drive=bool(row.is_do_not_drive),
        is_park_outside=bool(row.is_park_outside),
        is_aftermarket=bool(_PART_CAMPAIGN.match(campaign_id)),
    )


def _clean_text(text: str | None, names: tuple[str, ...]) -> str:
    plain_text = collapse_whitespace(html.unescape(_HTML_TAG.sub(" ", text or "")))
    return convert_to_sentence_case(plain_text, names)

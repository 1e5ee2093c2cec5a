"""NHTSA's two recall flat files, which list the model names of the recall API."""

from io import BytesIO
from typing import Literal
from zipfile import ZIP_DEFLATED, ZipFile

from fastapi import APIRouter, Response

from dev.sources.campaigns import Campaign, generate_campaigns
from dev.sources.faults import CurrentFaults
from dev.sources.vehicles import SAMPLE_MODELS

router = APIRouter()

Period = Literal["PRE", "POST"]
# The values of a row by column number, from 1.
Row = dict[int, str]

COLUMN_COUNT = 29
# The files cover more than cars, and a file without a row would count as truncated.
TRAILER_ROW = {2: "10V001000", 3: "REDFERN", 4: "UTILITY TRAILER", 5: "2009", 11: "V"}


def build_row(campaign: Campaign, year: int, make: str, name: str) -> Row:
    return {
        2: campaign.number,
        3: make.upper(),
        4: name,
        5: str(year),
        7: campaign.defect.component,
        11: campaign.number[2],
        16: f"{campaign.received_date:%Y%m%d}",
        20: campaign.defect.summary,
        28: "Yes" if campaign.defect.is_do_not_drive else "No",
        29: "Yes" if campaign.defect.is_park_outside else "No",
    }


def list_rows(period: Period) -> list[Row]:
    return [
        build_row(campaign, year, model.make, name)
        for model in SAMPLE_MODELS
        for year in model.years
        for campaign in generate_campaigns(model, year)
        if (campaign.received_date.year < 2010) == (period == "PRE")
        for name in campaign.recall_names
    ]


def format_line(record_id: int, row: Row) -> str:
    values = (row.get(number, "") for number in range(2, COLUMN_COUNT + 1))
    return "\t".join((str(record_id), *values)) + "\r\n"


@router.get("/odi/ffdd/rcl/FLAT_RCL_{period}_2010.zip")
async def get_flat_file(period: Period, faults: CurrentFaults) -> Response:
    rows = [TRAILER_ROW, *([] if faults.recalls == "empty" else list_rows(period))]
    text = "".join(format_line(record_id, row) for record_id, row in enumerate(rows, 1))
    content = BytesIO()
    with ZipFile(content, "w", ZIP_DEFLATED) as archive:
        archive.writestr(f"FLAT_RCL_{period}_2010.txt", text)
    return Response(content.getvalue(), media_type="application/zip")

from typing import Annotated

from pydantic import Field, HttpUrl, StringConstraints

from lotlantern.api_model import ApiModel
from lotlantern.vehicle import Name

Slug = Annotated[str, StringConstraints(pattern=r"^[a-z0-9][a-z0-9_-]*$", max_length=80)]
HostName = Annotated[
    str,
    StringConstraints(to_lower=True, pattern=r"^[A-Za-z0-9-]+(\.[A-Za-z0-9-]+)+$", max_length=253),
]


class DealerRegistration(ApiModel):
    slug: Slug
    name: Name
    postal_code: str
    website: HttpUrl
    photo_hosts: list[HostName]


class BadRow(ApiModel):
    line: int = Field(description="The line of the file on which the row starts, from 1.")
    vin: str | None
    cause: str


class ListingChanges(ApiModel):
    added_count: int
    changed_count: int
    unchanged_count: int
    retained_count: int = Field(description="Listed cars whose row is bad; they lose their price.")
    delisted_count: int


class PhotoSummary(ApiModel):
    downloaded_count: int
    reused_count: int
    failure_counts: dict[str, int] = Field(description="The number of skipped URLs, by cause.")


class ImportSummary(ApiModel):
    row_count: int
    imported_count: int
    new_car_count: int
    sold_car_count: int
    bad_rows: list[BadRow]
    listings: ListingChanges
    photos: PhotoSummary


class UploadSummary(ApiModel):
    listing_id: str
    uploaded_photo_count: int

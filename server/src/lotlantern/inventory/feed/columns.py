"""The one table of header aliases. A column that is not listed here is never read."""

import re
from enum import StrEnum


class Column(StrEnum):
    VIN = "VIN"
    YEAR = "year"
    MAKE = "make"
    MODEL = "model"
    TRIM = "trim"
    PRICE = "price"
    CURRENCY = "currency"
    MILEAGE = "mileage"
    KILOMETERS = "kilometers"
    MILEAGE_UNIT = "mileage unit"
    CONDITION = "condition"
    IS_NEW = "is new"
    IS_USED = "is used"
    AVAILABILITY = "availability"
    IS_SOLD = "is sold"
    SALE_DATE = "sale date"
    PHOTOS = "photos"
    URL = "URL"


# Aliases are normalized headers. Where a file has several for one field, the earliest alias with
# a value wins, so the advertised price precedes the sticker price.
HEADER_ALIASES = {
    Column.VIN: "vin vinnumber vinno vinnum vincode fullvin identificationnumber",
    Column.YEAR: "year modelyear modelyr yr caryear",
    Column.MAKE: "make makename brand manufacturer carmake",
    Column.MODEL: "model modelname carmodel",
    Column.TRIM: "trim trimlevel trimname series seriesdetail submodel style",
    Column.PRICE: """
        internetprice internetspecial internetspecialprice webprice websiteprice onlineprice eprice
        advertisedprice specialprice discountprice discountedprice saleprice salesprice
        sellingprice sellprice ourprice finalprice price priceamount pricevalue currentprice
        askingprice askprice asking listingprice listedprice cashprice listprice lotprice
        regularprice retailprice retail
    """,
    Column.CURRENCY: "currency currencycode pricecurrency",
    Column.MILEAGE: """
        mileage mileagevalue miles odometer odometerreading odometervalue currentmileage
        currentodometer odo milage
    """,
    Column.KILOMETERS: """
        kilometers kilometres km kms mileagekm mileagekms odometerkm odometerkms
        mileagekilometers odometerkilometers
    """,
    Column.MILEAGE_UNIT: "mileageunit mileageunits odometerunit odometerunits",
    Column.CONDITION: """
        newused usednew neworused newusedflag newusedindicator nu condition type inventorytype
        invtype stocktype listingtype saletype stateofvehicle
    """,
    Column.IS_NEW: "isnew new newflag",
    Column.IS_USED: "isused used usedflag",
    Column.AVAILABILITY: "availability status inventorystatus stockstatus listingstatus",
    Column.IS_SOLD: "issold sold",
    Column.SALE_DATE: "saledate solddate datesold",
    Column.PHOTOS: """
        imagelink mainimage mainimageurl mainphoto mainphotourl primaryimage primaryimageurl
        primaryphoto primaryphotourl photourllist photourls photourl photolinks photolist photos
        photo imageurllist imageurls imageurl imagelinks imagelist imagesurl images image imgurls
        imgurl pictureurls pictureurl picturelist pictures picture gallery galleryurls
        additionalimagelink additionalimagelinks additionalimages additionalimageurls
        additionalphotos defaultimageurl carimageurl photourlslist mediaurls
    """,
    Column.URL: """
        vdpurl vdplink vdp detaillink detailslink detailurl detailsurl detailpageurl
        detailspageurl listingurl listinglink pageurl finalurl link url
    """,
}

_ALIASES = [
    (alias, column) for column, aliases in HEADER_ALIASES.items() for alias in aliases.split()
]
_ALIAS_INDEXES = {alias: index for index, (alias, _) in enumerate(_ALIASES)}
_AFFIXES = re.compile(r"^(?:vehicle|veh)|(?<=.)(?:in)?(?:usd|mi|miles)$")
_NUMBERED_PHOTO = re.compile(r"((?:image|img|photo|picture)(?:url|link)?)[0-9]+(?:url|link)?")

ColumnIndexes = dict[Column, list[int]]


def find_alias_index(header: str) -> int | None:
    """Match `header` as it is, then without "Vehicle" or a US unit, then without its number."""
    name = re.sub(r"[^a-z0-9]", "", header.lower())
    candidates = (name, _AFFIXES.sub("", name), _NUMBERED_PHOTO.sub(r"\1", name))
    return next((_ALIAS_INDEXES[alias] for alias in candidates if alias in _ALIAS_INDEXES), None)


def map_columns(headers: list[str]) -> ColumnIndexes:
    """Return the indexes of the known columns by field, in order of precedence."""
    matches = [
        (alias_index, column_index)
        for column_index, header in enumerate(headers)
        if (alias_index := find_alias_index(header)) is not None
    ]
    column_indexes: ColumnIndexes = {}
    for alias_index, column_index in sorted(matches):
        column_indexes.setdefault(_ALIASES[alias_index][1], []).append(column_index)
    return column_indexes

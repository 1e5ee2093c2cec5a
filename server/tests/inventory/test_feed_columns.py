import pytest

from lotlantern.inventory.errors import InvalidFeedError
from lotlantern.inventory.feed.cars import FeedCar, read_feed
from tests.inventory.factories import build_car, build_feed

VIN = "5N1AT2MV0HC000001"
FIRST_URL = "https://photos.test/w_800,h_600/1.jpg"
SECOND_URL = "https://photos.test/2.jpg"

# The headers for VIN, year, make, model, trim, price, mileage, photos and URL.
LAYOUTS = {
    "vAuto": "VIN,Year,Make,Model,Series,Price,Odometer,Photo Url List,Vehicle Detail Link",
    "HomeNet": "VIN,Year,Make,Model,Trim,SellingPrice,Miles,ImageList,VDP_URL",
    "DealerCenter": "VIN,Year,Make,Model,Trim,SpecialPrice,Odometer,PhotoURLs,VdpURL",
    "Frazer": "Vehicle Vin,Vehicle Year,Vehicle Make,Vehicle Model,Vehicle Trim Level,Retail,"
    "Mileage,Image URL,listing_url",
    "CarGurus": "VIN,Year,Make,Model,Series Detail,Price,Mileage,Photo URLs,Link",
    "DealerSocket": "VIN,Year,Make,Model,Trim,RetailPrice,Mileage,ImageURLs,Detail URL",
    "AutoManager": "VIN,Year,Make,Model,Style,InternetPrice,Mileage,PhotoURLs,Details Link",
    "Dealer24x7": "VIN,Year,Make,Model,Trim,RegularPrice,Mileage,Images,Vehicle URL",
    "Google": "vin,year,brand,model,trim,price,mileage,image_link,link",
    "Meta": "vin,year,make,model,trim,price,mileage.value,image[0].url,url",
    "spreadsheet": "VIN #,Model Year,Make,Model,Trim,Asking Price (USD),Odometer (mi),Photo 1,URL",
}


def read_one_car(**columns):
    (car,) = read_feed(build_feed([build_car(**columns)])).cars
    return car


@pytest.mark.parametrize("header", LAYOUTS.values(), ids=LAYOUTS)
def test_vendor_layout_is_read(header):
    row = f"{VIN},2017,Nissan,Rogue,SV,13450,74210,{SECOND_URL},https://dealer.test/1"

    assert read_feed(f"{header}\n{row}".encode()).cars == [
        FeedCar(
            VIN, 2017, "Nissan", "Rogue", "SV", 13450, 74210, "https://dealer.test/1", [SECOND_URL]
        )
    ]


@pytest.mark.parametrize(("internet_price", "expected"), [("12990", 12990), ("0", 13450)])
def test_first_positive_price_in_order_of_precedence_wins(internet_price, expected):
    assert read_one_car(Internet_Price=internet_price).price == expected


def test_confidential_prices_are_never_read():
    assert read_one_car(Price="", Cost=9000, Invoice=9500, Wholesale=9900, MSRP=30000).price is None


@pytest.mark.parametrize(
    "columns", [{"Mileage": 100000, "mileage.unit": "KM"}, {"Mileage": "", "Odometer (km)": 100000}]
)
def test_kilometers_are_converted(columns):
    assert read_one_car(**columns).mileage == 62137


def test_price_in_another_currency_is_a_bad_row():
    feed = read_feed(build_feed([build_car(Currency="CAD")]))

    assert [row.cause for row in feed.bad_rows] == ["currency 'CAD' is not USD"]


@pytest.mark.parametrize(
    ("header", "value", "new_car_count"),
    [
        ("New/Used", "N", 1),
        ("New/Used", "U", 0),
        ("Is New", "N", 0),
        ("Is New", "Y", 1),
        ("Used", "False", 1),
        ("Type", "NEW", 1),
        ("Type", "SUV", 0),
        ("state_of_vehicle", "new", 1),
        ("Condition", "Like New", 0),
    ],
)
def test_new_cars_are_skipped(header, value, new_car_count):
    feed = read_feed(build_feed([build_car(**{header: value})]))

    assert (feed.new_car_count, len(feed.cars)) == (new_car_count, 1 - new_car_count)


@pytest.mark.parametrize(
    "columns",
    [
        {"availability": "NOT_AVAILABLE"},
        {"Status": "Wholesale"},
        {"Sold": "Yes"},
        {"Sale Date": "3/9/2026"},
    ],
)
def test_sold_cars_are_skipped(columns):
    feed = read_feed(build_feed([build_car(**columns)]))

    assert (feed.sold_car_count, feed.cars) == (1, [])


@pytest.mark.parametrize("sale_date", ["", "00/00/0000", "1900-01-01", "1899-12-30"])
def test_placeholder_sale_date_does_not_mean_sold(sale_date):
    assert read_one_car(**{"Sale Date": sale_date}).vin == VIN


@pytest.mark.parametrize(
    "template",
    [
        "{}|{}|",
        "{},{}",
        "{}, {},",
        "{} {}",
        "{};{}",
        "{}\n{}",
        '[{{"url": "{}"}}, {{"url": "{}"}}]',
    ],
)
def test_photo_list_is_split_without_breaking_urls(template):
    car = read_one_car(Photos=template.format(FIRST_URL, SECOND_URL))

    assert car.photo_urls == [FIRST_URL, SECOND_URL]


def test_main_photo_precedes_the_additional_ones():
    car = read_one_car(additional_image_link=f"{SECOND_URL},{FIRST_URL}", image_link=FIRST_URL)

    assert car.photo_urls == [FIRST_URL, SECOND_URL]


@pytest.mark.parametrize("url", ["javascript:alert(1)", "file:///etc/hosts", "tel:5550100", "/1"])
def test_link_that_is_not_http_is_dropped(url):
    assert read_one_car(URL=url).url is None


def test_text_is_cleaned():
    car = read_one_car(VIN=f" {VIN.lower()} ", Model="Town &amp;\n Country\0")

    assert (car.vin, car.model) == (VIN, "Town & Country")


def test_missing_price_column_refuses_the_file():
    with pytest.raises(InvalidFeedError, match="line 1 has no recognized column for 'Price'"):
        read_feed(b"VIN,Year,Make,Model,Miles,MSRP\n")

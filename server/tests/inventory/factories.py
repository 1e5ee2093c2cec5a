import csv
import io

from PIL import Image

from lotlantern.inventory.dealers import save_dealer
from lotlantern.inventory.schemas import DealerRegistration
from lotlantern.inventory.service import import_feed

AUSTIN = {"lat": 30.24, "lng": -97.77}
PHOTO_HOST = "photos.test"
DEFAULT_CAR = {
    "Year": 2017,
    "Make": "Nissan",
    "Model": "Rogue",
    "Trim": "SV",
    "Price": 13450,
    "Mileage": 74210,
    "Photos": "",
    "URL": "",
}


def build_vin(serial_number):
    return f"5N1AT2MV0HC{serial_number:06}"


def build_car(serial_number=1, **columns):
    return {"VIN": build_vin(serial_number), **DEFAULT_CAR, **columns}


def build_cars(count, start=1, **columns):
    return [build_car(serial_number, **columns) for serial_number in range(start, start + count)]


def build_feed(cars):
    output = io.StringIO()
    writer = csv.DictWriter(output, cars[0] if cars else build_car())
    writer.writeheader()
    writer.writerows(cars)
    return output.getvalue().encode()


def build_image(color="red", size=(64, 48), image_format="JPEG", mode="RGB", **options):
    output = io.BytesIO()
    Image.new(mode, size, color).save(output, image_format, **options)
    return output.getvalue()


async def add_dealer(state, slug="austin", postal_code="78704"):
    registration = DealerRegistration(
        slug=slug,
        name=f"{slug.title()} Motors",
        postal_code=postal_code,
        website=f"https://{slug}.test/",
        photo_hosts=[PHOTO_HOST],
    )
    await save_dealer(state.engine, registration)


async def import_cars(state, cars, slug="austin", postal_code="78704", **options):
    await add_dealer(state, slug, postal_code)
    return await import_feed(state, slug, build_feed(cars), **options)


async def search(client, **parameters):
    response = await client.get("/listings", params=AUSTIN | parameters)
    assert response.status_code == 200
    return response.json()


async def list_values(client, field, **parameters):
    return [listing[field] for listing in (await search(client, **parameters))["listings"]]


async def list_serial_numbers(client, **parameters):
    return sorted(int(vin[-6:]) for vin in await list_values(client, "vin", **parameters))


async def get_only_listing(client, **parameters):
    (listing,) = (await search(client, **parameters))["listings"]
    return listing

import httpx
import pytest
from pydantic import SecretStr

from tests.inventory.factories import (
    add_dealer,
    build_car,
    build_cars,
    build_feed,
    build_image,
    build_vin,
    get_only_listing,
    import_cars,
)

FEED_PATH = "/inventory/dealers/austin/feed"
PHOTOS_PATH = f"/inventory/listings/{build_vin(1)}/photos"


@pytest.fixture
async def operator(settings, start_client):
    settings.inventory_token = SecretStr("token")
    async with start_client() as client:
        client.headers["Authorization"] = "Bearer token"
        yield client


async def upload_photos(operator, *contents):
    files = [("files", (f"{index}.jpg", content)) for index, content in enumerate(contents)]
    return await operator.post(PHOTOS_PATH, files=files)


@pytest.mark.parametrize("path", [FEED_PATH, PHOTOS_PATH])
async def test_endpoints_do_not_exist_without_the_setting(client, path):
    assert (await client.post(path)).status_code == 404


@pytest.mark.parametrize("path", [FEED_PATH, PHOTOS_PATH])
@pytest.mark.parametrize("authorization", ["", "Bearer ", "Bearer wrong", "Basic token"])
async def test_wrong_token_is_refused_before_the_body_is_read(operator, path, authorization):
    read_chunks = []

    async def stream_body():
        read_chunks.append(b"--boundary")
        yield b"--boundary"

    headers = {"Authorization": authorization, "Content-Type": "multipart/form-data; boundary=b"}
    response = await operator.post(path, content=stream_body(), headers=headers)

    assert (response.status_code, response.headers["WWW-Authenticate"]) == (401, "Bearer")
    assert read_chunks == []


async def test_feed_upload_returns_the_summary(state, operator):
    await add_dealer(state)
    feed = build_feed([*build_cars(400), build_car(401, Make="")])

    response = await operator.post(FEED_PATH, files={"file": feed})

    assert response.json()["importedCount"] == 400
    assert response.json()["badRows"] == [
        {"line": 402, "vin": build_vin(401), "cause": "make is blank"}
    ]


@pytest.mark.parametrize(("force", "status_code"), [("false", 409), ("true", 200)])
async def test_small_feed_needs_force(state, operator, force, status_code):
    await import_cars(state, build_cars(3))

    response = await operator.post(
        FEED_PATH, files={"file": build_feed([build_car()])}, data={"force": force}
    )

    assert response.status_code == status_code


async def test_unknown_dealer_is_named_in_the_error(operator):
    response = await operator.post(FEED_PATH, files={"file": build_feed([build_car()])})

    assert response.status_code == 404
    assert response.json() == {
        "section": "inventory",
        "error": "unknown_dealer",
        "message": "No dealer has the slug 'austin'. Register it with add-dealer.",
    }


async def test_oversized_request_is_refused(operator):
    headers = {"Content-Length": "100000001", "Content-Type": "multipart/form-data; boundary=b"}

    assert (await operator.post(FEED_PATH, content=b"--b", headers=headers)).status_code == 413


async def test_uploaded_photos_survive_the_next_import(state, operator):
    await import_cars(state, [build_car()])
    await upload_photos(operator, build_image("red"), build_image("blue"))

    await import_cars(state, [build_car(Price=12000)])

    assert len((await get_only_listing(operator))["photos"]) == 2


async def test_uploaded_photo_precedes_the_feed_photos(state, operator, upstream):
    upstream.add_handler("/1.jpg", lambda _: httpx.Response(200, content=build_image("red")))
    await import_cars(state, [build_car(Photos="https://photos.test/1.jpg")])
    feed_photos = (await get_only_listing(operator))["photos"]

    await upload_photos(operator, build_image("blue"))

    assert (await get_only_listing(operator))["photos"][1:] == feed_photos


async def test_repeated_upload_is_kept_once(state, operator):
    await import_cars(state, [build_car()])
    await upload_photos(operator, build_image())

    response = await upload_photos(operator, build_image())

    assert response.json()["uploadedPhotoCount"] == 1


async def test_invalid_file_rejects_the_whole_upload(state, operator):
    await import_cars(state, [build_car()])

    response = await upload_photos(operator, build_image(), b"text")

    assert response.json()["message"].startswith("1.jpg is not a readable")
    assert (await get_only_listing(operator))["photos"] == []


async def test_uploads_beyond_the_limit_are_refused(state, operator):
    await import_cars(state, [build_car()])
    await upload_photos(operator, *(build_image(size=(width, 8)) for width in range(1, 31)))

    assert (await upload_photos(operator, build_image())).status_code == 422


async def test_upload_for_an_unlisted_vin_is_not_found(operator):
    assert (await upload_photos(operator, build_image())).json()["error"] == "unknown_listing"


async def test_uploads_can_be_deleted(state, operator):
    await import_cars(state, [build_car()])
    await upload_photos(operator, build_image())

    await operator.delete(PHOTOS_PATH)

    assert (await get_only_listing(operator))["cardPhoto"] is None

import json

import httpx
import pytest

from tests.civic import CIVIC
from tests.factories import build_complaint
from tests.fake_sources import COMPLAINTS_PATH, build_envelope


async def test_complaint_has_the_fields_of_its_row(get_complaints):
    row = build_complaint(
        7, components="ENGINE,STEERING", crash=True, numberOfInjuries=2, numberOfDeaths=1
    )

    body = await get_complaints([row])

    assert body["complaints"] == [
        {
            "id": "7",
            "component": "engine",
            "components": ["engine", "steering"],
            "summary": "The steering sticks on the highway.",
            "incidentDate": "2019-03-01",
            "filedDate": "2019-03-06",
            "crash": True,
            "fire": False,
            "injuries": 2,
            "deathCount": 1,
        }
    ]


@pytest.mark.parametrize("text", ["12/31/1969", "01/01/1901", "03/07/2019", "31/12/2018", "", None])
async def test_placeholder_or_impossible_incident_date_is_null(get_complaints, text):
    body = await get_complaints([build_complaint(dateOfIncident=text)])

    assert body["complaints"][0]["incidentDate"] is None


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("SERVICE BRAKES, HYDRAULIC,AIR BAGS", ["service_brakes", "air_bags"]),
        ("ENGINE AND ENGINE COOLING,ENGINE", ["engine"]),
        ("FUEL/PROPULSION SYSTEM,FUEL SYSTEM, GASOLINE", ["fuel_system"]),
        ("VISIBILITY/WIPER", ["visibility"]),
        ("Chest Clip, Buckle, Harness", ["child_seat"]),
        ("UNKNOWN OR OTHER", ["other"]),
        (None, ["other"]),
    ],
)
async def test_component_names_are_split_and_merged(get_complaints, text, expected):
    body = await get_complaints([build_complaint(components=text)])

    assert body["complaints"][0]["components"] == expected


@pytest.mark.parametrize(
    ("summary", "expected"),
    [
        ("My VIN is 19XFC2F57HE654321.", "My VIN is [XXX]."),
        ("My vin:19xfc2f57he654321, thanks", "My vin:[XXX], thanks"),
        ("My VIN19XFC2F57HE654321 stalls", "My VIN[XXX] stalls"),
        ("Case 12345678901234567 is open", "Case 12345678901234567 is open"),
        ("THE ABS LIGHT CAME ON. I STOPPED.", "The ABS light came on. I stopped."),
        ("A null\0byte\r\n and  spaces", "A null byte and spaces"),
    ],
)
async def test_narrative_is_cleaned(get_complaints, summary, expected):
    body = await get_complaints([build_complaint(summary=summary)])

    assert body["complaints"][0]["summary"] == expected


async def test_invalid_encoding_in_a_narrative_does_not_lose_the_list(client, upstream, civic):
    body = json.dumps(build_envelope([build_complaint(summary="Won't start \ud83d")])).encode()
    content = body.replace(b"'", b"\x92")
    upstream.add_handler(COMPLAINTS_PATH, lambda _: httpx.Response(200, content=content))

    response = await client.get("/complaints", params=CIVIC)

    assert response.json()["complaints"][0]["summary"] == "Won\ufffdt start ?"


async def test_redacted_vin_cannot_be_searched(get_complaints):
    rows = [build_complaint(summary="My VIN is 19XFC2F57HE654321.")]

    body = await get_complaints(rows, search="654321")

    assert body["filteredCount"] == 0


@pytest.mark.parametrize(
    "malformed_row",
    [None, "text", {}, build_complaint("x"), build_complaint(3, numberOfInjuries=10**9)],
)
async def test_malformed_row_does_not_lose_the_others(get_complaints, malformed_row):
    body = await get_complaints([build_complaint(1), malformed_row, build_complaint(2)])

    assert [complaint["id"] for complaint in body["complaints"]] == ["2", "1"]

import asyncio

import pytest

from dev.addresses import build_base_url, choose_network_address
from dev.sources.faults import NO_FAULTS, FaultSwitches, SimulatedOutageError

ROGUE = {"year": 2017, "make": "Nissan", "model": "Rogue"}
PATHS = {
    "vin": "/vin/5N1AT2MV0HC800123",
    "recalls": "/recalls",
    "complaints": "/complaints",
    "ratings": "/ratings",
    "fuel": "/fuel",
}


async def set_faults(client, **faults):
    (await client.put("/dev/faults", json=NO_FAULTS.model_dump() | faults)).raise_for_status()


async def list_failed_sections(client):
    return [name for name, path in PATHS.items() if (await client.get(path, params=ROGUE)).is_error]


async def test_first_sample_is_the_rogue(dev_client):
    sample = (await dev_client.get("/dev/samples")).json()["samples"][0]

    assert (sample["vin"], sample["title"]) == ("5N1AT2MV0HC800123", "2017 Nissan Rogue SV")


@pytest.mark.parametrize("path", ["/dev/samples", "/dev/faults"])
async def test_production_app_has_no_dev_routes(client, path):
    assert (await client.get(path)).status_code == 404


async def test_faults_are_read_back(dev_client):
    await set_faults(dev_client, fuel="delay")

    assert (await dev_client.get("/dev/faults")).json()["fuel"] == "delay"


async def test_put_needs_all_five_switches(dev_client):
    assert (await dev_client.put("/dev/faults", json={"vin": "error"})).status_code == 422


async def test_any_origin_may_put_faults(dev_client):
    headers = {"Origin": "http://192.168.1.20:8081", "Access-Control-Request-Method": "PUT"}

    response = await dev_client.options("/dev/faults", headers=headers)

    assert (response.status_code, response.headers["Access-Control-Allow-Origin"]) == (200, "*")


@pytest.mark.parametrize("source_name", PATHS)
async def test_error_fails_only_its_section_even_when_cached(dev_client, source_name):
    assert await list_failed_sections(dev_client) == []

    await set_faults(dev_client, **{source_name: "error"})

    assert await list_failed_sections(dev_client) == [source_name]


@pytest.mark.parametrize(
    ("source_name", "field", "expected"),
    [("recalls", "recalls", []), ("complaints", "totalCount", 0)],
)
async def test_empty_gives_an_empty_section(dev_client, source_name, field, expected):
    await set_faults(dev_client, **{source_name: "empty"})

    body = (await dev_client.get(PATHS[source_name], params=ROGUE)).json()

    assert (body[field], body["isModelMatched"]) == (expected, True)


async def test_empty_fuel_gives_no_configuration(dev_client):
    await set_faults(dev_client, fuel="empty")

    assert (await dev_client.get("/fuel", params=ROGUE)).json()["configuration"] is None


async def test_empty_ratings_give_no_stars(dev_client):
    await set_faults(dev_client, ratings="empty")

    variants = (await dev_client.get("/ratings", params=ROGUE)).json()["variants"]

    assert [variant["overall"] for variant in variants] == [None, None]


async def test_clearing_empty_restores_the_data(dev_client):
    await set_faults(dev_client, recalls="empty")
    await dev_client.get("/recalls", params=ROGUE)

    await set_faults(dev_client)

    assert len((await dev_client.get("/recalls", params=ROGUE)).json()["recalls"]) == 4


async def test_delayed_request_takes_the_fault_that_replaces_the_delay():
    switches = FaultSwitches()
    switches.set_faults(NO_FAULTS.model_copy(update={"vin": "delay"}))
    error_faults = NO_FAULTS.model_copy(update={"vin": "error"})
    asyncio.get_running_loop().call_soon(switches.set_faults, error_faults)

    with pytest.raises(SimulatedOutageError):
        await switches.apply_fault("vin")


@pytest.mark.parametrize(
    ("addresses", "expected"),
    [(["127.0.0.1", "172.17.0.1", "192.168.1.20"], "192.168.1.20"), (["127.0.0.1"], "localhost")],
)
def test_network_address_prefers_the_local_network(addresses, expected):
    assert choose_network_address(addresses) == expected


def test_base_url_keeps_an_explicit_host():
    assert build_base_url("127.0.0.1", 8050) == "http://127.0.0.1:8050"

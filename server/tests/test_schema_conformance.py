"""Schemathesis sends generated requests, valid and invalid, to every operation of the schema."""

import asyncio
import json
from dataclasses import replace
from threading import Thread

import pytest
import schemathesis
import uvicorn
from hypothesis import HealthCheck, settings
from hypothesis import strategies as st
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from dev.inventory.dealers import DEALERS
from dev.inventory.seed import build_website, seed_dealer
from dev.inventory.stock import generate_stock
from dev.inventory.token import DEV_INVENTORY_TOKEN
from dev.main import build_dev_settings, create_dev_app, prepare_sources
from dev.samples import SAMPLES
from lotlantern.inventory.models import build_listing_id
from lotlantern.state import open_app_state
from tooling.databases import create_temporary_database
from tooling.openapi import render_schema
from tooling.processes import LOOPBACK_HOST, find_free_port, wait_until

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
DEALER = DEALERS[0]
CARS = [replace(car, paint=None) for car in generate_stock()[DEALER]]
# Generated values match no record, so half of the requests take these values instead.
KNOWN_VALUES = [
    {"year": year, "make": make, "model": model, "lat": 30.25, "lng": -97.77, "code": "78704"}
    | {"vin": sample.vin, "slug": DEALER.slug, "id": str(build_listing_id(car.vin))}
    for (year, make, model), sample, car in zip(
        [(2017, "Nissan", "Rogue"), (2018, "Ford", "F-150"), (2021, "Tesla", "Model 3")],
        SAMPLES,
        CARS,
        strict=False,
    )
]

schema = schemathesis.openapi.from_dict(json.loads(render_schema()))


def substitute_values(parameters, values):
    return parameters and {name: values.get(name, value) for name, value in parameters.items()}


@schema.hook("flatmap_case")
def mix_in_known_values(_, case):
    def substitute(values):
        if values:
            case.query = substitute_values(case.query, values)
            case.path_parameters = substitute_values(case.path_parameters, values)
        return case

    return (st.none() | st.sampled_from(KNOWN_VALUES)).map(substitute)


async def seed_database(dev_settings):
    await prepare_sources(dev_settings)
    website = build_website("https://dealer.example", DEALER)
    async with open_app_state(dev_settings) as state:
        await seed_dealer(state, DEALER, CARS, website)


@pytest.fixture(scope="module")
def server_url(tmp_path_factory):
    """The dev app on loopback, because Schemathesis would restart an ASGI app for each request."""
    with create_temporary_database("lotlantern_test") as database_url:
        dev_settings = build_dev_settings(database_url, tmp_path_factory.mktemp("photos"))
        asyncio.run(seed_database(dev_settings))
        port = find_free_port()
        app = create_dev_app(dev_settings)
        server = uvicorn.Server(uvicorn.Config(app, LOOPBACK_HOST, port, access_log=False))
        thread = Thread(target=server.run, daemon=True)
        thread.start()
        wait_until(lambda: server.started, timeout_seconds=60)
        yield f"http://{LOOPBACK_HOST}:{port}"
        server.should_exit = True
        thread.join()


@schema.parametrize()
@settings(max_examples=25, derandomize=True, deadline=None, suppress_health_check=list(HealthCheck))
def test_response_conforms_to_the_schema(case, server_url):
    headers = {"Authorization": f"Bearer {DEV_INVENTORY_TOKEN}"}

    case.call_and_validate(base_url=server_url, headers=headers, checks=CHECKS)

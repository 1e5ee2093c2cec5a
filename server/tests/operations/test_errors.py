import pytest

from lotlantern.app import create_app
from tests.civic import CIVIC, VIN


async def test_unknown_path_is_404(client):
    response = await client.get(f"/vins/{VIN}")

    assert response.status_code == 404
    assert response.json() == {"section": "api", "error": "not_found"}


async def test_unsupported_method_is_405(client):
    response = await client.post("/complaints")

    assert (response.status_code, response.headers["allow"]) == (405, "GET, HEAD")
    assert response.json() == {"section": "complaints", "error": "method_not_allowed"}


async def test_large_body_is_413(client):
    response = await client.request("GET", "/health", content=b"x" * 16_385)

    assert response.status_code == 413
    assert response.json() == {"section": "health", "error": "request_too_large"}


@pytest.mark.parametrize(
    "parameters",
    [
        {"year": 1980},
        {"year": "soon"},
        {"make": " "},
        {"make": "x" * 81},
        {"model": "Civic\0"},
        {"trim": "x" * 201},
        {"search": "x" * 201},
        {"page": 0},
        {"page": 1001},
        {"component": "flux_capacitor"},
        {"displacementLiters": "nan"},
    ],
)
async def test_invalid_parameter_is_422_and_is_not_echoed(client, upstream, parameters):
    response = await client.get("/complaints", params=CIVIC | parameters)

    assert response.status_code == 422
    assert response.json() == {"section": "complaints", "error": "invalid_request"}
    assert upstream.requests == []


async def test_unhandled_exception_is_500(client, upstream):
    upstream.add_handler("", lambda _: 1 / 0)

    response = await client.get(f"/vin/{VIN}")

    assert response.status_code == 500
    assert response.json() == {"section": "vin", "error": "internal_error"}


async def test_requests_beyond_the_rate_limit_are_429(settings, start_client):
    settings.rate_limit_per_minute = 2

    async with start_client() as client:
        responses = [await client.get("/health") for _ in range(3)]

    assert [response.status_code for response in responses] == [200, 200, 429]
    assert responses[2].json() == {"section": "health", "error": "rate_limited"}
    assert 1 <= int(responses[2].headers["retry-after"]) <= 60


async def test_default_rate_limit_allows_a_full_garage_to_refresh(settings, start_client, civic):
    settings.rate_limit_per_minute = type(settings).model_fields["rate_limit_per_minute"].default

    async with start_client() as client:
        status_codes = {(await client.get(f"/vin/{VIN}")).status_code for _ in range(100 * 6)}

    assert status_codes == {200}


@pytest.mark.parametrize(
    ("origin", "expected"), [("https://app.test", "https://app.test"), ("https://other.test", None)]
)
async def test_only_listed_origins_may_read_errors(settings, start_client, origin, expected):
    settings.cors_origins = ["https://app.test"]

    async with start_client() as client:
        response = await client.get("/vin/short", headers={"Origin": origin})

    assert response.headers.get("access-control-allow-origin") == expected


async def test_large_response_is_compressed(client, civic):
    response = await client.get("/complaints", params=CIVIC)

    assert response.headers["content-encoding"] == "gzip"


def test_every_operation_declares_the_error_shape(settings):
    paths = create_app(settings).openapi()["paths"]

    references = {
        operation["responses"][status]["content"]["application/json"]["schema"]["$ref"]
        for path in paths.values()
        for operation in path.values()
        for status in ("405", "413", "422", "429", "500", "502", "503", "504")
    }

    assert references == {"#/components/schemas/ErrorResponse"}

import pytest


async def test_zip_code_resolves_to_its_centroid(client):
    response = await client.get("/postal/78704")

    assert response.json() == {
        "postalCode": "78704",
        "lat": 30.2428,
        "lng": -97.7658,
        "city": "Austin",
        "state": "TX",
    }


@pytest.mark.parametrize("code", ["02134", "02134-1234", "021341234", "02134 1234", " 02134 "])
async def test_leading_zero_is_kept_and_the_plus_four_is_ignored(client, code):
    body = (await client.get(f"/postal/{code}")).json()

    assert (body["postalCode"], body["city"]) == ("02134", "Allston")


@pytest.mark.parametrize("code", ["2134", "787045", "K1A 0B1", "\uff17\uff18\uff17\uff10\uff14"])
async def test_malformed_code_is_invalid(client, code):
    response = await client.get(f"/postal/{code}")

    assert response.status_code == 422
    assert response.json() == {"section": "postal", "error": "invalid_request"}


@pytest.mark.parametrize("code", ["00000", "09001"], ids=["unassigned", "without coordinates"])
async def test_code_without_a_location_is_not_found(client, code):
    response = await client.get(f"/postal/{code}")

    assert response.status_code == 404
    assert response.json() == {"section": "postal", "error": "not_found"}

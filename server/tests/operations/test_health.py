async def test_health_is_degraded_until_the_index_is_built(client):
    response = await client.get("/health")

    assert response.status_code == 200
    assert response.json() == {
        "status": "degraded",
        "database": "ok",
        "recallIndexAgeSeconds": None,
    }


async def test_health_gives_the_age_of_the_index(client, civic, clock):
    clock.advance(hours=1)

    response = await client.get("/health")

    assert response.json() == {"status": "ok", "database": "ok", "recallIndexAgeSeconds": 3600}


async def test_health_is_degraded_when_the_index_is_old(client, civic, clock):
    clock.advance(days=4)

    response = await client.get("/health")

    assert response.json()["status"] == "degraded"

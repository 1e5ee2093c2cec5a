from sqlalchemy import text

from tests.handlers import SHORT_TIMEOUT_SECONDS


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


async def test_health_is_503_if_the_database_does_not_answer(client, engine, settings):
    settings.section_timeout_seconds = SHORT_TIMEOUT_SECONDS

    async with engine.begin() as connection:
        await connection.execute(text("LOCK TABLE recall_name_index_builds"))
        response = await client.get("/health")

    assert response.json() == {"section": "health", "error": "database_unavailable"}

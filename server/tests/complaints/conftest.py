import pytest

from tests.civic import CIVIC


@pytest.fixture
def get_complaints(client, upstream, civic):
    """Return the Civic's /complaints body, with `rows` as NHTSA's answer for 2017."""

    async def get(rows, **parameters):
        upstream.add_complaints(2017, "HONDA", "CIVIC", rows)
        response = await client.get("/complaints", params=CIVIC | parameters)
        assert response.status_code == 200
        return response.json()

    return get

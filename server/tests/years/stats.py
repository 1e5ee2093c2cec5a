from tests.civic import CIVIC


async def get_stats(client, **parameters):
    response = await client.get("/years", params=CIVIC | parameters)
    assert response.status_code == 200
    return {stat["year"]: stat for stat in response.json()["years"]}


def select_counts(stat):
    return (
        stat["complaintStatus"],
        stat["complaintCount"],
        stat["recallStatus"],
        stat["recallCount"],
    )

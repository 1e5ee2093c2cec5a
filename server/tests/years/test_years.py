import pytest

from tests.civic import CIVIC
from tests.factories import build_complaint, build_complaints, build_recall
from tests.fake_sources import COMPLAINTS_PATH, RECALLS_PATH
from tests.handlers import SHORT_TIMEOUT_SECONDS, answer_with_error, hang
from tests.years.stats import get_stats, select_counts

pytestmark = pytest.mark.usefixtures("civic")


@pytest.mark.parametrize(
    ("year", "first_year", "last_year"),
    [(2017, 2010, 2019), (2027, 2020, 2028), (1983, 1981, 1985)],
)
async def test_range_is_7_years_back_and_2_ahead_up_to_next_year(
    client, year, first_year, last_year
):
    stats = await get_stats(client, year=year)

    assert list(stats) == list(range(first_year, last_year + 1))


async def test_year_has_its_counts(client):
    stats = await get_stats(client)

    assert stats[2017] == {
        "year": 2017,
        "complaintCount": 3,
        "complaintStatus": "ok",
        "recallCount": 1,
        "recallStatus": "ok",
        "earlyComplaintCount": 3,
        "isEarlyWindowOpen": False,
        "topComponent": "steering",
        "mayBeIncomplete": False,
    }


async def test_recall_count_agrees_with_the_recalls_section(client, upstream, index_recall_names):
    await index_recall_names((2017, "HONDA", "CIVIC"), (2017, "HONDA", "CIVIC HATCHBACK"))
    upstream.add_recalls(2017, "HONDA", "CIVIC HATCHBACK", [build_recall(), build_recall("1V")])

    stats = await get_stats(client)
    response = await client.get("/recalls", params=CIVIC)

    assert (stats[2017]["recallCount"], len(response.json()["recalls"])) == (2, 2)


async def test_first_3_years_end_with_the_model_year_plus_two(client, upstream):
    dates = ["11/01/2016", "12/31/2019", "01/01/2020", None]
    rows = [build_complaint(index, dateComplaintFiled=date) for index, date in enumerate(dates)]
    upstream.add_complaints(2017, "HONDA", "CIVIC", rows)

    stats = await get_stats(client)

    assert (stats[2017]["earlyComplaintCount"], stats[2017]["complaintCount"]) == (2, 4)


async def test_early_window_is_open_through_the_model_year_plus_two(client):
    stats = await get_stats(client, year=2025)

    assert (stats[2024]["isEarlyWindowOpen"], stats[2025]["isEarlyWindowOpen"]) == (False, True)


async def test_top_component_is_never_other(client, upstream):
    rows = [*build_complaints(2, components="UNKNOWN OR OTHER"), build_complaint(1)]
    upstream.add_complaints(2017, "HONDA", "CIVIC", rows)

    stats = await get_stats(client)

    assert stats[2017]["topComponent"] == "steering"


@pytest.mark.parametrize("year", [2010, 2014, 2019])
async def test_year_under_a_fifth_of_both_adjacent_years_is_marked(client, upstream, year):
    upstream.add_complaints(None, "HONDA", "CIVIC", build_complaints(6))
    upstream.add_complaints(year, "HONDA", "CIVIC", build_complaints(1))

    stats = await get_stats(client)

    assert [stat["year"] for stat in stats.values() if stat["mayBeIncomplete"]] == [year]


async def test_year_that_no_source_knows_has_no_data(client, upstream):
    upstream.add_product_models(2004, "HONDA", [])
    upstream.add_recalls(2004, "HONDA", "CIVIC", [])

    stats = await get_stats(client, year=2006)

    assert select_counts(stats[2004]) == ("no_data", 0, "no_data", 0)


async def test_year_that_only_recalls_know_has_unmatched_complaints(client, upstream):
    upstream.add_product_models(2012, "HONDA", [])
    upstream.add_complaints(2012, "HONDA", "CIVIC", [])

    stats = await get_stats(client)

    assert select_counts(stats[2012]) == ("unmatched", None, "ok", 1)
    assert stats[2012]["earlyComplaintCount"] is None


async def test_failed_count_is_null_and_does_not_fail_the_others(client, upstream):
    upstream.add_handler(COMPLAINTS_PATH, answer_with_error, modelYear=2012)
    upstream.add_handler(RECALLS_PATH, answer_with_error, modelYear=2013)

    stats = await get_stats(client)

    assert select_counts(stats[2012]) == ("failed", None, "ok", 1)
    assert select_counts(stats[2013]) == ("ok", 3, "failed", None)


async def test_count_that_misses_the_deadline_is_failed(client, upstream, settings):
    upstream.add_handler(COMPLAINTS_PATH, answer_with_error, modelYear=2012)
    await get_stats(client)
    upstream.add_handler(COMPLAINTS_PATH, hang, modelYear=2012)
    settings.section_timeout_seconds = SHORT_TIMEOUT_SECONDS

    stats = await get_stats(client)

    assert select_counts(stats[2012]) == ("failed", None, "ok", 1)
    assert select_counts(stats[2013]) == ("ok", 3, "ok", 1)


async def test_retry_fills_a_failed_count(client, upstream):
    upstream.add_handler(COMPLAINTS_PATH, answer_with_error, modelYear=2012)
    await get_stats(client)
    upstream.add_complaints(2012, "HONDA", "CIVIC", build_complaints(2))

    stats = await get_stats(client)

    assert stats[2012]["complaintCount"] == 2


async def test_section_fails_if_every_count_fails(client, upstream):
    upstream.add_handler("", answer_with_error)

    response = await client.get("/years", params=CIVIC)

    assert response.status_code == 502
    assert response.json() == {"section": "years", "error": "upstream_failed"}

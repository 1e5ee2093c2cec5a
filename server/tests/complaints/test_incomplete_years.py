import pytest

from tests.factories import build_complaints
from tests.fake_sources import COMPLAINTS_PATH
from tests.handlers import answer_with_error, hang


@pytest.mark.parametrize(
    ("previous_count", "next_count", "expected"),
    [(11, 11, True), (10, 11, False), (11, 10, False), (0, 0, False)],
)
async def test_year_under_a_fifth_of_both_adjacent_years_may_be_incomplete(
    get_complaints, upstream, previous_count, next_count, expected
):
    upstream.add_complaints(2016, "HONDA", "CIVIC", build_complaints(previous_count))
    upstream.add_complaints(2018, "HONDA", "CIVIC", build_complaints(next_count))

    body = await get_complaints(build_complaints(2))

    assert body["mayBeIncomplete"] is expected


async def test_failed_adjacent_year_does_not_fail_the_section(get_complaints, upstream):
    upstream.add_handler(COMPLAINTS_PATH, answer_with_error, modelYear=2016)

    body = await get_complaints(build_complaints(2))

    assert (body["totalCount"], body["mayBeIncomplete"]) == (2, False)


@pytest.mark.parametrize(("failed_year", "other_year"), [(2016, 2018), (2018, 2016)])
async def test_other_adjacent_year_decides_if_one_fails(
    get_complaints, upstream, failed_year, other_year
):
    upstream.add_handler(COMPLAINTS_PATH, answer_with_error, modelYear=failed_year)
    upstream.add_complaints(other_year, "HONDA", "CIVIC", build_complaints(11))

    body = await get_complaints(build_complaints(2))

    assert body["mayBeIncomplete"] is True


async def test_note_appears_once_the_adjacent_years_recover(get_complaints, upstream):
    upstream.add_handler(COMPLAINTS_PATH, answer_with_error)
    first_body = await get_complaints(build_complaints(2))
    upstream.add_complaints(None, "HONDA", "CIVIC", build_complaints(11))

    body = await get_complaints(build_complaints(2))

    assert (first_body["mayBeIncomplete"], body["mayBeIncomplete"]) == (False, True)


async def test_hanging_adjacent_year_does_not_fail_the_section(get_complaints, upstream, settings):
    upstream.add_complaints(2018, "HONDA", "CIVIC", build_complaints(11))
    upstream.add_handler(COMPLAINTS_PATH, answer_with_error, modelYear=2016)
    await get_complaints(build_complaints(2))
    upstream.add_handler(COMPLAINTS_PATH, hang, modelYear=2016)
    settings.section_timeout_seconds = 1

    body = await get_complaints(build_complaints(2))

    assert (body["totalCount"], body["mayBeIncomplete"]) == (2, True)

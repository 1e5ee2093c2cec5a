import pytest

from tests.factories import build_complaint, build_complaints

ROWS = [
    build_complaint(1, components="ENGINE", fire=True, summary="Smoke at 100% load"),
    build_complaint(2, components="ENGINE,STEERING", crash=True, summary="It won't STEER"),
    build_complaint(3, components="AIR BAGS", crash=True, numberOfInjuries=3, summary="a_b"),
    build_complaint(4, components="ENGINE", numberOfDeaths=2, summary="Stalled"),
]


async def test_counts_are_of_complaints_and_ignore_the_filters(get_complaints):
    body = await get_complaints(ROWS, severity="fire")

    assert body["totalCount"] == 4
    assert body["severityCounts"] == {"crash": 2, "fire": 1, "injury": 1, "death": 1}
    assert body["componentCounts"] == [
        {"component": "engine", "count": 3},
        {"component": "air_bags", "count": 1},
        {"component": "steering", "count": 1},
    ]


@pytest.mark.parametrize(
    ("filters", "expected_ids"),
    [
        ({"component": "steering"}, ["2"]),
        ({"severity": "crash"}, ["3", "2"]),
        ({"severity": "fire"}, ["1"]),
        ({"severity": "injury"}, ["3"]),
        ({"severity": "death"}, ["4"]),
        ({"component": "engine", "severity": "crash", "search": "steer"}, ["2"]),
        ({"search": " SMOKE  at "}, ["1"]),
        ({"search": "won\u2019t"}, ["2"]),
        ({"search": ""}, ["4", "3", "2", "1"]),
        ({"search": "%"}, ["1"]),
        ({"search": "_"}, ["3"]),
        ({"search": ".*"}, []),
        ({"search": "\\"}, []),
        ({"search": "' OR 1=1 --"}, []),
    ],
)
async def test_filters_select_complaints(get_complaints, filters, expected_ids):
    body = await get_complaints(ROWS, **filters)

    assert [complaint["id"] for complaint in body["complaints"]] == expected_ids
    assert body["filteredCount"] == len(expected_ids)


async def test_most_recently_filed_is_first(get_complaints):
    rows = [
        build_complaint(1, dateComplaintFiled="01/02/2021"),
        build_complaint(2, dateComplaintFiled=None),
        build_complaint(3, dateComplaintFiled="12/30/2020"),
    ]

    body = await get_complaints(rows)

    assert [complaint["id"] for complaint in body["complaints"]] == ["1", "3", "2"]


@pytest.mark.parametrize(
    ("page", "expected_first_ids", "expected_count", "has_next_page"),
    [(1, ["11000050"], 25, True), (2, ["11000025"], 25, False), (3, [], 0, False)],
)
async def test_a_page_holds_25(
    get_complaints, page, expected_first_ids, expected_count, has_next_page
):
    body = await get_complaints(build_complaints(50), page=page)

    assert [complaint["id"] for complaint in body["complaints"][:1]] == expected_first_ids
    assert len(body["complaints"]) == expected_count
    assert body["hasNextPage"] is has_next_page
    assert body["filteredCount"] == 50

from datetime import date

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from lotlantern.errors import UpstreamError
from lotlantern.sources.nhtsa_recalls import UNREADABLE_SUMMARY, fetch_recalls
from tests.factories import build_recall
from tests.fake_sources import RECALLS_PATH

JSON_VALUES = st.none() | st.booleans() | st.integers() | st.text() | st.lists(st.text())
CHANGED_FIELDS = st.dictionaries(st.sampled_from(list(build_recall())), JSON_VALUES)


@pytest.fixture
def parse_recalls(state, upstream):
    async def parse(*rows):
        upstream.add_recalls(2017, "HONDA", "CIVIC", list(rows))
        return await fetch_recalls(state.sources, 2017, "HONDA", "CIVIC")

    return parse


async def test_recall_date_is_parsed_day_first(parse_recalls):
    [recall] = await parse_recalls(build_recall(ReportReceivedDate="06/03/2019"))

    assert recall.report_date == date(2019, 3, 6)


async def test_absent_flags_are_false(parse_recalls):
    [recall] = await parse_recalls({"NHTSACampaignNumber": "07V104000", "Summary": "Text"})

    assert (recall.is_do_not_drive, recall.is_park_outside) == (False, False)


async def test_html_is_removed_and_a_comparison_is_kept(parse_recalls):
    remedy = "Go to <A HREF=http://a.test>our site</A> if pressure < 5 &amp; speed > 3."

    [recall] = await parse_recalls(build_recall(Remedy=remedy))

    assert recall.remedy == "Go to our site if pressure < 5 & speed > 3."


async def test_equipment_campaign_is_aftermarket(parse_recalls):
    recalls = await parse_recalls(build_recall("07E104000"), build_recall("20V314000"))

    assert [recall.is_aftermarket for recall in recalls] == [True, False]


async def test_http_400_with_an_empty_envelope_is_no_recalls(parse_recalls):
    assert await parse_recalls() == []


@pytest.mark.parametrize(
    ("status_code", "body"),
    [
        (400, {"meta": {"status": 400, "messages": ["Missing modelYear"]}, "results": []}),
        (400, {"Count": 1, "results": [build_recall()]}),
        (200, {"Count": 2, "results": []}),
        (200, {"Count": 2, "results": [build_recall()]}),
        (200, {"Count": 1, "results": [None]}),
        (200, {"Count": 1, "results": [{"campaign": "20V314000", "text": "Renamed"}]}),
    ],
)
async def test_inconsistent_body_is_a_failure(state, upstream, status_code, body):
    upstream.add_json(RECALLS_PATH, body, status_code)

    with pytest.raises(UpstreamError):
        await fetch_recalls(state.sources, 2017, "HONDA", "CIVIC")


async def test_unreadable_row_stays_in_the_list(parse_recalls):
    recalls = await parse_recalls(build_recall(), None)

    assert [(recall.campaign_id, recall.summary) for recall in recalls] == [
        ("20V314000", "The fuel pump may fail."),
        ("Unknown 2", UNREADABLE_SUMMARY),
    ]


async def test_malformed_field_keeps_the_campaign_and_its_flags(parse_recalls):
    malformed_row = build_recall("21V000001", ReportReceivedDate=5, Summary=[], parkIt=True)

    _, recall = await parse_recalls(build_recall(), malformed_row)

    assert (recall.campaign_id, recall.is_do_not_drive) == ("21V000001", True)


@given(CHANGED_FIELDS)
@settings(suppress_health_check=[HealthCheck.function_scoped_fixture])
async def test_no_field_value_loses_a_recall(parse_recalls, fields):
    assert len(await parse_recalls(build_recall(), build_recall("21V000001") | fields)) == 2

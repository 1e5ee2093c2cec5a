import pytest

from tests.factories import build_recall
from tests.fake_sources import RECALLS_PATH

RAV4 = {"year": 2019, "make": "Toyota", "model": "RAV4"}


@pytest.fixture(autouse=True)
async def index_rav4_names(upstream, index_recall_names):
    upstream.add_empty_lists()
    await index_recall_names(
        (2019, "TOYOTA", "RAV4"), (2019, "TOYOTA", "RAV4 HYBRID"), (2019, "TOYOTA", "CAMRY")
    )


@pytest.fixture
def add_recalls(upstream):
    return lambda model, *rows: upstream.add_recalls(2019, "TOYOTA", model, list(rows))


async def get_recalls(client, **hints):
    return (await client.get("/recalls", params=RAV4 | hints)).json()


async def test_campaign_under_two_names_is_listed_once_without_a_label(client, add_recalls):
    add_recalls("RAV4", build_recall("20V001000"))
    add_recalls("RAV4 HYBRID", build_recall("20V001000"))

    body = await get_recalls(client)

    assert [(r["campaignId"], r["variantNames"]) for r in body["recalls"]] == [("20V001000", [])]
    assert body["searchedNames"] == ["RAV4", "RAV4 Hybrid"]
    assert body["isModelMatched"]


async def test_campaign_under_a_variant_only_is_labelled(client, add_recalls):
    add_recalls("RAV4", build_recall("20V001000"))
    add_recalls("RAV4 HYBRID", build_recall("20V002000"))

    assert (await get_recalls(client))["recalls"][0]["variantNames"] == ["RAV4 Hybrid"]


async def test_variants_recalls_without_the_models_indexed_ones_are_unmatched(client, add_recalls):
    add_recalls("RAV4 HYBRID", build_recall())

    body = await get_recalls(client)

    assert (body["isModelMatched"], body["recalls"]) == (False, [])


async def test_variant_that_the_hints_rule_out_is_not_searched(client, add_recalls):
    add_recalls("RAV4", build_recall("20V001000"))
    add_recalls("RAV4 HYBRID", build_recall("20V002000"))

    body = await get_recalls(client, powertrain="gasoline")

    assert [recall["campaignId"] for recall in body["recalls"]] == ["20V001000"]


async def test_order_is_do_not_drive_then_park_outside_then_newest(client, add_recalls):
    add_recalls(
        "RAV4",
        build_recall("undated", ReportReceivedDate=None),
        build_recall("march", ReportReceivedDate="06/03/2021"),
        build_recall("june", ReportReceivedDate="03/06/2021"),
        build_recall("park outside", ReportReceivedDate="01/01/2020", parkOutSide=True),
        build_recall("do not drive", ReportReceivedDate="01/01/2019", parkIt=True),
    )

    campaign_ids = [recall["campaignId"] for recall in (await get_recalls(client))["recalls"]]

    assert campaign_ids == ["do not drive", "park outside", "june", "march", "undated"]


async def test_warning_under_one_name_is_kept(client, add_recalls):
    add_recalls("RAV4", build_recall(parkIt=False))
    add_recalls("RAV4 HYBRID", build_recall(parkIt=True))

    assert (await get_recalls(client))["recalls"][0]["isDoNotDrive"]


async def test_equipment_campaign_is_aftermarket(client, add_recalls):
    add_recalls("RAV4", build_recall("20E001000"))

    assert (await get_recalls(client))["recalls"][0]["isAftermarket"]


async def test_component_is_shortened_and_categorized(client, add_recalls):
    add_recalls("RAV4", build_recall(Component="ELECTRICAL SYSTEM:WIRING:FRONT UNDERHOOD"))

    (recall,) = (await get_recalls(client))["recalls"]

    assert recall["component"] == "Electrical system: wiring"
    assert recall["componentCategory"] == "electrical_system"


async def test_failure_of_one_name_fails_the_section(client, upstream, add_recalls):
    add_recalls("RAV4", build_recall())
    upstream.add_json(RECALLS_PATH, {}, 500, model="RAV4 HYBRID")

    response = await client.get("/recalls", params=RAV4)

    assert response.status_code == 502
    assert response.json() == {"section": "recalls", "error": "upstream_failed"}


async def test_result_takes_one_request_per_name_and_is_cached(client, upstream, add_recalls):
    add_recalls("RAV4", build_recall())

    await get_recalls(client)
    await get_recalls(client, trim="XLE")

    assert len(upstream.requests) == 2


async def test_own_spelling_is_searched_in_a_year_that_the_index_lacks(client, upstream):
    upstream.add_recalls(2027, "TOYOTA", "RAV4", [build_recall()])

    assert len((await get_recalls(client, year=2027))["recalls"]) == 1


async def test_new_model_that_only_vpic_lists_is_searched(client, upstream):
    upstream.add_vpic_models(2027, "TOYOTA", ["Stout"])
    upstream.add_recalls(2027, "TOYOTA", "STOUT", [build_recall()])

    assert len((await get_recalls(client, year=2027, model="Stout"))["recalls"]) == 1


async def test_retired_name_is_searched_but_shown_without_its_marker(
    client, add_recalls, index_recall_names
):
    await index_recall_names((2019, "TOYOTA", "REDUNDANT  RAV4"))
    add_recalls("REDUNDANT  RAV4", build_recall())

    body = await get_recalls(client)

    assert (len(body["recalls"]), body["searchedNames"]) == (1, ["RAV4"])


async def test_made_up_suffix_is_not_sent_upstream(client, upstream):
    await get_recalls(client, model="RAV4 qwerty")

    assert not any("qwerty" in str(request.url).lower() for request in upstream.requests)

"""Each sample VIN reaches the state that its description promises, through the real parsers."""

import pytest

from dev.samples import SAMPLES

ROGUE = "5N1AT2MV0HC800123"
FOCUS = "1FADP3K24EL273905"
F_150 = "1FTFW1E5XJF142757"
F_250 = "1FT7W2BT5KE461083"
ACCORD = "1HGCM56706A084215"
GLC = "WDC0J6EB8KF586127"
MCLAREN = "SBM14FCA4LW004318"
UNSUPPORTED = "4T1K99AKXKU104277"


async def test_every_sample_but_the_unsupported_one_decodes(dev_client):
    responses = {sample.vin: await dev_client.get(f"/vin/{sample.vin}") for sample in SAMPLES}

    assert [vin for vin, response in responses.items() if response.is_error] == [UNSUPPORTED]


async def test_unsupported_sample_has_its_year_and_make(dev_client):
    body = (await dev_client.get(f"/vin/{UNSUPPORTED}")).json()

    assert (body["year"], body["make"]) == (2019, "Toyota")


@pytest.mark.parametrize(
    ("vin", "expected_count"),
    [(ROGUE, 4), ("JM1GL1VM9M1604718", 0), ("1GCUYDED6KZ318460", 9), (F_250, 4), (GLC, 24)],
)
async def test_recall_count(get_section, vin, expected_count):
    body = await get_section(vin, "/recalls")

    assert (len(body["recalls"]), body["isModelMatched"]) == (expected_count, True)


@pytest.mark.parametrize(
    ("vin", "field"),
    [
        (ROGUE, "isParkOutside"),
        (FOCUS, "isDoNotDrive"),
        (ACCORD, "isAftermarket"),
        ("19XFC2F50HE206549", "variantNames"),
    ],
)
async def test_some_recall_has_the_flag(get_section, vin, field):
    body = await get_section(vin, "/recalls")

    assert any(recall[field] for recall in body["recalls"])


@pytest.mark.parametrize("path", ["/recalls", "/complaints", "/ratings", "/fuel"])
async def test_unmatched_sample(get_section, path):
    assert (await get_section(MCLAREN, path))["isModelMatched"] is False


@pytest.mark.parametrize(("vin", "expected_count"), [(ROGUE, 612), (F_150, 1247), (GLC, 5133)])
async def test_complaint_count(get_section, vin, expected_count):
    assert (await get_section(vin, "/complaints"))["totalCount"] == expected_count


async def test_complaints_include_a_death(get_section):
    assert (await get_section(FOCUS, "/complaints"))["severityCounts"]["death"] == 1


async def test_complaints_may_be_incomplete(get_section):
    assert (await get_section("4T1BF1FK8EU790634", "/complaints"))["mayBeIncomplete"] is True


async def test_year_without_data(get_section):
    years = (await get_section(ROGUE, "/years"))["years"]

    assert [stat["year"] for stat in years if stat["complaintStatus"] == "no_data"] == [2012]


async def test_unmatched_year_has_no_count(get_section):
    stat = next(s for s in (await get_section(MCLAREN, "/years"))["years"] if s["year"] == 2020)

    assert (stat["complaintStatus"], stat["recallCount"]) == ("unmatched", None)


async def test_pickup_has_several_variants(get_section):
    assert len((await get_section(F_150, "/ratings"))["variants"]) == 5


async def test_stars_from_before_2011(get_section):
    variant = (await get_section(ACCORD, "/ratings"))["variants"][0]

    assert (variant["overall"], variant["frontalDriver"], variant["rollover"]) == (None, 5, 4)


async def test_heavy_duty_pickup_has_no_stars(get_section):
    assert {
        variant["overall"] for variant in (await get_section(F_250, "/ratings"))["variants"]
    } == {None}


async def test_heavy_duty_pickup_has_no_fuel_economy(get_section):
    body = await get_section(F_250, "/fuel")

    assert (body["isHeavyDuty"], body["configuration"]) == (True, None)


async def test_30_mpg_on_regular_at_3_50(get_section):
    body = await get_section("2HKRW1H56JH512846", "/fuel")

    assert (body["configuration"]["combined"], body["configuration"]["fuelType"]) == (30, "regular")
    assert body["prices"]["regular"] == 3.5


async def test_several_configurations_fit(get_section):
    assert (await get_section(F_150, "/fuel"))["combinedRange"] == {"minimum": 16, "maximum": 18}


async def test_electric_car(get_section):
    configuration = (await get_section("5YJ3E1EB0MF931572", "/fuel"))["configuration"]

    assert (configuration["fuelType"], configuration["rangeMiles"]) == ("electricity", 353)


async def test_plug_in_hybrid(get_section):
    configuration = (await get_section("2C4RC1S7XMR548209", "/fuel"))["configuration"]

    assert configuration["plugIn"]["electricShare"] == 0.6

import pytest

from tests.factories import build_rating

SILVERADO = {"year": 2019, "make": "Chevrolet", "model": "Silverado", "series": "1500"}
CIVIC = {"year": 2017, "make": "Honda", "model": "Civic"}


@pytest.fixture(autouse=True)
async def add_known_makes(upstream, index_recall_names):
    upstream.add_empty_lists()
    await index_recall_names((2019, "CHEVROLET", "SPARK"), (2017, "HONDA", "FIT"))


@pytest.fixture
def add_silverados(upstream):
    descriptions = ("PU/EC 4WD", "PU/CC RWD", "PU/CC 4WD")
    ratings = [
        build_rating(index, f"2019 Chevrolet Silverado 1500 {text}")
        for index, text in enumerate(descriptions, 1)
    ]
    upstream.add_ratings(2019, "CHEVROLET", {"SILVERADO 1500": ratings})


async def get_ratings(client, parameters):
    return (await client.get("/ratings", params=parameters)).json()


async def get_labels(client, parameters):
    return [variant["label"] for variant in (await get_ratings(client, parameters))["variants"]]


@pytest.mark.usefixtures("add_silverados")
@pytest.mark.parametrize(
    ("hints", "expected"),
    [
        ({"cabType": "crew", "driveType": "2wd"}, "Crew cab RWD"),
        ({"cabType": "crew", "driveType": "awd"}, "Crew cab 4WD"),
        ({"cabType": "extended", "driveType": "2wd"}, "Extended cab 4WD"),
    ],
)
async def test_variant_with_the_cab_and_drive_is_first(client, hints, expected):
    labels = await get_labels(client, SILVERADO | hints)

    assert (labels[0], len(labels)) == (expected, 3)


@pytest.mark.usefixtures("add_silverados")
async def test_heavy_duty_pickup_is_unmatched_rather_than_a_1500(client):
    body = await get_ratings(client, SILVERADO | {"series": "2500"})

    assert (body["variants"], body["isModelMatched"]) == ([], False)


@pytest.mark.parametrize(
    ("hints", "expected"), [({"bodyStyle": "coupe"}, "Coupe FWD"), ({}, "Sedan FWD")]
)
async def test_unrated_variant_is_first_only_if_it_is_the_vehicle(
    client, upstream, hints, expected
):
    coupe = build_rating(1, "2017 Honda Civic 2 DR FWD", OverallRating="Not Rated")
    upstream.add_ratings(2017, "HONDA", {"CIVIC": [coupe, build_rating(2)]})

    assert (await get_labels(client, CIVIC | hints))[0] == expected


async def test_hybrid_variant_is_first_for_a_hybrid(client, upstream):
    hybrid = build_rating(2, "2017 Honda Civic Hybrid 4 DR FWD")
    upstream.add_ratings(2017, "HONDA", {"CIVIC": [build_rating(1)], "CIVIC HYBRID": [hybrid]})

    labels = await get_labels(client, CIVIC | {"powertrain": "hybrid"})

    assert labels == ["Hybrid sedan FWD", "Sedan FWD"]


async def test_equal_descriptions_are_numbered_with_the_worse_first(client, upstream):
    ratings = [build_rating(1), build_rating(2), build_rating(3, OverallRating="4")]
    upstream.add_ratings(2017, "HONDA", {"CIVIC": ratings})

    variants = (await get_ratings(client, CIVIC))["variants"]

    assert [(v["label"], v["overall"]) for v in variants] == [
        ("Sedan FWD", 4),
        ("Sedan FWD (2)", 5),
    ]


@pytest.mark.parametrize(("hints", "expected"), [({"driveType": "2wd"}, 4), ({}, 3)])
async def test_pre_2011_rating_has_seat_stars_and_rollover_by_drive(
    client, upstream, hints, expected
):
    rating = build_rating(
        1,
        "2006 Honda Pilot 4-DR.",
        OverallRating="Not Rated",
        RolloverRating="3",
        RolloverRating2="4",
    )
    upstream.add_ratings(2006, "HONDA", {"PILOT": [rating]})

    body = await get_ratings(client, {"year": 2006, "make": "Honda", "model": "Pilot"} | hints)

    (variant,) = body["variants"]
    assert body["usesPre2011Scale"]
    assert (variant["overall"], variant["frontalDriver"], variant["rollover"]) == (
        None,
        5,
        expected,
    )


@pytest.mark.usefixtures("add_silverados")
async def test_failure_of_one_variant_fails_the_section(client, upstream):
    upstream.add_json("/VehicleId/2", {}, 500)

    assert await get_ratings(client, SILVERADO) == {
        "section": "ratings",
        "error": "upstream_failed",
    }

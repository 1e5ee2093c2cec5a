from tests.civic import CIVIC
from tests.factories import build_complaint, build_complaints, build_product, build_rating


async def test_listed_model_without_complaints_is_empty(get_complaints):
    body = await get_complaints([])

    assert (body["isModelMatched"], body["totalCount"]) == (True, 0)


async def test_no_complaint_against_the_ratings_count_is_unmatched(get_complaints, upstream):
    upstream.add_ratings(2017, "HONDA", {"CIVIC": [build_rating(ComplaintsCount=360)]})

    body = await get_complaints([])

    assert body["isModelMatched"] is False


async def test_unknown_model_is_unmatched(client, civic):
    response = await client.get("/complaints", params=CIVIC | {"model": "Zephyr"})

    assert response.json()["isModelMatched"] is False
    assert response.json()["searchedNames"] == []


async def test_complaints_under_several_names_count_once(client, upstream, index_recall_names):
    await index_recall_names((2018, "FORD", "F-150"))
    upstream.add_empty_lists()
    upstream.add_product_models(2018, "FORD", ["F-150  REGULAR CAB", "F-150 SUPER CREW", "F-250"])
    products = [build_product(2018, "FORD", "F-150")]
    upstream.add_complaints(
        2018, "FORD", "F-150  REGULAR CAB", build_complaints(2, products=products)
    )
    upstream.add_complaints(
        2018, "FORD", "F-150 SUPER CREW", build_complaints(3, products=products)
    )

    response = await client.get("/complaints?year=2018&make=Ford&model=F-150")

    assert response.json()["totalCount"] == 3
    assert response.json()["searchedNames"] == ["F-150 Regular Cab", "F-150 Super Crew"]


async def test_complaint_about_another_model_is_dropped(get_complaints):
    rows = [
        build_complaint(1, products=[build_product(model="CIVIC")]),
        build_complaint(2, products=[build_product(model="PILOT")], fire=True),
    ]

    body = await get_complaints(rows)

    assert [complaint["id"] for complaint in body["complaints"]] == ["1"]
    assert (body["totalCount"], body["severityCounts"]["fire"]) == (1, 0)


async def test_vehicle_is_found_among_other_products(get_complaints):
    products = [
        build_product(9999, "BRIDGESTONE", "DUELER", "Tire"),
        build_product(9999, "TBD", "TBD"),
        build_product(2017, "HONDA", "PILOT"),
        build_product(2017, "HONDA", "CIVIC"),
    ]

    body = await get_complaints([build_complaint(products=products)])

    assert body["totalCount"] == 1


async def test_only_another_models_complaints_is_unmatched(get_complaints):
    body = await get_complaints([build_complaint(products=[build_product(model="PILOT")])])

    assert body["isModelMatched"] is False


async def test_model_missing_from_the_product_list_uses_its_recall_name(get_complaints, upstream):
    upstream.add_product_models(2017, "HONDA", [])

    body = await get_complaints(build_complaints(2))

    assert (body["isModelMatched"], body["totalCount"]) == (True, 2)


async def test_no_complaint_under_an_unlisted_name_is_unmatched(get_complaints, upstream):
    upstream.add_product_models(2017, "HONDA", [])

    body = await get_complaints([])

    assert body["isModelMatched"] is False


async def test_complaints_load_before_the_recall_index_is_built(client, upstream):
    upstream.add_product_makes(None, ["HONDA"])
    upstream.add_product_models(None, "HONDA", ["CIVIC"])
    upstream.add_complaints(None, "HONDA", "CIVIC", build_complaints(2))

    response = await client.get("/complaints", params=CIVIC)

    assert response.json()["totalCount"] == 2

import httpx
import pytest

from lotlantern.errors import UpstreamError
from lotlantern.recalls.name_index import (
    RecallNameIndexMissingError,
    filter_known_makes,
    list_recall_names,
)
from lotlantern.recalls.name_index_sync import sync_recall_names
from lotlantern.sources import nhtsa_flat_files
from tests.factories import build_flat_file_text, build_zip
from tests.handlers import (
    SHORT_TIMEOUT_SECONDS,
    answer_with_error,
    answer_with_oversized_body,
    hang,
)

OLD_ARCHIVE = build_zip(build_flat_file_text([(2003, "HONDA", "ACCORD")]))
NEW_TEXT = build_flat_file_text([(2017, "HONDA", model) for model in ("CIVIC", "FIT", "PILOT")])
NEW_NAMES = [("HONDA", "CIVIC"), ("HONDA", "FIT"), ("HONDA", "PILOT")]


async def test_index_holds_the_names_of_both_files(state, upstream):
    upstream.add_flat_files(OLD_ARCHIVE, build_zip(NEW_TEXT))

    await sync_recall_names(state)

    assert await list_recall_names(state, 2003, ["Honda"]) == [("HONDA", "ACCORD")]
    assert await list_recall_names(state, 2017, ["Honda", "Ford"]) == NEW_NAMES


async def test_names_are_normalized_and_malformed_rows_skipped(state, upstream):
    names = [(2021, "TOYOTA", "redundant SIENNA"), (2021, "Toyota", '"RAV4 '), (9999, "A", "B")]
    text = "a stray line\r\n" + build_flat_file_text(names)
    upstream.add_flat_files(OLD_ARCHIVE, build_zip(text.encode().replace(b"x", b"\x92")))

    name_count = await sync_recall_names(state)

    assert name_count == 3
    assert await list_recall_names(state, 2021, ["TOYOTA"]) == [
        ("TOYOTA", model) for model in ('"RAV4', "SIENNA")
    ]


async def test_lookup_fails_until_the_first_build(state):
    with pytest.raises(RecallNameIndexMissingError):
        await list_recall_names(state, 2017, ["HONDA"])


@pytest.mark.parametrize(
    "archive",
    [
        pytest.param(build_zip(NEW_TEXT)[:-40], id="cut archive"),
        pytest.param(build_zip(NEW_TEXT[:-20]), id="cut row"),
        pytest.param(build_zip(NEW_TEXT.splitlines(keepends=True)[0]), id="cut between rows"),
        pytest.param(build_zip(""), id="no rows"),
        pytest.param(b"<html>Maintenance</html>", id="html"),
    ],
)
async def test_truncated_file_keeps_the_previous_index(state, upstream, archive):
    upstream.add_flat_files(OLD_ARCHIVE, build_zip(NEW_TEXT))
    await sync_recall_names(state)
    upstream.add_flat_files(OLD_ARCHIVE, archive)

    with pytest.raises(UpstreamError):
        await sync_recall_names(state)

    assert await list_recall_names(state, 2017, ["HONDA"]) == NEW_NAMES


@pytest.mark.parametrize(
    ("handler", "limit_name", "limit", "message"),
    [
        (hang, "DOWNLOAD_TIMEOUT_SECONDS", SHORT_TIMEOUT_SECONDS, "timed out"),
        (answer_with_oversized_body, "MAX_ARCHIVE_BYTES", 2_000_000, "body exceeds"),
        (
            lambda _: httpx.Response(200, content=build_zip(NEW_TEXT)),
            "MAX_TEXT_BYTES",
            100,
            "flat file exceeds",
        ),
    ],
    ids=["hanging", "oversized archive", "oversized text"],
)
async def test_download_past_a_limit_keeps_the_previous_index(
    state, upstream, monkeypatch, handler, limit_name, limit, message
):
    upstream.add_flat_files(OLD_ARCHIVE, build_zip(NEW_TEXT))
    await sync_recall_names(state)
    monkeypatch.setattr(nhtsa_flat_files, limit_name, limit)
    upstream.add_handler("POST_2010.zip", handler)

    with pytest.raises(UpstreamError, match=message):
        await sync_recall_names(state)

    assert await list_recall_names(state, 2017, ["HONDA"]) == NEW_NAMES


async def test_one_failed_file_builds_no_index(state, upstream):
    upstream.add_flat_files(OLD_ARCHIVE, b"")
    upstream.add_handler("POST_2010.zip", answer_with_error)

    with pytest.raises(UpstreamError):
        await sync_recall_names(state)

    with pytest.raises(RecallNameIndexMissingError):
        await list_recall_names(state, 2003, ["HONDA"])


async def test_make_without_recalls_is_known_from_the_product_list(state, upstream, civic):
    upstream.add_product_makes(2027, ["SLATE"])

    makes = await filter_known_makes(state, 2027, ["Honda", "Slate", "Zephyr"])

    assert makes == ["HONDA", "SLATE"]

import asyncio

import pytest
from typer.testing import CliRunner

from lotlantern.cli import cli
from tests.inventory.factories import build_car, build_cars, build_feed

DEALER_OPTIONS = ("--name", "Oak Motors", "--postal-code", "78704", "--website", "https://oak.test")


@pytest.fixture
def run_cli(database_url, engine):
    async def run(*arguments, url=database_url):
        environment = {"DATABASE_URL": url}
        return await asyncio.to_thread(CliRunner().invoke, cli, arguments, env=environment)

    return run


@pytest.fixture
def run_import(run_cli, tmp_path):
    async def run(cars, *options):
        (tmp_path / "feed.csv").write_bytes(build_feed(cars))
        await run_cli("add-dealer", "oak", *DEALER_OPTIONS)
        return await run_cli("import-feed", "oak", str(tmp_path / "feed.csv"), *options)

    return run


async def test_add_dealer_confirms_the_city_and_the_hosts(run_cli):
    result = await run_cli("add-dealer", "oak", *DEALER_OPTIONS, "--photo-host", "CDN.oak.test")

    assert result.stdout == "Saved oak: Oak Motors, Austin, TX. Photo hosts: cdn.oak.test.\n"


@pytest.mark.parametrize(
    ("option", "value", "message"),
    [
        ("--website", "javascript:alert(1)", "--website must be an http or https URL"),
        ("--photo-host", "https://cdn.oak.test/", "--photo-host must be a host name"),
        ("--name", " ", "--name must be 1 to 80 characters"),
        ("--postal-code", "00000", "not a ZIP code with a known location"),
    ],
)
async def test_add_dealer_names_an_invalid_value(run_cli, option, value, message):
    result = await run_cli("add-dealer", "oak", *DEALER_OPTIONS, option, value)

    assert result.exit_code == 1
    assert message in result.stderr


async def test_import_prints_the_bad_rows_and_a_summary(run_import):
    result = await run_import([build_car(Photos="https://cdn.test/1.jpg"), build_car(2, Model="")])

    assert result.stdout.splitlines() == [
        "Line 3: model is blank",
        "Imported 1 of 2 rows. Skipped: 0 new, 0 sold, 1 bad.",
        "Listings: 1 added, 0 changed, 0 unchanged, 0 delisted.",
        "Photos: 0 downloaded, 0 reused.",
        "  1 skipped: host cdn.test is not registered",
    ]


@pytest.mark.parametrize(("options", "exit_code"), [((), 1), (("--force",), 0)])
async def test_small_feed_fails_unless_forced(run_import, options, exit_code):
    await run_import(build_cars(3))

    assert (await run_import([build_car()], *options)).exit_code == exit_code


async def test_database_without_tables_says_to_migrate(run_cli, database_url):
    separator = "&" if "?" in database_url else "?"
    url = f"{database_url}{separator}search_path=absent"

    result = await run_cli("add-dealer", "oak", *DEALER_OPTIONS, url=url)

    assert (result.exit_code, "alembic upgrade head" in result.stderr) == (1, True)

"""`python -m tooling.openapi`: writes or checks openapi.json, without a database."""

import json
import sys
from typing import Annotated

import typer
from pydantic import SecretStr

from lotlantern.app import create_app
from lotlantern.settings import Settings
from tooling.databases import SERVER_DIRECTORY

SCHEMA_PATH = SERVER_DIRECTORY / "openapi.json"


def render_schema() -> str:
    # The inventory routes exist only with a token. The app is never started, so nothing connects.
    settings = Settings(database_url="postgresql://", inventory_token=SecretStr("unused" * 8))
    return json.dumps(create_app(settings).openapi(), indent=2) + "\n"


def update_schema(
    check: Annotated[bool, typer.Option("--check", help="Fail if the file is outdated.")] = False,
) -> None:
    """Write the API's OpenAPI schema to openapi.json."""
    schema = render_schema()
    if not check:
        SCHEMA_PATH.write_text(schema, encoding="utf-8")
    elif not SCHEMA_PATH.exists() or SCHEMA_PATH.read_text(encoding="utf-8") != schema:
        sys.exit(f"{SCHEMA_PATH.name} is outdated. Run: npm run generate:api")


if __name__ == "__main__":
    typer.run(update_schema)

import json

import pytest

from tooling import openapi


@pytest.fixture
def schema_path(monkeypatch, tmp_path):
    monkeypatch.setattr(openapi, "SCHEMA_PATH", tmp_path / "openapi.json")
    return openapi.SCHEMA_PATH


def test_schema_has_the_inventory_routes_and_no_dev_routes():
    paths = json.loads(openapi.render_schema())["paths"]

    assert "/inventory/dealers/{slug}/feed" in paths
    assert "/dev/faults" not in paths


def test_check_accepts_a_written_schema(schema_path):
    openapi.update_schema()

    openapi.update_schema(check=True)

    assert json.loads(schema_path.read_text())["info"]["title"] == "LotLantern"


def test_check_rejects_an_outdated_schema_without_writing(schema_path):
    schema_path.write_text("{}")

    with pytest.raises(SystemExit, match="npm run generate:api"):
        openapi.update_schema(check=True)

    assert schema_path.read_text() == "{}"

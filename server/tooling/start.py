"""`python -m tooling.start`: the production entry on a migrated local database."""

import os
import sys
from urllib.parse import urlsplit

from tooling.databases import DEV_DATABASE_NAME, get_server_url, migrate_database, prepare_database
from tooling.launcher import (
    DEFAULT_HOST,
    DEFAULT_PORT,
    Host,
    Port,
    prepare_launch,
    run_launcher,
    serve_app,
)

LOCAL_DATABASE_NAME = "lotlantern_local"
MAINTENANCE_DATABASE_PATHS = ("", "/", "/postgres")
EXPO_PREVIEW_ORIGINS = "http://localhost:8081,http://127.0.0.1:8081"


def select_database() -> str:
    """Return DATABASE_URL if it names an application's database, or else the local one's."""
    database_url = get_server_url()
    if urlsplit(database_url).path in MAINTENANCE_DATABASE_PATHS:
        return prepare_database(LOCAL_DATABASE_NAME)
    migrate_database(database_url)
    return database_url


def start_server(host: Host = DEFAULT_HOST, port: Port = DEFAULT_PORT) -> None:
    """Serve the API from the live sources."""
    if urlsplit(os.environ.get("DATABASE_URL", "")).path == f"/{DEV_DATABASE_NAME}":
        sys.exit(f"{DEV_DATABASE_NAME} holds sample data. Name another database in DATABASE_URL.")
    prepare_launch(host, port)
    os.environ["DATABASE_URL"] = select_database()
    os.environ.setdefault("CORS_ORIGINS", EXPO_PREVIEW_ORIGINS)
    serve_app("lotlantern.main:app", host, port)


if __name__ == "__main__":
    run_launcher(start_server)

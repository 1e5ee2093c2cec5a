"""Serves the stored photos."""

from pathlib import Path

from fastapi import FastAPI, Response
from fastapi.staticfiles import StaticFiles
from starlette.types import Scope

from lotlantern.inventory.photos.storage import PHOTO_URL_PREFIX


class ImmutableStaticFiles(StaticFiles):
    """Lets clients cache files for good, which is safe for content-hashed names."""

    async def check_config(self) -> None:
        """Accept an absent directory: the first stored photo creates it."""

    async def get_response(self, path: str, scope: Scope) -> Response:
        response = await super().get_response(path, scope)
        response.headers["Cache-Control"] = "public, max-age=31536000, immutable"
        return response


def mount_photos(app: FastAPI, photo_directory: Path) -> None:
    files = ImmutableStaticFiles(directory=photo_directory, check_dir=False)
    app.mount(PHOTO_URL_PREFIX, files, name="photos")

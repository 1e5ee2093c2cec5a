"""The operator's endpoints. They are included only if INVENTORY_TOKEN is set."""

import secrets
from collections.abc import Callable, Coroutine
from typing import Annotated, Any

from fastapi import APIRouter, Form, Request, Response, UploadFile
from fastapi.routing import APIRoute
from fastapi.security.utils import get_authorization_scheme_param

from lotlantern.inventory.errors import InventoryErrorResponse, UnauthorizedError
from lotlantern.inventory.feed.table import MAX_FEED_BYTES
from lotlantern.inventory.photos.uploads import add_uploads, remove_uploads
from lotlantern.inventory.schemas import ImportSummary, Slug, UploadSummary
from lotlantern.inventory.service import import_feed
from lotlantern.state import State, get_app_state


async def check_token(request: Request) -> None:
    expected = (await get_app_state(request)).settings.inventory_token
    scheme, token = get_authorization_scheme_param(request.headers.get("Authorization"))
    if not (
        expected
        and scheme.lower() == "bearer"
        and secrets.compare_digest(token.encode(), expected.get_secret_value().encode())
    ):
        raise UnauthorizedError("Send INVENTORY_TOKEN as a bearer token.")


class AuthenticatedRoute(APIRoute):
    """Checks the token before the body is read. A dependency would run only after that."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_authenticated_request(request: Request) -> Response:
            await check_token(request)
            return await handle_request(request)

        return handle_authenticated_request


router = APIRouter(
    prefix="/inventory",
    tags=["inventory"],
    route_class=AuthenticatedRoute,
    max_body_size=MAX_FEED_BYTES,
    responses={"4XX": {"model": InventoryErrorResponse}},
)


@router.post("/dealers/{slug}/feed")
async def upload_feed(
    state: State, slug: Slug, file: UploadFile, force: Annotated[bool, Form()] = False
) -> ImportSummary:
    return await import_feed(state, slug, await file.read(), is_forced=force)


@router.post("/listings/{vin}/photos")
async def upload_photos(state: State, vin: str, files: list[UploadFile]) -> UploadSummary:
    return await add_uploads(state, vin, files)


@router.delete("/listings/{vin}/photos")
async def delete_uploaded_photos(state: State, vin: str) -> UploadSummary:
    return await remove_uploads(state, vin)

"""The objects that live as long as the application, and their FastAPI dependency."""

from dataclasses import dataclass
from typing import Annotated

import httpx
from fastapi import Depends, Request
from sqlalchemy.ext.asyncio import AsyncEngine

from lotlantern.settings import Settings


@dataclass(frozen=True)
class AppState:
    settings: Settings
    engine: AsyncEngine
    transport: httpx.AsyncBaseTransport | None


async def get_app_state(request: Request) -> AppState:
    state: AppState = request.state.app_state
    return state


State = Annotated[AppState, Depends(get_app_state)]

"""Runs a CLI command against the server's database and sources."""

import asyncio
from collections.abc import Awaitable, Callable
from typing import NoReturn, TypeVar

import typer
from asyncpg import UndefinedTableError
from pydantic import ValidationError
from sqlalchemy.exc import ProgrammingError

from lotlantern.errors import ApiError
from lotlantern.logs import configure_logging
from lotlantern.settings import Settings
from lotlantern.state import AppState, open_app_state

ResultT = TypeVar("ResultT")


def run_command(action: Callable[[AppState], Awaitable[ResultT]]) -> ResultT:
    """Return `action`'s result. Invalid settings or an ApiError print one line and exit with 1."""

    async def run_action(settings: Settings) -> ResultT:
        async with open_app_state(settings) as state:
            return await action(state)

    configure_logging()
    try:
        return asyncio.run(run_action(_read_settings()))
    except ApiError as error:
        exit_with_error(str(error) or error.code)
    except ProgrammingError as error:
        if getattr(error.orig, "sqlstate", None) != UndefinedTableError.sqlstate:
            raise
        exit_with_error("The database in DATABASE_URL lacks a table. Run: alembic upgrade head")


def exit_with_error(message: str) -> NoReturn:
    typer.echo(f"Error: {message}", err=True)
    raise typer.Exit(1)


def _read_settings() -> Settings:
    try:
        return Settings()
    except ValidationError as error:
        exit_with_error(
            "; ".join(f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors())
        )

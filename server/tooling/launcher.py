"""What `python -m dev` and `python -m tooling.start` share: checks, signals and serving."""

import asyncio
import errno
import signal
import socket
import sys
from collections.abc import Callable
from types import FrameType
from typing import Annotated

import asyncpg
import typer
import uvicorn
from sqlalchemy.exc import ProgrammingError
from starlette.types import ASGIApp

from tooling.databases import execute_on_server

# Every interface, so that a phone on the same network reaches the API.
DEFAULT_HOST = "0.0.0.0"
DEFAULT_PORT = 8000
SHUTDOWN_TIMEOUT_SECONDS = 3
URL_EXAMPLE = "postgresql://user:password@localhost/postgres"
STOP_SIGNALS = (signal.SIGINT, signal.SIGTERM)

Host = Annotated[str, typer.Option(help="The address to listen on.")]
Port = Annotated[int, typer.Option(min=1, max=65535, help="The port to listen on.")]


def check_port(host: str, port: int) -> None:
    """Exit with one line if the server could not listen on `host` and `port`."""
    family = socket.AF_INET6 if ":" in host else socket.AF_INET
    try:
        socket.create_server((host, port), family=family).close()
    except OSError as error:
        if error.errno == errno.EADDRINUSE:
            sys.exit(f"Port {port} is in use. Stop the program that uses it, then try again.")
        sys.exit(f"Cannot listen on {host}:{port}. Choose another --host or --port.")


def check_postgresql() -> None:
    """Exit with one line if PostgreSQL is absent or refuses the connection."""
    try:
        asyncio.run(execute_on_server("SELECT 1"))
    except (OSError, asyncpg.CannotConnectNowError):
        sys.exit(f"PostgreSQL is not reachable. Start it, or set DATABASE_URL, as in {URL_EXAMPLE}")
    except asyncpg.InvalidAuthorizationSpecificationError:
        sys.exit(f"PostgreSQL refused the user or password. Set DATABASE_URL, as in {URL_EXAMPLE}")
    except asyncpg.InvalidCatalogNameError:
        sys.exit("The database in DATABASE_URL does not exist. Create it, or name one that does.")
    except ValueError:
        sys.exit(f"DATABASE_URL is not a PostgreSQL address. Write it as in {URL_EXAMPLE}")


def exit_on_signal(_: int, __: FrameType | None) -> None:
    """Unwind the stack, and ignore further signals so that the cleanup finishes."""
    for stop_signal in STOP_SIGNALS:
        signal.signal(stop_signal, signal.SIG_IGN)
    sys.exit(0)


def handle_stop_signals() -> None:
    for stop_signal in STOP_SIGNALS:
        signal.signal(stop_signal, exit_on_signal)


def prepare_launch(host: str, port: int) -> None:
    handle_stop_signals()
    check_port(host, port)
    check_postgresql()


def serve_app(app: ASGIApp | str, host: str, port: int) -> None:
    uvicorn.run(
        app,
        host=host,
        port=port,
        workers=1,
        access_log=False,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )


def run_launcher(launch: Callable[..., None]) -> None:
    """Run `launch` as a command whose options are its parameters."""
    cli = typer.Typer(add_completion=False, pretty_exceptions_enable=False)
    cli.command()(launch)
    try:
        cli()
    except asyncpg.InsufficientPrivilegeError:
        sys.exit("The PostgreSQL user may not create databases. Run: ALTER ROLE <user> CREATEDB")
    except ProgrammingError as error:
        if getattr(error.orig, "sqlstate", None) != asyncpg.InsufficientPrivilegeError.sqlstate:
            raise
        sys.exit(
            "The PostgreSQL user may not create tables. Name its own database in DATABASE_URL."
        )

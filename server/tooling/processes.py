"""Runs a server in a child process on loopback, for the benchmarks and the tests."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator, Mapping, Sequence
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from tempfile import NamedTemporaryFile

from tooling.databases import SERVER_DIRECTORY

LOOPBACK_HOST = "127.0.0.1"
POLL_INTERVAL_SECONDS = 0.05
START_TIMEOUT_SECONDS = 180
STOP_TIMEOUT_SECONDS = 30


@dataclass(frozen=True)
class Server:
    port: int
    process: subprocess.Popen[bytes]
    log_path: Path

    @property
    def url(self) -> str:
        return f"http://{LOOPBACK_HOST}:{self.port}"

    def read_output(self) -> str:
        return self.log_path.read_text(encoding="utf-8")

    def is_listening(self) -> bool:
        with socket.socket() as connection:
            return connection.connect_ex((LOOPBACK_HOST, self.port)) == 0


def find_free_port() -> int:
    """Return LOOPBACK_PORT if it is set, or else a port that the system picks."""
    with socket.create_server((LOOPBACK_HOST, int(os.environ.get("LOOPBACK_PORT", 0)))) as listener:
        port: int = listener.getsockname()[1]
        return port


def wait_until(condition: Callable[[], bool], timeout_seconds: float) -> None:
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"The condition was still false after {timeout_seconds} s")
        time.sleep(POLL_INTERVAL_SECONDS)


@contextmanager
def run_module(arguments: Sequence[str], environment: Mapping[str, str]) -> Iterator[Server]:
    """Run `python -m <arguments> --host --port` until the block ends, then send it SIGTERM."""
    port = find_free_port()
    command = [sys.executable, "-m", *arguments, "--host", LOOPBACK_HOST, "--port", str(port)]
    with NamedTemporaryFile() as log:
        process = subprocess.Popen(
            command, cwd=SERVER_DIRECTORY, env={**os.environ, **environment}, stdout=log, stderr=log
        )
        server = Server(port, process, Path(log.name))
        try:
            wait_until(
                lambda: process.poll() is not None or server.is_listening(), START_TIMEOUT_SECONDS
            )
            if process.returncode is not None:
                raise RuntimeError(f"{arguments[0]} exited at its start:\n{server.read_output()}")
            yield server
        finally:
            process.terminate()
            process.wait(STOP_TIMEOUT_SECONDS)

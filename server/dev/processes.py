"""Starts and stops the dev API and workers as child processes."""

import os
import signal
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator, Mapping
from contextlib import contextmanager, suppress
from pathlib import Path

import httpx
from pydantic import SecretStr

from couplet.settings import Settings
from couplet.task_queue import Queue

SERVER_DIRECTORY = Path(__file__).parents[1]
WAIT_TIMEOUT_SECONDS = 120
STOP_TIMEOUT_SECONDS = 5

Process = subprocess.Popen[bytes]


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as server:
        return int(server.getsockname()[1])


def export_settings(settings: Settings) -> dict[str, str]:
    """Return the environment variables that give a child process the values set in `settings`."""
    return {
        name.upper(): value.get_secret_value() if isinstance(value, SecretStr) else str(value)
        for name, value in settings.model_dump(exclude_unset=True, exclude_none=True).items()
    }


def kill_process_group(process: Process) -> None:
    with suppress(ProcessLookupError):
        os.killpg(process.pid, signal.SIGKILL)
    process.wait()


@contextmanager
def run_process(
    command: list[str], environment: Mapping[str, str], directory: Path = SERVER_DIRECTORY
) -> Iterator[Process]:
    """Run `command` in its own process group, which ends with the context."""
    process = subprocess.Popen(
        command, cwd=directory, env={**os.environ, **environment}, start_new_session=True
    )
    try:
        yield process
    finally:
        process.terminate()
        with suppress(subprocess.TimeoutExpired):
            process.wait(STOP_TIMEOUT_SECONDS)
        kill_process_group(process)


def build_api_command(port: int, host: str = "127.0.0.1") -> list[str]:
    options = ["--host", host, "--port", str(port), "--log-level", "warning"]
    return [sys.executable, "-m", "uvicorn", "--factory", "dev.main:create_dev_app", *options]


def build_worker_command(queue: Queue) -> list[str]:
    options = ["--beat"] if queue is Queue.INTERACTIVE else []
    return [sys.executable, "-m", "dev", "worker", queue.value, *options]


def wait_until(condition: Callable[[], object], description: str) -> None:
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"Waited {WAIT_TIMEOUT_SECONDS} s until {description}")
        time.sleep(0.1)


def is_healthy(port: int) -> bool:
    try:
        return httpx.get(f"http://127.0.0.1:{port}/health").is_success
    except httpx.TransportError:
        return False


def wait_until_healthy(port: int) -> None:
    wait_until(lambda: is_healthy(port), f"the API on port {port} is healthy")

"""Commands that prepare the dev database and run the API with its workers."""

import os
import signal
import socket
import sys
import time
from contextlib import ExitStack
from tempfile import TemporaryDirectory
from typing import Annotated
from uuid import uuid4

import typer
from redis.exceptions import RedisError
from sqlalchemy.exc import OperationalError, ProgrammingError

from couplet.errors import CoupletError
from couplet.migrations import migrate_database
from couplet.runtime import Runtime
from couplet.task_queue import Queue
from dev.databases import create_missing_database, create_temporary_database, delete_redis_keys
from dev.processes import build_api_command, build_worker_command, run_process
from dev.summary import print_summary
from dev.wiring import create_dev_runtime, load_demo

STOP_SIGNALS = (signal.SIGINT, signal.SIGTERM, signal.SIGHUP)


def prepare_database() -> None:
    """Create and migrate the database, and load the demo."""
    runtime = create_dev_runtime()
    check_services(runtime)
    migrate_database(runtime.settings.database_url)
    load_demo(runtime)
    print_summary(runtime)


def check_services(runtime: Runtime) -> None:
    try:
        runtime.redis.ping()
    except RedisError as error:
        raise CoupletError("redis_missing", f"Redis is not reachable at REDIS_URL: {error}") from error
    try:
        create_missing_database(runtime.settings.database_url)
    except (OperationalError, ProgrammingError) as error:
        reason = str(error.orig).splitlines()[0]
        raise CoupletError(
            "postgresql_missing",
            f"PostgreSQL with a role that can create databases is needed at DATABASE_URL: {reason}",
        ) from error


def run_stack(
    host: str = "127.0.0.1",
    port: int = 8000,
    temporary: Annotated[bool, typer.Option(help="Use a new demo database, and never YouTube.")] = False,
) -> None:
    """Run the API and one worker per queue until one of them exits or the command is interrupted."""
    check_port(host, port)
    for signal_number in STOP_SIGNALS:
        signal.signal(signal_number, lambda *_: exit_once())
    with ExitStack() as stack:
        if temporary:
            os.environ["DATABASE_URL"] = stack.enter_context(create_temporary_database())
            os.environ["MEDIA_DIRECTORY"] = stack.enter_context(TemporaryDirectory())
            os.environ["REDIS_KEY_PREFIX"] = f"couplet-temporary-{uuid4().hex}"
            os.environ["DEV_LOCAL_VIDEOS_ONLY"] = "true"
            stack.callback(delete_redis_keys, create_dev_runtime())
            prepare_database()
        commands = [*map(build_worker_command, Queue), build_api_command(port, host)]
        processes = [stack.enter_context(run_process(command, {})) for command in commands]
        # On exit every process is signalled before the first is awaited, so that they stop together.
        for process in processes:
            stack.callback(process.terminate)
        while all(process.poll() is None for process in processes):
            time.sleep(0.5)
    raise CoupletError("process_exited", "The API or a worker exited")


def exit_once() -> None:
    """Start the cleanup, and ignore the further signals that would interrupt it."""
    for signal_number in STOP_SIGNALS:
        signal.signal(signal_number, signal.SIG_IGN)
    sys.exit(0)


def check_port(host: str, port: int) -> None:
    try:
        socket.create_server((host, port)).close()
    except OSError as error:
        raise CoupletError("port_in_use", f"Port {port} is not available: {error.strerror}") from error

"""Serves the API on a temporary database, for the app's sync simulation and benchmark.

Prints its base URL and runs until standard input closes. An X-Simulated-Time header, in epoch
milliseconds, sets the server's clock for that request.
"""

import socket
import sys
from contextvars import ContextVar
from datetime import UTC, datetime
from threading import Thread
from typing import Annotated
from uuid import uuid4

import uvicorn
from fastapi import Body, FastAPI, Request
from starlette.types import ASGIApp, Receive, Scope, Send

from couplet.main import create_app
from couplet.providers.production import create_production_providers
from couplet.runtime import Runtime, create_runtime
from couplet.settings import Settings
from couplet.task_queue import Task
from dev.databases import create_temporary_database
from dev.testing.accounts import create_learner
from dev.testing.synthetic_history import insert_synthetic_history

simulated_time: ContextVar[datetime | None] = ContextVar("simulated_time", default=None)


class DiscardingTaskQueue:
    def enqueue(self, task: Task, *arguments: str | int | None) -> None:
        """No worker serves this database."""


def apply_simulated_time(app: ASGIApp) -> ASGIApp:
    async def handle_request(scope: Scope, receive: Receive, send: Send) -> None:
        header = Request(scope).headers.get("X-Simulated-Time")
        simulated_time.set(datetime.fromtimestamp(int(header) / 1000, UTC) if header else None)
        await app(scope, receive, send)

    return handle_request


def create_sync_app(runtime: Runtime) -> FastAPI:
    app = create_app(runtime)

    @app.post("/dev/learners")
    def create_synthetic_learner(word_count: Annotated[int, Body(embed=True, alias="wordCount")]) -> str:
        learner = create_learner(runtime)
        if word_count:
            insert_synthetic_history(runtime, learner.user.id, word_count)
        return learner.token

    return app


def serve_until_input_closes(app: ASGIApp) -> None:
    server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_level="warning", timeout_keep_alive=600))
    with socket.socket(proto=socket.IPPROTO_TCP) as listener:
        listener.bind(("127.0.0.1", 0))
        listener.listen()
        thread = Thread(target=server.run, args=([listener],))
        thread.start()
        try:
            print(f"http://127.0.0.1:{listener.getsockname()[1]}", flush=True)
            sys.stdin.read()
        finally:
            server.should_exit = True
            thread.join()


def main() -> None:
    with create_temporary_database() as database_url:
        settings = Settings(database_url=database_url, secret_key=uuid4().hex, max_requests_per_minute=10**6)
        runtime = create_runtime(settings, create_production_providers(settings))
        runtime.task_queue = DiscardingTaskQueue()
        runtime.get_now = lambda: simulated_time.get() or datetime.now(UTC)
        serve_until_input_closes(apply_simulated_time(create_sync_app(runtime)))


if __name__ == "__main__":
    main()

"""The commands that run the server."""

import json
from typing import Annotated

import typer
import uvicorn

from couplet.main import create_app
from couplet.migrations import migrate_database
from couplet.settings import ProductionSettings
from couplet.task_queue import Queue
from couplet.worker import run_worker


def upgrade_database(context: typer.Context) -> None:
    """Upgrade the database to the current schema."""
    migrate_database(context.obj().settings.database_url)


def serve_api(host: str = "127.0.0.1", port: int = 8000, processes: int = 1) -> None:
    """Serve the API and the curator's site."""
    ProductionSettings()
    # The access log is off because query strings hold learners' search text.
    uvicorn.run(
        "couplet.main:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=processes,
        access_log=False,
    )


def start_worker(
    context: typer.Context,
    queue: Queue,
    concurrency: Annotated[int, typer.Option(min=1)] = 1,
    beat: Annotated[
        bool, typer.Option(help="Schedule the periodic tasks. Set it on one worker only.")
    ] = False,
) -> None:
    """Run the background jobs of one queue."""
    run_worker(context.obj(), queue, concurrency, beat)


def print_openapi(context: typer.Context) -> None:
    """Print the API's OpenAPI document."""
    typer.echo(json.dumps(create_app(context.obj()).openapi(), indent=2, ensure_ascii=False))

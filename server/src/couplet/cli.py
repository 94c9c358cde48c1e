"""The `couplet` command."""

import json
import sys
from collections.abc import Callable
from typing import Annotated

import typer
import uvicorn
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from couplet.catalog.cli import app as catalog_app
from couplet.dictionary.cli import app as dictionary_app
from couplet.errors import CoupletError
from couplet.levels.cli import app as levels_app
from couplet.linguistics.cli import analyze
from couplet.main import create_app
from couplet.migrations import migrate_database
from couplet.providers.production import create_production_providers
from couplet.runtime import Runtime, create_runtime
from couplet.settings import ProductionSettings, Settings
from couplet.subtitles.cli import app as captions_app
from couplet.task_queue import Queue
from couplet.worker import run_worker

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
app.command()(analyze)
app.add_typer(captions_app, name="captions", help="Read caption files.")
app.add_typer(catalog_app, name="catalog", help="Fill Discover.")
app.add_typer(dictionary_app, name="dictionary", help="Import dictionaries.")
app.add_typer(levels_app, name="levels", help="Import level lists.")


@app.command("migrate")
def migrate(context: typer.Context) -> None:
    """Upgrade the database to the current schema."""
    migrate_database(context.obj().settings.database_url)


@app.command("serve")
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


@app.command("worker")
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


@app.command("openapi")
def print_openapi(context: typer.Context) -> None:
    """Print the API's OpenAPI document."""
    typer.echo(json.dumps(create_app(context.obj()).openapi(), indent=2, ensure_ascii=False))


def run_cli(create_command_runtime: Callable[[], Runtime]) -> None:
    """Run a command, which calls `context.obj()` for its runtime. An expected failure prints one line."""
    try:
        app(obj=create_command_runtime)
    except CoupletError as error:
        sys.exit(f"Error: {error.detail}")
    except ValidationError as error:
        first_error = error.errors()[0]
        sys.exit(f"Error: {'.'.join(map(str, first_error['loc']))}: {first_error['msg']}")
    except OperationalError as error:
        sys.exit(f"Error: PostgreSQL at DATABASE_URL: {str(error.orig).splitlines()[0]}")


def create_production_runtime() -> Runtime:
    settings = Settings()
    return create_runtime(settings, create_production_providers(settings))


def main() -> None:
    run_cli(create_production_runtime)

"""The `couplet` command. Importing the whole server takes seconds, so a command is imported when it runs."""

import sys
from collections.abc import Callable
from pkgutil import resolve_name

import typer

from couplet.errors import CoupletError

COMMANDS = {
    "analyze": ("couplet.linguistics.cli:analyze", "Split sentences into words."),
    "captions": ("couplet.subtitles.cli:app", "Read caption files."),
    "catalog": ("couplet.catalog.cli:app", "Fill Discover."),
    "dictionary": ("couplet.dictionary.cli:app", "Import dictionaries."),
    "levels": ("couplet.levels.cli:app", "Import level lists."),
    "migrate": ("couplet.server_commands:upgrade_database", "Upgrade the database."),
    "serve": ("couplet.server_commands:serve_api", "Serve the API and the curator's site."),
    "worker": ("couplet.server_commands:start_worker", "Run the background jobs of one queue."),
    "openapi": ("couplet.server_commands:print_openapi", "Print the API's OpenAPI document."),
}
"""By name, the import path of a command's function or Typer group, and its line in `couplet --help`."""
PASS_ALL_ARGUMENTS = {
    "allow_extra_args": True,
    "allow_interspersed_args": False,
    "ignore_unknown_options": True,
    "help_option_names": [],
}

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


def run_command(context: typer.Context) -> None:
    """Import the command that `context` names, and let it parse the remaining arguments."""
    import_path, _ = COMMANDS[str(context.info_name)]
    command = resolve_name(import_path)
    command_app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
    if isinstance(command, typer.Typer):
        command_app.add_typer(command)
    else:
        command_app.command()(command)
    command_app(context.args, prog_name=context.command_path, obj=context.obj)


for name, (_, summary) in COMMANDS.items():
    app.command(name, help=summary, context_settings=PASS_ALL_ARGUMENTS)(run_command)


def run_cli(create_runtime: Callable[[], object]) -> None:
    """Run a command, which calls `context.obj()` for its runtime. An expected failure prints one line."""
    try:
        app(obj=create_runtime)
    except Exception as error:
        if message := describe_expected_error(error):
            sys.exit(f"Error: {message}")
        raise


def describe_expected_error(error: Exception) -> str | None:
    from pydantic import ValidationError
    from sqlalchemy.exc import OperationalError

    if isinstance(error, ValidationError):
        first_error = error.errors()[0]
        return f"{'.'.join(map(str, first_error['loc']))}: {first_error['msg']}"
    if isinstance(error, OperationalError):
        return f"PostgreSQL at DATABASE_URL: {str(error.orig).splitlines()[0]}"
    return error.detail if isinstance(error, CoupletError) else None


def create_production_runtime() -> object:
    from couplet.providers.production import create_production_providers
    from couplet.runtime import create_runtime
    from couplet.settings import Settings

    settings = Settings()
    return create_runtime(settings, create_production_providers(settings))


def main() -> None:
    run_cli(create_production_runtime)

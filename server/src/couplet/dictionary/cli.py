import re
from collections.abc import Collection
from pathlib import PurePath
from typing import Annotated

import typer
from rich.console import Console
from rich.progress import DownloadColumn, Progress

from couplet.dictionary.importer import ImportOptions, ImportReport, import_dictionary
from couplet.dictionary.models import DictionarySource
from couplet.dictionary.reading import read_lines
from couplet.dictionary.sources import delete_sources, list_sources
from couplet.dictionary.wiktextract import GLOSS_LANGUAGES
from couplet.errors import InvalidInputError, NotFoundError
from couplet.languages import get_base_language
from couplet.linguistics.languages import TARGET_LANGUAGES

ENGLISH_EDITION_URL = "https://kaikki.org/dictionary/raw-wiktextract-data.jsonl.gz"
EDITION_IN_URL = re.compile(r"/([a-z]+)wiktionary/")

app = typer.Typer(no_args_is_help=True)


@app.command("import")
def import_source(
    context: typer.Context,
    source: Annotated[
        str, typer.Argument(help="A path or URL of wiktextract JSONL, gzipped or not.")
    ] = ENGLISH_EDITION_URL,
    gloss_lang: Annotated[
        str | None,
        typer.Option(help="The language of the glosses. Default: the edition in a kaikki.org URL, else en."),
    ] = None,
    lang: Annotated[
        list[str] | None, typer.Option(help="Import only this language's words. Repeatable. Default: all 16.")
    ] = None,
) -> None:
    """Import a dictionary in place of an earlier import with the same file name and gloss language."""
    edition = EDITION_IN_URL.search(source)
    options = ImportOptions(
        source_name=PurePath(source.partition("?")[0]).name.removesuffix(".gz"),
        gloss_lang=parse_language(gloss_lang or (edition[1] if edition else "en"), GLOSS_LANGUAGES),
        langs=[parse_language(code, TARGET_LANGUAGES) for code in lang or TARGET_LANGUAGES],
    )
    progress = Progress(*Progress.get_default_columns(), DownloadColumn(), console=Console(stderr=True))
    with context.obj().create_session.begin() as session, progress:
        task_id = progress.add_task("Importing", total=None)
        lines = read_lines(
            source, lambda count, total: progress.update(task_id, completed=count, total=total)
        )
        report = import_dictionary(session, lines, options)
    print_report(report, options)


@app.command("list")
def print_sources(context: typer.Context) -> None:
    """Print each dictionary's language, gloss language, entry count and name."""
    with context.obj().create_session() as session:
        for source in list_sources(session):
            typer.echo(f"{source.lang}\t{source.gloss_lang}\t{source.entry_count}\t{source.name}")


@app.command("remove")
def remove_source(context: typer.Context, name: str, gloss_lang: str = "en") -> None:
    """Remove the dictionary that `list` prints with this name and gloss language."""
    with context.obj().create_session.begin() as session:
        if not delete_sources(
            session, (DictionarySource.name == name) & (DictionarySource.gloss_lang == gloss_lang)
        ):
            raise NotFoundError("dictionary_not_found", f"No dictionary {name} has {gloss_lang} glosses")


def parse_language(code: str, supported_codes: Collection[str]) -> str:
    lang = get_base_language(code)
    if lang not in supported_codes:
        raise InvalidInputError("invalid_language", f"{code} is not one of {', '.join(supported_codes)}")
    return lang


def print_report(report: ImportReport, options: ImportOptions) -> None:
    for lang, entry_count in sorted(report.entry_counts.items()):
        typer.echo(f"Imported {entry_count:,} {lang} entries with {options.gloss_lang} glosses")
    if report.invalid_line_count:
        typer.echo(f"Skipped {report.invalid_line_count:,} invalid lines, starting with:", err=True)
        for description in report.invalid_lines:
            typer.echo(f"  {description}", err=True)

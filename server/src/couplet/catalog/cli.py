"""The `couplet catalog` commands."""

import json
from collections.abc import Sequence
from dataclasses import asdict
from pathlib import Path
from typing import Annotated

import typer

from couplet.catalog import sources
from couplet.catalog.link_table import MAX_FILE_BYTES, read_link_table
from couplet.catalog.schemas import CollectionRequest, VideoRequest
from couplet.catalog.service import queue_imports, queue_listings
from couplet.catalog.tasks import run_catalog_jobs
from couplet.catalog.terminal_report import follow_import, print_summary
from couplet.catalog.values import parse_topics
from couplet.errors import InvalidInputError
from couplet.linguistics.languages import TargetLanguage
from couplet.runtime import Runtime

app = typer.Typer(no_args_is_help=True)


@app.command("import")
def import_catalog(
    context: typer.Context,
    lang: Annotated[TargetLanguage | None, typer.Option(help="The spoken language of the videos.")] = None,
    channel: Annotated[str | None, typer.Option(help="A channel's link, id or @handle.")] = None,
    playlist: Annotated[str | None, typer.Option(help="A playlist's link or id.")] = None,
    csv: Annotated[
        Path | None, typer.Option(exists=True, dir_okay=False, help="A table with a column named link.")
    ] = None,
    topics: Annotated[str, typer.Option(help="Comma-separated topics of --channel or --playlist.")] = "",
    limit: Annotated[
        int | None, typer.Option(min=1, max=10_000, help="Videos per channel (100) or playlist (1,000).")
    ] = None,
    wait: Annotated[bool, typer.Option(help="Show the progress until the jobs are finished.")] = True,
    dry_run: Annotated[bool, typer.Option("--dry-run", help="Print the requests and queue nothing.")] = False,
) -> None:
    """Import the default channels, or one channel, playlist or CSV file. Repeating it is safe."""
    if sum(option is not None for option in (channel, playlist, csv)) > 1:
        raise InvalidInputError("invalid_options", "Pass only one of --channel, --playlist and --csv")
    if topics and not (channel or playlist):
        raise InvalidInputError("invalid_options", "--topics needs --channel or --playlist")
    if limit and csv:
        raise InvalidInputError("invalid_options", "--limit does not apply to --csv")
    videos = read_csv_requests(csv, lang) if csv else []
    collections = [] if csv else select_collections(lang, channel, playlist, topics, limit)
    requests: list[VideoRequest | CollectionRequest] = [*videos, *collections]
    if dry_run:
        typer.echo("\n".join(json.dumps(asdict(request), ensure_ascii=False) for request in requests))
        return

    runtime: Runtime = context.obj()
    queue_requests(runtime, videos, collections)
    target_ids = [request.target_id for request in requests]
    if wait:
        typer.echo("The catalog worker runs the jobs, and continues if you stop this command.")
        follow_import(runtime, target_ids)
    print_summary(runtime, target_ids)


@app.command("status")
def print_status(context: typer.Context) -> None:
    """Print what all imports have added and skipped, and what is waiting."""
    print_summary(context.obj(), None)


def read_csv_requests(path: Path, lang: TargetLanguage | None) -> list[VideoRequest]:
    with path.open("rb") as file:
        table = read_link_table(file.read(MAX_FILE_BYTES + 1), lang)
    for message in table.row_errors:
        typer.echo(message, err=True)
    if not table.requests:
        raise InvalidInputError("no_valid_row", f"{path} has no valid row")
    return table.requests


def select_collections(
    lang: TargetLanguage | None, channel: str | None, playlist: str | None, topics: str, limit: int | None
) -> list[CollectionRequest]:
    if playlist is not None:
        video_count = limit or sources.DEFAULT_PLAYLIST_VIDEO_COUNT
        return [
            CollectionRequest(sources.parse_playlist_link(playlist), lang, parse_topics(topics), video_count)
        ]
    video_count = limit or sources.DEFAULT_CHANNEL_VIDEO_COUNT
    if channel is not None:
        return [
            CollectionRequest(sources.parse_channel_link(channel), lang, parse_topics(topics), video_count)
        ]
    return sources.load_default_sources(lang, video_count)


def queue_requests(
    runtime: Runtime, videos: Sequence[VideoRequest], collections: Sequence[CollectionRequest]
) -> None:
    now = runtime.get_now()
    with runtime.create_session.begin() as session:
        video_count = queue_imports(session, videos, now)
        collection_count = queue_listings(session, collections, now)
    runtime.task_queue.enqueue(run_catalog_jobs)
    typer.echo(
        f"Videos queued: {video_count}" if videos else f"Channels and playlists queued: {collection_count}"
    )

"""Prints the progress and the summary of an import."""

import time
from collections.abc import Sequence

import typer
from rich.console import Console
from rich.progress import BarColumn, MofNCompleteColumn, Progress, TimeElapsedColumn

from couplet.catalog.backoff import find_active_backoff
from couplet.catalog.progress import ImportProgress, get_reason_label, load_progress
from couplet.runtime import Runtime

POLL_INTERVAL_SECONDS = 1


def load_status(runtime: Runtime, target_ids: Sequence[str] | None) -> tuple[ImportProgress, str | None]:
    """Return the progress and, while the jobs are paused, a sentence that says why."""
    with runtime.create_session() as session:
        progress = load_progress(session, target_ids)
        backoff = find_active_backoff(session, runtime.get_now())
    if backoff is None:
        return progress, None
    return progress, f"Paused until {backoff.resumes_at:%H:%M} UTC: {get_reason_label(backoff.reason)}."


def follow_import(runtime: Runtime, target_ids: Sequence[str]) -> None:
    """Show a progress bar until the jobs of `target_ids` are finished."""
    columns = (BarColumn(), MofNCompleteColumn(), TimeElapsedColumn(), "{task.description}")
    with Progress(*columns, console=Console(stderr=True), transient=True) as display:
        bar_id = display.add_task("")
        while True:
            progress, pause_message = load_status(runtime, target_ids)
            if progress.is_finished:
                return
            total = progress.video_counts.total()
            activity = "Listing channels" if progress.pending_listing_count else "Importing videos"
            display.update(
                bar_id,
                total=total,
                completed=total - progress.video_counts["pending"],
                description=pause_message or activity,
            )
            time.sleep(POLL_INTERVAL_SECONDS)


def print_summary(runtime: Runtime, target_ids: Sequence[str] | None) -> None:
    progress, pause_message = load_status(runtime, target_ids)
    counts = progress.video_counts
    lines = [f"Imported: {counts['done']}", f"Waiting: {counts['pending']}", f"Skipped: {counts['skipped']}"]
    lines += [f"  {label}: {count}" for label, count in progress.skip_counts.most_common()]
    lines += [f"Failed: {counts['failed']}"]
    lines += [f"  {label}: {count}" for label, count in progress.failure_counts.most_common()]
    lines += [f"Removed by the curator: {counts['removed']}"]
    if progress.pending_listing_count:
        lines += [f"Channels and playlists not yet listed: {progress.pending_listing_count}"]
    lines += [f"Could not list {name}: {label}" for name, label in progress.listing_errors.items()]
    if pause_message:
        lines += [pause_message]
    typer.echo("\n".join(lines))

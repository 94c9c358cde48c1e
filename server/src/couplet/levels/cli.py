"""The `couplet levels` commands."""

from pathlib import Path
from typing import Annotated

import typer

from couplet.errors import InvalidInputError
from couplet.levels.list_file import read_level_list
from couplet.levels.service import list_track_videos, store_levels, update_track_levels
from couplet.linguistics.frameworks import Framework, get_framework
from couplet.linguistics.languages import TargetLanguage
from couplet.linguistics.levels import index_level_list
from couplet.runtime import Runtime
from couplet.subtitles.ingestion import score_video
from couplet.videos.models import Video

MAX_FILE_BYTES = 20_000_000

app = typer.Typer(no_args_is_help=True)


@app.command("import")
def import_level_list(
    context: typer.Context,
    file: Annotated[
        Path, typer.Argument(exists=True, dir_okay=False, help="CSV or TSV with columns lemma and level.")
    ],
    framework: Annotated[Framework, typer.Option(case_sensitive=False, help="The framework of the levels.")],
    lang: Annotated[TargetLanguage, typer.Option(help="The language of the words.")],
) -> None:
    """Add a level list, and apply it to the stored subtitles of its language."""
    if framework != get_framework(lang):
        raise InvalidInputError(
            "wrong_framework", f"--lang {lang} is graded by {get_framework(lang)}, not by {framework}"
        )
    if file.stat().st_size > MAX_FILE_BYTES:
        raise InvalidInputError("file_too_large", f"{file} is larger than {MAX_FILE_BYTES} bytes")
    entries = read_level_list(file.read_bytes(), framework)
    levels = index_level_list(entries, lang)
    runtime: Runtime = context.obj()
    with runtime.create_session() as session:
        store_levels(session, lang, levels)
        session.commit()
        # One transaction per track, so that no learner waits for the whole import.
        updated_track_count = 0
        for track_id, video_id in list_track_videos(session, lang).items():
            # Every writer locks a video before its tracks.
            video = session.get(Video, video_id, with_for_update={"key_share": True})
            if video and update_track_levels(session, track_id, lang, levels):
                # Known shares are computed from a copy of the tokens' levels.
                score_video(session, video_id, lang)
                updated_track_count += 1
            session.commit()
    typer.echo(f"Words imported: {len(entries)}. Subtitle tracks updated: {updated_track_count}.")

from pathlib import Path
from typing import Annotated

import orjson
import typer

from couplet.linguistics.languages import TargetLanguage
from couplet.linguistics.tokens import serialize_token
from couplet.subtitles.parsing import UnreadableCaptionsError, parse_captions
from couplet.subtitles.preparation import prepare_cues
from couplet.subtitles.sentences import find_sentence_indexes

app = typer.Typer(no_args_is_help=True)


@app.command("parse")
def print_cues(
    file: Annotated[Path, typer.Argument(exists=True, dir_okay=False, help="A json3, WebVTT or SRT file.")],
    lang: Annotated[TargetLanguage, typer.Option(help="The language of the captions.")],
) -> None:
    """Print the cleaned cues of a caption file, with their tokens, as a JSON array."""
    cues = prepare_cues(parse_captions(file.read_bytes()), lang)
    if not cues:
        raise UnreadableCaptionsError("The file has no caption with text")
    sentence_indexes = find_sentence_indexes(cues)
    output = [
        {
            "index": index,
            "sentenceIndex": sentence_indexes[index],
            "startMs": cue.start_ms,
            "endMs": cue.end_ms,
            "text": cue.text,
            "tokens": [serialize_token(token) for token in cue.tokens],
        }
        for index, cue in enumerate(cues)
    ]
    typer.echo(orjson.dumps(output))

"""The `couplet analyze` command."""

import json
import sys
from typing import Annotated

import typer

from couplet.linguistics.analysis import analyze_text
from couplet.linguistics.languages import TargetLanguage
from couplet.linguistics.tokens import serialize_token


def analyze(
    lang: Annotated[TargetLanguage, typer.Option(help="The language of the sentences.")],
) -> None:
    """Read one UTF-8 sentence per line and print one JSON array of its tokens per line."""
    for line_number, line in enumerate(sys.stdin.buffer, start=1):
        try:
            sentence = line.decode("utf-8-sig").rstrip("\r\n")
        except UnicodeDecodeError as error:
            typer.echo(f"Line {line_number} of the input is not UTF-8.", err=True)
            raise typer.Exit(code=1) from error
        tokens = [serialize_token(token) for token in analyze_text(sentence, lang)]
        typer.echo(json.dumps(tokens, ensure_ascii=False).encode())

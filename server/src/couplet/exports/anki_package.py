"""The Anki package: a deck per language, with the frames as media."""

import itertools
import json
import sqlite3
import zlib
from collections.abc import Callable, Iterable
from contextlib import closing
from datetime import datetime
from pathlib import Path
from typing import IO
from zipfile import ZIP_DEFLATED, ZipFile

import genanki

from couplet.exports.anki_notes import build_note
from couplet.exports.words import ExportedWord
from couplet.languages import LANGUAGE_NAMES
from couplet.vocabulary.models import WordContext


def create_deck(language: str) -> genanki.Deck:
    name = f"Couplet::{LANGUAGE_NAMES[language]}"
    return genanki.Deck(zlib.crc32(name.encode()), name)


def serialize_collection(decks: list[genanki.Deck], now: datetime) -> bytes:
    """Replace `Package.write_to_file`, which leaves a copy of the notes in the temporary directory."""
    ids = itertools.count(int(now.timestamp() * 1000))
    with closing(sqlite3.connect(":memory:")) as connection:
        genanki.Package(decks).write_to_db(connection.cursor(), now.timestamp(), ids)
        connection.commit()
        return connection.serialize()


def write_anki_package(
    output: IO[bytes],
    words: Iterable[ExportedWord],
    find_frame: Callable[[WordContext], Path | None],
    now: datetime,
) -> None:
    """Write an .apkg file. Its notes are modified at `now`, so they replace those of earlier exports."""
    decks: dict[str, genanki.Deck] = {}
    media_paths: dict[str, Path] = {}

    def add_frame(context: WordContext) -> str | None:
        path = find_frame(context)
        if path is None:
            return None
        name = f"couplet-{path.name}"
        media_paths[name] = path
        return name

    for position, exported in enumerate(words):
        language = exported.word.language
        if language not in decks:
            decks[language] = create_deck(language)
        decks[language].add_note(build_note(exported, add_frame, position))

    with ZipFile(output, "w") as archive:
        archive.writestr("collection.anki2", serialize_collection(list(decks.values()), now), ZIP_DEFLATED)
        archive.writestr("media", json.dumps(dict(enumerate(media_paths))))
        for index, path in enumerate(media_paths.values()):
            archive.write(path, str(index))

"""The CSV export."""

import csv
import io
import re
from collections.abc import Iterable

from couplet.exports.words import ExportedWord, build_video_url

COLUMNS = (
    "Word",
    "Language",
    "Meaning",
    "Phonetic",
    "Sentence",
    "Translation",
    "Note",
    "Card state",
    "Video",
    "Link",
)

# Where a list separator is a semicolon, a spreadsheet also starts a cell after each semicolon.
FORMULA_START = re.compile(r"(?:^|(?<=;))(?=\s*[=+\-@\uff1d\uff0b\uff0d\uff20])")


def escape_formulas(text: str) -> str:
    """Insert an apostrophe wherever a spreadsheet would start to evaluate `text`."""
    return FORMULA_START.sub("'", text)


def build_csv(words: Iterable[ExportedWord]) -> bytes:
    """Return one row per context. Excel needs the byte order mark to read UTF-8."""
    output = io.StringIO(newline="")
    writer = csv.writer(output, quoting=csv.QUOTE_ALL)
    writer.writerow(COLUMNS)
    for exported in words:
        word = exported.word
        for context in exported.contexts:
            cells = (
                word.lemma,
                word.language,
                context.meaning,
                context.phonetic or "",
                context.sentence,
                context.sentence_translation or "",
                word.note,
                word.state,
                context.video_title,
                build_video_url(context),
            )
            writer.writerow(map(escape_formulas, cells))
    return output.getvalue().encode("utf-8-sig")

"""Reads a level list: a table with a word column and a level column."""

import re
import unicodedata

from couplet.errors import InvalidInputError
from couplet.linguistics.frameworks import FRAMEWORK_LEVELS, Framework
from couplet.linguistics.normalization import normalize_text
from couplet.text_files import TableRow, read_table

MAX_WORD_LENGTH = 100

_WORD_COLUMNS = ("lemma", "word", "headword")
_LEVEL_RANGE = re.compile(r"(\w+)[-–~](\w+)")
_LEVEL_ALIASES: dict[Framework, dict[str, str]] = {"HSK": {"7": "7-9", "8": "7-9", "9": "7-9"}}


def read_level_list(content: bytes, framework: Framework) -> list[tuple[str, str]]:
    """Return the `(word, level)` entries of a CSV or TSV file. One invalid row refuses the file."""
    rows = read_table(content, _WORD_COLUMNS)
    if not rows:
        raise InvalidInputError("empty_level_list", "The file has no rows below its header")
    return [(_read_word(row), _read_level(row, framework)) for row in rows]


def _read_word(row: TableRow) -> str:
    word = next((row.values[column] for column in _WORD_COLUMNS if column in row.values), "")
    if not 0 < len(word) <= MAX_WORD_LENGTH or "\0" in word:
        raise InvalidInputError(
            "invalid_word", f"Row {row.number}: the word must be 1 to {MAX_WORD_LENGTH} characters of text"
        )
    return normalize_text(word)


def _read_level(row: TableRow, framework: Framework) -> str:
    """Return the level of `row`. A band such as `1-2` counts as its easier end."""
    value = row.values.get("level") or row.values.get(framework.lower())
    if not value:
        raise InvalidInputError(
            "missing_level", f"Row {row.number}: no value in a column named level or {framework}"
        )
    label = "".join(unicodedata.normalize("NFKC", value).upper().split()).removeprefix(framework)
    band = _LEVEL_RANGE.fullmatch(label)
    aliases = _LEVEL_ALIASES.get(framework, {})
    ends = [aliases.get(end, end) for end in (band.groups() if band else [label])]
    levels = FRAMEWORK_LEVELS[framework]
    if not set(ends).issubset(levels):
        raise InvalidInputError(
            "invalid_level",
            f"Row {row.number}: level {value!r} is not one of {framework}'s levels: {', '.join(levels)}",
        )
    return min(ends, key=levels.index)

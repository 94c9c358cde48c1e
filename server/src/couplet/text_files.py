"""Reads text files and tables as editors and spreadsheets save them."""

import csv
import io
import math
from collections.abc import Collection
from dataclasses import dataclass

from charset_normalizer import from_bytes

from couplet.errors import InvalidInputError

DELIMITERS = ",;\t|"
UNICODE_ENCODINGS = ["utf_8", "utf_16"]


@dataclass(frozen=True)
class TableRow:
    number: int
    """The row's number as a spreadsheet shows it, counted from 1."""
    values: dict[str, str]
    """Trimmed cells by lowercase column name, with underscores for spaces and hyphens."""


def decode_text(content: bytes) -> str:
    """Decode UTF-8 or UTF-16. Legacy code pages are refused, since guessing one garbles short files."""
    match = from_bytes(content, cp_isolation=UNICODE_ENCODINGS, threshold=math.inf).best()
    if match is None:
        raise InvalidInputError(
            "unreadable_file", "The file's encoding is not UTF-8 or UTF-16; save it as UTF-8"
        )
    return str(match)


def read_table(content: bytes, key_columns: Collection[str]) -> list[TableRow]:
    """Return the non-empty rows below the header, which is the first row to name one of `key_columns`."""
    text = decode_text(content)
    candidates = [
        table for delimiter in DELIMITERS if (table := parse_table(text, delimiter, key_columns)) is not None
    ]
    if not candidates:
        raise InvalidInputError(
            "missing_header", f"The file has no header row with a column named {' or '.join(key_columns)}"
        )
    _, rows = max(candidates, key=lambda table: len(table[0]))
    return rows


def parse_table(
    text: str, delimiter: str, key_columns: Collection[str]
) -> tuple[list[str], list[TableRow]] | None:
    """Return the column names and rows of `text` split at `delimiter`, or None when no header appears."""
    try:
        records = list(csv.reader(io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True))
    except csv.Error:
        return None
    for header_number, header in enumerate(records, start=1):
        columns = ["_".join(cell.lower().replace("-", " ").split()) for cell in header]
        if any(column in key_columns for column in columns):
            return columns, [
                TableRow(number, dict(zip(columns, map(str.strip, record), strict=False)))
                for number, record in enumerate(records[header_number:], start=header_number + 1)
                if any(cell.strip() for cell in record)
            ]
    return None

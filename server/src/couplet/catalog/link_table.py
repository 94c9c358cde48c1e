"""Reads a CSV file of video links."""

from collections.abc import Sequence
from dataclasses import dataclass, field

from couplet.catalog.schemas import VideoRequest
from couplet.catalog.values import (
    create_value_error,
    parse_difficulty,
    parse_language,
    parse_shelf,
    parse_topics,
)
from couplet.errors import InvalidInputError
from couplet.text_files import TableRow, read_table
from couplet.videos.links import VIDEO_ID, parse_video_link

LINK_COLUMNS = ("link", "url", "video_link", "video_url")
ID_COLUMNS = ("video_id", "videoid")
MAX_FILE_BYTES = 5_000_000
MAX_ROW_COUNT = 50_000


@dataclass
class LinkTable:
    requests: list[VideoRequest] = field(default_factory=list)
    row_errors: list[str] = field(default_factory=list)


def read_link_table(content: bytes, default_lang: str | None = None) -> LinkTable:
    """Return a request for each valid row, and a message with the number of each other row."""
    if len(content) > MAX_FILE_BYTES:
        raise InvalidInputError("file_too_large", f"The file is larger than {MAX_FILE_BYTES:,} bytes")
    rows = read_table(content, LINK_COLUMNS + ID_COLUMNS)
    if not rows:
        raise InvalidInputError("empty_table", "The file has no row below its header")
    if len(rows) > MAX_ROW_COUNT:
        raise InvalidInputError("too_many_rows", f"The file has more than {MAX_ROW_COUNT:,} rows")
    table = LinkTable()
    for row in rows:
        try:
            table.requests.append(parse_row(row, default_lang))
        except InvalidInputError as error:
            table.row_errors.append(f"Row {row.number}: {error.detail}")
    return table


def parse_row(row: TableRow, default_lang: str | None) -> VideoRequest:
    return VideoRequest(
        target_id=parse_video_id(row),
        lang=parse_language(get_cell(row, ("lang", "language"))) or default_lang,
        topics=parse_topics(get_cell(row, ("topics", "topic"))),
        shelf=parse_shelf(get_cell(row, ("shelf",))),
        difficulty=parse_difficulty(get_cell(row, ("score", "difficulty"))),
    )


def parse_video_id(row: TableRow) -> str:
    # In an id column, an id that looks like a word is still an id.
    if VIDEO_ID.fullmatch(video_id := get_cell(row, ID_COLUMNS)):
        return video_id
    text = get_cell(row, LINK_COLUMNS + ID_COLUMNS)
    try:
        return parse_video_link(text).video_id
    except InvalidInputError as error:
        raise create_value_error("Link", text, "the link or id of a YouTube video") from error


def get_cell(row: TableRow, column_names: Sequence[str]) -> str:
    return next((row.values[name] for name in column_names if row.values.get(name)), "")

"""Copies wiktextract lines into the database."""

from collections import Counter
from collections.abc import Collection, Iterable, Sequence
from dataclasses import dataclass, field
from typing import cast
from uuid import NAMESPACE_URL, uuid5

import orjson
import psycopg
from pydantic import ValidationError
from sqlalchemy import and_, or_, text
from sqlalchemy.orm import Session

from couplet.dictionary import wiktextract
from couplet.dictionary.keys import build_key
from couplet.dictionary.models import DictionaryEntry, DictionarySource, DictionaryTranslation
from couplet.dictionary.sources import delete_sources
from couplet.dictionary.wiktextract import WiktextractEntry
from couplet.errors import InvalidInputError

BATCH_ROW_COUNT = 5000
MAX_REPORTED_LINES = 10
MAX_LEADING_INVALID_LINES = 1000

ENTRY_COLUMNS = (
    "source_id, lang, gloss_lang, key, headword, pos, readings, ipa, recording_id, recording_url, "
    "senses, linked_keys"
)
TRANSLATION_COLUMNS = "source_id, synset_index, member_index, member_count, lang, key, word, pos"


@dataclass(frozen=True)
class ImportOptions:
    source_name: str
    gloss_lang: str
    langs: Collection[str]
    is_sample: bool = False


@dataclass
class ImportReport:
    entry_counts: Counter[str] = field(default_factory=Counter)
    invalid_line_count: int = 0
    invalid_lines: list[str] = field(default_factory=list)
    """The number and fault of the first invalid lines."""

    def add_invalid_line(self, line_number: int, error: ValueError) -> None:
        self.invalid_line_count += 1
        if len(self.invalid_lines) < MAX_REPORTED_LINES:
            self.invalid_lines.append(f"line {line_number}: {describe_error(error)}")


def import_dictionary(session: Session, lines: Iterable[str], options: ImportOptions) -> ImportReport:
    """Import `lines` in place of an earlier import of the same source. The caller commits."""
    report = ImportReport()
    writer = EntryWriter(session, options)
    for line_number, line in enumerate(lines, start=1):
        try:
            entry = parse_line(line, options.langs)
        except ValueError as error:
            report.add_invalid_line(line_number, error)
            if report.invalid_line_count == line_number == MAX_LEADING_INVALID_LINES:
                break
        else:
            if entry and writer.add_entry(entry):
                report.entry_counts[entry.lang_code] += 1
    if not report.entry_counts:
        cause = f"; {report.invalid_lines[0]}" if report.invalid_lines else ""
        raise InvalidInputError(
            "invalid_dictionary",
            f"{options.source_name} has no wiktextract entry for {', '.join(options.langs)}{cause}",
        )
    writer.flush_rows()
    for lang, entry_count in report.entry_counts.items():
        writer.sources[lang].entry_count = entry_count
    delete_replaced_sources(session, options, writer.sources.values())
    session.execute(
        text(f"ANALYZE (SKIP_LOCKED) {DictionaryEntry.__table__}, {DictionaryTranslation.__table__}")
    )
    return report


def parse_line(line: str, langs: Collection[str]) -> WiktextractEntry | None:
    """Return the line's entry, or None for a blank line, a page redirect or another language."""
    if not line.strip():
        return None
    record = orjson.loads(line)
    if not isinstance(record, dict):
        raise ValueError("not a JSON object")
    lang = record.get("lang_code")
    if "redirect" in record or (isinstance(lang, str) and lang not in langs):
        return None
    if lang != "ja":
        # Only Japanese forms are read, and the inflection tables of other languages are slow to validate.
        record.pop("forms", None)
    return WiktextractEntry.model_validate(record)


def describe_error(error: ValueError) -> str:
    if isinstance(error, ValidationError):
        first_error = error.errors()[0]
        return f"{'.'.join(map(str, first_error['loc']))}: {first_error['msg']}"
    return f"invalid JSON: {error.msg}" if isinstance(error, orjson.JSONDecodeError) else str(error)


def delete_replaced_sources(
    session: Session, options: ImportOptions, new_sources: Collection[DictionarySource]
) -> None:
    delete_sources(
        session,
        and_(
            DictionarySource.id.not_in([source.id for source in new_sources]),
            DictionarySource.lang.in_([source.lang for source in new_sources]),
            DictionarySource.gloss_lang == options.gloss_lang,
            or_(DictionarySource.name == options.source_name, DictionarySource.is_sample),
        ),
    )


class EntryWriter:
    """Buffers rows and writes them with COPY, so memory use does not depend on the source's size."""

    def __init__(self, session: Session, options: ImportOptions) -> None:
        self.session = session
        self.options = options
        self.sources: dict[str, DictionarySource] = {}
        self.entry_rows: list[Sequence[object]] = []
        self.translation_rows: list[Sequence[object]] = []
        self.synset_count = 0

    def add_entry(self, entry: WiktextractEntry) -> bool:
        """Buffer the rows of `entry`, and return whether it has anything to store."""
        if entry.pos == "romanization" or len(entry.word) > wiktextract.MAX_WORD_LENGTH:
            return False
        lang = entry.lang_code
        key = build_key(entry.word, lang)
        senses = wiktextract.extract_senses(entry)
        linked_keys = {build_key(word, lang) for word in wiktextract.extract_linked_words(entry)} - {key, ""}
        synsets = list(wiktextract.extract_synsets(entry))
        if not (senses or linked_keys or synsets):
            return False
        source_id = self.get_source_id(lang)
        pos = wiktextract.PARTS_OF_SPEECH.get(entry.pos)
        recording_url = wiktextract.extract_recording_url(entry)
        self.entry_rows.append(
            (
                source_id,
                lang,
                self.options.gloss_lang,
                key,
                entry.word,
                pos,
                wiktextract.extract_readings(entry),
                wiktextract.extract_ipa(entry),
                recording_url and uuid5(NAMESPACE_URL, recording_url),
                recording_url,
                orjson.dumps(senses).decode(),
                sorted(linked_keys),
            )
        )
        for members in synsets:
            self.synset_count += 1
            self.translation_rows.extend(
                (
                    source_id,
                    self.synset_count,
                    index,
                    len(members),
                    word_lang,
                    build_key(word, word_lang),
                    word,
                    pos,
                )
                for index, (word_lang, word) in enumerate(members)
            )
        if len(self.entry_rows) + len(self.translation_rows) >= BATCH_ROW_COUNT:
            self.flush_rows()
        return True

    def get_source_id(self, lang: str) -> int:
        if lang not in self.sources:
            self.sources[lang] = DictionarySource(
                name=self.options.source_name,
                lang=lang,
                gloss_lang=self.options.gloss_lang,
                entry_count=0,
                is_sample=self.options.is_sample,
            )
            self.session.add(self.sources[lang])
            self.session.flush()
        return self.sources[lang].id

    def flush_rows(self) -> None:
        self.copy_rows(f"{DictionaryEntry.__table__} ({ENTRY_COLUMNS})", self.entry_rows)
        self.copy_rows(f"{DictionaryTranslation.__table__} ({TRANSLATION_COLUMNS})", self.translation_rows)
        self.entry_rows, self.translation_rows = [], []

    def copy_rows(self, target: str, rows: Iterable[Sequence[object]]) -> None:
        connection = cast(psycopg.Connection, self.session.connection().connection.driver_connection)
        with connection.cursor() as cursor, cursor.copy(f"COPY {target} FROM STDIN") as copy:
            for row in rows:
                copy.write_row(row)

"""Conversion of the glossaries to dictionary entries in wiktextract's format."""

import csv
import json
from collections.abc import Iterator

from dev.demo.loader import DEMO_DIRECTORY, DICTIONARY_PATH

Entry = dict[str, object]


def build_entries(language: str, row: dict[str, str]) -> Iterator[Entry]:
    """Yield the entry of a glossary row, then one form-of entry per item of its `forms`."""
    word = row["word"]
    entry: Entry = {"word": word, "lang_code": language, "pos": row["pos"]}
    details: Entry = {"senses": [{"glosses": [gloss]} for gloss in row["glosses"].split("; ")]}
    if row.get("ipa"):
        details["sounds"] = [{"ipa": f"/{row['ipa']}/"}]
    if row.get("spanish"):
        details["translations"] = [
            {"lang": "Spanish", "code": "es", "lang_code": "es", "word": translation}
            for translation in row["spanish"].split("; ")
        ]
    yield entry | details

    form_sense = {"glosses": [f"form of {word}"], "tags": ["form-of"], "form_of": [{"word": word}]}
    for form in row["forms"].split():
        yield entry | {"word": form, "senses": [form_sense]}


def write_dictionary() -> None:
    with DICTIONARY_PATH.open("w", encoding="utf-8") as output:
        for path in sorted((DEMO_DIRECTORY / "glossaries").glob("*.psv")):
            lines = path.read_text(encoding="utf-8").splitlines()
            for row in csv.DictReader(lines, delimiter="|", restval=""):
                for entry in build_entries(path.stem, row):
                    output.write(json.dumps(entry, ensure_ascii=False) + "\n")

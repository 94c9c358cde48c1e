"""Reads the entries and translations of a set of keys."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from itertools import groupby
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import any_, bindparam, case, select
from sqlalchemy.orm import Session, aliased

from couplet.dictionary.models import CachedRecording, DictionaryEntry, DictionaryTranslation, StoredSense

MAX_LINK_DEPTH = 2
MAX_WORDS_PER_GLOSS = 3


class Entry(NamedTuple):
    key: str
    headword: str
    pos: str | None
    gloss_lang: str
    senses: Sequence[StoredSense]
    linked_keys: Sequence[str] = ()
    readings: Sequence[str] = ()
    ipa: str | None = None
    recording_id: UUID | None = None
    recording_url: str | None = None
    recording_credit: str | None = None
    is_approximate: bool = False


EntryIndex = dict[str, list[Entry]]
"""The entries of each key, in the order of their sources."""

ENTRY_QUERY = (
    select(
        DictionaryEntry.key,
        DictionaryEntry.headword,
        DictionaryEntry.pos,
        DictionaryEntry.gloss_lang,
        DictionaryEntry.senses,
        DictionaryEntry.linked_keys,
        DictionaryEntry.readings,
        DictionaryEntry.ipa,
        DictionaryEntry.recording_id,
        DictionaryEntry.recording_url,
        CachedRecording.credit,
    )
    .outerjoin(CachedRecording, CachedRecording.id == DictionaryEntry.recording_id)
    .where(DictionaryEntry.lang == bindparam("lang"), DictionaryEntry.key == any_(bindparam("keys")))
    .order_by(DictionaryEntry.id)
)

Word, Gloss = aliased(DictionaryTranslation), aliased(DictionaryTranslation)
TRANSLATION_QUERY = (
    select(
        Word.key,
        Word.word,
        Word.pos,
        ((Word.member_index > 0) & (Gloss.member_index > 0)).label("is_approximate"),
        Word.source_id,
        Word.synset_index,
        Gloss.word,
    )
    .join(Gloss, (Gloss.source_id == Word.source_id) & (Gloss.synset_index == Word.synset_index))
    .where(
        Word.lang == bindparam("lang"),
        Word.key == any_(bindparam("keys")),
        Gloss.lang == bindparam("gloss_lang"),
    )
    # A headword keeps its order of senses. For a translation, the most widely translated sense is first.
    .order_by(case((Word.member_index == 0, 0), else_=Word.member_count).desc())
    .order_by(Word.source_id, Word.synset_index, Word.member_index, Gloss.member_index)
)


def load_entries(session: Session, lang: str, keys: Collection[str]) -> EntryIndex:
    """Return the entries of `keys` and of the words that they link to, in every gloss language."""
    index: EntryIndex = {}
    missing_keys = set(keys)
    for _ in range(MAX_LINK_DEPTH + 1):
        index.update((key, []) for key in missing_keys)
        rows = session.connection().execute(ENTRY_QUERY, {"lang": lang, "keys": list(missing_keys)})
        entries = [Entry(*row) for row in rows.all()]
        for entry in entries:
            index[entry.key].append(entry)
        missing_keys = {key for entry in entries for key in entry.linked_keys} - index.keys()
        if not missing_keys:
            break
    return index


def load_translations(session: Session, lang: str, keys: Collection[str], gloss_lang: str) -> list[Entry]:
    """Return, as entries with a sense for each synset, the `gloss_lang` translations of `keys`."""
    parameters = {"lang": lang, "keys": list(keys), "gloss_lang": gloss_lang}
    rows = session.connection().execute(TRANSLATION_QUERY, parameters).all()
    senses: defaultdict[tuple[str, str, str | None, bool], list[StoredSense]] = defaultdict(list)
    for (key, word, pos, is_approximate, *_), members in groupby(rows, key=lambda row: row[:-1]):
        words = list(dict.fromkeys(member[-1] for member in members))[:MAX_WORDS_PER_GLOSS]
        senses[key, word, pos, is_approximate].append(StoredSense(gloss=", ".join(words), labels=[]))
    return [
        Entry(key, word, pos, gloss_lang, entry_senses, is_approximate=is_approximate)
        for (key, word, pos, is_approximate), entry_senses in senses.items()
    ]

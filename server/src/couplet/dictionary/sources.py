"""The dictionaries that are installed."""

from collections.abc import Sequence

from sqlalchemy import ColumnElement, delete, exists, select
from sqlalchemy.orm import Session

from couplet.dictionary.models import DictionaryEntry, DictionarySource, DictionaryTranslation
from couplet.languages import get_base_language


def list_sources(session: Session) -> Sequence[DictionarySource]:
    return session.scalars(select(DictionarySource).order_by(DictionarySource.id)).all()


def has_dictionary(session: Session, lang: str, native_lang: str) -> bool:
    """Return whether a source explains the words of `lang` in `native_lang`, in English or in `lang`."""
    is_readable = DictionarySource.gloss_lang.in_([get_base_language(native_lang), "en", lang])
    return bool(session.scalar(select(exists().where(DictionarySource.lang == lang, is_readable))))


def delete_sources(session: Session, condition: ColumnElement[bool]) -> int:
    """Delete the sources that match `condition` with their rows, and return how many there were."""
    source_ids = session.scalars(
        delete(DictionarySource).where(condition).returning(DictionarySource.id)
    ).all()
    if source_ids:
        session.execute(delete(DictionaryEntry).where(DictionaryEntry.source_id.in_(source_ids)))
        session.execute(delete(DictionaryTranslation).where(DictionaryTranslation.source_id.in_(source_ids)))
    return len(source_ids)

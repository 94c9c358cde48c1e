"""Reads a learner's words for an export."""

from collections import defaultdict
from dataclasses import dataclass
from urllib.parse import urlencode
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from couplet.vocabulary.models import Word, WordContext


@dataclass(frozen=True)
class ExportedWord:
    word: Word
    contexts: list[WordContext]
    """Oldest first, and never empty."""


def load_words(session: Session, user_id: UUID) -> list[ExportedWord]:
    """Return the user's words in every language, oldest first."""
    contexts: defaultdict[UUID, list[WordContext]] = defaultdict(list)
    context_query = select(WordContext).where(WordContext.user_id == user_id)
    for context in session.scalars(context_query.order_by(WordContext.saved_at, WordContext.id)):
        contexts[context.word_id].append(context)
    words = session.scalars(select(Word).where(Word.user_id == user_id).order_by(Word.created_at, Word.id))
    return [ExportedWord(word, contexts[word.id]) for word in words if word.id in contexts]


def build_video_url(context: WordContext) -> str:
    query = urlencode({"v": context.video_id, "t": context.timestamp_ms // 1000})
    return f"https://www.youtube.com/watch?{query}"

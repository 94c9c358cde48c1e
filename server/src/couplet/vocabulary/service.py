"""What other features read and write of a learner's vocabulary."""

from uuid import UUID

from sqlalchemy import select, union
from sqlalchemy.orm import Session

from couplet.sync.batch import RecordBatch
from couplet.vocabulary.models import KnownWord, Word, WordContext

MATURE_INTERVAL_DAYS = 21


def get_known_lemmas(session: Session, user_id: UUID, language: str) -> set[str]:
    """Return the lemmas that the user marked as known or whose card is mature."""
    marked_lemmas = select(KnownWord.lemma).where(
        KnownWord.user_id == user_id, KnownWord.language == language, KnownWord.is_known
    )
    mature_lemmas = select(Word.lemma).where(
        Word.user_id == user_id,
        Word.language == language,
        Word.state == "review",
        Word.scheduled_days >= MATURE_INTERVAL_DAYS,
    )
    return set(session.scalars(union(marked_lemmas, mature_lemmas)).all())


def find_contexts_without_frame(session: Session, user_id: UUID, limit: int) -> list[WordContext]:
    """Return the contexts that `set_context_frame` has not been called for, newest first."""
    query = select(WordContext).where(WordContext.user_id == user_id, WordContext.needs_frame)
    return list(session.scalars(query.order_by(WordContext.saved_at.desc()).limit(limit)))


def set_context_frame(session: Session, user_id: UUID, context_id: UUID, frame_url: str | None) -> bool:
    """Record the outcome of a capture, and return whether the context still exists.

    A URL reaches the user's devices with their next sync. None keeps the current picture. Locks the user.
    """
    batch = RecordBatch(session, user_id)
    context = batch.find(WordContext, context_id)
    if context is None:
        return False
    context.needs_frame = False
    if frame_url is not None:
        context.frame_url = frame_url
        batch.publish(context)
    return True

"""The merge rules of reviews, watch sessions, and translated and known words."""

from couplet.errors import InvalidInputError
from couplet.sync import operations
from couplet.sync.batch import RecordBatch
from couplet.vocabulary.merge_words import find_editable_word, set_card
from couplet.vocabulary.models import KnownWord, ReviewActivity, ReviewLog, TranslatedWord, WatchSession, Word


def add_review(batch: RecordBatch, operation: operations.AddReview) -> None:
    """Add the log unless its word has been deleted. The activity counts in either case."""
    log, timestamp = operation.log, operation.timestamp
    if operation.activity.id != log.id:
        raise InvalidInputError("invalid_operation", "activity.id must equal log.id")
    word = find_editable_word(batch, log.word_id, timestamp)
    if batch.find(ReviewActivity, log.id) is not None:
        return

    batch.publish(ReviewActivity(**dict(operation.activity)))
    if word is None:
        batch.add_tombstone(ReviewLog, log.id, timestamp)
    else:
        batch.publish(ReviewLog(**dict(log), recorded_at=timestamp))
        set_card(word, operation.card)


def revoke_review(batch: RecordBatch, operation: operations.RevokeReview) -> None:
    log = batch.republish(ReviewLog, operation.log_id)
    if activity := batch.find(ReviewActivity, operation.log_id):
        activity.is_revoked = True
        batch.publish(activity)
    if log is None:
        return
    word = batch.republish(Word, log.word_id)
    if word and operation.card and not log.is_revoked:
        set_card(word, operation.card)
    log.is_revoked = True


def replace_card(batch: RecordBatch, operation: operations.ReplaceCard) -> None:
    if word := find_editable_word(batch, operation.word_id, operation.timestamp):
        set_card(word, operation.card)


def record_watch_session(batch: RecordBatch, operation: operations.RecordWatchSession) -> None:
    watch_session = batch.find(WatchSession, operation.session.id) or WatchSession(**dict(operation.session))
    watch_session.seconds_watched = max(watch_session.seconds_watched, operation.session.seconds_watched)
    batch.publish(watch_session)


def record_translation(batch: RecordBatch, operation: operations.RecordTranslation) -> None:
    word = batch.find(TranslatedWord, operation.language, operation.lemma) or TranslatedWord(
        language=operation.language, lemma=operation.lemma, last_at=0
    )
    word.last_at = max(word.last_at, operation.timestamp)
    batch.publish(word)


def set_known(batch: RecordBatch, operation: operations.SetKnown) -> None:
    word = batch.find(KnownWord, operation.language, operation.lemma) or KnownWord(
        language=operation.language, lemma=operation.lemma, edited_at=0
    )
    if operation.timestamp >= word.edited_at:
        word.is_known = operation.is_known
        word.edited_at = operation.timestamp
    batch.publish(word)

"""The merge rules of words and contexts."""

from uuid import UUID, uuid5

from sqlalchemy import select

from couplet.errors import InvalidInputError
from couplet.sync import operations
from couplet.sync.batch import RecordBatch
from couplet.vocabulary.models import ReviewLog, Word, WordContext
from couplet.vocabulary.schemas import CardRecord, ContextDetails, LemmaKey, Meaning

ID_NAMESPACE = UUID("6f1d7c52-3b0e-4c8a-9a57-0c2f6e8b41d3")
"""The app derives word ids in the same namespace."""

MEANING_PRIORITIES = {"default": 1, "model": 2, "chosen": 3, "typed": 3}


def get_word_id(key: LemmaKey) -> UUID:
    return uuid5(ID_NAMESPACE, f"{key.language}:{key.lemma}")


def set_card(word: Word, card: CardRecord) -> None:
    for field_name, value in card:
        setattr(word, field_name, value)


def reset_card(word: Word, created_at: int) -> None:
    word.created_at = word.due_at = created_at
    word.state = "new"
    word.stability = word.difficulty = word.scheduled_days = 0
    word.reps = word.lapses = word.log_checksum = 0
    word.last_reviewed_at = word.last_reviewed_on = None


def get_contexts(batch: RecordBatch, word_id: UUID) -> list[WordContext]:
    query = select(WordContext).where(WordContext.user_id == batch.user_id, WordContext.word_id == word_id)
    return list(batch.session.scalars(query))


def get_meaning_priority(source: Meaning | WordContext) -> int:
    return MEANING_PRIORITIES[source.meaning_source] if source.meaning else 0


def merge_meaning(context: WordContext, edit: Meaning, timestamp: int) -> None:
    if (get_meaning_priority(edit), timestamp) >= (get_meaning_priority(context), context.meaning_edited_at):
        context.meaning = edit.meaning
        context.meaning_source = edit.meaning_source
        context.meaning_edited_at = timestamp


def merge_details(context: WordContext, details: ContextDetails) -> None:
    context.sentence_translation = details.sentence_translation or context.sentence_translation
    context.phonetic = details.phonetic or context.phonetic
    context.audio_url = details.audio_url or context.audio_url


def save_context(batch: RecordBatch, operation: operations.SaveContext) -> None:
    word_id, context_id, timestamp = get_word_id(operation), operation.context_id, operation.timestamp
    context = batch.find(WordContext, context_id)
    if context is not None and context.word_id != word_id:
        raise InvalidInputError("context_id_in_use", f"contextId {context_id} belongs to another word")

    if batch.is_deleted_since(Word, word_id, timestamp) or batch.is_deleted_since(
        WordContext, context_id, timestamp
    ):
        if context is None:
            batch.add_tombstone(WordContext, context_id, timestamp)
        batch.republish(WordContext, context_id)
        batch.republish(Word, word_id)
        return

    word = batch.find(Word, word_id)
    if word is None:
        word = Word(id=word_id, language=operation.language, lemma=operation.lemma, note="", note_edited_at=0)
        reset_card(word, timestamp)
    batch.publish(word)

    if context is None:
        context = WordContext(
            **dict(operation.context),
            id=context_id,
            word_id=word_id,
            saved_at=timestamp,
            sentence_edited_at=0,
            meaning_edited_at=timestamp,
            frame_url=None,
            needs_frame=True,
        )
    context.saved_at = max(context.saved_at, timestamp)
    merge_meaning(context, operation.context, timestamp)
    merge_details(context, operation.context)
    batch.publish(context)


def find_editable_context(batch: RecordBatch, operation: operations.ContextOperation) -> WordContext | None:
    context = batch.republish(WordContext, operation.context_id)
    return None if batch.is_deleted_since(WordContext, operation.context_id, operation.timestamp) else context


def edit_meaning(batch: RecordBatch, operation: operations.EditMeaning) -> None:
    if context := find_editable_context(batch, operation):
        merge_meaning(context, operation, operation.timestamp)


def edit_sentence(batch: RecordBatch, operation: operations.EditSentence) -> None:
    context = find_editable_context(batch, operation)
    if context and operation.timestamp >= context.sentence_edited_at:
        context.sentence = operation.sentence
        context.surface_start = operation.surface_start
        context.surface_end = operation.surface_end
        context.sentence_edited_at = operation.timestamp


def add_context_details(batch: RecordBatch, operation: operations.AddContextDetails) -> None:
    if context := find_editable_context(batch, operation):
        merge_details(context, operation)


def remove_context(batch: RecordBatch, operation: operations.RemoveContext) -> None:
    """Keep the last context: the learner confirmed the removal of a sentence, not of the word."""
    context = batch.republish(WordContext, operation.context_id)
    if context is None:
        batch.add_tombstone(WordContext, operation.context_id, operation.timestamp)
    elif context.saved_at <= operation.timestamp and len(get_contexts(batch, context.word_id)) > 1:
        batch.delete(WordContext, [context], operation.timestamp)


def find_editable_word(batch: RecordBatch, word_id: UUID, timestamp: int) -> Word | None:
    word = batch.republish(Word, word_id)
    return None if batch.is_deleted_since(Word, word_id, timestamp) else word


def edit_note(batch: RecordBatch, operation: operations.EditNote) -> None:
    word = find_editable_word(batch, operation.word_id, operation.timestamp)
    if word and operation.timestamp >= word.note_edited_at:
        word.note = operation.note
        word.note_edited_at = operation.timestamp


def delete_word(batch: RecordBatch, operation: operations.DeleteWord) -> None:
    """Delete the word. If it was saved again later, keep what is later, on a new card."""
    timestamp = operation.timestamp
    word = batch.republish(Word, operation.word_id)
    if batch.is_deleted_since(Word, operation.word_id, timestamp):
        return
    batch.add_tombstone(Word, operation.word_id, timestamp)
    if word is None:
        return

    contexts = get_contexts(batch, word.id)
    later_save_times = [context.saved_at for context in contexts if context.saved_at > timestamp]
    log_query = select(ReviewLog).where(ReviewLog.user_id == batch.user_id, ReviewLog.word_id == word.id)
    if later_save_times:
        log_query = log_query.where(ReviewLog.recorded_at <= timestamp)
    batch.delete(ReviewLog, list(batch.session.scalars(log_query)), timestamp)
    batch.delete(WordContext, [context for context in contexts if context.saved_at <= timestamp], timestamp)
    if not later_save_times:
        batch.delete(Word, [word], timestamp)
        return

    # The next device that syncs rebuilds the card from the remaining logs.
    reset_card(word, min(later_save_times))
    if word.note_edited_at <= timestamp:
        word.note = ""
    batch.publish(word)

"""One step of AI translation: translates the next batch of the source track's cues."""

from collections.abc import Sequence

from sqlalchemy import func, select

from couplet.ai_tracks.steps import StepResult
from couplet.ai_tracks.translation_prompt import CONTEXT_CUE_COUNT, BatchTranslator
from couplet.errors import CoupletError
from couplet.providers.language_model import LanguageModelUnavailableError
from couplet.runtime import Runtime
from couplet.subtitles.captions import PreparedCue
from couplet.subtitles.models import Cue, SubtitleTrack

MIN_BATCH_SIZE = 10
MAX_BATCH_SIZE = 15


class SourceFailedError(CoupletError):
    def __init__(self) -> None:
        super().__init__("transcription_failed", "The transcription that this job translates has failed")


def translate_next_batch(runtime: Runtime, track: SubtitleTrack) -> StepResult:
    model = runtime.providers.language_model
    if model is None:
        raise LanguageModelUnavailableError("LANGUAGE_MODEL_URL is not set on this worker")
    with runtime.create_session() as session:
        # The status is read before the cues, so that a ready source has no cue that was not counted.
        source = session.get_one(SubtitleTrack, track.source_track_id)
        is_source_cue = Cue.track_id == source.id
        cue_count, translated_count = session.execute(
            select(func.count(), func.count().filter(Cue.start_ms < track.resume_position_ms)).where(
                is_source_cue
            )
        ).one()
        first_index = max(translated_count - CONTEXT_CUE_COUNT, 0)
        last_index = translated_count + MAX_BATCH_SIZE + CONTEXT_CUE_COUNT
        cues = session.scalars(
            select(Cue).where(is_source_cue, Cue.index.between(first_index, last_index)).order_by(Cue.index)
        ).all()

    start = translated_count - first_index
    batch = cues[start : start + choose_batch_size(cues[start:])]
    if not batch:
        if source.status == "failed":
            raise SourceFailedError
        return StepResult([], track.resume_position_ms, track.progress, is_last=source.status == "ready")

    translations = BatchTranslator(model, cues, source.lang, track.lang).translate_range(
        start, start + len(batch)
    )
    # One line that the model cannot translate stays blank, so that it does not block the whole video.
    if translations.count(None) > 1:
        raise CoupletError("translation_invalid", "The language model gave no valid translation of a batch")
    translated_count += len(batch)
    return StepResult(
        [
            PreparedCue(cue.start_ms, cue.end_ms, text)
            for cue, text in zip(batch, translations, strict=True)
            if text
        ],
        end_position_ms=batch[-1].start_ms + 1,
        progress=source.progress * translated_count / max(cue_count, translated_count),
        is_last=source.status == "ready" and translated_count >= cue_count,
    )


def choose_batch_size(cues: Sequence[Cue]) -> int:
    """Return the smallest allowed size that ends a sentence, or else the largest possible size."""
    max_size = min(len(cues), MAX_BATCH_SIZE)
    sizes = range(MIN_BATCH_SIZE, max_size)
    return next((size for size in sizes if cues[size].sentence_index == cues[size].index), max_size)

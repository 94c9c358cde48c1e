"""Fetches each recording once and keeps it in the database, where every API process finds it."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from couplet.dictionary.models import CachedRecording, DictionaryEntry
from couplet.errors import NotFoundError
from couplet.runtime import Runtime


def find_cached_audio(session: Session, recording_id: UUID) -> bytes | None:
    return session.scalar(select(CachedRecording.audio).where(CachedRecording.id == recording_id))


def load_recording_url(session: Session, recording_id: UUID) -> str:
    url = session.scalar(
        select(DictionaryEntry.recording_url).where(DictionaryEntry.recording_id == recording_id).limit(1)
    )
    if url is None:
        raise NotFoundError("recording_not_found", f"No dictionary entry has the recording {recording_id}")
    return url


def fetch_audio(runtime: Runtime, recording_id: UUID) -> bytes:
    """Download and cache the recording of a dictionary entry, holding no connection meanwhile."""
    with runtime.create_session() as session:
        if audio := find_cached_audio(session, recording_id):
            return audio
        url = load_recording_url(session, recording_id)
    recording = runtime.providers.recording_source.fetch_recording(url)
    with runtime.create_session.begin() as session:
        row = {"id": recording_id, "audio": recording.audio, "credit": recording.credit}
        session.execute(insert(CachedRecording).values(row).on_conflict_do_nothing())
    return recording.audio

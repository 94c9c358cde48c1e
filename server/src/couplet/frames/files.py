"""The files behind frame URLs. A URL resolves inside the caller's own directory only."""

from contextlib import suppress
from datetime import datetime, timedelta
from pathlib import Path, PurePosixPath
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.orm import Session

from couplet.settings import Settings
from couplet.users.service import get_user_directory
from couplet.vocabulary.models import WordContext

FrameOrigin = Literal["capture", "upload"]

MIN_UNUSED_FILE_AGE = timedelta(minutes=10)
"""A file is written before the transaction that refers to it commits."""


def get_frame_directory(settings: Settings, user_id: UUID) -> Path:
    return get_user_directory(settings, user_id) / "frames"


def create_frame_path(settings: Settings, user_id: UUID, origin: FrameOrigin) -> Path:
    """Return an unused path in an existing directory. Phones cache by URL, so a name is never reused."""
    directory = get_frame_directory(settings, user_id)
    directory.mkdir(parents=True, exist_ok=True)
    return directory / f"{origin}-{uuid4().hex}.jpg"


def build_frame_url(path: Path) -> str:
    return f"/frames/{path.name}"


def find_frame_path(settings: Settings, user_id: UUID, frame_url: str) -> Path | None:
    path = get_frame_directory(settings, user_id) / PurePosixPath(frame_url).name
    return path if path.is_file() else None


def count_uploaded_bytes(settings: Settings, user_id: UUID) -> int:
    byte_count = 0
    for path in get_frame_directory(settings, user_id).glob("upload-*"):
        # A concurrent request deletes the file of an upload that it refuses.
        with suppress(FileNotFoundError):
            byte_count += path.stat().st_size
    return byte_count


def delete_unused_files(settings: Settings, session: Session, user_id: UUID, now: datetime) -> None:
    """Delete the user's frames whose context was deleted or has a newer frame."""
    used_urls = set(session.scalars(select(WordContext.frame_url).filter_by(user_id=user_id)))
    max_modification_time = (now - MIN_UNUSED_FILE_AGE).timestamp()
    for path in get_frame_directory(settings, user_id).glob("*.jpg"):
        if build_frame_url(path) not in used_urls and path.stat().st_mtime < max_modification_time:
            path.unlink(missing_ok=True)

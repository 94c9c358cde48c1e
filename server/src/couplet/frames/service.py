from pathlib import Path
from uuid import UUID

from sqlalchemy.orm import Session

from couplet.errors import NotFoundError, RateLimitError
from couplet.frames.files import build_frame_url, count_uploaded_bytes
from couplet.settings import Settings
from couplet.vocabulary.service import set_context_frame


def attach_upload(settings: Settings, session: Session, user_id: UUID, context_id: UUID, path: Path) -> None:
    """Make the file at `path` the frame of a context. The caller deletes the file when this raises."""
    if not set_context_frame(session, user_id, context_id, build_frame_url(path)):
        raise NotFoundError("context_not_found", f"No context has the id {context_id}")
    limit = settings.max_upload_bytes_per_user
    if count_uploaded_bytes(settings, user_id) > limit:
        raise RateLimitError("too_many_upload_bytes", f"The user's uploads exceed {limit} bytes", limit=limit)

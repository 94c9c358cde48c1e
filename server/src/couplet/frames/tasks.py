from contextlib import suppress
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from couplet.frames.capture import capture_next_frame
from couplet.frames.files import delete_unused_files
from couplet.runtime import Runtime
from couplet.task_queue import Queue, define_task
from couplet.users.locking import AccountDeletedError
from couplet.users.service import get_users_directory
from couplet.vocabulary.models import WordContext


@define_task(Queue.INTERACTIVE)
def capture_frames(runtime: Runtime, user_id: str) -> None:
    """Capture one frame per message, so that a pasted link does not wait for a user's whole backlog."""
    with suppress(AccountDeletedError):
        if capture_next_frame(runtime, UUID(user_id)):
            runtime.task_queue.enqueue(capture_frames, user_id)


@define_task(Queue.INTERACTIVE, interval=timedelta(minutes=2))
def sweep_frame_captures(runtime: Runtime) -> None:
    """Replace the messages that were lost."""
    with runtime.create_session() as session:
        user_ids = session.scalars(
            select(WordContext.user_id).where(WordContext.needs_frame).distinct()
        ).all()
    for user_id in user_ids:
        runtime.task_queue.enqueue(capture_frames, str(user_id))


@define_task(Queue.CATALOG, interval=timedelta(hours=1))
def delete_unused_frames(runtime: Runtime) -> None:
    for directory in get_users_directory(runtime.settings).glob("*-*-*-*-*/frames"):
        with runtime.create_session() as session:
            delete_unused_files(runtime.settings, session, UUID(directory.parent.name), runtime.get_now())

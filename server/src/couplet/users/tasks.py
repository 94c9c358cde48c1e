import shutil
from datetime import timedelta
from uuid import UUID

from couplet.runtime import Runtime
from couplet.task_queue import Queue, define_task
from couplet.users.models import User
from couplet.users.service import get_user_directory, get_users_directory


@define_task(Queue.INTERACTIVE)
def delete_user_files(runtime: Runtime, user_id: str) -> None:
    directory = get_user_directory(runtime.settings, UUID(user_id))
    if directory.exists():
        shutil.rmtree(directory)


@define_task(Queue.CATALOG, interval=timedelta(hours=1))
def delete_orphaned_files(runtime: Runtime) -> None:
    """Retry each deletion that failed, was lost, or was followed by a late frame capture."""
    with runtime.create_session() as session:
        for directory in get_users_directory(runtime.settings).glob("*-*-*-*-*"):
            if session.get(User, UUID(directory.name)) is None:
                runtime.task_queue.enqueue(delete_user_files, directory.name)

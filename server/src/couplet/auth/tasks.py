from datetime import timedelta

from sqlalchemy import delete

from couplet.auth.models import SignInCode, UserSession
from couplet.runtime import Runtime
from couplet.task_queue import Queue, define_task


@define_task(Queue.CATALOG, interval=timedelta(hours=1))
def delete_expired_credentials(runtime: Runtime) -> None:
    now = runtime.get_now()
    with runtime.create_session.begin() as session:
        session.execute(delete(SignInCode).where(SignInCode.expires_at < now))
        session.execute(delete(UserSession).where(UserSession.expires_at < now))

from datetime import timedelta

from couplet.catalog.maintenance import queue_due_listings, queue_due_rechecks
from couplet.catalog.runner import run_next_job
from couplet.runtime import Runtime
from couplet.task_queue import Queue, define_task

JOBS_PER_MESSAGE = 20


@define_task(Queue.CATALOG, interval=timedelta(seconds=10))
def run_catalog_jobs(runtime: Runtime) -> None:
    """Run due jobs. The periodic message resumes them after the rate limit, a pause or a crash."""
    if all(run_next_job(runtime) for _ in range(JOBS_PER_MESSAGE)):
        runtime.task_queue.enqueue(run_catalog_jobs)


@define_task(Queue.CATALOG, interval=timedelta(hours=1))
def maintain_catalog(runtime: Runtime) -> None:
    """Schedule the search for new uploads, and the rechecks of flagged and old videos."""
    with runtime.create_session.begin() as session:
        queue_due_listings(session, runtime.get_now())
        queue_due_rechecks(session, runtime.get_now())

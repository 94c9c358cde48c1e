from datetime import timedelta

from couplet.ai_tracks.leases import claim_job
from couplet.ai_tracks.runner import run_step
from couplet.runtime import Runtime
from couplet.task_queue import Queue, define_task


@define_task(Queue.AI, interval=timedelta(seconds=5))
def advance_jobs(runtime: Runtime) -> None:
    """Run steps until no job is due.

    The rows are the queue and a message only wakes the worker, so a lost or repeated one is harmless.
    """
    while track := claim_job(runtime):
        run_step(runtime, track)

from couplet.runtime import Runtime
from couplet.subtitles.fetching import SWEEP_INTERVAL, reset_expired_fetches, run_fetches
from couplet.task_queue import Queue, define_task


@define_task(Queue.INTERACTIVE)
def fetch_captions(runtime: Runtime, video_id: str) -> None:
    run_fetches(runtime, video_id)


@define_task(Queue.INTERACTIVE, interval=SWEEP_INTERVAL)
def sweep_caption_fetches(runtime: Runtime) -> None:
    with runtime.create_session.begin() as session:
        video_ids = reset_expired_fetches(runtime, session)
    for video_id in video_ids:
        runtime.task_queue.enqueue(fetch_captions, video_id)

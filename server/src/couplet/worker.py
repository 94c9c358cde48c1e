"""The Celery worker."""

from celery import Celery

from couplet.discovery import import_feature_modules
from couplet.runtime import Runtime
from couplet.task_queue import Queue, Task, create_celery


def find_tasks() -> set[Task]:
    modules = import_feature_modules("tasks")
    return {value for module in modules for value in vars(module).values() if isinstance(value, Task)}


def register_task(celery: Celery, runtime: Runtime, task: Task) -> None:
    @celery.task(name=task.name, shared=False)
    def run_task(*arguments: str | int | None) -> None:
        task.function(runtime, *arguments)

    if task.interval is not None:
        seconds = task.interval.total_seconds()
        # A periodic message expires when the next is due, so that a busy queue does not accumulate them.
        celery.add_periodic_task(
            seconds, run_task.s(), name=task.name, queue=task.queue.value, expires=seconds
        )


def run_worker(runtime: Runtime, queue: Queue, concurrency: int, with_beat: bool) -> None:
    celery = create_celery(runtime.settings)
    for task in find_tasks():
        register_task(celery, runtime, task)
    arguments = [
        "--quiet",
        "worker",
        f"--queues={queue}",
        f"--hostname={queue}@%h",
        f"--concurrency={concurrency}",
        "--loglevel=WARNING",
    ]
    if with_beat:
        runtime.settings.media_directory.mkdir(parents=True, exist_ok=True)
        arguments += ["--beat", f"--schedule={runtime.settings.media_directory / 'beat-schedule'}"]
    celery.worker_main(arguments)

"""Background tasks as plain functions, and the Celery queue that delivers them."""

import logging
from collections.abc import Callable
from dataclasses import dataclass
from datetime import timedelta
from enum import StrEnum
from typing import Protocol

from celery import Celery
from kombu.exceptions import OperationalError

from couplet.settings import Settings

BROKER_TIMEOUT_SECONDS = 2

logger = logging.getLogger(__name__)


class Queue(StrEnum):
    """Each queue has its own worker, so that a learner never waits behind a long job."""

    INTERACTIVE = "interactive"
    AI = "ai"
    CATALOG = "catalog"


@dataclass(frozen=True)
class Task:
    """A function of `(runtime, *arguments)`, whose arguments are ids and other JSON scalars.

    A task with an `interval` also runs periodically, without arguments.
    """

    function: Callable[..., None]
    queue: Queue
    interval: timedelta | None = None

    @property
    def name(self) -> str:
        return f"{self.function.__module__}.{self.function.__name__}"


def define_task(queue: Queue, interval: timedelta | None = None) -> Callable[[Callable[..., None]], Task]:
    return lambda function: Task(function, queue, interval)


class TaskQueue(Protocol):
    def enqueue(self, task: Task, *arguments: str | int | None) -> None:
        """Deliver `task` at most once. Call it after the commit of the rows that the task reads."""


class CeleryTaskQueue:
    def __init__(self, celery: Celery) -> None:
        self.celery = celery

    def enqueue(self, task: Task, *arguments: str | int | None) -> None:
        try:
            self.celery.send_task(task.name, arguments, queue=task.queue.value)
        except OperationalError:
            # A database row holds each job's state, and a periodic task enqueues it again.
            logger.warning("Redis did not accept task %s", task.name)


def create_celery(settings: Settings) -> Celery:
    celery = Celery("couplet", broker=settings.redis_url, set_as_current=False)
    celery.conf.update(
        task_ignore_result=True,
        task_publish_retry=False,
        worker_disable_prefetch=True,
        worker_enable_remote_control=False,
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_key_prefix}:",
            "socket_timeout": BROKER_TIMEOUT_SECONDS,
            "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
            "max_retries": 0,
        },
    )
    return celery

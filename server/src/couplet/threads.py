"""Runs the blocking steps of an async route."""

from collections.abc import Callable
from typing import TypeVar

from anyio import CapacityLimiter, to_thread
from anyio.lowlevel import RunVar
from sqlalchemy.orm import Session

from couplet.runtime import Runtime

ResultT = TypeVar("ResultT")


class ThreadPool:
    """Threads apart from those of the routes, so that a stalled provider delays only its own callers."""

    def __init__(self, size: int) -> None:
        self.size = size
        self.limiter: RunVar[CapacityLimiter] = RunVar("limiter")

    async def run(self, operation: Callable[[], ResultT]) -> ResultT:
        if self.limiter.get(None) is None:
            self.limiter.set(CapacityLimiter(self.size))
        return await to_thread.run_sync(operation, limiter=self.limiter.get())


async def run_transaction(runtime: Runtime, operation: Callable[[Session], ResultT]) -> ResultT:
    def run_operation() -> ResultT:
        with runtime.create_session.begin() as session:
            return operation(session)

    return await to_thread.run_sync(run_operation)

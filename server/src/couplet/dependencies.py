"""FastAPI dependencies shared by all routers."""

from collections.abc import Iterator
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.orm import Session

from couplet.database import POOL_SIZE
from couplet.runtime import Runtime


async def get_runtime(connection: HTTPConnection) -> Runtime:
    runtime: Runtime = connection.app.state.runtime
    return runtime


CurrentRuntime = Annotated[Runtime, Depends(get_runtime)]


def open_session(runtime: CurrentRuntime) -> Iterator[Session]:
    """Yield a session that the route commits itself; whatever it leaves uncommitted is rolled back."""
    with runtime.create_session() as session:
        yield session


# Without max_concurrency, threads wait for connections whose holders wait for threads. The function
# scope returns the connection before the response is sent to a client that may be slow.
DatabaseSession = Annotated[Session, Depends(open_session, scope="function", max_concurrency=POOL_SIZE)]

"""Dependencies that need no signed-in user."""

from collections.abc import AsyncIterator, Iterator
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy.orm import Session

from councilbook.core.runtime import Runtime


async def get_runtime(request: Request) -> Runtime:
    runtime: Runtime = request.app.state.runtime
    return runtime


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"


async def reserve_connection(request: Request) -> AsyncIterator[None]:
    """Waits on the event loop for a free connection, so that waiting requests occupy no thread."""
    async with request.app.state.connection_semaphore:
        yield


AppRuntime = Annotated[Runtime, Depends(get_runtime)]
ClientAddress = Annotated[str, Depends(get_client_address)]
ConnectionReservation = Annotated[None, Depends(reserve_connection, scope="function")]


def open_owner_session(runtime: AppRuntime, _: ConnectionReservation) -> Iterator[Session]:
    with runtime.owner_sessions.begin() as session:
        yield session


# Bypasses row-level security: only for sign-in, joining or creating an organization, and account deletion.
# `scope="function"` commits before the response is sent, so a failed commit is reported.
OwnerSession = Annotated[Session, Depends(open_owner_session, scope="function")]

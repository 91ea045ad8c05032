from http import HTTPStatus

from fastapi import APIRouter
from sqlalchemy import select

from councilbook.core.errors import UnavailableError
from councilbook.http.dependencies import AppRuntime, OwnerSession

router = APIRouter(prefix="/health", tags=["health"])


@router.get("/live", status_code=HTTPStatus.OK)
@router.head("/live", include_in_schema=False)
async def check_liveness() -> None:
    """Succeeds while the process serves requests."""


@router.get("/ready", status_code=HTTPStatus.OK)
def check_readiness(runtime: AppRuntime, session: OwnerSession) -> None:
    """Succeeds while PostgreSQL and Redis answer."""
    session.execute(select(1))
    if not runtime.rate_limiter.is_reachable():
        raise UnavailableError("Redis is unreachable")

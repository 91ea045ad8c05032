"""The API application."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from fastapi.staticfiles import StaticFiles

from councilbook.action_items.routes import router as action_items_router
from councilbook.agenda.routes import router as agenda_router
from councilbook.auth.routes import router as auth_router
from councilbook.callings.routes import router as callings_router
from councilbook.core.logging import configure_logging
from councilbook.core.runtime import Runtime, Services, create_production_services
from councilbook.core.schemas import ErrorBody
from councilbook.core.settings import ProductionSettings, Settings, load_settings
from councilbook.health.routes import router as health_router
from councilbook.http.app_links import router as app_links_router
from councilbook.http.error_handlers import register_error_handlers
from councilbook.http.middleware import RequestMiddleware
from councilbook.meetings.routes import router as meetings_router
from councilbook.minutes.routes import router as minutes_router
from councilbook.organizations.routes import router as organizations_router
from councilbook.recordings.routes import router as recordings_router
from councilbook.sacrament.routes import router as sacrament_router
from councilbook.search.routes import router as search_router

# Routes are matched in order, and agenda polls are the most frequent request.
ROUTERS: list[APIRouter] = [
    agenda_router,
    meetings_router,
    recordings_router,
    minutes_router,
    action_items_router,
    search_router,
    callings_router,
    sacrament_router,
    organizations_router,
    auth_router,
    health_router,
    app_links_router,
]


def build_api() -> FastAPI:
    """Returns the routes without a runtime, which is enough to generate the OpenAPI document."""
    app = FastAPI(
        title="Councilbook",
        version="1.0.0",
        docs=None,
        # Spans and exception logs would carry search terms and meeting content.
        telemetry={"tracing": False, "metrics": False, "logs": False},
        lifespan=_manage_runtime,
        generate_unique_id_function=lambda route: route.name,
        responses={"4XX": {"model": ErrorBody}, 503: {"model": ErrorBody}},
    )
    for router in ROUTERS:
        app.include_router(router)
    app.mount("/static", StaticFiles(packages=[("councilbook", "static")]))
    register_error_handlers(app)
    app.add_middleware(GZipMiddleware, minimum_size=8192, compresslevel=1)
    app.add_middleware(RequestMiddleware)
    return app


def create_app(settings: Settings, services: Services) -> FastAPI:
    app = build_api()
    app.state.runtime = Runtime(settings, services)
    return app


def create_production_app() -> FastAPI:
    configure_logging()
    settings = load_settings(ProductionSettings)
    return create_app(settings, create_production_services(settings))


@asynccontextmanager
async def _manage_runtime(app: FastAPI) -> AsyncIterator[None]:
    runtime: Runtime = app.state.runtime
    app.state.connection_semaphore = asyncio.Semaphore(runtime.settings.database_pool_size)
    yield
    runtime.engine.dispose()
    runtime.celery.close()

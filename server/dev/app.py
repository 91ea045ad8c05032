"""The development API: the production application with stand-ins handed in."""

import os
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from starlette.applications import Starlette
from starlette.datastructures import Headers
from starlette.middleware import Middleware
from starlette.routing import Mount
from starlette.types import ASGIApp, Receive, Scope, Send

from councilbook.core.logging import configure_logging
from councilbook.http.error_handlers import build_error_response
from councilbook.main import create_app
from dev.directory_store import DirectoryObjectStore, request_origin
from dev.fake_processor import router as fake_processor_router
from dev.routes import router
from dev.settings import DevSettings, create_dev_services

FAILURE_CODES = {401: "unauthenticated", 403: "not_visible", 503: "unavailable"}


def create_dev_app(settings: DevSettings | None = None) -> Starlette:
    settings = settings or DevSettings()
    # A phone on the development network reaches the API over http.
    os.environ["AUTHLIB_INSECURE_TRANSPORT"] = "1"
    configure_logging()
    api = create_app(settings, create_dev_services(settings))
    api.include_router(router)
    api.include_router(fake_processor_router)
    object_store = DirectoryObjectStore(settings.data_directory / "objects", settings)
    # The browser preview has another origin. A phone needs no CORS.
    cors = Middleware(
        CORSMiddleware,
        allow_origins=[settings.preview_url],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["ETag", "X-Server-Time"],
    )

    @asynccontextmanager
    async def run_api_lifespan(_: Starlette) -> AsyncIterator[None]:
        async with api.router.lifespan_context(api):
            yield

    return Starlette(
        routes=[Mount("/objects", object_store.create_app()), Mount("", _wrap_api(api))],
        middleware=[cors],
        lifespan=run_api_lifespan,
    )


def _wrap_api(api: FastAPI) -> ASGIApp:
    """Records each request's origin, and applies the failure switch."""
    api.state.failure_status_codes = {}

    async def handle_request(scope: Scope, receive: Receive, send: Send) -> None:
        headers = Headers(scope=scope)
        request_origin.set(f"{scope['scheme']}://{headers['Host']}")
        status_code = api.state.failure_status_codes.get(headers.get("Authorization"))
        if status_code is None:
            await api(scope, receive, send)
        else:
            response = build_error_response(
                status_code, FAILURE_CODES[status_code], "The failure switch is on"
            )
            await response(scope, receive, send)

    return handle_request

"""Request ids, access logs, response headers and the body size limit."""

import time
import uuid

import structlog
from starlette.datastructures import MutableHeaders
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from councilbook.core.logging import describe_exception
from councilbook.http.error_handlers import build_error_response

# FastAPI's `max_body_size` would answer in plain text instead of the API's error body.
MAX_BODY_BYTES = 2 * 1024 * 1024

logger = structlog.get_logger()


class RequestMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return
        request_id = uuid.uuid4().hex
        start_time = time.perf_counter()
        status_code = None
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes > MAX_BODY_BYTES:
                raise HTTPException(413, f"The request body exceeds {MAX_BODY_BYTES} bytes")
            return message

        async def send_with_headers(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                headers = MutableHeaders(scope=message)
                headers["X-Request-Id"] = request_id
                headers["X-Server-Time"] = str(round(time.time() * 1000))
                # The phone's HTTP cache is not encrypted.
                headers["Cache-Control"] = "no-store"
            await send(message)

        try:
            await self._app(scope, receive_within_limit, send_with_headers)
        except Exception as error:
            # Not re-raised: the ASGI server would log the message, which can quote user data.
            logger.error("request_failed", request_id=request_id, **describe_exception(error))
            if status_code is None:
                response = build_error_response(
                    500, "internal_error", f"See the log for request {request_id}"
                )
                await response(scope, receive, send_with_headers)
        logger.info(
            "request",
            request_id=request_id,
            method=scope["method"],
            route=getattr(scope.get("route"), "path", None),
            status_code=status_code,
            duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
        )

"""JSON logs without meeting content, search terms, codes or tokens."""

import traceback

import structlog


def configure_logging() -> None:
    structlog.configure(
        processors=[
            structlog.contextvars.merge_contextvars,
            structlog.processors.add_log_level,
            structlog.processors.TimeStamper(fmt="iso"),
            structlog.processors.JSONRenderer(),
        ]
    )


def describe_exception(error: BaseException) -> dict[str, object]:
    """Returns the type and stack of `error`. The message is omitted because it can quote user data."""
    frames = traceback.extract_tb(error.__traceback__)
    return {
        "exception_type": type(error).__qualname__,
        "frames": [f"{frame.filename}:{frame.lineno} {frame.name}" for frame in frames[-20:]],
    }

"""Errors that services raise. `councilbook.http.error_handlers` turns them into responses."""


class ApiError(Exception):
    """`code` is part of the API contract: the app maps it to the user's words."""

    status_code = 400
    code = "bad_request"

    def __init__(self, detail: str, *, code: str | None = None) -> None:
        super().__init__(detail)
        self.detail = detail
        self.code = code or self.code


class UnauthenticatedError(ApiError):
    status_code = 401
    code = "unauthenticated"


class NotVisibleError(ApiError):
    """The record is hidden or missing. The two cases must be indistinguishable."""

    status_code = 403
    code = "not_visible"


class ForbiddenError(ApiError):
    status_code = 403
    code = "forbidden"


class ConflictError(ApiError):
    status_code = 409
    code = "conflict"


class GoneError(ApiError):
    status_code = 410
    code = "gone"


class TooLargeError(ApiError):
    status_code = 413
    code = "too_large"


class InvalidInputError(ApiError):
    status_code = 422
    code = "invalid_input"


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"


class UnavailableError(ApiError):
    status_code = 503
    code = "unavailable"


class AlreadyAppliedError(Exception):
    """A request with the same `Idempotency-Key` has committed. The response is 204."""

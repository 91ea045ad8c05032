"""Turns every error into the API's error body."""

from http import HTTPStatus

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from psycopg import errors as postgres_errors
from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.orm.exc import StaleDataError
from starlette.exceptions import HTTPException

from councilbook.core.errors import (
    AlreadyAppliedError,
    ApiError,
    ConflictError,
    ForbiddenError,
    InvalidInputError,
    UnavailableError,
)
from councilbook.core.schemas import ErrorBody, FieldError

# A trigger raises this SQLSTATE with an API error code as its message.
CONFLICT_SQLSTATE = "CB409"
HTTP_ERROR_CODES = {404: "not_found", 405: "method_not_allowed", 413: "too_large"}


def build_error_response(
    status_code: int, code: str, detail: str, field_errors: list[FieldError] | None = None
) -> JSONResponse:
    body = ErrorBody(error=code, detail=detail, field_errors=field_errors or [])
    return JSONResponse(body.model_dump(by_alias=True), status_code)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> Response:
        return build_error_response(error.status_code, error.code, error.detail)

    @app.exception_handler(AlreadyAppliedError)
    async def handle_replay(request: Request, error: AlreadyAppliedError) -> Response:
        return Response(status_code=HTTPStatus.NO_CONTENT)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(request: Request, error: RequestValidationError) -> Response:
        field_errors = [
            FieldError(field=".".join(map(str, item["loc"][1:])), message=item["msg"])
            for item in error.errors()
        ]
        return build_error_response(422, InvalidInputError.code, "The request is invalid", field_errors)

    @app.exception_handler(HTTPException)
    async def handle_http_exception(request: Request, error: HTTPException) -> Response:
        code = HTTP_ERROR_CODES.get(error.status_code, ApiError.code)
        response = build_error_response(error.status_code, code, error.detail)
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(DBAPIError)
    async def handle_database_error(request: Request, error: DBAPIError) -> Response:
        return await handle_api_error(request, _translate_database_error(error))

    @app.exception_handler(StaleDataError)
    async def handle_unmatched_update(request: Request, error: StaleDataError) -> Response:
        # An UPDATE that a policy filters out matches no row and raises nothing in PostgreSQL.
        return await handle_api_error(request, ForbiddenError("The member may not change this record"))

    @app.exception_handler(PoolTimeoutError)
    async def handle_pool_timeout(request: Request, error: PoolTimeoutError) -> Response:
        return await handle_api_error(request, UnavailableError("No database connection is free"))


def _translate_database_error(error: DBAPIError) -> ApiError:
    match error.orig:
        case postgres_errors.Error(sqlstate=sqlstate, diag=diagnostic) if sqlstate == CONFLICT_SQLSTATE:
            return ConflictError("The record's state forbids this change", code=diagnostic.message_primary)
        case postgres_errors.InsufficientPrivilege():
            return ForbiddenError("The member may not make this change")
        case postgres_errors.UniqueViolation(diag=diagnostic):
            return ConflictError(f"The change violates {diagnostic.constraint_name}", code="duplicate")
        case (
            postgres_errors.ForeignKeyViolation(diag=diagnostic)
            | postgres_errors.CheckViolation(diag=diagnostic)
        ):
            return InvalidInputError(f"The change violates {diagnostic.constraint_name}")
        case postgres_errors.DataError():
            return InvalidInputError("A value is outside the range of its column")
        case postgres_errors.OperationalError():
            return UnavailableError("The database is unreachable or the transaction must be retried")
    raise error

"""Turns every exception into a `{code, detail}` response."""

import logging
from collections.abc import Mapping

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from psycopg.errors import ForeignKeyViolation
from sqlalchemy import exc as sqlalchemy_errors
from starlette.exceptions import HTTPException

from true_crime_story.database import OUTAGE_ERRORS
from true_crime_story.errors import ApiError, ErrorCode, ErrorResponse

logger = logging.getLogger(__name__)

FRAMEWORK_ERROR_CODES = {
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.REQUEST_TOO_LARGE,
}


def create_error_response(
    code: ErrorCode, detail: str, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    body = ErrorResponse(code=code, detail=detail).model_dump(mode="json")
    return JSONResponse(body, status_code=code.status_code, headers=headers)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        if error.code.status_code >= 500:
            logger.error("%s: %s", error.code, error.detail)
        headers = {"WWW-Authenticate": "Bearer"} if error.code.status_code == 401 else None
        return create_error_response(error.code, error.detail, headers)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        # The rejected input is left out: it can be a secret, or text that UTF-8 cannot encode.
        detail = "; ".join(
            f"{'.'.join(map(str, item['loc']))}: {item['msg']}" for item in error.errors()
        )
        return create_error_response(ErrorCode.INVALID_REQUEST, detail)

    @app.exception_handler(HTTPException)
    async def handle_framework_error(_request: Request, error: HTTPException) -> JSONResponse:
        code = FRAMEWORK_ERROR_CODES.get(error.status_code, ErrorCode.INVALID_REQUEST)
        return create_error_response(code, error.detail, error.headers)

    async def handle_database_outage(_request: Request, error: Exception) -> JSONResponse:
        logger.error("Database unavailable: %s", error)
        return create_error_response(
            ErrorCode.DATABASE_UNAVAILABLE, "The database is unavailable.", {"Retry-After": "1"}
        )

    for error_class in OUTAGE_ERRORS:
        app.add_exception_handler(error_class, handle_database_outage)

    @app.exception_handler(sqlalchemy_errors.IntegrityError)
    async def handle_write_for_deleted_user(
        _request: Request, error: sqlalchemy_errors.IntegrityError
    ) -> JSONResponse:
        """The account or its session can be deleted between authentication and the write."""
        cause = error.orig
        if isinstance(cause, ForeignKeyViolation) and (cause.diag.constraint_name or "").endswith(
            ("_user_id", "_session_token_id")
        ):
            return create_error_response(ErrorCode.SESSION_EXPIRED, "The account was deleted.")
        raise error

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        # Starlette raises the error again after this response, and the ASGI server logs it.
        return create_error_response(ErrorCode.INTERNAL_ERROR, "Internal server error.")

"""The API's error codes. Every error response is `{code, detail}`."""

from collections import defaultdict
from enum import StrEnum
from typing import Any, Self

from true_crime_story.schemas import Schema


class ErrorCode(StrEnum):
    """A stable identifier that clients translate."""

    status_code: int

    def __new__(cls, value: str, status_code: int) -> Self:
        member = str.__new__(cls, value)
        member._value_ = value
        member.status_code = status_code
        return member

    INVALID_CODE = "invalid_code", 400
    CODE_EXPIRED = "code_expired", 400
    INVALID_IDENTITY_TOKEN = "invalid_identity_token", 400
    INVALID_RECEIPT = "invalid_receipt", 400
    SESSION_EXPIRED = "session_expired", 401
    ACCOUNT_REQUIRED = "account_required", 403
    FULL_ACCESS_REQUIRED = "full_access_required", 403
    VOTE_REQUIRED = "vote_required", 403
    INVALID_AUDIO_URL = "invalid_audio_url", 403
    NOT_FOUND = "not_found", 404
    CASE_NOT_FOUND = "case_not_found", 404
    CHAPTER_NOT_FOUND = "chapter_not_found", 404
    OPTION_NOT_FOUND = "option_not_found", 404
    METHOD_NOT_ALLOWED = "method_not_allowed", 405
    CASE_ALREADY_OPEN = "case_already_open", 409
    WEEKLY_UNLOCK_USED = "weekly_unlock_used", 409
    HIGHLIGHT_LIMIT_REACHED = "highlight_limit_reached", 409
    UPDATED_AT_IN_FUTURE = "updated_at_in_future", 409
    PURCHASE_PENDING = "purchase_pending", 409
    PURCHASE_OWNED_BY_ANOTHER_ACCOUNT = "purchase_owned_by_another_account", 409
    REQUEST_TOO_LARGE = "request_too_large", 413
    INVALID_REQUEST = "invalid_request", 422
    RATE_LIMITED = "rate_limited", 429
    INTERNAL_ERROR = "internal_error", 500
    DATABASE_UNAVAILABLE = "database_unavailable", 503
    PROVIDER_NOT_CONFIGURED = "provider_not_configured", 503
    PROVIDER_UNAVAILABLE = "provider_unavailable", 503


class ErrorResponse(Schema):
    code: ErrorCode
    detail: str


class ApiError(Exception):
    """Ends the request with `code` and its HTTP status, and rolls back its transaction."""

    def __init__(self, code: ErrorCode, detail: str) -> None:
        super().__init__(detail)
        self.code = code
        self.detail = detail


def describe_errors(*codes: ErrorCode) -> dict[int | str, dict[str, Any]]:
    """Return the `responses` argument of a route or router that can raise `codes`."""
    codes_by_status: dict[int, list[ErrorCode]] = defaultdict(list)
    for code in codes:
        codes_by_status[code.status_code].append(code)
    return {
        status_code: {"model": ErrorResponse, "description": ", ".join(error_codes)}
        for status_code, error_codes in codes_by_status.items()
    }


def describe_common_errors() -> dict[int | str, dict[str, Any]]:
    """Return the `responses` that every route shares."""
    responses = describe_errors(
        ErrorCode.REQUEST_TOO_LARGE, ErrorCode.INVALID_REQUEST, ErrorCode.DATABASE_UNAVAILABLE
    )
    # Starlette refuses an excessive Content-Length itself, in plain text.
    responses[413]["content"] = {"text/plain": {"schema": {"type": "string"}}}
    return responses

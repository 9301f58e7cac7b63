"""Logs as one JSON object a line, with no sign-in code, token, email or client address."""

import json
import logging
import logging.config
import re
import time
from datetime import UTC, datetime

from starlette.types import ASGIApp, Message, Receive, Scope, Send

request_logger = logging.getLogger("true_crime_story.requests")

# Our messages hold neither, but the exceptions of libraries can quote their input.
EMAIL_OR_JWT = re.compile(r"[\w.+'-]{1,64}@[\w.-]+|\beyJ[\w-]*\.[\w.-]+")


class JsonFormatter(logging.Formatter):
    """A record can add keys with `extra={"fields": {...}}`."""

    def format(self, record: logging.LogRecord) -> str:
        entry = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(),
            "level": record.levelname,
            "logger": record.name,
            "message": _redact_text(record.getMessage()),
            **getattr(record, "fields", {}),
        }
        if record.exc_info:
            entry["exception"] = _redact_text(self.formatException(record.exc_info))
        return json.dumps(entry)


def _redact_text(text: str) -> str:
    return EMAIL_OR_JWT.sub("[redacted]", text)


def configure_logging() -> None:
    logging.config.dictConfig(
        {
            "version": 1,
            "disable_existing_loggers": False,
            "formatters": {"json": {"()": JsonFormatter}},
            "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "json"}},
            "root": {"handlers": ["stderr"], "level": "WARNING"},
            "loggers": {
                "true_crime_story": {"level": "INFO"},
                "uvicorn": {"handlers": [], "propagate": True},
                # At INFO it prints the client address of every WebSocket connection.
                "uvicorn.error": {"level": "WARNING"},
                # It prints query strings, which hold the signatures of audio URLs.
                "uvicorn.access": {"handlers": [], "propagate": False},
            },
        }
    )


class RequestLogMiddleware:
    """Logs each request by its route template, so that no parameter reaches the log."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        start_time = time.perf_counter()

        async def send_and_log(message: Message) -> None:
            if message["type"] == "http.response.start":
                _log_request(scope, status_code=message["status"], start_time=start_time)
            await send(message)

        try:
            await self._app(scope, receive, send_and_log)
        except Exception:
            _log_request(scope, status_code=500, start_time=start_time)
            raise


def _log_request(scope: Scope, *, status_code: int, start_time: float) -> None:
    fields = {
        "method": scope["method"],
        "route": getattr(scope.get("route"), "path", None),
        "status": status_code,
        "durationMs": round((time.perf_counter() - start_time) * 1000, 1),
    }
    request_logger.info("request", extra={"fields": fields})

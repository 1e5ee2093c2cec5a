"""Structured logs, one JSON object a line, that hold no request data."""

import logging
import sys
import traceback

import structlog
from structlog.typing import EventDict, Processor, WrappedLogger

from lotlantern.errors import ApiError

_HANDLER_NAME = "lotlantern"


def configure_logging(level: str = "info") -> None:
    """Send every logger's output through one formatter, and silence those that print URLs."""
    shared_processors: list[Processor] = [
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        _format_exception,
    ]
    renderer = structlog.processors.JSONRenderer()
    structlog.configure(
        processors=[*shared_processors, renderer],
        wrapper_class=structlog.make_filtering_bound_logger(level),
        logger_factory=lambda *_: structlog.WriteLogger(sys.stderr),
    )
    handler = _StandardErrorHandler()
    handler.name = _HANDLER_NAME
    handler.setLevel(level.upper())
    handler.addFilter(_is_free_of_urls)
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            processor=renderer,
            foreign_pre_chain=[structlog.stdlib.add_logger_name, *shared_processors],
        )
    )
    root_logger = logging.getLogger()
    root_logger.handlers = [
        *(other for other in root_logger.handlers if other.name != _HANDLER_NAME),
        handler,
    ]
    for name in ("uvicorn", "uvicorn.error", "uvicorn.access"):
        logging.getLogger(name).handlers = []
        logging.getLogger(name).propagate = name != "uvicorn.access"
    for name in ("httpx", "httpcore"):
        logging.getLogger(name).setLevel(logging.WARNING)


class _StandardErrorHandler(logging.Handler):
    """Looks up `sys.stderr` on each record, so that it follows a redirection."""

    def emit(self, record: logging.LogRecord) -> None:
        sys.stderr.write(self.format(record) + "\n")


def _is_free_of_urls(record: logging.LogRecord) -> bool:
    """uvicorn logs the path and query of each WebSocket handshake, outside its access log."""
    return '"WebSocket ' not in str(record.msg)


def _format_exception(_: WrappedLogger, __: str, event: EventDict) -> EventDict:
    """Log an exception's type and frames. Only an ApiError's message is known to hold no input."""
    exception_info = event.pop("exc_info", None)
    if not exception_info:
        return event
    error = sys.exception() if exception_info is True else exception_info
    error = error[1] if isinstance(error, tuple) else error
    event["exceptions"] = []
    while isinstance(error, BaseException):
        frames = traceback.extract_tb(error.__traceback__)
        event["exceptions"].append(
            {
                "type": type(error).__qualname__,
                "message": str(error) if isinstance(error, ApiError) else None,
                "frames": [f"{frame.filename}:{frame.lineno} in {frame.name}" for frame in frames],
            }
        )
        error = error.__cause__
    return event

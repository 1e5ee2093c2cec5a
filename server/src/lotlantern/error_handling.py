"""Turns every failure into `{section, error}`, and logs each request by its route template."""

import time
from http import HTTPStatus
from typing import Any

import sqlalchemy.exc
import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from lotlantern.errors import (
    ApiError,
    DatabaseUnavailableError,
    ErrorResponse,
    InvalidRequestError,
)

DEFAULT_SECTION = "api"
_CODES_BY_STATUS = {
    401: "unauthorized",
    404: "not_found",
    405: "method_not_allowed",
    413: "request_too_large",
}
ERROR_RESPONSES: dict[int | str, dict[str, Any]] = {
    status_code: {"model": ErrorResponse, "description": HTTPStatus(status_code).phrase}
    for status_code in (400, 404, 405, 413, 422, 429, 500, 502, 503, 504)
}

logger = structlog.get_logger()


def register_error_handlers(app: FastAPI) -> None:
    for error_type in (ApiError, HTTPException, RequestValidationError):
        app.add_exception_handler(error_type, _handle_error)


class RequestMiddleware:
    """Answers unhandled exceptions itself, since the server would log their messages."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        start_time = time.perf_counter()
        status_code = None
        is_replaced = False

        async def send_message(message: Message) -> None:
            nonlocal status_code, is_replaced
            if message["type"] == "http.response.start":
                status_code = message["status"]
                is_replaced = _is_plain_text_error(message)
                if is_replaced:
                    await _build_response(scope, HTTPException(status_code))(scope, receive, send)
            if not is_replaced:
                await send(message)

        try:
            await self.app(scope, receive, send_message)
        except Exception as error:
            logger.exception("unhandled_exception", route=_get_route_template(scope))
            if status_code is None:
                await _build_response(scope, error)(scope, receive, send_message)
        logger.info(
            "request",
            method=scope["method"],
            route=_get_route_template(scope),
            status=status_code,
            duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
        )


async def _handle_error(request: Request, error: Exception) -> JSONResponse:
    return _build_response(request.scope, error)


def _build_response(scope: Scope, error: Exception) -> JSONResponse:
    tags = getattr(scope.get("route"), "tags", None)
    section = str(tags[0]) if tags else DEFAULT_SECTION
    if isinstance(error, HTTPException):
        code = _CODES_BY_STATUS.get(error.status_code, InvalidRequestError.code)
        body = ErrorResponse(section=section, error=code)
        return JSONResponse(body.model_dump(mode="json"), error.status_code, error.headers)
    api_error = _convert_to_api_error(error)
    return JSONResponse(
        api_error.build_response(section).model_dump(mode="json"),
        api_error.status_code,
        api_error.build_headers(),
    )


def _convert_to_api_error(error: Exception) -> ApiError:
    if isinstance(error, ApiError):
        return error
    if isinstance(error, RequestValidationError):
        return InvalidRequestError()
    is_disconnect = isinstance(error, sqlalchemy.exc.DBAPIError) and error.connection_invalidated
    if is_disconnect or isinstance(error, sqlalchemy.exc.TimeoutError):
        return DatabaseUnavailableError()
    return ApiError()


def _is_plain_text_error(message: Message) -> bool:
    """Starlette's body limit and StaticFiles write their own plain-text errors."""
    if message["status"] < HTTPStatus.BAD_REQUEST:
        return False
    return Headers(raw=message["headers"]).get("content-type") != JSONResponse.media_type


def _get_route_template(scope: Scope) -> str | None:
    return getattr(scope.get("route"), "path", None)

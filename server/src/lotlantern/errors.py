"""The API's error type and its JSON shape."""

from typing import ClassVar

from lotlantern.api_model import ApiModel


class ErrorResponse(ApiModel):
    section: str
    error: str


class ApiError(Exception):
    """An error that is returned as `{section, error}`. The message is logged: keep input out."""

    status_code: ClassVar[int] = 500
    code: ClassVar[str] = "internal_error"

    def build_response(self, section: str) -> ErrorResponse:
        return ErrorResponse(section=section, error=self.code)

    def build_headers(self) -> dict[str, str]:
        return {}


class InvalidRequestError(ApiError):
    status_code = 422
    code = "invalid_request"


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"


class UpstreamError(ApiError):
    status_code = 502
    code = "upstream_failed"


class UpstreamTimeoutError(UpstreamError):
    status_code = 504
    code = "upstream_timeout"


class DatabaseUnavailableError(ApiError):
    status_code = 503
    code = "database_unavailable"

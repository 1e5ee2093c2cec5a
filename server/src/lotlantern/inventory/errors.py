"""Errors whose message is written for the operator, and is returned to them."""

from lotlantern.errors import ApiError, ErrorResponse


class InventoryErrorResponse(ErrorResponse):
    message: str


class InventoryError(ApiError):
    status_code = 422

    def build_response(self, section: str) -> InventoryErrorResponse:
        return InventoryErrorResponse(section=section, error=self.code, message=str(self))


class UnauthorizedError(InventoryError):
    status_code = 401
    code = "unauthorized"

    def build_headers(self) -> dict[str, str]:
        return {"WWW-Authenticate": "Bearer"}


class UnknownDealerError(InventoryError):
    status_code = 404
    code = "unknown_dealer"


class UnknownListingError(InventoryError):
    status_code = 404
    code = "unknown_listing"


class InvalidFeedError(InventoryError):
    code = "invalid_feed"


class FeedTooSmallError(InventoryError):
    status_code = 409
    code = "feed_too_small"


class InvalidPhotoError(InventoryError):
    code = "invalid_photo"

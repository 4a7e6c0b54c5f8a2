"""The one error shape, and the handlers that convert every exception to it."""

import logging
from smtplib import SMTPException

from apiflask import APIFlask, HTTPError
from flask import Response, jsonify
from kombu.exceptions import OperationalError as BrokerError
from pydantic import Field
from redis import RedisError
from sqlalchemy.exc import InterfaceError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.http import HTTP_STATUS_CODES

from shoalbook.schemas import ApiModel

logger = logging.getLogger(__name__)

ERROR_CODES_BY_STATUS = {
    400: "bad_request",
    401: "invalid_token",
    404: "not_found",
    405: "method_not_allowed",
    413: "payload_too_large",
    422: "validation_failed",
    429: "rate_limited",
    500: "internal_error",
}


class StorageError(Exception):
    """MEDIA_DIRECTORY cannot be written, because it is full, read-only or unmounted."""


DEPENDENCY_NAMES: dict[type[Exception], str] = {
    OperationalError: "database",
    InterfaceError: "database",
    PoolTimeoutError: "database",
    RedisError: "redis",
    BrokerError: "redis",
    SMTPException: "mail",
    StorageError: "storage",
}

RETRY_AFTER_SECONDS = 30


class ErrorResponse(ApiModel):
    code: str = Field(description="Stable identifier. docs/api.md lists the codes.")
    message: str = Field(description="Technical description of the cause.")
    fields: dict[str, list[str]] = Field(description="Messages per invalid field; may be empty.")


class ApiError(HTTPError):
    """An expected failure: `raise ApiError(404, "listing_not_found", "listing ... not found")`."""

    def __init__(
        self, status_code: int, code: str, message: str, headers: dict[str, str] | None = None
    ) -> None:
        super().__init__(status_code, message, headers=headers)
        self.code = code


def render_error(error: HTTPError) -> Response:
    # APIFlask reports validation failures as {location: {field: [message]}}.
    locations = error.detail.values() if isinstance(error.detail, dict) else []
    fields = {name: messages for location in locations for name, messages in location.items()}
    field_summary = "; ".join(f"{name}: {messages[0]}" for name, messages in fields.items())
    body = ErrorResponse(
        code=get_error_code(error),
        message=field_summary or error.message or HTTP_STATUS_CODES[error.status_code],
        fields=fields,
    )
    response = jsonify(body.model_dump())
    response.status_code = error.status_code
    response.headers.update(error.headers)
    return response


def get_error_code(error: HTTPError) -> str:
    if isinstance(error, ApiError):
        return error.code
    return ERROR_CODES_BY_STATUS.get(error.status_code, "http_error")


def render_outage(error: Exception) -> Response:
    name = next(name for kind, name in DEPENDENCY_NAMES.items() if isinstance(error, kind))
    logger.error("dependency %s is unavailable: %s", name, error)
    message = f"dependency {name} is unavailable; retry in {RETRY_AFTER_SECONDS} seconds"
    headers = {"Retry-After": str(RETRY_AFTER_SECONDS)}
    return render_error(ApiError(503, f"{name}_unavailable", message, headers))


def register_error_handlers(app: APIFlask) -> None:
    app.error_processor(render_error)
    for exception_type in DEPENDENCY_NAMES:
        app.register_error_handler(exception_type, render_outage)

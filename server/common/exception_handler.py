import logging
from typing import Any

import django.db
import kombu.exceptions
import redis
from rest_framework import status
from rest_framework.exceptions import ValidationError
from rest_framework.response import Response
from rest_framework.serializers import as_serializer_error
from rest_framework.views import exception_handler

from common.errors import ApiError, ErrorCode, ServiceUnavailableError

logger = logging.getLogger(__name__)

CONNECTION_ERRORS = (
    django.db.OperationalError,
    kombu.exceptions.OperationalError,
    redis.ConnectionError,
    redis.TimeoutError,
)

ERROR_CODES_BY_STATUS: dict[int, ErrorCode] = {
    status.HTTP_401_UNAUTHORIZED: ErrorCode.NOT_AUTHENTICATED,
    status.HTTP_403_FORBIDDEN: ErrorCode.PERMISSION_DENIED,
    status.HTTP_404_NOT_FOUND: ErrorCode.NOT_FOUND,
    status.HTTP_429_TOO_MANY_REQUESTS: ErrorCode.THROTTLED,
}


def handle_api_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    """Gives DRF's error response the body of ErrorSerializer. Returns None for an exception that is a bug."""
    if isinstance(exception, CONNECTION_ERRORS):
        logger.error("A backing service is unreachable", exc_info=exception)
        exception = ServiceUnavailableError()

    response = exception_handler(exception, context)
    if response is not None:
        response.data = _build_error_body(exception, response)
    return response


def _build_error_body(exception: Exception, response: Response) -> dict[str, Any]:
    if isinstance(exception, ValidationError):
        return {
            "code": ErrorCode.INVALID_REQUEST,
            "message": ErrorCode.INVALID_REQUEST.label,
            "fieldErrors": _flatten_field_errors(as_serializer_error(exception)),
        }
    if isinstance(exception, ApiError):
        return {"code": exception.error_code, "message": exception.detail}

    code = ERROR_CODES_BY_STATUS.get(response.status_code, ErrorCode.INVALID_REQUEST)
    body = {"code": code, "message": response.data["detail"]}
    if response.has_header("Retry-After"):
        body["retryAfterSeconds"] = int(response["Retry-After"])
    return body


def _flatten_field_errors(detail: Any, path: tuple[str, ...] = ()) -> dict[str, list[str]]:
    if isinstance(detail, str):
        return {".".join(path): [detail]}
    if isinstance(detail, list) and all(isinstance(message, str) for message in detail):
        return {".".join(path): detail}

    field_errors: dict[str, list[str]] = {}
    for key, child in detail.items() if isinstance(detail, dict) else enumerate(detail):
        field_errors |= _flatten_field_errors(child, (*path, str(key)))
    return field_errors

from django.db import models
from rest_framework import serializers, status
from rest_framework.exceptions import APIException


class ErrorCode(models.TextChoices):
    """Every `code` of an error response. The label is the default message and the OpenAPI description."""

    INVALID_REQUEST = "invalid_request", "The request is malformed or a field is invalid."
    INVALID_CODE = "invalid_code", "The sign-in code is incorrect."
    CODE_EXPIRED = "code_expired", "The address has no live sign-in code: it expired, was used or has no attempts left."
    NOT_AUTHENTICATED = "not_authenticated", "The token is missing or revoked."
    PERMISSION_DENIED = "permission_denied", "The account is disabled or lacks permission."
    NOT_FOUND = "not_found", "The resource does not exist."
    MISSING_CHUNKS = "missing_chunks", "The manifest lists a chunk that has not been uploaded."
    SYNC_EPOCH_MISMATCH = "sync_epoch_mismatch", "The backup was reset or restored since the client last synced."
    QUOTA_EXCEEDED = "quota_exceeded", "The account's backup storage is full."
    THROTTLED = "throttled", "A rate limit was exceeded."
    SERVER_ERROR = "server_error", "The server failed unexpectedly."
    SERVICE_UNAVAILABLE = "service_unavailable", "The database or the task queue is unreachable."


class ErrorSerializer(serializers.Serializer[object]):
    """The body of every error response."""

    code = serializers.ChoiceField(ErrorCode.choices)
    message = serializers.CharField(help_text="For developers. Clients choose their own text from `code`.")
    fieldErrors = serializers.DictField(
        child=serializers.ListField(child=serializers.CharField()),
        required=False,
        help_text="Messages by field name. The path of a nested field is joined with dots.",
    )
    retryAfterSeconds = serializers.IntegerField(required=False)


class ApiError(APIException):
    """Base class of the errors that services raise. A subclass sets `error_code`, and `status_code` if not 400."""

    status_code: int = status.HTTP_400_BAD_REQUEST
    error_code: ErrorCode

    def __init__(self, message: str | None = None) -> None:
        super().__init__(message or self.error_code.label)


class ServiceUnavailableError(ApiError):
    status_code = status.HTTP_503_SERVICE_UNAVAILABLE
    error_code = ErrorCode.SERVICE_UNAVAILABLE

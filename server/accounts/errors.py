from rest_framework import status

from common.errors import ApiError, ErrorCode


class InvalidCodeError(ApiError):
    error_code = ErrorCode.INVALID_CODE


class CodeExpiredError(ApiError):
    error_code = ErrorCode.CODE_EXPIRED


class AccountDisabledError(ApiError):
    status_code = status.HTTP_403_FORBIDDEN
    error_code = ErrorCode.PERMISSION_DENIED


class AccountDeletedError(ApiError):
    status_code = status.HTTP_401_UNAUTHORIZED
    error_code = ErrorCode.NOT_AUTHENTICATED

from rest_framework import status

from common.errors import ApiError, ErrorCode


class InvalidChunkError(ApiError):
    error_code = ErrorCode.INVALID_REQUEST


class QuotaExceededError(ApiError):
    status_code = status.HTTP_413_REQUEST_ENTITY_TOO_LARGE
    error_code = ErrorCode.QUOTA_EXCEEDED


class MissingChunksError(ApiError):
    status_code = status.HTTP_409_CONFLICT
    error_code = ErrorCode.MISSING_CHUNKS


class SyncEpochMismatchError(ApiError):
    status_code = status.HTTP_409_CONFLICT
    error_code = ErrorCode.SYNC_EPOCH_MISMATCH

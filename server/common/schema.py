from http import HTTPStatus

from drf_spectacular.utils import OpenApiResponse

from common.errors import ErrorSerializer


def describe_errors(*status_codes: int) -> dict[int, OpenApiResponse]:
    """Returns `responses` entries for extend_schema: `status_codes`, and the 503 that any route can return."""
    return {
        status_code: OpenApiResponse(ErrorSerializer, description=HTTPStatus(status_code).phrase)
        for status_code in (*status_codes, 503)
    }

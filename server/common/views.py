from django.core.cache import cache
from django.db import connection
from django.http import HttpRequest, JsonResponse
from drf_spectacular.utils import extend_schema
from rest_framework import serializers, status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from common.errors import ErrorCode
from common.schema import describe_errors


class PublicAPIView(APIView):
    """A view that needs no token and ignores a revoked one."""

    authentication_classes = ()
    permission_classes = ()


class HealthSerializer(serializers.Serializer[object]):
    status = serializers.CharField()


class HealthView(PublicAPIView):
    @extend_schema(operation_id="getHealth", responses={200: HealthSerializer, **describe_errors()})
    def get(self, request: Request) -> Response:
        """Succeeds when PostgreSQL and Redis both respond."""
        connection.ensure_connection()
        cache.get("health")
        return Response({"status": "ok"})


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return _create_error_response(ErrorCode.INVALID_REQUEST, status.HTTP_400_BAD_REQUEST)


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return _create_error_response(ErrorCode.NOT_FOUND, status.HTTP_404_NOT_FOUND)


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return _create_error_response(ErrorCode.SERVER_ERROR, status.HTTP_500_INTERNAL_SERVER_ERROR)


def _create_error_response(code: ErrorCode, status_code: int) -> JsonResponse:
    return JsonResponse({"code": code, "message": code.label}, status=status_code)

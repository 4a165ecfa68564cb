from unittest.mock import patch

import pytest
import redis
from rest_framework.exceptions import ValidationError
from rest_framework.test import APIClient

from common.exception_handler import handle_api_exception

pytestmark = pytest.mark.django_db


def test_health_needs_no_token() -> None:
    assert APIClient().get("/health").json() == {"status": "ok"}


def test_health_reports_unreachable_redis() -> None:
    with patch("common.views.cache.get", side_effect=redis.ConnectionError):
        response = APIClient().get("/health")

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


def test_unexpected_exception_has_the_error_body() -> None:
    with patch("common.views.cache.get", side_effect=RuntimeError):
        response = APIClient(raise_request_exception=False).get("/health")

    assert (response.status_code, response.json()["code"]) == (500, "server_error")


def test_unknown_route_has_the_error_body() -> None:
    assert APIClient().get("/unknown").json()["code"] == "not_found"


@pytest.mark.parametrize("body", ["{", "[]", "null"])
def test_malformed_body_is_an_invalid_request(body: str) -> None:
    response = APIClient().post("/auth/verify", body, content_type="application/json")

    assert (response.status_code, response.json()["code"]) == (400, "invalid_request")


def test_nested_field_errors_are_keyed_by_path() -> None:
    response = handle_api_exception(ValidationError({"items": [{}, {"size": ["Too large."]}]}), {})

    assert response.data["fieldErrors"] == {"items.1.size": ["Too large."]}

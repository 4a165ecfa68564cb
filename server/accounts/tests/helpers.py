import re
from contextlib import AbstractContextManager
from datetime import timedelta
from unittest.mock import patch

from django.core import mail
from django.utils import timezone
from rest_framework.response import Response
from rest_framework.test import APIClient

EMAIL = "student@example.com"


def create_api_client(token: str) -> APIClient:
    return APIClient(headers={"Authorization": f"Token {token}"})


def request_code(email: str = EMAIL, language: str = "en") -> Response:
    return APIClient().post("/auth/request-code", {"email": email}, "json", headers={"Accept-Language": language})


def verify_code(code: str, email: str = EMAIL) -> Response:
    return APIClient().post("/auth/verify", {"email": email, "code": code}, "json")


def receive_code(email: str = EMAIL) -> str:
    """Requests a code and reads it from the delivered mail."""
    assert request_code(email).status_code == 202
    return re.findall(r"\d{6}", mail.outbox[-1].body)[0]


def get_wrong_code(code: str) -> str:
    return "111111" if code == "000000" else "000000"


def advance_clock(**duration: float) -> AbstractContextManager[object]:
    return patch("django.utils.timezone.now", return_value=timezone.now() + timedelta(**duration))

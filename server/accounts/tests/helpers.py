import re

from django.core import mail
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

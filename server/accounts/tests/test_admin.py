import pytest
from django.http import HttpResponse
from django.test import Client

from accounts.models import User

pytestmark = pytest.mark.django_db

PASSWORD = "a long test password"


def log_in(email: str, password: str) -> HttpResponse:
    return Client().post("/admin/login/", {"username": email, "password": password})


def test_staff_can_log_in_with_any_case_of_the_address() -> None:
    User.objects.create_superuser("editor@example.com", PASSWORD)

    assert log_in("Editor@Example.com", PASSWORD).status_code == 302


def test_five_failures_lock_the_login() -> None:
    User.objects.create_superuser("editor@example.com", PASSWORD)
    for _ in range(5):
        log_in("editor@example.com", "wrong")

    assert "Too many failed login attempts" in log_in("editor@example.com", PASSWORD).text


def test_superuser_can_add_an_account(admin_client: Client) -> None:
    fields = {"email": "New@Example.com", "usable_password": "true", "password1": PASSWORD, "password2": PASSWORD}

    admin_client.post("/admin/accounts/user/add/", fields, follow=True)

    assert User.objects.get(email="new@example.com").check_password(PASSWORD)

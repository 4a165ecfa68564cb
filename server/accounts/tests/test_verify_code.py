from collections import Counter
from unittest.mock import patch

import pytest
from pytest_django import Settings

from accounts.models import SignInCode, User
from accounts.tests.helpers import EMAIL, advance_clock, get_wrong_code, receive_code, verify_code
from common.tests.concurrency import run_concurrently

pytestmark = pytest.mark.django_db


def fail_attempts(code: str, attempt_count: int) -> None:
    for _ in range(attempt_count):
        assert verify_code(get_wrong_code(code)).json()["code"] == "invalid_code"


def test_first_sign_in_creates_an_account_without_a_password() -> None:
    verify_code(receive_code())

    assert not User.objects.get(email=EMAIL).has_usable_password()


def test_sign_in_returns_the_existing_account_in_any_spelling(user: User) -> None:
    response = verify_code(receive_code(user.email), f" {user.email.upper()}")

    assert response.json()["account"] == {"id": str(user.id), "email": user.email}


def test_code_works_once() -> None:
    code = receive_code()
    verify_code(code)

    assert verify_code(code).json()["code"] == "code_expired"


@pytest.mark.parametrize(("elapsed_minutes", "expected_status"), [(9, 200), (10, 400)])
def test_code_lasts_ten_minutes(elapsed_minutes: int, expected_status: int) -> None:
    code = receive_code()

    with advance_clock(minutes=elapsed_minutes):
        assert verify_code(code).status_code == expected_status


def test_code_works_only_for_its_address() -> None:
    assert verify_code(receive_code(), "other@example.com").status_code == 400


def test_stored_code_depends_on_the_secret_key(settings: Settings) -> None:
    code = receive_code()
    settings.SECRET_KEY = "rotated"

    assert verify_code(code).json()["code"] == "invalid_code"


def test_resend_replaces_the_earlier_code() -> None:
    with patch("secrets.randbelow", return_value=1):
        first_code = receive_code()

    with patch("secrets.randbelow", return_value=2), advance_clock(seconds=60):
        receive_code()

    assert verify_code(first_code).json()["code"] == "invalid_code"


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_five_attempts(failure_count: int, expected_status: int) -> None:
    code = receive_code()
    fail_attempts(code, failure_count)

    assert verify_code(code).status_code == expected_status


def test_resend_resets_the_attempts() -> None:
    fail_attempts(receive_code(), 5)

    with advance_clock(seconds=60):
        assert verify_code(receive_code()).status_code == 200


def test_inactive_account_cannot_sign_in() -> None:
    User.objects.create_user(EMAIL, is_active=False)

    assert verify_code(receive_code()).json()["code"] == "permission_denied"


@pytest.mark.django_db(transaction=True)
def test_fifty_concurrent_wrong_codes_consume_five_attempts() -> None:
    wrong_code = get_wrong_code(receive_code())

    error_codes = run_concurrently([lambda: verify_code(wrong_code).json()["code"]] * 50)

    assert Counter(error_codes) == {"invalid_code": 5, "code_expired": 45}
    assert SignInCode.objects.get().attempt_count == 5


@pytest.mark.django_db(transaction=True)
def test_concurrent_correct_codes_start_one_session() -> None:
    code = receive_code()

    assert run_concurrently([lambda: verify_code(code).status_code] * 5).count(200) == 1

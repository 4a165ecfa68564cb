from smtplib import SMTPServerDisconnected
from unittest.mock import patch

import pytest
from django.core import mail
from kombu.exceptions import OperationalError
from rest_framework.test import APIClient
from rest_framework.throttling import ScopedRateThrottle

from accounts.models import SignInCode, User
from accounts.tasks import purge_sign_in_codes
from accounts.tests.helpers import EMAIL, advance_clock, create_api_client, receive_code, request_code, verify_code
from common.tests.concurrency import run_concurrently

pytestmark = pytest.mark.django_db


def request_five_codes() -> None:
    for minute in range(0, 10, 2):
        with advance_clock(minutes=minute):
            receive_code()


def test_address_is_trimmed_and_lowercased() -> None:
    request_code("  Student@Example.COM ")

    assert mail.outbox[0].to == ["student@example.com"]


def test_malformed_address_is_reported_on_its_field() -> None:
    assert list(request_code("student").json()["fieldErrors"]) == ["email"]


@pytest.mark.parametrize(
    ("language", "expected_text"), [("ko-KR,en;q=0.5", "인증번호"), ("en-GB", "sign-in code"), ("fr", "sign-in code")]
)
def test_mail_is_in_the_language_of_the_request(language: str, expected_text: str) -> None:
    request_code(language=language)

    assert expected_text in mail.outbox[0].subject
    assert expected_text in mail.outbox[0].body


def test_code_keeps_its_leading_zeros() -> None:
    with patch("secrets.randbelow", return_value=42):
        assert receive_code() == "000042"


def test_known_and_unknown_addresses_get_the_same_response(user: User) -> None:
    known, unknown = request_code(user.email), request_code("unknown@example.com")

    assert (known.status_code, known.content) == (unknown.status_code, unknown.content)


def test_revoked_token_does_not_block_a_request() -> None:
    assert create_api_client("revoked").post("/auth/request-code", {"email": EMAIL}, "json").status_code == 202


def test_resend_within_a_minute_reports_the_remaining_time() -> None:
    request_code()

    with advance_clock(seconds=45):
        body = request_code().json()

    assert (body["code"], body["retryAfterSeconds"]) == ("throttled", 15)


def test_second_device_need_not_wait_after_a_sign_in() -> None:
    verify_code(receive_code())

    assert request_code().status_code == 202


def test_sixth_code_in_an_hour_is_refused() -> None:
    request_five_codes()

    with advance_clock(minutes=59):
        assert request_code().status_code == 429


def test_hourly_limit_ends_an_hour_after_the_first_code() -> None:
    request_five_codes()

    with advance_clock(minutes=60):
        assert request_code().status_code == 202


@pytest.mark.django_db(transaction=True)
def test_concurrent_requests_send_one_mail() -> None:
    run_concurrently([request_code] * 20)

    assert len(mail.outbox) == 1


def test_forty_students_behind_one_ip_address_are_not_throttled() -> None:
    assert {request_code(f"student{index}@example.com").status_code for index in range(40)} == {202}


def test_ip_limit_uses_only_the_address_that_the_proxy_appended() -> None:
    def request_from(forwarded_for: str, email: str) -> int:
        client = APIClient(headers={"X-Forwarded-For": forwarded_for})
        return client.post("/auth/request-code", {"email": email}, "json").status_code

    with patch.dict(ScopedRateThrottle.THROTTLE_RATES, request_code="1/hour"):
        request_from("192.0.2.1, 203.0.113.9", "first@example.com")

        assert request_from("192.0.2.2, 203.0.113.9", "second@example.com") == 429


def test_broker_failure_does_not_start_the_resend_interval() -> None:
    with patch("accounts.services.send_sign_in_code.apply_async", side_effect=OperationalError):
        assert request_code().status_code == 503

    assert request_code().status_code == 202


def test_smtp_failure_is_retried() -> None:
    with patch("accounts.tasks.send_mail", side_effect=[SMTPServerDisconnected, 1]) as send_mail:
        request_code()

    assert send_mail.call_count == 2


@pytest.mark.parametrize(("elapsed_minutes", "expected_count"), [(59, 1), (71, 0)])
def test_purge_keeps_a_code_while_it_counts_towards_the_limit(elapsed_minutes: int, expected_count: int) -> None:
    request_code()

    with advance_clock(minutes=elapsed_minutes):
        purge_sign_in_codes()

    assert SignInCode.objects.count() == expected_count

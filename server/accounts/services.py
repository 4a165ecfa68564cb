import secrets
from dataclasses import dataclass
from datetime import datetime

from django.contrib.auth.hashers import make_password
from django.db import transaction
from django.db.models import F
from django.utils import timezone
from django.utils.crypto import salted_hmac
from rest_framework.exceptions import Throttled

from accounts.errors import AccountDeletedError, AccountDisabledError, CodeExpiredError, InvalidCodeError
from accounts.models import (
    CODE_LENGTH,
    CODE_LIFETIME,
    MAX_CODE_ATTEMPTS,
    MAX_CODES_PER_WINDOW,
    RATE_LIMIT_WINDOW,
    RESEND_INTERVAL,
    SignInCode,
    User,
)
from accounts.tasks import send_sign_in_code
from accounts.tokens import issue_device_token


@dataclass(frozen=True)
class Session:
    token: str
    account: User


@transaction.atomic
def request_sign_in_code(*, email: str, language: str) -> None:
    """Replaces the code of `email` and queues its mail. Never reads User, so it cannot reveal who has an account."""
    sign_in_code, _ = SignInCode.objects.select_for_update().get_or_create(email=email)
    now = timezone.now()
    sign_in_code.issue_times = [time for time in sign_in_code.issue_times if time > now - RATE_LIMIT_WINDOW]
    _enforce_rate_limits(sign_in_code, now)

    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    sign_in_code.code_hmac = _compute_code_hmac(email, code)
    sign_in_code.expires_at = now + CODE_LIFETIME
    sign_in_code.attempt_count = 0
    sign_in_code.issue_times.append(now)
    sign_in_code.save()

    # The task reads no rows, so it is queued before the commit: a broker failure then leaves the limits unchanged.
    send_sign_in_code.apply_async(  # type: ignore[call-arg]  # The stubs lack argsrepr.
        (email, code, language),
        expires=sign_in_code.expires_at,
        argsrepr="(redacted)",  # Keeps the code out of Celery's logs.
    )


def verify_sign_in_code(*, email: str, code: str) -> Session:
    """Exchanges a live code for a new session, and creates the account on its first sign-in."""
    _consume_attempt(email)

    with transaction.atomic():
        matching_codes = SignInCode.objects.filter(email=email, code_hmac=_compute_code_hmac(email, code))
        if matching_codes.update(code_hmac="") == 0:
            raise InvalidCodeError

        user, _ = User.objects.get_or_create(email=email, defaults={"password": make_password(None)})
        if not user.is_active:
            raise AccountDisabledError
        return Session(token=issue_device_token(user), account=user)


def lock_account(user: User) -> None:
    """Serialises writes to the data of `user`, and its deletion, until the end of the current transaction."""
    if not User.objects.select_for_update(no_key=True).filter(pk=user.pk).exists():
        raise AccountDeletedError


@transaction.atomic
def delete_account(user: User) -> None:
    """Deletes `user`, every row that references it, and the sign-in history of its address."""
    lock_account(user)
    SignInCode.objects.filter(email=user.email).delete()
    user.delete()


def _enforce_rate_limits(sign_in_code: SignInCode, now: datetime) -> None:
    issue_times = sign_in_code.issue_times
    allowed_at = now
    # A request after a successful sign-in is not a resend, so a second device does not wait.
    if issue_times and sign_in_code.code_hmac:
        allowed_at = max(allowed_at, issue_times[-1] + RESEND_INTERVAL)
    if len(issue_times) >= MAX_CODES_PER_WINDOW:
        allowed_at = max(allowed_at, issue_times[0] + RATE_LIMIT_WINDOW)
    if allowed_at > now:
        raise Throttled(wait=(allowed_at - now).total_seconds())


def _consume_attempt(email: str) -> None:
    """Counts an attempt with one conditional UPDATE, so that concurrent requests cannot exceed the limit."""
    live_codes = SignInCode.objects.filter(
        email=email, expires_at__gt=timezone.now(), attempt_count__lt=MAX_CODE_ATTEMPTS
    ).exclude(code_hmac="")
    if live_codes.update(attempt_count=F("attempt_count") + 1) == 0:
        raise CodeExpiredError


def _compute_code_hmac(email: str, code: str) -> str:
    return salted_hmac("accounts.SignInCode", f"{email}:{code}", algorithm="sha256").hexdigest()

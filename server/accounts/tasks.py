from datetime import timedelta

from celery import shared_task
from django.core.mail import send_mail
from django.core.management import call_command
from django.template.loader import render_to_string
from django.utils import timezone

from accounts.models import CODE_LIFETIME, RATE_LIMIT_WINDOW, SignInCode


# OSError covers both socket errors and smtplib.SMTPException.
@shared_task(autoretry_for=(OSError,), retry_backoff=2, max_retries=4)
def send_sign_in_code(email: str, code: str, language: str) -> None:
    context = {"code": code, "lifetime_minutes": CODE_LIFETIME // timedelta(minutes=1)}
    send_mail(
        subject=render_to_string(f"accounts/{language}/sign_in_subject.txt", context).strip(),
        message=render_to_string(f"accounts/{language}/sign_in_body.txt", context),
        from_email=None,
        recipient_list=[email],
    )


@shared_task
def purge_sign_in_codes() -> None:
    """Deletes the codes that no longer count towards a rate limit."""
    SignInCode.objects.filter(expires_at__lt=timezone.now() - RATE_LIMIT_WINDOW).delete()


@shared_task
def purge_admin_sessions() -> None:
    call_command("clearsessions")

import uuid
from datetime import timedelta
from typing import ClassVar

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.contrib.auth.hashers import make_password
from django.contrib.auth.models import PermissionsMixin
from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils import timezone

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=10)
MAX_CODE_ATTEMPTS = 5
RESEND_INTERVAL = timedelta(seconds=60)
RATE_LIMIT_WINDOW = timedelta(hours=1)
MAX_CODES_PER_WINDOW = 5


def normalize_email(email: str) -> str:
    """Trims and lowercases the whole address. Django's own function lowercases only the domain."""
    return email.strip().lower()


class UserManager(BaseUserManager["User"]):
    def get_by_natural_key(self, username: str | None) -> "User":
        return self.get(email=normalize_email(username or ""))

    def create_user(self, email: str, password: str | None = None, **fields: bool) -> "User":
        return self.create(email=normalize_email(email), password=make_password(password), **fields)

    def create_superuser(self, email: str, password: str | None = None) -> "User":
        return self.create_user(email, password, is_staff=True, is_superuser=True)


class User(AbstractBaseUser, PermissionsMixin):
    """A student, who signs in with a code, or a staff member, who also has a password for the admin."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    email = models.EmailField("e-mail address", unique=True)
    is_active = models.BooleanField("active", default=True, help_text="An inactive account cannot sign in.")
    is_staff = models.BooleanField("staff", default=False, help_text="Staff can log in to this back office.")
    created_at = models.DateTimeField(auto_now_add=True)

    objects: ClassVar[UserManager] = UserManager()

    USERNAME_FIELD = "email"
    EMAIL_FIELD = "email"

    def clean(self) -> None:
        self.email = normalize_email(self.email)


class DeviceToken(models.Model):
    """The session of one device. Only the token's SHA-256 digest is stored."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="device_tokens")
    digest = models.CharField(max_length=64, unique=True)
    created_at = models.DateTimeField(auto_now_add=True)

    def __str__(self) -> str:
        return f"Device token {self.pk}"


class SignInCode(models.Model):
    """The latest code of an address. The row outlives the code, because it also holds the rate-limit history."""

    email = models.EmailField(primary_key=True)
    # Empty once the code has been used.
    code_hmac = models.CharField(max_length=64, blank=True)
    expires_at = models.DateTimeField(default=timezone.now)
    attempt_count = models.PositiveSmallIntegerField(default=0)
    # When the codes of the last RATE_LIMIT_WINDOW were issued, oldest first.
    issue_times = ArrayField(models.DateTimeField(), default=list)

    def __str__(self) -> str:
        return f"Sign-in code for {self.email}"

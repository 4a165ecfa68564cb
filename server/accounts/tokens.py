import hashlib
import secrets

from accounts.models import DeviceToken, User

TOKEN_SIZE_BYTES = 32


def issue_device_token(user: User) -> str:
    """Starts a session for `user` and returns its raw token, which cannot be recovered later."""
    raw_token = secrets.token_urlsafe(TOKEN_SIZE_BYTES)
    DeviceToken.objects.create(user=user, digest=_hash_token(raw_token))
    return raw_token


def find_device_token(raw_token: str) -> DeviceToken | None:
    """Returns the session of `raw_token` with its user loaded, or None if it is unknown or the user is inactive."""
    try:
        return DeviceToken.objects.select_related("user").get(digest=_hash_token(raw_token), user__is_active=True)
    except DeviceToken.DoesNotExist:
        return None


def _hash_token(raw_token: str) -> str:
    return hashlib.sha256(raw_token.encode()).hexdigest()

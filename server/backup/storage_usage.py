from django.conf import settings

from accounts.models import User
from accounts.services import lock_account
from backup.errors import QuotaExceededError
from backup.models import Backup


def lock_backup(user: User) -> Backup:
    """Returns the backup of `user`, locked until the end of the current transaction."""
    lock_account(user)
    backup, _ = Backup.objects.get_or_create(user=user)
    return backup


def change_used_bytes(backup: Backup, byte_delta: int) -> None:
    """Adds `byte_delta` to a locked backup's usage. Freeing space succeeds even over the quota."""
    backup.used_bytes += byte_delta
    if byte_delta > 0 and backup.used_bytes > settings.BACKUP_QUOTA_BYTES:
        raise QuotaExceededError(f"{backup.used_bytes} bytes would exceed the quota of {settings.BACKUP_QUOTA_BYTES}.")
    backup.save(update_fields=["used_bytes"])

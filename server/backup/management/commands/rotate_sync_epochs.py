from typing import Any

from django.contrib.postgres.functions import RandomUUID
from django.core.management.base import BaseCommand

from accounts.models import User
from backup.models import Backup
from backup.records import delete_incomplete_records


class Command(BaseCommand):
    help = "Makes every device reconcile its whole library. Run it after restoring the database."

    def handle(self, *args: Any, **options: Any) -> None:
        record_count = sum(map(delete_incomplete_records, User.objects.filter(backup__isnull=False)))
        self.stdout.write(f"Deleted {record_count} records whose files are not in MEDIA_ROOT.")
        backup_count = Backup.objects.update(sync_epoch=RandomUUID())
        self.stdout.write(f"Rotated the sync epoch of {backup_count} backups.")

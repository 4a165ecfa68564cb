from typing import Any

from django.contrib.postgres.functions import RandomUUID
from django.core.management.base import BaseCommand

from backup.models import Backup


class Command(BaseCommand):
    help = "Makes every device reconcile its whole library. Run it after restoring the database."

    def handle(self, *args: Any, **options: Any) -> None:
        backup_count = Backup.objects.update(sync_epoch=RandomUUID())
        self.stdout.write(f"Rotated the sync epoch of {backup_count} backups.")

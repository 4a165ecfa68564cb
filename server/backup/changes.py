import uuid
from dataclasses import dataclass

from accounts.models import User
from backup.models import Backup, Record

MAX_RECORDS_PER_PAGE = 200
# A page ends with the record that takes it past this size.
TARGET_PAGE_BYTES = 1024 * 1024


@dataclass(frozen=True)
class ChangePage:
    backup: Backup
    records: list[Record]
    has_more: bool


def list_changes(user: User, since: int, sync_epoch: uuid.UUID | None = None) -> ChangePage:
    """Returns the next records after revision `since`, which the client obtained under `sync_epoch`."""
    backup, _ = Backup.objects.get_or_create(user=user)
    if sync_epoch == backup.sync_epoch and since > backup.revision:
        # The client has seen a revision that does not exist, so the database was restored from an older copy.
        backup.sync_epoch = uuid.uuid4()
        backup.save(update_fields=["sync_epoch"])

    changed_records = backup.records.filter(revision__gt=since).order_by("revision")
    candidates = list(changed_records.values_list("revision", "size_bytes")[: MAX_RECORDS_PER_PAGE + 1])
    last_revision = since
    page_bytes = 0
    for revision, size_bytes in candidates[:MAX_RECORDS_PER_PAGE]:
        last_revision = revision
        page_bytes += size_bytes
        if page_bytes > TARGET_PAGE_BYTES:
            break
    has_more = any(revision > last_revision for revision, _ in candidates)
    return ChangePage(backup, list(changed_records.filter(revision__lte=last_revision)), has_more)

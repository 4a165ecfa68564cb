import hashlib
from collections.abc import Collection
from datetime import datetime

from django.core.files.base import ContentFile
from django.db import transaction
from django.utils import timezone

from accounts.models import User
from backup.errors import InvalidChunkError
from backup.models import MAX_CHUNK_BYTES
from backup.storage_usage import change_used_bytes, lock_backup
from backup.versions import list_chunk_hashes


@transaction.atomic
def find_missing_hashes(user: User, hashes: Collection[str]) -> list[str]:
    """Returns the hashes that have no chunk, and restarts the grace period of those that have one."""
    stored_chunks = lock_backup(user).chunks.filter(sha256__in=hashes)
    stored_chunks.update(last_used_at=timezone.now())
    return sorted(set(hashes) - {chunk.sha256 for chunk in stored_chunks if chunk.has_complete_file()})


def store_chunk(user: User, sha256: str, content: bytes) -> None:
    if not 0 < len(content) <= MAX_CHUNK_BYTES:
        raise InvalidChunkError(f"A chunk must have 1 to {MAX_CHUNK_BYTES} bytes.")
    if hashlib.sha256(content).hexdigest() != sha256:
        raise InvalidChunkError(f"The SHA-256 of the {len(content)} bytes received is not {sha256}.")

    with transaction.atomic():
        backup = lock_backup(user)
        chunk, is_new = backup.chunks.update_or_create(
            sha256=sha256, defaults={"size_bytes": len(content), "last_used_at": timezone.now()}
        )
        if is_new:
            change_used_bytes(backup, len(content))
        if is_new or not chunk.has_complete_file():
            chunk.file.delete(save=False)
            chunk.file.save(sha256, ContentFile(content))


@transaction.atomic
def delete_unreferenced_chunks(user: User, unused_since: datetime) -> None:
    """Holds the backup's lock, so that a commit either references a chunk first or finds it missing."""
    backup = lock_backup(user)
    manifests = backup.records.values_list("manifest", flat=True).iterator(chunk_size=100)
    referenced_hashes = {sha256 for manifest in manifests for sha256 in list_chunk_hashes(manifest)}
    freed_bytes = 0
    for chunk in backup.chunks.filter(last_used_at__lt=unused_since).iterator():
        if chunk.sha256 not in referenced_hashes:
            freed_bytes += chunk.size_bytes
            chunk.delete()
    change_used_bytes(backup, -freed_bytes)

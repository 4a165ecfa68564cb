import json
import uuid
from dataclasses import dataclass, replace

from django.db import transaction
from django.utils import timezone

from accounts.models import User
from backup.errors import MissingChunksError, SyncEpochMismatchError
from backup.models import Backup, Mutation, Record, RecordKind
from backup.notifications import notify_devices
from backup.storage_usage import change_used_bytes, lock_backup
from backup.versions import (
    RecordVersion,
    build_conflict_copy,
    list_chunk_hashes,
    needs_conflict_copy,
    rank_version,
)


@dataclass(frozen=True)
class Commit:
    sync_epoch: uuid.UUID
    mutation_id: uuid.UUID
    base_revision: int
    version: RecordVersion
    superseded_mutation_id: uuid.UUID | None


@transaction.atomic
def commit_record(user: User, kind: RecordKind, record_id: str, commit: Commit) -> Mutation:
    backup = lock_backup(user)
    if commit.sync_epoch != backup.sync_epoch:
        raise SyncEpochMismatchError
    if known_mutation := backup.mutations.filter(mutation_id=commit.mutation_id).first():
        return known_mutation
    _require_chunks(backup, list_chunk_hashes(commit.version.manifest))

    server_time_ms = int(timezone.now().timestamp() * 1000)
    if commit.superseded_mutation_id:
        _trash_superseded_copy(backup, record_id, commit.superseded_mutation_id, deleted_at=server_time_ms)
    version = replace(commit.version, updated_at=min(commit.version.updated_at, server_time_ms))
    record = backup.records.filter(kind=kind, record_id=record_id).first()
    if record is None:
        record = Record(backup=backup, kind=kind, record_id=record_id)
        is_applied = _create_record(backup, record, version)
    else:
        is_applied = _update_record(backup, record, replace(commit, version=version))

    transaction.on_commit(lambda: notify_devices(backup), robust=True)
    return backup.mutations.create(mutation_id=commit.mutation_id, is_applied=is_applied, revision=record.revision)


@transaction.atomic
def delete_incomplete_records(user: User) -> int:
    """Deletes the records that no device could download because a chunk's file is lost, and returns their count."""
    backup = lock_backup(user)
    lost_hashes = {chunk.sha256 for chunk in backup.chunks.iterator() if not chunk.has_complete_file()}
    records = [record for record in backup.records.iterator() if list_chunk_hashes(record.manifest) & lost_hashes]
    for record in records:
        change_used_bytes(backup, -record.size_bytes)
        record.delete()
    return len(records)


def _require_chunks(backup: Backup, hashes: set[str]) -> None:
    missing_count = len(hashes) - backup.chunks.filter(sha256__in=hashes).count()
    if missing_count > 0:
        raise MissingChunksError(f"{missing_count} of the manifest's {len(hashes)} chunks have not been uploaded.")


def _trash_superseded_copy(backup: Backup, record_id: str, mutation_id: uuid.UUID, deleted_at: int) -> None:
    """Moves the conflict copy of the losing commit `mutation_id` to Trash. An edited copy has no conflictMutationId."""
    marker = {"conflictSourceId": record_id, "conflictMutationId": str(mutation_id)}
    if copy_record := backup.records.filter(kind=RecordKind.DOCUMENT, metadata__contains=marker).first():
        copy_version = RecordVersion(deleted_at, copy_record.metadata, copy_record.manifest)
        _save_version(backup, copy_record, copy_version.replace_fields(deletedAt=deleted_at))


def _create_record(backup: Backup, record: Record, version: RecordVersion) -> bool:
    """Returns whether the record now holds `version` unchanged."""
    is_cyclic = _creates_folder_cycle(backup, record, version)
    _save_version(backup, record, version.replace_fields(parentId=None) if is_cyclic else version)
    return not is_cyclic


def _update_record(backup: Backup, record: Record, commit: Commit) -> bool:
    """Returns whether the record now holds the version of `commit`."""
    version = commit.version
    stored_version = RecordVersion(record.updated_at, record.metadata, record.manifest)
    if version.has_same_content(stored_version):
        return True
    if _creates_folder_cycle(backup, record, version):
        # The new revision makes the client pull the folder's accepted location.
        _save_version(backup, record, stored_version)
        return False

    is_concurrent = commit.base_revision != record.revision
    is_winner = not is_concurrent or rank_version(version) >= rank_version(stored_version)
    winner, loser = (version, stored_version) if is_winner else (stored_version, version)
    if is_concurrent and needs_conflict_copy(record.kind, winner, loser):
        copy_version = build_conflict_copy(record.record_id, loser)
        if not is_winner:
            copy_version = copy_version.replace_fields(conflictMutationId=str(commit.mutation_id))
        _save_version(backup, Record(backup=backup, kind=record.kind, record_id=str(uuid.uuid4())), copy_version)
    if is_winner:
        # Another device may still be downloading the replaced version.
        released_hashes = list_chunk_hashes(stored_version.manifest) - list_chunk_hashes(version.manifest)
        backup.chunks.filter(sha256__in=released_hashes).update(last_used_at=timezone.now())
        _save_version(backup, record, version)
    return is_winner


def _creates_folder_cycle(backup: Backup, record: Record, version: RecordVersion) -> bool:
    if record.kind != RecordKind.FOLDER:
        return False
    folders = backup.records.filter(kind=RecordKind.FOLDER).values_list("record_id", "metadata")
    parent_ids = {folder_id: metadata.get("parentId") for folder_id, metadata in folders if metadata}
    ancestor_id = version.get_field("parentId")
    while isinstance(ancestor_id, str) and ancestor_id != record.record_id:
        ancestor_id = parent_ids.get(ancestor_id)
    return bool(ancestor_id == record.record_id)


def _save_version(backup: Backup, record: Record, version: RecordVersion) -> None:
    size_bytes = len(json.dumps([version.metadata, version.manifest]))
    change_used_bytes(backup, size_bytes - record.size_bytes)
    backup.revision += 1
    backup.save(update_fields=["revision"])
    record.revision = backup.revision
    record.updated_at = version.updated_at
    record.metadata = version.metadata
    record.manifest = version.manifest
    record.size_bytes = size_bytes
    record.save()

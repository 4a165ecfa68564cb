import uuid
from typing import Any

from django.conf import settings
from django.db import models, transaction
from django.db.models.signals import post_delete
from django.dispatch import receiver
from django.utils import timezone

MAX_CHUNK_BYTES = 4 * 1024 * 1024


class RecordKind(models.TextChoices):
    FOLDER = "folder"
    DOCUMENT = "document"
    OMR_SESSION = "omrSession"
    REVIEW_RATING = "reviewRating"


class Backup(models.Model):
    """One user's backup. Every write follows lock_backup, which makes revisions commit in order."""

    user = models.OneToOneField(settings.AUTH_USER_MODEL, on_delete=models.CASCADE, primary_key=True)
    sync_epoch = models.UUIDField(default=uuid.uuid4)
    revision = models.BigIntegerField(default=0)
    used_bytes = models.BigIntegerField(default=0)

    def __str__(self) -> str:
        return f"Backup of {self.pk}"


def build_chunk_path(chunk: "Chunk", filename: str) -> str:
    # The random suffix keeps a new upload apart from the file of an equal chunk that is being deleted.
    return f"backup/{chunk.backup_id}/{chunk.sha256[:2]}/{chunk.sha256}-{uuid.uuid4().hex}"


class Chunk(models.Model):
    backup = models.ForeignKey(Backup, on_delete=models.CASCADE, related_name="chunks")
    sha256 = models.CharField(max_length=64)
    file = models.FileField(upload_to=build_chunk_path, max_length=200)
    size_bytes = models.PositiveIntegerField()
    # When a client last uploaded or asked about the chunk, or a record last stopped referencing it.
    last_used_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["backup", "sha256"], name="unique_backup_chunk")]

    def __str__(self) -> str:
        return self.sha256

    def has_complete_file(self) -> bool:
        """A restored database can list a chunk whose file has since been purged, and a crash can truncate a file."""
        return bool(self.file.storage.exists(self.file.name) and self.file.size == self.size_bytes)


@receiver(post_delete, sender=Chunk)
def delete_chunk_file(instance: Chunk, **kwargs: Any) -> None:
    transaction.on_commit(lambda: instance.file.delete(save=False), robust=True)


class Record(models.Model):
    """The current version of a folder, document, OMR session or review rating."""

    backup = models.ForeignKey(Backup, on_delete=models.CASCADE, related_name="records")
    kind = models.CharField(max_length=16, choices=RecordKind)
    record_id = models.CharField(max_length=64)
    revision = models.BigIntegerField()
    # The client's time of the edit, in milliseconds since the Unix epoch.
    updated_at = models.BigIntegerField()
    # Null in a tombstone.
    metadata = models.JSONField(null=True)
    manifest = models.JSONField()
    size_bytes = models.PositiveIntegerField(default=0)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["backup", "kind", "record_id"], name="unique_backup_record"),
            models.UniqueConstraint(fields=["backup", "revision"], name="unique_backup_revision"),
        ]

    def __str__(self) -> str:
        return f"{self.kind} {self.record_id}"


class Mutation(models.Model):
    """The result of a commit, which a client receives again when it repeats the commit after a lost response."""

    backup = models.ForeignKey(Backup, on_delete=models.CASCADE, related_name="mutations")
    mutation_id = models.UUIDField()
    is_applied = models.BooleanField()
    revision = models.BigIntegerField()
    created_at = models.DateTimeField(default=timezone.now, db_index=True)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["backup", "mutation_id"], name="unique_backup_mutation")]

    def __str__(self) -> str:
        return str(self.mutation_id)

import json
import re
from typing import Any

from django.conf import settings
from rest_framework import serializers

from backup.changes import ChangePage
from backup.models import Mutation, Record, RecordKind
from backup.records import Commit
from backup.versions import Manifest, RecordVersion

MAX_MANIFEST_CHUNKS = 15_000
MAX_METADATA_BYTES = 64 * 1024
MAX_SAFE_INTEGER = 2**53 - 1

ENTRY_NAME_PATTERN = re.compile(r"[\w./-]{1,100}", re.ASCII)
# An odd number of backslashes before u0000 is JSON's escape of NUL, which PostgreSQL cannot store.
ESCAPED_NUL_PATTERN = re.compile(r"(?<!\\)(\\\\)*\\u0000")


class HashListField(serializers.ListField):
    child = serializers.RegexField(r"^[0-9a-f]{64}$")


class ChunkHashesSerializer(serializers.Serializer[dict[str, list[str]]]):
    hashes = HashListField(max_length=MAX_MANIFEST_CHUNKS)


class ManifestSerializer(serializers.Serializer[Manifest]):
    version = serializers.IntegerField(min_value=1, max_value=MAX_SAFE_INTEGER)
    entries = serializers.DictField(child=HashListField(min_length=1), help_text="Ordered chunk hashes by name.")

    def validate_entries(self, entries: dict[str, list[str]]) -> dict[str, list[str]]:
        if not all(ENTRY_NAME_PATTERN.fullmatch(name) for name in entries):
            raise serializers.ValidationError(f"Every name must match {ENTRY_NAME_PATTERN.pattern}.")
        if sum(map(len, entries.values())) > MAX_MANIFEST_CHUNKS:
            raise serializers.ValidationError(f"A manifest may list at most {MAX_MANIFEST_CHUNKS} chunks.")
        return entries


class BackupCommitSerializer(serializers.Serializer[Commit]):
    syncEpoch = serializers.UUIDField()
    mutationId = serializers.UUIDField()
    supersededMutationId = serializers.UUIDField(
        required=False,
        help_text="The losing commit that this version was edited from. Its unedited conflict copy moves to Trash.",
    )
    baseRevision = serializers.IntegerField(
        min_value=0, max_value=MAX_SAFE_INTEGER, help_text="The revision that was edited, or 0 for a new record."
    )
    updatedAt = serializers.IntegerField(
        min_value=0, max_value=MAX_SAFE_INTEGER, help_text="Milliseconds since the Unix epoch."
    )
    metadata = serializers.DictField(allow_null=True, help_text="Null deletes the record.")
    manifest = ManifestSerializer()

    def validate_metadata(self, metadata: dict[str, Any] | None) -> dict[str, Any] | None:
        try:
            encoded_metadata = json.dumps(metadata, ensure_ascii=False, allow_nan=False).encode()
        except ValueError as error:
            raise serializers.ValidationError("Text must be valid Unicode, and numbers finite.") from error
        if ESCAPED_NUL_PATTERN.search(encoded_metadata.decode()):
            raise serializers.ValidationError("Text must not contain NUL characters.")
        if len(encoded_metadata) > MAX_METADATA_BYTES:
            raise serializers.ValidationError(f"Metadata may have at most {MAX_METADATA_BYTES} bytes.")
        return metadata

    def create(self, validated_data: dict[str, Any]) -> Commit:
        return Commit(
            sync_epoch=validated_data["syncEpoch"],
            mutation_id=validated_data["mutationId"],
            base_revision=validated_data["baseRevision"],
            version=RecordVersion(validated_data["updatedAt"], validated_data["metadata"], validated_data["manifest"]),
            superseded_mutation_id=validated_data.get("supersededMutationId"),
        )


class BackupCommitResultSerializer(serializers.Serializer[Mutation]):
    isApplied = serializers.BooleanField(
        source="is_applied", help_text="False when the record holds another version, which the client must pull."
    )
    revision = serializers.IntegerField()


class BackupRecordSerializer(serializers.Serializer[Record]):
    kind = serializers.ChoiceField(RecordKind.choices)
    id = serializers.CharField(source="record_id")
    revision = serializers.IntegerField()
    updatedAt = serializers.IntegerField(source="updated_at")
    metadata = serializers.DictField(allow_null=True, help_text="Null when the record is deleted.")
    manifest = ManifestSerializer()


class ChangesQuerySerializer(serializers.Serializer[object]):
    since = serializers.IntegerField(min_value=0, max_value=MAX_SAFE_INTEGER, default=0)
    syncEpoch = serializers.UUIDField(source="sync_epoch", required=False)


class BackupChangesSerializer(serializers.Serializer[ChangePage]):
    syncEpoch = serializers.UUIDField(
        source="backup.sync_epoch", help_text="When it changes, the client's revisions are void."
    )
    records = BackupRecordSerializer(many=True)
    hasMore = serializers.BooleanField(source="has_more")
    usedBytes = serializers.IntegerField(source="backup.used_bytes")
    quotaBytes = serializers.SerializerMethodField("get_quota_bytes")

    def get_quota_bytes(self, page: ChangePage) -> int:
        return int(settings.BACKUP_QUOTA_BYTES)
